import { summariseLog } from '@hyrox/domain/log/logSummary';
import { derivePlan } from '@hyrox/domain/plan/derivePlan';
import { bareInputs, latestFirst } from '@hyrox/domain/plan/inputs';
import { expect, type Page } from '@playwright/test';
import { type Account } from './account';
import { button } from './training';

export { button };
export const weekRows = (page: Page) => button(page, /^Week \d+, .*\. /);

/** Opens the app at `path` on the morning of a day. */
export async function openOn(page: Page, day: string, path: string) {
  await page.clock.setSystemTime(new Date(`${day}T07:00:00`));
  await page.goto(path);
}

export async function actOnSession(page: Page, session: RegExp, action: string) {
  await button(page, new RegExp(`^Options for .*${session.source}`)).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

/** The account's latest plan as the server's records give it on `today`, once its enrollment matches `fields`. */
export async function syncedPlan(account: Account, fields: object, today?: string) {
  const table = async (type) =>
    Object.fromEntries((await account.stored(type)).map((record) => [record.id, record]));
  const latest = async () => latestFirst(await table('planEnrollment'))[0];
  await expect.poll(latest, { timeout: 20_000 }).toMatchObject(fields);
  const enrollment = await latest();
  const [profile] = await account.stored('profile');
  const logs = (await account.stored('workoutLog'))
    .map(summariseLog)
    .sort((a, b) => b.startedAt.localeCompare(a.startedAt));
  const inputs = bareInputs(profile, today ?? enrollment.settledUntil, logs);
  for (const type of ['planEnrollment', 'planProgram', 'planSession', 'workout'])
    inputs[type] = await table(type);
  return derivePlan(inputs, enrollment);
}
