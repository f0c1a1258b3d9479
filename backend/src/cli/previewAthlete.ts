import { type Trainee, traineeOf } from '@hyrox/domain/athlete/trainee';
import { findExercise } from '@hyrox/domain/catalog/exercises';
import { type LogSummary, summariseLog } from '@hyrox/domain/log/logSummary';
import { dateSchema, weekdaySchema } from '@hyrox/domain/model/fields';
import { DURATION_MIN, FIVE_KM_SEC } from '@hyrox/domain/model/limits';
import { type WorkoutLog, workoutLogSchema } from '@hyrox/domain/model/log';
import { type Origin, Refusal } from '@hyrox/domain/model/origin';
import { type Division, divisionSchema } from '@hyrox/domain/model/plan';
import {
  bestSetSchema,
  commitmentSchema,
  type Kit,
  partnerSchema,
  type Profile,
  profileSchema,
  weightsKgSchema,
} from '@hyrox/domain/model/profile';
import { EQUIPMENT_IDS, type RaceCategory, TEAM_SEXES } from '@hyrox/domain/model/vocabulary';
import { FINISH_SEC } from '@hyrox/domain/race/finishTime';
import { z } from 'zod';

export const daySchema = z
  .string()
  .refine(
    (text) => dateSchema.safeParse(text).success,
    'expected a real date, written as YYYY-MM-DD',
  );

const secondsIn = ({ min, max }: { min: number; max: number }): z.ZodType<number> =>
  z.number().min(min).max(max).transform(Math.round);

const minutesSchema = z.int().min(DURATION_MIN.min).max(240);
const equipmentSchema = z.array(z.enum(EQUIPMENT_IDS));
const weekdayKeySchema = z.enum(['1', '2', '3', '4', '5', '6', '7']);

const liftsSchema = z
  .record(z.string(), z.strictObject(bestSetSchema.pick({ loadKg: true, reps: true }).shape))
  .superRefine((lifts, context) => {
    for (const id of Object.keys(lifts).filter((key) => !findExercise(key)?.baseKg))
      context.addIssue({ code: 'custom', path: [id], message: 'is no exercise with a load' });
  });

// Strict at every depth, so that a misspelt optional field is not answered as if it were absent.
export const athleteSchema = z.strictObject({
  ...profileSchema.pick({
    level: true,
    weeklyKm: true,
    longestRunMin: true,
    longRunDay: true,
    weakSpots: true,
    sledLaneM: true,
    quiet: true,
    sparedJoints: true,
    excludedExerciseIds: true,
    unbrokenWallBalls: true,
  }).shape,
  ...divisionSchema.pick({ proLoads: true, trainsAlone: true, relayLegs: true }).shape,
  sex: z.enum(TEAM_SEXES),
  equipment: equipmentSchema,
  weightsKg: weightsKgSchema.optional(),
  trainingDays: z.array(weekdaySchema).optional(),
  sessionMin: minutesSchema.optional(),
  dayMin: z.partialRecord(weekdayKeySchema, minutesSchema).optional(),
  dayEquipment: z.partialRecord(weekdayKeySchema, equipmentSchema).optional(),
  commitments: z
    .array(z.strictObject(commitmentSchema.omit({ id: true }).shape))
    .max(14)
    .optional(),
  fiveKmSec: secondsIn(FIVE_KM_SEC).optional(),
  lifts: liftsSchema.optional(),
  lastRaceSec: secondsIn(FINISH_SEC).optional(),
  lastRaceSplitsSec: z
    .array(secondsIn({ min: 1, max: FINISH_SEC.max }).nullable())
    .length(16)
    .optional(),
  goalSec: secondsIn(FINISH_SEC).optional(),
  partner: z
    .strictObject({ ...partnerSchema.shape, fiveKmSec: secondsIn(FIVE_KM_SEC).optional() })
    .optional(),
});
export type Athlete = z.infer<typeof athleteSchema>;

/** Spread its `shape` into an ask. */
export const historySchema = z.object({
  today: daySchema.optional(),
  // Compiled at the first log, because checking a long history is most of the work of an answer.
  logs: z.array(z.lazy(() => z.compile(workoutLogSchema))).default([]),
});

const USUAL_KIT_ID = 'usual';
const kitIdOn = (weekday: string): string => `day-${weekday}`;

function kitsOf({ equipment, dayEquipment = {}, weightsKg = {} }: Athlete): Kit[] {
  const kit = (id: string, name: string, own: Kit['equipment']): Kit => ({
    id,
    name,
    equipment: [...new Set(own)],
    weightsKg,
  });
  return [
    kit(USUAL_KIT_ID, 'Usual kit', equipment),
    ...Object.entries(dayEquipment).map(([day, own]) => kit(kitIdOn(day), `Day ${day} kit`, own)),
  ];
}

/** A mixed team's member is the other sex from their partner, or else is shown with the lighter lifts. */
function ownSex({ sex, partner }: Athlete): Profile['sex'] {
  if (sex !== 'mixed') return sex;
  return partner?.sex === 'women' ? 'men' : 'women';
}

/** For an athlete who names no session length: long enough for any session of a program. */
const OPEN_SESSION_MIN = 90;

/** The profile that these answers would make in the app. */
export function profileOf(athlete: Athlete): Profile {
  const { sessionMin, dayMin = {}, dayEquipment = {}, commitments = [], lifts = {} } = athlete;
  const madeAt = new Date(0).toISOString();
  return profileSchema.parse({
    ...athlete,
    id: 'preview',
    displayName: '',
    sex: ownSex(athlete),
    units: 'metric',
    equipment: [...new Set(athlete.equipment)],
    kits: kitsOf(athlete),
    weekdayKits: Object.keys(dayEquipment).map((day) => ({ weekday: +day, kitId: kitIdOn(day) })),
    defaultDurationMin: sessionMin ?? OPEN_SESSION_MIN,
    weekdayMinutes: Object.entries(dayMin).map(([day, minutes]) => ({ weekday: +day, minutes })),
    commitments: commitments.map((each, index) => ({ ...each, id: `commitment-${index + 1}` })),
    lifts: Object.entries(lifts).map(([id, best]) => ({ ...best, id })),
    shareHealthDefault: false,
    shareActivityDefault: false,
    createdAt: madeAt,
    updatedAt: madeAt,
  });
}

export function summariesOf(logs: WorkoutLog[]): LogSummary[] {
  return logs.filter(({ deleted }) => !deleted).map(summariseLog);
}

/** The athlete as they stand on `today`. Without that day, on the day of their latest log. */
export function traineeIn(
  { athlete, today, logs }: { athlete: Athlete } & z.infer<typeof historySchema>,
  origin: Origin,
  summaries = summariesOf(logs),
): Trainee {
  const latest = summaries.map(({ localDate }) => localDate).sort();
  return traineeOf(
    profileOf(athlete),
    summaries,
    today ?? latest.at(-1) ?? origin.now.slice(0, 10),
  );
}

export function divisionOf(
  { sex, proLoads, trainsAlone, relayLegs }: Athlete,
  raceCategory: RaceCategory,
): Division {
  if (sex === 'mixed' && (raceCategory === 'open' || raceCategory === 'pro'))
    throw new Refusal('Only doubles and relay teams can be mixed. Choose women or men.');
  if (relayLegs && relayLegs[0] === relayLegs[1])
    throw new Refusal('Choose two different relay legs.');
  return { raceCategory, sex, proLoads, trainsAlone, relayLegs };
}
