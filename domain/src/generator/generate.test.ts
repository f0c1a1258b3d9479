import { describe, expect, it } from 'vitest';
import { fromKg } from '../athlete/units';
import { exerciseOf, EXERCISES } from '../catalog/exercises';
import { Refusal } from '../model/origin';
import { EQUIPMENT_IDS, JOINTS, LEVELS, TRAINING_FOCUSES } from '../model/vocabulary';
import { workoutBodySchema } from '../model/workout';
import { generateWorkout } from './generate';
import { faultsOf, itemsOf, mainOf, mainSetCount, secOn } from '../../test/support/generatorFaults';
import {
  exercisesOf,
  GYM,
  mainItems,
  many,
  sample,
  woman,
} from '../../test/support/generatorSamples';
import { kitOf, requestOf } from '../../test/support/generatorSettings';

const faultsOver = (requests) =>
  requests.flatMap((request, seed) =>
    faultsOf(generateWorkout({ ...request, seed }), request).map((fault) => ({
      fault,
      seed,
      request,
    })),
  );

describe('any kit, any time', () => {
  it('is valid, on kit, on time, on focus and within a coach’s caps over a sample of all settings', () => {
    expect(faultsOver(sample(11))).toEqual([]);
  });

  it('is checked by a sweep that sees a wrong workout', () => {
    const request = requestOf({ kit: GYM, focus: 'strength', durationMin: 60 });
    const workout = generateWorkout(request);
    expect(faultsOf(workout, { ...request, kit: kitOf([]) })).toEqual(['kit']);
    expect(faultsOf(workout, { ...request, focus: 'stamina' })).toEqual(['focus']);
    expect(faultsOf({ ...workout, estDurationMin: 45 }, { ...request, durationMin: 45 })).toEqual([
      'time',
    ]);
  });

  it('gives a record that the server accepts, with a title, a feel, scoring and the stations helped', () => {
    for (const workout of sample(401).map(generateWorkout)) {
      expect(workoutBodySchema.parse(workout)).toEqual(workout);
      expect(workout.purpose).toMatch(/\. Helps in the race: \w/);
      for (const { note } of mainOf(workout))
        expect(note).toMatch(/Score: |Not scored|Count rounds/);
    }
  });

  it('uses the kit in the main work, whichever single piece it is', () => {
    for (const equipment of EQUIPMENT_IDS)
      for (const focus of TRAINING_FOCUSES)
        for (const workout of many({ kit: kitOf([equipment]), focus, durationMin: 40 }, 5))
          expect(
            exercisesOf(workout).map((exercise) => exercise.equipment),
            focus,
          ).toContain(equipment);
  });

  it('puts a machine in running’s place, or else bodyweight cardio', () => {
    const cardioOf = (equipment) =>
      many({ kit: kitOf(equipment), focus: 'endurance' }).map((workout) =>
        exercisesOf(workout)
          .filter(({ pattern }) => pattern === 'cardio')
          .map(({ category }) => category),
      );
    for (const cardio of cardioOf(['running_space', 'rower'])) expect(cardio).toContain('run');
    for (const cardio of cardioOf(['rower'])) expect(cardio).toContain('row');
    for (const cardio of cardioOf([])) expect(cardio).toContain('bodyweight');
  });

  it('keeps ten minutes to a short warm-up, one block and a minute to cool down', () => {
    for (const { blocks } of many({ durationMin: 10, kit: GYM })) {
      const [warmSec, , coolSec] = blocks.map(({ items }) =>
        items.reduce((sec, item) => sec + (item.durationSec ?? 0), 0),
      );
      expect(blocks).toHaveLength(3);
      expect(Math.abs(warmSec - 120)).toBeLessThanOrEqual(30);
      expect(coolSec).toBe(60);
    }
  });

  it('refuses a length off the slider', () => {
    for (const durationMin of [5, 95, NaN])
      expect(() => generateWorkout(requestOf({ durationMin }))).toThrow('from 10 to 90 minutes');
  });
});

