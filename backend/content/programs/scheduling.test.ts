import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { shiftDay, weekdayOf } from '@hyrox/domain/calendar/days';
import { adjustWeek } from '@hyrox/domain/plan/adjustWeek';
import { planChanges } from '@hyrox/domain/plan/changes';
import { refitPlan, withOwnWorkout, withSession } from '@hyrox/domain/plan/personalise';
import { reschedulePlan } from '@hyrox/domain/plan/rebuild';
import { schedulePlan } from '@hyrox/domain/plan/schedule';
import { markDone } from '@hyrox/domain/plan/sessionStatus';
import { takeTimeOff } from '@hyrox/domain/plan/timeOff';
import { offerEffect } from '@hyrox/domain/plan/weekReview';
import { checkPlan } from '@hyrox/domain/program/checkPlan';
import { afterEach, expect, test, vi } from 'vitest';
import { ORIGIN, plainRequest, program, seededRequest } from '../../test/support/planCases';

const ID = 'open-intermediate-12w-4d';
const { trainee } = plainRequest(ID);
/** Monday 11 January to Saturday 3 April 2027, on Monday, Tuesday, Thursday and Saturday. */
const planWith = (changes = {}) => schedulePlan(plainRequest(ID, changes), ORIGIN);
const datesOf = (plan) => plan.sessions.map(({ scheduledDate }) => scheduledDate);
const on = (plan, date) => plan.sessions.find(({ scheduledDate }) => scheduledDate === date);
const minutesOn = (plan, date) => plan.workouts[on(plan, date).workoutId].estDurationMin;
const weekMin = (plan, week) =>
  plan.sessions
    .filter((each) => each.week === week)
    .reduce((sum, each) => sum + minutesOn(plan, each.scheduledDate), 0);

afterEach(() => vi.unstubAllEnvs());

test('a 12-week program with a race 8 weeks away has 8 weeks, says what went, and eases in', () => {
  const plan = planWith({ raceDate: '2027-03-08' });
  expect(plan.enrollment.weeks).toHaveLength(8);
  expect(plan.sessions.at(-1)).toMatchObject({
    kind: 'race',
    week: 8,
    dayOffset: 7,
    scheduledDate: '2027-03-08',
  });
  expect(plan.enrollment.notices[0]).toContain('Weeks 1 to 4');
  expect(weekMin(plan, 2)).toBeLessThan(weekMin(planWith({ raceDate: '2027-04-05' }), 6) * 0.9);
});

test.each(['America/New_York', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'dates hold in %s, across a clock change',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(
      planWith({ startDate: '2027-03-01', raceDate: '2027-03-29' }).enrollment.weeks,
    ).toHaveLength(4);
    expect(() => planWith({ startDate: '2027-03-01', raceDate: '2027-03-28' })).toThrow(
      /27 days.*Generate/,
    );
    const dates = datesOf(planWith({ startDate: '2027-03-08', raceDate: '2027-05-01' }));
    expect(dates.slice(0, 5)).toEqual([
      '2027-03-08',
      '2027-03-09',
      '2027-03-11',
      '2027-03-13',
      '2027-03-15',
    ]);
    expect(new Set(dates).size).toBe(32);
    expect(new Set(dates.map((date) => new Date(date).getUTCDay()))).toEqual(new Set([1, 2, 4, 6]));
  },
);

test('a Thursday race has no training on Thursday or after', () => {
  const plan = planWith({ raceDate: '2027-04-01' });
  expect(datesOf(plan).slice(-3)).toEqual(['2027-03-29', '2027-03-30', '2027-04-01']);
  expect(on(plan, '2027-04-01').kind).toBe('race');
});

test('a far race gets base weeks or a later start, and 26 weeks at most', () => {
  expect(planWith({ raceDate: '2027-05-29' }).enrollment).toMatchObject({
    startDate: '2027-01-11',
    weeks: { length: 20 },
  });
  expect(planWith({ raceDate: '2027-05-29', whenEarly: 'start_later' }).enrollment.startDate).toBe(
    '2027-03-08',
  );
  expect(planWith({ raceDate: '2027-08-07' }).enrollment).toMatchObject({
    startDate: '2027-02-08',
    weeks: { length: 26 },
  });
});

test('the wrong number of training days is refused', () => {
  expect(() => planWith({ trainingDays: [1, 1, 3, 5] })).toThrow('choose 4 different days');
});

