import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  fitted,
  FULL_SIMULATION,
  kitOf,
  mainItems,
  mainOf,
  once,
  specOf,
  traineeOf,
} from '../../test/support/fitting';
import { exerciseOf, EXERCISES } from '../catalog/exercises';
import { raceSegments } from '../race/segments';
import { workoutBodySchema } from '../model/workout';
import { EQUIPMENT_IDS, FORMATS, JOINTS, LEVELS, SEXES, UNITS } from '../model/vocabulary';
import { itemTarget } from './describe';
import { easedText } from './easier';
import { isHard, plannedRpe } from './effort';
import { estimateSec, itemSec } from './estimate';
import { validateWorkout } from './validate';

const run = (distanceM, paceZone) => ({ exerciseId: 'run', distanceM, paceZone });
const REPEATS = {
  format: 'interval',
  rounds: 8,
  minRounds: 4,
  restSec: 90,
  items: [run(800, 'interval')],
};
const EXTRA = {
  format: 'straight',
  optional: true,
  items: [{ exerciseId: 'run', durationSec: 600, paceZone: 'easy' }],
};
const INTERVALS = specOf([REPEATS, EXTRA], { kind: 'run_intervals', hard: true });
const SQUATS = {
  format: 'straight',
  rounds: 5,
  restSec: 120,
  items: [{ exerciseId: 'back_squat', reps: 5 }],
};
const FIVE_KM = { fiveKmSec: 1500 };
const ids = (block) => block.items.map((item) => item.exerciseId);