describe('reps and loads', () => {
  const dosesOf = (exerciseId, format, fields) => [
    ...new Set(
      itemsOf(
        many({ kit: kitOf(['kettlebell']), ...fields }, 150)
          .flatMap(mainOf)
          .filter((block) => block.format === format),
      )
        .filter((item) => item.exerciseId === exerciseId)
        .map(
          ({ reps, loadKg }) =>
            `${reps} × ${fromKg(loadKg, fields.trainee.units === 'metric' ? 'kg' : 'lb')}`,
        ),
    ),
  ];

  it('scales 15 swings at 16 kg by 0.6 and 1.2, then snaps to a real bell', () => {
    expect(LEVELS.map((level) => dosesOf('kb_swing', 'amrap', { trainee: woman(level) }))).toEqual([
      ['9 × 10'],
      ['15 × 16'],
      ['18 × 20'],
    ]);
  });

  it('snaps to pounds for an athlete who counts in them', () => {
    expect(dosesOf('kb_swing', 'amrap', { trainee: woman('intermediate', 'imperial') })).toEqual([
      '15 × 35',
    ]);
  });

  it('lifts heavier, for fewer reps, in a strength workout', () => {
    const trainee = { level: 'intermediate', sex: 'men', units: 'metric' };
    expect(dosesOf('kb_goblet_squat', 'amrap', { trainee })).toEqual(['12 × 20']);
    expect(dosesOf('kb_goblet_squat', 'straight', { trainee, focus: 'strength' })).toEqual([
      '10 × 24',
    ]);
  });

  it('uses a beginner’s only 12 kg bell in two hands with fewer reps, but never presses it or pairs it', () => {
    const fields = { trainee: woman('beginner'), kit: kitOf(['kettlebell'], { kettlebell: [12] }) };
    expect(dosesOf('kb_goblet_squat', 'amrap', fields)).toEqual(['5 × 12']);
    const loaded = mainItems(many({ ...fields, focus: 'strength' }))
      .filter(({ loadKg }) => loadKg)
      .map(({ exerciseId }) => exerciseOf(exerciseId));
    expect(loaded.length).toBeGreaterThan(40);
    expect(
      loaded.filter(
        ({ grip, pattern }) => grip === 'pair' || (grip === 'one_hand' && pattern !== 'carry'),
      ),
    ).toEqual([]);
  });

  it('says so when every weight is too heavy', () => {
    const { notices } = generateWorkout(
      requestOf({ trainee: woman('beginner'), kit: kitOf(['kettlebell'], { kettlebell: [40] }) }),
    );
    expect(notices).toEqual([
      'Your weights are too heavy for this level, so this is bodyweight only.',
    ]);
  });
});

describe('variety', () => {
  it('gives the same workout for the same seed', () => {
    expect(generateWorkout(requestOf({ kit: GYM, seed: 7 }))).toEqual(
      generateWorkout(requestOf({ kit: GYM, seed: 7 })),
    );
  });

  it('gives new exercises, not a new order', () => {
    expect(
      mainSetCount(requestOf({ kit: kitOf(['kettlebell']), durationMin: 45 })),
    ).toBeGreaterThanOrEqual(99);
    expect(
      mainSetCount(
        requestOf({ kit: kitOf(['running_space']), durationMin: 10, focus: 'endurance' }),
      ),
    ).toBeGreaterThanOrEqual(50);
  });
});

