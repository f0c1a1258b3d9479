import { workoutSchema } from '@hyrox/domain/model/workout';
import { COUNTDOWN_MS } from '@hyrox/domain/timer/timer';
import { expect, type Page } from '@playwright/test';
import { type Account } from './account';

export const THREE_RUNS = {
  format: 'for_time',
  rounds: 3,
  items: [{ exerciseId: 'run', distanceM: 1000 }],
};

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** The app seeds each draft at random; after this the seeds are the same on every run. */
export const fixRandom = (page: Page) =>
  page.addInitScript('{ let draws = 0; Math.random = () => (++draws * 0.61803398875) % 1; }');

/** Saves a workout with the id `workout` on the server. */
export function pushWorkout(account: Account, ...blocks: object[]) {
  const record = workoutSchema.parse({
    id: 'workout',
    title: 'Test piece',
    source: 'custom',
    focus: 'mixed',
    level: 'intermediate',
    estDurationMin: 16,
    blocks: blocks.map((block, order) => ({ order, ...block })),
    updatedAt: account.origin.now,
  });
  return account.push([{ type: 'workout', record }]);
}

/**
 * Starts a workout with the page's date held still. The returned function jumps the date on with
 * no timer firing in between, which is all that an app sees of a locked phone.
 */
export async function startWorkout(page: Page, account: Account, ...blocks: object[]) {
  // In the past, since the server refuses records stamped ahead of its own clock; by a day, the app would ask.
  let nowMs = Date.now() - 6 * 3_600_000;
  await pushWorkout(account, ...blocks);
  await page.clock.setFixedTime(nowMs);
  await account.open(page, '/workout/workout');
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
  const jump = (sec: number) => page.clock.setFixedTime((nowMs += sec * 1000));
  await jump(COUNTDOWN_MS / 1000);
  return jump;
}
