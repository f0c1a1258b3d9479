import { completionOf } from '@hyrox/domain/plan/wrapUp';
import { type Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { actOnSession, button, openOn, syncedPlan, weekRows } from './support/planSteps';
import { field } from './support/training';
import { HOME_AND_GYM, twelveWeeks } from './support/trainingDay';

const MONDAY = '2026-03-02';
const TUNE_UP = '2026-04-04';
const RACE = '2026-05-09';

const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

async function enterResult(page: Page, time: string) {
  await button(page, 'Enter your result').click();
  await field(page, 'Finish time').fill(time);
  await button(page, 'Save result').click();
}

test('a season: base block, race booked, tune-up, illness, race, easy week and the next plan', async ({
  page,
  newAccount,
}) => {
  test.slow();
  const account = await newAccount(HOME_AND_GYM);
  const block = await twelveWeeks(account, MONDAY, { noRace: true, trainingDays: [1, 3, 5, 6] });
  await account.pushPlan(block);
  await account.open(page);

  /** Today, Plans and the grid show the plan that the server's records give. */
  async function expectScreensToAgree(
    day: string,
    facts: object,
    doneCount: number,
    countdown: string,
  ) {
    const plan = await syncedPlan(account, facts, day);
    const tally = `${doneCount} of ${completionOf(plan).sessionCount}`;
    await openOn(page, day, '/');
    await expect(button(page, new RegExp(`^${countdown}, .*Open the plan$`))).toBeVisible();
    await page.getByRole('tab', { name: 'Plans' }).click();
    await button(page, new RegExp(`^Your plan.* ${tally} sessions done`)).click();
    await expect(heading(page, `${plan.weeks.length} weeks · ${tally} done`)).toBeVisible();
    await expect(weekRows(page)).toHaveCount(plan.weeks.length);
  }

  await test.step('the base block counts down to its test, and a tick counts', async () => {
    await expectScreensToAgree(MONDAY, { noRace: true }, 0, '82 days to the test');
    await actOnSession(page, /Today/, 'Mark done');
    await expect(weekRows(page).first()).toHaveAccessibleName(/Mon 2 Mar: [^.]*Done/);
  });

  await test.step('a race is booked, and the block becomes its plan', async () => {
    await openOn(page, '2026-03-09', '/plan');
    await button(page, 'Book a race').click();
    await page.getByRole('switch', { name: 'I have a race booked' }).click();
    await page.getByLabel('Race date').fill(RACE);
    await field(page, 'Race name').fill('Spring Open');
    await expect(page.getByText('Spring Open', { exact: true })).toBeVisible();
    const preview = await page
      .getByText(/^\d+ sessions? (dropped|added|changed).*\.$/)
      .textContent();
    await button(page, 'Rebuild plan').click();
    await expect(page.getByText(`Race booked. ${preview}`)).toBeVisible();
    await expectScreensToAgree('2026-03-09', { raceName: 'Spring Open' }, 1, '61 days to race');
    await expect(weekRows(page).first()).toHaveAccessibleName(/Mon 2 Mar: [^.]*Done/);
  });

  await test.step('a tune-up is added and raced', async () => {
    await button(page, 'Race').click();
    await button(page, 'Add a tune-up race').click();
    await page.getByLabel('Race date').last().fill(TUNE_UP);
    await button(page, 'Add to the plan').click();
    await expect(page.getByText(/^Tune-up added/)).toBeVisible();
    await openOn(page, TUNE_UP, '/');
    await expect(heading(page, 'Race day')).toBeVisible();
    await enterResult(page, '1:32:00');
    await expect(page).toHaveURL(/debrief/);
    await expectScreensToAgree(TUNE_UP, { tuneUps: [{ date: TUNE_UP }] }, 2, '35 days to race');
    await expect(weekRows(page).nth(4)).toHaveAccessibleName(/Sat 4 Apr: Race, [^.]*Done/);
  });

  await test.step('illness takes its days, and the way back is easy', async () => {
    await openOn(page, '2026-04-13', '/');
    await button(page, 'Unwell').click();
    await page.getByLabel('Last day').fill('2026-04-19');
    await expect(page.getByText(/^4 sessions dropped/)).toBeVisible();
    await button(page, 'Take time off').click();
    await expect(page.getByText('Back on Mon 20 Apr')).toBeVisible();
    await expectScreensToAgree(
      '2026-04-20',
      { timeOff: [{ to: '2026-04-19' }] },
      2,
      '19 days to race',
    );
    await expect(weekRows(page).nth(6)).toHaveAccessibleName(/Sat 18 Apr: Time off/);
    await expect(weekRows(page).nth(7)).not.toHaveAccessibleName(/hard/);
  });

  await test.step('the result closes the plan, and an easy week follows', async () => {
    await openOn(page, RACE, '/');
    await expect(page.getByText('Spring Open')).toBeVisible();
    await enterResult(page, '1:29:30');
    await expect(heading(page, 'Plan complete')).toBeVisible();
    const { sessionCount } = completionOf(await syncedPlan(account, { settledUntil: RACE }));
    await expect(page.getByText(`3 of ${sessionCount}`, { exact: true })).toBeVisible();
    await openOn(page, '2026-05-12', '/');
    await expect(page.getByText('After your race, until Sat 16 May')).toBeVisible();
  });

  await test.step('the next plan starts, and the finished one still opens', async () => {
    await button(page, 'Choose the next plan').click();
    await button(page, /^Recommended/).click();
    await button(page, 'Start plan').click();
    await page.getByLabel('Race date').fill('2026-08-08');
    await button(page, 'Start this plan').click();
    await expect(heading(page, 'Plan progress')).toBeVisible();
    const next = await syncedPlan(account, { raceDate: '2026-08-08' });
    expect(
      next.sessions.filter(({ hard, scheduledDate }) => hard && scheduledDate <= '2026-05-16'),
    ).toEqual([]);
    await page.goto('/plans');
    await button(page, /Finished · Spring Open/).click();
    await expect(page.getByText('1:29:30', { exact: true })).toBeVisible();
  });
});
