import { expect, it } from 'vitest';
import { kilometre, RUNNER, split, summaryOn } from '../../test/support/logs';
import { forecastByWeek } from './forecastByWeek';
import { changeText, outingText, personalBests, threadsOf } from './threads';

const squats = (day, loadKg, reps = 8, fields = {}) =>
  summaryOn(day, Array(3).fill(split('back_squat', 40, { loadKg, reps })), fields);
const trial = (day, distanceM, sec) =>
  summaryOn(day, [kilometre(sec, { distanceM })], { kind: 'benchmark' });
const names = (logs) => threadsOf(logs).map((thread) => thread.name('metric'));

it('follows a lift over its outings, leaving ticks out, and finds its best', () => {
  const threads = threadsOf([
    squats('2027-01-25', 90, 8, { asPlanned: true }),
    squats('2027-01-18', 55),
    squats('2027-01-11', 62.5),
    squats('2027-01-04', 60),
  ]);
  expect(threads[0].outings.map(({ loadKg }) => loadKg)).toEqual([55, 62.5, 60]);
  const [{ thread, best, before }] = personalBests(threads);
  expect([
    best.day,
    outingText(thread, best, 'metric'),
    changeText(thread, best, before, 'metric'),
  ]).toEqual(['2027-01-11', '62.5 kg × 8', '+2.5 kg']);
});

it('calls a quicker trial a best, and a first outing none', () => {
  const logs = [trial('2027-02-01', 5000, 1450), trial('2027-01-04', 5000, 1500)];
  const [{ thread, best, before }] = personalBests(threadsOf(logs));
  expect(changeText(thread, best, before, 'metric')).toBe('−0:10/km');
  expect(personalBests(threadsOf(logs.slice(1)))).toEqual([]);
});

it('heads a trial that was cut short by its own distance, apart from the whole one', () => {
  expect(names([trial('2027-02-01', 2600, 700), trial('2027-01-04', 5000, 1500)])).toEqual([
    '2.6 km trial',
    '5 km trial',
  ]);
});

it('keeps station tests at different loads apart', () => {
  const push = (day, loadKg) =>
    summaryOn(day, [split('sled_push', 170, { distanceM: 50, loadKg })], { kind: 'benchmark' });
  expect(names([push('2027-02-01', 102), push('2027-01-04', 80)])).toEqual([
    'Sled push · 50 m · 102 kg',
    'Sled push · 50 m · 80 kg',
  ]);
});

it('moves the forecast in the week of a quicker trial, and not before', () => {
  const logs = [trial('2027-01-20', 5000, 1380), summaryOn('2027-01-05')];
  const division = { raceCategory: 'open', sex: 'women' };
  const weeks = forecastByWeek(RUNNER, logs, { division, today: '2027-01-27', weeks: 12 });
  expect(weeks.map(({ day }) => day)).toEqual([
    '2027-01-03',
    '2027-01-10',
    '2027-01-17',
    '2027-01-24',
    '2027-01-27',
  ]);
  const [first, , third, fourth] = weeks.map(({ finishSec }) => finishSec);
  expect(third).toBe(first);
  expect(fourth).toBeLessThan(third - 60);
});
