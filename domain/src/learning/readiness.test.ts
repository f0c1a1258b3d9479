import { describe, expect, it } from 'vitest';
import { kilometre, logOn, RUNNER, split } from '../../test/support/logs';
import { finishEstimate } from './finishEstimate';
import { readinessOf } from './readiness';
import { basisOf, rehearsalText } from './readinessText';

const OPEN = { raceCategory: 'open', sex: 'women' };
const push = (distanceM, loadKg) => split('sled_push', 60, { distanceM, loadKg });
const partOf = (part, logs, division = OPEN) =>
  readinessOf(logs, division, 'women').find((one) => one.part === part);

describe('readiness', () => {
  it('is the best single session, never a sum of sessions', () => {
    const logs = [
      logOn('2027-01-11', [push(25, 102)]),
      logOn('2027-01-04', [push(20, 80), push(20, 80)]),
    ];
    const sled = partOf('sled_push', logs);
    expect(sled.share).toBeCloseTo(0.8 * (80 / 102));
    expect(rehearsalText(sled, 'metric')).toBe(
      'Best: 40 m at 80 kg on 4 Jan (80% of the distance, 78% of the load).',
    );
  });

  it('does not add a heavy few metres to a light many', () => {
    expect(partOf('sled_push', [logOn('2027-01-04', [push(10, 102), push(50, 51)])]).share).toBe(
      0.5,
    );
  });

  it('takes a 35 lb bell as the 16 kg race load', () => {
    const carry = split('farmers_carry', 140, { distanceM: 200, loadKg: 15.876 });
    expect(partOf('farmers_carry', [logOn('2027-01-04', [carry])]).share).toBe(1);
  });

  it('counts no stand-in, and says so', () => {
    const logs = [
      logOn('2027-01-04', [split('row', 300, { distanceM: 1000, standsInFor: 'ski' })]),
    ];
    expect(partOf('ski', logs)).toMatchObject({ share: 0, standInsOnly: true });
    expect(partOf('sled_pull', logs)).toMatchObject({ share: 0, standInsOnly: false });
  });

  it('counts a treadmill as running, but not the warm-up', () => {
    const splits = [
      kilometre(400, { role: 'warmup' }),
      kilometre(700, { exerciseId: 'treadmill_run', distanceM: 2000 }),
    ];
    expect(partOf('run', [logOn('2027-01-04', splits)]).share).toBe(0.25);
  });

  it('asks half of each station in doubles, and two legs in a relay', () => {
    const doubles = { raceCategory: 'doubles', sex: 'mixed' };
    expect(partOf('wall_ball', [], doubles)).toMatchObject({ amount: 50, loadKg: 6 });
    const relay = { raceCategory: 'relay', sex: 'mixed', relayLegs: ['ski', 'sled_push'] };
    expect(
      readinessOf([], relay, 'women').map(({ part, amount, loadKg }) => [part, amount, loadKg]),
    ).toEqual([
      ['run', 2000, undefined],
      ['ski', 1000, undefined],
      ['sled_push', 50, 102],
    ]);
  });
});

