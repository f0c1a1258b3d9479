import { runningOf } from '../athlete/running';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { openDivision } from '../catalog/raceStandards';
import { isPacedRun } from '../log/splits';
import { clamp } from '../model/arithmetic';
import { type Exercise } from '../model/exercise';
import { DURATION_MIN } from '../model/limits';
import { Refusal } from '../model/origin';
import { type Kit, type Partner } from '../model/profile';
import { type RacePart, type TrainingFocus } from '../model/vocabulary';
import { type Setting } from '../workout/setting';

export const STYLES = ['race', 'partner'] as const;
export type Style = (typeof STYLES)[number];

/** Why today's workout should be lighter. */
export type Ease = 'tired_legs' | 'key_session' | 'race_week';

export interface GeneratorRequest {
  trainee: Trainee;
  kit: Kit;
  durationMin: number;
  focus: TrainingFocus;
  /** The same request with the same seed gives the same workout. Consecutive seeds take turns through the designs. */
  seed: number;
  style?: Style;
  /** Only what makes no noise and fits on a mat. */
  quiet?: boolean;
  /** Race style: the parts to work on. Without any, the whole race. */
  stations?: readonly RacePart[];
  /** Partner style: the other person. Without one, someone like the athlete. */
  partner?: Partner;
  ease?: Ease;
}

export function checkRequest({ durationMin, seed }: GeneratorRequest): void {
  const { min, max } = DURATION_MIN;
  if (!(durationMin >= min && durationMin <= max))
    throw new Refusal(`Choose a length from ${min} to ${max} minutes.`);
  if (!Number.isInteger(seed)) throw new Refusal('The seed must be a whole number.');
}

/** The slider's stop that is nearest to a length. */
export function nearestDurationMin(minutes: number): number {
  const { min, max, step } = DURATION_MIN;
  return clamp(Math.round(minutes / step) * step, min, max);
}

export const RPE = { hard: 8, steady: 7, easy: 6, raceWeek: 5 };

/** From this length, a beginner's conditioning is kept easy. */
const BEGINNER_LONG_MIN = 60;

/** The hardest effort that the level, the length and today allow. A beginner is still learning the movements. */
export function mostRpe({ ease, trainee, durationMin }: GeneratorRequest, isSets: boolean): number {
  if (ease) return ease === 'race_week' ? RPE.raceWeek : RPE.easy;
  if (trainee.level !== 'beginner') return RPE.hard;
  return isSets || durationMin < BEGINNER_LONG_MIN ? RPE.steady : RPE.easy;
}

function tiresLegs(exercise: Exercise, ease: Ease): boolean {
  const { pattern, equipment, baseKg, jumps, movement } = exercise;
  const bendsKnees = pattern === 'squat' || pattern === 'lunge';
  if (bendsKnees) return ease === 'tired_legs' || !!baseKg || !!jumps;
  return (
    equipment === 'sled' ||
    !!jumps ||
    movement === 'burpee' ||
    (equipment === 'barbell' && pattern === 'hinge')
  );
}

/** Someone who does not run yet gets short runs in a workout of up to this length, and none in a longer one. */
const NON_RUNNER_MOST_MIN = 30;

export function settingOf(request: GeneratorRequest, trainee = request.trainee): Setting {
  const { kit, quiet, ease, durationMin } = request;
  const runs = runningOf(trainee).longestRunMin > 0 || durationMin <= NON_RUNNER_MOST_MIN;
  return {
    // The form's switch has the last word on noise.
    trainee: { ...trainee, quiet: false },
    kit,
    division: openDivision(trainee.sex),
    allows: (exercise) =>
      (!quiet || exercise.quiet) &&
      !(ease && tiresLegs(exercise, ease)) &&
      (runs || !isPacedRun(exercise)),
  };
}

export const isRunItem = ({ exerciseId }: { exerciseId: string }): boolean =>
  isPacedRun(exerciseOf(exerciseId));
