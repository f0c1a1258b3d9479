import { kitOn, kitsOf } from '@hyrox/domain/athlete/kits';
import { adviceFor } from '@hyrox/domain/generator/advice';
import { generateWorkout, REGENERATIONS_APART } from '@hyrox/domain/generator/generate';
import { checkRequest, type GeneratorRequest, STYLES } from '@hyrox/domain/generator/request';
import { type Origin } from '@hyrox/domain/model/origin';
import { RACE_PARTS, TRAINING_FOCUSES } from '@hyrox/domain/model/vocabulary';
import { type WorkoutBody } from '@hyrox/domain/model/workout';
import { savedWorkout } from '@hyrox/domain/workout/myWorkouts';
import { z } from 'zod';
import { athleteSchema, historySchema, summariesOf, traineeIn } from './previewAthlete';

export const workoutAskSchema = z.strictObject({
  ask: z.literal('workout'),
  athlete: athleteSchema,
  durationMin: z.number(),
  focus: z.enum(TRAINING_FOCUSES).default('stamina'),
  seed: z.number().default(1),
  style: z.enum(STYLES).optional(),
  /** For the race style. Without it, the athlete's `weakSpots`, or else the whole race. */
  stations: z.array(z.enum(RACE_PARTS)).optional(),
  ...historySchema.shape,
});

/** Seeds 1 to 10, 11 to 20 and so on are each one athlete pressing Generate and then Regenerate. */
const SEEDS_IN_A_RUN = 10;

function regenerated(request: GeneratorRequest): WorkoutBody {
  checkRequest(request);
  const first = Math.floor((request.seed - 1) / SEEDS_IN_A_RUN) * SEEDS_IN_A_RUN + 1;
  const earlier: WorkoutBody[] = [];
  const next = (seed: number): WorkoutBody =>
    generateWorkout({ ...request, seed }, earlier.slice(-REGENERATIONS_APART));
  for (let seed = first; seed < request.seed; seed++) earlier.push(next(seed));
  return next(request.seed);
}

export function workoutAnswer(ask: z.infer<typeof workoutAskSchema>, origin: Origin): object {
  const { athlete, durationMin, focus, seed, style, today, stations = athlete.weakSpots } = ask;
  const logs = summariesOf(ask.logs);
  const trainee = traineeIn(ask, origin, logs);
  const advice = today ? adviceFor({ logs }, today) : undefined;
  const body = regenerated({
    trainee,
    kit: today ? kitOn(trainee, today) : kitsOf(trainee)[0],
    durationMin,
    focus,
    seed,
    style,
    stations,
    partner: athlete.partner,
    quiet: athlete.quiet,
    ease: advice?.ease,
  });
  return { workout: savedWorkout(body, 'generated', origin) };
}
