import { usualSecPerUnit } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { RACE_RUN_M, raceLoadKg, STATION_STANDARDS } from '../catalog/raceStandards';
import { type Split, type WorkoutLog } from '../model/log';
import { type Division } from '../model/plan';
import { type RacePart, STATION_IDS } from '../model/vocabulary';
import { fieldSplits, sumOf } from '../pacing/fieldSplits';
import { RACE_ORDER } from '../pacing/segments';
import { isMainWork, isTimedWork, logDay } from '../log/logSummary';
import { itemSec } from '../workout/estimate';
import { FATIGUE_EXPONENT, racePartOf, SAME_LOAD, type Sample, samplesOf } from './evidence';

/** Below this share of the race load, a station's time says too little of the real thing. */
const MIN_LOAD_SHARE = 0.6;

/** Below this share of the race really timed, any range would be a guess. */
const MIN_COVERAGE = 0.1;

/** Laps include the walk between stations, but a gym's is about half of a venue's roxzone. */
const ROXZONE_IN_LAPS = 0.5;

/** The range either side: after a full simulation, and the most that a partial one adds. */
const SPREAD = { full: 0.03, unseen: 0.09 } as const;

/** The shares shift little with the finish time, so a few passes from any start settle it. */
const FIRST_GUESS_SEC = 90 * 60;
const PASSES = 6;

export interface FinishEstimate {
  lowSec: number;
  highSec: number;
  logId: string;
  day: string;
  /** The share of the race that was really timed. */
  coverage: number;
  timed: RacePart[];
  /** Timed under race load, and scaled up to it. */
  scaledUp: RacePart[];
  /** Not timed, so taken from finishers of the same speed. */
  assumed: RacePart[];
}

interface PartTime {
  part: RacePart;
  timedSec: number;
  /** The whole of this part at race load, at the speed that was timed. */
  raceSec: number;
  light: boolean;
}

function partTime(
  part: RacePart,
  samples: readonly Sample[],
  trainee: Trainee,
  division: Division,
): PartTime[] {
  const raceKg = part === 'run' ? undefined : raceLoadKg(part, division);
  const loadShare = ({ split }: Sample): number => (raceKg ? (split.loadKg ?? 0) / raceKg : 1);
  const own = samples.filter(
    (one) => racePartOf(one.split) === part && loadShare(one) >= MIN_LOAD_SHARE,
  );
  if (own.length === 0) return [];
  const atRaceLoadSec = ({ split, exercise, amount, ratio }: Sample): number =>
    ratio * amount * usualSecPerUnit(exercise, trainee, { ...split, loadKg: raceKg });
  const raceAmount =
    part === 'run' ? STATION_IDS.length * RACE_RUN_M : STATION_STANDARDS[part].amount;
  return [
    {
      part,
      timedSec: sumOf(own.map(({ split }) => split.elapsedSec)),
      raceSec: (raceAmount * sumOf(own.map(atRaceLoadSec))) / sumOf(own.map((one) => one.amount)),
      light: own.some((one) => loadShare(one) < SAME_LOAD),
    },
  ];
}

/** The finish time whose finishers take as long over these parts, once tired by the whole race. */
function finishSecFor(times: readonly PartTime[], workedSec: number, division: Division): number {
  const ownSec = sumOf(times.map(({ raceSec }) => raceSec));
  let finishSec = FIRST_GUESS_SEC;
  for (let pass = 0; pass < PASSES; pass += 1) {
    const { splitsSec, roxzoneSec } = fieldSplits(division.raceCategory, division.sex, finishSec);
    const lapsSec = sumOf(splitsSec) + ROXZONE_IN_LAPS * roxzoneSec;
    const timedSec = splitsSec.filter((_, at) => times.some(({ part }) => part === RACE_ORDER[at]));
    const fieldSec = (sumOf(timedSec) * lapsSec) / sumOf(splitsSec);
    const fatigue = Math.max(1, lapsSec / workedSec) ** (FATIGUE_EXPONENT - 1);
    finishSec *= (ownSec * fatigue) / fieldSec;
  }
  return finishSec;
}

