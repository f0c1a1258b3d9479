import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aProfile } from '../../test/support/profile';
import { traineeOf } from '../athlete/trainee';
import { STATION_STANDARDS } from '../catalog/raceStandards';
import { sumOf } from '../model/arithmetic';
import { LEVELS, SEXES, STATION_IDS } from '../model/vocabulary';
import { stationPlan } from './stationPlan';

const athlete = (answers) => traineeOf(aProfile(answers), [], '2027-02-01');
const OPEN = { raceCategory: 'open', sex: 'women' };
const DOUBLES = { raceCategory: 'doubles', sex: 'mixed' };

it('breaks wall balls from the best unbroken set', () => {
  expect(stationPlan('wall_ball', athlete({ unbrokenWallBalls: 40 }), OPEN).sets).toEqual([
    25, 20, 20, 20, 15,
  ]);
});

it('gives the stronger partner more, unless the athlete says otherwise', () => {
  const pair = { partner: { sex: 'men', level: 'advanced' }, level: 'beginner' };
  expect(stationPlan('sled_push', athlete(pair), DOUBLES).amount).toBe(12.5);
  const chosen = athlete({ ...pair, stationChoices: [{ id: 'sled_push', ownShare: 0.75 }] });
  expect(stationPlan('sled_push', chosen, DOUBLES).text).toMatch(
    /^You 37.5 m, your partner 12.5 m\. 3 lengths/,
  );
});

it('sums to the work, and asks for no set beyond the best', () => {
  const person = { level: fc.constantFrom(...LEVELS), sex: fc.constantFrom(...SEXES) };
  const answers = fc.record({
    ...person,
    partner: fc.record(person),
    unbrokenWallBalls: fc.integer({ min: 1, max: 150 }),
  });
  fc.assert(
    fc.property(
      answers,
      fc.constantFrom(...STATION_IDS),
      fc.constantFrom(OPEN, DOUBLES),
      (own, station, division) => {
        const { sets, ownShare } = stationPlan(station, athlete(own), division);
        expect(sumOf(sets)).toBeCloseTo(ownShare * STATION_STANDARDS[station].amount);
        expect(ownShare === 1).toBe(division === OPEN);
        if (station === 'wall_ball')
          expect(Math.max(...sets)).toBeLessThanOrEqual(own.unbrokenWallBalls);
      },
    ),
    { seed: 3, numRuns: 400 },
  );
});
