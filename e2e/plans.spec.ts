import { schedulePlan } from '@hyrox/domain/plan/schedule';
import { markDone } from '@hyrox/domain/plan/sessionStatus';
import { expectAccessible, setTextScale } from './support/access';
import { expect, test } from './support/fixtures';
import { actOnSession, button, openOn, syncedPlan, weekRows } from './support/planSteps';

const START = '2026-03-02';
const RACE = '2026-04-25';

async function planFor(account) {
  const { template } = await account.call('/templates/doubles-intermediate-8w-4d');
  const division = { raceCategory: 'doubles', sex: 'women' } as const;
  return schedulePlan(
    {
      template,
      trainee: account.profile,
      division,
      startDate: START,
      raceDate: RACE,
      trainingDays: [1, 2, 4, 6],
    },
    account.origin,
  );
}

test('acceptance 4: a 12-week plan with a race 8 weeks away shows 8 weeks ending in race week', async ({
  page,
  newAccount,
}) => {
  await (await newAccount()).open(page);
  await openOn(page, START, '/plans');
  await button(page, /^Recommended.*12 weeks/).click();
  await button(page, 'Start plan').click();

  await page.getByLabel('Race date').fill('2026-03-29');
  await expect(page.getByRole('alert')).toContainText('at least 4 weeks');
  await expect(button(page, 'Start this plan')).toBeDisabled();

  await page.getByLabel('Race date').fill('2026-04-27');
  await button(page, 'Start this plan').dblclick();
  await expect(weekRows(page)).toHaveCount(8);
  await expect(weekRows(page).last()).toHaveAccessibleName(/^Week 8, Race week.*Mon 27 Apr: Race$/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('acceptance 7: marking the final session done opens the wrap-up, and Start next plan opens Plans', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const plan = await planFor(account);
  await account.pushPlan(
    plan.sessions
      .slice(0, -2)
      .reduce((next, { id }) => markDone(next, id, account.origin.now), plan),
  );
  await account.open(page);
  await openOn(page, RACE, '/plan');

  await actOnSession(page, /Today/, 'Mark done');
  await expect(page.getByText('1 session is still open')).toBeVisible();
  await button(page, 'Skip and finish').click();
  await expect(page.getByRole('heading', { name: 'Plan complete' })).toBeVisible();
  await expect(
    page.getByText(`${plan.sessions.length - 1} of ${plan.sessions.length}`, { exact: true }),
  ).toBeVisible();
  await expectAccessible(page);
  expect((await syncedPlan(account, { status: 'completed' })).enrollment.template).toBeUndefined();

  await page.reload();
  await button(page, 'Start next plan').click();
  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Doubles' })).toBeChecked();
});

test('an event limits the categories, and its date reaches Start plan', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const { events } = await account.call('/events');
  const event = events.findLast(({ categories }) => categories.length < 4);
  await account.open(page, '/plans');
  await button(page, /^Choose your race/).click();
  await button(page, new RegExp(`^${event.name}`)).click();
  await expect(
    page.getByRole('radiogroup', { name: 'Race category' }).getByRole('radio'),
  ).toHaveCount(event.categories.length);
  await button(page, /^Recommended/).click();
  await button(page, 'Start plan').click();
  await expect(page.getByLabel('Race date')).toHaveValue(event.date);
});

test('the plan screens hold together at 320 px with 200% text', async ({ page, newAccount }) => {
  const account = await newAccount();
  await account.pushPlan(await planFor(account));
  await account.open(page);
  await page.setViewportSize({ width: 320, height: 640 });
  const screens = {
    '/plans': /^Recommended/,
    '/program/relay-advanced-8w-5d': /^Week 2, /,
    '/start-plan?templateId=doubles-intermediate-8w-4d&raceDate=2026-06-27': 'Start this plan',
    '/plan-time-off': 'Take time off',
    '/plan-change': 'Rebuild plan',
    '/plan': 'Abandon plan',
  };
  for (const [path, landmark] of Object.entries(screens)) {
    await openOn(page, '2026-03-10', path);
    await button(page, landmark).waitFor();
    await setTextScale(page, 200);
    await expectAccessible(page, path);
  }
  await actOnSession(page, /Today/, 'Move or swap');
  await expectAccessible(page, 'moving a session');
});