test('sleds and simulations go to the one gym day', () => {
  const home = { id: 'home', name: 'Home', equipment: ['running_space'], weightsKg: {} };
  const athlete = {
    ...trainee,
    level: 'beginner',
    kits: [home, FULL_GYM],
    weekdayKits: [{ weekday: 4, kitId: 'gym' }],
  };
  const { sessions } = schedulePlan(
    plainRequest('open-beginner-12w-3d', { trainee: athlete }),
    ORIGIN,
  );
  const days = sessions
    .filter(({ kind }) => kind === 'sled' || kind === 'simulation')
    .map(({ scheduledDate }) => weekdayOf(scheduledDate));
  expect(days).toEqual([4, 4, 4, 4, 4]);
});

test('nine days ill skip six sessions, and the three back are easy, at 60%, 60% and 80%', () => {
  const before = planWith();
  const plan = takeTimeOff(
    before,
    { from: '2027-02-08', to: '2027-02-16', reason: 'illness' },
    trainee,
    '2027-02-08',
    ORIGIN,
  );
  expect(datesOf(plan)).toEqual(datesOf(before));
  expect(plan.sessions.filter(({ status }) => status === 'skipped')).toHaveLength(6);
  for (const [date, share] of [
    ['2027-02-18', 0.6],
    ['2027-02-20', 0.6],
    ['2027-02-22', 0.8],
  ]) {
    expect(on(plan, date).hard).toBe(false);
    expect(Math.abs(minutesOn(plan, date) / minutesOn(before, date) - share)).toBeLessThan(0.07);
  }
});

test('time off that is shortened gives the later sessions back', () => {
  const off = (plan, to) =>
    takeTimeOff(plan, { from: '2027-02-08', to, reason: 'illness' }, trainee, '2027-02-08', ORIGIN);
  const plan = off(off(planWith(), '2027-02-21'), '2027-02-10');
  expect(plan.enrollment.timeOff.map(({ to }) => to)).toEqual(['2027-02-10']);
  const skipped = plan.sessions.filter(({ status }) => status === 'skipped');
  expect(datesOf({ sessions: skipped })).toEqual(['2027-02-08', '2027-02-09']);
});

test('time off inside a longer break keeps the days already taken', () => {
  const off = (plan, from, to) =>
    takeTimeOff(plan, { from, to, reason: 'illness' }, trainee, '2027-02-15', ORIGIN);
  const ill = off(planWith(), '2027-02-08', '2027-02-28');
  expect(off(ill, '2027-02-15', '2027-02-17').enrollment.timeOff).toMatchObject([
    { from: '2027-02-08', to: '2027-02-17' },
  ]);
  expect(() => off(ill, '2027-02-20', '2027-02-21')).toThrow('already off');
});

test.each([
  ['2027-03-13', /^Your race is now earlier/],
  ['2027-05-01', /^Your race is now later/],
])(
  'a race moved to %s in week 6 says so, and leaves the past weeks as they were',
  (raceDate, notice) => {
    const before = planWith();
    const { enrollment } = reschedulePlan(before, { raceDate }, trainee, '2027-02-15', ORIGIN);
    expect(enrollment.notices).toEqual([expect.stringMatching(notice)]);
    expect(enrollment.weeks.slice(0, 5)).toEqual(before.enrollment.weeks.slice(0, 5));
  },
);

test('a gym on the day after a hard session that is done does not cost the simulation', () => {
  const home = {
    id: 'home',
    name: 'Home',
    equipment: ['kettlebell', 'running_space'],
    weightsKg: {},
  };
  const athlete = { ...trainee, kits: [home, FULL_GYM] };
  const before = planWith({ trainee: athlete });
  const monday = on(before, '2027-03-08');
  expect([monday.hard, on(before, '2027-03-13').kind]).toEqual([true, 'simulation']);
  const trips = [{ from: '2027-03-09', to: '2027-03-10', kitId: FULL_GYM.id }];
  const done = markDone(before, monday.id, ORIGIN.now);
  const plan = reschedulePlan(done, {}, { ...athlete, trips }, '2027-03-08', ORIGIN);
  expect(on(plan, '2027-03-13')).toMatchObject({ kind: 'simulation', raceShare: 1 });
});

