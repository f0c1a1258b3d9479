import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { lastTime } from '@hyrox/domain/plan/lastTime';
import { moveOptions, moveSession, moveWarnings } from '@hyrox/domain/plan/moveSession';
import { trackText } from '@hyrox/domain/plan/onTrack';
import { changeProfile, changeTrainingDays, declineChange } from '@hyrox/domain/plan/planActs';
import {
  canReopen,
  changeRows,
  editSession,
  markTooEasy,
  reopenSession,
  replaceSession,
  restoreSession,
  skipSession,
  tickSession,
  tweakSession,
} from '@hyrox/domain/plan/sessionActs';
import { sessionOf } from '@hyrox/domain/plan/sessionStatus';
import { missedText, todayState } from '@hyrox/domain/plan/todayState';
import { nextSwap, swapChoices, swapTweak, timeLimits, tweakText } from '@hyrox/domain/plan/tweaks';
import { undoOf } from '@hyrox/domain/plan/undo';
import { dueReview } from '@hyrox/domain/plan/weekReview';
import { describe, expect, test } from 'vitest';
import {
  after,
  doneBefore,
  on,
  originOn,
  playSession,
  saveLog,
} from '../../domain/test/support/livedPlan';
import { aPlan, exercisesOn, HOME, sessionOn, shown, workoutOn } from './support';

const WEEK_3 = '2027-03-15';
const fresh = aPlan();
const inWeek3 = doneBefore(fresh, WEEK_3);
const todays = sessionOn(inWeek3, WEEK_3);
const shorter = changeProfile((profile) => ({ ...profile, defaultDurationMin: 30 }));

describe('what is stored', () => {
  test('a new plan stores its program once and no session', () => {
    expect([fresh.inputs.planSession, fresh.inputs.workout]).toEqual([{}, {}]);
    expect(JSON.stringify(fresh.inputs.planEnrollment).length).toBeLessThan(1000);
    expect(fresh.sessions.at(-1)).toMatchObject({ kind: 'race', scheduledDate: '2027-05-22' });
  });

  test('logging a session and deleting the log leaves the plan as it was', () => {
    const logged = after(inWeek3, playSession(todays.id));
    expect(sessionOf(logged, todays.id).status).toBe('done');
    const deleted = after(
      logged,
      saveLog({ ...logged.wholeLogs[`log-${todays.id}`], deleted: true }),
    );
    expect(shown(deleted)).toEqual(shown(inWeek3));
  });

  test('a tick is an estimate on the session’s own day, and undoing it deletes it', () => {
    const late = after(on(inWeek3, '2027-03-16'), tickSession(todays.id));
    expect(late.logs.get(todays.id)).toMatchObject({ asPlanned: true, localDate: WEEK_3 });
    expect(late.logs.get(todays.id).evidence).toBeUndefined();
    expect(after(late, reopenSession(todays.id)).inputs.logs).toEqual(inWeek3.inputs.logs);
  });

  test('a timed session cannot be undone apart from its log, nor ticked over it', () => {
    const logged = after(inWeek3, playSession(todays.id));
    expect(canReopen(logged, sessionOf(logged, todays.id))).toBe(false);
    expect(() => after(logged, tickSession(todays.id))).toThrow('already done');
  });

  test('a change of days or minutes leaves the days that have passed, missed ones too', () => {
    const thursday = on(inWeek3, '2027-03-18');
    const changed = after(thursday, shorter, changeTrainingDays([2, 4, 7]));
    expect(shown(changed, '', '2027-03-18')).toEqual(shown(thursday, '', '2027-03-18'));
    expect(shown(changed, '2027-03-22', '2027-03-29').map((each) => each.scheduledDate)).toEqual([
      '2027-03-23',
      '2027-03-25',
      '2027-03-28',
    ]);
  });

  test('Undo puts back only what its act changed', () => {
    const writes = skipSession(todays.id)(inWeek3, originOn(WEEK_3));
    const later = after(
      inWeek3,
      () => writes,
      (plan) => changeRows(plan, [[todays, { tweaks: { easier: true } }]]),
    );
    const undone = after(later, () => ({
      bookkeeping: [],
      facts: undoOf(inWeek3, writes, later.inputs),
    }));
    expect(sessionOf(undone, todays.id)).toMatchObject({
      status: 'upcoming',
      tweaks: { easier: true },
    });
  });
});

