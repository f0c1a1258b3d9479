import { describe, expect, it } from 'vitest';
import { RUNNER } from '../../test/support/logs';
import { workoutLogSchema } from '../model/log';
import { totalSecOf } from '../pacing/segments';
import { afterRace, raceLog, readSplitsSec } from './raceResult';
import { raceTargets } from './raceTargets';
import { weakestStations } from './weakStations';

const OPEN = { raceCategory: 'open', sex: 'women' };
// The means of Open women who finish in 1:32:28. They sum to 1:25:05.
const EVEN = [324, 313, 324, 168, 341, 347, 344, 386, 353, 326, 347, 138, 348, 300, 376, 370];
const SLOW_SKI_AND_CARRY = EVEN.with(1, 393).with(11, 238);

describe('the weakest stations', () => {
  it('are none without a goal or a last race', () => {
    expect(weakestStations(RUNNER, OPEN)).toEqual([]);
    expect(raceTargets(RUNNER, OPEN)).toBeUndefined();
  });

  it('are those furthest behind the field, not the longest', () => {
    const trainee = { ...RUNNER, lastRaceSplitsSec: SLOW_SKI_AND_CARRY };
    expect(weakestStations(trainee, OPEN)).toEqual(['farmers_carry', 'ski']);
  });

  it('are judged in the division that was raced', () => {
    const trainee = { ...RUNNER, lastRaceSplitsSec: SLOW_SKI_AND_CARRY, lastRaceDivision: OPEN };
    expect(weakestStations(trainee, { raceCategory: 'doubles', sex: 'mixed' }).sort()).toEqual([
      'farmers_carry',
      'ski',
    ]);
  });

  it('with only a goal, are where the field gains most, until training shows otherwise', () => {
    const trainee = { ...RUNNER, goalSec: 5400 };
    expect(weakestStations(trainee, OPEN).sort()).toEqual(['burpee_broad_jump', 'wall_ball']);
    expect(weakestStations({ ...trainee, timeFactors: { row: 1.2 } }, OPEN)[0]).toBe('row');
  });
});

describe('race targets', () => {
  const work = (segment) => segment.targetSec - segment.transitionSec;

  it('sum to the goal', () => {
    expect(
      totalSecOf(raceTargets({ ...RUNNER, goalSec: 5281, lastRaceSplitsSec: EVEN }, OPEN)),
    ).toBe(5281);
  });

  it('do not ask a doubles time of an athlete who now races alone', () => {
    // Doubles women who finish in 1:17:38 run 2,612 s, as do Open women who finish in about 1:27:10.
    const lastRaceSplitsSec = [
      309, 276, 309, 101, 325, 228, 326, 216, 333, 299, 329, 103, 330, 198, 351, 233,
    ];
    const lastRaceDivision = { raceCategory: 'doubles', sex: 'women' };
    const targets = raceTargets({ ...RUNNER, lastRaceSplitsSec, lastRaceDivision }, OPEN);
    expect(Math.abs(totalSecOf(targets) - 5230)).toBeLessThan(30);
  });

  it('without a goal, ask for no slower time anywhere and close about half of a weakness', () => {
    const targets = raceTargets({ ...RUNNER, lastRaceSplitsSec: SLOW_SKI_AND_CARRY }, OPEN).map(
      work,
    );
    targets.forEach((sec, index) => expect(sec).toBeLessThanOrEqual(SLOW_SKI_AND_CARRY[index] + 1));
    expect(Math.abs(targets[11] - (238 + 142) / 2)).toBeLessThanOrEqual(2);
  });
});

describe('a race result', () => {
  const session = { id: 'race', workoutId: 'workout', scheduledDate: '2027-03-06' };
  const origin = { userId: 'me', now: '2027-03-08T18:00:00.000Z', newId: () => 'log' };
  const logOf = (entry, division = OPEN) =>
    workoutLogSchema.parse(raceLog(entry, session, { id: 'plan', division }, '2027-03-08', origin));

  it('entered two days late is a log of race day', () => {
    const log = logOf({ finishSec: 5548, splitsSec: EVEN });
    expect(log).toMatchObject({
      localDate: '2027-03-06',
      activeSec: 5548,
      totalDistanceM: 10_480,
      sessionId: 'race',
    });
    expect(log.splits[3]).toMatchObject({ exerciseId: 'sled_push', elapsedSec: 168, loadKg: 102 });
  });

  it('of a relay keeps the team’s time, and a quarter as training', () => {
    expect(logOf({ finishSec: 4800 }, { ...OPEN, raceCategory: 'relay' })).toMatchObject({
      activeSec: 1200,
      scores: [{ timeSec: 4800 }],
      splits: [],
    });
  });

  it('is refused when its splits and finish time disagree', () => {
    expect(() => logOf({ finishSec: 4800, splitsSec: EVEN })).toThrow('1:25:05, more than');
    expect(() => logOf({ finishSec: 9000, splitsSec: EVEN })).toThrow('far short');
  });

  it('takes all 16 splits or none, and names the one that is missing', () => {
    expect(readSplitsSec(['', ' '])).toBeUndefined();
    expect(readSplitsSec(Array(16).fill('00:05:24'))).toEqual(Array(16).fill(324));
    expect(() => readSplitsSec(Array(16).fill('5.24').with(5, ''))).toThrow('Sled pull');
  });

  it('keeps its splits for the next plan, and drops only a goal that was met', () => {
    const entry = { finishSec: 5548, splitsSec: EVEN };
    expect(afterRace({ goalSec: 5600 }, entry, OPEN)).toEqual({
      lastRaceSplitsSec: EVEN,
      lastRaceDivision: OPEN,
    });
    expect(afterRace({ goalSec: 5400 }, entry, OPEN).goalSec).toBe(5400);
    expect(afterRace({ goalSec: 5600 }, entry, { ...OPEN, raceCategory: 'relay' }).goalSec).toBe(
      5600,
    );
  });
});
