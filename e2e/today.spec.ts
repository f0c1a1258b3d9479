import { type Page } from '@playwright/test';
import { expectAccessible, setTextScale } from './support/access';
import { expect, test } from './support/fixtures';
import { doneBefore, HOME_AND_GYM, twelveWeeks } from './support/trainingDay';

const START = '2026-10-05';
const RACE = '2026-12-26';

const today = (page: Page) =>
  page.getByRole('main').filter({ has: page.getByRole('heading', { name: 'Today', exact: true }) });
const sledDayOf = (plan) => plan.sessions.find(({ kind, week }) => kind === 'sled' && week >= 3);

async function goToDay(page: Page, day: string) {
  await page.clock.setFixedTime(new Date(`${day}T09:00:00`));
  await page.reload();
}

test('each one-tap change refits today’s session offline, and can be undone', async ({
  page,
  context,
  newAccount,
}) => {
  const account = await newAccount(HOME_AND_GYM);
  const plan = await twelveWeeks(account, START);
  const session = sledDayOf(plan);
  const { purpose, estDurationMin } = plan.workouts[session.workoutId];
  await account.pushPlan(doneBefore(plan, session.scheduledDate));
  await account.open(page);
  await goToDay(page, session.scheduledDate);
  const screen = today(page);
  const length = screen.getByText(/^\d+ min$/).first();
  const push = screen.getByRole('button', { name: /^Sled push, / }).first();
  const standIn = screen.getByText('In place of Sled push').first();
  await expect(screen.getByText(`Week ${session.week} · Day ${session.day}`)).toBeVisible();
  const planned = await push.getAttribute('aria-label');
  await context.setOffline(true);

  await screen.getByRole('checkbox', { name: 'Home' }).click();
  await expect(standIn).toBeVisible();
  await expect(screen.getByText('Home: Kettlebell 12 kg')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(push).toHaveAttribute('aria-label', planned);

  await screen.getByRole('button', { name: 'Swap Sled push' }).first().click();
  await expect(standIn).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await screen.getByRole('checkbox', { name: 'Make it easier' }).click();
  await expect(push).not.toHaveAttribute('aria-label', planned);
  await screen.getByRole('checkbox', { name: 'Make it easier' }).click();
  await expect(length).toHaveText(`${estDurationMin} min`);

  await screen.getByRole('checkbox', { name: '30 min' }).click();
  await expect(length).toHaveText(/^(2[6-9]|30) min$/);
  await expect(screen.getByText(purpose)).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(
      async () => (await account.stored('planSession')).find(({ id }) => id === session.id).tweaks,
      { timeout: 20_000 },
    )
    .toEqual({ maxMin: 30 });
});

test('a joint spared in Settings changes today’s session, says what that costs, and can be lifted', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount(HOME_AND_GYM);
  const plan = await twelveWeeks(account, START);
  const { scheduledDate } = sledDayOf(plan);
  await account.pushPlan(doneBefore(plan, scheduledDate));
  await account.open(page);
  await goToDay(page, scheduledDate);
  const push = today(page).getByRole('button', { name: /^Sled push, / });
  await expect(push.first()).toBeVisible();

  async function toggleKnees() {
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Limits/ }).click();
    await page.getByRole('checkbox', { name: 'Knees' }).click();
    await page.goBack();
  }
  await toggleKnees();
  await expect(page.getByText(/^Changed to spare your knees.*race’s .*sled push/)).toBeVisible();
  await expect(today(page).getByText('In place of Sled push').first()).toBeVisible();
  await expect(push).toHaveCount(0);
  await toggleKnees();
  await expect(push.first()).toBeVisible();
});

test('Today has a state for each kind of day, all readable at 320 px with 200% text', async ({
  page,
  newAccount,
}) => {
  test.slow();
  const account = await newAccount({ ...HOME_AND_GYM, goalSec: 5400 });
  const plan = await twelveWeeks(account, START);
  const { scheduledDate } = sledDayOf(plan);
  const timeOff = [{ from: '2026-12-09', to: '2026-12-09', reason: 'travel' }];
  await account.pushPlan({
    ...doneBefore(plan, scheduledDate),
    enrollment: { ...plan.enrollment, timeOff },
  });
  await account.open(page);
  await page.setViewportSize({ width: 320, height: 640 });

  const days = [
    ['2026-10-02', 'Starts in 3 days'],
    [START, 'Done'],
    ['2026-10-07', 'Rest day'],
    ['2026-12-09', 'Time off'],
    ['2026-12-13', 'Missed'],
    [RACE, 'Pace plan'],
    ['2026-12-28', 'How did it go?'],
    [scheduledDate, 'The workout'],
  ];
  for (const [day, heading] of days) {
    await goToDay(page, day);
    await expect(
      today(page).getByRole('heading', { name: heading, exact: true }).first(),
    ).toBeVisible();
    await setTextScale(page, 200);
    await expectAccessible(page, heading);
  }

  await today(page)
    .getByRole('button', { name: /^Sled push, / })
    .first()
    .click();
  await expect(page.getByRole('dialog').getByText(/^Sled push: 50 m at 102 kg/)).toBeVisible();
  await expectAccessible(page, 'exercise sheet');
});
