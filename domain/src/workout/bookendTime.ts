import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { type Block, type Item } from '../model/workout';
import { BLOCK_CHANGE_SEC, itemSec } from './estimate';
import { itemsOf } from './items';
import { isEasy } from './targets';

export interface BookendMin {
  warmUp: number;
  coolDown: number;
}

const BOOKEND_MIN = {
  hard: { warmUp: 10, coolDown: 5 },
  steady: { warmUp: 7, coolDown: 4 },
  easy: { warmUp: 3, coolDown: 2 },
  least: { warmUp: 2, coolDown: 1 },
} as const satisfies Record<string, BookendMin>;

/** When time is short, the warm-up and cool-down keep only these shares of it. */
const BOOKEND_SHARE = { warmUp: 0.18, coolDown: 0.07 };

/** Main work that opens or closes with this much easy effort has done most of the job itself. */
const EASY_END_SEC = 5 * 60;

const isEasyRun = (item: Item): boolean =>
  item.paceZone === 'easy' && exerciseOf(item.exerciseId).category === 'run';

/** The minutes to give each end with time to spare. None for an easy continuous run, which is its own. */
export function fullBookends(
  main: readonly Block[],
  hard: boolean,
  trainee: Trainee,
): BookendMin | undefined {
  if (main.every(({ items, rounds = 1 }) => rounds === 1 && items.every(isEasyRun)))
    return undefined;
  const items = itemsOf(main);
  if (!hard && items.every((item) => isEasy(item) && !item.raceLoadShare)) return BOOKEND_MIN.easy;
  const minutesBeside = (item: Item | undefined): BookendMin =>
    item && isEasy(item) && !item.loadKg && itemSec(item, trainee) >= EASY_END_SEC
      ? BOOKEND_MIN.easy
      : BOOKEND_MIN[hard ? 'hard' : 'steady'];
  return { warmUp: minutesBeside(items[0]).warmUp, coolDown: minutesBeside(items.at(-1)).coolDown };
}

/** The least that a session of at most `maxSec` keeps of them. */
export function leanBookends(full: BookendMin, maxSec: number): BookendMin {
  const lean = (end: keyof BookendMin): number => {
    const shareMin = Math.round((maxSec * BOOKEND_SHARE[end]) / 60);
    return Math.min(full[end], Math.max(BOOKEND_MIN.least[end], shareMin));
  };
  return { warmUp: lean('warmUp'), coolDown: lean('coolDown') };
}

export const bookendSec = ({ warmUp, coolDown }: BookendMin): number =>
  (warmUp + coolDown) * 60 + 2 * BLOCK_CHANGE_SEC;

/** Whole minutes that the main work left over are shared between the two ends. */
export function toppedUp(lean: BookendMin, full: BookendMin, spareSec: number): BookendMin {
  const spareMin = Math.max(0, Math.floor(spareSec / 60));
  const warmer = Math.min(full.warmUp - lean.warmUp, Math.ceil(spareMin / 2));
  const cooler = Math.min(full.coolDown - lean.coolDown, spareMin - warmer);
  return {
    warmUp: Math.min(full.warmUp, lean.warmUp + spareMin - cooler),
    coolDown: lean.coolDown + cooler,
  };
}
