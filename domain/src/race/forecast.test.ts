import { describe, expect, it } from 'vitest';
import { kilometre, split, summaryOn } from '../../test/support/logs';
import { aProfile } from '../../test/support/profile';
import { traineeOf } from '../athlete/trainee';
import { raceLoadKg, raceWork } from '../catalog/raceStandards';
import { STATION_IDS } from '../model/vocabulary';
import { forecast, racePaces, trainingWeeks, weakSpots } from './forecast';
import { raceCard } from './raceCard';
import { totalSecOf, workSecOf } from './segments';

const OPEN = { raceCategory: 'open', sex: 'men' };
const man = (answers, logs = []) =>
  traineeOf(aProfile({ sex: 'men', ...answers }), logs, '2027-02-01');

/** The Open men's field at 1:27:27. */
const STATIONS_SEC = [272, 183, 306, 336, 294, 134, 323, 424];
const splitsOf = (laps, changed = {}) =>
  STATION_IDS.flatMap((id, leg) => [
    laps[leg] ?? laps.at(-1),
    id in changed ? changed[id] : STATIONS_SEC[leg],
  ]);
const raced = (lastRaceSec, ...args) => man({ lastRaceSec, lastRaceSplitsSec: splitsOf(...args) });
const lapTargets = (trainee) =>
  forecast(trainee, OPEN, 12)
    .goalSegments.filter(({ kind }) => kind === 'run')
    .map(workSecOf);

describe('from a real result', () => {
  it.each([
    ['a first run of 2:59', 5400, [179, 340], 340],
    ['a penalty lap of 9:00', 5550, [330, 330, 540, 330], 330],
  ])('sets even runs near the typical lap after %s', (_, finishSec, laps, typicalSec) => {
    const targets = lapTargets(raced(finishSec, laps));
    expect(new Set(targets).size).toBe(1);
    expect(targets[0] / typicalSec).toBeGreaterThan(0.92);
    expect(targets[0] / typicalSec).toBeLessThan(1.01);
  });

  it('aims no slower than a finish with a short roxzone', () => {
    const { todaySec, goalSegments } = forecast(raced(5320, [347]), OPEN, 12);
    expect(todaySec).toBe(5320);
    expect(totalSecOf(goalSegments)).toBeLessThan(5320);
  });

  it('uses the other splits when one is missing and one took half an hour', () => {
    const trainee = raced(6800, [320], { wall_ball: 1889, row: null });
    expect(forecast(trainee, OPEN, 12).gains[0].part).toBe('wall_ball');
  });

  it('keeps about half of a weakness, and gives it a thread', () => {
    const answers = { lastRaceSec: 5400, goalSec: 5400 };
    const lungeSec = (sec) =>
      workSecOf(
        forecast(
          man({ ...answers, lastRaceSplitsSec: splitsOf([320], { sandbag_lunge: sec }) }),
          OPEN,
          12,
        ).goalSegments[13],
      );
    expect((lungeSec(423) - lungeSec(323)) / 100).toBeCloseTo(0.45, 1);
    expect(weakSpots(raced(5400, [320], { sandbag_lunge: 423 }), OPEN)).toContain('sandbag_lunge');
    expect(weakSpots(raced(5247, [317]), OPEN)).toEqual(['run']);
  });
});

it.each([
  [5200, 'realistic'],
  [4950, 'stretch'],
  [4700, 'out_of_reach'],
])('calls %i s after 5,400 s %s over 12 weeks', (goalSec, verdict) => {
  const answer = forecast(man({ lastRaceSec: 5400, goalSec }), OPEN, 12);
  expect([answer.verdict, totalSecOf(answer.goalSegments)]).toEqual([verdict, goalSec]);
});

it('trains toward the goal’s pace, or the forecast’s when the goal is out of reach', () => {
  const paceFor = (goalSec) =>
    racePaces(man({ lastRaceSec: 5400, goalSec }), OPEN, 12).raceDaySecPerKm;
  expect(paceFor(5000)).toBe(lapTargets(man({ lastRaceSec: 5400, goalSec: 5000 }))[0]);
  expect(paceFor(4000)).toBe(paceFor(undefined));
});

