import { describe, expect, test } from 'vitest';
import { smallLog, smallPlan, trained, TRAINEE } from '../../test/support/smallPlan';
import { benchmarkMoves, planTotals } from './wrapUp';

const resultOf = (timeSec) => ({
  kind: 'race',
  scores: [{ blockOrder: 0, format: 'for_time', timeSec }],
});

test('totals add the logs, and the planned work of sessions marked done by hand', () => {
  const { plan, logs } = trained(smallPlan(), {
    mon1: { activeSec: 2000, totalDistanceM: 6000 },
    sat1: null,
    wed2: { activeSec: 1000, totalDistanceM: 100 },
    race: { ...resultOf(5400), activeSec: 5400, totalDistanceM: 10480 },
  });
  expect(planTotals(plan, logs, TRAINEE)).toEqual({
    ...{ doneCount: 4, sessionCount: 15, percent: 26, unloggedCount: 1, raceSec: 5400 },
    activeSec: 2000 + 3600 + 1000 + 5400,
    distanceM: 6000 + 5000 + 100 + 10480,
  });
});

test('a relay’s race time is the team’s, while a quarter of it counts as training', () => {
  const { plan, logs } = trained(smallPlan(), { race: { ...resultOf(4800), activeSec: 1200 } });
  expect(planTotals(plan, logs, TRAINEE)).toMatchObject({ raceSec: 4800, activeSec: 1200 });
});

describe('benchmarks', () => {
  const split = (exerciseId, distanceM, elapsedSec, more = {}) => ({
    blockOrder: 1,
    round: 1,
    itemIndex: 0,
    exerciseId,
    distanceM,
    elapsedSec,
    ...more,
  });
  const log = (month, splits, more = {}) =>
    smallLog({ startedAt: `2027-0${month}-01T09:00:00.000Z`, splits, ...more });
  const shown = (logs) =>
    benchmarkMoves(logs).map(({ label, firstSec, lastSec }) => [label, firstSec, lastSec]);

  test('the first trial is set against the latest, without its warm-up or easy running', () => {
    const around = [
      split('run', 800, 300, { blockOrder: 0, role: 'warmup' }),
      split('run', 2000, 700, { blockOrder: 2, paceZone: 'easy' }),
    ];
    const logs = [
      [5, 1580],
      [3, 1650],
      [4, 1500],
    ].map(([month, sec]) => log(month, [...around, split('run', 5000, sec)]));
    expect(shown(logs)).toEqual([['Run, 5 km', 1650, 1580]]);
  });

  test('efforts with rest between them count singly, and a For Time as one', () => {
    const efforts = [split('ski', 1000, 280), split('row', 1000, 270)];
    expect(shown([log(3, efforts)]).map(([, sec]) => sec)).toEqual([280, 270]);
    const oneGo = {
      title: 'Fitness test',
      scores: [{ blockOrder: 1, format: 'for_time', timeSec: 550 }],
    };
    expect(shown([log(3, efforts, oneGo)])).toEqual([['Fitness test', 550, undefined]]);
  });

  test('different work is never compared, and work that the clock ended is no test', () => {
    const logs = [
      log(3, [split('ski', 1000, 280)]),
      log(4, [split('row', 1000, 250, { standsInFor: 'ski' })]),
      log(5, [split('ski', 1000, 200, { byClock: true })]),
    ];
    expect(shown(logs).map(([, ...times]) => times)).toEqual([
      [280, undefined],
      [250, undefined],
    ]);
  });
});
