import { describe, expect, it } from 'vitest';
import {
  FULL_SIMULATION,
  mainItems,
  mainOf,
  once,
  ONE_BELL,
  specOf,
  traineeOf,
} from '../../test/support/fitting';
import { NOW, smallPlan, TRAINEE, trained } from '../../test/support/smallPlan';
import { FULL_GYM } from '../athlete/kits';
import { itemTarget } from '../workout/describe';
import { estimateSec } from '../workout/estimate';
import {
  refitPlan,
  sessionBody,
  withOtherWorkout,
  withOwnWorkout,
  withPlannedWorkout,
} from './personalise';
import { sessionOf } from './sessionStatus';

const OPEN = { division: { raceCategory: 'open', sex: 'women' } };
const SATURDAY = '2027-03-06';
const ORIGIN = { userId: 'sam', now: NOW, newId: () => 'own' };
const SLEDS = specOf(
  [
    {
      format: 'straight',
      rounds: 20,
      restSec: 120,
      items: [{ exerciseId: 'sled_push', distanceM: 25 }],
    },
  ],
  { kind: 'sled' },
);

const body = (spec, trainee = {}, session = {}) =>
  sessionBody(
    { spec, scheduledDate: SATURDAY, phase: 'build', ...session },
    OPEN,
    traineeOf({ kits: [FULL_GYM], ...trainee }),
  );
const workoutOf = (plan, id) => plan.workouts[sessionOf(plan, id).workoutId];

describe('a plan’s session', () => {
  it('uses its weekday’s kit, and a trip’s before that', () => {
    const kits = { kits: [ONE_BELL, FULL_GYM], weekdayKits: [{ weekday: 6, kitId: 'gym' }] };
    const lead = (trainee, scheduledDate) =>
      mainItems(body(SLEDS, trainee, { scheduledDate }))[0].exerciseId;
    expect(lead(kits, SATURDAY)).toBe('sled_push');
    expect(lead(kits, '2027-03-05')).toBe('kb_goblet_lunge');
    expect(
      lead({ ...kits, trips: [{ from: SATURDAY, to: SATURDAY, kitId: 'kit' }] }, SATURDAY),
    ).toBe('kb_goblet_lunge');
  });

  it('stays within the usual length plus a tenth, and within the plan’s budget', () => {
    expect(body(SLEDS, { defaultDurationMin: 50 }).estDurationMin).toBeOneOf([53, 54, 55]);
    expect(body(SLEDS, { defaultDurationMin: 50 }, { budgetMin: 30 }).estDurationMin).toBeOneOf([
      28, 29, 30,
    ]);
  });

  it('may run long as a simulation, and says so ahead', () => {
    const { estDurationMin, notices } = body(FULL_SIMULATION, { defaultDurationMin: 45 });
    expect(estDurationMin).toBeGreaterThan(100);
    expect(notices).toEqual([`Longer than your usual 45 min: allow about ${estDurationMin}.`]);
  });
});

