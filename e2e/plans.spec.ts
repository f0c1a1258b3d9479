import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { actOnSession, button, openOn, weekRows } from './support/planSteps';
import { doneBefore, twelveWeeks } from './support/trainingDay';

const START = '2026-03-02';
const RACE = '2026-04-25';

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
  await expect(weekRows(page).last()).toHaveAccessibleName(
    /^Week 8, Race week.*Mon 27 Apr: Race, /,
  );
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('acceptance 7: marking the final session done opens the wrap-up, and Start next plan opens Plans', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const division = { raceCategory: 'doubles', sex: 'women' };
  const plan = await twelveWeeks(account, START, { raceDate: RACE, division });
  await account.pushPlan(doneBefore(plan, RACE));
  await account.open(page);
  await openOn(page, RACE, '/plan');

  await actOnSession(page, /Today/, 'Mark done');
  await expect(page.getByRole('heading', { name: 'Plan complete' })).toBeVisible();
  const count = plan.sessions.length;
  await expect(page.getByText(`${count} of ${count}`, { exact: true })).toBeVisible();
  await expectAccessible(page);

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
