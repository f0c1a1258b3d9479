import { findExercise } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type Split } from '../model/log';
import { type RacePart } from '../model/vocabulary';

export const isMainWork = ({ role = 'main' }: Split): boolean => role === 'main';

/** A Lap ended it after a known amount of main work, so its time shows the athlete's speed. */
export function isTimedWork(split: Split): boolean {
  return isMainWork(split) && !split.byClock && split.elapsedSec > 0;
}

/** Running that is prescribed by pace, unlike drills and sprints. */
export const isPacedRun = ({ id }: Exercise): boolean => id === 'run' || id === 'treadmill_run';

/** The part of the race that a split really rehearses. A treadmill is still running. */
export function racePartOf({ exerciseId = '' }: Split): RacePart | undefined {
  const exercise = findExercise(exerciseId);
  return exercise && isPacedRun(exercise) ? 'run' : exercise?.station;
}
