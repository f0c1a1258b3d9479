import { describe, expect, it } from 'vitest';
import { kilometre, logOn, split, summaryOn } from '../../test/support/logs';
import { latestOfEachWorkout, repeatsOf, splitSeries, trendText } from './splitSeries';
import { splitDetail, withWorkFilledIn } from './splitWork';

const timesOf = (series) => series.repeats.map(({ splitsSec }) => splitsSec);

describe('a split series', () => {
  it('draws with one repeat', () => {
    const [series] = splitSeries([
      logOn(
        '2027-01-04',
        [300, 310, 320].map((sec) => kilometre(sec)),
      ),
    ]);
    expect(timesOf(series)).toEqual([[300, 310, 320]]);
    expect(trendText(series)).toBe('Average 5:10. Repeat this workout to compare.');
  });

  it('holds the last five repeats, oldest first', () => {
    const logs = [7, 6, 5, 4, 3, 2, 1].map((day) =>
      logOn(`2027-01-0${day}`, [kilometre(330 - 4 * day)]),
    );
    const [series] = splitSeries(logs);
    expect(timesOf(series)).toEqual([[318], [314], [310], [306], [302]]);
    expect(trendText(series)).toBe('5:02, 0:04 faster than on 6 Jan.');
  });

  it('survives a reordering, and starts afresh for another distance or load', () => {
    const push = (sec, loadKg) => split('sled_push', sec, { distanceM: 25, loadKg });
    const series = splitSeries([
      logOn('2027-01-11', [push(80, 102), kilometre(300, { blockOrder: 1, itemIndex: 2 })]),
      logOn('2027-01-04', [kilometre(310), kilometre(150, { distanceM: 500 }), push(60, 80)]),
    ]);
    expect(series.map(timesOf)).toEqual([[[80]], [[310], [300]]]);
  });

  it('leaves out warm-ups and splits that the clock ended', () => {
    const splits = [kilometre(400, { role: 'warmup' }), kilometre(360, { byClock: true })];
    expect(splitSeries([logOn('2027-01-04', splits)])).toEqual([]);
    expect(latestOfEachWorkout([summaryOn('2027-01-04', splits)], 5)).toEqual([]);
  });

  it('names a split that was stored with only its position', () => {
    const log = logOn('2027-01-04', [{ blockOrder: 0, round: 2, itemIndex: 0, elapsedSec: 300 }]);
    const workout = { blocks: [{ order: 0, items: [{ exerciseId: 'run', distanceM: 1000 }] }] };
    const [filled] = withWorkFilledIn(log, workout).splits;
    expect(splitDetail(filled, 'imperial', true)).toBe('Round 2 · 1 km · 8:03/mi');
  });
});

describe('repeats', () => {
  const trial = (day) => summaryOn(day, [kilometre(300)], { workoutId: day, family: 'trial' });
  const logs = [
    trial('2027-03-01'),
    trial('2027-02-01'),
    summaryOn('2027-01-20', [kilometre(300)]),
    trial('2027-01-04'),
  ];

  it('of a plan’s benchmark compare, though each is its own workout', () => {
    expect(repeatsOf(logs, 'log-2027-02-01').map((log) => log.localDate)).toEqual([
      '2027-02-01',
      '2027-01-04',
    ]);
  });

  it('are offered once, by the latest', () => {
    expect(latestOfEachWorkout(logs, 5).map((log) => log.localDate)).toEqual([
      '2027-03-01',
      '2027-01-20',
    ]);
  });
});
