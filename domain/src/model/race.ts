import { z } from 'zod';
import { dateSchema, idSchema } from './fields';

export const raceEventSchema = z.object({
  id: idSchema,
  name: z.string(),
  city: z.string(),
  date: dateSchema,
  categories: z.array(z.string()),
  /** Invented data, which screens mark as such. */
  sample: z.boolean(),
});
export type RaceEvent = z.infer<typeof raceEventSchema>;

export const athleteSchema = z.object({
  id: idSchema,
  name: z.string(),
  country: z.string(),
  pbSec: z.int().nullable(),
  sample: z.boolean(),
});
export type Athlete = z.infer<typeof athleteSchema>;

export const startlistEntrySchema = athleteSchema
  .pick({ name: true, country: true, pbSec: true })
  .extend({
    eventId: idSchema,
    athleteId: idSchema,
    category: z.string(),
    wave: z.string(),
  });
export type StartlistEntry = z.infer<typeof startlistEntrySchema>;

export const raceResultSchema = z.object({
  eventId: idSchema,
  eventName: z.string(),
  eventDate: dateSchema,
  athleteId: idSchema,
  athleteName: z.string(),
  category: z.string(),
  totalSec: z.int(),
  rank: z.int(),
  /** The 16 segments in race order, or none. */
  splits: z.array(z.int()),
  sample: z.boolean(),
});
export type RaceResult = z.infer<typeof raceResultSchema>;
