import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { daysBetween, shiftDay, weekdayOf } from '@hyrox/domain/calendar/days';
import { checkSeason } from '@hyrox/domain/program/checkPlan';
import { layOutSeason } from '@hyrox/domain/program/season/layOutSeason';
import { describe, expect, test } from 'vitest';
import { dumbbellKit, MONDAY, requestFor, seededRequest } from '../../test/support/seasonCases';
import { itemsIn, keptAs, lifeFaults, mainOf } from '../../test/support/seasonFaults';

const ID = 'open-intermediate-12w-4d';
const season = (answers = {}, changes = {}, id = ID) =>
  layOutSeason(requestFor(id, answers, changes));
const inWeek = ({ sessions }, week) => sessions.filter((session) => session.week === week);
/** A week as "weekday thread", with a mark on the hard days. */
const outline = (laid, week) =>
  inWeek(laid, week).map(
    ({ scheduledDate, thread, hard }) => `${weekdayOf(scheduledDate)} ${thread}${hard ? '!' : ''}`,
  );
const day = (week, weekday) => shiftDay(MONDAY, 7 * (week - 1) + weekday - 1);
const log = (localDate, more = {}) => ({
  ...{
    id: localDate,
    workoutId: 'w',
    title: 'Football',
    localDate,
    startedAt: `${localDate}T18:00:00.000Z`,
  },
  ...{
    activeSec: 3600,
    totalDistanceM: 0,
    shareStatus: 'none',
    scores: [],
    secByCategory: {},
    ...more,
  },
});

describe('random weeks', () => {
  test('keep every rule, and only a simulation runs over its day, saying so', () => {
    // These have mixed kits, a gym day that is taken, or two short days.
    const awkward = [282, 492, 708, 714, 1068, 1140, 1398, 1860, 2046, 2190, 2298, 3360];
    for (const seed of [...Array(50).keys(), ...awkward]) {
      const request = seededRequest(seed);
      const { sessions } = layOutSeason(request);
      expect(checkSeason(sessions, request), `seed ${seed}`).toEqual([]);
    }
    const [, , full] = season({
      defaultDurationMin: 45,
      weekdayMinutes: [{ weekday: 3, minutes: 70 }],
    }).sessions.filter(({ raceShare }) => raceShare);
    expect(weekdayOf(full.scheduledDate)).toBe(3);
    expect(full.workout.notices[0]).toMatch(/^Longer than your usual 70 min/);
  }, 60_000);

  test('keep them through illness, a moved race and new days', () => {
    for (const seed of [...Array(20).keys(), 54])
      expect(lifeFaults(seed, seededRequest(seed)), `seed ${seed}`).toEqual([]);
  }, 60_000);
});

