import { saveTimeOff } from '@hyrox/domain/plan/planActs';
import { type Page } from '@playwright/test';
import { after } from '../domain/test/support/livedPlan';
import { expectAccessible, setTextScale } from './support/access';
import { expect, test } from './support/fixtures';
import { button, openOn } from './support/planSteps';
import { doneBefore, HOME_AND_GYM, twelveWeeks } from './support/trainingDay';

const START = '2026-10-05';
const RACE = '2026-12-26';

const today = (page: Page) =>
  page.getByRole('main').filter({ has: page.getByRole('heading', { name: 'Today', exact: true }) });
const liftingDayOf = (plan) =>
  plan.sessions.find(({ kind, week }) => kind === 'strength' && week === 3);

test('Today answers its three questions above the fold, and each one-tap change works offline', async ({
  page,
  context,
  newAccount,
}) => {
  const account = await newAccount({ ...HOME_AND_GYM, goalSec: 5400 });
  const started = await twelveWeeks(account, START);
  const { id, scheduledDate } = liftingDayOf(started);
  const plan = doneBefore(started, scheduledDate);
  const session = plan.sessions.find((each) => each.id === id);
  await account.pushPlan(plan);
  await account.open(page);
  await openOn(page, scheduledDate, '/');
  const screen = today(page);
  const work = screen.getByRole('button', { name: /See the whole session$/ });
  const length = screen.getByText(/^\d+ min$/).first();

  await expect(screen.getByText(`Week 3 · Day ${session.day}`)).toBeVisible();
  for (const answer of [
    work,
    screen.getByText(session.why),
    screen.getByText(/^On course for/),
    button(page, 'Start'),
  ])
    await expect(answer).toBeInViewport({ ratio: 1 });
  const planned = await work.getAttribute('aria-label');
  expect(planned).toMatch(/^Back squat, \d × \d+ reps · [\d.]+ kg/);
  await context.setOffline(true);

  await screen.getByRole('checkbox', { name: 'Home' }).click();
  await expect(work).toHaveAccessibleName(/12 kg/);
  await button(page, 'Undo').click();
  await expect(work).toHaveAccessibleName(planned);

  await screen.getByRole('checkbox', { name: /^Tired/ }).click();
  await expect(page.getByText(/^Lighter loads.*min in place of/)).toBeVisible();
  await screen.getByRole('checkbox', { name: '30 min' }).click();
  await expect(length).toHaveText(/^(2\d|30) min$/);
  await context.setOffline(false);
  const tweaks = async () =>
    (await account.stored('planSession')).find((row) => row.id === id)?.tweaks;
  await expect.poll(tweaks, { timeout: 20_000 }).toEqual({ easier: true, maxMin: 30 });
});

test('Today has a state for each kind of day, all readable at 320 px with 200% text', async ({
  page,
  newAccount,
}) => {
  test.slow();
  const account = await newAccount({ ...HOME_AND_GYM, goalSec: 5400 });
  const started = await twelveWeeks(account, START, { trainingDays: [1, 3, 6] });
  const away = saveTimeOff({ from: '2026-12-09', to: '2026-12-09', reason: 'travel' });
  await account.pushPlan(after(doneBefore(started, '2026-10-19'), away));
  await account.open(page);
  await page.setViewportSize({ width: 320, height: 640 });

  const days = [
    ['2026-10-02', 'Starts in 3 days'],
    [START, 'Done'],
    ['2026-10-06', 'Rest day'],
    ['2026-10-19', /week 3$/],
    ['2026-10-22', 'Missed'],
    ['2026-12-09', 'Time off'],
    [RACE, 'Race day'],
    ['2026-12-28', 'How did it go?'],
  ];
  for (const [day, name] of days) {
    await openOn(page, day, '/');
    await expect(today(page).getByRole('heading', { name, exact: true }).first()).toBeVisible();
    await expect(button(page, 'Log other training')).toBeAttached();
    await setTextScale(page, 200);
    await expectAccessible(page, String(name));
  }
});