it('runs a doubles pair no quicker than the slower partner can hold', () => {
  const pair = man({
    fiveKmSec: 1230,
    partner: { sex: 'men', level: 'beginner', fiveKmSec: 1740 },
  });
  const { raceDaySecPerKm } = racePaces(pair, { raceCategory: 'doubles', sex: 'men' }, 12);
  expect(raceDaySecPerKm).toBeGreaterThanOrEqual(1740 / 5 + 30);
});

it('gives a relay athlete their own legs whatever the team’s goal', () => {
  const relay = { raceCategory: 'relay', sex: 'men', relayLegs: ['ski', 'row'] };
  const [quick, slow] = [3900, 4800].map(
    (goalSec) => forecast(man({ fiveKmSec: 1230, goalSec }), relay, 12).goalSegments,
  );
  expect([totalSecOf(quick), totalSecOf(slow)]).toEqual([3900, 4800]);
  expect([0, 1, 8, 9].map((at) => workSecOf(quick[at]))).toEqual(
    [0, 1, 8, 9].map((at) => workSecOf(slow[at])),
  );
});

describe('a full simulation', () => {
  const simulation = (timesSec) =>
    summaryOn(
      '2027-01-25',
      STATION_IDS.flatMap((id, leg) => [
        kilometre(timesSec[2 * leg], { paceZone: 'race' }),
        split(id, timesSec[2 * leg + 1], { ...raceWork(id), loadKg: raceLoadKg(id, OPEN) }),
      ]),
      { kind: 'simulation', raceShare: 1 },
    );
  const slow = simulation(splitsOf([402], { sled_push: 360, wall_ball: 780 }));

  it('of 1:40:20 is believed, slow stations and all', () => {
    const { todaySec, gains } = forecast(man({}, [slow]), OPEN, 3);
    expect(todaySec).toBeGreaterThan(6020);
    expect(todaySec).toBeLessThan(6020 * 1.06);
    expect(gains.slice(0, 2).map(({ part }) => part)).toContain('wall_ball');
  });

  it('tapped through in seconds changes nothing', () => {
    expect(forecast(man({}, [simulation(Array(16).fill(11))]), OPEN, 3)).toEqual(
      forecast(man({}), OPEN, 3),
    );
  });

  it('puts a fallback on the race card when the goal is unlikely, and leaves only the weeks after it', () => {
    expect(raceCard(man({ goalSec: 5400 }, [slow]), OPEN, 3).fallback).toMatch(
      /goal of 1:30:00 .* fallback of 1:4\d:\d\d.*sled pull/,
    );
    expect(raceCard(man({ goalSec: 6400 }, [slow]), OPEN, 3).fallback).toBeUndefined();
    expect(
      trainingWeeks(man({}, [slow]), { startDate: '2026-11-23', raceDate: '2027-02-15' }),
    ).toBe(3);
  });
});

it('counts on no gain from the weeks that passed without training', () => {
  const plan = { startDate: '2027-01-04', raceDate: '2027-02-27' };
  const weeksOn = (today, days) =>
    trainingWeeks(
      traineeOf(
        { level: 'intermediate', sex: 'men' },
        days.map((day) => summaryOn(day, [])),
        today,
      ),
      plan,
    );
  expect([
    weeksOn('2027-01-10', []),
    weeksOn('2027-01-26', ['2027-01-05', '2027-01-17', '2027-01-18']),
    weeksOn('2027-02-24', ['2027-01-05', '2027-01-06']),
  ]).toEqual([8, 8, 2]);
});

it('ends a goal that a race met, and keeps one that it missed', () => {
  const race = (timeSec) => [
    summaryOn('2027-01-25', [], {
      kind: 'race',
      scores: [{ blockOrder: 0, format: 'for_time', timeSec }],
    }),
  ];
  expect([5300, 5500].map((sec) => man({ goalSec: 5400 }, race(sec)).goalSec)).toEqual([
    undefined,
    5400,
  ]);
});

it('keeps a goal that only a race in another category met', () => {
  const scores = [{ blockOrder: 0, format: 'for_time', timeSec: 4900 }];
  const tuneUp = summaryOn('2027-01-25', [], {
    kind: 'race',
    scores,
    division: { ...OPEN, raceCategory: 'doubles' },
  });
  const targetRace = { date: '2027-04-03', raceCategory: 'open' };
  expect(man({ goalSec: 5400, targetRace }, [tuneUp]).goalSec).toBe(5400);
});