describe('the week', () => {
  test.each([[[2, 5]], [[3, 6]], [[6, 7]], [[4, 6]]])(
    'two days, %j, still lift and run into stations every week',
    (trainingDays) => {
      const laid = season({ defaultDurationMin: 45 }, { trainingDays });
      for (const { week } of laid.weeks.filter(({ phase }) => phase !== 'taper')) {
        const threads = inWeek(laid, week).map(({ thread }) =>
          thread.replace('simulation', 'stations'),
        );
        expect(threads.sort(), `week ${week}`).toEqual(['stations', 'strength']);
      }
      expect(laid.notices).toContainEqual(
        expect.stringContaining('would help most is a third day'),
      );
    },
  );

  test('a seventh day is easy', () => {
    const week = inWeek(season({}, { trainingDays: [1, 2, 3, 4, 5, 6, 7] }), 3);
    expect(week).toHaveLength(7);
    expect(week.filter(({ kind }) => kind === 'endurance' || kind === 'recovery')).toHaveLength(3);
  });

  test('the long run takes the longest day, unless it is pinned', () => {
    const minutes = { defaultDurationMin: 40, weekdayMinutes: [{ weekday: 3, minutes: 100 }] };
    expect(outline(season(minutes), 3)).toContain('3 long');
    const pinned = season({ ...minutes, longRunDay: 5 }).sessions.filter(
      ({ thread }) => thread === 'long',
    );
    expect(new Set(pinned.map(({ scheduledDate }) => weekdayOf(scheduledDate)))).toEqual(
      new Set([5]),
    );
  });

  test('a weekend gym gets the barbell and the stations, one hard and one moderate', () => {
    const weekdayKits = [6, 7].map((weekday) => ({ weekday, kitId: FULL_GYM.id }));
    const laid = season(
      { kits: [dumbbellKit(10), FULL_GYM], weekdayKits },
      { trainingDays: [2, 4, 6, 7] },
    );
    expect(outline(laid, 3).slice(2).sort()).toEqual(['6 strength', '7 stations!']);
    expect(itemsIn(inWeek(laid, 3)).filter(({ standsInFor }) => standsInFor)).toEqual([]);
  });

  describe('one gym day', () => {
    const garage = {
      kits: [dumbbellKit(10), FULL_GYM],
      weekdayKits: [{ weekday: 6, kitId: FULL_GYM.id }],
    };
    const days = { trainingDays: [2, 4, 6] };

    test('has the real ball and bag beside the barbell', () => {
      const [saturday] = inWeek(season(garage, days), 3).slice(-1);
      expect(itemsIn([saturday]).map(({ exerciseId }) => exerciseId)).toEqual(
        expect.arrayContaining(['back_squat', 'sled_push', 'sandbag_lunge', 'wall_ball']),
      );
    });

    test('meets race loads in training when a tune-up takes the big simulation', () => {
      const tuneUps = [{ id: 't', date: day(9, 6), raceCategory: 'open' }];
      const answers = { ...garage, sex: 'men', defaultDurationMin: 45 };
      const request = requestFor('open-beginner-12w-3d', answers, { ...days, tuneUps });
      const { sessions, notices } = layOutSeason(request);
      const training = sessions.filter(({ kind, phase }) => kind !== 'race' && phase !== 'taper');
      const carries = itemsIn(training).filter(({ exerciseId }) => exerciseId === 'farmers_carry');
      expect(Math.max(...carries.map(({ loadKg }) => loadKg))).toBe(24);
      expect(notices.join()).not.toContain('race weight');
      const atHalfWeight = JSON.parse(JSON.stringify(training), (key, value) =>
        key === 'loadKg' ? value / 2 : value,
      );
      expect(checkSeason(atHalfWeight, request).map(({ rule }) => rule)).toContain('race_loads');
    });

    test('that a class takes leaves no day for race loads, and the plan says so', () => {
      const commitments = [
        { id: 'c', weekday: 6, title: 'Class', kind: 'class', minutes: 60, hard: true },
      ];
      expect(season({ ...garage, commitments }, days).notices).toContainEqual(
        expect.stringMatching(/^Your week leaves no free day .* race weight in the sled push/),
      );
    });

    test('keeps a pinned long run, except for the simulations, and the plan says which', () => {
      const laid = season({ ...garage, longRunDay: 6 }, days);
      const saturdays = laid.sessions.filter(
        ({ scheduledDate, week }) => weekdayOf(scheduledDate) === 6 && week <= 10,
      );
      expect(saturdays.filter(({ spec }) => !spec.long).map(({ week }) => week)).toEqual([5, 7, 9]);
      expect(laid.notices).toContainEqual(expect.stringContaining('place in weeks 5, 7 and 9'));
    });
  });

  test('a test at home counts its work, so that its time can improve', () => {
    const { sessions } = season({ kits: [dumbbellKit(10)] }, { trainingDays: [2, 6] });
    const tests = sessions
      .filter(({ kind }) => kind === 'benchmark')
      .map((each) => mainOf(each)[0]);
    expect(tests).toHaveLength(2);
    expect(tests[1].items).toEqual(tests[0].items);
    expect(tests[0].items.filter(({ durationSec }) => durationSec)).toEqual([]);
  });

  test('a hard club run replaces the quality run, and a class replaces nothing but counts as a hard day', () => {
    const withClub = (kind) =>
      season({
        commitments: [{ id: 'c', weekday: 2, title: 'Club', kind, minutes: 60, hard: true }],
      });
    expect(outline(withClub('run'), 3).filter((entry) => /quality/.test(entry))).toEqual([]);
    expect(inWeek(withClub('run'), 3)).toHaveLength(4);
    expect(inWeek(withClub('class'), 3)).toHaveLength(5);
    expect(outline(withClub('class'), 3).filter((entry) => /^[13] .*!/.test(entry))).toEqual([]);
  });

  test('doubles run no quicker than the slower partner can hold, and practise in turns', () => {
    const answers = {
      fiveKmSec: 1230,
      goalSec: 3900,
      partner: { sex: 'women', level: 'beginner', fiveKmSec: 1740 },
    };
    const items = itemsIn(season(answers, {}, 'doubles-intermediate-12w-4d').sessions);
    const paces = items.flatMap((item) =>
      item.exerciseId === 'run' && item.paceZone === 'race' ? item.paceSecPerKm : [],
    );
    expect(Math.min(...paces)).toBeGreaterThan(1740 / 5);
    expect(items.filter(({ inTurns }) => inTurns).length).toBeGreaterThan(40);
  });

  test('sleds go in whole lengths of the lane, in simulations too', () => {
    const training = season({ sledLaneM: 15 }).sessions.filter(({ kind }) => kind !== 'race');
    const sleds = itemsIn(training).filter(({ exerciseId }) => exerciseId.startsWith('sled_'));
    expect(new Set(sleds.map(({ distanceM }) => distanceM % 15))).toEqual(new Set([0]));
  });
});