describe('the finish estimate', () => {
  // Open women who finish in 1:32:28: exercise, work, race load and mean seconds. Runs average 345 s.
  const FINISH_SEC = 5548;
  const STATIONS = [
    ['ski', 1000, undefined, 313],
    ['sled_push', 50, 102, 168],
    ['sled_pull', 50, 78, 347],
    ['burpee_broad_jump', 80, undefined, 386],
    ['row', 1000, undefined, 326],
    ['farmers_carry', 200, 16, 138],
    ['sandbag_lunge', 100, 10, 300],
    ['wall_ball', 100, 4, 370],
  ];
  const simulation = (day, share, change = (one) => one) =>
    logOn(
      day,
      STATIONS.flatMap(([id, amount, loadKg, sec]) => [
        kilometre(345 * share, { distanceM: 1000 * share, paceZone: 'race' }),
        split(id, (sec + 28) * share, {
          [id === 'wall_ball' ? 'reps' : 'distanceM']: Math.round(amount * share),
          loadKg,
        }),
      ]).map(change),
      { kind: 'simulation' },
    );
  const estimate = (logs, division = OPEN) => finishEstimate(logs, RUNNER, division);
  const middle = ({ lowSec, highSec }) => (lowSec + highSec) / 2;
  const width = ({ lowSec, highSec }) => highSec - lowSec;
  const full = estimate([simulation('2027-01-04', 1)]);

  it('after a full simulation, is a tight range around what such athletes really run', () => {
    expect(Math.abs(middle(full) - FINISH_SEC)).toBeLessThan(60);
    expect(width(full)).toBeLessThanOrEqual(8 * 60);
    expect(full.assumed).toEqual([]);
  });

  it('after a half at the same speed, is slower and wider', () => {
    const half = estimate([simulation('2027-01-04', 0.5)]);
    // Twice the work takes 2 ** 0.06, or 4%, longer than twice the time.
    expect(middle(half) / middle(full)).toBeCloseTo(1.04, 1);
    expect(middle(half)).toBeGreaterThan(middle(full));
    expect(width(half)).toBeGreaterThan(1.5 * width(full));
  });

  it('scales a light sled up, takes stand-ins from the field, and says both', () => {
    const homeMade = (one) =>
      ({
        sled_push: { ...one, loadKg: 80 },
        ski: { ...one, exerciseId: 'row', elapsedSec: 200, standsInFor: 'ski' },
      })[one.exerciseId] ?? one;
    const mixed = estimate([simulation('2027-01-04', 1, homeMade)]);
    expect(middle(mixed)).toBeGreaterThanOrEqual(middle(full));
    expect(basisOf(mixed)).toContain('Done lighter and scaled up to race load: Sled push.');
    expect(basisOf(mixed)).toContain('Taken from finishers of your speed: SkiErg.');
  });

  it.each([
    ['both partners’ work', 1, 1],
    ['one partner’s half', 0.5, 1],
    ['both halves of a pair who are far quicker than their level', 1, 0.7],
  ])('reads a doubles Lap over %s', (_, lapped, pace) => {
    // Doubles women who finish in 1:22:30.
    const teamSec = {
      ski: 282,
      sled_push: 105,
      sled_pull: 243,
      burpee_broad_jump: 235,
      row: 306,
      farmers_carry: 108,
      sandbag_lunge: 212,
      wall_ball: 244,
    };
    const halved = (one) =>
      one.exerciseId === 'run'
        ? { ...one, elapsedSec: 348 * pace }
        : {
            ...one,
            elapsedSec: (teamSec[one.exerciseId] + 28) * lapped * pace,
            inTurns: true,
            reps: one.reps && 50,
            distanceM: one.distanceM && one.distanceM / 2,
          };
    const doubles = estimate([simulation('2027-01-04', 1, halved)], {
      ...OPEN,
      raceCategory: 'doubles',
    });
    expect(Math.abs(middle(doubles) / (4950 * pace) - 1)).toBeLessThan(0.02);
    expect(estimate([simulation('2027-01-04', 1, halved)])).toBeUndefined();
    if (pace === 1) expect(doubles.assumed).toEqual([]);
  });

  it('follows the latest simulation, unless that is a short one in the taper', () => {
    expect(estimate([simulation('2027-02-01', 1), simulation('2027-01-04', 1)]).day).toBe(
      '2027-02-01',
    );
    expect(estimate([simulation('2027-02-01', 0.25), simulation('2027-01-04', 1)]).day).toBe(
      '2027-01-04',
    );
  });

  it('is withheld without a simulation, without real running, after one lap, and for a relay', () => {
    const whole = simulation('2027-01-04', 1);
    const indoors = (one) =>
      one.exerciseId === 'run' ? { ...one, exerciseId: 'bike', standsInFor: 'run' } : one;
    expect(estimate([{ ...whole, kind: 'station_run' }])).toBeUndefined();
    expect(estimate([simulation('2027-01-04', 1, indoors)])).toBeUndefined();
    expect(estimate([{ ...whole, splits: whole.splits.slice(0, 1) }])).toBeUndefined();
    expect(estimate([whole], { ...OPEN, raceCategory: 'relay' })).toBeUndefined();
  });
});
