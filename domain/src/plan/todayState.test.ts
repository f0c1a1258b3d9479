import { describe, expect, it } from 'vitest';
import { smallPlan, trained, withTimeOff } from '../../test/support/smallPlan';
import { lastTime } from './lastTime';
import { sessionOf, skipSession } from './sessionStatus';
import { sessionTiming, todayState } from './todayState';

const dayOf = (plan, today) => {
  const { day } = todayState(plan, today);
  return [day.kind, day.session?.id].filter(Boolean).join(' ');
};
const doneThrough = (day) => {
  const past = smallPlan().sessions.filter(({ scheduledDate }) => scheduledDate <= day);
  return trained(smallPlan(), Object.fromEntries(past.map(({ id }) => [id, null]))).plan;
};

describe('today', () => {
  it.each([
    ['2027-02-26', '', 'not_started'],
    ['2027-03-01', '', 'training mon1'],
    ['2027-03-01', '2027-03-01', 'done mon1'],
    ['2027-03-02', '2027-03-01', 'rest'],
    ['2027-03-02', '', 'missed mon1'],
    ['2027-03-03', '', 'training wed1'],
    ['2027-04-03', '2027-04-02', 'race_day race'],
    ['2027-04-04', '2027-04-02', 'over'],
  ])('on %s, with all done through "%s", is %s', (today, through, expected) => {
    expect(dayOf(doneThrough(through), today)).toBe(expected);
  });

  it('is skipped once skipped, and time off during time off', () => {
    expect(dayOf(skipSession(smallPlan(), 'mon1', ''), '2027-03-01')).toBe('skipped mon1');
    expect(dayOf(withTimeOff(smallPlan(), '2027-03-01', '2027-03-09'), '2027-03-03')).toBe(
      'time_off',
    );
  });

  it('advises against a catch-up that would put hard days back to back', () => {
    expect(todayState(smallPlan(), '2027-03-02').day).toMatchObject({
      kind: 'missed',
      tooMuch: true,
    });
    expect(todayState(smallPlan(), '2027-03-04').day).toMatchObject({
      kind: 'missed',
      tooMuch: false,
    });
  });

  it('advises against a missed long run on the eve of a hard day', () => {
    expect(todayState(doneThrough('2027-03-03'), '2027-03-07').day).toMatchObject({
      session: { id: 'sat1' },
      tooMuch: true,
    });
  });

  it('lists nothing as missed during time off', () => {
    const away = withTimeOff(smallPlan(), '2027-03-04', '2027-03-09');
    expect(todayState(smallPlan(), '2027-03-08').missed).toHaveLength(3);
    expect(todayState(away, '2027-03-08').missed).toEqual([]);
  });

  it('is done once a missed session is caught up, and urges no second one', () => {
    const { plan } = trained(smallPlan(), { wed1: {} });
    expect(todayState(plan, '2027-03-04', ['log-wed1']).day).toMatchObject({
      kind: 'done',
      session: { id: 'wed1' },
    });
    expect(todayState(plan, '2027-03-04', ['another']).day.kind).toBe('rest');
  });

  it('does not urge a catch-up in the last days before the race', () => {
    const state = todayState(doneThrough('2027-03-29'), '2027-04-01');
    expect([state.day.kind, state.raceWeek, state.daysToRace, state.next.id]).toEqual([
      'rest',
      true,
      2,
      'race',
    ]);
  });

  it('shows the week, what is next, and only the last week’s missed sessions', () => {
    const { strip, next, missed } = todayState(
      trained(smallPlan(), { mon3: null }).plan,
      '2027-03-20',
    );
    expect(strip.map(({ state }) => state)).toEqual([
      'done',
      'rest',
      'missed',
      'rest',
      'rest',
      'upcoming',
      'rest',
    ]);
    expect([next.id, ...missed.map(({ id }) => id)]).toEqual(['mon4', 'wed3', 'sat2']);
  });

  it('places a session by its date, phase and days to the race', () => {
    const plan = smallPlan();
    expect(sessionTiming(sessionOf(plan, 'wed3'), plan.enrollment, '2027-03-01')).toBe(
      'Wed 17 Mar · Build phase · 17 days to race',
    );
  });
});

describe('last time', () => {
  const sleds = (plan, id, rounds, restSec, loadKg) => {
    const workout = plan.workouts[`workout-${id}`];
    workout.blocks = [
      {
        role: 'main',
        format: 'straight',
        rounds,
        restSec,
        items: [{ exerciseId: 'sled_push', distanceM: 25, loadKg }],
      },
    ];
  };

  it('is the latest done session of the same family, with what steps up', () => {
    const result = { activeSec: 2700, rpe: 8, localDate: '2027-03-04' };
    const { plan, logs } = trained(smallPlan(), { wed1: result, mon2: {} });
    sleds(plan, 'wed1', 4, 120, 80);
    sleds(plan, 'wed3', 5, 90, 90);
    expect(lastTime(plan, sessionOf(plan, 'wed3'), [...logs.values()], 'metric')).toMatchObject({
      date: '2027-03-04',
      result: '45 min · effort 8/10',
      steps: [
        '5 sets, up from 4',
        '90 s rest, down from 2 min',
        'Sled push at 90 kg, up from 80 kg',
      ],
    });
  });

  it('is absent the first time, unless an earlier plan had the session', () => {
    const plan = smallPlan();
    const earlier = {
      id: 'old',
      family: 'sled',
      enrollmentId: 'old',
      localDate: '2026-11-04',
      activeSec: 600,
      scores: [],
    };
    expect(lastTime(plan, sessionOf(plan, 'wed1'), [], 'metric')).toBeUndefined();
    expect(lastTime(plan, sessionOf(plan, 'wed1'), [earlier], 'metric')).toMatchObject({
      date: '2026-11-04',
      steps: [],
    });
  });
});
