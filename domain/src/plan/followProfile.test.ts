import { describe, expect, it } from 'vitest';
import { mainItems, ONE_BELL } from '../../test/support/fitting';
import { NOW, smallPlan, TRAINEE, trained } from '../../test/support/smallPlan';
import { followProfile } from './followProfile';
import { withOwnWorkout } from './personalise';

const TODAY = '2027-03-08';
const ORIGIN = { userId: 'sam', now: NOW, newId: () => 'own' };
const { plan: PLAN } = trained(smallPlan(), { mon1: null, wed1: null, sat1: null });

const after = (change, plan = PLAN) =>
  followProfile(plan, TRAINEE, { ...TRAINEE, ...change }, TODAY, ORIGIN);
const workoutsOf = (plan, keep) =>
  plan.sessions.filter(keep).map(({ workoutId }) => plan.workouts[workoutId]);
const toCome = (plan) =>
  workoutsOf(plan, ({ scheduledDate, kind }) => scheduledDate >= TODAY && kind !== 'race');
const exercisesToCome = (plan) =>
  toCome(plan)
    .flatMap(mainItems)
    .map((item) => item.exerciseId);

describe('a plan after a change of profile', () => {
  it('is the same plan when the change does not touch training', () => {
    expect(after({ displayName: 'Alex', shareHealthDefault: true })).toBe(PLAN);
  });

  it('gets new paces from a 5 km time, on the same days', () => {
    const faster = after({ fiveKmSec: 1200 });
    expect(faster.sessions).toBe(PLAN.sessions);
    // The middle of 4:56 to 5:35.
    expect(mainItems(toCome(faster)[0])[0].paceSecPerKm).toBeOneOf([315, 316]);
  });

  it('is rebuilt for a new kit, and says what that kit cannot prepare', () => {
    const atHome = after({ kits: [ONE_BELL] });
    expect(exercisesToCome(atHome)).toContain('kb_goblet_lunge');
    expect(exercisesToCome(atHome)).not.toContain('sled_push');
    expect(atHome.enrollment.notices).toContainEqual(expect.stringContaining('8 km'));
  });

  it('loses an unwanted station with a warning, and gets it back when the limit is lifted', () => {
    const limited = { ...TRAINEE, excludedExerciseIds: ['sled_push'] };
    const without = after(limited);
    const warnings = ({ enrollment }) =>
      enrollment.notices.filter((each) => /leaves out/.test(each));
    expect(exercisesToCome(without)).not.toContain('sled_push');
    expect(warnings(without)).toEqual([expect.stringContaining('sled push')]);
    const lifted = followProfile(without, limited, TRAINEE, TODAY, ORIGIN);
    expect(exercisesToCome(lifted)).toContain('sled_push');
    expect(warnings(lifted)).toEqual([]);
  });

  it('moves to the other set of race loads, unless the team is mixed', () => {
    const pushKg = (plan) =>
      toCome(plan)
        .flatMap(mainItems)
        .find((item) => item.exerciseId === 'sled_push').loadKg;
    expect(pushKg(after({ sex: 'men' }))).toBe(152);
    const division = { raceCategory: 'doubles', sex: 'mixed' };
    const mixed = { ...PLAN, enrollment: { ...PLAN.enrollment, division } };
    expect(after({ sex: 'men' }, mixed).enrollment.division).toEqual(division);
  });

  it.each([{ fiveKmSec: 1200 }, { kits: [ONE_BELL] }, { sparedJoints: ['knees'] }])(
    'keeps what was done and what was edited by hand, after %j',
    (change) => {
      const edited = withOwnWorkout(PLAN, 'wed2', PLAN.workouts['workout-wed2'], ORIGIN);
      const kept = (plan) =>
        workoutsOf(plan, ({ id, status }) => status === 'done' || id === 'wed2');
      expect(kept(edited)).toHaveLength(4);
      expect(kept(after(change, edited))).toEqual(kept(edited));
    },
  );
});
