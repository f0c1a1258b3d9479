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
import { LOAD_KG, MAX_KITS, MAX_OWN_EXERCISES, MAX_REPS, MAX_STATION_SETS } from './limits';
import {
  COMMITMENT_KINDS,
  EQUIPMENT_IDS,
  JOINTS,
  LEVELS,
  RACE_CATEGORIES,
  RACE_PARTS,
  SEXES,
  STATION_IDS,
  TEAM_SEXES,
  UNITS,
  MEASURES,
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

/** Training that the athlete does every week whatever the plan says. */
export const commitmentSchema = z.object({
  id: idSchema,
  weekday: weekdaySchema,
  title: titleSchema,
  kind: z.enum(COMMITMENT_KINDS),
  minutes: z.int().min(10).max(600),
  hard: z.boolean(),
});
export type Commitment = z.infer<typeof commitmentSchema>;

/** A recent best set. `id` is the exercise's. */
export const bestSetSchema = z.object({
  id: idSchema,
  loadKg: z.number().positive().max(LOAD_KG.max),
  reps: z.int().min(1).max(30),
  answeredOn: dateSchema.optional(),
});
export type BestSet = z.infer<typeof bestSetSchema>;

export const partnerSchema = z.object({
  sex: z.enum(SEXES),
  level: z.enum(LEVELS),
  fiveKmSec: z.int().positive().optional(),
});
export type Partner = z.infer<typeof partnerSchema>;

/** The athlete's own changes to a station's race plan. `id` is the station's. */
const stationChoiceSchema = z.object({
  id: z.enum(STATION_IDS),
  /** Doubles: this athlete's share of the work. */
  ownShare: z.number().min(0).max(1).optional(),
  /** The reps or metres between rests, in order. */
  sets: z.array(z.int().min(1).max(MAX_REPS)).max(MAX_STATION_SETS).optional(),
});
export type StationChoice = z.infer<typeof stationChoiceSchema>;

const ownExerciseSchema = z.object({
  id: idSchema,
  name: titleSchema,
  measure: z.enum(MEASURES),
});
export type OwnExercise = z.infer<typeof ownExerciseSchema>;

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
    .array(z.object({ id: idSchema.optional(), from: dateSchema, to: dateSchema, kitId: idSchema }))
    .max(100)
    .default([]),
  defaultDurationMin: z.int().min(1).max(240),
  /** The weekdays whose minutes differ from `defaultDurationMin`. */
  weekdayMinutes: z
    .array(z.object({ weekday: weekdaySchema, minutes: z.int().min(10).max(240) }))
    .max(7)
    .optional(),
  longRunDay: weekdaySchema.optional(),
  commitments: z.array(commitmentSchema).max(14).optional(),
  /** One length of the gym's sled lane. */
  sledLaneM: z.number().min(5).max(50).optional(),
  /** Home sessions make no noise. */
  quiet: z.boolean().optional(),
  units: z.enum(UNITS),
  fiveKmSec: z.int().positive().optional(),
  /** The day of an answer. Logs from before it no longer count against it. */
  fiveKmAnsweredOn: dateSchema.optional(),
  weeklyKm: z.number().min(0).max(300).optional(),
  /** Without a break; 0 for a non-runner. */
  longestRunMin: z.int().min(0).max(600).optional(),
  volumeAnsweredOn: dateSchema.optional(),
  lifts: z.array(bestSetSchema).max(40).optional(),
  /** The most wall balls done without a break, with the race's ball. */
  unbrokenWallBalls: z.int().min(1).max(MAX_REPS).optional(),
  weakSpots: z.array(z.enum(RACE_PARTS)).max(3).optional(),
  partner: partnerSchema.optional(),
  stationChoices: z.array(stationChoiceSchema).max(STATION_IDS.length).optional(),
  ownExercises: z.array(ownExerciseSchema).max(MAX_OWN_EXERCISES).optional(),
  /** A race whose day the athlete did not give. One with a day is a log. */
  lastRaceSec: z.int().positive().optional(),
  /** A finish time to train for. */
  goalSec: z.int().positive().optional(),
  /** A race from this day on that meets the goal ends it. */
  goalAnsweredOn: dateSchema.optional(),
  /** The 16 segments of the last race, in race order and without the roxzone: run 1, SkiErg and so on. */
  lastRaceSplitsSec: z.array(z.int().positive().nullable()).length(16).optional(),
  lastRaceDivision: z
    .object({ raceCategory: z.enum(RACE_CATEGORIES), sex: z.enum(TEAM_SEXES) })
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
