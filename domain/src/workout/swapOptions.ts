import { exerciseOf } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type Item } from '../model/workout';
import { itemSec } from './estimate';
import { inPlaceOf } from './inPlaceOf';
import { type Setting } from './setting';
import { similarExercises } from './similar';
import { partTrainedBy, standInsFor, WALK_FROM_SEC } from './standIns';
import { isEasy } from './targets';

const MAX_OPTIONS = 5;

/** Cardio that lasts longer than this needs a machine, a run or a walk. */
const MAX_FLOOR_CARDIO_SEC = 150;

const lasts = ({ uses, movement }: Exercise): boolean =>
  uses.includes('engine') || movement === 'walk';

const isSafeWhenTired = ({ uses }: Exercise): boolean =>
  !uses.includes('power') && (uses.includes('circuit') || uses.includes('easy'));

/** What could do `planned`'s job in this item with this kit, best first. */
export function swapOptions(
  item: Item,
  planned: Exercise,
  inUse: ReadonlySet<string>,
  setting: Setting,
): Exercise[] {
  const sec = itemSec(item, setting.trainee);
  const isLongCardio = planned.uses.includes('engine') && sec > MAX_FLOOR_CARDIO_SEC;
  // A stand-in's job is still that of the station or run that it replaces.
  const part = item.standsInFor ?? partTrainedBy(planned);
  const standIns = standInsFor(
    part ? exerciseOf(part) : planned,
    isEasy(item),
    sec >= WALK_FROM_SEC,
  ).map(([lead = '']) => exerciseOf(lead));
  // A sled push is filed with the presses, which would be no swap for it.
  const similar = planned.station && planned.category === 'sled' ? [] : similarExercises(planned);
  const suits = (exercise: Exercise): boolean =>
    exercise.id !== planned.id &&
    !inUse.has(exercise.id) &&
    (!part || standIns.includes(exercise) || isSafeWhenTired(exercise)) &&
    (!isLongCardio || lasts(exercise)) &&
    inPlaceOf(item, exercise, sec, 'for_time', setting) !== undefined;
  return [...new Set([...standIns, ...similar])].filter(suits).slice(0, MAX_OPTIONS);
}