describe('the season', () => {
  test('a Thursday start with a Thursday race keeps the date formula and every rule', () => {
    const request = requestFor(ID, {}, { startDate: '2027-01-14', raceDate: '2027-04-08' });
    const { sessions } = layOutSeason(request);
    for (const { week, dayOffset, scheduledDate } of sessions)
      expect(daysBetween('2027-01-14', scheduledDate)).toBe(7 * (week - 1) + dayOffset);
    expect(checkSeason(sessions, request)).toEqual([]);
  });

  test('a tune-up replaces the big simulation, with nothing hard around it', () => {
    const tuneUps = [{ id: 't', date: day(8, 6), raceCategory: 'open' }];
    const { sessions } = season({}, { tuneUps });
    const near = sessions.filter(
      ({ scheduledDate }) => scheduledDate >= day(8, 3) && scheduledDate <= day(9, 3),
    );
    expect(near.filter(({ hard }) => hard).map(({ key, kind }) => [key, kind])).toEqual([
      ['tune-up-t', 'race'],
    ]);
    expect(sessions.filter(({ raceShare }) => raceShare > 0.5)).toEqual([]);
  });

  test('with no race, the block stays in its base phase and ends in a test', () => {
    const { sessions, weeks } = season({}, { hasRace: false, raceDate: day(8, 6) });
    expect(weeks.map(({ phase, lighter }) => (lighter ? 'lighter' : phase)).join(' ')).toBe(
      'base base base lighter base base base lighter',
    );
    expect(sessions.at(-1)).toMatchObject({ kind: 'benchmark', scheduledDate: day(8, 6) });
  });

  test('a plan that starts the day after a race opens with an easy week', () => {
    const laid = season({}, { logs: [log(shiftDay(MONDAY, -1), { kind: 'race' })] });
    expect(inWeek(laid, 1).map(({ kind }) => kind)).toEqual(Array(4).fill('recovery'));
    expect(inWeek(laid, 2).filter(({ hard }) => hard)).toHaveLength(3);
  });

  test('nothing falls in time off, and the week after it has nothing hard', () => {
    const laid = season({}, { timeOff: [{ from: day(3, 1), to: day(4, 7), reason: 'illness' }] });
    expect([...inWeek(laid, 3), ...inWeek(laid, 4)]).toEqual([]);
    expect(inWeek(laid, 5).map(({ hard }) => hard)).toEqual([false, false, false, false]);
    expect(inWeek(laid, 5)[0].why).toMatch(/coming back/);
  });

  test('after eight weeks with no training, the full simulation gives way to an easy return', () => {
    const laid = season({}, { today: day(9, 6) });
    const today = laid.sessions.find(({ scheduledDate }) => scheduledDate === day(9, 6));
    expect(today).toMatchObject({ kind: 'recovery', hard: false });
    expect(today.workout.estDurationMin).toBeLessThanOrEqual(30);
    expect(laid.sessions.filter(({ raceShare }) => raceShare > 0.5)).toEqual([]);
  });
});

