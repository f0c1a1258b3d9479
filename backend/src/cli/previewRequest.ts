import { Refusal } from '@hyrox/domain/model/origin';
import { z } from 'zod';
import { activityAskSchema, watchFileAskSchema } from './previewFiles';
import { planAskSchema } from './previewPlan';
import { debriefAskSchema, forecastAskSchema, pacingAskSchema } from './previewRace';
import { workoutAskSchema } from './previewWorkout';

const requestSchema = z.discriminatedUnion(
  'ask',
  [
    z.object({ ask: z.literal('exercises') }),
    z.object({ ask: z.literal('programs') }),
    z.object({ ask: z.literal('template'), templateId: z.string() }),
    workoutAskSchema,
    planAskSchema,
    forecastAskSchema,
    pacingAskSchema,
    debriefAskSchema,
    activityAskSchema,
    watchFileAskSchema,
  ],
  {
    error:
      'expected an object whose "ask" is exercises, programs, template, workout, plan, forecast, pacing, debrief, activity or watchFile',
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
