import { paceText, targetDistanceText } from '../athlete/units';
import { findExercise } from '../catalog/exercises';
import { type Split, type WorkoutLog } from '../model/log';
import { type Units } from '../model/vocabulary';
import { type Workout } from '../model/workout';
import { doseText, implementText, standInText } from '../workout/describe';

/** A split may be stored with only its position. It then takes its work from the workout as it stands. */
export function withWorkFilledIn(log: WorkoutLog, workout: Workout | undefined): WorkoutLog {
  const filledIn = (split: Split): Split => {
    const block = workout?.blocks.find(({ order }) => order === split.blockOrder);
    const item = block?.items[split.itemIndex];
    if (split.exerciseId || !item) return split;
    const { exerciseId, reps, distanceM, loadKg, standsInFor, paceZone } = item;
    const work = { exerciseId, reps, distanceM, loadKg, standsInFor, paceZone };
    return { ...work, role: block.role, ...split };
  };
  return { ...log, splits: log.splits.map(filledIn) };
}

export function splitName({ exerciseId = '', itemIndex }: Split): string {
  return findExercise(exerciseId)?.name ?? `Exercise ${itemIndex + 1}`;
}

/** "1 km" or "25 m · 102 kg". Empty for timed work without a load. */
export function splitWorkText(split: Split, units: Units): string {
  const { exerciseId = '', reps, distanceM, loadKg } = split;
  const load = loadKg ? implementText(exerciseId, loadKg, units) : '';
  return [doseText({ exerciseId, reps, distanceM }), load].filter(Boolean).join(' · ');
}

/** The line under a split's name: "Round 2 · 1 km · 5:10/km". */
export function splitDetail(split: Split, units: Units, showRound: boolean): string {
  const { exerciseId = '', distanceM, elapsedSec, standsInFor } = split;
  const isRun = findExercise(exerciseId)?.category === 'run';
  const pace = isRun && distanceM && !split.byClock && (1000 * elapsedSec) / distanceM;
  return [
    showRound && `Round ${split.round}`,
    split.distanceIsEstimate && distanceM
      ? `about ${targetDistanceText(Math.round(distanceM / 100) * 100)}`
      : splitWorkText(split, units),
    pace && paceText(pace, units),
    split.repsLeft !== undefined && `${split.repsLeft} left`,
    split.unfinished && 'not finished',
    standInText({ exerciseId, standsInFor }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Load times reps over the sets of lifts, both hands counted. */
export function liftedKg(splits: readonly Split[]): number {
  return splits.reduce((kg, { exerciseId = '', plannedReps, loadKg = 0, reps = 0 }) => {
    const hands = findExercise(exerciseId)?.grip === 'pair' ? 2 : 1;
    return plannedReps === undefined ? kg : kg + hands * loadKg * reps;
  }, 0);
}