describe('laying out again', () => {
  const asSeen = (sessions) =>
    sessions.map(({ key, scheduledDate, workout }) => ({ key, scheduledDate, workout }));

  test('on any day, with the past done as planned, gives the same remaining sessions', () => {
    for (let seed = 200; seed < 212; seed++) {
      const request = seededRequest(seed);
      const { sessions } = layOutSeason(request);
      for (const index of [2, 9, 17, sessions.length - 4].filter((at) => at < sessions.length)) {
        const today = sessions[index].scheduledDate;
        const kept = sessions
          .filter(({ scheduledDate }) => scheduledDate < today)
          .map((each) => keptAs('done', each));
        const again = layOutSeason({ ...request, kept, today, from: today }).sessions;
        expect(asSeen(again), `seed ${seed} on ${today}`).toEqual(
          asSeen(sessions.slice(kept.length)),
        );
      }
    }
  }, 60_000);

  test('keeping one later session as it is changes no other', () => {
    const { sessions } = season({ defaultDurationMin: 60 });
    for (const kept of sessions.filter(({ week }) => week === 4 || week === 11)) {
      const again = season(
        { defaultDurationMin: 60 },
        { kept: [keptAs('upcoming', kept)] },
      ).sessions;
      expect(asSeen(again), kept.key).toEqual(
        asSeen(sessions.filter((session) => session !== kept)),
      );
    }
  });
});

describe('lessons', () => {
  const answers = { lifts: [{ id: 'back_squat', loadKg: 120, reps: 5 }] };
  const planned = season(answers);
  const squatKg = (laid, week) => itemsIn(inWeek(laid, week)).find(({ anchor }) => anchor).loadKg;
  /** The plan on the Monday of week 2. */
  function afterWeekOne(keep, more = {}) {
    const kept = inWeek(planned, 1).map(keep);
    return season(answers, { kept, from: day(2, 1), today: day(2, 1), ...more });
  }
  const done = (session) => keptAs('done', session);
  const felt = (rpe) =>
    inWeek(planned, 1).map(({ scheduledDate }) =>
      log(scheduledDate, { sessionId: 's', rpe, plannedRpe: 7 }),
    );

  test('missing half the week holds the step, unless the athlete declines', () => {
    const missing = (session, index) => keptAs(index < 2 ? 'skipped' : 'done', session);
    const held = afterWeekOne(missing);
    expect(held.changes).toEqual([
      {
        id: 'hold-2',
        week: 2,
        text: 'You missed 2 of 4 sessions in week 1, so the steps are held.',
      },
    ]);
    expect(squatKg(held, 2)).toBe(squatKg(planned, 1));
    const declined = afterWeekOne(missing, { declined: ['hold-2'] });
    expect(declined.changes[0].declined).toBe(true);
    expect(squatKg(declined, 2)).toBe(squatKg(planned, 2));
  });

  test('efforts above plan hold the step, and efforts below take the next one early', () => {
    expect(squatKg(afterWeekOne(done, { logs: felt(9) }), 2)).toBe(squatKg(planned, 1));
    expect(afterWeekOne(done, { logs: felt(7) }).changes).toEqual([]);
    expect(squatKg(afterWeekOne(done, { logs: felt(5) }), 2)).toBe(squatKg(planned, 3));
  });

  test('“Too easy” moves only its own thread', () => {
    const laid = afterWeekOne((session) => ({
      ...done(session),
      tooEasy: session.thread === 'stations',
    }));
    const runM = (from, week) =>
      itemsIn(inWeek(from, week).filter(({ thread }) => thread === 'stations'))[0].distanceM;
    expect(runM(laid, 2)).toBe(runM(planned, 3));
    expect(runM(laid, 2)).toBeGreaterThan(runM(planned, 2));
    expect(squatKg(laid, 2)).toBe(squatKg(planned, 2));
  });

  test('hard training outside the plan takes one of the week’s hard days', () => {
    const kept = planned.sessions
      .filter(({ scheduledDate }) => scheduledDate <= day(2, 1))
      .map(done);
    const laid = season(answers, {
      kept,
      from: day(2, 2),
      today: day(2, 2),
      logs: [log(day(2, 2), { hard: true })],
    });
    expect(
      inWeek(laid, 2)
        .filter(({ hard }) => hard)
        .map(({ thread }) => thread),
    ).toEqual(['stations']);
    expect(inWeek(laid, 2)[0].hard).toBe(false);
    expect(laid.changes[0].text).toBe(
      'Tuesday’s “Football” was hard, so it counts as one of the week’s hard days.',
    );
  });
});
