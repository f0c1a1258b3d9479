import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { expectAccessible } from './support/access';
import { PHONE } from './support/chromium';
import { expect, test } from './support/fixtures';
import { button, openOn, syncedPlan } from './support/planSteps';

test('a plan is started and trained, and its log outlasts a restart and reaches a second device', async ({
  page,
  browser,
  server,
  newAccount,
}, testInfo) => {
  const look = async (name: string) => {
    await expectAccessible(page, name);
    await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
  };
  const account = await newAccount();
  await account.open(page);
  await openOn(page, '2026-03-02', '/plans');
  await button(page, /^Recommended.*12 weeks/).click();
  await button(page, 'Start plan').click();
  await page.getByLabel('Race date').fill('2026-05-23');
  await button(page, /^Running now/).click();
  await page.getByLabel('Longest recent run').fill('40');
  await expect(page.getByText(/^40 min → /)).toBeVisible();
  await button(page, 'Start this plan').click();
  const { sessions } = await syncedPlan(account, { status: 'active' });
  const session = sessions.find(({ week, thread }) => week === 1 && thread === 'long');
  await look('plan');

  await openOn(page, session.scheduledDate, '/');
  await expect(page.getByText(`Week 1 · Day ${session.day}`)).toBeVisible();
  await look('today');
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.setSystemTime(new Date(`${session.scheduledDate}T07:10:00`));
  await look('player');
  await button(page, /^End/).click();
  await button(page, 'End workout').click();
  await button(page, 'Save workout').click();
  // The page's clock is not the server's, so the app asks which is right.
  await button(page, fullDay(session.scheduledDate)).click();
  await expect.poll(() => account.stored('workoutLog')).toMatchObject([{ sessionId: session.id }]);
  const [{ title }] = await account.stored('workoutLog');

  await server.restart();
  await page.goto('/progress');
  await expect(page.getByRole('button', { name: title }).last()).toBeVisible();
  const secondDevice = await browser.newPage(PHONE);
  await account.open(secondDevice, '/history');
  await expect(secondDevice.getByRole('button', { name: title }).first()).toBeVisible();
  await secondDevice.close();

  await page.getByRole('tab', { name: 'Generate' }).click();
  await button(page, 'Generate').click();
  await expect(button(page, 'Regenerate')).toBeVisible();
  await look('draft');
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
});
