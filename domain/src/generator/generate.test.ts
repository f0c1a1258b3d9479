import { describe, expect, it } from 'vitest';
import { kitOf, mainItems, mainOf, traineeOf } from '../../test/support/fitting';
import { brokenPromises, randomRequests } from '../../test/support/generatorSettings';
import { FULL_GYM } from '../athlete/kits';
import { exerciseOf, EXERCISES, findExercise } from '../catalog/exercises';
import { median } from '../model/arithmetic';
import { LEVELS, STATION_IDS, TRAINING_FOCUSES } from '../model/vocabulary';
import { blockSec } from '../workout/estimate';
import { fitWorkout } from '../workout/fit';
import { ENDURANCE } from './designs/endurance';
import { FLOOR_ENDURANCE } from './designs/floor';
import { SPARE } from './designs/moves';
import { lastResort, stationsFor } from './designs/race';
import { STAMINA } from './designs/stamina';
import { STRENGTH } from './designs/strength';
import { generateWorkout } from './generate';

const requestOf = ({ trainee = {}, ...fields }) => ({
  kit: FULL_GYM,
  durationMin: 45,
  focus: 'stamina',
  seed: 1,
  ...fields,
  trainee: traineeOf(trainee),
});
const many = (fields, count = 26) =>
  Array.from({ length: count }, (_, seed) => generateWorkout(requestOf({ ...fields, seed })));
const exercisesOf = (workout) => mainItems(workout).map(({ exerciseId }) => exerciseOf(exerciseId));
const itemsCalled = (id, workouts) =>
  workouts.flatMap(mainItems).filter(({ exerciseId }) => exerciseId === id);
const shareOf = (list, holds) => list.filter(holds).length / list.length;

describe('the spec’s rules', () => {
  it('hold for any kit, length, level, focus and style', () => {
    for (const request of randomRequests(400, 7))
      expect(brokenPromises(generateWorkout(request), request), JSON.stringify(request)).toEqual(
        [],
      );
  });

  it('rest on designs that name only real exercises', () => {
    const moves = [...ENDURANCE, ...FLOOR_ENDURANCE, ...STAMINA, ...STRENGTH]
      .flatMap(({ blocks }) => blocks.flatMap(({ menus }) => menus.flat()))
      .concat(SPARE, STATION_IDS.map(lastResort), Object.values(stationsFor('strength')));
    expect(
      moves.flatMap(({ options }) => Object.keys(options)).filter((id) => !findExercise(id)),
    ).toEqual([]);
  });

  it.each([
    ['endurance', ['interval']],
    ['stamina', ['amrap', 'emom']],
    ['strength', ['straight']],
  ])('give %s mostly %j', (focus, formats) => {
    for (const kit of [FULL_GYM, kitOf()]) {
      const blocks = [15, 40, 75]
        .flatMap((durationMin) => many({ focus, kit, durationMin }, 13))
        .flatMap(mainOf);
      const secOf = (some) => some.reduce((sec, block) => sec + blockSec(block, traineeOf()), 0);
      expect(
        secOf(blocks.filter(({ format }) => formats.includes(format))) / secOf(blocks),
      ).toBeGreaterThan(0.75);
    }
  });

  it('scale reps and load by 0.6 and 1.2 where nothing is known of the athlete', () => {
    const figures = (id, fields, field) =>
      LEVELS.map((level) =>
        median(
          itemsCalled(id, many({ ...fields, trainee: { level, sex: 'men' } })).map(
            (item) => item[field],
          ),
        ),
      );
    const bells = { kit: kitOf(['kettlebell']), durationMin: 25 };
    expect(figures('kb_swing', bells, 'loadKg')).toEqual([14, 24, 28]);
    expect(figures('kb_row', { ...bells, focus: 'strength' }, 'reps')).toEqual([12, 20, 24]);
  });

  it('load strength sets more than conditioning', () => {
    const [strength, stamina] = ['strength', 'stamina'].map((focus) =>
      median(
        itemsCalled('db_lunge', many({ focus, kit: kitOf(['dumbbell']) })).map(
          ({ loadKg }) => loadKg,
        ),
      ),
    );
    expect(strength).toBeGreaterThan(stamina);
  });

  it('put a machine in running’s place, and floor cardio when there is none', () => {
    for (const workout of many({ focus: 'endurance', kit: kitOf(['rower']) }))
      expect(exercisesOf(workout)[0].id).toBe('row');
    for (const workout of many({ focus: 'endurance', kit: kitOf() }))
      expect(exercisesOf(workout)[0].pattern).toBe('cardio');
  });

  it.each(TRAINING_FOCUSES)('give five different %s workouts in five regenerations', (focus) => {
    for (const kit of [FULL_GYM, kitOf(['running_space']), kitOf()])
      for (const durationMin of [15, 30, 60, 90]) {
        const made = [];
        for (let seed = 0; seed < 5; seed++)
          made.push(generateWorkout(requestOf({ focus, kit, durationMin, seed }), made));
        expect(new Set(made.map((workout) => JSON.stringify(mainOf(workout)))).size).toBe(5);
      }
  });

  it('refuse a length out of range, and limits that leave nothing', () => {
    expect(() => generateWorkout(requestOf({ durationMin: 95 }))).toThrow('from 10 to 90');
    const excludedExerciseIds = EXERCISES.map(({ id }) => id);
    expect(() => generateWorkout(requestOf({ trainee: { excludedExerciseIds } }))).toThrow(
      'Too few',
    );
  });
});

