import { RACE_RUNS } from '../catalog/fieldSplits';
import { sumOf } from '../model/arithmetic';
import { clockText } from '../text/time';
import { finishProblem } from './finishTime';
import { RACE_ORDER, segmentLabel } from './segments';

/** A race as a results page gives it. The 16 splits leave out the roxzone, and are `null` where unknown. */
export interface RaceResult {
  finishSec: number;
  splitsSec: (number | null)[];
}

export const NO_SPLITS: readonly null[] = RACE_ORDER.map(() => null);

/** Real results hold laps cut short by the venue's layout, and stations that took half an hour. */
export const SPLIT_SEC = { min: 20, max: 59 * 60 + 59 } as const;

/** Results pages round each split, so their sum may pass the finish time by a second apiece. */
const ROUNDING_SEC = 2 * RACE_RUNS;

/** The roxzone is about 8% of a race. Far more than that means a mistyped time. */
const MAX_ROXZONE_SHARE = 0.3;

/** The finish time less all 16 splits. */
export function roxzoneSecOf(
  finishSec: number,
  splitsSec: readonly (number | null)[],
): number | undefined {
  const isWhole = splitsSec.length === RACE_ORDER.length && splitsSec.every(Boolean);
  return isWhole ? Math.max(0, finishSec - sumOf(splitsSec.map(Number))) : undefined;
}

export function splitProblem(sec: number | null): string | undefined {
  const isUsable = sec === null || (sec >= SPLIT_SEC.min && sec <= SPLIT_SEC.max);
  return isUsable ? undefined : 'Enter a time like 5:30, or leave it empty.';
}

/** Why these times cannot be one race. */
export function resultProblem(result: RaceResult): string | undefined {
  const { finishSec, splitsSec } = result;
  if (finishProblem(finishSec)) return finishProblem(finishSec);
  const odd = splitsSec.findIndex(splitProblem);
  if (odd >= 0) return `${segmentLabel(odd)}: ${splitProblem(splitsSec[odd] ?? null)}`;
  const workSec = sumOf(splitsSec.map(Number));
  const sum = `The splits add up to ${clockText(workSec)}`;
  if (workSec > finishSec + ROUNDING_SEC)
    return `${sum}, more than the finish time of ${clockText(finishSec)}.`;
  return (roxzoneSecOf(finishSec, splitsSec) ?? 0) > finishSec * MAX_ROXZONE_SHARE
    ? `${sum}, far short of the finish time of ${clockText(finishSec)}.`
    : undefined;
}
