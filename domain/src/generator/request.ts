import { type ExerciseLimits } from '../athlete/ruledOut';
import { type Trainee } from '../athlete/trainee';
import { DURATION_MIN } from '../model/limits';
import { Refusal } from '../model/origin';
import type { Kit } from '../model/profile';
import { type Level, type RacePart, type TrainingFocus } from '../model/vocabulary';

/** Why the plan wants a lighter workout today. */
export type Ease = 'tired_legs' | 'key_session' | 'race_week';

export interface GeneratorRequest extends ExerciseLimits {
  trainee: Trainee;
  kit: Kit;
  durationMin: number;
  focus: TrainingFocus;
  /** The same request with the same seed gives the same workout. */
  seed: number;
  /** Only what makes no noise and fits on a mat. */
  quiet?: boolean;
  /** The parts of the race to work on. */
  stations?: readonly RacePart[];
  ease?: Ease;
}

/** Reps and load, against the intermediate base. */
export const LEVEL_SCALE: Record<Level, number> = { beginner: 0.6, intermediate: 1, advanced: 1.2 };

export function checkRequest({ durationMin, seed }: GeneratorRequest): void {
  const { min, max } = DURATION_MIN;
  if (!(durationMin >= min && durationMin <= max))
    throw new Refusal(`Choose a length from ${min} to ${max} minutes.`);
  if (!Number.isInteger(seed)) throw new Refusal('The seed must be a whole number.');
}

/** The slider's stop that is nearest to a length. */
export function nearestDurationMin(minutes: number): number {
  const { min, max, step } = DURATION_MIN;
  return Math.min(max, Math.max(min, Math.round(minutes / step) * step));
}

/** The athlete at a chosen level. Learned speeds are relative to their own level, so they hold only there. */
export function traineeAt(
  { level: ownLevel, sex, units, fiveKmSec, timeFactors }: Trainee,
  level: Level,
): Trainee {
  return { level, sex, units, fiveKmSec, timeFactors: level === ownLevel ? timeFactors : {} };
}
