import { z } from 'zod';
import { idSchema, lineSchema, ownerSchema, rpeSchema, syncedFields, titleSchema } from './fields';
import {
  LOAD_KG,
  MAX_BLOCKS,
  MAX_DISTANCE_M,
  MAX_ITEM_SEC,
  MAX_ITEMS_PER_BLOCK,
  MAX_REPS,
  ROUNDS,
  TIME_CAP_SEC,
} from './limits';
import { BLOCK_ROLES, FOCUSES, FORMATS, LEVELS, PACE_ZONES, RACE_PARTS } from './vocabulary';

export const itemSchema = z.object({
  exerciseId: idSchema,
  /** Both sides together. */
  reps: z.int().min(1).max(MAX_REPS).optional(),
  distanceM: z.int().min(1).max(MAX_DISTANCE_M).optional(),
  durationSec: z.int().min(1).max(MAX_ITEM_SEC).optional(),
  /** One implement, unrounded; a sled's includes the sled. */
  loadKg: z.number().min(LOAD_KG.min).max(LOAD_KG.max).optional(),
  /** `loadKg` as a share of the division's race load, for race stations. */
  raceLoadShare: z.number().positive().optional(),
  standsInFor: z.enum(RACE_PARTS).optional(),
  /** The exercise that was planned, when kit, level, a limit or the athlete put this one in its place. */
  replaces: idSchema.optional(),
  paceZone: z.enum(PACE_ZONES).optional(),
  /** Running only. */
  paceSecPerKm: z.number().positive().optional(),
  /** The pace is only a guide: it comes from level, or the athlete is new to running. */
  effortLeads: z.boolean().optional(),
  /** The pace that a SkiErg or rower shows. */
  splitSecPer500M: z.number().positive().optional(),
  rpe: rpeSchema.optional(),
  /** The time to aim for on self-paced work, as in a simulation. */
  targetSec: z.int().positive().optional(),
  /** Doubles: the amount is this athlete's turn at a station. Its time, and its Lap, hold the partner's turn too. */
  inTurns: z.boolean().optional(),
  /** In a partner workout, the other person's load. */
  partnerLoadKg: z.number().min(LOAD_KG.min).max(LOAD_KG.max).optional(),
  /** A main lift: it comes back week after week, and is logged set by set. */
  anchor: z.boolean().optional(),
  /** Why the load or reps differ from last time: "Up 2.5 kg: you had 3 reps left". */
  reason: lineSchema.optional(),
  /** Lighter sets before the first working set, lightest first. The block's time includes them. */
  rampSets: z
    .array(z.object({ loadKg: z.number().min(LOAD_KG.min).max(LOAD_KG.max), reps: z.int().min(1) }))
    .max(6)
    .optional(),
  /** An easy run's fastest and slowest pace. */
  paceRangeSecPerKm: z.tuple([z.number().positive(), z.number().positive()]).optional(),
  /** A station's reps or metres between rests, in order. */
  breaks: z.array(z.int().min(1).max(MAX_REPS)).max(40).optional(),
  /** The seconds that a slow tempo, or the breaks in a long set, add to each rep. `note` says how. */
  slowSec: z.number().positive().max(60).optional(),
  /** A short instruction, such as a tempo. */
  note: lineSchema.optional(),
});
export type Item = z.infer<typeof itemSchema>;

export const blockSchema = z.object({
  /** From 0. */
  order: z.int().min(0),
  role: z.enum(BLOCK_ROLES).default('main'),
  title: titleSchema.optional(),
  note: lineSchema.optional(),
  format: z.enum(FORMATS),
  rounds: z.int().min(ROUNDS.min).max(ROUNDS.max).optional(),
  timeCapSec: z.int().min(TIME_CAP_SEC.min).max(TIME_CAP_SEC.max).optional(),
  workSec: z.int().min(1).max(MAX_ITEM_SEC).optional(),
  restSec: z.int().min(0).max(MAX_ITEM_SEC).optional(),
  /** The rest before the next block, where it is more than the usual changeover. */
  restAfterSec: z.int().min(0).max(MAX_ITEM_SEC).optional(),
  items: z.array(itemSchema).min(1).max(MAX_ITEMS_PER_BLOCK),
});
export type Block = z.infer<typeof blockSchema>;

/** What the engine, the generator and the editor make: a workout before it is anyone's record. */
export const workoutBodySchema = z.object({
  title: titleSchema,
  purpose: lineSchema.optional(),
  /** Things to know before starting, such as what gave way to the kit or the time. */
  notices: z.array(lineSchema).max(20).optional(),
  focus: z.enum(FOCUSES),
  level: z.enum(LEVELS),
  estDurationMin: z.int().min(0),
  blocks: z.array(blockSchema).min(1).max(MAX_BLOCKS),
});
export type WorkoutBody = z.infer<typeof workoutBodySchema>;

export const workoutSchema = workoutBodySchema.extend({
  ...syncedFields,
  ownerId: ownerSchema,
  source: z.enum(['plan', 'generated', 'custom']),
});
export type Workout = z.infer<typeof workoutSchema>;
