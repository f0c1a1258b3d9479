import { type Plan } from '@hyrox/domain/model/plan';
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

/** The account's one plan as the server holds it, once its enrollment matches `fields`. */
export async function syncedPlan(account: Account, fields: object): Promise<Plan> {
  await expect.poll(() => account.stored('planEnrollment')).toMatchObject([fields]);
  const [[enrollment], sessions, workouts] = await Promise.all(
    (['planEnrollment', 'planSession', 'workout'] as const).map(account.stored),
  );
  return {
    enrollment,
    sessions: sessions.sort((a, b) => a.scheduledDate.localeCompare(b.scheduledDate)),
    workouts: Object.fromEntries(workouts.map((workout) => [workout.id, workout])),
  };
}
