import { STATION_STANDARDS } from '../catalog/raceStandards';
import { median, sumOf } from '../model/arithmetic';
import { type Split, type WorkoutLog } from '../model/log';
import { type PaceZone, type RacePart, STATION_IDS, type StationId } from '../model/vocabulary';
import { isMainWork, isTimedWork, racePartOf } from './splits';

/** Riegel's rule: the time of an all-out effort grows as its distance to this power. */
export const FATIGUE_EXPONENT = 1.06;

/** Seconds a metre or rep that nobody beats. Anything quicker was tapped through. */
const FASTEST_SEC: Record<RacePart, number> = {
  run: 0.15,
  ski: 0.16,
  sled_push: 0.6,
  sled_pull: 0.9,
  burpee_broad_jump: 1,
  row: 0.15,
  farmers_carry: 0.25,
  sandbag_lunge: 0.9,
  wall_ball: 1.3,
};

/** In anything shorter, reaching for the phone is much of the time. */
const MIN_SPLIT_SEC = 10;

export function amountOf(split: Split, part: RacePart): number {
  return split[part === 'run' ? 'distanceM' : STATION_STANDARDS[part].measure] ?? 0;
}

/** Whether anyone could have done this work in this time. A slow time is always believed. */
export function isPossible(split: Split, part: RacePart): boolean {
  return !isTimedWork(split) || split.elapsedSec >= amountOf(split, part) * FASTEST_SEC[part];
}

/** The splits whose time shows the athlete's own speed in a part of the race. */
function timedIn(splits: readonly Split[], part: RacePart): Split[] {
  return splits.filter(
    (split) =>
      racePartOf(split) === part &&
      // A stand-in matches effort, not distance, and a shared station holds the partner's turns.
      (split.standsInFor ?? part) === part &&
      !split.inTurns &&
      !split.distanceIsEstimate &&
      isTimedWork(split) &&
      split.elapsedSec >= MIN_SPLIT_SEC &&
      amountOf(split, part) > 0 &&
      isPossible(split, part),
  );
}

export interface TimedStation {
  station: StationId;
  /** Metres or reps. */
  amount: number;
  sec: number;
  loadKg?: number;
}

export function timedStations(splits: readonly Split[]): TimedStation[] {
  return STATION_IDS.flatMap((station) => {
    const own = timedIn(splits, station).filter(({ paceZone }) => paceZone !== 'easy');
    if (own.length === 0) return [];
    const amount = sumOf(own.map((split) => amountOf(split, station)));
    const sec = sumOf(own.map(({ elapsedSec }) => elapsedSec));
    return { station, amount, sec, loadKg: own[0]?.loadKg };
  });
}

/** One run without a break. */
export interface TimedRun {
  distanceM: number;
  sec: number;
  /** A trial, so a slow time means something too. */
  allOut?: boolean;
}

/** The 1 km that opens a fitness test is not run all out, and predicts a 5 km poorly. */
const MIN_RUN_M = 1500;
const ALL_OUT_RPE = 9;

/** Laps that fill this much of a log had no rests between them. */
const UNBROKEN_SHARE = 0.97;

/** The log as one split, when it is a single run: a watch cuts one into kilometres. */
export function asOneRun(log: WorkoutLog): Split | undefined {
  const { activity, splits, activeSec, totalDistanceM } = log;
  const lapsOnly =
    splits.length > 1 &&
    splits.every((split) => racePartOf(split) === 'run' && isTimedWork(split) && !split.paceZone) &&
    sumOf(splits.map(({ elapsedSec }) => elapsedSec)) >= UNBROKEN_SHARE * activeSec;
  if (activity ? activity !== 'run' : !lapsOnly) return undefined;
  const whole = { elapsedSec: activeSec, distanceM: totalDistanceM };
  return { blockOrder: 0, round: 1, itemIndex: 0, exerciseId: 'run', ...whole };
}

export const equivalentSec = ({ distanceM, sec }: TimedRun, overM: number): number =>
  sec * (overM / distanceM) ** FATIGUE_EXPONENT;

/** The run of a log that points to the quickest 5 km. */
export function bestRun(log: WorkoutLog): TimedRun | undefined {
  const whole = asOneRun(log);
  const isTrial = log.kind === 'benchmark' || (!!whole && (log.rpe ?? 0) >= ALL_OUT_RPE);
  return timedIn(whole ? [whole, ...log.splits] : log.splits, 'run')
    .filter(({ distanceM = 0 }) => distanceM >= MIN_RUN_M)
    .map(({ distanceM = 0, elapsedSec, paceZone = 'interval' }) => ({
      distanceM,
      sec: elapsedSec,
      // A trial that was made easier has a slower zone.
      allOut: (isTrial && paceZone === 'interval') || undefined,
    }))
    .sort((a, b) => equivalentSec(a, 1) - equivalentSec(b, 1))[0];
}

/** The typical pace of repeated runs, which one odd lap does not move. */
export interface TimedLaps {
  zone?: PaceZone;
  secPerKm: number;
  distanceM: number;
}

const MIN_LAP_M = 400;

export function timedLaps(splits: readonly Split[]): TimedLaps | undefined {
  const laps = timedIn(splits.filter(isMainWork), 'run').filter(
    ({ distanceM = 0, paceZone }) => distanceM >= MIN_LAP_M && paceZone !== 'easy',
  );
  const zone = laps[0]?.paceZone;
  const alike = laps.filter(({ paceZone }) => paceZone === zone);
  if (alike.length < 2) return undefined;
  return {
    zone,
    secPerKm: median(alike.map(({ elapsedSec, distanceM = 1 }) => (1000 * elapsedSec) / distanceM)),
    distanceM: sumOf(alike.map(({ distanceM = 0 }) => distanceM)),
  };
}
