import { lapsOf } from '../athlete/learning/races';
import { TIMED_PARTS, type TimedPart } from '../catalog/fieldSplits';
import { median, sumOf } from '../model/arithmetic';
import { type Segment } from '../model/pacePlan';
import { roxzoneSecOf } from './result';
import { RACE_ORDER, roxzoneSecIn, workSecOf } from './segments';

export interface Debrief {
  /** The parts that were slower than target, largest first. */
  losses: { part: TimedPart; sec: number }[];
  /** How much slower the late runs were than the early ones. */
  runFadePct: number;
  /** Enough runs were timed to judge a fade. */
  hasLaps: boolean;
  faded: boolean;
}

/** Most finishers slow a little. From here on, the start was too quick. */
const FADE_FROM_PCT = 5;
const MIN_LAPS = 4;

/** By the middle lap of each half, which one odd lap does not move. */
function runFadePct(lapsSec: readonly number[]): number {
  if (lapsSec.length < MIN_LAPS) return 0;
  const half = Math.floor(lapsSec.length / 2);
  const fade = median(lapsSec.slice(-half)) / median(lapsSec.slice(0, half)) - 1;
  return Math.round(1000 * fade) / 10;
}

/** `splitsSec` leave out the roxzone, and are `null` where unknown. A simulation has no `totalSec`. */
export function debrief(
  targets: readonly Segment[],
  splitsSec: readonly (number | null)[],
  totalSec?: number,
): Debrief {
  const overSec = targets.map((target, at) => {
    const sec = splitsSec[at];
    return sec ? sec - workSecOf(target) : 0;
  });
  const roxzoneSec = totalSec && roxzoneSecOf(totalSec, splitsSec);
  const roxzoneOverSec = roxzoneSec ? roxzoneSec - roxzoneSecIn(targets) : 0;
  const lostSec = (part: TimedPart): number =>
    part === 'roxzone' ? roxzoneOverSec : sumOf(overSec.filter((_, at) => RACE_ORDER[at] === part));
  const fadePct = runFadePct(lapsOf(splitsSec));
  return {
    losses: TIMED_PARTS.map((part) => ({ part, sec: Math.round(lostSec(part)) }))
      .filter(({ sec }) => sec > 0)
      .sort((a, b) => b.sec - a.sec),
    runFadePct: fadePct,
    hasLaps: lapsOf(splitsSec).length >= MIN_LAPS,
    faded: fadePct >= FADE_FROM_PCT,
  };
}
