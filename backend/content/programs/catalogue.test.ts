import { seededRandom } from '@hyrox/domain/generator/random';
import { programTemplateSchema } from '@hyrox/domain/model/program';
import { SEXES } from '@hyrox/domain/model/vocabulary';
import { schedulePlan } from '@hyrox/domain/plan/schedule';
import { summariseWeeks } from '@hyrox/domain/plan/weekSummary';
import { checkDraft } from '@hyrox/domain/program/checkDraft';
import { checkPlan } from '@hyrox/domain/program/checkPlan';
import { runMetres } from '@hyrox/domain/workout/estimate';
import { expect, test } from 'vitest';
import { KITS, ORIGIN, plainRequest, seededRequest } from '../../test/support/planCases';
import { lifeFaults, workoutFaults } from '../../test/support/planFaults';
import { builtInPrograms } from './catalogue';

const programs = builtInPrograms();

function itemsOf(id, division, wanted) {
  const plan = schedulePlan(plainRequest(id, { division }), ORIGIN);
  return plan.sessions
    .filter(wanted)
    .flatMap(({ workoutId }) =>
      plan.workouts[workoutId].blocks
        .filter(({ role }) => role === 'main')
        .flatMap(({ items }) => items),
    );
}
const heaviest = (items, id) =>
  Math.max(...items.filter((item) => item.exerciseId === id).map((item) => item.loadKg));

test('72 valid programs cover every filter, from at least 40 families', () => {
  const days = { beginner: [3, 4], intermediate: [4, 5], advanced: [5, 6] };
  const ids = ['open', 'pro', 'doubles', 'relay'].flatMap((category) =>
    Object.entries(days).flatMap(([level, counts]) =>
      [8, 12, 16].flatMap((weeks) =>
        counts.map((count) => `${category}-${level}-${weeks}w-${count}d`),
      ),
    ),
  );
  expect(programs.map((each) => programTemplateSchema.parse(each).id)).toEqual(ids);
  expect(
    new Set(
      programs.flatMap(({ sessions }) => sessions.map(({ workoutSpec }) => workoutSpec.family)),
    ).size,
  ).toBeGreaterThanOrEqual(40);
});

test('every program passes the coaching rules as written, and as scheduled', () => {
  const problems = programs.flatMap((template) => {
    const request = plainRequest(template.id);
    const plan = schedulePlan(request, ORIGIN);
    return [
      ...checkDraft(template, plan.enrollment, request.trainee, ORIGIN),
      ...checkPlan(plan, request.trainee),
    ].map(({ message }) => `${template.id}: ${message}`);
  });
  expect(problems).toEqual([]);
});

test('seeded athletes, dates and days break no rule', () => {
  const problems = Array.from({ length: 144 }, (_, seed) => {
    const request = seededRequest(seed, programs[seed % programs.length]);
    return checkPlan(schedulePlan(request, ORIGIN), request.trainee).map(
      ({ message }) => `${seed}: ${message}`,
    );
  });
  expect(problems.flat()).toEqual([]);
});

test('ten-minute sessions break no rule, even in the shortest beginner weeks', () => {
  const problems = programs
    .filter(({ sessionsPerWeek }) => sessionsPerWeek <= 4)
    .flatMap((template, seed) => {
      const request = seededRequest(seed, template, { startOffset: seed % 7, days: 38 + seed });
      const trainee = { ...request.trainee, defaultDurationMin: 10, kits: [KITS.fullGym()] };
      return checkPlan(schedulePlan({ ...request, trainee }, ORIGIN), trainee).map(
        ({ message }) => `${seed}: ${message}`,
      );
    });
  expect(problems).toEqual([]);
});

