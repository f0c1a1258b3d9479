import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { clockText, parseClock } from '@hyrox/domain/text/time';
import { expect, test } from './support/fixtures';
import { button, field } from './support/training';
import { doneBefore, HOME_AND_GYM, twelveWeeks } from './support/trainingDay';

const START = '2026-08-03';
const RACE = '2026-10-24';
const ATHLETE = { ...HOME_AND_GYM, defaultDurationMin: 90, lastRaceSec: 5640, goalSec: 5280 };

const CHANGEOVER_SEC = 30;

const noon = (day: string) => Date.parse(`${day}T12:00:00Z`);

/** The race card's 16 times, in race order. */
async function cardTargets(page) {
  await expect(page.getByText('Wall balls', { exact: true })).toBeVisible();
  const text = await page.getByRole('main').last().innerText();
  return [...text.matchAll(/^(?:Run \d|[A-Z][a-zE ]+)\n(\d+:\d\d)\n[\d:]+$/gm)].map(
    ([, time]) => time,
  );
}

test('a simulation is debriefed, changes the plan, and the race is set against its card', async ({
  page,
  context,
  newAccount,
}) => {
  const account = await newAccount(ATHLETE);
  const planned = await twelveWeeks(account, START);
  const simulation = planned.sessions.find(
    ({ raceShare, kind }) => kind === 'simulation' && raceShare === 1,
  );
  await account.pushPlan(doneBefore(planned, simulation.scheduledDate));
  let nowMs = noon(simulation.scheduledDate);
  const pass = (sec: number) => page.clock.setFixedTime((nowMs += sec * 1000));
  await pass(0);

  await account.open(page, '/race-week');
  const targets = await cardTargets(page);
  expect(targets).toHaveLength(16);
  await page.goto('/pacing');
  await expect(field(page, 'Wall balls time')).toBeVisible();
  const paced = await page
    .getByPlaceholder('m:ss', { exact: true })
    .evaluateAll((inputs) => inputs.map((input) => input.value));
  expect(paced.slice(0, 16)).toEqual(targets);

  await page.goto('/');
  await button(page, 'Start').click();
  await pass(5);
  await button(page, /^Skip (the )?warm-up/).click();
  await expect(page.getByText('Get ready').first()).toBeVisible();
  await pass(CHANGEOVER_SEC);
  const lostSec = { 5: 170, 15: 150 };
  for (const [index, target] of targets.entries()) {
    await expect(page.getByText(new RegExp(`aim for ${target}`, 'i')).first()).toBeVisible();
    await pass(parseClock(target) + (lostSec[index] ?? 0));
    await button(page, 'Lap').click();
    if (index === 5) await expect(page.getByText('+2:50', { exact: true })).toBeVisible();
  }
  await button(page, /^End/).click();
  await button(page, 'End workout').click();
  await button(page, 'Save workout').click();
  // The page's clock is not the server's, so the app asks which is right.
  await button(page, fullDay(simulation.scheduledDate)).click();

  await expect(page).toHaveURL(/debrief/);
  await expect(page.getByRole('main').last()).toContainText(
    /Biggest losses\s*Sled pull\s*\+2:50\s*Wall balls\s*\+2:30/i,
  );
  await expect(page.getByText('Your runs held their pace.')).toBeVisible();
  await expect(
    page.getByText(/Your plan gives extra work to (sled pull|wall balls)/),
  ).toBeVisible();

  await pass((noon(RACE) - nowMs) / 1000);
  await page.goto('/');
  await context.setOffline(true);
  await button(page, /^Race card/).click();
  const raceTargets = await cardTargets(page);
  expect(raceTargets[5]).not.toEqual(targets[5]);
  await button(page, 'Back').click();
  await button(page, 'Enter your result').click();
  await button(page, /^Splits/).click();
  const names = [
    '1000m SkiErg',
    '50m Sled Push',
    '50m Sled Pull',
    '80m Burpee Broad Jump',
    '1000m Row',
    '200m Farmers Carry',
    '100m Sandbag Lunges',
    'Wall Balls',
  ];
  const rows = names.flatMap((name, leg) => [
    `Running ${leg + 1}\t00:0${clockText(286 + 7 * leg)}\t41`,
    `${name}\t${raceTargets[2 * leg + 1]}\t17`,
  ]);
  await field(page, 'Paste the table from your results page').fill(
    [...rows, 'Overall Time\t01:29:40\t33'].join('\n'),
  );
  await expect(field(page, 'Run 8 time')).toHaveValue('5:35');
  await button(page, 'Save result').click();

  await button(page, /^How the race went/).click();
  await expect(page.getByText('1:40 over your target of 1:28:00.').last()).toBeVisible();
  await expect(
    page.getByText('A personal best: 4:20 under your old best of 1:34:00.').last(),
  ).toBeVisible();
  await expect(page.getByText(/Your runs faded/)).toBeVisible();
  await expect(page.getByText(/ · last \d/)).toHaveCount(16);
});

test('a published result becomes the athlete’s own, and their forecast starts from it', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const [{ athleteId, totalSec }] = (await account.call('/search?q=ruderstrom')).results;
  await account.open(page, `/racer/${athleteId}`);
  await button(page, 'This is my result').first().click();
  await expect(field(page, 'Finish time')).toHaveValue(clockText(totalSec));
  await button(page, 'Save result').click();
  await expect(page.getByText('Result saved')).toBeVisible();
  await page.goto('/forecast');
  await expect(
    page.getByText(`Your last race, ${clockText(totalSec)}, with its splits.`),
  ).toBeVisible();
});

test('a pace plan is the race’s goal, and is not dropped without a question', async ({
  page,
  newAccount,
}) => {
  await page.clock.setFixedTime(noon(START));
  const account = await newAccount({ targetRace: { date: RACE, raceCategory: 'open' } });
  await account.open(page, '/pacing');
  await field(page, 'Target finish time').fill('1h25');
  await field(page, 'Run 1 time').fill('5.00');
  await page.getByRole('radio', { name: 'Pro' }).click();
  await button(page, 'Cancel').click();
  await expect(field(page, 'Run 1 time')).toHaveValue('5:00');
  const total = await field(page, 'Target finish time').inputValue();
  await button(page, 'Save pace plan').click();
  await expect(button(page, 'Saved')).toBeVisible();

  await page.goto('/race-week');
  await expect(page.getByRole('main').last()).toContainText(`${total}Your goal`);
  expect((await cardTargets(page))[0]).toBe('5:00');
  await button(page, /Wall balls .*Change$/).click();
  await field(page, 'Your best unbroken set').fill('40');
  await field(page, 'Your own sets').fill('50 50');
  await button(page, 'Save').click();
  await expect(page.getByText(/best unbroken set is 40/)).toBeVisible();
  await field(page, 'Your own sets').fill('40.30.30');
  await button(page, 'Save').click();
  await expect(button(page, /Wall balls .*Sets of 40-30-30/)).toBeVisible();
});
