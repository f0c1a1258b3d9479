import { describe, expect, it } from 'vitest';
import { fitted, mainItems, once } from '../../test/support/fitting';
import { parseClock } from '../text/time';
import { itemTarget } from '../workout/describe';
import { paceZones } from './paces';

const runAt = (paceZone, trainee) =>
  mainItems(fitted([once({ exerciseId: 'run', distanceM: 2000, paceZone })], { trainee }))[0];

describe('pace zones', () => {
  it.each([
    ['20:00', 49.8, '4:56', '5:35', '4:16', '3:56'],
    ['25:00', 38.3, '6:05', '6:52', '5:16', '4:51'],
    ['30:00', 30.8, '7:13', '8:07', '6:16', '5:47'],
  ])('match the Daniels table within 2 s/km for a %s 5 km', (fiveKm, vdot, ...paces) => {
    const zones = paceZones(parseClock(fiveKm));
    expect(zones.vdot).toBeCloseTo(vdot, 1);
    [zones.easyFastest, zones.easySlowest, zones.threshold, zones.interval].forEach((pace, index) =>
      expect(Math.abs(pace - parseClock(paces[index]))).toBeLessThanOrEqual(2),
    );
  });

  it('lead a run’s target when the athlete has a 5 km time', () => {
    expect(itemTarget(runAt('threshold', { fiveKmSec: 1500 }), 'metric')).toBe(
      '2 km · 5:16/km threshold pace',
    );
    expect(itemTarget(runAt('race', { fiveKmSec: 1304 }), 'imperial')).toBe(
      '2 km · 8:03/mi race pace',
    );
  });

  it('give way to effort without a 5 km time', () => {
    expect(itemTarget(runAt('threshold', {}), 'metric')).toMatch(
      /^2 km · effort 7\/10 · about \d:\d\d\/km$/,
    );
  });

  it('offer run/walk below VDOT 30, and not above it', () => {
    expect(runAt('easy', { fiveKmSec: 35 * 60, longestRunMin: 10 })).toMatchObject({
      effortLeads: true,
      note: expect.stringContaining('Walk'),
    });
    expect(runAt('easy', { fiveKmSec: 30 * 60, longestRunMin: 10 }).note).toBeUndefined();
  });
});
