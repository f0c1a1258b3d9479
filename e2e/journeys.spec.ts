import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { checkPlan, checkUpperLimits } from '@hyrox/domain/program/checkPlan';
import { expect, test } from './support/fixtures';
import { actOnSession, button, openOn, syncedPlan, weekRows } from './support/planSteps';

const MONDAY = '2026-03-02';

const workoutOf = (plan, session) => plan.workouts[session.workoutId];
const itemsOf = (plan, sessions) =>
  sessions.flatMap((session) => workoutOf(plan, session).blocks).flatMap(({ items }) => items);
const kitOf = (plan, sessions) =>
  new Set(
    itemsOf(plan, sessions).flatMap(({ exerciseId }) => exerciseOf(exerciseId).equipment ?? []),
  );
const between = (plan, from, to) =>
  plan.sessions.filter(({ scheduledDate }) => from <= scheduledDate && scheduledDate <= to);
const isSaturday = ({ scheduledDate }) => new Date(scheduledDate).getUTCDay() === 6;
const minutesByDay = (plan, sessions) =>
  sessions.map((session) => [session.scheduledDate, workoutOf(plan, session).estDurationMin]);

test('a first Open race in 11 weeks: 3 days, one 12 kg bell, a gym on Saturdays, ill for 9 days in week 5', async ({
  page,
  newAccount,
}) => {
  const home = {
    id: 'home',
    name: 'Home',
    equipment: ['running_space', 'kettlebell'],
    weightsKg: { kettlebell: [12] },
  };
  const account = await newAccount({
    level: 'beginner',
    equipment: home.equipment,
    kits: [home, FULL_GYM],
    targetRace: { date: '2026-05-16', raceCategory: 'open' },
  });
  await account.open(page);

  await test.step('she starts the recommended program', async () => {
    await openOn(page, MONDAY, '/plans');
    await button(page, /^Recommended.*12 weeks · 3 days.*11 weeks away/).click();
    await button(page, 'Start plan').click();
    await expect(page.getByLabel('Race date')).toHaveValue('2026-05-16');
    await page
      .getByRole('radiogroup', { name: 'Kit on Saturday' })
      .getByRole('radio', { name: 'Gym' })
      .click();
    await button(page, 'Start this plan').click();
    await expect(weekRows(page)).toHaveCount(11);
  });
  const started = await syncedPlan(account, { status: 'active' });
  const [profile] = await account.stored('profile');

  await test.step('weekdays need only her bell, and the sled is on Saturdays', async () => {
    const weekdays = started.sessions.filter((session) => !isSaturday(session));
    expect(kitOf(started, weekdays)).toEqual(new Set(home.equipment));
    expect(new Set(itemsOf(started, weekdays).flatMap(({ loadKg }) => loadKg ?? []))).toEqual(
      new Set([12]),
    );
    expect(kitOf(started, started.sessions.slice(0, -1).filter(isSaturday))).toContain('sled');
    expect(checkPlan(started, profile)).toEqual([]);
  });

  await test.step('Tuesday’s session goes from Today through the player to the grid', async () => {
    await openOn(page, '2026-03-03', '/');
    await expect(page.getByText('Week 1 · Day 1')).toBeVisible();
    await button(page, 'Start').click();
    await page.clock.setSystemTime(new Date('2026-03-03T07:30:00'));
    await button(page, 'End').click();
    await button(page, 'End workout').click();
    await button(page, 'Save workout').click();
    await page.getByRole('tab', { name: 'Plans' }).click();
    await button(page, /^Your plan.*1 of \d+ sessions done/).click();
    await expect(weekRows(page).first()).toHaveAccessibleName(/Tue 3 Mar: Done/);
  });

  await test.step('she falls ill on the Monday of week 5', async () => {
    await openOn(page, '2026-03-30', '/plan');
    await button(page, 'Time off').click();
    await page.getByLabel('Last day').fill('2026-04-07');
    await expect(page.getByText('Skips 4 sessions')).toBeVisible();
    await expect(page.getByText('Then you ease back in')).toBeVisible();
    await button(page, 'Take time off').click();
    await expect(weekRows(page).nth(4)).toHaveAccessibleName(/Sat 4 Apr: Time off/);
  });
  const after = await syncedPlan(account, { timeOff: [{ from: '2026-03-30', to: '2026-04-07' }] });

  await test.step('nothing is stacked, the way back is easy, and the taper stays put', async () => {
    const dates = ({ sessions }) => sessions.map(({ scheduledDate }) => scheduledDate);
    expect(dates(after)).toEqual(dates(started));
    expect(between(after, '2026-03-30', '2026-04-07').map(({ status }) => status)).toEqual(
      Array(4).fill('skipped'),
    );
    const [planned, back] = [started, after].map((plan) =>
      between(plan, '2026-04-08', '2026-04-14'),
    );
    expect(back.map(({ hard }) => hard)).toEqual([false, false, false]);
    [0.6, 0.6, 0.8].forEach((share, at) => {
      const kept =
        workoutOf(after, back[at]).estDurationMin / workoutOf(started, planned[at]).estDurationMin;
      // A session shrinks by whole rounds, so it may come in under its share, but never over.
      expect(kept).toBeLessThan(share + 0.02);
      expect(kept).toBeGreaterThan(share * 0.7);
    });
    const [taperWas, taperIs] = [started, after].map(
      (plan) => plan.sessions.find(({ phase }) => phase === 'taper').scheduledDate,
    );
    expect(taperIs).toBe(taperWas);
    expect(checkUpperLimits(after, profile, '2026-03-30')).toEqual([]);
  });

  await test.step('Today shows the time off, the way back and race day', async () => {
    await openOn(page, '2026-04-02', '/');
    await expect(page.getByText('Until Tue 7 Apr')).toBeVisible();
    await openOn(page, '2026-04-09', '/');
    const { title } = workoutOf(after, between(after, '2026-04-09', '2026-04-09')[0]);
    await expect(page.getByRole('heading', { name: title }).first()).toBeVisible();
    await openOn(page, '2026-05-16', '/');
    await expect(page.getByText(/102 kg/).first()).toBeVisible();
  });

  await test.step('the race closes the plan', async () => {
    await page.goto('/plan');
    await actOnSession(page, /Today/, 'Mark done');
    await button(page, 'Skip and finish').click();
    await expect(page.getByText(`2 of ${started.sessions.length}`, { exact: true })).toBeVisible();
  });
});

