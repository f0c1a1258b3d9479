import { dayOfDate, shiftDay } from '@hyrox/domain/calendar/days';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, field, startWorkout, THREE_RUNS } from './support/training';

test('acceptance 6: three lapped kilometres are charted, and the log can be edited and deleted', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const jump = await startWorkout(page, account, THREE_RUNS);
  for (const sec of [300, 310, 320]) {
    await jump(sec);
    await button(page, 'Lap').click();
  }
  await button(page, 'Save workout').click();
  await page.getByRole('tab', { name: 'Progress' }).click();

  const chart = page.getByRole('img', { name: /^Split chart, Run · 1 km\. .*5:00, 5:10, 5:20/ });
  await expect(chart.locator('circle')).toHaveCount(3);
  await expect(page.getByRole('img', { name: /^Streak: 1 week\./ })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'History').click();
  await button(page, /^Test piece/).click();
  await button(page, 'Edit log').click();
  await field(page, 'Duration').fill('20');
  await button(page, 'Save changes').click();
  await button(page, 'Back').click();
  await button(page, /^Test piece.*20 min/).click();
  await expectAccessible(page);
  await button(page, 'Delete log').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No workouts logged yet' })).toBeVisible();
  await expect.poll(() => account.stored('workoutLog')).toEqual([]);
});

test('a past run is logged in four taps, and 12 km in 58 s gets a question', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const day = shiftDay(dayOfDate(new Date()), -3);
  await account.open(page);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await button(page, 'Log training').click();
  await field(page, 'Duration').fill('0:00:58');
  await field(page, 'Distance (km)').fill('12');
  await page.getByLabel('Day', { exact: true }).fill(day);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Save as 58:00').click();

  await expect
    .poll(() => account.stored('workoutLog'))
    .toMatchObject([{ activity: 'run', localDate: day, activeSec: 3480, totalDistanceM: 12_000 }]);
  await button(page, /^Run pace, 4:50\/km/).click();
  await button(page, /^Forecast, week by week/).click();
  await expect(page.getByRole('img', { name: /^Forecast finish/ })).toBeVisible();
  await expectAccessible(page);
});

test('a phone whose clock is a year ahead asks which day to save', async ({ page, newAccount }) => {
  const account = await newAccount();
  const today = dayOfDate(new Date());
  await page.clock.setFixedTime(Date.now() + 365 * 86_400_000);
  await account.open(page, '/log-training');
  await field(page, 'Duration').fill('30');
  await button(page, 'Save').click();
  await button(page, new RegExp(`${today.slice(0, 4)}$`)).click();
  await expect.poll(() => account.stored('workoutLog')).toMatchObject([{ localDate: today }]);
});
