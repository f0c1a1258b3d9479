import { describe, expect, it } from 'vitest';
import {
  fitted,
  FULL_SIMULATION,
  kitOf,
  mainItems,
  mainOf,
  once,
  ONE_BELL,
  traineeOf,
} from '../../test/support/fitting';
import { EXERCISES, findExercise } from '../catalog/exercises';
import { LEVELS } from '../model/vocabulary';
import { standInText } from './describe';
import { estimateSec } from './estimate';
import { noRunningNotice } from './notices';
import { standInsFor } from './standIns';

const ids = (workout) => mainItems(workout).map((item) => item.exerciseId);
const EASY_RUN = [
  { format: 'straight', items: [{ exerciseId: 'run', durationSec: 2400, paceZone: 'easy' }] },
];

describe('stand-ins', () => {
  it('name only exercises in the library', () => {
    const named = EXERCISES.flatMap((each) =>
      [true, false].flatMap((easy) => standInsFor(each, easy, true).flat()),
    );
    expect(named.filter((id) => !findExercise(id))).toEqual([]);
  });

  it.each(LEVELS)('leave no exercise without an answer for a %s athlete with no kit', (level) => {
    for (const { id } of EXERCISES) {
      const items = mainItems(
        fitted([once({ exerciseId: id })], { kit: kitOf(), trainee: { level } }),
      );
      expect(items.length, id).toBeGreaterThan(0);
      expect(
        items.filter((item) => findExercise(item.exerciseId).equipment),
        id,
      ).toEqual([]);
    }
  });

  it.each([
    ['no kit', kitOf()],
    ['one bell', ONE_BELL],
    ['a hotel gym', kitOf(['dumbbell', 'treadmill', 'bike'])],
  ])('take each station’s race time with %s, and say what they replace', (_name, kit) => {
    const raceSec = {
      ski: 312,
      sled_push: 170,
      sled_pull: 345,
      row: 326,
      farmers_carry: 138,
      sandbag_lunge: 300,
      wall_ball: 370,
    };
    for (const item of FULL_SIMULATION.blocks[0].items.filter(
      ({ exerciseId }) => raceSec[exerciseId],
    )) {
      const workout = fitted([once(item)], { kit });
      const [items, sec] = [mainItems(workout), estimateSec(mainOf(workout), traineeOf())];
      expect(Math.abs(sec / raceSec[item.exerciseId] - 1), item.exerciseId).toBeLessThan(0.2);
      expect(new Set(items.map((each) => each.standsInFor))).toEqual(new Set([item.exerciseId]));
    }
  });

  it('use the other machine first, and a treadmill for a run', () => {
    const blocks = [
      once(
        { exerciseId: 'ski', distanceM: 500 },
        { exerciseId: 'run', distanceM: 800, paceZone: 'threshold' },
      ),
    ];
    const [row, run] = mainItems(
      fitted(blocks, { kit: kitOf(['rower', 'treadmill']), trainee: { fiveKmSec: 1500 } }),
    );
    expect([row.exerciseId, standInText(row)]).toEqual(['row', 'In place of SkiErg']);
    expect(run).toMatchObject({ exerciseId: 'treadmill_run', distanceM: 800, paceSecPerKm: 316 });
  });

  it('replace a barbell lift by the same movement with what is at hand', () => {
    const squats = [
      {
        format: 'straight',
        rounds: 4,
        restSec: 180,
        note: 'Use the rack.',
        items: [{ exerciseId: 'back_squat', reps: 5 }],
      },
    ];
    const [block] = mainOf(fitted(squats, { kit: ONE_BELL }));
    expect(block.items).toMatchObject([
      { exerciseId: 'kb_goblet_squat', loadKg: 12, replaces: 'back_squat' },
    ]);
    expect([block.restSec, block.note]).toEqual([90, undefined]);
  });

  it('for a sled use the heaviest kit at hand', () => {
    const sleds = [
      once({ exerciseId: 'sled_push', distanceM: 25 }, { exerciseId: 'sled_pull', distanceM: 25 }),
    ];
    const loaded = (kit) =>
      new Set(
        mainItems(fitted(sleds, { kit })).flatMap(
          (item) => findExercise(item.exerciseId).equipment ?? [],
        ),
      );
    expect(loaded(kitOf(['kettlebell', 'barbell']))).toEqual(new Set(['barbell']));
    expect(loaded(kitOf(['kettlebell', 'sandbag'], { kettlebell: [6], sandbag: [15] }))).toEqual(
      new Set(['sandbag']),
    );
  });

  it('go by time rather than ask for a hundred and fifty squats', () => {
    const [item] = mainItems(
      fitted([once({ exerciseId: 'wall_ball', reps: 100 })], { kit: kitOf() }),
    );
    expect(item).toMatchObject({
      exerciseId: 'squat_reach',
      durationSec: 360,
      note: expect.stringContaining('sets of 15'),
    });
  });

  it('keep one exercise to each minute of an EMOM', () => {
    const items = [
      { exerciseId: 'sled_push', distanceM: 10 },
      { exerciseId: 'ski', distanceM: 150 },
    ];
    expect(ids(fitted([{ format: 'emom', rounds: 5, items }], { kit: kitOf() }))).toHaveLength(2);
  });

  it('turn a long run with nowhere to run into an easy circuit, and say what that costs', () => {
    const workout = fitted(EASY_RUN, { kit: kitOf() });
    expect(estimateSec(mainOf(workout), traineeOf())).toBe(2400);
    expect(new Set(ids(workout)).size).toBe(5);
    expect(workout.notices).toEqual([expect.stringContaining('8 km')]);
  });

  it('warn of a plan without running only when no usual day has any', () => {
    const kits = [ONE_BELL, { ...kitOf(['treadmill']), id: 'gym' }];
    expect(noRunningNotice(traineeOf({ kits }))).toContain('does not prepare');
    expect(
      noRunningNotice(traineeOf({ kits, weekdayKits: [{ weekday: 6, kitId: 'gym' }] })),
    ).toBeUndefined();
  });
});
