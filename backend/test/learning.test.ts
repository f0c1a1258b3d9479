import { shiftDay } from '@hyrox/domain/calendar/days';
import { describe, expect, it } from 'vitest';
import { logOn, split } from '../../domain/test/support/logs';
import { originOn } from '../../domain/test/support/livedPlan';
import { answerTo } from '../src/cli/previewAnswers';
import { requestOf } from '../src/cli/previewRequest';
import { isWellDosed, judgedSets, simulatedSeason } from './support/simulatedSeason';

const START = '2027-01-11';
const WEEK_4 = shiftDay(START, 21);
const athlete = {
  level: 'intermediate',
  sex: 'women',
  equipment: [
    'running_space',
    'barbell',
    'sled',
    'ski_erg',
    'rower',
    'kettlebell',
    'wall_ball',
    'sandbag',
  ],
  fiveKmSec: 1500,
  lifts: { back_squat: { loadKg: 75, reps: 5 } },
};
const ask = async (request) => answerTo(requestOf(JSON.stringify(request)), originOn(START));
const planWith = async (logs?) =>
  (
    await ask({
      ask: 'plan',
      athlete,
      templateId: 'open-intermediate-12w-4d',
      startDate: START,
      raceDate: '2027-04-03',
      ...(logs && { logs, today: WEEK_4 }),
    })
  ).sessions;

const mainOf = ({ workout }) => workout.blocks.filter(({ role }) => role === 'main');
const isSquat = ({ exerciseId }) => exerciseId === 'back_squat';
const squatKgInWeek5 = async (logs) =>
  (await planWith(logs))
    .filter(({ week }) => week === 5)
    .flatMap(mainOf)
    .flatMap(({ items }) => items)
    .find(isSquat).loadKg;

/** Three weeks of logs in the API's own fields, with the squat's sets changed. */
async function threeWeeks(change) {
  const sessions = (await planWith()).filter(({ week }) => week <= 3);
  return sessions.map((session) =>
    logOn(
      session.scheduledDate,
      mainOf(session).flatMap(({ rounds, items }) =>
        items.filter(isSquat).flatMap(({ reps, loadKg }) =>
          Array.from({ length: rounds }, (_, set) =>
            split('back_squat', 30, {
              round: set + 1,
              reps,
              loadKg,
              ...change({ reps, loadKg, set, ...session }),
            }),
          ),
        ),
      ),
    ),
  );
}

describe('through preview, after three weeks', () => {
  it.each([
    ['with reps left given', [{ repsLeft: 2 }, { repsLeft: 0 }]],
    ['with no word on reps left', [{}, {}]],
  ])('week 5 squats follow what was lifted, %s', async (_, [made, failed]) => {
    const [heavier, planned, missed] = await Promise.all(
      [
        ({ loadKg }) => ({ loadKg: loadKg + 10, ...made }),
        () => made,
        ({ reps }) => ({ reps: reps - 2, ...failed }),
      ].map(async (change) => squatKgInWeek5(await threeWeeks(change))),
    );
    expect(heavier - planned).toBeGreaterThanOrEqual(7.5);
    expect(planned - missed).toBeGreaterThanOrEqual(5);
  });

  it('one set mistyped as 290 kg moves nothing', async () => {
    const slip = await threeWeeks(({ week, set }) =>
      week === 3 && set === 1 ? { loadKg: 290 } : {},
    );
    expect(await squatKgInWeek5(slip)).toBe(await squatKgInWeek5(await threeWeeks(() => ({}))));
  });

  it('a quick 5 km outside the plan moves the paces and the forecast', async () => {
    const run = [
      logOn(shiftDay(START, -2), [split('run', 1380, { distanceM: 5000 })], { activeSec: 1380 }),
    ];
    const easyPace = async (logs) =>
      (await planWith(logs))
        .filter(({ week }) => week === 5)
        .flatMap(mainOf)
        .flatMap(({ items }) => items)
        .find(({ paceZone, paceSecPerKm }) => paceZone === 'easy' && paceSecPerKm).paceSecPerKm;
    const todaySec = async (logs) =>
      (await ask({ ask: 'forecast', athlete, raceCategory: 'open', weeks: 9, today: WEEK_4, logs }))
        .forecast.todaySec;
    expect((await easyPace([])) - (await easyPace(run))).toBeGreaterThan(20);
    expect((await todaySec([])) - (await todaySec(run))).toBeGreaterThan(180);
  });
});

it('finds the strength of athletes who never stated it, within the coaching limits', () => {
  const seasons = [101, 102, 103].map(simulatedSeason);
  const sets = judgedSets(seasons);
  expect(sets.filter(isWellDosed).length / sets.length).toBeGreaterThan(0.75);
  expect(seasons.flatMap(({ problems }) => problems)).toEqual([]);
});