describe('in a full gym, from 40 to 90 minutes', () => {
  const across = (fields) =>
    [40, 65, 90].flatMap((durationMin) => many({ ...fields, durationMin }, 13));

  it.each(['endurance', 'stamina'])('at least 40% of %s workouts run into stations', (focus) => {
    const runsIntoStation = (workout) =>
      exercisesOf(workout).some((each, index, all) => each.station && all[index - 1]?.id === 'run');
    expect(shareOf(across({ focus }), runsIntoStation)).toBeGreaterThan(0.4);
  });

  it('every strength workout opens on a barbell squat or deadlift, with ramp sets', () => {
    for (const workout of across({ focus: 'strength' })) {
      expect(['back_squat', 'front_squat', 'deadlift']).toContain(mainItems(workout)[0].exerciseId);
      expect(mainItems(workout)[0].rampSets.length).toBeGreaterThan(0);
    }
  });

  it('the ball is at least the race’s from intermediate up', () => {
    for (const level of ['intermediate', 'advanced'])
      expect(
        Math.min(
          ...itemsCalled('wall_ball', across({ trainee: { level, sex: 'men' } })).map(
            ({ loadKg }) => loadKg,
          ),
        ),
      ).toBe(6);
  });
});

describe('an athlete’s own ability', () => {
  const lifts = [{ id: 'back_squat', loadKg: 150, reps: 5 }];

  it.each(LEVELS)(
    'gives a %s who squats 150 kg × 5 sets of 100 kg or more, and none beyond them',
    (level) => {
      const squats = itemsCalled(
        'back_squat',
        many({ focus: 'strength', trainee: { level, sex: 'men', lifts } }),
      );
      expect(squats.length).toBeGreaterThan(5);
      for (const { loadKg, reps } of squats) {
        expect(loadKg).toBeGreaterThanOrEqual(100);
        expect(loadKg * (1 + reps / 30)).toBeLessThan(175);
      }
    },
  );

  it('gives one load for one intent, whether a plan or the generator asks', () => {
    const trainee = { sex: 'men', lifts };
    const [swing] = itemsCalled('kb_swing', many({ trainee, kit: kitOf(['kettlebell']) }));
    const spec = {
      kind: 'functional',
      title: 'Plan',
      blocks: [{ format: 'amrap', timeCapSec: 600, items: [{ exerciseId: 'kb_swing' }] }],
    };
    const planned = fitWorkout(spec, {
      trainee: traineeOf(trainee),
      kit: FULL_GYM,
      division: { raceCategory: 'open', sex: 'men' },
    });
    expect(mainItems(planned)[0].loadKg).toBe(swing.loadKg);
  });

  it('keeps a non-runner’s runs to three minutes', () => {
    const trainee = { level: 'beginner', longestRunMin: 0 };
    const runs = [20, 60].flatMap((durationMin) =>
      itemsCalled('run', many({ focus: 'endurance', durationMin, trainee })),
    );
    expect(runs.length).toBeGreaterThan(0);
    for (const { durationSec, distanceM, paceSecPerKm } of runs)
      expect(durationSec ?? (distanceM * paceSecPerKm) / 1000).toBeLessThanOrEqual(180);
  });
});