describe('wishes and limits', () => {
  it.each([
    { quiet: true },
    { sparedJoints: ['knees'] },
    { sparedJoints: ['shoulders'] },
    { sparedJoints: ['back'] },
    { excludedExerciseIds: ['burpee', 'air_squat', 'run', 'walk'] },
    { ease: 'race_week' },
    { ease: 'tired_legs' },
  ])('keeps every promise with %j', (limits) => {
    expect(faultsOver(sample(197).map((request) => ({ ...request, ...limits })))).toEqual([]);
  });

  it('includes the stations asked for', () => {
    for (const workout of many({ kit: GYM, durationMin: 45, stations: ['wall_ball', 'sled_pull'] }))
      expect(exercisesOf(workout).map(({ id }) => id)).toEqual(
        expect.arrayContaining(['wall_ball', 'sled_pull']),
      );
  });

  it('gives most of the machine time to the one that was asked for', () => {
    const main = many({ kit: GYM, focus: 'endurance', durationMin: 45, stations: ['ski'] }).flatMap(
      mainOf,
    );
    const secOf = (counts) => secOn(main, counts, requestOf().trainee);
    expect(
      secOf(({ id }) => id === 'ski') / secOf(({ uses }) => uses.includes('engine')),
    ).toBeGreaterThan(0.5);
  });

  it('names what stands in for a station without its kit, and what was left out', () => {
    const noticesOf = (fields) => generateWorkout(requestOf(fields)).notices.join();
    expect(noticesOf({ stations: ['wall_ball'] })).toMatch(/^In place of Wall balls: \w/);
    expect(noticesOf({ stations: ['wall_ball'], sparedJoints: JOINTS })).toBe(
      'Nothing for Wall balls fits this length, kit and limits.',
    );
  });

  it('stands in for a station with work like it, not with any that helps it', () => {
    const noticesFor = (part, fields) =>
      many({ stations: [part], ...fields }, 20).flatMap(({ notices }) => notices);
    for (const notice of noticesFor('sled_push', { kit: kitOf(['kettlebell']), focus: 'strength' }))
      expect(notice).toMatch(/^In place of Sled push: [^.]*(squat|lunge|sit)/i);
    for (const notice of noticesFor('sled_push', { kit: kitOf(['kettlebell']), focus: 'strength' }))
      expect(notice).not.toMatch(/press|push-up|bridge/i);
    for (const notice of noticesFor('ski', { trainee: woman('beginner') }))
      expect(notice).toMatch(/^In place of SkiErg: (Ski hinge|Step jacks)/);
    for (const notice of noticesFor('ski', { kit: kitOf(['rower']) }))
      expect(notice).toMatch(/^In place of SkiErg: .*Row/);
    for (const notice of noticesFor('farmers_carry', { focus: 'endurance', durationMin: 60 }))
      expect(notice).toMatch(/^In place of Farmers carry: (Side plank|Bridge march)/);
  });

  it('shortens the workout, and says so, rather than load a spared joint', () => {
    const request = requestOf({
      trainee: woman('beginner'),
      focus: 'strength',
      durationMin: 90,
      quiet: true,
      sparedJoints: JOINTS,
    });
    const workout = generateWorkout(request);
    expect(workout.notices[0]).toMatch(/^Shorter than you asked/);
    expect(faultsOf(workout, { ...request, durationMin: workout.estDurationMin })).toEqual([]);
  });

  it('refuses clearly when nothing is left', () => {
    const request = requestOf({ excludedExerciseIds: EXERCISES.map(({ id }) => id) });
    expect(() => generateWorkout(request)).toThrow(Refusal);
    expect(() => generateWorkout(request)).toThrow('Too few exercises are left');
  });

  it.each([
    ['tired_legs', 6],
    ['key_session', 6],
    ['race_week', 5],
  ])('eased for %s, has no effort over %i, no jumps and no loaded legs', (ease, maxRpe) => {
    for (const workout of TRAINING_FOCUSES.flatMap((focus) =>
      many({ kit: GYM, focus, ease }, 10),
    )) {
      expect(workout.notices[0]).toMatch(/^Eased/);
      expect(Math.max(...mainItems([workout]).map(({ rpe }) => rpe))).toBeLessThanOrEqual(maxRpe);
      expect(
        exercisesOf(workout).filter(
          ({ movement, baseKg, jumps }) =>
            jumps || movement === 'sled' || (baseKg && ['squat', 'lunge'].includes(movement)),
        ),
      ).toEqual([]);
    }
  });

  it('never turns harder again once an eased workout has turned easy', () => {
    for (const workout of many({ ease: 'key_session', focus: 'endurance', durationMin: 35 })) {
      const isWorked = mainOf(workout).map(({ items }) => items.some(({ rpe }) => rpe > 5));
      expect(isWorked).toEqual(isWorked.toSorted().toReversed());
    }
  });

  it('before a key session, works at most 20 minutes, with at most 130 squats and lunges', () => {
    for (const workout of many({ ease: 'key_session', durationMin: 60 })) {
      const worked = mainOf(workout).filter(({ items }) => items.some(({ rpe }) => rpe > 5));
      const { trainee } = requestOf();
      expect(secOn(worked, () => true, trainee)).toBeLessThanOrEqual(20 * 60);
      // No squat or lunge here takes over 2.8 s.
      const isLegs = ({ movement }) => ['squat', 'lunge', 'thruster'].includes(movement);
      expect(secOn(mainOf(workout), isLegs, trainee)).toBeLessThanOrEqual(130 * 2.8 * 1.25);
    }
  });
});
