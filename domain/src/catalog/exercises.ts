import type { Exercise } from '../model/exercise';
import { BALL_AND_BAG } from './library/ballAndBag';
import { BAND } from './library/band';
import { BARBELL } from './library/barbell';
import { BODYWEIGHT_CARDIO } from './library/bodyweightCardio';
import { BODYWEIGHT_FOOTWORK } from './library/bodyweightFootwork';
import { BODYWEIGHT_HIPS } from './library/bodyweightHips';
import { BODYWEIGHT_LEGS } from './library/bodyweightLegs';
import { BODYWEIGHT_LUNGES } from './library/bodyweightLunges';
import { BODYWEIGHT_PULLS } from './library/bodyweightPulls';
import { BODYWEIGHT_UPPER } from './library/bodyweightUpper';
import { CORE } from './library/core';
import { DUMBBELL } from './library/dumbbell';
import { DUMBBELL_LEGS } from './library/dumbbellLegs';
import { GYM_KIT } from './library/gymKit';
import { KETTLEBELL_HINGES } from './library/kettlebellHinges';
import { KETTLEBELL_SQUATS } from './library/kettlebellSquats';
import { KETTLEBELL_UPPER } from './library/kettlebellUpper';
import { MOBILITY } from './library/mobility';
import { RACE_STATIONS } from './library/raceStations';
import { RUNNING } from './library/running';
import { STRETCHES } from './library/stretches';
import { unlistedExercise } from './ownExercises';

export const EXERCISES: readonly Exercise[] = [
  ...RACE_STATIONS,
  ...RUNNING,
  ...GYM_KIT,
  ...KETTLEBELL_HINGES,
  ...KETTLEBELL_SQUATS,
  ...KETTLEBELL_UPPER,
  ...DUMBBELL,
  ...DUMBBELL_LEGS,
  ...BARBELL,
  ...BALL_AND_BAG,
  ...BAND,
  ...BODYWEIGHT_CARDIO,
  ...BODYWEIGHT_FOOTWORK,
  ...BODYWEIGHT_LEGS,
  ...BODYWEIGHT_LUNGES,
  ...BODYWEIGHT_HIPS,
  ...BODYWEIGHT_UPPER,
  ...BODYWEIGHT_PULLS,
  ...CORE,
  ...MOBILITY,
  ...STRETCHES,
];

const BY_ID = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

export function findExercise(id: string): Exercise | undefined {
  return BY_ID.get(id);
}

/** An id from a newer release gives a neutral exercise, so that a synced workout still opens and plays. */
export function exerciseOf(id: string): Exercise {
  return findExercise(id) ?? unlistedExercise(id);
}