function asTeamWork(split: Split): Split {
  const { reps, distanceM, inTurns } = split;
  return inTurns
    ? { ...split, reps: reps && 2 * reps, distanceM: distanceM && 2 * distanceM }
    : split;
}

/** How long these splits took, as a multiple of one athlete's usual time for them. */
function slowness(splits: readonly Split[], trainee: Trainee): number {
  const usualSec = splits.map(({ exerciseId = '', reps, distanceM, loadKg, paceZone }) =>
    itemSec({ exerciseId, reps, distanceM, loadKg, paceZone }, trainee),
  );
  return sumOf(splits.map(({ elapsedSec }) => elapsedSec)) / sumOf(usualSec);
}

/**
 * Laps held both halves when stations took this multiple of one athlete's usual time, or were this
 * much slower than the running. The second finds quick pairs: in the field it is 1.3 to 1.9.
 */
const BOTH_HALVES_FROM = { usual: 1.15, running: 1.25 };

/** A doubles simulation lists the athlete's half of each station, and a Lap may span that or both halves. */
function teamSplits(splits: Split[], trainee: Trainee): Split[] {
  const timed = splits.filter(isTimedWork);
  const stations = slowness(
    timed.filter(({ inTurns }) => inTurns),
    trainee,
  );
  const running = slowness(
    timed.filter((one) => racePartOf(one) === 'run'),
    trainee,
  );
  const limit = Math.min(BOTH_HALVES_FROM.usual, BOTH_HALVES_FROM.running * running);
  return stations > limit ? splits.map(asTeamWork) : splits;
}

function estimateFrom(
  log: WorkoutLog,
  trainee: Trainee,
  division: Division,
): FinishEstimate | undefined {
  const isShared = log.splits.some(({ inTurns }) => inTurns);
  // Stations shared with a partner say nothing of a race alone.
  if (isShared && division.raceCategory !== 'doubles') return undefined;
  const splits = isShared ? teamSplits(log.splits, trainee) : log.splits;
  const samples = samplesOf(splits, trainee);
  const parts = [...new Set(RACE_ORDER)];
  const times = parts.flatMap((part) => partTime(part, samples, trainee, division));
  const timed = times.map(({ part }) => part);
  // Running is half of the race, and no station predicts it.
  if (!timed.includes('run')) return undefined;
  const workedSec = sumOf(log.splits.filter(isMainWork).map((split) => split.elapsedSec));
  const finishSec = finishSecFor(times, workedSec, division);
  const { roxzoneSec } = fieldSplits(division.raceCategory, division.sex, finishSec);
  const lapsSec = finishSec - (1 - ROXZONE_IN_LAPS) * roxzoneSec;
  const coverage = Math.min(1, sumOf(times.map(({ timedSec }) => timedSec)) / lapsSec);
  if (coverage < MIN_COVERAGE) return undefined;
  const spreadSec = finishSec * (SPREAD.full + SPREAD.unseen * (1 - coverage));
  return {
    lowSec: Math.floor((finishSec - spreadSec) / 60) * 60,
    highSec: Math.ceil((finishSec + spreadSec) / 60) * 60,
    logId: log.id,
    day: logDay(log),
    coverage,
    timed,
    scaledUp: times.filter(({ light }) => light).map(({ part }) => part),
    assumed: parts.filter((part) => !timed.includes(part)),
  };
}

/** A later simulation takes over unless it is this much smaller, as a taper's short rehearsal is. */
const OUTWEIGHED_BELOW = 0.6;

/**
 * A finish range from the latest sizeable simulation among the logs, which are newest first. A relay
 * has none, since three quarters of it is other people's.
 */
export function finishEstimate(
  logs: readonly WorkoutLog[],
  trainee: Trainee,
  division: Division,
): FinishEstimate | undefined {
  if (division.raceCategory === 'relay') return undefined;
  const estimates = logs
    .filter((log) => log.kind === 'simulation')
    .flatMap((log) => estimateFrom(log, trainee, division) ?? []);
  const fullest = Math.max(...estimates.map(({ coverage }) => coverage));
  return estimates.find(({ coverage }) => coverage >= OUTWEIGHED_BELOW * fullest);
}