describe('limits and today’s context', () => {
  const everyStyle = (fields) =>
    TRAINING_FOCUSES.flatMap((focus) =>
      [undefined, 'race', 'partner'].flatMap((style) => many({ ...fields, focus, style }, 5)),
    );
  const allOf = (workouts) =>
    workouts.flatMap(({ blocks }) => blocks.flatMap(({ items }) => items));

  it('leave out what loads a spared knee, but not running', () => {
    const exercises = allOf(everyStyle({ trainee: { sparedJoints: ['knees'] } })).map(
      ({ exerciseId }) => exerciseOf(exerciseId),
    );
    expect(exercises.filter(({ stresses }) => stresses.includes('knees'))).toEqual([]);
    expect(exercises.map(({ id }) => id)).toContain('run');
  });

  it('make no noise when asked', () => {
    expect(
      allOf(everyStyle({ quiet: true })).filter(({ exerciseId }) => !exerciseOf(exerciseId).quiet),
    ).toEqual([]);
  });

  it('spare tired legs, and say so', () => {
    const workouts = everyStyle({ ease: 'tired_legs' });
    for (const { exerciseId, rpe } of workouts.flatMap(mainItems)) {
      expect(['squat', 'lunge']).not.toContain(exerciseOf(exerciseId).pattern);
      expect(rpe).toBeLessThanOrEqual(6);
    }
    expect(workouts.every(({ notices }) => notices[0].startsWith('Eased off'))).toBe(true);
  });
});

describe('the race style', () => {
  const partsOf = (workout) =>
    mainItems(workout)
      .map(({ exerciseId, standsInFor }) => standsInFor ?? exerciseId)
      .filter((part, index, parts) => part !== parts[index - 1]);

  it.each([
    ['a gym', FULL_GYM],
    [
      'a treadmill and odd dumbbells',
      kitOf(['treadmill', 'dumbbell'], { dumbbell: [7, 12.5, 12.5] }),
    ],
    ['one sandbag', kitOf(['sandbag'], { sandbag: [15] })],
  ])('alternates runs and stations in race order with %s', (_name, kit) => {
    for (const workout of [15, 45, 90].flatMap((durationMin) =>
      many({ style: 'race', kit, durationMin }, 5),
    )) {
      const parts = partsOf(workout);
      const stations = parts.filter((_, index) => index % 2 === 1);
      expect(parts).toEqual(stations.flatMap((station) => ['run', station]));
      expect(stations).toEqual(STATION_IDS.filter((station) => stations.includes(station)));
    }
  });

  it('reaches a full simulation with any kit, for someone who can finish one in the time', () => {
    const trainee = { level: 'advanced', sex: 'men' };
    for (const kit of [FULL_GYM, kitOf(['sandbag'], { sandbag: [15] })])
      expect(
        many({ style: 'race', durationMin: 90, trainee, kit }, 12).map(({ title }) => title),
      ).toContain('Full simulation');
  });

  it('has the chosen stations and no others, or says which had no time', () => {
    for (const workout of many({ style: 'race', stations: ['wall_ball', 'sled_pull'] }, 5))
      expect(partsOf(workout)).toEqual(['run', 'sled_pull', 'run', 'wall_ball']);
    const [short] = many({ style: 'race', durationMin: 10, stations: STATION_IDS }, 1);
    expect(short.notices).toEqual([expect.stringContaining('Left out')]);
  });
});

describe('the partner style', () => {
  const partner = { sex: 'women', level: 'beginner' };
  const workouts = (focus) =>
    many({ style: 'partner', focus, partner, trainee: { sex: 'men' } }, 13);

  it.each(TRAINING_FOCUSES)('gives each person their load in %s work', (focus) => {
    const loaded = workouts(focus)
      .flatMap(mainItems)
      .filter(({ loadKg }) => loadKg);
    expect(loaded.length).toBeGreaterThan(0);
    expect(loaded.filter(({ loadKg, partnerLoadKg }) => !(partnerLoadKg < loadKg))).toEqual([]);
  });

  it('takes stations in turns, and runs at the slower one’s pace', () => {
    const [workout] = workouts('endurance').filter(
      ({ title }) => title === 'Run into stations with a partner',
    );
    const [run, station] = mainItems(workout);
    // A beginner woman's 33-minute 5 km, and the race's 45 s a kilometre more.
    expect(run.paceSecPerKm).toBeGreaterThan(435);
    expect([run.inTurns, station.inTurns]).toEqual([undefined, true]);
  });
});
