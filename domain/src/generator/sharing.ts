import { type Kit } from '../model/profile';
import { type Setting } from '../workout/setting';
import { type Chosen, isPiece } from './choose';
import { type BlockDesign, type Variant } from './designs/design';
import { isEngine } from './intent';

/** How two people share a block. */
// prettier-ignore
export const SHARING_NOTES = {
  sets: 'You go, I go: one does the set while the other rests.',
  relay: 'You go, I go: one works while the other rests.',
  outAndBack: 'You go, I go: one runs out and back while the other rests.',
  sideBySide: 'There is no kit to share, so work side by side, at the slower one’s pace.',
  follow: 'You go, I go: one leads, and the other follows one exercise behind. Rest at the end of the list.',
  oneApart: 'Start one exercise apart, and move on at the same time.',
  twoApart: 'Start two exercises apart, and move on at the same time.',
  turns: 'You go, I go: each does the amount shown while the other rests. Do floor work side by side.',
  together: 'Run together, at the slower one’s pace. At the stations it is you go, I go: each does the amount shown. Do floor work side by side.',
  runAndFloor: 'Run together, at the slower one’s pace, and do the floor work side by side.',
  alongside: 'Go together, at the slower one’s pace. Walk in any rest.',
  swap: 'One starts on the machine and the other on the floor work. Swap when you have both finished.',
};
export type Sharing = keyof typeof SHARING_NOTES;

/** A longer effort does not earn a rest as long as itself, unless it is fast. */
const MOST_RELAY_SEC = 120;

/** Kit and the race's stations are taken in turns. Waiting for someone's push-ups would only halve the work. */
export const needsTurns = (chosen: Chosen): boolean =>
  !isPiece(chosen) &&
  !!(chosen.exercise.equipment ?? chosen.exercise.station ?? chosen.partner?.exercise.equipment);

/** Whether two people this far apart in the list would want the one machine, rope or weight at once. */
function clashes(chosen: readonly Chosen[], apart: number, { weightsKg }: Kit): boolean {
  const scarce = chosen.map(({ exercise, partner }) =>
    [exercise, partner?.exercise ?? exercise]
      .filter((each) => each.equipment && (isEngine(each) || weightsKg[each.equipment]?.length))
      .map(({ equipment }) => equipment),
  );
  return scarce.some((wanted, place) =>
    wanted.some((equipment) => scarce[(place + apart) % scarce.length]?.includes(equipment)),
  );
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
  if (chosen.every(({ exercise }) => !exercise.equipment)) return 'sideBySide';
  if (chosen.length === 1) {
    if (zone !== 'interval' && (workSec ?? Infinity) > MOST_RELAY_SEC) return undefined;
    return chosen[0]?.exercise.equipment === 'running_space' ? 'outAndBack' : 'relay';
  }
  if (format === 'emom' || workSec || pieces.length === chosen.length) {
    if (!clashes(chosen, 1, kit)) return 'oneApart';
    return clashes(chosen, 2, kit) ? undefined : 'twoApart';
  }
  if (pieces.length === 0) return 'turns';
  if (pieces[0]?.exercise.equipment === 'running_space')
    return chosen.some(needsTurns) ? 'together' : 'runAndFloor';
  const onMachine = chosen.filter(
    ({ exercise }) => exercise.equipment === pieces[0]?.exercise.equipment,
  );
  return onMachine.length === 1 ? 'swap' : undefined;
}
