import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  lineSchema,
  ownerSchema,
  syncedFields,
  weekdaySchema,
} from './fields';
import { programTemplateSchema } from './program';
import { PHASES, RACE_CATEGORIES, SESSION_KINDS, STATION_IDS, TEAM_SEXES } from './vocabulary';
import { type Workout } from './workout';
import { workoutSpecSchema } from './workoutSpec';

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

export const planEnrollmentSchema = z.object({
  ...syncedFields,
  userId: ownerSchema,
  templateId: idSchema,
  raceEventId: idSchema.optional(),
  raceName: lineSchema.optional(),
  startDate: dateSchema,
  raceDate: dateSchema,
  status: z.enum(['active', 'completed', 'abandoned']),
  completedAt: instantSchema.optional(),
  /** When the athlete started it. Of two active plans, the later stays. */
  createdAt: instantSchema.optional(),
  /** Set when sync ended this plan because another device started that one later. */
  lostToId: idSchema.optional(),
  title: lineSchema.default('Race plan'),
  division: divisionSchema.default({ raceCategory: 'open', sex: 'women' }),
  trainingDays: z.array(weekdaySchema).max(7).default([]),
  weeks: z.array(planWeekSchema).max(60).default([]),
  /** What the athlete should know of this plan, such as dropped weeks. */
  notices: z.array(lineSchema).max(20).default([]),
  /** Both ends included. */
  timeOff: z
    .array(
      z.object({
        from: dateSchema,
        to: dateSchema,
        reason: z.enum(['illness', 'travel', 'other']),
      }),
    )
    .max(100)
    .default([]),
  /** The weeks whose review the athlete has answered. */
  reviewedWeeks: z.array(z.int()).max(60).default([]),
  /** The changes the athlete accepted, which a rebuild makes again. */
  adjustedWeeks: z
    .array(z.object({ week: z.int().min(1), change: z.enum(['easier', 'harder', 'repeat']) }))
    .max(60)
    .optional(),
  /** The template as it stood at enrolment, kept while the plan is active so that it can be rebuilt offline. */
  template: programTemplateSchema.optional(),
});
export type PlanEnrollment = z.infer<typeof planEnrollmentSchema>;

/** The athlete's one-tap changes to a session. Refitting applies them again; removing one undoes it. */
const tweaksSchema = z.object({
  kitId: idSchema.optional(),
  maxMin: z.int().positive().optional(),
  easier: z.boolean().optional(),
  swaps: z
    .array(z.object({ fromExerciseId: idSchema, toExerciseId: idSchema }))
    .max(60)
    .optional(),
});
export type Tweaks = z.infer<typeof tweaksSchema>;

export const planSessionSchema = z.object({
  ...syncedFields,
  enrollmentId: idSchema,
  week: z.int().min(1),
  /** Counts the week's sessions from 1. */
  day: z.int().min(1),
  /** Days from the week's first day. */
  dayOffset: z.int().min(0).max(7).default(0),
  scheduledDate: dateSchema,
  workoutId: idSchema,
  status: z.enum(['upcoming', 'done', 'skipped']),
  logId: idSchema.optional(),
  phase: z.enum(PHASES).default('base'),
  kind: z.enum(SESSION_KINDS).default('functional'),
  hard: z.boolean().default(false),
  raceShare: z.number().min(0).max(1).optional(),
  /** The intent that the workout was fitted from. */
  spec: workoutSpecSchema.optional(),
  /** The most minutes the plan allows this session, for taper, growth or a return from time off. */
  budgetMin: z.int().positive().optional(),
  /** Set on the first sessions after time off: the share of its planned minutes that this one keeps. */
  returnShare: z.number().positive().max(1).optional(),
  /** Where the scheduler put it. A session on any other date was moved, and a rebuild leaves it there. */
  plannedDate: dateSchema.optional(),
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
