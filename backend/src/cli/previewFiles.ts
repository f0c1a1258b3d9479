import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { dayOfDate } from '@hyrox/domain/calendar/days';
import { logOfOffer, newOutings, offersOf } from '@hyrox/domain/files/offers';
import { MAX_FILE_BYTES, type NamedBytes, TOO_LARGE } from '@hyrox/domain/files/outing';
import { type Origin, Refusal } from '@hyrox/domain/model/origin';
import { workoutSchema } from '@hyrox/domain/model/workout';
import { z } from 'zod';

export const activityAskSchema = z.strictObject({
  ask: z.literal('activity'),
  path: z.string().min(1),
});

function fileAt(path: string): NamedBytes {
  const name = basename(path);
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Refusal(`There is no file at ${path}.`);
  if (stats.size > MAX_FILE_BYTES) throw new Refusal(`${name}: ${TOO_LARGE}`);
  return { name, bytes: readFileSync(path) };
}

export async function activityAnswer(
  { path }: z.infer<typeof activityAskSchema>,
  origin: Origin,
): Promise<object> {
  const { readFile } = await import('@hyrox/domain/files/watchFiles');
  const readings = await readFile(fileAt(path));
  const refused = readings.flatMap(({ fileName, refusal }) =>
    refusal ? `${fileName}: ${refusal}` : [],
  );
  if (refused.length === readings.length) throw new Refusal(refused.join(' '));
  const { fresh } = newOutings(
    readings.flatMap(({ outings }) => outings),
    [],
  );
  const logs = offersOf(fresh, { choices: {}, logs: [], now: origin.now }).map((offer) => {
    const log = logOfOffer(offer, offer.day ?? dayOfDate(new Date(origin.now)), origin);
    // The watch's clock was wrong, and the app would ask the athlete for the day.
    return offer.asksDay ? { ...log, localDate: undefined, needsDay: true } : log;
  });
  return { logs, refused: refused.length > 0 ? refused : undefined };
}

export const watchFileAskSchema = z.strictObject({
  ask: z.literal('watchFile'),
  workout: z.strictObject(workoutSchema.partial().required({ title: true, blocks: true }).shape),
});

export async function watchFileAnswer(
  { workout }: z.infer<typeof watchFileAskSchema>,
  { now }: Origin,
): Promise<object> {
  const { fitWorkoutFile } = await import('@hyrox/domain/files/fitWorkoutFile');
  const bytes = fitWorkoutFile(workout, { units: 'metric', now });
  return { fitBase64: Buffer.from(bytes).toString('base64') };
}
