import { type Page } from '@playwright/test';
import { expectAccessible } from './support/access';
import { freshEmail, signInOnScreen } from './support/account';
import { PHONE } from './support/chromium';
import { expect, test } from './support/fixtures';
import { button, pushWorkout, startWorkout, THREE_RUNS } from './support/training';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const text = (page: Page, shown: string | RegExp) =>
  page.getByText(shown).filter({ visible: true }).first();

async function finishWorkout(page: Page, wait: (sec: number) => Promise<void>) {
  await wait(300);
  await button(page, 'Lap').click();
  await button(page, 'End').click();
  await button(page, 'End workout').click();
  await button(page, 'Save workout').dblclick();
  await expect(tab(page, 'Today')).toBeVisible();
}

async function openAccountScreen(page: Page) {
  await tab(page, 'Today').click();
  await button(page, 'Settings').click();
  await button(page, /^Account/).click();
}

/** Every key and value in the browser's storage. */
const browserStorage = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('acceptance 1: a new account has no plan on Today, and an empty Progress', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await expect(text(page, /printed in its terminal/)).toBeVisible();
  await expectAccessible(page);
  await signInOnScreen(page, server, freshEmail());
  await page.getByRole('radio', { name: /Women/ }).click();
  await button(page, 'Start training').click();
  await expect(text(page, 'No plan yet')).toBeVisible();
  await tab(page, 'Progress').click();
  await expect(text(page, 'No workouts logged yet')).toBeVisible();
});

test('acceptance 9: a workout logged in airplane mode is kept, and syncs after reconnecting', async ({
  page,
  context,
  browser,
  newAccount,
}) => {
  const account = await newAccount();
  const wait = await startWorkout(page, account, THREE_RUNS);
  await context.setOffline(true);
  await finishWorkout(page, wait);
  await tab(page, 'Progress').click();
  await expect(button(page, /Test piece/).last()).toBeVisible();
  await openAccountScreen(page);
  await expect(text(page, /1 workout log/)).toBeVisible();
  await expectAccessible(page);
  expect(await account.stored('workoutLog')).toEqual([]);

  await context.setOffline(false);
  await expect(text(page, /^Nothing$/)).toBeVisible();
  expect(await account.stored('workoutLog')).toMatchObject([{ totalDistanceM: 1000 }]);

  const secondDevice = await browser.newPage(PHONE);
  await account.open(secondDevice, '/history');
  await expect(text(secondDevice, 'Test piece')).toBeVisible();
  await secondDevice.close();
});

test('a double-tapped Save whose reply is lost, then a reload, gives one log', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const wait = await startWorkout(page, account, THREE_RUNS);
  await page.route('/sync', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await finishWorkout(page, wait);
  await expect.poll(() => account.stored('workoutLog')).toHaveLength(1);
  await page.unrouteAll({ behavior: 'wait' });
  await page.goto('/settings/account');
  await expect(text(page, /^Nothing$/)).toBeVisible();
  expect(await account.stored('workoutLog')).toHaveLength(1);
});

test('a second tab shows what the first saves offline, and follows it out', async ({
  page,
  context,
  server,
  newAccount,
}) => {
  const account = await newAccount();
  const wait = await startWorkout(page, account, THREE_RUNS);
  const otherTab = await context.newPage();
  await otherTab.goto('/history');
  await expect(text(otherTab, 'No workouts logged yet')).toBeVisible();
  await context.setOffline(true);
  await finishWorkout(page, wait);
  await expect(button(otherTab, /^Test piece/)).toBeVisible();

  await context.setOffline(false);
  await openAccountScreen(page);
  await expect(text(page, /^Nothing$/)).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(otherTab, 'Send code')).toBeVisible();
  await expect.poll(() => browserStorage(page)).not.toContain('Test piece');

  await signInOnScreen(otherTab, server, account.email);
  await expect(tab(page, 'Today')).toBeVisible();
  expect(await account.stored('workoutLog')).toHaveLength(1);
});

test('deleting the account on one device wipes the other at its next contact', async ({
  page,
  browser,
  newAccount,
}) => {
  const account = await newAccount();
  await pushWorkout(account, THREE_RUNS);
  const otherDevice = await browser.newPage(PHONE);
  await account.open(otherDevice);
  expect(await browserStorage(otherDevice)).toContain('Test piece');

  await account.open(page, '/settings/account');
  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expect(text(page, /have been deleted/)).toBeVisible();
  await otherDevice.reload();
  await expect(text(otherDevice, /have been deleted/)).toBeVisible();
  for (const device of [page, otherDevice]) {
    await expect.poll(() => browserStorage(device)).not.toContain(account.origin.userId);
  }
  await otherDevice.close();
});

test('a Wi-Fi portal that answers for the server signs nobody out and loses nothing', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const wait = await startWorkout(page, account, THREE_RUNS);
  let status = 200;
  await page.route(/\/sync/, (route) =>
    route.fulfill({ status, contentType: 'text/html', body: '<p>Log in</p>' }),
  );
  await finishWorkout(page, wait);
  await openAccountScreen(page);
  for (status of [400, 401]) {
    const answered = page.waitForResponse((response) => response.status() === status);
    await button(page, 'Sync now').click();
    await answered;
  }
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Sync now').click();
  await expect.poll(() => account.stored('workoutLog')).toHaveLength(1);
});

test('the browser is asked to keep the storage that holds unsynced logs', async ({
  page,
  newAccount,
}) => {
  let asked = false;
  await page.exposeFunction('askToPersist', () => (asked = true));
  await page.addInitScript('navigator.storage.persist = () => askToPersist()');
  await (await newAccount()).open(page);
  await expect.poll(() => asked).toBe(true);
});
