import { EXERCISES } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type Pattern } from '../model/vocabulary';

const isBookendOnly = ({ uses }: Exercise): boolean =>
  uses.every((use) => use === 'warmup' || use === 'cooldown' || use === 'easy');

function likeness(planned: Exercise, other: Exercise): number {
  const mainUse = planned.uses[0];
  return (
    (other.movement === planned.movement ? 4 : 0) +
    (mainUse && other.uses.includes(mainUse) ? 3 : 0) +
    (Boolean(other.baseKg) === Boolean(planned.baseKg) ? 2 : 0) +
    (planned.uses.includes('circuit') && other.uses.includes('circuit') ? 1 : 0) +
    (other.equipment === planned.equipment ? 0.5 : 0) +
    (other.perSide === planned.perSide ? 0.5 : 0)
  );
}

/** Filed with the lunges, but far too small to do a lunge's job. */
const isSmall = ({ movement }: Exercise): boolean => movement === 'calf' || movement === 'hip';

const rankings = new Map<string, readonly Exercise[]>();

function ranked(planned: Exercise, pattern: Pattern): readonly Exercise[] {
  const key = `${planned.id} ${pattern}`;
  let exercises = rankings.get(key);
  if (!exercises) {
    exercises = EXERCISES.filter(
      (other) =>
        other.pattern === pattern &&
        other.id !== planned.id &&
        !other.station &&
        (isSmall(planned) || !isSmall(other)) &&
        (isBookendOnly(planned) || !isBookendOnly(other)),
    ).sort((a, b) => likeness(planned, b) - likeness(planned, a));
    rankings.set(key, exercises);
  }
  return exercises;
}

/** The other exercises of the same movement pattern, most alike first. Race stations are not among them. */
export const similarExercises = (planned: Exercise): readonly Exercise[] =>
  ranked(planned, planned.pattern);

/** Where a coach turns when a sore joint rules out a whole pattern: the nearest muscles that can still work. */
const NEIGHBOURS: Record<Pattern, readonly Pattern[]> = {
  squat: ['lunge', 'hinge', 'core'],
  lunge: ['squat', 'hinge', 'core'],
  hinge: ['squat', 'lunge', 'core'],
  push: ['pull', 'core'],
  pull: ['carry', 'core'],
  carry: ['core'],
  core: ['carry', 'hinge'],
  cardio: ['core'],
  mobility: ['core'],
};

export const neighbouringExercises = (planned: Exercise): Exercise[] =>
  NEIGHBOURS[planned.pattern].flatMap((pattern) => ranked(planned, pattern));
