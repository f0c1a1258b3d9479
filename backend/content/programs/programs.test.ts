import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { daysBetween, shiftDay } from '@hyrox/domain/calendar/days';
import { programTemplateSchema } from '@hyrox/domain/model/program';
import { checkDraft } from '@hyrox/domain/program/checkDraft';
import { checkSeason } from '@hyrox/domain/program/checkPlan';
import { layOutSeason } from '@hyrox/domain/program/season/layOutSeason';
import { templateFaults } from '@hyrox/domain/program/templateFaults';
import { runMetres } from '@hyrox/domain/workout/estimate';
import { describe, expect, test } from 'vitest';
import {
  dumbbellKit,
  everyProgram,
  MONDAY,
  program,
  requestFor,
} from '../../test/support/seasonCases';
import { itemsIn, mainOf, stepUpShares, workoutFaults } from '../../test/support/seasonFaults';
import { builtInPrograms } from './catalogue';

const sessionsOf = (...args) =>
  layOutSeason(requestFor(...args)).sessions.filter(({ kind }) => kind !== 'race');
const inWeek = (sessions, week) => sessions.filter((session) => session.week === week);
const boutsMin = (sessions) =>
  itemsIn(sessions)
    .filter(({ exerciseId }) => exerciseId === 'run')
    .map(({ durationSec = 0 }) => durationSec / 60);

describe('the catalogue', () => {
  test('has every category, level, length and frequency, and each can be stored and offered', () => {
    const programs = builtInPrograms();
    expect(new Set(programs.map(({ id }) => id)).size).toBe(72);
    expect(programs.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['open-beginner-8w-3d', 'relay-advanced-16w-6d']),
    );
    for (const template of programs)
      expect(programTemplateSchema.parse(template).threads).toBeDefined();
    expect(programs.flatMap(templateFaults)).toEqual([]);
  });

  test('every program keeps every rule with a full gym and with one pair of dumbbells', () => {
    for (const request of everyProgram(2)) {
      const { sessions } = layOutSeason(request);
      const faults = [
        ...checkSeason(sessions, request),
        ...workoutFaults(sessions.slice(0, 12), request.trainee),
      ];
      expect(faults, request.template.id).toEqual([]);
      expect(Math.min(...stepUpShares(sessions)), request.template.id).toBeGreaterThanOrEqual(0.6);
    }
  }, 60_000);
});

describe('where the athlete starts', () => {
  test.each([
    [10, 30, 'open-beginner-12w-3d'],
    [10, 30, 'open-intermediate-12w-5d'],
    [25, 60, 'open-beginner-12w-3d'],
    [25, 60, 'open-intermediate-12w-4d'],
    [45, 90, 'open-intermediate-12w-4d'],
    [45, 90, 'open-advanced-12w-6d'],
  ])(
    '%i km a week, with a longest run of %i min, is where %s begins',
    (weeklyKm, longestRunMin, id) => {
      const request = requestFor(id, { weeklyKm, longestRunMin });
      const first = inWeek(layOutSeason(request).sessions, 1);
      const km =
        first.reduce((sum, session) => sum + runMetres(mainOf(session), request.trainee), 0) / 1000;
      expect(km).toBeGreaterThanOrEqual(0.6 * weeklyKm);
      expect(km).toBeLessThanOrEqual(Math.max(1.2 * weeklyKm, weeklyKm + 4));
      expect(Math.max(...boutsMin(first))).toBe(longestRunMin);
    },
  );

  test.each(['open-beginner-8w-3d', 'open-beginner-12w-4d', 'pro-advanced-16w-6d'])(
    'a non-runner on %s goes from run/walk to 15-25 minutes by week 8, with no trial',
    (id) => {
      const sessions = sessionsOf(id, { longestRunMin: 0 });
      const early = sessions.filter(({ week }) => week <= 8);
      expect(Math.max(...boutsMin(inWeek(sessions, 1)))).toBe(1);
      expect(Math.max(...boutsMin(early))).toBeGreaterThanOrEqual(15);
      expect(Math.max(...boutsMin(early))).toBeLessThanOrEqual(25);
      expect(itemsIn(early).filter(({ rpe = 0 }) => rpe > 7)).toEqual([]);
    },
  );

  test.each([40, 75, 160])('squats start from the athlete’s own %i kg for five', (loadKg) => {
    const oneRepMaxKg = loadKg * (1 + 5 / 30);
    const sessions = sessionsOf('open-intermediate-12w-4d', {
      lifts: [{ id: 'back_squat', loadKg, reps: 5 }],
    });
    const loads = itemsIn(sessions).flatMap((item) =>
      item.exerciseId === 'back_squat' ? item.loadKg : [],
    );
    expect(loads[0] / oneRepMaxKg).toBeGreaterThan(0.58);
    expect(loads[0] / oneRepMaxKg).toBeLessThan(0.82);
    expect(Math.max(...loads)).toBeGreaterThan(1.1 * loads[0]);
  });
});

