import { type Origin } from '@hyrox/domain/model/origin';
import { segmentSchema } from '@hyrox/domain/model/pacePlan';
import { RACE_CATEGORIES, TEAM_SEXES } from '@hyrox/domain/model/vocabulary';
import { debrief } from '@hyrox/domain/race/debrief';
import { forecast } from '@hyrox/domain/race/forecast';
import { RACE_ORDER, raceSegments } from '@hyrox/domain/race/segments';
import { z } from 'zod';
import { athleteSchema, divisionOf, historySchema, traineeIn } from './previewAthlete';

export const forecastAskSchema = z.strictObject({
  ask: z.literal('forecast'),
  athlete: athleteSchema,
  raceCategory: z.enum(RACE_CATEGORIES),
  weeks: z.number().min(0).max(104),
  ...historySchema.shape,
});

export function forecastAnswer(ask: z.infer<typeof forecastAskSchema>, origin: Origin): object {
  const division = divisionOf(ask.athlete, ask.raceCategory);
  return { forecast: forecast(traineeIn(ask, origin), division, ask.weeks) };
}

export const pacingAskSchema = z.strictObject({
  ask: z.literal('pacing'),
  raceCategory: z.enum(RACE_CATEGORIES),
  sex: z.enum(TEAM_SEXES),
  targetSec: z.number(),
});

export function pacingAnswer(ask: z.infer<typeof pacingAskSchema>): object {
  return { segments: raceSegments(ask.raceCategory, ask.sex, ask.targetSec) };
}

export const debriefAskSchema = z.strictObject({
  ask: z.literal('debrief'),
  targets: z.array(segmentSchema).length(RACE_ORDER.length),
  splitsSec: z.array(z.number().positive().nullable()).length(RACE_ORDER.length),
  totalSec: z.number().positive().optional(),
});

export function debriefAnswer(ask: z.infer<typeof debriefAskSchema>): object {
  return { debrief: debrief(ask.targets, ask.splitsSec, ask.totalSec) };
}
