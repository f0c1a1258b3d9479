import { z } from 'zod';
import { dateSchema, idSchema, ownerSchema, syncedFields, titleSchema } from './fields';
import { RACE_CATEGORIES, TEAM_SEXES } from './vocabulary';

export const segmentSchema = z.object({
  kind: z.enum(['run', 'station']),
  label: titleSchema,
  targetSec: z.int().min(0),
  /** The roxzone time inside a station's `targetSec`; 0 for a run. */
  transitionSec: z.int().min(0).default(0),
});
export type Segment = z.infer<typeof segmentSchema>;

export const pacePlanSchema = z.object({
  ...syncedFields,
  userId: ownerSchema,
  raceEventId: idSchema.optional(),
  /** The plan whose race this paces, for a race that is no listed event. */
  enrollmentId: idSchema.optional(),
  raceDate: dateSchema.optional(),
  raceName: titleSchema.optional(),
  raceCategory: z.enum(RACE_CATEGORIES).optional(),
  sex: z.enum(TEAM_SEXES).optional(),
  targetSec: z.int().min(0),
  segments: z.array(segmentSchema).max(16),
});
export type PacePlan = z.infer<typeof pacePlanSchema>;
