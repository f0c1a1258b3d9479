import { HOTEL_KIT, withKitRemoved, withTripAdded } from '@hyrox/domain/athlete/kitChanges';
import { kitOn } from '@hyrox/domain/athlete/kits';
import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { easyWeek, suggestedStart } from '@hyrox/domain/plan/afterRace';
import { changeRace, raceMovedTo, raceOf } from '@hyrox/domain/plan/changeRace';
import { currentPlan, derivePlan, replacedPlans } from '@hyrox/domain/plan/derivePlan';
import {
  abandonPlan,
  addTuneUp,
  cancelTimeOff,
  changeProfile,
  finishPlan,
  saveTimeOff,
} from '@hyrox/domain/plan/planActs';
import { changedSessions, changesText } from '@hyrox/domain/plan/planChanges';
import {
  editSession,
  keepSession,
  reopenSession,
  skipSession,
  tickSession,
} from '@hyrox/domain/plan/sessionActs';
import { openSessions, sessionOf } from '@hyrox/domain/plan/sessionStatus';
import { startPlan } from '@hyrox/domain/plan/startPlan';
import { todayState } from '@hyrox/domain/plan/todayState';
import { summariseWeeks } from '@hyrox/domain/plan/weekSummary';
import { completionOf, planTotals } from '@hyrox/domain/plan/wrapUp';
import { withWrites } from '@hyrox/domain/plan/writes';
import { describe, expect, test } from 'vitest';
import { after, doneBefore, on, originOn, playSession } from '../../domain/test/support/livedPlan';
import { aPlan, exercisesOn, sessionOn, shown, TEMPLATE, workoutOn } from './support';

const [WEEK_3, RACE] = ['2027-03-15', '2027-05-22'];
const fresh = aPlan();
const inWeek3 = doneBefore(fresh, WEEK_3);
const raceId = fresh.sessions.at(-1).id;
const raceOn = (raceDate) => (plan, origin) =>
  changeRace(raceMovedTo(plan.enrollment, raceDate))(plan, origin);
const off = (from, to, reason = 'illness') => saveTimeOff({ from, to, reason });
const result = (timeSec) => ({
  scores: [{ blockOrder: 0, format: 'for_time', timeSec }],
  activeSec: timeSec,
});

describe('a moved race', () => {
  test('does not change which session a live workout closes', () => {
    const { id } = sessionOn(inWeek3, WEEK_3);
    const moved = after(inWeek3, keepSession(id), raceOn('2027-04-24'), playSession(id));
    expect(shown(moved, WEEK_3).filter(({ status }) => status === 'done')).toEqual([
      { ...shown(inWeek3, WEEK_3)[0], status: 'done' },
    ]);
  });

  test('before sessions that were ticked ahead leaves them done, and today’s own session to do', () => {
    const ahead = inWeek3.sessions.filter(({ week }) => week === 10).slice(0, 2);
    const moved = after(inWeek3, ...ahead.map(({ id }) => tickSession(id)), raceOn('2027-04-24'));
    expect(ahead.map(({ id }) => sessionOf(moved, id).status)).toEqual(['done', 'done']);
    expect(todayState(moved).day.kind).toBe('training');
    expect(moved.sessions.at(-1)).toMatchObject({ kind: 'race', scheduledDate: '2027-04-24' });
  });

  test('later, during the taper, leaves the finished weeks as they were trained', () => {
    const raceWeek = doneBefore(inWeek3, '2027-05-17');
    const moved = after(raceWeek, raceOn('2027-06-19'));
    expect(moved.weeks.slice(0, 11)).toEqual(raceWeek.weeks.slice(0, 11));
    expect(moved.weeks[10].phase).toBe('taper');
    expect(shown(moved, '', '2027-05-17')).toEqual(shown(raceWeek, '', '2027-05-17'));
    expect(moved.sessions.filter(({ kind }) => kind === 'race')).toHaveLength(1);
  });

  test('is the athlete’s target race from then on', () => {
    const plan = aPlan({ targetRace: { date: RACE, raceCategory: 'open' } });
    expect(after(plan, raceOn('2027-04-24')).inputs.profile.targetRace.date).toBe('2027-04-24');
  });

  test('keeps its name, and its event while the day is one of the event’s', () => {
    const race = raceOf({ raceDate: RACE, raceName: 'Berlin', raceEventId: 'berlin' });
    expect(raceMovedTo(race, '2027-05-23')).toMatchObject({
      raceName: 'Berlin',
      raceEventId: 'berlin',
      raceEventDate: RACE,
    });
    expect(raceMovedTo(race, '2027-06-05')).toMatchObject({
      raceName: 'Berlin',
      raceEventId: undefined,
    });
  });

  test('saves a hand edit that now lies beyond it to My Workouts', () => {
    const mine = { ...workoutOn(inWeek3, '2027-05-10'), title: 'Mine' };
    const moved = after(
      inWeek3,
      editSession(sessionOn(inWeek3, '2027-05-10').id, mine),
      raceOn('2027-04-24'),
    );
    expect(
      Object.values(moved.inputs.workout).filter(({ source }) => source === 'custom'),
    ).toMatchObject([{ title: 'Mine' }]);
  });

  test.each([
    [WEEK_3, 'after today'],
    ['2027-03-28', 'earliest race date for this one is Mon 29 Mar 2027'],
    ['2027-12-04', 'too far off'],
  ])('to %s is refused', (day, message) => {
    expect(() => after(inWeek3, raceOn(day))).toThrow(message);
  });
});

