import { describe, expect, it } from 'vitest';
import { kilometre, logOn, split } from '../../test/support/logs';
import { debrief } from './debrief';
import { reviewOf } from './review';
import { raceSegments, workSecOf } from './segments';

const TARGETS = raceSegments('open', 'men', 4680);
const ON_TARGET = TARGETS.map(workSecOf);
const withLaps = (laps) => ON_TARGET.map((sec, at) => (at % 2 ? sec : laps[at / 2]));

it('names the largest losses first, the roxzone among them', () => {
  const splits = ON_TARGET.map((sec, at) => sec + ({ 5: 70, 15: 50, 1: -10 }[at] ?? 0));
  expect(debrief(TARGETS, splits, 4680 + 110 + 20).losses).toEqual([
    { part: 'sled_pull', sec: 70 },
    { part: 'wall_ball', sec: 50 },
    { part: 'roxzone', sec: 20 },
  ]);
});

describe('runs', () => {
  it.each([
    ['going from 4:46 to 5:35 fade', [286, 293, 300, 307, 314, 321, 328, 335], true],
    [
      'that are even after a short first lap do not',
      [179, 310, 312, 309, 311, 310, 313, 310],
      false,
    ],
    ['that are even but for a penalty do not', [310, 310, 312, 309, 311, 310, 540, 310], false],
  ])('%s', (_, laps, faded) => {
    expect(debrief(TARGETS, withLaps(laps), 5000).faded).toBe(faded);
  });
});

it('holds part of a race against the same part of its targets, and leaves out stand-ins', () => {
  const half = (skiSec) =>
    logOn('2027-01-25', [
      kilometre(300),
      split('ski', skiSec, { distanceM: 500 }),
      kilometre(305),
      split('kb_goblet_squat', 90, { reps: 30, standsInFor: 'sled_push' }),
    ]);
  const { rows } = reviewOf(half(150), TARGETS, half(160));
  expect(rows.map(({ label }) => label)).toEqual(['Run 1', 'SkiErg', 'Run 2']);
  expect(rows[1]).toMatchObject({
    targetSec: Math.round(ON_TARGET[1] / 2),
    actualSec: 150,
    lastSec: 160,
  });
});
