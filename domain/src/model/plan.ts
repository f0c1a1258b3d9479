import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  lineSchema,
  ownerSchema,
  syncedFields,
  titleSchema,
  weekdaySchema,
} from './fields';
import { programTemplateSchema } from './program';
import { MAX_TIME_OFF, MAX_TUNE_UPS } from './limits';
import { PHASES, RACE_CATEGORIES, SESSION_KINDS, STATION_IDS, TEAM_SEXES } from './vocabulary';
import { type Workout } from './workout';
import { tweaksSchema, workoutSpecSchema } from './workoutSpec';

/** The race an athlete has entered, which sets every race load. */
export const divisionSchema = z.object({
  raceCategory: z.enum(RACE_CATEGORIES),
  sex: z.enum(TEAM_SEXES),
  /** Doubles raced at Pro loads. */
  proLoads: z.boolean().optional(),
  /** Doubles: the partner is not there in training. */
  trainsAlone: z.boolean().optional(),
  /** Relay: the two stations this athlete takes. */
  relayLegs: z.array(z.enum(STATION_IDS)).length(2).optional(),
});
export type Division = z.infer<typeof divisionSchema>;

const planWeekSchema = z.object({
  week: z.int().min(1),
  phase: z.enum(PHASES),
  lighter: z.boolean(),
  aim: lineSchema,
});
export type PlanWeek = z.infer<typeof planWeekSchema>;

/** Both ends included. */
const timeOffSchema = z.object({
  /** Absent in format version 1. */
  id: idSchema.optional(),
  from: dateSchema,
  to: dateSchema,
  reason: z.enum(['illness', 'travel', 'other']),
});
export type TimeOff = z.infer<typeof timeOffSchema>;

/** A race on the way to the one that the plan is for. */
const tuneUpSchema = z.object({
  id: idSchema,
  date: dateSchema,
  raceCategory: z.enum(RACE_CATEGORIES),
  name: titleSchema.optional(),
});
export type TuneUp = z.infer<typeof tuneUpSchema>;

/** Entries with an id merge one by one, so two devices can add to such a list at once. */
const idListSchema = z.array(z.object({ id: idSchema })).max(200);

export const planEnrollmentSchema = z.object({
  ...syncedFields,
  userId: ownerSchema,
  templateId: idSchema,
  raceEventId: idSchema.optional(),
  /** The event's date as the athlete last saw it. `raceDate` unless given. */
  raceEventDate: dateSchema.optional(),
  raceName: lineSchema.optional(),
  startDate: dateSchema,
  raceDate: dateSchema,
  /** A base block: no race is booked, and `raceDate` is the day of its closing test. */
  noRace: z.boolean().optional(),
  /** The athlete's start on race day, in minutes after midnight. */
  waveMinute: z.int().min(0).max(1439).optional(),
  /** What is ticked on race week's checklist. */
  checklist: idListSchema.optional(),
  /** As stored, it says only whether the athlete ended the plan. `derivePlan` gives the rest. */
  status: z.enum(['active', 'completed', 'abandoned']),
  completedAt: instantSchema.optional(),
  /** When the athlete started it. Of two active plans, the later stays. */
  createdAt: instantSchema.optional(),
  title: lineSchema.default('Race plan'),
  division: divisionSchema.default({ raceCategory: 'open', sex: 'women' }),
  trainingDays: z.array(weekdaySchema).max(7).default([]),
  timeOff: z.array(timeOffSchema).max(MAX_TIME_OFF).default([]),
  tuneUps: z.array(tuneUpSchema).max(MAX_TUNE_UPS).optional(),
  /** The scheduler's changes that the athlete declined. */
  declined: idListSchema.optional(),
  /** The weeks whose review the athlete has answered. */
  reviewedWeeks: z.array(z.int()).max(60).default([]),
  /** The sessions before this day are stored, and the rest derived. Absent in format version 1, which stored all. */
  settledUntil: dateSchema.optional(),
  /** The outline of the weeks that have begun. */
  weeks: z.array(planWeekSchema).max(60).default([]),
  /** Format version 1 stored these. They are now derived. */
  notices: z.array(lineSchema).max(20).default([]),
  /** Format version 1 kept the program here. It is now a record of its own. */
  template: programTemplateSchema.optional(),
});
export type PlanEnrollment = z.infer<typeof planEnrollmentSchema>;

/** The program as it stood at enrolment, so that the plan can be derived offline. `id` is the enrollment's. */
export const planProgramSchema = z.object({ ...syncedFields, template: programTemplateSchema });

export const planSessionSchema = z.object({
  ...syncedFields,
  enrollmentId: idSchema,
  /** Names "this thread's session in week N", whatever its day. Absent in format version 1. */
  key: idSchema.optional(),
  thread: idSchema.optional(),
  week: z.int().min(1),
  /** Counts the week's sessions from 1. */
  day: z.int().min(1),
  /** Days from the week's first day. */
  dayOffset: z.int().min(0).max(7).default(0),
  scheduledDate: dateSchema,
  /** Where the scheduler put it. A session on any other date was moved, and stays there. */
  plannedDate: dateSchema.optional(),
  workoutId: idSchema,
  /** As stored, it says only whether the athlete skipped it. A session is done while a log names it. */
  status: z.enum(['upcoming', 'done', 'skipped']),
  logId: idSchema.optional(),
  phase: z.enum(PHASES).default('base'),
  kind: z.enum(SESSION_KINDS).default('functional'),
  hard: z.boolean().default(false),
  raceShare: z.number().min(0).max(1).optional(),
  /** Why this session is on this day, in one line. */
  why: lineSchema.optional(),
  /** The intent that the workout is fitted from. */
  spec: workoutSpecSchema.optional(),
  /** The most minutes the plan allows this session, for taper, growth or a return from time off. */
  budgetMin: z.int().positive().optional(),
  /** Its day has passed, so it is history and is never laid out again. */
  settled: z.boolean().optional(),
  /** It shares a week with a move, and keeps its day until the plan itself is changed. */
  pinned: z.boolean().optional(),
  /** The day it was last opened in the player. For that day it keeps its place. */
  startedOn: dateSchema.optional(),
  /** The athlete's verdict, on which its thread takes the next step early. */
  tooEasy: z.boolean().optional(),
  tweaks: tweaksSchema.optional(),
  /** The fitted workout, set while `workoutId` names the athlete's own edit or choice. Nothing refits such a session. */
  plannedWorkoutId: idSchema.optional(),
});
export type PlanSession = z.infer<typeof planSessionSchema>;

/** A plan as it is worked on: its live sessions in date order, and their workouts by id. */
export interface Plan {
  enrollment: PlanEnrollment;
  sessions: PlanSession[];
  workouts: Record<string, Workout>;
}
