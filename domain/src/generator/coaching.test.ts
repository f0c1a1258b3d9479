import { describe, expect, it } from 'vitest';
import { coachingFaultsOf } from '../../test/support/coachingFaults';
import { itemsOf, mainOf, secOn } from '../../test/support/generatorFaults';
import {
  exercisesOf,
  GYM,
  mainItems,
  many,
  sample,
  woman,
} from '../../test/support/generatorSamples';
import { kitOf, requestOf, settingsFor } from '../../test/support/generatorSettings';
import { exerciseOf, EXERCISES } from '../catalog/exercises';
import { EQUIPMENT_IDS, JOINTS, TRAINING_FOCUSES } from '../model/vocabulary';
import { generateWorkout } from './generate';

describe('a coach’s sense', () => {
  const gymWorkouts = TRAINING_FOCUSES.flatMap((focus) =>
    many({ kit: GYM, focus, durationMin: 75, trainee: woman('advanced') }, 25),
  );

  it('finds nothing to strike out over a sample of all settings', () => {
    const faults = sample(13).flatMap((setting, seed) => {
      const request = { ...setting, seed };
      return coachingFaultsOf(generateWorkout(request), request).map((fault) => ({
        fault,
        request,
      }));
    });
    expect(faults).toEqual([]);
  });

  it('is checked by rules that see nonsense', () => {
    const item = (exerciseId, dose) => ({ exerciseId, ...dose, rpe: 8 });
    const blocks = [
      { role: 'warmup', format: 'straight', items: [item('step_jack', { durationSec: 60 })] },
      {
        role: 'main',
        format: 'straight',
        rounds: 5,
        items: ['back_squat', 'push_up', 'bird_dog'].map((id) => item(id, { reps: 8 })),
      },
      {
        role: 'main',
        format: 'for_time',
        rounds: 3,
        items: [
          item('line_hop', { durationSec: 30 }),
          item('burpee', { reps: 8 }),
          item('dead_bug', { reps: 8 }),
          item('push_up', { reps: 8 }),
        ],
      },
    ];
    const faultsFor = (fields) => coachingFaultsOf({ blocks }, requestOf(fields));
    expect(faultsFor({ focus: 'strength', trainee: woman('advanced') })).toEqual([
      'hardVersions',
      'advancedStrength',
      'threeLifts',
      'heartRate',
      'scorable',
      'jumpsApart',
      'noRepeats',
      'rehearsed',
    ]);
    expect(faultsFor({ focus: 'endurance', kit: GYM, trainee: woman('beginner') })).toEqual(
      expect.arrayContaining(['beginnerSets', 'opensOnEngine']),
    );
  });

  it('gives an advanced athlete without kit only lifts that a beginner could not do', () => {
    const lifts = many({ trainee: woman('advanced'), focus: 'strength' })
      .flatMap(mainOf)
      .filter(({ format, title }) => format === 'straight' && title !== 'Support work')
      .flatMap(({ items }) => items.map(({ exerciseId }) => exerciseOf(exerciseId)))
      .filter(({ uses }) => uses[0] === 'lift' && !uses.includes('accessory'));
    expect(lifts.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['pistol_squat', 'archer_push_up']),
    );
    expect(lifts.filter(({ minLevel }) => minLevel === 'beginner')).toEqual([]);
  });

  it('keeps a beginner to 4 minutes of jumping, 2 of them line hops', () => {
    const trainee = woman('beginner');
    const workouts = many(
      { trainee, kit: kitOf(['band']), focus: 'endurance', durationMin: 25 },
      200,
    );
    const mostSec = (counts) =>
      Math.max(...workouts.map((workout) => secOn(mainOf(workout), counts, trainee)));
    const isJump = ({ id }) => /hop|jump|skipping|high_knees|^burpee$/.test(id);
    expect(mostSec(isJump)).toBeGreaterThan(120);
    expect(mostSec(isJump)).toBeLessThanOrEqual(240);
    expect(mostSec(({ id }) => id === 'line_hop')).toBeLessThanOrEqual(120);
  });

  it('lifts each movement once, so no front squat follows a back squat', () => {
    for (const workout of many({ kit: GYM, focus: 'strength', durationMin: 75 })) {
      const movements = mainItems([{ blocks: mainOf(workout).slice(0, 2) }])
        .map(({ exerciseId }) => exerciseOf(exerciseId))
        .filter(
          ({ uses, movement }) =>
            uses[0] === 'lift' && !uses.includes('accessory') && movement !== 'sled',
        )
        .map(({ movement }) => movement);
      expect(movements).toEqual([...new Set(movements)]);
    }
  });

  it('says to go lighter at first when ten minutes leave no time to build up to a bar', () => {
    const barLifts = mainItems(
      many({ kit: kitOf(['barbell']), focus: 'strength', durationMin: 10 }),
    ).filter(({ loadKg }) => loadKg);
    expect(barLifts.length).toBeGreaterThan(30);
    for (const { note } of barLifts) expect(note).toMatch(/go lighter for the first set/);
  });

  it('keeps power sets short: 6 reps of a bar, or 10 of anything else with both hands', () => {
    const items = itemsOf(
      many({ kit: GYM, focus: 'strength', durationMin: 45, trainee: woman('advanced') }, 150)
        .flatMap(mainOf)
        .filter(({ title }) => title === 'Power'),
    ).filter(
      ({ exerciseId }) =>
        exerciseOf(exerciseId).uses.includes('power') && !exerciseOf(exerciseId).perSide,
    );
    const mostReps = (onBar) =>
      Math.max(
        ...items
          .filter(({ exerciseId }) => (exerciseOf(exerciseId).equipment === 'barbell') === onBar)
          .map(({ reps = 0 }) => reps),
      );
    expect([mostReps(true), mostReps(false)]).toEqual([6, 10]);
  });

  it('opens “Power and lift” with a fast move, never a heavy lift', () => {
    const openers = many({ kit: kitOf(['barbell']), focus: 'strength' }, 100)
      .flatMap(mainOf)
      .filter(({ title }) => title === 'Power and lift')
      .map(({ items }) => items[0].exerciseId);
    expect(openers).toContain('broad_jump');
    expect(openers).not.toContain('barbell_push_press');
  });

  it('does not tire the grip with a hang beside pull-ups', () => {
    for (const { items } of many({ kit: kitOf(['pull_up_bar']), focus: 'strength' }).flatMap(
      mainOf,
    )) {
      const ids = items.map(({ exerciseId }) => exerciseId);
      expect(ids.includes('chin_up') && ids.includes('dead_hang')).toBe(false);
    }
  });

  it('gives no hard bodyweight versions in race week', () => {
    const ids = mainItems(
      many({ focus: 'strength', durationMin: 20, trainee: woman('advanced'), ease: 'race_week' }),
    ).map(({ exerciseId }) => exerciseId);
    expect(ids).toContain('push_up');
    expect(
      ids.filter((id) => /archer|wall_walk|wall_feet|pull_through|hamstring|close_push/.test(id)),
    ).toEqual([]);
  });

  it('keeps the bar and the sled out of the second half', () => {
    const late = itemsOf(gymWorkouts.flatMap((workout) => mainOf(workout).slice(2)));
    expect(
      late.filter(({ exerciseId }) =>
        ['barbell', 'sled'].includes(exerciseOf(exerciseId).equipment),
      ),
    ).toEqual([]);
  });

  it('needs at most three pieces of kit in a block, and one weight of each in a circuit', () => {
    for (const { items, format } of gymWorkouts.flatMap(mainOf)) {
      const used = items.map((item) => [
        exerciseOf(item.exerciseId).equipment,
        format === 'straight' || item.loadKg,
      ]);
      const pieces = new Set(
        used.filter(([equipment]) => equipment && equipment !== 'running_space').map(String),
      );
      expect(pieces.size).toBeLessThanOrEqual(3);
      const circuitKit = [...pieces].map((piece) => piece.split(',')[0]);
      expect(new Set(circuitKit).size).toBe(circuitKit.length);
    }
  });

  it('balances a strength workout across legs, hinge, push and pull', () => {
    for (const workout of many({
      kit: kitOf(['kettlebell']),
      focus: 'strength',
      durationMin: 60,
    })) {
      const patterns = exercisesOf(workout).map(({ pattern }) =>
        pattern === 'lunge' ? 'squat' : pattern,
      );
      expect(patterns).toEqual(expect.arrayContaining(['squat', 'hinge', 'push', 'pull']));
    }
  });

  it('rests at least 90 s after a bar, and at most 90 s after bodyweight', () => {
    const rests = (kit, holds) =>
      many({ kit, focus: 'strength' })
        .flatMap(mainOf)
        .filter(({ format, items }) => format === 'straight' && items.some(holds))
        .map(({ restSec }) => restSec);
    expect(Math.min(...rests(kitOf(['barbell']), ({ loadKg }) => loadKg))).toBe(90);
    expect(Math.max(...rests(kitOf([]), () => true))).toBe(90);
  });

  it('rests at least 90 s between hard sets with a full weight', () => {
    const leads = many({ kit: kitOf(['kettlebell']), focus: 'strength' })
      .flatMap(mainOf)
      .filter(
        ({ format, items }) =>
          format === 'straight' && items.some(({ rpe, loadKg }) => rpe === 8 && loadKg),
      );
    expect(Math.min(...leads.map(({ restSec }) => restSec))).toBe(90);
  });

  it('gives no stand-in beside the real station', () => {
    const ids = mainItems(gymWorkouts).map(({ exerciseId }) => exerciseId);
    expect(ids).toEqual(expect.arrayContaining(['ski', 'wall_ball', 'sled_push']));
    expect(
      ids.filter((id) =>
        ['band_ski_pull', 'ball_thruster', 'wall_drive', 'knee_push_up'].includes(id),
      ),
    ).toEqual([]);
  });

  it('has a use for every exercise in the library', () => {
    const limits = [
      {},
      {},
      { quiet: true },
      {},
      { sparedJoints: ['shoulders'] },
      {},
      { sparedJoints: JOINTS },
    ];
    const unused = new Set(EXERCISES.map(({ id }) => id));
    // Each kit is tried until all of its exercises have come up, so a rare one needs no luck.
    for (const equipment of [...EQUIPMENT_IDS, undefined]) {
      const requests = settingsFor([kitOf(equipment ? [equipment] : [])]);
      const isWaiting = () => [...unused].some((id) => exerciseOf(id).equipment === equipment);
      for (let seed = 0; seed < 3000 && isWaiting(); seed++) {
        const request = requests[(seed * 35) % requests.length];
        const { blocks } = generateWorkout({ ...request, ...limits[seed % 7], seed });
        for (const { exerciseId } of itemsOf(blocks)) unused.delete(exerciseId);
      }
    }
    expect([...unused]).toEqual([]);
  });
});
