import { dateSchema, weekdaySchema } from '@hyrox/domain/model/fields';
import { DURATION_MIN } from '@hyrox/domain/model/limits';
import { Refusal } from '@hyrox/domain/model/origin';
import { divisionSchema } from '@hyrox/domain/model/plan';
import { weightsKgSchema } from '@hyrox/domain/model/profile';
import { programTemplateSchema } from '@hyrox/domain/model/program';
import {
  EQUIPMENT_IDS,
  LEVELS,
  RACE_CATEGORIES,
  TEAM_SEXES,
  TRAINING_FOCUSES,
} from '@hyrox/domain/model/vocabulary';
import { z } from 'zod';

/** From just under the world record to a slow walk. */
const FIVE_KM_SEC = { min: 12 * 60, max: 75 * 60 };

const daySchema = z
  .string()
  .refine(
    (text) => dateSchema.safeParse(text).success,
    'expected a real date, written as YYYY-MM-DD',
  );

// Strict, so that a misspelt optional field is not answered as if it were absent.
const athleteSchema = z.strictObject({
  level: z.enum(LEVELS),
  sex: z.enum(TEAM_SEXES),
  equipment: z.array(z.enum(EQUIPMENT_IDS)),
  weightsKg: weightsKgSchema.optional(),
  trainingDays: z.array(weekdaySchema).optional(),
  sessionMin: z.int().min(DURATION_MIN.min).max(240).optional(),
  fiveKmSec: z.number().min(FIVE_KM_SEC.min).max(FIVE_KM_SEC.max).transform(Math.round).optional(),
  quiet: z.boolean().optional(),
  ...divisionSchema.pick({ proLoads: true, trainsAlone: true, relayLegs: true }).shape,
});
export type Athlete = z.infer<typeof athleteSchema>;

const requestSchema = z.discriminatedUnion(
  'ask',
  [
    z.object({ ask: z.literal('exercises') }),
    z.object({ ask: z.literal('programs') }),
    z.object({ ask: z.literal('template'), templateId: z.string() }),
    z.object({
      ask: z.literal('workout'),
      athlete: athleteSchema,
      durationMin: z.number(),
      focus: z.enum(TRAINING_FOCUSES),
      seed: z.number().default(1),
    }),
    z.object({
      ask: z.literal('plan'),
      athlete: athleteSchema,
      templateId: z.string().optional(),
      template: programTemplateSchema.optional(),
      startDate: daySchema,
      raceDate: daySchema,
    }),
    z.object({
      ask: z.literal('pacing'),
      raceCategory: z.enum(RACE_CATEGORIES),
      sex: z.enum(TEAM_SEXES),
      targetSec: z.number(),
    }),
  ],
  {
    error:
      'expected an object whose "ask" is exercises, programs, template, workout, plan or pacing',
  },
);
export type Request = z.infer<typeof requestSchema>;

/** A broken template can have hundreds, and the first few show what is wrong. */
const MAX_ISSUES = 5;

function jsonOf(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch (error) {
    throw new Refusal(`Write each request as JSON on one line. ${(error as Error).message}.`);
  }
}

export function requestOf(line: string): Request {
  const parsed = requestSchema.safeParse(jsonOf(line));
  if (parsed.success) return parsed.data;
  const issues = parsed.error.issues
    .slice(0, MAX_ISSUES)
    .map(({ path, message }) => `${path.join('.') || 'request'}: ${message}`);
  throw new Refusal(issues.join('; '));
}
