import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { type Locator, type Page } from '@playwright/test';
import { ROOT } from '../scripts/run.js';
import { expect, test } from './support/fixtures';
import { trainUntil } from './support/trainedAthlete';
import { button, field, pushWorkout, startWorkout, THREE_RUNS } from './support/training';

const GAP_MS = 150;

// Playwright's clock stamps an event when it is first read. A browser stamps it at the touch.
test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    const own = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
    addEventListener('DOMContentLoaded', () =>
      Object.defineProperty(Event.prototype, 'timeStamp', own),
    );
  }),
);

/** Taps one spot as a finger does: on time, whether or not the page has answered. */
async function tapQuickly(control: Locator, times: number) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const browser = await control.page().context().newCDPSession(control.page());
  const startMs = Date.now();
  const touches = [];
  for (let tap = 0; tap < times; tap++) {
    const timestamp = (startMs + tap * GAP_MS) / 1000;
    const touchPoints = [{ x: x + width / 2 + tap, y: y + height / 2 }];
    touches.push(
      browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp }),
      browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp }),
    );
    await delay(GAP_MS);
  }
  await Promise.all(touches);
  await browser.detach();
}

/** Fails unless the first tap reaches the control and the second reaches nothing of the app's. */
async function doubleTap(control: Locator) {
  const name = await control.getAttribute('aria-label');
  const reached = await control.page().evaluateHandle(() => {
    const names = [];
    const note = ({ target }) => {
      if (target.closest('#root, [role=dialog]'))
        names.push(target.closest('[aria-label]')?.ariaLabel ?? 'the page');
    };
    document.addEventListener('click', note, true);
    return names;
  });
  await tapQuickly(control, 2);
  expect(await reached.jsonValue(), control.page().url()).toEqual([name]);
}

const dialogAction = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test('every screen’s docked buttons act once', async ({ page, newAccount }) => {
  test.slow();
  const today = '2026-08-10';
  await page.clock.setFixedTime(new Date(`${today}T09:00:00Z`));
  const account = await newAccount();
  const { plan, logs } = await trainUntil(account, '2026-08-03', today);
  const sessionId = plan.sessions.find(({ scheduledDate }) => scheduledDate >= today).id;
  const { templateId } = plan.enrollment;
  await pushWorkout(account, THREE_RUNS);
  await account.open(page);
  const ids = { session: sessionId, program: templateId, workout: 'workout' };
  const query = new URLSearchParams({ sessionId, templateId, id: logs[0].id });
  const paths = readdirSync(join(ROOT, 'frontend/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => /^[^_+]*\.tsx$/.test(file))
    .map((file) => file.replaceAll(sep, '/').replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, ''))
    .filter((route) => !route.includes('[') || route.split('/')[0] in ids)
    .map((route) => `/${route.replace(/\[\w+\]/, ids[route.split('/')[0]])}?${query}`);

  const docked = page.getByTestId('dock').getByRole('button', { disabled: false });
  let tapped = 0;
  for (const path of paths) {
    for (let index = 0, count = 1; index < count; index++) {
      // A form's button waits for the plan and the events to load.
      await page.goto(path, { waitUntil: 'networkidle' });
      await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
      count = await docked.count();
      if (index >= count) break;
      await doubleTap(docked.nth(index));
      tapped++;
    }
  }
  expect(tapped).toBeGreaterThan(12);
});

test('the player’s keys and its dialog act once, and the last lap leaves Finish to be read', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const jump = await startWorkout(page, account, THREE_RUNS);
  await jump(300);
  await doubleTap(button(page, 'Lap'));
  await expect(page.getByText('Round 2/3')).toBeVisible();
  await doubleTap(button(page, 'Pause'));
  await doubleTap(button(page, 'Resume'));
  await doubleTap(button(page, /^End/));
  await doubleTap(page.getByRole('dialog').getByRole('button').last());
  await jump(300);
  await doubleTap(button(page, /^Skip/));
  await expect(page.getByText('Round 3/3')).toBeVisible();
  await jump(300);
  await doubleTap(button(page, /^Skip/));
  await doubleTap(button(page, 'Save workout'));
  await expect.poll(() => account.stored('workoutLog')).toHaveLength(1);
});

test('Duplicate makes one copy, and each answer to a dialog acts once', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await pushWorkout(account, THREE_RUNS);
  await account.open(page, '/workout/workout');
  await doubleTap(button(page, 'Duplicate'));
  await expect.poll(() => account.stored('workout')).toHaveLength(2);

  await page.goto('/workout/workout');
  for (const answer of ['Cancel', 'Delete workout']) {
    await doubleTap(button(page, 'Delete'));
    await doubleTap(dialogAction(page, answer));
  }
  await expect.poll(() => account.stored('workout')).toHaveLength(1);

  await page.goto('/settings');
  await doubleTap(button(page, /^Contact/));
  await field(page, 'Subject').fill('Sleds');
  for (const answer of ['Keep editing', 'Discard']) {
    await doubleTap(button(page, 'Back'));
    await doubleTap(dialogAction(page, answer));
  }
  await expect(page).toHaveURL(/\/settings$/);
});

test('quick taps on a stepper all count', async ({ page, newAccount }) => {
  const items = [{ exerciseId: 'kb_goblet_squat', reps: 8, loadKg: 16, anchor: true }];
  await startWorkout(page, await newAccount(), { format: 'straight', rounds: 3, items });
  await tapQuickly(button(page, 'More: Reps'), 4);
  await expect(page.getByRole('group', { name: 'Reps', exact: true })).toContainText('12');
});