describe('with a last race or a goal', () => {
  // A middle finisher's splits, but for slow sled pulls and wall balls.
  const lastRaceSplitsSec = [
    324, 313, 324, 168, 341, 520, 344, 386, 353, 326, 347, 138, 348, 300, 376, 600,
  ];
  const short = specOf([once({ exerciseId: 'kb_swing', reps: 50 })]);

  it('the two weakest stations get extra work, but not in the taper or on a run', () => {
    const extra = mainOf(body(short, { lastRaceSplitsSec })).at(-1);
    expect(extra.items.map((item) => item.exerciseId)).toEqual(['wall_ball', 'sled_pull']);
    expect(mainOf(body(short, { lastRaceSplitsSec }, { phase: 'taper' }))).toHaveLength(1);
    expect(mainOf(body({ ...short, kind: 'endurance' }, { lastRaceSplitsSec }))).toHaveLength(1);
    expect(mainOf(body(short))).toHaveLength(1);
  });

  it('a simulation’s targets add up to the goal less the roxzone', () => {
    const targets = mainItems(body(FULL_SIMULATION, { goalSec: 5400 })).map(
      (item) => item.targetSec,
    );
    const share = targets.reduce((sum, sec) => sum + sec) / 5400;
    expect(share).toBeGreaterThan(0.9);
    expect(share).toBeLessThan(0.94);
  });

  it('the extra work comes before the easy running that ends a session', () => {
    const items = [{ exerciseId: 'run', durationSec: 600, paceZone: 'easy' }];
    const jog = { title: 'Jog', format: 'straight', optional: true, items };
    const blocks = mainOf(
      body({ ...short, blocks: [...short.blocks, jog] }, { lastRaceSplitsSec }),
    );
    expect(blocks.map(({ title }) => title)).toEqual([undefined, 'Your weak stations', 'Jog']);
  });

  it('a goal that needs faster running than threshold comes with a warning', () => {
    const notices = (goalSec) => body(FULL_SIMULATION, { goalSec, fiveKmSec: 1500 }).notices;
    expect(notices(70 * 60)).toEqual([expect.stringContaining('points to 5:45/km')]);
    expect(notices(92 * 60)).toBeUndefined();
  });

  it('a doubles station’s target and estimate hold both halves, as its Lap does', () => {
    const station = (reps, inTurns) =>
      sessionBody(
        {
          spec: specOf([once({ exerciseId: 'wall_ball', reps, inTurns })], { kind: 'simulation' }),
          scheduledDate: SATURDAY,
          phase: 'build',
        },
        { division: { raceCategory: 'doubles', sex: 'women' } },
        traineeOf({ kits: [FULL_GYM], goalSec: 4950 }),
      );
    const [half, whole] = [station(50, true), station(100)];
    expect(mainItems(half)[0].targetSec).toBe(mainItems(whole)[0].targetSec);
    // Doubles women who finish in 1:22:30 take about 4:04.
    expect(itemTarget(mainItems(half)[0], 'metric')).toMatch(
      /^50 reps · 4 kg \(race load\) · your half · aim for 4:0\d for both halves$/,
    );
    expect(estimateSec(mainOf(half), traineeOf())).toBeCloseTo(50 * 3.7 * 1.6);
  });

  it('a stand-in gets no race target', () => {
    const items = mainItems(body(FULL_SIMULATION, { goalSec: 5400, kits: [ONE_BELL] }));
    expect(items.filter((item) => item.targetSec).map((item) => item.exerciseId)).toEqual([
      'burpee_broad_jump',
    ]);
  });
});

describe('refitting and editing', () => {
  const faster = { ...TRAINEE, fiveKmSec: 1200 };
  const own = { ...body(SLEDS), title: 'My sleds' };

  it('gives new paces to sessions to come or just missed, and not to one that is done', () => {
    const { plan } = trained(smallPlan(), { sat2: null });
    const after = refitPlan(plan, faster, '2027-03-08');
    expect(mainItems(workoutOf(after, 'mon2'))[0].paceSecPerKm).toBeOneOf([315, 316]);
    expect(mainItems(workoutOf(after, 'sat1'))[0].paceSecPerKm).toBeDefined();
    expect(workoutOf(after, 'sat2')).toBe(workoutOf(plan, 'sat2'));
  });

  it('copies first, edits the copy from then on, and never refits it', () => {
    const plan = smallPlan();
    const edited = withOwnWorkout(plan, 'wed1', own, ORIGIN);
    expect(edited.workouts['workout-wed1']).toBe(plan.workouts['workout-wed1']);
    const again = withOwnWorkout(
      edited,
      'wed1',
      { ...own, title: 'Mine again' },
      { ...ORIGIN, newId: () => 'other' },
    );
    expect(workoutOf(refitPlan(again, faster, '2027-03-01'), 'wed1')).toMatchObject({
      id: 'own',
      title: 'Mine again',
    });
  });

  it('stops being the planned kind when another workout takes its place, until that is undone', () => {
    const plan = smallPlan();
    const spec = { ...FULL_SIMULATION, kind: 'simulation', hard: true, raceShare: 1 };
    Object.assign(sessionOf(plan, 'wed1'), { spec, kind: 'simulation', hard: true, raceShare: 1 });
    const easy = {
      ...own,
      focus: 'endurance',
      blocks: [{ ...own.blocks[0], items: [{ exerciseId: 'run', durationSec: 600, rpe: 4 }] }],
    };
    const replaced = withOtherWorkout(plan, 'wed1', easy, ORIGIN);
    expect(sessionOf(replaced, 'wed1')).toMatchObject({
      kind: 'functional',
      hard: false,
      raceShare: undefined,
    });
    const restored = withPlannedWorkout(replaced, 'wed1', TRAINEE);
    expect(sessionOf(restored, 'wed1')).toMatchObject({
      kind: 'simulation',
      hard: true,
      raceShare: 1,
    });
  });

  it('goes back to the plan’s version on request', () => {
    const restored = withPlannedWorkout(
      withOwnWorkout(smallPlan(), 'wed1', own, ORIGIN),
      'wed1',
      TRAINEE,
    );
    expect(workoutOf(restored, 'wed1').title).toBe('Sleds');
    expect([restored.workouts.own, sessionOf(restored, 'wed1').plannedWorkoutId]).toEqual([
      undefined,
      undefined,
    ]);
  });
});