describe('edits and one-tap changes', () => {
  const mine = { ...workoutOn(inWeek3, WEEK_3), title: 'Mine' };

  test('an edit is a copy that no change of profile refits, until it is given up', () => {
    const edited = after(inWeek3, editSession(todays.id, mine), shorter);
    expect(workoutOn(edited, WEEK_3)).toMatchObject({ title: 'Mine', blocks: mine.blocks });
    expect(
      workoutOn(after(edited, restoreSession(todays.id)), WEEK_3).estDurationMin,
    ).toBeLessThanOrEqual(30);
  });

  test('another workout in a simulation’s place is not logged as a simulation', () => {
    const { id } = fresh.sessions.find(({ kind }) => kind === 'simulation');
    const ticked = after(fresh, replaceSession(id, mine), tickSession(id));
    expect(ticked.logs.get(id)).toMatchObject({ title: 'Mine', raceShare: undefined });
    expect(ticked.logs.get(id).kind).not.toBe('simulation');
  });

  test('changes combine, leave the other sessions alone, and come off again', () => {
    const tweaked = after(
      inWeek3,
      tweakSession(todays.id, { kitId: 'home' }),
      tweakSession(todays.id, { maxMin: 20 }),
    );
    const kit = exercisesOn(tweaked, WEEK_3).flatMap((id) => exerciseOf(id).equipment ?? []);
    expect(HOME.equipment).toEqual(expect.arrayContaining([...new Set(kit)]));
    expect(workoutOn(tweaked, WEEK_3).estDurationMin).toBeLessThanOrEqual(20);
    expect(timeLimits(tweaked, sessionOf(tweaked, todays.id))).toContain(30);
    expect(shown(tweaked, '2027-03-16')).toEqual(shown(inWeek3, '2027-03-16'));
    const undone = after(tweaked, tweakSession(todays.id, { kitId: undefined, maxMin: undefined }));
    expect(shown(undone)).toEqual(shown(inWeek3));
  });

  test('the message of a change that changed nothing says so', () => {
    const [before, capped] = [inWeek3, after(inWeek3, tweakSession(todays.id, { maxMin: 240 }))];
    expect(tweakText(workoutOn(before, WEEK_3), workoutOn(capped, WEEK_3))).toBe(
      'That leaves this session as it was.',
    );
  });

  test('repeated taps on Swap come back to the planned exercise', () => {
    const lifting = inWeek3.sessions.find(({ kind, week }) => kind === 'strength' && week === 3);
    const firstItem = (plan) =>
      workoutOn(plan, lifting.scheduledDate).blocks.find(({ role }) => role === 'main').items[0];
    const seen = [firstItem(inWeek3).exerciseId];
    for (let plan = inWeek3; seen.length < 10 && (seen.length === 1 || seen.at(-1) !== seen[0]);) {
      const session = sessionOf(plan, lifting.id);
      const choices = swapChoices(plan, session, firstItem(plan));
      const to = nextSwap(choices, firstItem(plan));
      plan = after(plan, tweakSession(lifting.id, swapTweak(session, choices.planned, to)));
      seen.push(firstItem(plan).exerciseId);
    }
    expect(seen.at(-1)).toBe(seen[0]);
    expect(new Set(seen).size).toBeGreaterThan(1);
  });
});

describe('moving', () => {
  test('onto another session’s day swaps the two', () => {
    const other = sessionOn(inWeek3, '2027-03-17');
    const swapped = after(inWeek3, moveSession(todays.id, '2027-03-17'));
    expect([sessionOn(swapped, WEEK_3).id, sessionOn(swapped, '2027-03-17').id]).toEqual([
      other.id,
      todays.id,
    ]);
  });

  test('leaves the rest of the week on its days, until the training days change', () => {
    const moved = after(inWeek3, moveSession(todays.id, '2027-03-16'));
    expect(sessionOn(moved, WEEK_3)).toBeUndefined();
    expect(shown(moved, '2027-03-17', '2027-03-22')).toEqual(
      shown(inWeek3, '2027-03-17', '2027-03-22'),
    );
    expect(moveWarnings(inWeek3, todays.id, '2027-03-16', originOn(WEEK_3))[0]).toMatch(
      /^Hard days back to back/,
    );
    const days = shown(after(moved, changeTrainingDays([2, 4, 7])), WEEK_3, '2027-03-22');
    expect(days.map(({ scheduledDate }) => scheduledDate)).toEqual([
      '2027-03-16',
      '2027-03-18',
      '2027-03-21',
    ]);
  });

  test('a skipped session’s day is free, and the skip stays where it was', () => {
    const other = sessionOn(inWeek3, '2027-03-17');
    const skipped = after(inWeek3, skipSession(other.id));
    expect(moveOptions(skipped, todays.id)).toContainEqual({
      day: '2027-03-17',
      swapsWith: undefined,
    });
    const moved = after(skipped, moveSession(todays.id, '2027-03-17'));
    expect(sessionOf(moved, other.id)).toMatchObject({
      scheduledDate: '2027-03-17',
      status: 'skipped',
    });
  });

  test('a hard session to the day before the race gets a warning', () => {
    const hard = fresh.sessions.findLast(({ hard, kind }) => hard && kind !== 'race');
    expect(moveWarnings(fresh, hard.id, '2027-05-21', originOn(WEEK_3)).join()).toContain(
      'too close to your race',
    );
  });
});

