import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  ownerSchema,
  syncedFields,
  titleSchema,
  weekdaySchema,
} from './fields';
import { LOAD_KG, MAX_KITS } from './limits';
import {
  EQUIPMENT_IDS,
  JOINTS,
  LEVELS,
  RACE_CATEGORIES,
  SEXES,
  TEAM_SEXES,
  UNITS,
} from './vocabulary';

const equipmentSchema = z.array(z.enum(EQUIPMENT_IDS)).max(EQUIPMENT_IDS.length);

/** The weights owned of each implement; a pair is listed twice. An implement left out has every usual weight. */
export const weightsKgSchema = z.partialRecord(
  z.enum(EQUIPMENT_IDS),
  z.array(z.number().positive().max(LOAD_KG.max)).max(60),
);

export const kitSchema = z.object({
  id: idSchema,
  name: titleSchema,
  equipment: equipmentSchema,
  weightsKg: weightsKgSchema.default({}),
});
export type Kit = z.infer<typeof kitSchema>;

export const profileSchema = z.object({
  ...syncedFields,
  userId: ownerSchema,
  displayName: titleSchema,
  level: z.enum(LEVELS),
  sex: z.enum(SEXES).default('women'),
  /** The usual kit's equipment. */
  equipment: equipmentSchema,
  /** The first is the usual kit. One more than the athlete can add leaves room for the travel kit. */
  kits: z
    .array(kitSchema)
    .max(MAX_KITS + 1)
    .default([]),
  weekdayKits: z
    .array(z.object({ weekday: weekdaySchema, kitId: idSchema }))
    .max(7)
    .default([]),
  /** Date ranges, both ends included, whose kit overrides the weekday's. */
  trips: z
    .array(z.object({ from: dateSchema, to: dateSchema, kitId: idSchema }))
    .max(100)
    .default([]),
  defaultDurationMin: z.int().min(1).max(240),
  units: z.enum(UNITS),
  fiveKmSec: z.int().positive().optional(),
  /** Learned from splits: this athlete's time for an exercise, as a multiple of the level's usual time. */
  timeFactors: z.record(idSchema, z.number().positive()).default({}),
  /** A finish time to train for. */
  goalSec: z.int().positive().optional(),
  /** The 16 segments of the last race, in race order and without the roxzone: run 1, SkiErg and so on. */
  lastRaceSplitsSec: z.array(z.int().positive()).length(16).optional(),
  lastRaceDivision: z
    .object({ raceCategory: z.enum(RACE_CATEGORIES), sex: z.enum(TEAM_SEXES) })
    .optional(),
  /** The 5 km time that a logged run points to, until the athlete accepts or declines its paces. */
  paceOffer: z
    .object({
      logId: idSchema,
      fiveKmSec: z.int().positive(),
      distanceM: z.int().positive(),
      elapsedSec: z.int().positive(),
    })
    .optional(),
  targetRace: z
    .object({
      date: dateSchema,
      raceCategory: z.enum(RACE_CATEGORIES),
      eventId: idSchema.optional(),
    })
    .optional(),
  sparedJoints: z.array(z.enum(JOINTS)).max(JOINTS.length).default([]),
  excludedExerciseIds: z.array(idSchema).max(500).default([]),
  /** Minutes after midnight for the reminder of the day's session and of a new week; absent when off. */
  reminderMinute: z.int().min(0).max(1439).optional(),
  shareHealthDefault: z.boolean(),
  shareActivityDefault: z.boolean(),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;
