import { expectAccessible, setTextScale } from './support/access';
import { expect, test } from './support/fixtures';
import { button, field, startWorkout, THREE_RUNS } from './support/training';

const EMOM = {
  format: 'emom',
  rounds: 5,
  items: [
    { exerciseId: 'kb_single_leg_deadlift', reps: 12, loadKg: 16 },
    { exerciseId: 'burpee', reps: 10 },
  ],
};

test('acceptance 5: locked for 3 minutes, the timer shows the full time', async ({
  page,
  newAccount,
}) => {
  const jump = await startWorkout(page, await newAccount(), EMOM);
  await jump(20);
  await expect(page.getByRole('timer', { name: 'Total time 0:20' })).toBeVisible();
  await jump(180);

  await expect(page.getByRole('timer', { name: 'Total time 3:20' })).toBeVisible();
  await expect(page.getByText('Minute 4/10')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Burpee' })).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 6 and acceptance 8: three laps over a reload give three splits, saved once and not shared', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount({ shareHealthDefault: true });
  const jump = await startWorkout(page, account, THREE_RUNS);
  for (const sec of [300, 310]) {
    await jump(sec);
    await button(page, 'Lap').click();
  }
  await expect(page.getByText('Round 3/3')).toBeVisible();
  await page.goto('/');
  await button(page, /^Back to workout/).click();
  await jump(320);
  await button(page, 'Lap').click();

  await expect(page.getByRole('list', { name: 'Splits' }).getByRole('listitem')).toHaveText([
    /Run.*5:00$/,
    /Run.*5:10$/,
    /Run.*5:20$/,
  ]);
  await page.getByRole('switch', { name: 'Share to health store' }).click();
  await field(page, 'Notes').fill('<b>Windy</b>');
  await expectAccessible(page);
  await page.reload();
  await expect(field(page, 'Notes')).toHaveValue('<b>Windy</b>');
  await button(page, 'Save workout').dblclick();

  await expect
    .poll(() => account.stored('workoutLog'))
    .toMatchObject([
      { activeSec: 930, notes: '<b>Windy</b>', sharedHealth: false, shareStatus: 'none' },
    ]);
  await page.goto('/settings/services');
  await expect(page.getByText('Nothing has been written to the health store.')).toBeVisible();
  await expectAccessible(page);
});

test('a 4-set lift takes 4 taps, and a changed set survives a kill and reaches a second device', async ({
  page,
  browser,
  newAccount,
}) => {
  const account = await newAccount();
  const squat = { exerciseId: 'back_squat', reps: 8, loadKg: 60, anchor: true };
  const jump = await startWorkout(page, account, {
    format: 'straight',
    rounds: 4,
    restSec: 120,
    items: [squat],
  });
  async function logSet(round: number) {
    await expect(page.getByRole('heading', { name: `Set ${round}` })).toBeInViewport();
    await jump(100);
    await button(page, 'Log set').click();
  }
  await logSet(1);
  await logSet(2);
  await button(page, 'More: kg').dblclick();
  await button(page, 'Less: Reps').click();
  await page.getByRole('radio', { name: '1 left' }).click();
  await expect(page.getByText('20 + 2.5 a side')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await logSet(3);
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextScale(page, 200);
  await expectAccessible(page);
  await button(page, 'Log set').click();
  await expect(button(page, 'Save workout')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save workout').click();
  await expect.poll(() => account.stored('workoutLog')).toHaveLength(1);

  const tablet = await (await browser.newContext()).newPage();
  const [{ id }] = await account.stored('workoutLog');
  await account.open(tablet, `/log/${id}`);
  await expect(tablet.getByRole('list', { name: 'Splits' }).getByRole('listitem')).toHaveText([
    /8 reps · 60 kg/,
    /8 reps · 60 kg/,
    /7 reps · 65 kg · 1 left/,
    /8 reps · 65 kg/,
  ]);
  await tablet.context().close();
});

test('a refused write is shown, and the workout stays on screen until it can be saved', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount({ shareHealthDefault: true });
  const jump = await startWorkout(page, account, { ...THREE_RUNS, rounds: 1 });
  await jump(300);
  await button(page, 'Lap').click();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      if (sessionStorage.full) throw new DOMException('Full', 'QuotaExceededError');
      return put.apply(this, args);
    };
    sessionStorage.full = 'yes';
  });
  await button(page, 'Save workout').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Not saved' })).toBeVisible();

  await page.evaluate(() => sessionStorage.removeItem('full'));
  await button(page, 'Save workout').click();
  await expect
    .poll(() => account.stored('workoutLog'))
    .toMatchObject([{ activeSec: 300, shareStatus: 'done' }]);
});

test('at 320 px and 200% text, a long name wraps and Lap and Pause stay in view', async ({
  page,
  newAccount,
}) => {
  await startWorkout(page, await newAccount(), EMOM);
  await page.setViewportSize({ width: 375, height: 667 });
  await expect(page.getByText('Burpee', { exact: true }).last()).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextScale(page, 200);

  await expect(page.getByRole('heading', { name: /single-leg deadlift/ })).toBeInViewport({
    ratio: 1,
  });
  for (const name of ['Lap', 'Pause', 'Skip', 'End'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});
