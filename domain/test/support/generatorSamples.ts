import { exerciseOf } from '../../src/catalog/exercises';
import { generateWorkout } from '../../src/generator/generate';
import { type GeneratorRequest } from '../../src/generator/request';
import type { Exercise } from '../../src/model/exercise';
import { EQUIPMENT_IDS, type Level, type Units } from '../../src/model/vocabulary';
import type { Item, WorkoutBody } from '../../src/model/workout';
import { itemsOf, mainOf } from './generatorFaults';
import { kitOf, randomKits, requestOf, settingsFor, SUBSET_KITS } from './generatorSettings';

export const GYM = kitOf(EQUIPMENT_IDS);

export const woman = (level: Level, units: Units = 'metric'): GeneratorRequest['trainee'] => ({
  level,
  sex: 'women',
  units,
});

/** One setting over many seeds. */
export const many = (fields: Partial<GeneratorRequest>, count = 40): WorkoutBody[] =>
  Array.from({ length: count }, (_, seed) => generateWorkout(requestOf({ ...fields, seed })));

export const mainItems = (workouts: readonly WorkoutBody[]): Item[] =>
  itemsOf(workouts.flatMap(mainOf));

export const exercisesOf = (workout: WorkoutBody): Exercise[] =>
  mainItems([workout]).map(({ exerciseId }) => exerciseOf(exerciseId));

/** One in every `stride` of the sweep's settings. */
export const sample = (stride: number): GeneratorRequest[] =>
  settingsFor([...SUBSET_KITS, ...randomKits(32)]).filter((_, index) => index % stride === 0);
