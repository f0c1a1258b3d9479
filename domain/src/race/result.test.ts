import { describe, expect, it } from 'vitest';
import { summariseLog } from '../log/logSummary';
import { raceLog } from '../workout/raceLog';
import { pacePlanFor, pacePlanId } from './pacePlans';
import { NO_SPLITS, resultProblem } from './result';
import { readResultTable } from './resultTable';

const STATIONS = [
  '1000m SkiErg',
  '50m Sled Push',
  '50m Sled Pull',
  '80m Burpee Broad Jump',
  '1000m Row',
  '200m Farmers Carry',
  '100m Sandbag Lunges',
  'Wall Balls',
];
const SPLITS_SEC = STATIONS.flatMap((_, leg) => [305 + leg, 240 + leg]);
const ROWS = [
  ...STATIONS.flatMap((name, leg) => [
    [`Running ${leg + 1}`, `00:05:0${5 + leg}`.replace(/0(1\d)$/, '$1'), '112'],
    [name, ` 00:04:0${leg}`, '–'],
  ]),
  ['Roxzone Time', '00:07:00', '98'],
  ['Run Total', '00:41:08', '101'],
  ['Best Run Lap', '00:05:05', '77'],
  ['Penalty Sled Pull', '00:01:00', ''],
  ['Overall Time', '01:20:36', '104'],
];

describe('a pasted results table', () => {
  it.each([
    ['with tabs', ROWS.map((row) => row.join('\t')).join('\n')],
    [
      'with Windows line ends, under a heading',
      `Split\tTime\tPlace\r\n${ROWS.map((row) => row.join('\t')).join('\r\n')}`,
    ],
    ['with spaces', ROWS.map((row) => row.join('\u00a0 ')).join('\n')],
    ['a cell a line, as a phone copies it', ROWS.flat().join('\n')],
    [
      'upside down',
      ROWS.toReversed()
        .map((row) => row.join('\t'))
        .join('\n'),
    ],
    ['on one line, as a one-line field keeps it', ROWS.map((row) => row.join('\t')).join(' ')],
  ])('gives all 16 splits and the total %s', (_, text) => {
    expect(readResultTable(text)).toEqual({ finishSec: 4836, splitsSec: SPLITS_SEC });
  });

  it('leaves a gap for a missing time, and finds nothing in other text', () => {
    const text = ROWS.map((row) => row.join('\t'))
      .join('\n')
      .replace(' 00:04:04', '–');
    expect(readResultTable(text).splitsSec).toEqual(SPLITS_SEC.with(9, null));
    expect(readResultTable('See you at 10:30')).toBeUndefined();
  });
});

it('accepts the odd splits of real races, and refuses times that cannot be one race', () => {
  const odd = SPLITS_SEC.with(0, 118).with(9, null).with(15, 1889);
  expect(resultProblem({ finishSec: 6400, splitsSec: odd })).toBeUndefined();
  expect(resultProblem({ finishSec: 4000, splitsSec: SPLITS_SEC })).toMatch(
    /add up to 1:13:36, more than/,
  );
});

it('logs the same distance with or without splits, and learns only from those given', () => {
  const entry = {
    id: 'r',
    title: 'Race',
    day: '2027-01-09',
    division: { raceCategory: 'open', sex: 'men' },
    finishSec: 4836,
  };
  const origin = { userId: '', now: '2027-01-10T10:00:00.000Z' };
  const [bare, split] = [NO_SPLITS, SPLITS_SEC].map((splitsSec) =>
    summariseLog(raceLog({ ...entry, splitsSec }, origin)),
  );
  expect([bare.totalDistanceM, bare.runM, split.totalDistanceM, split.runM]).toEqual([
    10480, 8000, 10480, 8000,
  ]);
  expect([bare.evidence.raceSplitsSec, split.evidence.raceSplitsSec]).toEqual([
    NO_SPLITS,
    SPLITS_SEC,
  ]);
});

it('keeps a pace plan with its race, through a new program or a move off the event', () => {
  const saved = (link) => ({
    ...link,
    id: pacePlanId(link, [], () => 'new'),
    updatedAt: '2027-01-10T10:00:00Z',
  });
  const atEvent = { raceEventId: 'leeds', raceDate: '2027-04-03', enrollmentId: 'first' };
  const ownDate = { raceDate: '2027-04-10', enrollmentId: 'first' };
  const plans = [saved(atEvent), saved(ownDate)];
  expect(pacePlanFor(plans, { ...ownDate, enrollmentId: 'second' }).id).toBe('pace-2027-04-10');
  expect(pacePlanFor(plans, { raceEventId: 'leeds' }).id).toBe('pace-leeds');
  expect(pacePlanFor(plans, {})).toBeUndefined();
  const moved = { ...plans[1], raceDate: '2027-04-17' };
  expect(pacePlanId({ raceDate: '2027-04-10' }, [moved], () => 'new')).toBe('new');
});