describe('time off', () => {
  test('is excused in every tally', () => {
    const plan = after(on(inWeek3, '2027-03-18'), off(WEEK_3, '2027-03-17'));
    const skipped = after(plan, skipSession(sessionOn(plan, '2027-03-19').id));
    const ended = doneBefore(skipped, '2027-05-23');
    const weeks = summariseWeeks(ended);
    const { doneCount, sessionCount } = completionOf(ended);
    expect(sessionCount - doneCount).toBe(1);
    expect(weeks.flatMap(({ asked }) => asked)).toHaveLength(sessionCount);
    expect(weeks[2].asked).toHaveLength(2);
  });

  test('for illness inside a trip leaves the rest of the trip', () => {
    const plan = after(
      inWeek3,
      off('2027-03-16', '2027-03-25', 'travel'),
      off('2027-03-18', '2027-03-19'),
    );
    expect(
      shown(plan, '2027-03-16', '2027-03-26').filter(({ status }) => status === 'upcoming'),
    ).toEqual([]);
    expect(todayState(on(plan, '2027-03-18')).day).toMatchObject({
      leave: { reason: 'illness' },
      backOn: '2027-03-26',
    });
  });

  test('can have its first day changed while it runs, and be cancelled once it is past', () => {
    const ill = after(on(inWeek3, '2027-03-18'), off('2027-03-17', '2027-03-19'));
    const earlier = after(ill, saveTimeOff({ ...ill.enrollment.timeOff[0], from: WEEK_3 }));
    expect(earlier.enrollment.timeOff).toMatchObject([{ from: WEEK_3, to: '2027-03-19' }]);
    expect(sessionOn(earlier, WEEK_3).status).toBe('skipped');
    const cancelled = after(
      on(earlier, '2027-03-22'),
      cancelTimeOff(earlier.enrollment.timeOff[0].id),
    );
    expect(sessionOn(cancelled, WEEK_3).status).toBe('upcoming');
  });

  test('on a rest day says that no session changed', () => {
    const changes = changedSessions(inWeek3, after(inWeek3, off('2027-03-16', '2027-03-16')));
    expect(changesText(changes)).toBe('No session changed.');
  });

  test('that costs the full simulation says so in its preview', () => {
    const full = inWeek3.sessions.findLast(({ raceShare }) => raceShare === 1);
    const ill = after(inWeek3, off(full.scheduledDate, full.scheduledDate));
    const told = changedSessions(inWeek3, ill).filter(({ landmark }) => landmark);
    expect(told.map(({ text }) => text).join()).toContain(
      workoutOn(inWeek3, full.scheduledDate).title,
    );
  });
});

describe('a trip', () => {
  const trip = { id: 'trip', from: WEEK_3, to: '2027-03-21' };

  test('to a hotel gym needs only a treadmill and dumbbells', () => {
    const away = after(
      inWeek3,
      changeProfile((profile) => withTripAdded(profile, { ...trip, kitId: 'hotel' }, WEEK_3)),
    );
    const days = shown(away, WEEK_3, '2027-03-22').map(({ scheduledDate }) => scheduledDate);
    const kit = days
      .flatMap((day) => exercisesOn(away, day))
      .flatMap((id) => exerciseOf(id).equipment ?? []);
    expect(kit).toContain('dumbbell');
    expect(HOTEL_KIT.equipment).toEqual(expect.arrayContaining([...new Set(kit)]));
  });

  test('outlives the removal of its kit', () => {
    const profile = withKitRemoved(
      withTripAdded(fresh.inputs.profile, { ...trip, kitId: 'home' }, WEEK_3),
      'home',
    );
    expect(kitOn(profile, WEEK_3).equipment).toEqual(['running_space']);
  });
});

