import type { Origin } from '../model/origin';
import type { Plan } from '../model/plan';
import type { Profile } from '../model/profile';
import { refitPlan } from './personalise';
import { reschedulePlan } from './rebuild';

/** These move sessions between days or change their length, so the coaching rules must be met afresh. */
const SHAPES_PLAN = [
  'level',
  'sex',
  'kits',
  'weekdayKits',
  'trips',
  'defaultDurationMin',
  'sparedJoints',
  'excludedExerciseIds',
] as const;

/** These change only a session's targets. */
const SHAPES_SESSIONS = [
  'units',
  'fiveKmSec',
  'timeFactors',
  'goalSec',
  'lastRaceSplitsSec',
  'lastRaceDivision',
] as const;

/** The plan after a change of profile. What is done, long past or edited by hand stays as it is. */
export function followProfile(
  plan: Plan,
  before: Profile,
  after: Profile,
  today: string,
  origin: Origin,
): Plan {
  const changed = (field: keyof Profile): boolean => before[field] !== after[field];
  if (!SHAPES_PLAN.some(changed))
    return SHAPES_SESSIONS.some(changed) ? refitPlan(plan, after, today) : plan;
  const { enrollment } = plan;
  const ownLoads = changed('sex') && enrollment.division.sex !== 'mixed';
  const entered = ownLoads
    ? {
        ...plan,
        enrollment: { ...enrollment, division: { ...enrollment.division, sex: after.sex } },
      }
    : plan;
  return reschedulePlan(entered, {}, after, today, origin);
}