test('every program peaks within the guide for its level, in minutes and kilometres', () => {
  const guide = {
    beginner: [180, 270, 15, 25],
    intermediate: [270, 390, 25, 45],
    advanced: [390, 540, 40, 65],
  };
  const outside = programs.flatMap(({ id, level, raceCategory }) =>
    SEXES.flatMap((sex) => {
      const trainee = { ...plainRequest(id).trainee, sex };
      const plan = schedulePlan(
        plainRequest(id, { trainee, division: { raceCategory, sex } }),
        ORIGIN,
      );
      const weeks = summariseWeeks(plan);
      const blocksOf = ({ asked }) =>
        asked.flatMap(({ workoutId }) => plan.workouts[workoutId].blocks);
      const min = Math.max(...weeks.map(({ plannedMin }) => plannedMin));
      const km = Math.max(...weeks.map((week) => runMetres(blocksOf(week), trainee))) / 1000;
      const [leastMin, mostMin, leastKm, mostKm] = guide[level];
      return min < leastMin || min > mostMin || km < leastKm || km > mostKm
        ? `${id}, ${sex}: ${min} min, ${km} km`
        : [];
    }),
  );
  expect(outside).toEqual([]);
});

test('every session can be done with the kit at hand', () => {
  const random = seededRandom(7);
  const kits = Object.values(KITS);
  const faults = programs.flatMap((template, index) => {
    const request = seededRequest(index, template);
    const trainee = {
      ...request.trainee,
      kits: [kits[index % kits.length](random)],
      weekdayKits: [],
    };
    return workoutFaults(schedulePlan({ ...request, trainee }, ORIGIN), trainee);
  });
  expect(faults).toEqual([]);
});

test('time off and changed dates keep the upper limits and all history', () => {
  expect(
    programs.flatMap((template, seed) =>
      lifeFaults(seed, seededRequest(seed, template)).map((fault) => `${seed}: ${fault}`),
    ),
  ).toEqual([]);
});

test('Pro men rehearse at 202 kg, and Pro beginners pass Open loads and hear of the gap', () => {
  const division = { raceCategory: 'pro', sex: 'men' };
  const simulation = ({ kind }) => kind === 'simulation';
  expect(heaviest(itemsOf('pro-advanced-12w-6d', division, simulation), 'sled_push')).toBe(202);
  expect(heaviest(itemsOf('pro-beginner-12w-3d', division, simulation), 'sled_push')).toBe(160);
  expect(
    schedulePlan(
      plainRequest('pro-beginner-12w-3d', { division }),
      ORIGIN,
    ).enrollment.notices.join(),
  ).toContain('80% of Pro loads');
});

test('doubles runs all 8 km with half of each station, and has a version for training alone', () => {
  const division = { raceCategory: 'doubles', sex: 'mixed' };
  const items = itemsOf(
    'doubles-intermediate-12w-4d',
    division,
    ({ raceShare }) => raceShare === 1,
  );
  expect(
    items.filter(({ exerciseId }) => exerciseId === 'run').map(({ distanceM }) => distanceM),
  ).toEqual(Array(8).fill(1000));
  expect(items.at(-1)).toMatchObject({ exerciseId: 'wall_ball', reps: 50, loadKg: 6 });
  const text = (trainsAlone) =>
    JSON.stringify(
      schedulePlan(
        plainRequest('doubles-intermediate-12w-4d', { division: { ...division, trainsAlone } }),
        ORIGIN,
      ).workouts,
    );
  expect(text(false)).toContain('Your partner pushes during your rest');
  expect(text(true)).not.toContain('Your partner pushes during your rest');
});

test('relay trains and races the two chosen legs', () => {
  const division = { raceCategory: 'relay', sex: 'women', relayLegs: ['row', 'sled_push'] };
  const legs = itemsOf(
    'relay-advanced-12w-5d',
    division,
    ({ kind, spec }) => kind === 'race' || spec.family === 'relay-legs',
  );
  expect(new Set(legs.map(({ exerciseId }) => exerciseId))).toEqual(
    new Set(['run', 'sled_push', 'row']),
  );
});
