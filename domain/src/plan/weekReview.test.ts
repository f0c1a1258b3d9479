import { describe, expect, test } from 'vitest';
import { NOW, smallPlan, trained, withTimeOff } from '../../test/support/smallPlan';
import { planReminders } from './reminders';
import { skipSession } from './sessionStatus';
import { weekChanges } from './weekChanges';
import { weekDays } from './weekDays';
import { dueReview, withReviewAnswered } from './weekReview';
import { weekOn, weekSpan } from './weeks';
import { summariseWeek } from './weekSummary';

const WEEK_2 = '2027-03-08';
const rated = (mon, wed, sat) =>
  trained(smallPlan(), { mon1: { rpe: mon }, wed1: { rpe: wed }, sat1: { rpe: sat } });
const reviewOf = ({ plan, logs }, today = WEEK_2) => dueReview(plan, logs, today);

describe('a week', () => {
  test('a race exactly four weeks off closes week 4, on its eighth day', () => {
    const dates = { startDate: '2027-03-01', raceDate: '2027-03-29' };
    expect(weekOn(dates, '2027-03-29')).toBe(4);
    expect(weekSpan(dates, 4)).toEqual({ from: '2027-03-22', to: '2027-03-29' });
  });

  test('counts logged minutes, and planned minutes for a session marked done by hand', () => {
    const { plan, logs } = trained(smallPlan(), { mon1: { activeSec: 2100, rpe: 7 }, wed1: null });
    expect(summariseWeek(plan, 1, logs)).toMatchObject({
      plannedMin: 150,
      doneCount: 2,
      doneMin: 85,
      effort: 7,
    });
  });

  test('leaves the race and time off out of what was planned', () => {
    expect(summariseWeek(smallPlan(), 5).plannedMin).toBe(90);
    expect(summariseWeek(withTimeOff(smallPlan(), '2027-03-02', '2027-03-04'), 1).plannedMin).toBe(
      100,
    );
  });

  test('gives each of its days a state', () => {
    const plan = withTimeOff(skipSession(smallPlan(), 'sat1', NOW), '2027-03-03', '2027-03-04');
    expect(weekDays(plan, summariseWeek(plan, 1), '2027-03-02').map(({ state }) => state)).toEqual([
      'missed',
      'rest',
      'time_off',
      'time_off',
      'rest',
      'skipped',
      'rest',
    ]);
  });

  test('opens with what changed', () => {
    expect(weekChanges(smallPlan(), 3)).toEqual([
      'The build phase begins.',
      'About the same time as the week before.',
      'The long run reaches 70 min, up from 65.',
    ]);
  });

  test('after a lighter week is compared with the last full one', () => {
    const plan = smallPlan();
    plan.enrollment.weeks[1].lighter = true;
    plan.workouts['workout-sat2'].estDurationMin = 20;
    expect(weekChanges(plan, 2)).toContain('40 min less than the week before.');
    expect(weekChanges(plan, 3)).toContain('10 min more than your last full week.');
  });

  test('after time off is not compared with the week that was cut', () => {
    const plan = withTimeOff(smallPlan(), '2027-03-01', '2027-03-07');
    expect(weekChanges(plan, 2)).toEqual(['Back after time off.']);
  });
});

describe('the review', () => {
  test('is not due in the middle of the first week, but is once its last session is done', () => {
    expect(reviewOf(trained(smallPlan(), { mon1: null }), '2027-03-04')).toBeUndefined();
    expect(reviewOf(rated(8, 8, 4), '2027-03-06')).toMatchObject({
      verdict: 'Every session done.',
      offer: undefined,
    });
  });

  test('offers an easier week after efforts of 9, 10 and 6 where 8, 8 and 4 were meant', () => {
    expect(reviewOf(rated(9, 10, 6)).offer).toEqual({
      change: 'easier',
      week: 2,
      reason: 'You rated it 8.3 out of 10, against about 6.7 planned.',
    });
  });

  test('offers a harder week only when every session was done and felt easy', () => {
    expect(reviewOf(rated(5, 5, 3)).offer.change).toBe('harder');
    expect(
      reviewOf(trained(smallPlan(), { mon1: { rpe: 4 }, wed1: { rpe: 4 } })).offer,
    ).toBeUndefined();
  });

  test('draws nothing from a single rating', () => {
    expect(
      reviewOf(trained(smallPlan(), { mon1: null, wed1: null, sat1: { rpe: 10 } })).offer,
    ).toBeUndefined();
  });

  test('offers to repeat a week that was mostly missed, but not one lost to time off', () => {
    expect(reviewOf(trained(smallPlan(), { mon1: null })).offer).toMatchObject({
      change: 'repeat',
      week: 2,
    });
    const ill = withTimeOff(smallPlan(), '2027-03-02', '2027-03-07');
    expect(reviewOf(trained(ill, { mon1: null })).offer).toBeUndefined();
  });

  test('never offers to change the taper', () => {
    expect(reviewOf(trained(smallPlan(), {}), '2027-03-29')).toMatchObject({
      summary: { week: 4 },
      offer: undefined,
    });
  });

  test('is gone once answered', () => {
    const { plan, logs } = rated(9, 10, 6);
    expect(dueReview(withReviewAnswered(plan, 1), logs, WEEK_2)).toBeUndefined();
  });
});

test('reminders come once a day, for open sessions and new weeks from today on', () => {
  const plan = withTimeOff(smallPlan(), '2027-03-22', '2027-03-25');
  expect(planReminders(plan, '2027-03-21')).toEqual([
    { day: '2027-03-27', title: 'Training today', body: 'Long run, 75 min.' },
    { day: '2027-03-29', title: 'Week 5 starts today', body: 'Aim 5. Today: Intervals, 40 min.' },
    { day: '2027-03-31', title: 'Training today', body: 'Sleds, 50 min.' },
    { day: '2027-04-03', title: 'Race day', body: 'Your warm-up and loads are ready.' },
  ]);
});