describe('the end of a plan', () => {
  const raceDay = doneBefore(inWeek3, RACE);

  test('cannot come by ticking or a stray tap on a race that is weeks away', () => {
    expect(() => after(inWeek3, tickSession(raceId))).toThrow('still to come');
    const raceEve = doneBefore(inWeek3, '2027-05-21');
    const rest = openSessions(raceEve).filter(({ id }) => id !== raceId);
    const ready = after(raceEve, ...rest.map(({ id }) => tickSession(id)));
    expect(() => after(ready, tickSession(raceId))).toThrow('still to come');
  });

  test('by a tick can be undone', () => {
    const ticked = after(raceDay, tickSession(raceId));
    expect(ticked.enrollment.status).toBe('completed');
    expect(after(ticked, reopenSession(raceId)).enrollment.status).toBe('active');
  });

  test('comes with the result, whatever was left open, and an easy week follows', () => {
    const raced = after(on(inWeek3, RACE), playSession(raceId, result(5400)));
    expect(raced.enrollment.status).toBe('completed');
    expect(raced.sessions.filter(({ status }) => status === 'upcoming')).toEqual([]);
    expect(planTotals(raced)).toMatchObject({ doneCount: 9, result: { finishSec: 5400 } });
    expect(easyWeek(raced.inputs.logs, '2027-05-29').until).toBe('2027-05-29');
    expect(easyWeek(raced.inputs.logs, '2027-05-30')).toBeUndefined();
    expect(suggestedStart(raced.inputs.logs, '2027-05-23')).toBe('2027-05-31');
  });

  test('has the same distance however slow the race shows the athlete to be', () => {
    const slow = changeProfile((profile) => ({ ...profile, fiveKmSec: 2400, lastRaceSec: 9000 }));
    const raced = after(raceDay, playSession(raceId, result(9000)));
    expect(planTotals(after(raced, slow))).toEqual(planTotals(raced));
  });

  test('by abandoning keeps the weeks that were trained, and no more', () => {
    const ended = on(after(on(inWeek3, '2027-03-18'), abandonPlan), '2027-06-01');
    expect(shown(ended)).toEqual(shown(on(inWeek3, '2027-03-18'), '', '2027-03-18'));
    expect(summariseWeeks(ended)).toHaveLength(3);
  });

  test('without a result counts the rest as skipped', () => {
    const finished = after(on(inWeek3, '2027-05-24'), finishPlan);
    expect(sessionOf(finished, raceId).status).toBe('skipped');
    expect(completionOf(finished).doneCount).toBe(8);
  });
});

describe('a season', () => {
  const next = {
    template: TEMPLATE,
    division: fresh.enrollment.division,
    startDate: '2027-03-22',
    raceDate: '2027-06-12',
  };

  test('starting a plan abandons the one before it', () => {
    const inputs = withWrites(inWeek3.inputs, startPlan(next, inWeek3.inputs, originOn(WEEK_3)));
    expect(currentPlan(inputs).enrollment.raceDate).toBe('2027-06-12');
    expect(inputs.planEnrollment[fresh.enrollment.id].status).toBe('abandoned');
  });

  test('of two plans started on different devices the later is active, and the other stays ended', () => {
    const elsewhere = startPlan(next, { ...inWeek3.inputs, planEnrollment: {} }, originOn(WEEK_3));
    const inputs = withWrites(inWeek3.inputs, elsewhere);
    expect(replacedPlans(inputs).map(({ id }) => id)).toEqual([fresh.enrollment.id]);
    expect(derivePlan(inputs, replacedPlans(inputs)[0]).enrollment.status).toBe('abandoned');
    expect(currentPlan(after(currentPlan(inputs), abandonPlan).inputs)).toBeUndefined();
  });

  test('a plan whose program has not arrived is not taken for finished', () => {
    const plan = currentPlan({ ...inWeek3.inputs, planProgram: {} });
    expect([plan.enrollment.status, todayState(plan).day.kind]).toEqual(['active', 'waiting']);
  });

  test('a base block ends in a test, and becomes a race plan when a race is booked', () => {
    const block = doneBefore(aPlan({}, { noRace: true }), WEEK_3);
    expect(block.sessions.at(-1).kind).toBe('benchmark');
    const booked = after(block, changeRace({ raceDate: '2027-06-05' }));
    expect(booked.sessions.at(-1)).toMatchObject({ kind: 'race', scheduledDate: '2027-06-05' });
    expect(shown(booked, '', WEEK_3)).toEqual(shown(block, '', WEEK_3));
  });

  test('a tune-up’s result closes only the tune-up', () => {
    const plan = on(
      after(inWeek3, addTuneUp({ date: '2027-04-17', raceCategory: 'open' })),
      '2027-04-17',
    );
    const { day } = todayState(plan);
    expect(day.kind).toBe('race_day');
    expect(after(plan, playSession(day.session.id, result(5400))).enrollment.status).toBe('active');
    expect(() => after(inWeek3, addTuneUp({ date: '2027-05-15', raceCategory: 'open' }))).toThrow(
      'and Sat 8 May 2027',
    );
  });

  test('a commitment is on Today and can be logged, and is never missed', () => {
    const commitments = [
      { id: 'club', weekday: 4, title: 'Football', kind: 'sport', minutes: 90, hard: true },
    ];
    const thursday = doneBefore(aPlan({ commitments }), '2027-03-04');
    const { day } = todayState(thursday);
    expect(day.kind).toBe('commitment');
    expect(after(thursday, tickSession(day.session.id)).inputs.logs[0]).toMatchObject({
      title: 'Football',
      activeSec: 5400,
    });
    expect(todayState(on(thursday, '2027-03-05')).missed).toEqual([]);
  });
});
