import { schedulePlan } from '@hyrox/domain/plan/schedule';
import { markDone } from '@hyrox/domain/plan/sessionStatus';
import { expectAccessible } from './support/access';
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
