import { expect, it } from 'vitest';
import { aProfile } from '../../test/support/profile';
import { traineeOf } from '../athlete/trainee';
import { raceTargets } from './forecast';
import {
  draftProblem,
  finishSecIn,
  ROXZONE_ROW,
  rowSec,
  withFinishSec,
  withRowSec,
} from './paceDraft';

const division = { raceCategory: 'open', sex: 'women' };
const athlete = traineeOf(aProfile({ fiveKmSec: 1400, goalSec: 5100 }), [], '2027-02-01');
const draftOf = (sec) => withFinishSec({ division, segments: [], typedSec: {} }, sec, athlete);

it('gives a finish time the same targets as that goal has everywhere else', () => {
  expect(draftOf(5100).segments).toEqual(raceTargets(athlete, division, 12));
});

it('lets one row change the total, and no other row', () => {
  const before = draftOf(5400);
  const after = withRowSec(before, 1, rowSec(before, 1) + 30);
  expect(finishSecIn(after)).toBe(5430);
  expect(after.segments.with(1, before.segments[1])).toEqual(before.segments);
  const slowRoxzone = withRowSec(before, ROXZONE_ROW, rowSec(before, ROXZONE_ROW) + 61);
  expect([finishSecIn(slowRoxzone), rowSec(slowRoxzone, 1)]).toEqual([5461, rowSec(before, 1)]);
});

it('keeps the segments while a time cannot be used, and names it', () => {
  const typo = withRowSec(draftOf(5400), 2, 31);
  expect([finishSecIn(typo), draftProblem(typo)]).toEqual([
    5400,
    expect.stringMatching(/^Run 2: /),
  ]);
  expect(draftProblem(withFinishSec(draftOf(5400), NaN, athlete))).toMatch(
    /finish time from 40:00/,
  );
});

it('refuses segments that add up to less than any race', () => {
  const draft = [0, 2, 4, 6].reduce((held, row) => withRowSec(held, row, 120), draftOf(2450));
  expect(draftProblem(draft)).toMatch(/finish time from 40:00/);
});
