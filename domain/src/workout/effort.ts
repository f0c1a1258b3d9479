import { exerciseOf } from '../catalog/exercises';
import { isPacedRun } from '../log/splits';
import { type Block, type Item, type WorkoutBody } from '../model/workout';
import { mainBlocksOf } from './items';
import { isLegDay } from './legDay';
import { HARD_RPE, UNSTATED_RPE } from './targets';

type Work = Pick<WorkoutBody, 'blocks'>;

/** Strides or one short finisher do not make a day hard, and nor do a few short runs at race pace. */
const HARD_FROM_SEC = { hard: 8 * 60, racePace: 15 * 60 };

/** Without the athlete's speeds: close enough to weigh one item against another. */
function roughSec({ exerciseId, durationSec, reps, distanceM }: Item, block: Block): number {
  const { dose, secPerUnit } = exerciseOf(exerciseId);
  if (block.format === 'amrap') return (block.timeCapSec ?? 0) / block.items.length;
  if (block.format === 'emom') return 60 * (block.rounds ?? 1);
  const sec = durationSec ?? block.workSec ?? (reps ?? distanceM ?? dose) * secPerUnit;
  return sec * (block.rounds ?? 1);
}

/** How far this item goes toward a hard day, where 1 is the whole way. */
function hardShare({ exerciseId, paceZone, rpe = UNSTATED_RPE }: Item, sec: number): number {
  const runZone = isPacedRun(exerciseOf(exerciseId)) ? paceZone : undefined;
  if (rpe >= HARD_RPE || runZone === 'threshold' || runZone === 'interval')
    return sec / HARD_FROM_SEC.hard;
  return runZone === 'race' ? sec / HARD_FROM_SEC.racePace : 0;
}

function sumOver(workout: Work, valueOf: (item: Item, sec: number) => number): number {
  let sum = 0;
  for (const block of mainBlocksOf(workout))
    for (const item of block.items) sum += valueOf(item, roughSec(item, block));
  return sum;
}

/** By its content: heavy legs, or more than a few minutes of intervals, race pace or hard effort. */
export function isHard(workout: Work): boolean {
  return sumOver(workout, hardShare) >= 1 || isLegDay(workout.blocks);
}

/** The effort that the main work asks for, weighted by time. */
export function plannedRpe(workout: Work): number {
  const totalSec = sumOver(workout, (_, sec) => sec);
  const effortSec = sumOver(workout, ({ rpe = UNSTATED_RPE }, sec) => rpe * sec);
  return totalSec > 0 ? Math.round(effortSec / totalSec) : UNSTATED_RPE;
}
