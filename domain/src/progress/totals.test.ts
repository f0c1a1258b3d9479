import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { kilometre, split, summaryOn } from '../../test/support/logs';
import { summariseLog } from '../log/logSummary';
import { blocksOf, KM_RUN, TRAINEE } from '../timer/testing';
import { logAsPlanned } from '../workout/logAsPlanned';
import { trainedText } from './logTitle';
import { daysOfWeek, weekStreak } from './streak';
import {
  logsOfLastWeeks,
  logsOfPeriodBefore,
  totalsOf,
  volumeByCategory,
  weeklyTotals,
} from './totals';

const logsOn = (...days) => days.map((day) => summaryOn(day));
const ZONES = ['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'];

afterEach(() => vi.unstubAllEnvs());

describe('the streak', () => {
  const fiveWeeks = logsOn('2027-02-03', '2027-01-25', '2027-01-24', '2027-01-12', '2027-01-09');

  it.each(ZONES)('is 2 for a Sunday and the next Monday, in %s', (zone) => {
    vi.stubEnv('TZ', zone);
    expect(weekStreak(logsOn('2027-01-04', '2027-01-03'), '2027-01-04')).toBe(2);
  });

  it('is still 5 on a Monday morning after five weeks with logs', () => {
    expect(weekStreak(fiveWeeks, '2027-02-08')).toBe(5);
  });

  it('holds until the empty week has ended', () => {
    expect(weekStreak(fiveWeeks, '2027-02-14')).toBe(5);
    expect(weekStreak(fiveWeeks, '2027-02-15')).toBe(0);
  });

  it('counts a week once, however many logs it has', () => {
    expect(weekStreak(logsOn('2027-01-10', '2027-01-05', '2027-01-04'), '2027-01-10')).toBe(1);
  });

  it('runs across a clock change', () => {
    vi.stubEnv('TZ', 'America/New_York');
    expect(weekStreak(logsOn('2027-03-15', '2027-03-14', '2027-03-01'), '2027-03-16')).toBe(3);
  });

  it('ignores a log dated in a later week, as from a wrong clock', () => {
    expect(weekStreak(logsOn('2031-05-05', '2027-01-05'), '2027-01-06')).toBe(1);
  });

  it('agrees with a count of week numbers, for logs in any order', () => {
    const dayAt = (offset) => new Date(Date.UTC(2026, 10, 2 + offset)).toISOString().slice(0, 10);
    const offset = fc.integer({ min: 0, max: 90 });
    fc.assert(
      fc.property(fc.array(offset, { maxLength: 40, size: 'max' }), offset, (offsets, today) => {
        const weeks = new Set(offsets.map((one) => Math.floor(one / 7)));
        const thisWeek = Math.floor(today / 7);
        const last = weeks.has(thisWeek) ? thisWeek : thisWeek - 1;
        let expected = 0;
        while (weeks.has(last - expected)) expected += 1;
        expect(weekStreak(logsOn(...offsets.map(dayAt)), dayAt(today))).toBe(expected);
      }),
      { seed: 2, numRuns: 200 },
    );
  });
});

describe('weekly totals', () => {
  it.each(ZONES)('put 00:55 on a Kolkata Monday in the new week, viewed in %s', (zone) => {
    vi.stubEnv('TZ', zone);
    const logs = [summaryOn('2027-01-11', [], { startedAt: '2027-01-10T19:25:00.000Z' })];
    expect(weeklyTotals(logs, '2027-01-12', 2).map(({ sessions }) => sessions)).toEqual([0, 1]);
    expect(daysOfWeek(logs, '2027-01-12')[0]).toEqual({ day: '2027-01-11', trained: true });
  });

  it('run Monday to Sunday over the new year, and keep empty weeks', () => {
    const logs = logsOn('2027-01-11', '2027-01-03', '2026-12-28', '2026-12-27');
    expect(weeklyTotals(logs, '2027-01-17', 3)).toMatchObject([
      { monday: '2026-12-28', sessions: 2, activeSec: 3600, distanceM: 6000 },
      { monday: '2027-01-04', sessions: 0, activeSec: 0, distanceM: 0 },
      { monday: '2027-01-11', sessions: 1, activeSec: 1800, distanceM: 3000 },
    ]);
    expect(logsOfLastWeeks(logs, '2027-01-17', 4)).toHaveLength(4);
  });
});

it('counts a tick as the session planned that day, and knows it for an estimate', () => {
  const blocks = blocksOf({ format: 'interval', rounds: 5, restSec: 60, items: [KM_RUN] });
  const origin = { userId: 'me', now: '2027-01-11T18:00:00.000Z' };
  const tick = summariseLog(
    logAsPlanned(
      { title: 'Repeats', blocks, estDurationMin: 34 },
      { id: 'tick', workoutId: 'w', day: '2027-01-11', trainee: TRAINEE, origin },
    ),
  );
  expect(totalsOf([tick])).toEqual({
    sessions: 1,
    activeSec: 2040,
    distanceM: 5000,
    runM: 5000,
    ticked: 1,
  });
  expect([trainedText(tick), tick.evidence, tick.lapped]).toEqual([
    'about 34 min',
    undefined,
    undefined,
  ]);
});

it('compares a period with the one before, up to the same day', () => {
  const logs = logsOn('2027-01-07', '2027-01-06', '2027-01-04', '2027-01-03');
  expect(logsOfPeriodBefore(logs, '2027-01-13', 1).map(({ localDate }) => localDate)).toEqual([
    '2027-01-06',
    '2027-01-04',
  ]);
});

describe('volume by category', () => {
  it('shares each log’s time as its work was, largest first, with unsplit logs as other work', () => {
    const sled = split('sled_push', 700, { category: 'sled' });
    const logs = [
      summaryOn('2027-01-06', [kilometre(300), sled], { activeSec: 1200 }),
      summaryOn('2027-01-05', [kilometre(310)], { activeSec: 310 }),
      summaryOn('2027-01-04', [], { activeSec: 120 }),
    ];
    expect(volumeByCategory(logs)).toEqual([
      { category: 'sled', sec: 840 },
      { category: 'run', sec: 670 },
      { category: 'other', sec: 120 },
    ]);
  });

  it('shares a race that has no splits between running and stations', () => {
    expect(
      volumeByCategory([summaryOn('2027-01-09', [], { kind: 'race', activeSec: 5400 })]),
    ).toEqual([
      { category: 'run', sec: 2700 },
      { category: 'station', sec: 2700 },
    ]);
  });
});
