import { type Kit } from '../model/profile';
import { type Setting } from '../workout/setting';
import { type Chosen, isPiece } from './choose';
import { type BlockDesign, type Variant } from './designs/design';
import { isEngine } from './intent';

/** How two people share a block. */
// prettier-ignore
export const SHARING_NOTES = {
  sets: 'You go, I go: one does the set while the other rests.',
  relay: 'You go, I go: one works while the other rests. Outdoors, run out and back.',
  follow: 'You go, I go: one leads, and the other follows one exercise behind. Rest at the end of the list.',
  oneApart: 'Start one exercise apart, and move on at the same time.',
  twoApart: 'Start two exercises apart, and move on at the same time.',
  turns: 'You go, I go: each does the amount shown while the other rests. Do timed floor work side by side.',
  together: 'Run together, at the slower one’s pace. At the stations it is you go, I go: each does the amount shown.',
  alongside: 'Go together, at the slower one’s pace. Walk in any rest.',
  swap: 'One starts on the machine and the other on the floor work. Swap when you have both finished.',
};
export type Sharing = keyof typeof SHARING_NOTES;

/** A longer effort does not earn a rest as long as itself, unless it is fast. */
const MOST_RELAY_SEC = 120;

/** Whether two people this far apart in the list would want the one machine, rope or weight at once. */
function clashes(chosen: readonly Chosen[], apart: number, { weightsKg }: Kit): boolean {
  return chosen.some(({ exercise }, place) => {
    const { equipment } = exercise;
    const isOnlyOne = equipment && (isEngine(exercise) || weightsKg[equipment]?.length);
    return isOnlyOne && chosen[(place + apart) % chosen.length]?.exercise.equipment === equipment;
  });
}

/** Undefined where two people have no good way to share the block. */
export function sharingOf(
  design: BlockDesign,
  chosen: readonly Chosen[],
  { workSec, zone = design.zone, ladder }: Variant,
  { kit, trainee }: Setting,
): Sharing | undefined {
  const { format } = design;
  const pieces = chosen.filter(isPiece);
  if (ladder) return undefined;
  if (format === 'straight' && chosen.length === 1) return 'sets';
  if (format === 'straight') return clashes(chosen, 1, kit) ? 'turns' : 'follow';
  // A beginner gains more from running on than from standing by.
  if (
    trainee.level === 'beginner' &&
    chosen.every(({ exercise }) => exercise.equipment === 'running_space')
  )
    return 'alongside';
  if (chosen.length === 1)
    return zone === 'interval' || (workSec ?? Infinity) <= MOST_RELAY_SEC ? 'relay' : undefined;
  if (format === 'emom' || workSec || pieces.length === chosen.length) {
    if (!clashes(chosen, 1, kit)) return 'oneApart';
    return clashes(chosen, 2, kit) ? undefined : 'twoApart';
  }
  if (pieces.length === 0) return 'turns';
  if (pieces[0]?.exercise.equipment === 'running_space') return 'together';
  const onMachine = chosen.filter(
    ({ exercise }) => exercise.equipment === pieces[0]?.exercise.equipment,
  );
  return onMachine.length === 1 ? 'swap' : undefined;
}