describe('along the plan', () => {
  test('a lift with no weight gains reps in every loading week of sixteen', () => {
    const request = requestFor('open-intermediate-16w-4d', {
      kits: [{ ...dumbbellKit(0), equipment: ['running_space'] }],
    });
    const { sessions, weeks } = layOutSeason(request);
    const reps = weeks
      .filter(({ lighter, phase }) => !lighter && phase !== 'taper')
      .map(({ week }) => itemsIn(inWeek(sessions, week)).find(({ anchor }) => anchor).reps);
    expect(reps).toEqual([...new Set(reps)].sort((a, b) => a - b));
  });

  test('no time trial falls in the last twelve days, whatever the race’s date', () => {
    for (let days = 54; days < 90; days++) {
      const raceDate = shiftDay(MONDAY, days);
      const trials = sessionsOf('open-intermediate-12w-5d', {}, { raceDate }).filter(({ spec }) =>
        spec.family.startsWith('trial'),
      );
      expect(daysBetween(trials.at(-1).scheduledDate, raceDate)).toBeGreaterThan(12);
    }
  });

  test('a beginner’s ball and bag are never lighter than the lightest that are raced with', () => {
    const items = itemsIn(sessionsOf('open-beginner-12w-3d'));
    const lightestKg = (id) =>
      Math.min(...items.flatMap(({ exerciseId, loadKg }) => (exerciseId === id ? loadKg : [])));
    expect(['wall_ball', 'sandbag_lunge'].map(lightestKg)).toEqual([4, 10]);
  });
});

describe('the weak spot', () => {
  const EVEN = [330, 300, 330, 200, 330, 340, 330, 370, 330, 320, 330, 135, 330, 290, 330, 360];
  const withSlow = (index) => {
    const lastRaceSplitsSec = EVEN.map((sec, at) => (at === index ? sec + 120 : sec));
    return { lastRaceSplitsSec, lastRaceSec: 5500 };
  };
  const workOn = (sessions, isWork) =>
    sessions
      .flatMap(mainOf)
      .reduce(
        (sum, { items, rounds = 1 }) =>
          sum +
          rounds *
            items.filter(isWork).reduce((own, item) => own + (item.distanceM ?? item.reps ?? 0), 0),
        0,
      );

  test.each([
    ['open-intermediate-12w-4d', 90],
    ['open-beginner-12w-3d', 30],
    ['open-advanced-16w-6d', 60],
  ])(
    'a slow lunge in the last race gets 1.4 times the lunges of a slow SkiErg, on %s in %i min',
    (id, defaultDurationMin) => {
      const lunges = (answers) =>
        workOn(
          sessionsOf(id, { ...answers, defaultDurationMin }),
          ({ exerciseId }) => exerciseId === 'sandbag_lunge',
        );
      expect(lunges(withSlow(13)) / lunges(withSlow(1))).toBeGreaterThanOrEqual(1.4);
    },
  );

  test('named wall balls get 1.4 times the reps, and named running 1.4 times the quality running', () => {
    const [balls, running, ski] = ['wall_ball', 'run', 'ski'].map((part) =>
      sessionsOf('open-intermediate-12w-5d', {
        weakSpots: [part],
        weeklyKm: 35,
        longestRunMin: 60,
      }),
    );
    const isBall = ({ exerciseId }) => exerciseId === 'wall_ball';
    const quality = (sessions) =>
      workOn(
        sessions.filter(({ kind }) => kind === 'run_intervals'),
        ({ paceZone }) => paceZone !== 'easy',
      );
    expect(workOn(balls, isBall) / workOn(ski, isBall)).toBeGreaterThanOrEqual(1.4);
    expect(quality(running) / quality(ski)).toBeGreaterThanOrEqual(1.4);
  });
});

