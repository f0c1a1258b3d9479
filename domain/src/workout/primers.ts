import { chooseLoad } from '../athlete/loads';
import { isPacedRun } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { type Kit } from '../model/profile';
import { type Item } from '../model/workout';
import { isEasy, withPace } from './targets';

interface PrimerSetting {
  trainee: Trainee;
  kit: Kit;
  canStride: boolean;
}

const SET_SEC = 30;
const STRIDES_SEC = 60;
const RPE = { set: 5, strides: 7 };

/** A warm-up this long has room to rehearse the first hard effort. A bar or sled is rehearsed in any. */
const PRIMER_FROM_SEC = 4 * 60;
/** A warm-up this long builds up to a bar or sled in two steps. */
const RAMP_FROM_SEC = 6 * 60;
/** Of the working load. */
const LOAD_SHARES = { single: [0.55], ramp: [0.5, 0.75] };

const SET_NOTES = ['A few smooth reps or steps, to rehearse it.', 'Add weight, and do a few more.'];

export const isBarOrSled = ({ equipment }: { equipment?: string }): boolean =>
  equipment === 'barbell' || equipment === 'sled';

function strides(run: Item, { trainee, canStride }: PrimerSetting): Item {
  const exerciseId = canStride ? 'strides' : run.exerciseId;
  const note = 'Twice: build to today’s pace over 15 s, then ease off.';
  return withPace({ exerciseId, durationSec: STRIDES_SEC, rpe: RPE.strides, note }, trainee);
}

/** Rising sets of a loaded item. Where the weights at hand allow no step up, there is one. */
function lightSets(
  { exerciseId, loadKg: workKg = 0 }: Item,
  shares: readonly number[],
  setting: PrimerSetting,
): Item[] {
  const loadsKg = shares.map((share) => {
    const lighter = chooseLoad(exerciseOf(exerciseId), workKg * share, setting);
    return Math.min(lighter?.loadKg ?? workKg, workKg);
  });
  return loadsKg
    .filter((loadKg, index) => index === 0 || (loadKg > (loadsKg[0] ?? 0) && loadKg < workKg))
    .map((loadKg, index) => ({
      exerciseId,
      durationSec: SET_SEC,
      loadKg,
      rpe: RPE.set,
      note: SET_NOTES[index],
    }));
}

/** How a warm-up of `sec` ends: strides before fast running, and light sets before a load. */
export function primersFor(items: readonly Item[], sec: number, setting: PrimerSetting): Item[] {
  const heavy = items.find((item) => item.loadKg && isBarOrSled(exerciseOf(item.exerciseId)));
  const heavySets = heavy
    ? lightSets(heavy, sec >= RAMP_FROM_SEC ? LOAD_SHARES.ramp : LOAD_SHARES.single, setting)
    : [];
  if (sec < PRIMER_FROM_SEC) return heavySets;
  const first = items.find(
    (item) => item.loadKg ?? (isPacedRun(exerciseOf(item.exerciseId)) && !isEasy(item)),
  );
  if (first && !first.loadKg) return [strides(first, setting), ...heavySets];
  return first && !heavy ? lightSets(first, LOAD_SHARES.single, setting) : heavySets;
}
