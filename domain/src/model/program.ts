import { z } from 'zod';
import { idSchema, lineSchema, titleSchema } from './fields';
import { LEVELS, PHASES, RACE_CATEGORIES } from './vocabulary';
import { threadsSchema } from './threads';
import { workoutSpecSchema } from './workoutSpec';

export const templateSummarySchema = z.object({
  id: idSchema,
  title: titleSchema,
  summary: lineSchema.default(''),
  raceCategory: z.enum(RACE_CATEGORIES),
  level: z.enum(LEVELS),
  weeks: z.int().min(4).max(26),
  sessionsPerWeek: z.int().min(1).max(7),
});
export type TemplateSummary = z.infer<typeof templateSummarySchema>;

const templateSessionSchema = z.object({
  week: z.int().min(1),
  day: z.int().min(1).max(7),
  phase: z.enum(PHASES),
  /** Set on every session of a lighter week. */
  lighter: z.boolean().optional(),
  workoutSpec: workoutSpecSchema,
  /** Doubles: the version for an athlete whose partner is not there. */
  aloneSpec: workoutSpecSchema.optional(),
  /** Relay: the index of a block whose two stations give way to the athlete's own legs. */
  legBlock: z.int().min(0).optional(),
});
export type TemplateSession = z.infer<typeof templateSessionSchema>;

const sessionsSchema = z.array(templateSessionSchema).max(26 * 7);

export const programTemplateSchema = templateSummarySchema.extend({
  sessions: sessionsSchema.min(1),
  /** One line for each week, in order. */
  weekAims: z.array(lineSchema).max(26).optional(),
  /** Weeks to put in front when the race is further off. Without them, the base phase repeats. */
  baseSessions: sessionsSchema.optional(),
  /** With these, each athlete's weeks are built from the step tables, and `sessions` shows a usual athlete's. */
  threads: threadsSchema.optional(),
});
export type ProgramTemplate = z.infer<typeof programTemplateSchema>;
