import { clockText, parseClock } from '@hyrox/domain/text/time';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, field } from './support/training';

test('acceptance 10: sorted by personal best, a startlist ascends with blanks last', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const [event] = (await account.call('/events')).events;
  const { total } = await account.call(`/events/${event.id}/startlist`);
  await account.open(page, '/races');
  await button(page, new RegExp(`^${event.name}`)).click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await page.getByRole('radio', { name: 'Personal best' }).click();
  await expectAccessible(page);

  // Tall enough for the list to mount every row.
  await page.setViewportSize({ width: 390, height: 100 * total });
  const rows = button(page, /, Wave| · Wave/);
  await expect(rows).toHaveCount(total);
  const labels = await rows.evaluateAll((all) => all.map((row) => row.ariaLabel));
  const bests = labels.map((label) => parseClock(/PB ([\d:]+)/.exec(label)?.[1] ?? '') ?? Infinity);
  expect(bests).toEqual(bests.toSorted((a, b) => a - b));
  expect([Number.isFinite(bests[0]), bests.at(-1)]).toEqual([true, Infinity]);

  await button(page, 'Start a plan for this race').click();
  await expect(page).toHaveURL(new RegExp(`/plans\\?eventId=${event.id}`));
});

test('acceptance 11: a name finds Events, Athletes and Results apart, and they stay when offline', async ({
  page,
  context,
  newAccount,
}) => {
  await (await newAccount()).open(page, '/races');
  const rowsIn = (name: string) =>
    page.getByRole('group', { name, exact: true }).getByRole('button');
  await field(page, 'Search events, athletes and results').fill('zoe ruderstrom');
  await expect(rowsIn('Athletes')).toHaveText([/^Zoë Ruderström/]);
  await expect(rowsIn('Results').first()).toContainText('Zoë Ruderström at');
  await expect(rowsIn('Events').first()).toContainText('Sample');
  await expectAccessible(page);

  await context.setOffline(true);
  await field(page, 'Search events, athletes and results').fill('sledwick');
  await expect(page.getByText('Race data needs a connection')).toBeVisible();
  await expect(rowsIn('Athletes')).toHaveText([/^Zoë Ruderström/]);
  await context.setOffline(false);
  await expect(rowsIn('Athletes').first()).toContainText('Sledwick');
});

test('the last results are still there after a restart with the server out of reach', async ({
  page,
  newAccount,
}) => {
  await (await newAccount()).open(page, '/races');
  await field(page, 'Search events, athletes and results').fill('zoe ruderstrom');
  const athlete = button(page, /^Zoë Ruderström, /);
  await expect(athlete).toBeVisible();
  // The cache is written at most once a second.
  await page.waitForTimeout(2500);
  await page.route(/\/(search|events)\b/, (route) => route.abort());
  await page.reload();
  await field(page, 'Search events, athletes and results').fill('sledwick');
  await expect(page.getByText('Race data needs a connection')).toBeVisible();
  await expect(athlete).toBeVisible();
});

test('a target typed key by key becomes a pace plan that sums to it', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const [event] = (await account.call('/events')).events;
  await account.open(page, `/race/${event.id}`);
  await button(page, 'Plan my pacing').click();
  await field(page, 'Target finish time').clear();
  await field(page, 'Target finish time').pressSequentially('1.32.28');
  const totalSec = 5548 - parseClock(await field(page, 'Run 1 time').inputValue()) + 300;
  await field(page, 'Run 1 time').clear();
  await field(page, 'Run 1 time').pressSequentially('5:00');
  await expect(field(page, 'Target finish time')).toHaveValue(clockText(totalSec));
  await expectAccessible(page);
  await button(page, 'Save pace plan').dblclick();
  await expect
    .poll(() => account.stored('pacePlan'))
    .toMatchObject([{ raceEventId: event.id, targetSec: totalSec }]);
});
