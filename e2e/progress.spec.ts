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
  // 5:10 against a race pace of 5:57 is 13% faster, and one session moves 40% of the way.
  await expect
    .poll(() => account.stored('profile'))
    .toMatchObject([{ timeFactors: { run: 0.95 } }]);

  await button(page, 'History').click();
  await button(page, /^Test piece/).click();
  await button(page, 'Edit log').click();
  await field(page, 'Active time').fill('20');
  await button(page, 'Save changes').click();
  await button(page, 'Back').click();
  await button(page, /^Test piece.*20 min/).click();
  await expectAccessible(page);
  await button(page, 'Delete log').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No workouts logged yet' })).toBeVisible();
  await expect.poll(() => account.stored('workoutLog')).toEqual([]);
});
