import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { type Locator, type Page } from '@playwright/test';
import { ROOT } from '../scripts/run.js';
import { DIALOGS, DOCKS, type Row, tapWorld } from './support/docksAndDialogs';
import { expect, test } from './support/fixtures';
import { take } from './support/tours';
import { button, pushWorkout, startWorkout, THREE_RUNS } from './support/training';
import { HOME_AND_GYM } from './support/trainingDay';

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

async function takeSteps(page: Page, steps: Row[number][]) {
  for (const step of steps) await take(page, step);
}

async function buttonNames(holder: Locator) {
  const buttons = holder.getByRole('button', { disabled: false });
  await expect(buttons.first()).toBeVisible();
  return buttons.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
}

const buttonIn = (holder: Locator, name: string) =>
  holder.getByRole('button', { name, exact: true });

for (const [title, rowsOf] of Object.entries(DOCKS))
  test(`${title}: every docked button acts once`, async ({ page, server }) => {
    test.slow();
    const dock = page.getByTestId('dock').filter({ visible: true }).last();
    for (const [source, ...steps] of rowsOf(await tapWorld(page, server)))
      await test.step(source, async () => {
        await takeSteps(page, steps);
        for (const [index, name] of (await buttonNames(dock)).entries()) {
          if (index > 0) await takeSteps(page, steps);
          await doubleTap(buttonIn(dock, name));
        }
      });
  });

for (const [title, rowsOf] of Object.entries(DIALOGS))
  test(`${title}: every answer to a question acts once`, async ({ page, server }) => {
    test.slow();
    for (const [source, question, ...steps] of rowsOf(await tapWorld(page, server)))
      await test.step(source, async () => {
        const dialog = page.getByRole('dialog', { name: question });
        await takeSteps(page, steps);
        // The last answer is the way out, after which the last step asks again.
        for (const [index, name] of (await buttonNames(dialog)).reverse().entries()) {
          if (index > 0) await takeSteps(page, steps.slice(index === 1 ? -1 : 0));
          await doubleTap(buttonIn(dialog, name));
          await expect(dialog).toBeHidden();
        }
      });
  });

test('every dock and every question in the source has a row', () => {
  const sourcesOf = (pattern: RegExp) =>
    ['app', 'components', 'hooks', 'store']
      .map((folder) => join(ROOT, 'frontend', folder))
      .flatMap((path) => readdirSync(path, { recursive: true, withFileTypes: true }))
      .filter((file) => file.isFile() && basename(file.parentPath) !== 'ui')
      .flatMap(({ parentPath, name }) =>
        [...readFileSync(join(parentPath, name), 'utf8').matchAll(pattern)].map(() =>
          name.startsWith('[') ? basename(parentPath) : name.replace(/\.tsx?$/, ''),
        ),
      );
  const withoutRow = (sources: string[], tables: typeof DOCKS | typeof DIALOGS) => {
    const rows = Object.values(tables).flatMap((rowsOf) => rowsOf({}).map(([source]) => source));
    const countIn = (list: string[], source: string) => list.filter((one) => one === source).length;
    return sources.filter((source) => countIn(rows, source) < countIn(sources, source));
  };
  const [docks, questions] = [/\bdock=|, dock \}\}/g, /\bask(ToDestroy|<\w+>)?\(/g].map(sourcesOf);
  expect(Math.min(docks.length, questions.length)).toBeGreaterThan(20);
  expect([...withoutRow(docks, DOCKS), ...withoutRow(questions, DIALOGS)]).toEqual([]);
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

test('Duplicate makes one copy', async ({ page, newAccount }) => {
  const account = await newAccount();
  await pushWorkout(account, THREE_RUNS);
  await account.open(page, '/workout/workout');
  await doubleTap(button(page, 'Duplicate'));
  await expect.poll(() => account.stored('workout')).toHaveLength(2);
});

test('quick taps on a stepper all count', async ({ page, newAccount }) => {
  const items = [{ exerciseId: 'kb_goblet_squat', reps: 8, loadKg: 16, anchor: true }];
  await startWorkout(page, await newAccount(), { format: 'straight', rounds: 3, items });
  await tapQuickly(button(page, 'More: Reps'), 4);
  await expect(page.getByRole('group', { name: 'Reps', exact: true })).toContainText('12');
});

test('two quick taps on a weight make it a pair, as its hint says', async ({
  page,
  newAccount,
}) => {
  await (await newAccount(HOME_AND_GYM)).open(page, '/settings/kit?id=home');
  await button(page, /^Your weights/).click();
  await tapQuickly(page.getByRole('checkbox', { name: '8 kg', exact: true }), 2);
  await expect(page.getByRole('checkbox', { name: '2 × 8 kg' })).toBeChecked();
});
