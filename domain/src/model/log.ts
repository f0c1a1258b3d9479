import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  lineSchema,
  ownerSchema,
  rpeSchema,
  syncedFields,
  textSchema,
  titleSchema,
} from './fields';
import { MAX_BLOCKS, MAX_ITEMS_PER_BLOCK, MAX_SPLITS } from './limits';
import { segmentSchema } from './pacePlan';
import { divisionSchema } from './plan';
import {
  BLOCK_ROLES,
  EXERCISE_CATEGORIES,
  FORMATS,
  PACE_ZONES,
  RACE_PARTS,
  SESSION_KINDS,
  SHARE_STATUSES,
} from './vocabulary';

/** One item as it was done. It keeps its own copy of the work, so that editing the workout changes no history. */
const splitSchema = z.object({
  blockOrder: z.int().min(0),
  /** From 1. */
  round: z.int().min(0),
  itemIndex: z.int().min(0),
  /** This item's own time. */
  elapsedSec: z.number().min(0),
  distanceM: z.int().min(0).optional(),
  exerciseId: idSchema.optional(),
  category: z.enum(EXERCISE_CATEGORIES).optional(),
  /** Absent for main work. */
  role: z.enum(BLOCK_ROLES).optional(),
  reps: z.int().min(0).optional(),
  loadKg: z.number().min(0).optional(),
  /** How many more reps the athlete says this set had in it. */
  repsLeft: z.int().min(0).max(20).optional(),
  /** A lift's target, beside the `reps` and `loadKg` that were done. */
  plannedReps: z.int().min(0).optional(),
  plannedLoadKg: z.number().min(0).optional(),
  /** A set of a main lift. */
  anchor: z.boolean().optional(),
  /** The time that it aimed for, as in a simulation. */
  targetSec: z.int().positive().optional(),
  /** The effort that it asked for. From 9, a run or a station is a trial. */
  plannedRpe: rpeSchema.optional(),
  standsInFor: z.enum(RACE_PARTS).optional(),
  paceZone: z.enum(PACE_ZONES).optional(),
  /** Doubles: the amount is this athlete's half of a station. */
  inTurns: z.boolean().optional(),
  /** Not timed by a Lap over a known amount of work, so it says nothing of the athlete's speed. */
  byClock: z.boolean().optional(),
  /** End or a cap cut it short, and the athlete has not said how much was done. */
  unfinished: z.boolean().optional(),
  /** A run set by time, whose `distanceM` was worked out from the athlete's pace. */
  distanceIsEstimate: z.boolean().optional(),
});
export type Split = z.infer<typeof splitSchema>;

const blockScoreSchema = z.object({
  blockOrder: z.int().min(0),
  format: z.enum(FORMATS),
  /** Whole rounds and extra reps: an AMRAP's score, or the work done at a For Time's cap. */
  rounds: z.int().min(0).optional(),
  reps: z.int().min(0).optional(),
  /** A finished For Time's score. */
  timeSec: z.number().min(0).optional(),
  /** An EMOM's score: the minutes whose work was completed. */
  minutes: z.int().min(0).optional(),
});
export type BlockScore = z.infer<typeof blockScoreSchema>;

/** A block that takes a score, as it was on the day, so that a corrected score can set the work done. */
const scoredBlockSchema = z.object({
  blockOrder: z.int().min(0),
  format: z.enum(FORMATS),
  heading: lineSchema,
  lengthSec: z.number().min(0),
  /** Absent for an AMRAP. */
  rounds: z.int().min(1).optional(),
  /** The work of one round, at the athlete's usual speeds. */
  round: z.array(splitSchema).max(MAX_ITEMS_PER_BLOCK),
});
export type ScoredBlock = z.infer<typeof scoredBlockSchema>;

export const workoutLogSchema = z.object({
  ...syncedFields,
  userId: ownerSchema,
  workoutId: idSchema,
  title: titleSchema.default('Workout'),
  /** Played from a draft that was never saved, so no workout has `workoutId` and none was deleted. */
  oneOff: z.boolean().optional(),
  /** A tick: its figures are the plan's estimates, so it counts for habit and volume and teaches nothing. */
  asPlanned: z.boolean().optional(),
  /** It was hard, by its content or the athlete's word. */
  hard: z.boolean().optional(),
  /** The kind of outing, for one that is no workout of the app's. Only a run moves the paces. */
  activity: z
    .enum(['run', 'trail_run', 'walk', 'ride', 'row', 'class', 'sport', 'other'])
    .optional(),
  /** What a class that varies worked on that day. */
  classFocus: z.enum(['legs', 'engine', 'stations']).optional(),
  averageHeartRate: z.int().min(1).max(300).optional(),
  /** The division of a race or simulation, as it was on the day. */
  division: divisionSchema.optional(),
  /** The 16 targets that a race or simulation was run against. */
  targets: z.array(segmentSchema).max(16).optional(),
  /** The work that was done was heavy on the legs. */
  legDay: z.boolean().optional(),
  /** The day it began where the athlete was. */
  localDate: dateSchema.optional(),
  sessionId: idSchema.optional(),
  enrollmentId: idSchema.optional(),
  family: idSchema.optional(),
  kind: z.enum(SESSION_KINDS).optional(),
  raceShare: z.number().min(0).max(1).optional(),
  /** Format version 1: the goal that a race result met, and so cleared. */
  metGoalSec: z.int().positive().optional(),
  startedAt: instantSchema,
  endedAt: instantSchema,
  activeSec: z.int().min(0),
  totalDistanceM: z.int().min(0),
  rpe: rpeSchema.optional(),
  /** The effort that the session asked for. */
  plannedRpe: rpeSchema.optional(),
  notes: textSchema.optional(),
  sharedHealth: z.boolean(),
  sharedActivity: z.boolean(),
  shareStatus: z.enum(SHARE_STATUSES),
  shareStatusByTarget: z
    .partialRecord(z.enum(['health', 'activity']), z.enum(SHARE_STATUSES))
    .optional(),
  scores: z.array(blockScoreSchema).max(MAX_BLOCKS).default([]),
  scoredBlocks: z.array(scoredBlockSchema).max(MAX_BLOCKS).optional(),
  splits: z.array(splitSchema).max(MAX_SPLITS),
});
export type WorkoutLog = z.infer<typeof workoutLogSchema>;
export type Activity = NonNullable<WorkoutLog['activity']>;
