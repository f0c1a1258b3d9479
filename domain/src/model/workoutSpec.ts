import { z } from 'zod';
import { idSchema, lineSchema, titleSchema } from './fields';
import { MAX_BLOCKS, MAX_ITEMS_PER_BLOCK, ROUNDS } from './limits';
import { FOCUSES, SESSION_KINDS } from './vocabulary';
import { blockSchema, itemSchema } from './workout';

/** An item's intent. It names the ideal exercise and knows no athlete or kit. */
const itemSpecSchema = itemSchema
  .pick({
    exerciseId: true,
    reps: true,
    distanceM: true,
    durationSec: true,
    raceLoadShare: true,
    paceZone: true,
    rpe: true,
    inTurns: true,
    anchor: true,
    breaks: true,
    note: true,
  })
  .extend({
    /** For loaded work that is no race station: a share of the athlete's load for a usual set. */
    baseLoadShare: z.number().positive().max(2).optional(),
    /** A lift at this share of the athlete's one-rep maximum. It wins over `baseLoadShare`. */
    oneRepMaxShare: z.number().positive().max(1).optional(),
    /** For a main lift whose kit is too light for that share: the reps that the plan has added by now. */
    repSteps: z.int().min(0).max(100).optional(),
    /** A timed run, alone in its block, done as bouts of running with walks between. */
    runWalk: z.object({ runSec: z.int().min(15), walkSec: z.int().min(15) }).optional(),
  });
export type ItemSpec = z.infer<typeof itemSpecSchema>;

const blockSpecSchema = blockSchema
  .pick({
    title: true,
    note: true,
    format: true,
    rounds: true,
    timeCapSec: true,
    workSec: true,
    restSec: true,
    restAfterSec: true,
  })
  .extend({
    /** The fewest rounds that keep the block's purpose when time is short. */
    minRounds: z.int().min(ROUNDS.min).max(ROUNDS.max).optional(),
    /** Dropped first when time is short. */
    optional: z.boolean().optional(),
    items: z.array(itemSpecSchema).min(1).max(MAX_ITEMS_PER_BLOCK),
  });
export type BlockSpec = z.infer<typeof blockSpecSchema>;

/** A session's intent. It holds the main blocks; fitting adds the warm-up and cool-down. */
export const workoutSpecSchema = z.object({
  /** Sessions of one family are steps of one progression, and are compared with each other. */
  family: idSchema,
  /** Kept while the work is as written. With stand-ins, the session is named for what is done. */
  title: titleSchema,
  /** Follows either title after a comma, as in "Squat and sled, week 3". */
  titleSuffix: titleSchema.optional(),
  purpose: lineSchema,
  kind: z.enum(SESSION_KINDS),
  focus: z.enum(FOCUSES),
  hard: z.boolean(),
  /** For a simulation, how much of the race it covers. */
  raceShare: z.number().positive().max(1).optional(),
  /** A long run. Like benchmarks and simulations, it may pass the athlete's usual length. */
  long: z.boolean().optional(),
  blocks: z.array(blockSpecSchema).min(1).max(MAX_BLOCKS),
});
export type WorkoutSpec = z.infer<typeof workoutSpecSchema>;

/** The athlete's one-tap changes to a session, applied when it is fitted. */
export const tweaksSchema = z.object({
  kitId: idSchema.optional(),
  maxMin: z.int().positive().optional(),
  easier: z.boolean().optional(),
  /** Declines what the logs taught: each anchor lift keeps last time's load. */
  keepLast: z.boolean().optional(),
  swaps: z
    .array(z.object({ fromExerciseId: idSchema, toExerciseId: idSchema }))
    .max(60)
    .optional(),
});
export type Tweaks = z.infer<typeof tweaksSchema>;