describe('a fitted session', () => {
  it('warms up for its own main work, and stretches what it used', () => {
    const [runWarmUp, , , runCoolDown] = fitted(INTERVALS).blocks;
    expect(ids(runWarmUp)).toEqual(expect.arrayContaining(['run', 'leg_swing', 'strides']));
    expect(ids(runCoolDown)).toContain('calf_stretch');
    const [liftWarmUp, , liftCoolDown] = fitted([SQUATS]).blocks;
    expect(ids(liftWarmUp)).toContain('squat_pry');
    expect(liftWarmUp.items.filter(({ loadKg }) => loadKg)).toEqual([]);
    expect(ids(liftCoolDown)).toContain('quad_stretch');
  });

  it('lets an easy continuous run be its own warm-up, and cuts it to the minute', () => {
    const long = [
      { format: 'straight', items: [{ exerciseId: 'run', durationSec: 3600, paceZone: 'easy' }] },
    ];
    expect(fitted(long, { maxMin: 33 }).blocks).toMatchObject([
      { role: 'main', items: [{ durationSec: 33 * 60 }] },
    ]);
  });

  it('is never stretched to fill the time', () => {
    expect(fitted(INTERVALS, { maxMin: 200 })).toEqual(fitted(INTERVALS));
  });

  it('loses optional work, then rounds, and keeps the distance and pace that are its purpose', () => {
    // 800 m at 4:51/km is 233 s, so five with their rests take 25:25 of the 35 minutes.
    const workout = fitted(INTERVALS, { maxMin: 35, trainee: FIVE_KM });
    expect(mainOf(workout)).toMatchObject([
      {
        rounds: 5,
        restSec: 90,
        items: [{ distanceM: 800, paceSecPerKm: expect.closeTo(291, -0.6) }],
      },
    ]);
    expect(workout.estDurationMin).toBe(35);
  });

  it('keeps all sixteen parts of a shortened simulation, and says that it is one', () => {
    const workout = fitted(FULL_SIMULATION, { maxMin: 30 });
    expect(mainItems(workout)).toHaveLength(16);
    expect(workout.title).toBe('Full simulation, shortened');
    expect(workout.notices).toEqual([expect.stringContaining('Shortened')]);
  });

  it('when made easier has the same exercises, with less load, pace and volume', () => {
    const spec = specOf([REPEATS, SQUATS], { hard: true });
    const [planned, easier] = [{}, { easier: true }].map((tweaks) =>
      fitted(spec, { tweaks, trainee: FIVE_KM }),
    );
    expect(mainItems(planned)).toMatchObject([
      { paceSecPerKm: expect.closeTo(291, -0.6), rpe: 8 },
      { loadKg: 40, rpe: 8 },
    ]);
    expect(mainItems(easier)).toMatchObject([
      { paceSecPerKm: 316, rpe: 7 },
      { exerciseId: 'back_squat', loadKg: 35, rpe: 7 },
    ]);
    expect(easier.estDurationMin).toBeLessThan(planned.estDurationMin * 0.95);
  });

  it('when made easier has fewer hard repeats, not only less easy running', () => {
    const [repeats, extra] = mainOf(fitted(INTERVALS, { tweaks: { easier: true } }));
    expect([repeats.rounds, extra.items[0].durationSec]).toEqual([6, 480]);
  });

  it('when made easier never asks a faster pace, and marks a test as no longer one', () => {
    const trial = specOf([once({ exerciseId: 'run', distanceM: 5000, rpe: 9 })], {
      kind: 'benchmark',
      hard: true,
    });
    const easier = fitted(trial, { tweaks: { easier: true }, trainee: FIVE_KM });
    expect(mainItems(easier)).toMatchObject([{ distanceM: 4000, paceSecPerKm: 316 }]);
    expect([easier.title, ...easier.notices]).toEqual([
      'Test, easier',
      expect.stringContaining('Made easier'),
    ]);
  });

  it('gets a real cool-down when the easy running that was to end it is cut', () => {
    const coolDownMin = (maxMin) => {
      const { blocks } = fitted(INTERVALS, { maxMin, trainee: FIVE_KM });
      return [blocks.length, estimateSec(blocks.slice(-1), traineeOf()) / 60];
    };
    expect(coolDownMin(90)).toEqual([4, 2]);
    expect(coolDownMin(55)).toEqual([3, 5]);
  });

  it('shrinks long rests with the efforts, so that a short test is not mostly waiting', () => {
    const items = ['ski', 'row'].map((exerciseId) => ({ exerciseId, distanceM: 1000 }));
    const test = [{ format: 'interval', rounds: 1, restSec: 360, items }];
    const [block] = mainOf(fitted(test, { maxMin: 13 }));
    // Of the 9 minutes of main work, an unchanged rest would leave 3 for two efforts of 280 m.
    expect(block.restSec).toBeLessThan(240);
    expect(block.items[0].distanceM).toBeGreaterThanOrEqual(450);
  });

  it('holds the machines of a simulation to race pace', () => {
    // A middle Open woman skis 2:36 and rows 2:43 for 500 m.
    const splits = mainItems(fitted(FULL_SIMULATION)).flatMap((each) => each.splitSecPer500M ?? []);
    expect(splits).toEqual([156, 163]);
  });

  it('cuts an EMOM minute to what this athlete does in 50 s', () => {
    const emom = [{ format: 'emom', rounds: 8, items: [{ exerciseId: 'wall_ball', reps: 15 }] }];
    const reps = (trainee) => mainItems(fitted(emom, { trainee }))[0].reps;
    // 5.25 s a rep for a beginner, 3.7 for an intermediate and 3.1 for an advanced athlete.
    expect(LEVELS.map((level) => reps({ level }))).toEqual([8, 12, 15]);
  });

  it('lifts a time cap that a slower athlete could not meet', () => {
    const capped = [{ ...once(run(2000, 'threshold')), timeCapSec: 600 }];
    expect(mainOf(fitted(capped, { trainee: { fiveKmSec: 1200 } }))[0].timeCapSec).toBe(600);
    expect(mainOf(fitted(capped, { trainee: { fiveKmSec: 1800 } }))[0].timeCapSec).toBe(900);
  });

  it('says that loads are lighter only when one is', () => {
    const swings = [once({ exerciseId: 'kb_swing', reps: 30 }, run(1000, 'threshold'))];
    const textWith = (kit) =>
      easedText(fitted(swings, { kit }), fitted(swings, { kit, tweaks: { easier: true } }));
    expect(textWith(kitOf(['kettlebell', 'running_space']))).toMatch(/^Lighter loads/);
    expect(textWith(kitOf(['kettlebell', 'running_space'], { kettlebell: [12] }))).toMatch(
      /^A gentler pace/,
    );
  });

  it('gives an easy run a range of paces, and race-pace runs the pace asked for', () => {
    const blocks = [once(run(1000, 'easy'), run(1000, 'race'))];
    const [easy, race] = mainItems(fitted(blocks, { trainee: FIVE_KM, racePaceSecPerKm: 330 }));
    expect(itemTarget(easy, 'metric')).toMatch(/^1 km · 6:0\d–6:5\d\/km easy pace$/);
    expect(race.paceSecPerKm).toBe(330);
  });

  it('gives a non-runner bouts with walks between, and no jog to warm up', () => {
    const runWalk = { runSec: 60, walkSec: 90 };
    const item = { exerciseId: 'run', durationSec: 1200, paceZone: 'easy', runWalk };
    const trainee = { longestRunMin: 0 };
    expect(fitted([once(item)], { trainee }).blocks).toMatchObject([
      {
        format: 'interval',
        rounds: 8,
        items: [{ durationSec: 60 }, { exerciseId: 'brisk_walk', durationSec: 90 }],
      },
    ]);
    expect(ids(fitted([once(run(200, 'race'))], { trainee }).blocks[0])[0]).toBe('brisk_walk');
    expect(mainItems(fitted([once(item)], { trainee, kit: kitOf(['bike']) }))).toMatchObject([
      { exerciseId: 'bike', durationSec: 1200 },
    ]);
  });

  it('puts a sled in whole lengths of the lane, and never below an empty sled', () => {
    const pull = [once({ exerciseId: 'sled_pull', distanceM: 40, raceLoadShare: 0.3 })];
    const withLane = (sledLaneM) => mainItems(fitted(pull, { trainee: { sledLaneM } }))[0];
    expect([undefined, 15, 20].map((laneM) => withLane(laneM).distanceM)).toEqual([50, 45, 40]);
    expect(withLane().loadKg).toBe(40);
  });

  it('gives each part of a simulation its race target, and the wall balls their sets', () => {
    const targets = raceSegments('open', 'women', 5400);
    const items = mainItems(
      fitted(FULL_SIMULATION, { targets, trainee: { unbrokenWallBalls: 40 } }),
    );
    expect(items[3].targetSec).toBe(targets[3].targetSec - targets[3].transitionSec);
    expect(items[0].targetSec).toBeCloseTo(targets[4].targetSec, -1.5);
    expect(items[15].breaks).toEqual([25, 20, 20, 20, 15]);
  });

  it('is hard by its content, whatever it is labelled', () => {
    const moderate = { ...SQUATS, items: [{ ...SQUATS.items[0], rpe: 6 }] };
    const labelledEasy = (block) => fitted(specOf([block], { hard: false }));
    expect([REPEATS, SQUATS, moderate, EXTRA].map((block) => isHard(labelledEasy(block)))).toEqual([
      true,
      true,
      false,
      false,
    ]);
    expect(plannedRpe(labelledEasy(REPEATS))).toBe(8);
  });

  it('is the real race on race day, whatever the kit and time', () => {
    const race = fitted(
      { ...FULL_SIMULATION, kind: 'race' },
      { kit: kitOf(), maxMin: 30, trainee: { units: 'imperial' } },
    );
    expect(mainItems(race).filter((item) => item.replaces)).toEqual([]);
    expect(mainItems(race)[3]).toMatchObject({
      exerciseId: 'sled_push',
      distanceM: 50,
      loadKg: 102,
    });
  });
});

