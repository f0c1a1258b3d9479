import { type Trainee } from '../athlete/trainee';
import { type Block } from '../model/workout';
import { type BookendMin, bookendSec, fullBookends, leanBookends, toppedUp } from './bookendTime';
import { estimateSec } from './estimate';
import { shorten, type Trimmable } from './shorten';

/** A session's time, shared between its main work and its two ends. */
interface TimeShare {
  main: Block[];
  /** The most that the main work was allowed. */
  mainSec: number;
  /** Absent for an easy run, which is its own warm-up and cool-down. */
  ends?: BookendMin;
}

function shareTime(
  parts: readonly Trimmable[],
  full: BookendMin | undefined,
  maxSec: number,
  trainee: Trainee,
): TimeShare {
  const planned = parts.map(({ block }) => block);
  const lean = full && leanBookends(full, maxSec);
  const mainSec = maxSec - (lean ? bookendSec(lean) : 0);
  const plannedSec = estimateSec(planned, trainee);
  const main = mainSec < plannedSec ? shorten(parts, mainSec, trainee) : planned;
  const usedSec = main === planned ? plannedSec : estimateSec(main, trainee);
  return { main, mainSec, ends: full && lean && toppedUp(lean, full, mainSec - usedSec) };
}

/** The main work and the minutes of its warm-up and cool-down, within `maxSec` between them. */
export function fitTime(
  parts: readonly Trimmable[],
  hard: boolean,
  maxSec: number,
  trainee: Trainee,
): TimeShare {
  const full = fullBookends(
    parts.map(({ block }) => block),
    hard,
    trainee,
  );
  const shared = shareTime(parts, full, maxSec, trainee);
  // The easy running that was to do a cool-down's job may be just what the cut took.
  const needed = fullBookends(shared.main, hard, trainee);
  return full && needed && bookendSec(needed) > bookendSec(full)
    ? shareTime(parts, needed, maxSec, trainee)
    : shared;
}
