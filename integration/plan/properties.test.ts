import { withTripAdded } from '@hyrox/domain/athlete/kitChanges';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { sumOf } from '@hyrox/domain/model/arithmetic';
import { outcomeOf } from '@hyrox/domain/model/origin';
import { recordSchemas } from '@hyrox/domain/model/records';
import { changeRace } from '@hyrox/domain/plan/changeRace';
import { derivePlan, isActive } from '@hyrox/domain/plan/derivePlan';
import { moveSession } from '@hyrox/domain/plan/moveSession';
import {
  addTuneUp,
  changeProfile,
  changeTrainingDays,
  saveTimeOff,
} from '@hyrox/domain/plan/planActs';
import { changedSessions } from '@hyrox/domain/plan/planChanges';
import {
  editSession,
  reopenSession,
  skipSession,
  tickSession,
  tweakSession,
} from '@hyrox/domain/plan/sessionActs';
import { todayState } from '@hyrox/domain/plan/todayState';
import { dueReview } from '@hyrox/domain/plan/weekReview';
import { summariseWeeks, weekDays } from '@hyrox/domain/plan/weekSummary';
import { planTotals } from '@hyrox/domain/plan/wrapUp';
import { planAfter, withWrites } from '@hyrox/domain/plan/writes';
import { totalsOf } from '@hyrox/domain/progress/totals';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { after, on, originOn, playSession } from '../../domain/test/support/livedPlan';
import { aPlan, shown } from './support';

const answer = (fields) => changeProfile((profile) => ({ ...profile, ...fields }));

/** Each takes the session that was drawn, a day near today, and a number from 0 to 9. */
const ACTS = {
  tick: ({ id }) => tickSession(id),
  play: ({ id }, _, n) => playSession(id, { rpe: n + 1 }),
  skip: ({ id }) => skipSession(id),
  reopen: ({ id }) => reopenSession(id),
  move: ({ id }, day) => moveSession(id, day),
  tweak: ({ id }, _, n) => tweakSession(id, n % 2 ? { easier: true } : { kitId: 'home' }),
  edit:
    ({ id, workoutId }) =>
    (plan, origin) =>
      editSession(id, { ...plan.workouts[workoutId], title: 'Mine' })(plan, origin),
  timeOff: (_, from, n) => saveTimeOff({ from, to: shiftDay(from, n), reason: 'illness' }),
  race: (_, day, n) =>
    changeRace({ raceDate: shiftDay(day, 10 * n), noRace: n === 9 || undefined }),
  tuneUp: (_, day, n) => addTuneUp({ date: shiftDay(day, n), raceCategory: 'open' }),
  days: (_, __, n) =>
    changeTrainingDays([1, 2, 3, 4, 5, 6, 7].filter((day) => (day + n) % 3 > 0 || n > 7)),
  minutes: (_, __, n) => answer({ defaultDurationMin: 30 + 5 * n }),
  pace: (_, __, n) => answer({ fiveKmSec: 1200 + 90 * n, level: n < 3 ? 'beginner' : 'advanced' }),
  trip: (_, from, n) =>
    changeProfile((profile) =>
      withTripAdded(profile, { from, to: shiftDay(from, n), kitId: 'travel' }, from),
    ),
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(ACTS), 'tick', 'tick', 'play', 'play'),
  waitDays: fc.nat(4),
  near: fc.integer({ min: -2, max: 4 }),
  dayShift: fc.integer({ min: -2, max: 6 }),
  n: fc.nat(9),
});

/** As the store does it: every record goes through its schema and through JSON. */
function saved(plan, act) {
  const { bookkeeping, facts } = act(plan, originOn(plan.inputs.today));
  const stored = ({ type, record }) => ({
    type,
    record: recordSchemas[type].parse(JSON.parse(JSON.stringify(record))),
  });
  const inputs = withWrites(plan.inputs, {
    bookkeeping: bookkeeping.map(stored),
    facts: facts.map(stored),
  });
  return derivePlan(inputs, inputs.planEnrollment[plan.enrollment.id]);
}

function expectScreensToAgree(plan) {
  const weeks = summariseWeeks(plan);
  const totals = planTotals(plan);
  expect(new Set(plan.sessions.map(({ id }) => id)).size).toBe(plan.sessions.length);
  expect(sumOf(weeks.map(({ doneCount }) => doneCount))).toBe(totals.doneCount);
  expect(sumOf(weeks.map(({ asked }) => asked.length))).toBe(totals.sessionCount);
  expect(totalsOf(plan.inputs.logs)).toMatchObject({
    activeSec: totals.activeSec,
    distanceM: totals.distanceM,
  });
  expect(plan.inputs.logs).toHaveLength(totals.doneCount);
  if (!isActive(plan)) return;
  const { week, strip, day } = todayState(plan);
  expect(strip).toEqual(expect.arrayContaining(weekDays(plan, weeks[week.week - 1])));
  if (day.kind === 'training')
    expect(day.session).toMatchObject({ scheduledDate: plan.inputs.today, status: 'upcoming' });
  const review = dueReview(plan);
  if (review) expect(review.summary).toEqual(weeks[review.summary.week - 1]);
}

test('under random acts the past stays, the screens agree, and each preview is what the act does', () => {
  let acted = 0;
  const property = fc.property(fc.array(step, { minLength: 10, maxLength: 14 }), (steps) => {
    let plan = aPlan();
    for (const { name, waitDays, near, dayShift, n } of steps) {
      plan = on(plan, shiftDay(plan.inputs.today, waitDays));
      const { today } = plan.inputs;
      const session =
        plan.sessions[plan.sessions.findIndex((each) => each.scheduledDate >= today) + near];
      if (!session || (name === 'play' && session.status !== 'upcoming')) continue;
      const act = ACTS[name](session, shiftDay(today, dayShift), n);
      const { value: preview } = outcomeOf(() => planAfter(plan, act, originOn(today)));
      if (!preview) continue;
      acted += 1;

      const done = saved(plan, act);
      const texts = (next) => changedSessions(plan, next).map(({ text }) => text);
      expect(texts(done)).toEqual(texts(preview));

      const isUntouched = ({ id }) =>
        id !== session.id &&
        plan.sessions.some((each) => each.id === id && each.scheduledDate < today);
      const past = (next) =>
        shown(next, '', today)
          .filter(isUntouched)
          .map((each) => ({ ...each, status: each.status === 'done' }));
      expect(JSON.parse(JSON.stringify(past(done)))).toEqual(
        JSON.parse(JSON.stringify(past(plan))),
      );
      const otherLogs = (next) =>
        next.inputs.logs.filter(({ sessionId }) => sessionId !== session.id);
      expect(totalsOf(otherLogs(done))).toEqual(totalsOf(otherLogs(plan)));

      expectScreensToAgree(done);
      plan = after(plan, act);
    }
  });
  fc.assert(property, {
    seed: 23,
    numRuns: 12,
    endOnFailure: true,
  });
  expect(acted).toBeGreaterThan(70);
});
