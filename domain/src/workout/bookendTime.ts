import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { type Block, type Item } from '../model/workout';
import { BLOCK_CHANGE_SEC, estimateSec, itemSec } from './estimate';
import { itemsOf } from './items';
import { shorten, type Trimmable } from './shorten';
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

const isEasyRunOrWalk = (item: Item): boolean => {
  const { category, movement } = exerciseOf(item.exerciseId);
  return isEasy(item) && (category === 'run' || movement === 'walk');
};

/** The minutes to give each end with time to spare. None for easy running or run/walk, which is its own. */
function fullBookends(
  main: readonly Block[],
  hard: boolean,
  trainee: Trainee,
): BookendMin | undefined {
  const items = itemsOf(main);
  if (items.every(isEasyRunOrWalk)) return undefined;
  if (!hard && items.every((item) => isEasy(item) && !item.raceLoadShare)) return BOOKEND_MIN.easy;
  const minutesBeside = (item: Item | undefined): BookendMin =>
    item && isEasy(item) && !item.loadKg && itemSec(item, trainee) >= EASY_END_SEC
      ? BOOKEND_MIN.easy
      : BOOKEND_MIN[hard ? 'hard' : 'steady'];
  return { warmUp: minutesBeside(items[0]).warmUp, coolDown: minutesBeside(items.at(-1)).coolDown };
}

/** The least that a session of `sec` keeps of them. */
export function leanBookends(sec: number, full: BookendMin = BOOKEND_MIN.hard): BookendMin {
  const lean = (end: keyof BookendMin): number =>
    Math.min(
      full[end],
      Math.max(BOOKEND_MIN.least[end], Math.round((sec * BOOKEND_SHARE[end]) / 60)),
    );
  return { warmUp: lean('warmUp'), coolDown: lean('coolDown') };
}

const bookendSec = ({ warmUp, coolDown }: BookendMin): number =>
  (warmUp + coolDown) * 60 + 2 * BLOCK_CHANGE_SEC;

/** Whole minutes that the main work left over are shared between the two ends. */
function toppedUp(lean: BookendMin, full: BookendMin, spareSec: number): BookendMin {
  const spareMin = Math.max(0, Math.floor(spareSec / 60));
  const warmer = Math.min(full.warmUp - lean.warmUp, Math.ceil(spareMin / 2));
  const cooler = Math.min(full.coolDown - lean.coolDown, spareMin - warmer);
  return {
    warmUp: Math.min(full.warmUp, lean.warmUp + spareMin - cooler),
    coolDown: lean.coolDown + cooler,
  };
}

interface TimeShare {
  main: Block[];
  /** The most that the main work was allowed. */
  mainSec: number;
  ends?: BookendMin;
}

/** The main work and the minutes of its warm-up and cool-down, within `maxSec` between them. */
export function shareTime(
  parts: readonly Trimmable[],
  hard: boolean,
  maxSec: number,
  trainee: Trainee,
): TimeShare {
  const planned = parts.map(({ block }) => block);
  const plannedSec = estimateSec(planned, trainee);
  const roomy = fullBookends(planned, hard, trainee);
  if (plannedSec + (roomy ? bookendSec(roomy) : 0) <= maxSec)
    return { main: planned, mainSec: plannedSec, ends: roomy };
  // An optional easy run may go, so it cannot stand in for a cool-down.
  const essential = parts.filter(({ optional }) => !optional).map(({ block }) => block);
  const full = roomy && (fullBookends(essential, hard, trainee) ?? roomy);
  const lean = full && leanBookends(maxSec, full);
  const mainSec = maxSec - (lean ? bookendSec(lean) : 0);
  const main = mainSec < plannedSec ? shorten(parts, mainSec, trainee) : planned;
  return {
    main,
    mainSec,
    ends: full && lean && toppedUp(lean, full, mainSec - estimateSec(main, trainee)),
  };
}

/** What a session leaves for its main work, once the warm-up and cool-down have their least. */
export const mainSecOf = (durationMin: number): number =>
  durationMin * 60 - bookendSec(leanBookends(durationMin * 60));
