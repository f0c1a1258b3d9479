import { exerciseOf } from '../catalog/exercises';
import { type Block, type Item, type WorkoutBody } from '../model/workout';
import { mainBlocksOf } from './items';
import { isLegDay } from './legDay';
import { HARD_RPE } from './targets';

type Work = Pick<WorkoutBody, 'blocks'>;

/** The effort of an item that names none, as in a workout written in the editor. */
const UNSTATED_RPE = 7;

/** Strides, or one short finisher, do not make a day hard. */
const HARD_FROM_SEC = 8 * 60;

/** Without the athlete's speeds: close enough to weigh one item against another. */
function roughSec({ exerciseId, durationSec, reps, distanceM }: Item, block: Block): number {
  const { dose, secPerUnit } = exerciseOf(exerciseId);
  if (block.format === 'amrap') return (block.timeCapSec ?? 0) / block.items.length;
  if (block.format === 'emom') return 60 * (block.rounds ?? 1);
  const sec = durationSec ?? block.workSec ?? (reps ?? distanceM ?? dose) * secPerUnit;
  return sec * (block.rounds ?? 1);
}

/** Quicker than easy running is hard on the legs, whatever it feels like. */
const isHardItem = ({ paceZone, rpe = UNSTATED_RPE }: Item): boolean =>
  rpe >= HARD_RPE || (paceZone !== undefined && paceZone !== 'easy');

function sumOver(workout: Work, valueOf: (item: Item, sec: number) => number): number {
  let sum = 0;
  for (const block of mainBlocksOf(workout))
    for (const item of block.items) sum += valueOf(item, roughSec(item, block));
  return sum;
}

/** By its content: heavy legs, or more than a few minutes of intervals, race pace or hard effort. */
export function isHard(workout: Work): boolean {
  const hardSec = sumOver(workout, (item, sec) => (isHardItem(item) ? sec : 0));
  return hardSec >= HARD_FROM_SEC || isLegDay(workout.blocks);
}

/** The effort that the main work asks for, weighted by time. */
export function plannedRpe(workout: Work): number {
  const totalSec = sumOver(workout, (_, sec) => sec);
  const effortSec = sumOver(workout, ({ rpe = UNSTATED_RPE }, sec) => rpe * sec);
  return totalSec > 0 ? Math.round(effortSec / totalSec) : UNSTATED_RPE;
}
