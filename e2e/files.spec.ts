import { readFileSync } from 'node:fs';
import { type Page } from '@playwright/test';
import { aRecording, fitOf, fitOfType, gpxOf } from '../domain/test/support/watchFiles';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { chooseFiles } from './support/files';
import { openOn } from './support/planSteps';
import { button } from './support/training';
import { twelveWeeks } from './support/trainingDay';

test.use({ serviceWorkers: 'allow' });

async function downloaded(page: Page, ...labels: (string | RegExp)[]) {
  const coming = page.waitForEvent('download');
  for (const label of labels) await button(page, label).click();
  const download = await coming;
  return { name: download.suggestedFilename(), content: readFileSync(await download.path()) };
}

test('a quick 5 km is imported once among bad files, moves the paces, and they move back', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount({ fiveKmSec: 1500 });
  const run = aRecording({ start: new Date(Date.now() - 86_400_000).toISOString() });
  const files = { 'RUN.FIT': fitOf(run), 'run.gpx': gpxOf(run), 'a.fit': fitOfType(2).close() };
  const saved = page.getByText('1 workout saved. Your paces now follow a 23:20 5 km, from 25:00.');
  await account.open(page);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await button(page, 'Import from a watch').click();
  await chooseFiles(page, files);
  await expect(page.getByText(/^a\.fit: It is a watch’s settings file/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save 1 workout').click();
  await expect(saved).toBeVisible();
  await expect.poll(() => account.stored('workoutLog')).toMatchObject([{ totalDistanceM: 5000 }]);

  await button(page, 'Import from a watch').click();
  await chooseFiles(page, files);
  await expect(page.getByText('1 workout is in your history already.')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'History').click();
  await button(page, /^Run/).click();
  await button(page, 'Delete log').click();
  await button(page, 'Delete').click();
  await button(page, 'Import from a watch').click();
  await chooseFiles(page, files);
  await button(page, 'Save 1 workout').click();
  await expect(saved).toBeVisible();

  await page.goto('/settings');
  const csv = await downloaded(page, /^Export your logs/);
  expect(csv.content.toString().trim().split('\r\n')).toEqual([
    expect.stringMatching(/^date,title/),
    expect.stringContaining(',1400,5000,'),
  ]);
});

test('offline, a session goes to a watch and comes back done, and the plan goes to a calendar', async ({
  page,
  context,
  newAccount,
}) => {
  const account = await newAccount({ fiveKmSec: 1500 });
  const plan = await twelveWeeks(account, '2027-03-01');
  const session = plan.sessions.find(({ kind }) => kind === 'endurance');
  const { title, estDurationMin } = plan.workouts[session.workoutId];
  await account.pushPlan(plan);
  await account.open(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await openOn(page, session.scheduledDate, `/session/${session.id}`);
  await expect(page.getByText(/\d:\d\d–\d:\d\d\/km easy pace/).first()).toBeVisible();
  const fit = await downloaded(page, 'Send to a watch', 'Get the file');
  expect([fit.name.slice(0, 10), fit.content.toString('ascii', 8, 12)]).toEqual([
    session.scheduledDate,
    '.FIT',
  ]);

  await page.goto('/plan');
  const calendar = await downloaded(page, /^Add to a calendar/, 'Get the file');
  expect(calendar.content.toString().match(/BEGIN:VEVENT/g)).toHaveLength(plan.sessions.length);

  await page.goto('/import-files');
  const laps = [{ sec: estDurationMin * 60, distanceM: estDurationMin * 160 }];
  await chooseFiles(page, {
    'old.fit': fitOf(aRecording({ laps, start: '1990-07-09T07:00:00Z' })),
  });
  await button(page, 'Save 1 workout').click();
  await expect(page.getByText('Choose the day that you did this.')).toBeVisible();
  await page.getByLabel('Day', { exact: true }).fill(session.scheduledDate);
  await expect(page.getByRole('switch', { name: `Count as ${title}` })).toBeChecked();
  await button(page, 'Save 1 workout').click();
  await expect(page.getByText('1 workout saved.')).toBeVisible();
  await page.goto(`/session/${session.id}`);
  await expect(page.getByText(/^Done/).first()).toBeVisible();
});
