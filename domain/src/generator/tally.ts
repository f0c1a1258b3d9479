import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import type { Exercise } from '../model/exercise';
import { type EquipmentId } from '../model/vocabulary';
import type { Block } from '../model/workout';
import { blockSec } from '../workout/estimate';
import { effortOf } from './recipes/recipes';
import { type GeneratorRequest } from './request';
import { type Volume, volumeOf } from './volume';

/** What the main blocks chosen so far add up to. */
export interface Tally {
  /** Once for each block that it appears in. */
  exercises: Exercise[];
  equipment: EquipmentId[];
  titles: (string | undefined)[];
  volume: Volume;
  hardSec: number;
  /** Hard and steady blocks together. Strength sets are mostly rest, and are left out. */
  workedSec: number;
}

export function exercisesIn({ items }: Block): Exercise[] {
  return [...new Set(items.map((item) => item.exerciseId))].map(exerciseOf);
}

/** Once for each block that it appears in. */
export function exercisesOf(blocks: readonly Block[]): Exercise[] {
  const exercises: Exercise[] = [];
  for (const block of blocks) exercises.push(...exercisesIn(block));
  return exercises;
}

function equipmentOf(exercises: readonly Exercise[]): EquipmentId[] {
  return [...new Set(exercises.map(({ equipment }) => equipment))].filter((id) => id !== undefined);
}

/** Without the changes between them. */
export function secOfBlocks(blocks: readonly Block[], trainee: Trainee): number {
  return blocks.reduce((sec, block) => sec + blockSec(block, trainee), 0);
}

export function tallyOf(blocks: readonly Block[], request: GeneratorRequest): Tally {
  const { trainee } = request;
  const exercises = exercisesOf(blocks);
  const secOf = (counts: (block: Block) => boolean): number =>
    secOfBlocks(blocks.filter(counts), trainee);
  return {
    exercises,
    equipment: equipmentOf(exercises),
    titles: blocks.map((block) => block.title),
    volume: volumeOf(blocks, request),
    hardSec: secOf((block) => effortOf(block) === 'hard'),
    workedSec: secOf((block) => effortOf(block) !== 'easy' && block.format !== 'straight'),
  };
}
