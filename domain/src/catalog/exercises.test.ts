import { describe, expect, it } from 'vitest';
import { usualWeightsKg } from '../athlete/loads';
import { exerciseSchema } from '../model/exercise';
import { EQUIPMENT_IDS, STATION_IDS } from '../model/vocabulary';
import { exerciseOf, EXERCISES, findExercise } from './exercises';
import { isOwnExercise, ownExerciseId } from './ownExercises';
import { searchExercises } from './searchExercises';

describe('the exercise library', () => {
  it('holds at least 150 exercises, 45 with no kit and 25 with one kettlebell', () => {
    expect(EXERCISES.length).toBeGreaterThanOrEqual(150);
    expect(EXERCISES.filter(({ equipment }) => !equipment).length).toBeGreaterThanOrEqual(45);
    expect(
      EXERCISES.filter(({ equipment, grip }) => equipment === 'kettlebell' && grip !== 'pair')
        .length,
    ).toBeGreaterThanOrEqual(25);
  });

  it('covers every piece of kit, and has each race station under its own id', () => {
    expect(EXERCISES.map(({ equipment }) => equipment)).toEqual(
      expect.arrayContaining([...EQUIPMENT_IDS]),
    );
    expect(
      EXERCISES.filter(({ station }) => station).map(({ id, station }) => [id, station]),
    ).toEqual(STATION_IDS.map((id) => [id, id]));
  });

  it.each(['id', 'name', 'instructions'])('gives each exercise its own %s', (field) => {
    expect(new Set(EXERCISES.map((exercise) => exercise[field])).size).toBe(EXERCISES.length);
  });

  it('gives each a job, a part of the race, and a load exactly when its kit has weights', () => {
    for (const exercise of EXERCISES) {
      const { id, uses, serves, equipment, baseKg, perSide, dose } = exerciseSchema.parse(exercise);
      expect(Math.min(uses.length, serves.length), id).toBeGreaterThan(0);
      expect(Boolean(baseKg), id).toBe(
        Boolean(equipment) && usualWeightsKg(equipment, 'metric').length > 0,
      );
      expect(perSide ? dose % 2 : 0, id).toBe(0);
    }
  });

  it('marks every jump, squat, lunge and kneeling exercise for the knees, but not running', () => {
    const isHardOnKnees = ({ jumps, name, instructions }) =>
      jumps || /squat|lunge|kneel|and knees,|knees down/i.test(`${name} ${instructions}`);
    expect(
      EXERCISES.filter((one) => isHardOnKnees(one) && !one.stresses.includes('knees')).map(
        ({ id }) => id,
      ),
    ).toEqual([]);
    expect(['run', 'treadmill_run', 'strides'].flatMap((id) => exerciseOf(id).stresses)).toEqual(
      [],
    );
  });

  it("reads an athlete's own exercise from its id alone, and finds it by name", () => {
    const own = exerciseOf(ownExerciseId('  Stairs:  two at a time ', 'durationSec'));
    expect(own).toMatchObject({ name: 'Stairs: two at a time', measure: 'durationSec', dose: 30 });
    expect([own.id, 'run'].map(isOwnExercise)).toEqual([true, false]);
    expect(searchExercises('stair', [own])).toEqual([own]);
  });

  it('stands in for an id from a newer release', () => {
    expect(findExercise('moon_jump')).toBeUndefined();
    expect(exerciseOf('moon_jump')).toMatchObject({ id: 'moon_jump', name: 'Unknown exercise' });
  });
});
