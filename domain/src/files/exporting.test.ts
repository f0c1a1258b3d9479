import { unzipSync } from 'fflate';
import ICAL from 'ical.js';
import Papa from 'papaparse';
import { afterEach, expect, it, vi } from 'vitest';
import { smallLog, smallPlan } from '../../test/support/smallPlan';
import { calendarFile } from './calendarFile';
import { comingRuns } from './comingRuns';
import { CSV_HEAD, csvRows } from './logsCsv';
import { watchFileOf } from './watchFiles';

const NOW = '2027-03-01T08:00:00.000Z';

const eventsIn = (text) =>
  new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));

afterEach(() => vi.unstubAllEnvs());

it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'the calendar has each session on its own day in %s, across a clock change',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const plan = smallPlan();
    const events = eventsIn(calendarFile(plan, 'metric', NOW));
    expect(events.map(({ startDate }) => startDate.toString())).toEqual(
      plan.sessions.map(({ scheduledDate }) => scheduledDate),
    );
    expect(events[0].startDate.toJSDate().toDateString()).toBe('Mon Mar 01 2027');
    expect(events.filter(({ duration }) => duration.toString() !== 'P1D')).toEqual([]);
  },
);

it('a later calendar file updates a moved session and cancels a skipped one', () => {
  const plan = smallPlan();
  const before = eventsIn(calendarFile(plan, 'metric', NOW));
  plan.sessions[0].scheduledDate = '2027-03-02';
  plan.sessions[1].status = 'skipped';
  const title = 'Hills; "steep", \\ 🏃\nEND:VEVENT';
  plan.workouts[plan.sessions[0].workoutId].title = title;
  const after = eventsIn(calendarFile(plan, 'metric', '2027-03-01T08:00:05.000Z'));
  expect(new Set(before.map(({ uid }) => uid)).size).toBe(plan.sessions.length);
  expect(after.map(({ uid }) => uid)).toEqual(before.map(({ uid }) => uid));
  expect(after[0].sequence).toBeGreaterThan(before[0].sequence);
  expect(after[0].startDate.toString()).toBe('2027-03-02');
  expect(after[0].summary).toContain(title);
  expect(after[1].component.getFirstPropertyValue('status')).toBe('CANCELLED');
});

it('the coming week’s runs go out as one ZIP, without what is done', () => {
  const plan = smallPlan();
  plan.sessions[0].status = 'done';
  const runs = comingRuns(plan, '2027-03-01');
  expect(runs.map(({ day }) => day)).toEqual(['2027-03-06']);
  const two = watchFileOf(comingRuns(plan, '2027-03-02'), 'metric', NOW);
  expect(Object.keys(unzipSync(two.bytes))).toEqual([
    expect.stringMatching(/^1-2027-03-06-[a-z0-9-]+\.fit$/),
    expect.stringMatching(/^2-2027-03-08-[a-z0-9-]+\.fit$/),
  ]);
});

it('the CSV keeps figures as numbers, and no text becomes a formula', () => {
  const splits = [
    { blockOrder: 0, round: 1, itemIndex: 0, exerciseId: 'run', distanceM: 1000, elapsedSec: 294 },
  ];
  const logs = [
    smallLog({ title: '=1+1', notes: '-2 °C,\n"icy" 🏃', activeSec: 294, splits }),
    smallLog({ title: 'Café; easy', notes: '@home' }),
  ];
  const text = CSV_HEAD + csvRows(logs.slice(0, 1)) + csvRows(logs.slice(1));
  expect(text[0]).toBe('\ufeff');
  expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { title: "'=1+1", notes: `'-2 °C,\n"icy" 🏃`, active_sec: '294', splits: 'Run 1 km 4:54' },
    { title: 'Café; easy', notes: "'@home" },
  ]);
});