describe('after missed days', () => {
  test('a missed gym session that is done on a home day gets the kit of that day', () => {
    const split = aPlan({ kits: [HOME, FULL_GYM], weekdayKits: [{ weekday: 6, kitId: 'gym' }] });
    const sunday = on(doneBefore(split, '2027-03-20'), '2027-03-21');
    const kitOn = (plan, day) =>
      new Set(exercisesOn(plan, day).flatMap((id) => exerciseOf(id).equipment ?? []));
    expect(
      [...kitOn(sunday, '2027-03-20')].filter((each) => !HOME.equipment.includes(each)),
    ).not.toEqual([]);
    const moved = after(sunday, moveSession(sessionOn(sunday, '2027-03-20').id, '2027-03-21'));
    expect(HOME.equipment).toEqual(expect.arrayContaining([...kitOn(moved, '2027-03-21')]));
  });

  test('the day after a hard catch-up offers no second big session', () => {
    const plan = doneBefore(aPlan({}, { trainingDays: [1, 3, 7] }), WEEK_3);
    const [monday, wednesday] = [WEEK_3, '2027-03-17'].map((day) => sessionOn(plan, day));
    expect([monday, wednesday].every(({ hard, spec }) => hard || spec.long)).toBe(true);
    const thursday = on(plan, '2027-03-18');
    expect(todayState(thursday).day).toMatchObject({
      kind: 'catch_up',
      session: { id: wednesday.id },
    });
    const friday = on(after(thursday, playSession(monday.id)), '2027-03-19');
    expect(todayState(friday).day.kind).toBe('rest');
  });

  test('after eight weeks without training, Today leads with a short, easy way back', () => {
    const { scheduledDate } = fresh.sessions.findLast(({ raceShare }) => raceShare === 1);
    const back = on(fresh, scheduledDate);
    const state = todayState(back);
    expect(state.day.session).toMatchObject({ hard: false });
    expect(state.day.session.kind).not.toBe('simulation');
    expect(workoutOn(back, scheduledDate).estDurationMin).toBeLessThanOrEqual(45);
    expect(missedText(state)).toMatch(/^You missed \d\d sessions\. Don’t make them up/);
    expect(trackText(back)).toMatch(/^Behind the plan: 0 of \d\d sessions done/);
  });

  test('a week without training is not called on course, however good the weeks before', () => {
    const faithful = doneBefore(fresh, '2027-04-26');
    expect(trackText(faithful)).toMatch(/^On course/);
    expect(trackText(on(faithful, '2027-05-03'))).toMatch(/^Behind the plan: 32 of 36/);
  });
});

describe('learning', () => {
  test('a missed week is held, the review says so, and declining brings the step back', () => {
    const lapsed = on(doneBefore(fresh, '2027-03-09'), WEEK_3);
    const { changes, verdict } = dueReview(lapsed);
    expect([verdict, changes.length]).toEqual(['That week got away from you.', 1]);
    const declined = after(lapsed, declineChange(changes[0].id));
    expect(declined.changes).toMatchObject([{ declined: true }]);
    expect(shown(declined, WEEK_3)).not.toEqual(shown(lapsed, WEEK_3));
  });

  test('the athlete’s note comes back with the thread’s next session', () => {
    const lifting = fresh.sessions.find(({ kind }) => kind === 'strength');
    const logged = after(
      on(fresh, lifting.scheduledDate),
      playSession(lifting.id, { notes: 'Left knee' }),
    );
    const later = logged.sessions.filter(
      ({ scheduledDate }) => scheduledDate > lifting.scheduledDate,
    );
    const notes = (session) => lastTime(logged, session)?.log.notes;
    expect(notes(later.find(({ thread }) => thread === lifting.thread))).toBe('Left knee');
    expect(notes(later.find(({ kind }) => kind === 'endurance'))).toBeUndefined();
  });

  test('“Too easy” changes what is to come, and says why', () => {
    const run = inWeek3.sessions.find(({ kind, week }) => kind === 'station_run' && week === 2);
    const marked = after(inWeek3, markTooEasy(run.id, true));
    expect(marked.changes).toHaveLength(1);
    expect(shown(marked, shiftDay(run.scheduledDate, 1))).not.toEqual(
      shown(inWeek3, shiftDay(run.scheduledDate, 1)),
    );
  });
});
