import { describe, expect, test } from 'vitest';
import { smallLog } from '../../test/support/smallPlan';
import { benchmarkMoves } from './wrapUp';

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
