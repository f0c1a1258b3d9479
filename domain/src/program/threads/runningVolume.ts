import { learnRunVolume, type RunVolume } from '../../athlete/learning/runVolume';
import { USUAL_RUNNING } from '../../athlete/levels';
import { zonesOf } from '../../athlete/paces';
import { earliestFirst, shiftDay } from '../../calendar/days';
import { clamp } from '../../model/arithmetic';
import { type SeasonRequest } from '../seasonTypes';
import { type ThreadWeek } from './week';

export interface StartingVolume extends RunVolume {
  /** It is the athlete's own, not their level's. */
  isKnown: boolean;
}

/** Far enough back to show that the last four weeks were logged from their start. */
const LOOK_BACK_DAYS = 56;

const knownVolumes = new WeakMap<SeasonRequest, StartingVolume>();

/** The athlete's running when the plan began. What the plan adds is never counted as usual, or growth would compound. */
export function startingVolume(request: SeasonRequest): StartingVolume {
  const known = knownVolumes.get(request);
  if (known) return known;
  const { trainee, logs, startDate } = request;
  const since = shiftDay(startDate, -LOOK_BACK_DAYS);
  const runs = logs
    .filter(({ localDate }) => since <= localDate && localDate < startDate)
    .sort((a, b) => earliestFirst(a.localDate, b.localDate));
  const own = learnRunVolume(trainee, runs, startDate);
  const volume = { ...(own ?? USUAL_RUNNING[trainee.level]), isKnown: own !== undefined };
  knownVolumes.set(request, volume);
  return volume;
}

/** From no running to 20 minutes without a break. Each row is a week's. */
// prettier-ignore
const RUN_WALK = [
  { bouts: 8, runMin: 1,  walkMin: 1.5 },
  { bouts: 6, runMin: 2,  walkMin: 2 },
  { bouts: 5, runMin: 4,  walkMin: 1.5 },
  { bouts: 4, runMin: 6,  walkMin: 1 },
  { bouts: 3, runMin: 8,  walkMin: 2 },
  { bouts: 2, runMin: 12, walkMin: 2 },
  { bouts: 2, runMin: 15, walkMin: 2 },
  { bouts: 1, runMin: 20, walkMin: 0 },
];
export type RunWalk = (typeof RUN_WALK)[number];

/** Whoever can run this long without a break needs no walks, and may run a time trial. */
export const RUNNER_FROM_MIN = 20;

function runWalkRowAfter(weeks: number, longestRunMin: number): number {
  const first = RUN_WALK.findIndex(({ runMin }) => runMin >= longestRunMin);
  return longestRunMin >= RUNNER_FROM_MIN ? Infinity : first + Math.max(0, weeks);
}

/** The run/walk step after so many weeks, or nothing once the athlete is past them all. */
export const runWalkAfter = (weeks: number, longestRunMin: number): RunWalk | undefined =>
  RUN_WALK[runWalkRowAfter(weeks, longestRunMin)];

/** A loading week adds this share of the kilometres, or this many for someone who runs little. */
const GROWTH = { share: 0.07, km: 2 };
const WEAK_RUNNER_GROWTH = { share: 0.1, km: 2.5 };
const LONG_RUN_STEP_MIN = 5;
/** A longer run than this costs a racer more than it gives. */
const LONGEST_USEFUL_MIN = 120;
/** When running is the weak spot, it grows this much further. */
const WEAK_RUNNER_PEAK = 1.4;
const TAPER_LONG_RUN_SHARE = 0.65;

export interface RunningAims {
  km: number;
  longRunMin: number;
}

/** `elapsed` counts the weeks, and the loading weeks, since the athlete said how much they run. */
export function runningAimsOf(
  start: RunVolume,
  elapsed: { weeks: number; steps: number },
  week: ThreadWeek,
): RunningAims {
  const steps = Math.max(0, elapsed.steps);
  const reach = week.isWeakRunner ? WEAK_RUNNER_PEAK : 1;
  const growth = week.isWeakRunner ? WEAK_RUNNER_GROWTH : GROWTH;
  const grownKm = Math.max(
    start.weeklyKm * (1 + growth.share) ** steps,
    start.weeklyKm + growth.km * steps,
  );
  const ownMin = clamp(start.longestRunMin, RUNNER_FROM_MIN, LONGEST_USEFUL_MIN);
  const peakMin = clamp(reach * week.threads.peakLongRunMin, ownMin, LONGEST_USEFUL_MIN);
  const weeksPastWalks = runWalkRowAfter(elapsed.weeks, start.longestRunMin) - RUN_WALK.length + 1;
  const longRunMin = Math.min(
    peakMin,
    ownMin + LONG_RUN_STEP_MIN * clamp(weeksPastWalks, 0, steps),
  );
  return {
    km: Math.min(grownKm, Math.max(start.weeklyKm, reach * week.threads.peakWeeklyKm)),
    longRunMin:
      week.phase === 'taper'
        ? Math.max(RUNNER_FROM_MIN, TAPER_LONG_RUN_SHARE * longRunMin)
        : longRunMin,
  };
}

export const inFives = (minutes: number): number =>
  minutes < 10 ? Math.floor(minutes) : 5 * Math.floor(minutes / 5);

/** An easy run is worth changing for from the first figure, and is no second long run. */
const EASY_RUN_MIN = { least: 20, most: 60, ofLongRun: 0.8 };
const MOST_SPARE_MIN = 45;

export interface EasyRunning {
  longRunMin: number;
  /** One for each easy day that the kilometres reach to. */
  easyRunMins: number[];
  /** What neither could hold. */
  spareMin: number;
}

/** Shares out the kilometres that the harder sessions leave: to the long run first. */
export function shareEasyRunning(
  leftKm: number,
  longRunMin: number,
  easyDays: number,
  week: ThreadWeek,
): EasyRunning {
  let leftMin = (leftKm * zonesOf(week.plan.trainee).easy) / 60;
  const longMin =
    longRunMin && inFives(clamp(leftMin + LONG_RUN_STEP_MIN / 2, RUNNER_FROM_MIN, longRunMin));
  leftMin -= longMin;
  const { least, most, ofLongRun } = EASY_RUN_MIN;
  const count = clamp(Math.round(leftMin / least), 0, easyDays);
  const eachMin = inFives(
    clamp(
      leftMin / Math.max(1, count),
      least,
      Math.max(least, Math.min(most, ofLongRun * (longMin || most))),
    ),
  );
  return {
    longRunMin: longMin,
    easyRunMins: Array.from({ length: count }, () => eachMin),
    spareMin: inFives(clamp(leftMin - count * eachMin, 0, MOST_SPARE_MIN)),
  };
}
