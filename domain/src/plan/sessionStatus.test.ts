import { describe, expect, test } from 'vitest';
import { NOW, smallPlan } from '../../test/support/smallPlan';
import { planChanges } from './changes';
import {
  abandonPlan,
  hasNothingOpen,
  markDone,
  reopenSession,
  sessionOf,
  sessionState,
  skipOpenSessions,
  skipSession,
} from './sessionStatus';

const names = (changes) => changes.map(({ record }) => `${record.deleted ? '-' : ''}${record.id}`);

describe('completing a plan', () => {
  test('the race alone does not complete it while other sessions are open', () => {
    expect(markDone(smallPlan(), 'race', NOW).enrollment.status).toBe('active');
  });

  test('it completes when the last open session is skipped, and lets go of its template', () => {
    const allButRace = reopenSession(skipOpenSessions(smallPlan(), NOW), 'race');
    const { enrollment } = skipSession(markDone(allButRace, 'mon1', NOW), 'race', NOW);
    expect(enrollment).toMatchObject({
      status: 'completed',
      completedAt: NOW,
      template: undefined,
    });
  });

  test('a plan that was all skipped has nothing open, but is not completed', () => {
    const plan = skipOpenSessions(smallPlan(), NOW);
    expect([hasNothingOpen(plan), plan.enrollment.status]).toEqual([true, 'active']);
  });

  test('undoing a done session forgets its log and makes the plan active again', () => {
    const completed = skipOpenSessions(markDone(smallPlan(), 'race', NOW, 'log'), NOW);
    const plan = reopenSession(completed, 'race');
    expect(plan.enrollment).toMatchObject({ status: 'active', completedAt: undefined });
    expect(sessionOf(plan, 'race')).toMatchObject({ status: 'upcoming', logId: undefined });
  });

  test('a session that has left the plan is refused by name', () => {
    expect(() => markDone(smallPlan(), 'gone', NOW)).toThrow('no longer in your plan');
  });
});

test('an open session reads as missed from the next day on', () => {
  const session = sessionOf(smallPlan(), 'wed1');
  expect(['2027-03-03', '2027-03-04'].map((day) => sessionState(session, day))).toEqual([
    'upcoming',
    'missed',
  ]);
});

describe('what is saved', () => {
  test('a new plan saves every record, the enrollment last', () => {
    const changes = planChanges(undefined, smallPlan());
    expect([changes.length, changes.at(-1).type]).toEqual([31, 'planEnrollment']);
  });

  test('a new stamp, key order or an undefined field is no change', () => {
    const after = smallPlan();
    after.sessions = after.sessions.map(({ id, ...rest }) => ({
      ...rest,
      id,
      logId: undefined,
      updatedAt: 'later',
    }));
    expect(planChanges(smallPlan(), after)).toEqual([]);
  });

  test('a skip saves that session alone', () => {
    expect(names(planChanges(smallPlan(), skipSession(smallPlan(), 'wed2', NOW)))).toEqual([
      'wed2',
    ]);
  });

  test('abandoning deletes the sessions to come, and keeps the past, the done and the athlete’s own workouts', () => {
    const plan = markDone(smallPlan(), 'wed5', NOW);
    plan.workouts['workout-mon5'].source = 'custom';
    const after = abandonPlan(plan, '2027-03-27');
    expect(names(planChanges(plan, after)).sort()).toEqual([
      '-mon5',
      '-race',
      '-sat4',
      '-workout-race',
      '-workout-sat4',
      'plan',
    ]);
    expect(after.enrollment).toMatchObject({ status: 'abandoned', template: undefined });
  });
});