test('a Pro race in 20 weeks: 6 days, a 5 km time, a week’s travel, and the race moved by two weeks', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount({
    level: 'advanced',
    sex: 'men',
    defaultDurationMin: 90,
    kits: [FULL_GYM],
  });
  await account.open(page);

  await test.step('he puts base weeks in front of the 16-week program', async () => {
    await openOn(page, MONDAY, '/plans');
    await button(page, /^Choose your race/).click();
    await page.getByLabel('Your own date').fill('2026-07-18');
    await button(page, 'Use this date').click();
    await page.getByRole('radio', { name: 'Pro', exact: true }).click();
    await button(page, /16 weeks · 6 days a week/).click();
    await button(page, 'Start plan').click();
    await page.getByRole('radio', { name: 'Start later' }).click();
    await expect(page.getByText(/^16 weeks · \d+ sessions/)).toBeVisible();
    await page.getByRole('radio', { name: 'Add base weeks' }).click();
    await page.getByRole('textbox', { name: '5 km time' }).fill('20.00');
    await button(page, 'Start this plan').click();
    await expect(weekRows(page)).toHaveCount(20);
  });
  const started = await syncedPlan(account, { status: 'active', startDate: MONDAY });

  await test.step('paces come from his 20:00, and the sled reaches the Pro load', async () => {
    const training = itemsOf(started, started.sessions.slice(0, -1));
    const threshold = training.filter(
      (item) => item.exerciseId === 'run' && item.paceZone === 'threshold',
    );
    expect(new Set(threshold.map((item) => item.paceSecPerKm))).toEqual(new Set([4 * 60 + 16]));
    expect(training).toContainEqual(
      expect.objectContaining({ exerciseId: 'sled_push', loadKg: 202 }),
    );
    expect(checkPlan(started, (await account.stored('profile'))[0])).toEqual([]);
    await actOnSession(page, /Today/, 'Mark done');
    await expect(weekRows(page).first()).toHaveAccessibleName(/Mon 2 Mar: Done/);
  });

  await test.step('he trains through a week away, without a gym', async () => {
    await openOn(page, '2026-04-10', '/plan-time-off');
    await page.getByRole('radio', { name: 'Travel' }).click();
    await button(page, 'Add a trip instead').click();
    await button(page, 'Add a trip').click();
    await page.getByLabel('First day').fill('2026-04-13');
    await page.getByLabel('Last day').fill('2026-04-19');
    await button(page, 'Save trip').click();
    await expect(page.getByText('Mon 13 Apr to Sun 19 Apr')).toBeVisible();
  });

  await test.step('the race moves by two weeks', async () => {
    await openOn(page, '2026-05-04', '/plan');
    await button(page, 'Change date or days').click();
    await page.getByLabel('Race date').fill('2026-08-01');
    await expect(page.getByText(/^22 weeks · \d+ sessions · race Sat 1 Aug/)).toBeVisible();
    await button(page, 'Rebuild plan').click();
    await expect(weekRows(page)).toHaveCount(22);
    await expect(weekRows(page).last()).toHaveAccessibleName(/Race week.*Sat 1 Aug: Race$/);
  });
  const moved = await syncedPlan(account, { raceDate: '2026-08-01' });

  await test.step('history stays, the trip needs no kit, and there is one taper', async () => {
    expect(moved.sessions[0]).toMatchObject({ id: started.sessions[0].id, status: 'done' });
    const [was, is] = [started, moved].map((plan) =>
      minutesByDay(plan, between(plan, MONDAY, '2026-04-09')),
    );
    expect(is).toEqual(was);
    const away = between(moved, '2026-04-13', '2026-04-19');
    expect([away.length, kitOf(moved, away)]).toEqual([6, new Set(['running_space'])]);
    const phases = moved.enrollment.weeks.map(({ phase }) => phase);
    expect(phases.filter((phase, at) => phase !== phases[at - 1])).toEqual([
      'base',
      'build',
      'specific',
      'taper',
    ]);
    expect(moved.sessions.filter(({ kind }) => kind === 'race')).toEqual([moved.sessions.at(-1)]);
    expect(checkUpperLimits(moved, (await account.stored('profile'))[0], '2026-05-04')).toEqual([]);
  });
});