describe('race work', () => {
  const sessions = sessionsOf('open-intermediate-12w-4d', {
    fiveKmSec: 1500,
    lastRaceSec: 5400,
    goalSec: 5160,
  });
  const simulations = sessions.filter(({ kind }) => kind === 'simulation');

  test('race pace quickens week by week toward the goal’s', () => {
    const paces = sessions
      .filter(({ kind }) => kind === 'station_run')
      .map(
        (session) => itemsIn([session]).find(({ paceZone }) => paceZone === 'race').paceSecPerKm,
      );
    expect(paces).toEqual([...paces].sort((a, b) => b - a));
    expect(paces.at(-1)).toBeLessThan(paces[0] - 5);
  });

  test('simulations grow from a quarter, with a target for each part, and the last rehearses food and breaks', () => {
    expect(simulations.map(({ week, raceShare }) => [week, raceShare])).toEqual([
      [5, 0.25],
      [7, 0.5],
      [9, 1],
    ]);
    expect(itemsIn(simulations).every(({ targetSec }) => targetSec > 0)).toBe(true);
    const [race] = mainOf(simulations[2]);
    expect(race.note).toMatch(/race-day meal.*drink/);
    expect(race.items.at(-1).breaks.reduce((sum, reps) => sum + reps)).toBe(100);
  });

  test('the sled passes race load, and without one the plan names the week for a gym visit', () => {
    const sleds = itemsIn(sessions).flatMap((item) =>
      item.exerciseId === 'sled_push' ? item.loadKg : [],
    );
    expect(Math.max(...sleds) / 102).toBeGreaterThanOrEqual(1.1);
    expect(Math.max(...sleds) / 102).toBeLessThanOrEqual(1.3);
    const { notices } = layOutSeason(
      requestFor('open-intermediate-12w-4d', { kits: [dumbbellKit(10)] }),
    );
    expect(notices).toContainEqual(expect.stringContaining('One gym visit by week 7'));
  });

  test('“Why this plan” gives each thread’s first and top step, and the answer behind it', () => {
    const answers = {
      lifts: [{ id: 'back_squat', loadKg: 75, reps: 5 }],
      weeklyKm: 25,
      longestRunMin: 45,
    };
    const { threads } = layOutSeason(requestFor('open-intermediate-12w-4d', answers));
    const line = (id) => threads.find((thread) => thread.id === id);
    expect(line('squat').summary).toMatch(/^4 × \d+ at 60 kg → 4 × \d at 77.5 kg$/);
    expect(line('long').summary).toMatch(/^45 min → [78]\d min$/);
    expect(line('long').shapedBy).toContain('your longest run of 45 min');
  });
});

describe('a program that an editor wrote out', () => {
  const written = (id) => ({ ...program(id), threads: undefined });

  test('is laid out session by session, within the limits, on any number of days', () => {
    const template = written('open-intermediate-12w-4d');
    expect(checkDraft(template)).toEqual([]);
    for (const trainingDays of [
      [1, 3, 5, 6],
      [2, 6],
      [1, 2, 3, 4, 5, 6, 7],
    ]) {
      const request = requestFor(template.id, { kits: [FULL_GYM] }, { template, trainingDays });
      const { sessions } = layOutSeason(request);
      expect(inWeek(sessions, 2)).toHaveLength(trainingDays.length);
      expect(inWeek(sessions, 2).map(({ spec }) => spec.family)).toContain('station-run');
      expect(checkSeason(sessions, { ...request, today: '2027-01-12' })).toEqual([]);
    }
  });

  test('is told of what the scheduler would have to soften', () => {
    const template = written('open-beginner-8w-4d');
    const [lifts] = template.sessions.filter(({ workoutSpec }) => workoutSpec.kind === 'strength');
    const sessions = template.sessions.map((session) => ({
      ...session,
      workoutSpec: lifts.workoutSpec,
    }));
    const rules = checkDraft({ ...template, sessions }).map(({ rule }) => rule);
    expect(new Set(rules)).toEqual(new Set(['taper', 'fresh_legs', 'hard_sessions']));
  });

  test('with an unknown lift in its threads is never offered', () => {
    const { threads, ...rest } = program('open-beginner-8w-3d');
    const broken = {
      ...rest,
      threads: { ...threads, squat: { ...threads.squat, exerciseId: 'sqaut' } },
    };
    expect(templateFaults(broken)).toEqual(['Threads: There is no exercise "sqaut".']);
  });
});