test('easing a week does not make a one-tap change the session’s planned length', () => {
  const plan = planWith();
  const eased = (given) =>
    on(adjustWeek(given, 3, 'easier', trainee, '2027-01-25', ORIGIN), '2027-01-25');
  const session = { ...on(plan, '2027-01-25'), tweaks: { maxMin: 15 } };
  const cut = refitPlan(withSession(plan, session), trainee, '2027-01-25');
  expect(eased(cut)).toEqual({ ...eased(plan), tweaks: { maxMin: 15 } });
});

test('a session missed in the last week follows new units, and an older one does not', () => {
  const plan = planWith();
  const { workouts } = refitPlan(plan, { ...trainee, units: 'imperial' }, '2027-02-01');
  const changed = plan.sessions.filter(
    ({ workoutId, scheduledDate }) =>
      scheduledDate < '2027-02-01' &&
      JSON.stringify(workouts[workoutId].blocks) !==
        JSON.stringify(plan.workouts[workoutId].blocks),
  );
  expect(new Set(changed.map(({ week }) => week))).toEqual(new Set([3]));
});

test('a rebuild with nothing changed writes no record', () => {
  const plan = planWith();
  expect(planChanges(plan, reschedulePlan(plan, {}, trainee, '2027-01-20', ORIGIN))).toEqual([]);
});

test('a race moved during the taper keeps hand edits and has one taper', () => {
  const first = planWith();
  const { id, workoutId } = on(first, '2027-03-30');
  const edited = withOwnWorkout(
    first,
    id,
    { ...first.workouts[workoutId], title: 'Mine' },
    { ...ORIGIN, newId: () => 'own' },
  );
  const plan = reschedulePlan(edited, { raceDate: '2027-05-01' }, trainee, '2027-03-26', ORIGIN);
  expect(plan.workouts[on(plan, '2027-03-30').workoutId].title).toBe('Mine');
  expect(plan.sessions.find(({ phase }) => phase === 'taper').scheduledDate).toBe('2027-04-19');
  const sooner = reschedulePlan(edited, { raceDate: '2027-03-27' }, trainee, '2027-03-01', ORIGIN);
  expect(sooner.workouts.own).toMatchObject({ title: 'Mine', source: 'custom' });
});

test('a week can be eased, made harder or repeated, but not the taper', () => {
  const plan = planWith();
  const adjusted = (week, change) => adjustWeek(plan, week, change, trainee, '2027-01-25', ORIGIN);
  expect(weekMin(adjusted(3, 'easier'), 3)).toBeLessThan(weekMin(plan, 3) * 0.82);
  expect(weekMin(adjusted(6, 'harder'), 6)).toBeGreaterThan(weekMin(plan, 6) * 1.08);
  expect(on(adjusted(3, 'repeat'), '2027-01-26').spec).toEqual(on(plan, '2027-01-19').spec);
  expect(() => adjusted(12, 'harder')).toThrow('nothing left to adjust');
});

const familiesIn = (plan, week) =>
  plan.sessions.filter((each) => each.week === week).map(({ spec }) => spec.family);

test('a repeated week is still repeated after the training days change', () => {
  const plan = adjustWeek(planWith(), 3, 'repeat', trainee, '2027-01-25', ORIGIN);
  for (const today of ['2027-01-25', '2027-01-27']) {
    const rebuilt = reschedulePlan(plan, { trainingDays: [1, 3, 5, 7] }, trainee, today, ORIGIN);
    expect(familiesIn(rebuilt, 3)).toEqual(familiesIn(plan, 2));
  }
});

test('a harder week gets heavier when the usual length leaves no room for more', () => {
  const busy = { ...trainee, defaultDurationMin: 30 };
  const plan = planWith({ trainee: busy });
  const harder = adjustWeek(plan, 2, 'harder', busy, '2027-01-18', ORIGIN);
  const squatKg = (each) =>
    each.workouts[on(each, '2027-01-19').workoutId].blocks[1].items[0].loadKg;
  expect([squatKg(plan), squatKg(harder)]).toEqual([35, 40]);
  expect(offerEffect({ change: 'harder', week: 2 }, plan, harder)).toContain('weights would go up');
});

