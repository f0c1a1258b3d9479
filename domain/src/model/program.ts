import { z } from 'zod';
import { idSchema, lineSchema, titleSchema } from './fields';
import { LEVELS, PHASES, RACE_CATEGORIES } from './vocabulary';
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
  workoutSpec: workoutSpecSchema,
});
export type TemplateSession = z.infer<typeof templateSessionSchema>;

export const programTemplateSchema = templateSummarySchema.extend({
  sessions: z
    .array(templateSessionSchema)
    .min(1)
    .max(26 * 7),
});
export type ProgramTemplate = z.infer<typeof programTemplateSchema>;
