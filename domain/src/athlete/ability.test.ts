import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { kilometre, split, summaryOn } from '../../test/support/logs';
import { aProfile } from '../../test/support/profile';
import { shiftDay } from '../calendar/days';
import { exerciseOf } from '../catalog/exercises';
import { liftOf } from './lifts';
import { zonesOf } from './paces';
import { runningOf } from './running';
import { secPerUnit } from './speeds';
import { traineeOf } from './trainee';

const TODAY = '2027-02-01';
const athlete = (answers, logs = [], today = TODAY) => traineeOf(aProfile(answers), logs, today);
const maxOf = (trainee, id = 'back_squat') => liftOf(exerciseOf(id), trainee).oneRepMaxKg;

/** 75 kg × 5 is a 1RM of 87.5 kg. */
const SQUATTER = { lifts: [{ id: 'back_squat', loadKg: 75, reps: 5 }] };
const set = (loadKg, fields = {}) =>
  split('back_squat', 30, { loadKg, reps: 8, plannedReps: 8, plannedLoadKg: 60, ...fields });
const squats = (day, loadKg, fields = {}) => summaryOn(day, Array(4).fill(set(loadKg, fields)));
const fiveKm = (day, sec, fields = {}) =>
  summaryOn(day, [split('run', sec, { distanceM: 5000 })], { activeSec: sec, ...fields });

describe('lifts', () => {
  it('start from the athlete’s best set, and relatives follow by ratio', () => {
    expect(maxOf(athlete(SQUATTER))).toBe(87.5);
    expect(maxOf(athlete(SQUATTER), 'front_squat')).toBeCloseTo(87.5 * (30 / 40));
  });

  it('scale by level as the spec says when nothing is known', () => {
    const [beginner, usual, advanced] = ['beginner', 'intermediate', 'advanced'].map((level) =>
      maxOf(athlete({ level })),
    );
    expect([beginner / usual, advanced / usual]).toEqual([
      expect.closeTo(0.6),
      expect.closeTo(1.2),
    ]);
  });

  it.each([
    ['as planned', 60, {}, 87.5 * 1.007],
    ['as planned with two left', 60, { repsLeft: 2 }, 87.5],
    ['heavier in every set', 66, {}, 87.5 * 1.1],
    ['with two reps missed', 60, { reps: 6 }, 72],
  ])('after an outing %s', (_, loadKg, fields, expectedKg) => {
    expect(maxOf(athlete(SQUATTER, [squats('2027-01-25', loadKg, fields)]))).toBeCloseTo(
      expectedKg,
    );
  });

  it('rise by at most a tenth when a planned load left plenty', () => {
    const easy = squats('2027-01-25', 75, { plannedLoadKg: 75, repsLeft: 4 });
    expect(maxOf(athlete(SQUATTER, [easy]))).toBeCloseTo(96.25);
  });

  it('ignore one mistyped set, and barely move for a mistyped outing until another confirms it', () => {
    const slip = summaryOn('2027-01-25', [set(60), set(290), set(60), set(60)]);
    expect(maxOf(athlete(SQUATTER, [slip]))).toBeCloseTo(87.5 * 1.007);
    const far = [squats('2027-01-18', 120), squats('2027-01-25', 120)];
    expect(maxOf(athlete(SQUATTER, far.slice(0, 1)))).toBeLessThan(87.5 * 1.05);
    expect(maxOf(athlete(SQUATTER, far))).toBeGreaterThan(150);
  });

  it('learn nothing from a tick, nor from logs older than a new answer', () => {
    const heavy = Array(4).fill(set(70));
    expect(maxOf(athlete(SQUATTER, [summaryOn('2027-01-25', heavy, { asPlanned: true })]))).toBe(
      87.5,
    );
    const lifts = [{ ...SQUATTER.lifts[0], answeredOn: '2027-01-30' }];
    expect(maxOf(athlete({ lifts }, [squats('2027-01-25', 70)]))).toBe(87.5);
  });

  it('fade after weeks without training', () => {
    const logs = [squats('2027-01-01', 60)];
    expect(maxOf(athlete(SQUATTER, logs, '2027-03-13'))).toBeCloseTo(87.5 * 1.007 * 0.9);
  });
});