test('new training days in mid-plan keep every simulation in its week', () => {
  const plan = reschedulePlan(
    planWith(),
    { trainingDays: [1, 3, 5, 7] },
    trainee,
    '2027-02-22',
    ORIGIN,
  );
  expect(
    plan.sessions
      .filter(({ kind }) => kind === 'simulation')
      .map(({ week, raceShare }) => [week, raceShare]),
  ).toEqual([
    [6, 0.25],
    [7, 0.5],
    [9, 1],
  ]);
});

test.each([4, 5, 6, 7, 9, 10, 11])(
  'a 12-week program cut to %i weeks has a 5 km trial in its first two',
  (weeks) => {
    const plan = planWith({ raceDate: shiftDay('2027-01-11', weeks * 7) });
    expect(
      [...familiesIn(plan, 1), ...familiesIn(plan, 2)].filter(
        (family) => family === 'five-km-trial',
      ),
    ).toHaveLength(1);
  },
);

test('a beginner who joins six weeks out meets race loads only in the third week', () => {
  const plan = schedulePlan(
    plainRequest('open-beginner-16w-3d', { raceDate: '2027-02-20' }),
    ORIGIN,
  );
  const sledKg = (week) =>
    Math.max(
      0,
      ...plan.sessions
        .filter((each) => each.week === week)
        .flatMap(({ workoutId }) => plan.workouts[workoutId].blocks.flatMap(({ items }) => items))
        .flatMap(({ exerciseId, loadKg }) => (exerciseId === 'sled_push' ? loadKg : [])),
    );
  expect([1, 2, 3].map(sledKg)).toEqual([0, 90, 102]);
});

test('a benchmark with a simulation on either side moves to another week', () => {
  const request = plainRequest('open-beginner-8w-3d', {
    raceDate: '2027-03-14',
    trainingDays: [1, 6, 7],
  });
  const { sessions } = schedulePlan(request, ORIGIN);
  expect(sessions.filter(({ kind }) => kind === 'benchmark').map(({ week }) => week)).toEqual([
    1, 6, 8,
  ]);
});

test('the carry reaches race load on the gym day when the rehearsal is at home with lighter bells', () => {
  const request = seededRequest(55245, program('doubles-advanced-12w-5d'), {
    startOffset: 6,
    days: 92,
  });
  const plan = schedulePlan(request, ORIGIN);
  const carriedKg = plan.sessions
    .filter(({ phase }) => phase !== 'taper')
    .flatMap(({ workoutId }) => plan.workouts[workoutId].blocks.flatMap(({ items }) => items))
    .flatMap(({ exerciseId, loadKg }) => (exerciseId === 'farmers_carry' ? loadKg : []));
  expect(Math.max(...carriedKg)).toBe(24);
});

const everyItem = (change) => (_, workout) =>
  workout.blocks.forEach(({ items }) => items.forEach(change));

test.each([
  [
    'race_day',
    (session) => session.scheduledDate === '2027-04-01' && (session.scheduledDate = '2027-04-03'),
  ],
  ['taper', (session, workout) => session.week === 12 && (workout.estDurationMin = 80)],
  ['fresh_legs', (session) => session.scheduledDate === '2027-03-30' && (session.kind = 'sled')],
  ['growth', (session, workout) => session.week === 2 && (workout.estDurationMin = 70)],
  ['lighter_weeks', (_, workout) => (workout.estDurationMin = 50)],
  ['hard_sessions', (session) => (session.hard = true)],
  [
    'long_run',
    (session, workout) => session.scheduledDate === '2027-01-23' && (workout.estDurationMin = 56),
  ],
  ['mix', (session) => session.kind === 'sled' && (session.kind = 'strength')],
  ['stations', everyItem((item) => item.exerciseId === 'row' && (item.exerciseId = 'bike'))],
  ['race_loads', everyItem((item) => item.exerciseId === 'sled_push' && (item.loadKg = 80))],
  ['simulations', (session) => session.raceShare === 1 && (session.raceShare = 0.75)],
  ['benchmarks', (session) => session.week === 1 && (session.kind = 'functional')],
  ['variety', (_, workout) => (workout.blocks = [])],
])('the %s rule catches a plan that breaks it', (rule, spoil) => {
  const plan = structuredClone(planWith());
  for (const session of plan.sessions) spoil(session, plan.workouts[session.workoutId]);
  expect(checkPlan(plan, trainee).map((problem) => problem.rule)).toContain(rule);
});