describe('whatever an editor writes, for any athlete, kit and time', () => {
  const item = fc
    .record({ exercise: fc.constantFrom(...EXERCISES), sets: fc.integer({ min: 1, max: 4 }) })
    .map(({ exercise, sets }) => ({
      exerciseId: exercise.id,
      [exercise.measure]: exercise.dose * sets,
    }));
  const block = fc
    .record({
      format: fc.constantFrom(...FORMATS),
      rounds: fc.integer({ min: 1, max: 10 }),
      restSec: fc.constantFrom(0, 30, 120),
      optional: fc.boolean(),
      items: fc.array(item, { minLength: 1, maxLength: 8 }),
    })
    .map((each) => (each.format === 'amrap' ? { ...each, timeCapSec: each.rounds * 180 } : each));
  const bells = fc.array(fc.constantFrom(4, 8, 12, 12, 16, 24, 32), { maxLength: 3 });
  const options = fc.record({
    trainee: fc.record({
      level: fc.constantFrom(...LEVELS),
      sex: fc.constantFrom(...SEXES),
      units: fc.constantFrom(...UNITS),
      sparedJoints: fc.oneof(fc.constant([]), fc.subarray([...JOINTS])),
      excludedExerciseIds: fc.uniqueArray(fc.constantFrom(...EXERCISES.map(({ id }) => id))),
    }),
    kit: fc
      .tuple(fc.subarray([...EQUIPMENT_IDS]), bells)
      .map(([equipment, kettlebell]) => kitOf(equipment, { kettlebell })),
    maxMin: fc.integer({ min: 8, max: 99 }),
    tweaks: fc.record({ easier: fc.boolean() }),
  });

  it('the session is valid, on time, on kit, within their limits, and has a target on every item', () => {
    const property = fc.property(
      fc.array(block, { minLength: 1, maxLength: 4 }),
      options,
      (blocks, chosen) => {
        const workout = fitted(blocks, chosen);
        const { kit, maxMin } = chosen;
        const trainee = traineeOf(chosen.trainee);
        expect(validateWorkout(workoutBodySchema.parse(workout))).toEqual([]);
        expect(workout.estDurationMin).toBe(Math.round(estimateSec(workout.blocks, trainee) / 60));
        expect(workout.estDurationMin).toBeLessThanOrEqual(maxMin);
        for (const { format, items } of workout.blocks)
          for (const each of items) {
            const { equipment, baseKg, stresses } = exerciseOf(each.exerciseId);
            expect(trainee.excludedExerciseIds).not.toContain(each.exerciseId);
            expect(stresses.filter((joint) => trainee.sparedJoints.includes(joint))).toEqual([]);
            expect([undefined, ...kit.equipment]).toContain(equipment);
            expect(each.rpe).toBeGreaterThan(0);
            if (each.durationSec >= 180) expect(each.durationSec % 60).toBe(0);
            if (each.paceSecPerKm && each.distanceM >= 200)
              expect(each.distanceM % 100 === 0 || each.distanceM % 250 === 0).toBe(true);
            if (equipment === 'sled' && each.distanceM) expect(each.distanceM % 12.5).toBe(0);
            expect(each.loadKg !== undefined).toBe(baseKg !== undefined);
            if (equipment === 'kettlebell' && kit.weightsKg.kettlebell.length > 0)
              expect(kit.weightsKg.kettlebell).toContain(each.loadKg);
            if (format === 'emom') expect(itemSec(each, trainee)).toBeLessThanOrEqual(50);
          }
      },
    );
    fc.assert(property, { seed: 4, numRuns: 600 });
  });
});