describe('running', () => {
  const RUNNER = { fiveKmSec: 1500 };
  const timeOf = (...args) => runningOf(athlete(...args)).fiveKmSec;

  it('follows a quick 5 km outside the plan, and not a slow one', () => {
    expect(timeOf(RUNNER, [fiveKm('2027-01-25', 1410)])).toBe(1410);
    expect(timeOf(RUNNER, [fiveKm('2027-01-25', 1800)])).toBe(1500);
  });

  it('believes a trial that is a third slower', () => {
    expect(timeOf(RUNNER, [fiveKm('2027-01-25', 2000, { kind: 'benchmark' })])).toBe(2000);
  });

  it('waits for a second run before it believes five minutes off', () => {
    const runs = [fiveKm('2027-01-18', 1100), fiveKm('2027-01-25', 1120)];
    expect([timeOf(RUNNER, runs.slice(0, 1)), timeOf(RUNNER, runs)]).toEqual([1425, 1120]);
  });

  it('reads a watch’s laps as one run, and takes no pace from a ride', () => {
    const fields = { activeSec: 1400, totalDistanceM: 5000 };
    const laps = (activity) => [
      summaryOn('2027-01-25', Array(5).fill(kilometre(280)), { ...fields, activity }),
    ];
    expect([timeOf(RUNNER, laps('run')), timeOf(RUNNER, laps('ride'))]).toEqual([1400, 1500]);
  });

  it('moves a little for repeats run quicker than their zone', () => {
    const repeats = summaryOn(
      '2027-01-25',
      Array(5).fill(kilometre(300, { paceZone: 'threshold' })),
    );
    expect(zonesOf(athlete(RUNNER)).threshold).toBe(316);
    expect(timeOf(RUNNER, [repeats])).toBe(1481);
  });

  it('takes volume from the answer, then from four weeks of logs', () => {
    const said = { weeklyKm: 45, longestRunMin: 90 };
    expect(runningOf(athlete(said))).toMatchObject(said);
    const month = [1, 4, 8, 11, 15, 18, 22, 27].map((ago) => fiveKm(shiftDay(TODAY, -ago), 1800));
    expect(runningOf(athlete(said, month))).toMatchObject({ weeklyKm: 10, longestRunMin: 30 });
  });

  it('is apart from strength', () => {
    expect(maxOf(athlete({ fiveKmSec: 1020 }))).toBe(maxOf(athlete({})));
  });
});

it('takes a station’s speed from a test, and none from one that was tapped through', () => {
  const test = (sec) => [
    summaryOn('2027-01-25', [split('row', sec, { distanceM: 1000 })], { kind: 'benchmark' }),
  ];
  const rowSec = (logs) => 1000 * secPerUnit(exerciseOf('row'), athlete({}, logs));
  expect(rowSec(test(230))).toBeCloseTo(326 + 0.6 * (253 - 326), -1);
  expect(rowSec(test(12))).toBeCloseTo(326);
});

it('depends on the logs alone, not on their order, nor on any from after today', () => {
  const day = fc.integer({ min: -60, max: 10 }).map((days) => shiftDay(TODAY, days));
  const log = fc.oneof(
    fc.tuple(day, fc.integer({ min: 40, max: 90 })).map(([on, kg]) => squats(on, kg)),
    fc.tuple(day, fc.integer({ min: 1200, max: 1900 })).map(([on, sec]) => fiveKm(on, sec)),
  );
  fc.assert(
    fc.property(fc.uniqueArray(log, { selector: ({ id }) => id }), (logs) => {
      const past = logs.filter(({ localDate }) => localDate <= TODAY).reverse();
      expect(athlete(SQUATTER, logs)).toEqual(athlete(SQUATTER, past));
    }),
    { seed: 7, numRuns: 100 },
  );
});
