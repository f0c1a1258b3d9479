import { describe, expect, it } from 'vitest';
import { kilometre, logOn, RUNNER, split } from '../../test/support/logs';
import { itemSec } from '../workout/estimate';
import { paceOfferFrom, withFiveKmSec } from './paceOffer';
import { tunedTimeFactors } from './timeFactors';

const learn = (splits, fields = {}, division = undefined) =>
  tunedTimeFactors(RUNNER, logOn('2027-01-04', splits, fields), division);
// A middle Open woman takes 3.7 s a rep, so 20 usually take 74 s.
const balls = (sec, fields = {}) => split('wall_ball', sec, { reps: 20, loadKg: 4, ...fields });

describe('learning an athlete’s speeds', () => {
  it('moves 40% of the way to the session’s middle split', () => {
    expect(learn([balls(90), balls(111), balls(140)])).toEqual({ wall_ball: 1.2 });
  });

  it('brings the estimate within 3% of their real time in five sessions', () => {
    let trainee = RUNNER;
    for (let session = 0; session < 5; session++)
      trainee = {
        ...trainee,
        timeFactors: tunedTimeFactors(trainee, logOn('2027-01-04', [balls(100)])),
      };
    expect(itemSec({ exerciseId: 'wall_ball', reps: 20, loadKg: 4 }, trainee)).toBeGreaterThan(97);
    expect(trainee.timeFactors.wall_ball).toBeLessThanOrEqual(100 / 74);
  });

  it.each([
    ['a stand-in', split('row', 400, { distanceM: 1000, standsInFor: 'ski' })],
    ['a split that the clock ended', balls(60, { byClock: true })],
    ['a warm-up', balls(100, { role: 'warmup' })],
    ['a double tap', balls(2)],
    ['a forgotten Lap', balls(900)],
    ['a split without an amount', balls(60, { reps: undefined })],
    ['an unknown exercise', split('from_a_newer_release', 60, { reps: 10 })],
    ['an easy run', kilometre(470, { paceZone: 'easy' })],
    ['a long jog without a zone', kilometre(2100, { distanceM: 5000 })],
  ])('learns nothing from %s', (_, one) => {
    expect(learn([one])).toEqual({});
  });

  it('does not take a lighter sled for a faster athlete', () => {
    // 25 m at 3.4 s/m, times (80 / 102) ** 0.8.
    expect(learn([split('sled_push', 70, { distanceM: 25, loadKg: 80 })])).toEqual({
      sled_push: 1,
    });
  });

  it('holds a run against the pace of its own zone', () => {
    expect(learn([kilometre(291, { paceZone: 'interval' })])).toEqual({ run: 1 });
    expect(learn([kilometre(348, { paceZone: 'threshold' })])).toEqual({ run: 1.04 });
  });

  it('holds a machine test against the fastest zone, and gives it more weight', () => {
    // 1 km at 0.326 s/m × 0.94 is 306 s; 276 s is 10% faster.
    expect(learn([split('row', 276, { distanceM: 1000 })], { kind: 'benchmark' })).toEqual({
      row: 0.93,
    });
  });

  it('ignores stations taken in turns with a partner', () => {
    expect(
      learn([balls(130)], { kind: 'simulation' }, { raceCategory: 'doubles', sex: 'women' }),
    ).toEqual({});
  });
});

describe('an offer of new paces', () => {
  const offer = (sec, distanceM, kind, trainee = RUNNER, fields = {}) =>
    paceOfferFrom(
      logOn('2027-01-04', [kilometre(sec, { distanceM, ...fields })], { kind }),
      trainee,
    )?.fiveKmSec;

  it('follows a time trial, faster or slower', () => {
    expect(offer(1440, 5000, 'benchmark')).toBe(1440);
    expect(offer(1590, 5000, 'benchmark')).toBe(1590);
  });

  it('does not follow a trial that was made easier', () => {
    expect(offer(1590, 5000, 'benchmark', RUNNER, { paceZone: 'threshold' })).toBeUndefined();
  });

  it('turns a 3 km trial into a 5 km time', () => {
    // 14:00 × (5 / 3) ** 1.06
    expect(offer(840, 3000, 'benchmark')).toBe(1444);
  });

  it('follows any other run only when it is 5 km or more, and faster', () => {
    expect(offer(1440, 5000, 'endurance')).toBe(1440);
    expect(offer(1800, 5000, 'endurance')).toBeUndefined();
    expect(offer(500, 2000, 'run_intervals')).toBeUndefined();
  });

  it('gives a first 5 km time to an athlete without one, however slow', () => {
    expect(offer(2400, 5000, 'benchmark', { ...RUNNER, fiveKmSec: undefined })).toBe(2400);
  });

  it('counts a treadmill, but no other stand-in', () => {
    const standIn = (exerciseId) =>
      offer(1440, 5000, 'benchmark', RUNNER, { exerciseId, standsInFor: 'run' });
    expect(standIn('treadmill_run')).toBe(1440);
    expect(standIn('row')).toBeUndefined();
  });

  it.each([
    ['a change of 5 s', 1495, 5000],
    ['a Lap pressed early', 930, 5000],
    ['a Lap forgotten', 2700, 5000],
    ['the first kilometre of a fitness test', 270, 1000],
  ])('is not made for %s', (_, sec, distanceM) => {
    expect(offer(sec, distanceM, 'benchmark')).toBeUndefined();
  });

  it('once accepted, forgets what was measured against the old paces', () => {
    const profile = { ...RUNNER, timeFactors: { run: 0.9, row: 1.1 }, paceOffer: {} };
    expect(withFiveKmSec(profile, 1440)).toEqual({
      ...RUNNER,
      fiveKmSec: 1440,
      timeFactors: { row: 1.1 },
    });
  });
});
