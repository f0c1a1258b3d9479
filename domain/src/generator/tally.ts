import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import type { Exercise } from '../model/exercise';
import { type EquipmentId } from '../model/vocabulary';
import type { Block } from '../model/workout';
import { blockSec } from '../workout/estimate';
import { type Effort } from './recipes/recipe';
import { effortOf } from './recipes/recipes';
import { type Volume, volumeOf } from './volume';

/** What the main blocks chosen so far add up to. */
export interface Tally {
  /** Once for each block that it appears in. */
  exercises: Exercise[];
  equipment: EquipmentId[];
  titles: (string | undefined)[];
  volume: Volume;
  secAt: Record<Effort, number>;
}

export function exercisesIn({ items }: Block): Exercise[] {
  return [...new Set(items.map((item) => item.exerciseId))].map(exerciseOf);
}

export function equipmentOf(exercises: readonly Exercise[]): EquipmentId[] {
  return [...new Set(exercises.flatMap((exercise) => exercise.equipment ?? []))];
}

export function tallyOf(blocks: readonly Block[], trainee: Trainee): Tally {
  const exercises = blocks.flatMap(exercisesIn);
  const secAt = { hard: 0, steady: 0, easy: 0 };
  for (const block of blocks) secAt[effortOf(block)] += blockSec(block, trainee);
  return {
    exercises,
    equipment: equipmentOf(exercises),
    titles: blocks.map((block) => block.title),
    volume: volumeOf(blocks, trainee),
    secAt,
  };
}
