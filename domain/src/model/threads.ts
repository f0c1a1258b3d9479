import { z } from 'zod';
import { idSchema } from './fields';
import { MAX_REPS, ROUNDS } from './limits';
import { PACE_ZONES } from './vocabulary';
import { workoutSpecSchema } from './workoutSpec';

const MAX_STEPS = 30;

/** A station may pass its race load by this much, and no more. */
export const MAX_RACE_LOAD_SHARE = 1.3;

const sets = z.int().min(ROUNDS.min).max(20);
const reps = z.int().min(1).max(MAX_REPS);
const share = z.number().positive().max(1);
const raceLoadShare = z.number().positive().max(MAX_RACE_LOAD_SHARE);
const restSec = z.int().min(0).max(600);

/** From the easiest step to the hardest. */
const tableOf = <Row extends z.ZodRawShape>(row: Row): z.ZodArray<z.ZodObject<Row>> =>
  z.array(z.object(row)).min(1).max(MAX_STEPS);

const liftSchema = z.object({
  exerciseId: idSchema,
  steps: tableOf({ sets, reps, oneRepMaxShare: share }),
});

/** A program as the tables of steps that its weeks take in turn. */
export const threadsSchema = z.object({
  squat: liftSchema,
  hinge: liftSchema,
  sled: tableOf({ sets, distanceM: z.int().min(5).max(100), raceLoadShare }),
  wallBalls: tableOf({ sets, reps }),
  /** Each run leads into a station, at this share of its race work. */
  stationRun: tableOf({
    runs: z.int().min(2).max(8),
    runM: z.int().min(400).max(2000),
    stationShare: share,
    raceLoadShare,
    restSec: restSec.optional(),
  }),
  qualityRun: tableOf({
    repeats: sets,
    distanceM: z.int().min(100).max(5000),
    paceZone: z.enum(PACE_ZONES),
    restSec,
  }),
  weakSpot: tableOf({ sets, stationShare: share }),
  /** Running grows to these from the athlete's own. */
  peakWeeklyKm: z.number().min(5).max(150),
  peakLongRunMin: z.int().min(20).max(180),
  /** The first, the half and the biggest. */
  simulations: tableOf({ raceShare: share, raceLoadShare }).length(3),
  /** These two take turns week by week, for variety. */
  circuits: workoutSpecSchema.shape.blocks,
  accessories: workoutSpecSchema.shape.blocks,
});
export type Threads = z.infer<typeof threadsSchema>;
export type StationRunStep = Threads['stationRun'][number];
