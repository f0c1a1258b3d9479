import { expect, it } from 'vitest';
import { originOn } from '../../test/support/livedPlan';
import { split, summaryOn } from '../../test/support/logs';
import { aProfile } from '../../test/support/profile';
import { smallPlan } from '../../test/support/smallPlan';
import { runningOf } from '../athlete/running';
import { bareInputs } from './inputs';
import { planUpgrades, upgradeCount } from './upgrade';

it('a version-1 profile keeps its latest 5 km time, one copy of its race, and its plan’s date', () => {
  const logs = [
    summaryOn('2026-11-14', Array(16).fill(split('run', 300)), { kind: 'race', activeSec: 5200 }),
    summaryOn('2026-10-01', [split('run', 1680, { distanceM: 5000 })], { kind: 'benchmark' }),
  ];
  const answers = {
    fiveKmSec: 1440,
    lastRaceSplitsSec: Array(16).fill(300),
    targetRace: { date: '2027-09-04', raceCategory: 'open' },
    updatedAt: '2026-12-01T10:00:00.000Z',
  };
  const enrollment = { ...smallPlan().enrollment, template: undefined };
  const stored = bareInputs(
    { ...aProfile(answers), timeFactors: { row: 1.1 } },
    '2027-03-03',
    logs,
  );
  const inputs = { ...stored, planEnrollment: { [enrollment.id]: enrollment } };
  const [{ record: profile }] = planUpgrades(inputs, originOn('2027-03-03'));

  expect(runningOf(bareInputs(profile, '2027-03-03', logs).trainee).fiveKmSec).toBe(1440);
  expect([profile.lastRaceSplitsSec, profile.targetRace.date]).toEqual([
    undefined,
    enrollment.raceDate,
  ]);
  expect([upgradeCount(inputs), upgradeCount({ ...inputs, profile })]).toEqual([1, 0]);
});
