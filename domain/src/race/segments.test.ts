import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { RACE_CATEGORIES, TEAM_SEXES } from '../model/vocabulary';
import { parseClock } from '../text/time';
import { FINISH_SEC, finishProblem, USUAL_FINISH_SEC } from './finishTime';
import { cumulativeSec, raceSegments } from './segments';

const work = (segment: { targetSec: number; transitionSec: number }) =>
  segment.targetSec - segment.transitionSec;

describe('race segments', () => {
  it('are 16 whole-second times that sum exactly to any target', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...RACE_CATEGORIES),
        fc.constantFrom(...TEAM_SEXES),
        fc.integer(FINISH_SEC),
        (category, sex, targetSec) => {
          const segments = raceSegments(category, sex, targetSec);
          expect(segments).toHaveLength(16);
          expect(cumulativeSec(segments).at(-1)).toBe(targetSec);
          segments.forEach((segment, index) => {
            expect(segment.kind).toBe(index % 2 === 0 ? 'run' : 'station');
            expect(Number.isInteger(segment.targetSec) && work(segment) > 0).toBe(true);
            expect(segment.transitionSec > 0).toBe(segment.kind === 'station');
          });
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  it('match the published means of Open women who finish in 1:32:28, with even runs', () => {
    const published = [
      345, 313, 345, 168, 345, 347, 345, 386, 345, 326, 345, 138, 345, 300, 345, 370,
    ];
    const segments = raceSegments('open', 'women', 5548);
    segments.forEach((segment, index) =>
      expect(Math.abs(work(segment) - published[index]!)).toBeLessThanOrEqual(1),
    );
    const roxzone = segments.reduce((sec, segment) => sec + segment.transitionSec, 0);
    expect(Math.abs(roxzone - 449)).toBeLessThanOrEqual(4);
  });

  it('never give a faster Open finisher a slower sled', () => {
    for (const sex of ['women', 'men'] as const)
      for (let target = 3600; target < 9600; target += 150)
        for (const sled of [3, 5])
          expect(work(raceSegments('open', sex, target)[sled]!)).toBeLessThanOrEqual(
            work(raceSegments('open', sex, target + 150)[sled]!),
          );
  });

  it('use the Open shares for a relay', () => {
    expect(raceSegments('relay', 'men', 4200)).toEqual(raceSegments('open', 'men', 4200));
  });

  it.each([0, -5, 600, 86_400, NaN])('refuse a target of %s s', (targetSec) => {
    expect(() => raceSegments('open', 'men', targetSec)).toThrow('from 40:00 to 5:00:00');
  });
});

describe('a typed finish time', () => {
  it.each(['1:30:00', '1:30', '90', '90:00', ' 1.30.00 ', '1,30'])(
    'reads %j as 90 minutes',
    (text) => {
      expect(parseClock(text, USUAL_FINISH_SEC)).toBe(5400);
    },
  );

  it.each(['', 'fast', '12:00', '1:75', '9:00:00'])('refuses %j', (text) => {
    expect(finishProblem(parseClock(text, USUAL_FINISH_SEC))).toMatch(/finish time/);
  });
});
