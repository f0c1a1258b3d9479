import { earliestFirst } from '../calendar/days';
import { ownDivision, RACE_RUN_M, raceLoadKg, STATION_STANDARDS } from '../catalog/raceStandards';
import { type Split, type WorkoutLog } from '../model/log';
import { type Division } from '../model/plan';
import { type RacePart, type Sex, STATION_IDS } from '../model/vocabulary';
import { sumOf } from '../pacing/fieldSplits';
import { isMainWork, logDay } from '../log/logSummary';
import { racePartOf, SAME_LOAD } from './evidence';
import { raceFamily } from './raceResult';

/** Older rehearsals have faded, and a plan repeats each station well within this. */
export const READINESS_WEEKS = 8;

/** What the race asks of this athlete in one part. */
export interface RaceDemand {
  part: RacePart;
  measure: 'distanceM' | 'reps';
  amount: number;
  loadKg?: number;
}

/** One session's work in a part: `amount` at `loadKg` or heavier. */
interface Rehearsal {
  day: string;
  amount: number;
  loadKg?: number;
  /** Shares of the demand, from 0 to 1. An unloaded part's load share is 1. */
  workShare: number;
  loadShare: number;
}

export interface PartReadiness extends RaceDemand {
  best?: Rehearsal;
  /** Work share times load share of the best session. */
  share: number;
  /** Trained only through stand-ins, which build fitness but rehearse nothing. */
  standInsOnly: boolean;
}

/** Running, then the stations. Doubles partners halve each station; a relay athlete does two legs. */
function raceDemands(division: Division, sex: Sex): RaceDemand[] {
  const { raceCategory, relayLegs = STATION_IDS } = division;
  const isRelay = raceCategory === 'relay';
  const stations = STATION_IDS.filter((id) => !isRelay || relayLegs.includes(id)).map((part) => ({
    part,
    measure: STATION_STANDARDS[part].measure,
    amount: STATION_STANDARDS[part].amount / (raceCategory === 'doubles' ? 2 : 1),
    loadKg: raceLoadKg(part, ownDivision(division, sex)),
  }));
  const runs = isRelay ? 2 : STATION_IDS.length;
  return [{ part: 'run', measure: 'distanceM', amount: runs * RACE_RUN_M }, ...stations];
}

function loadShareOf(loadKg: number, demand: RaceDemand): number {
  const share = demand.loadKg ? loadKg / demand.loadKg : 1;
  return share >= SAME_LOAD ? 1 : share;
}

/** One for each load used, so that a heavy few metres and a light many are never added up as one. */
function rehearsalsIn(log: WorkoutLog, demand: RaceDemand): Rehearsal[] {
  const splits = log.splits.filter((one) => isMainWork(one) && racePartOf(one) === demand.part);
  const kgOf = (split: Split): number => split.loadKg ?? 0;
  // A doubles result lists the team's work.
  const ownShare = log.family === raceFamily('doubles') && demand.part !== 'run' ? 0.5 : 1;
  return [...new Set(splits.map(kgOf))].map((loadKg) => {
    const heavyEnough = splits.filter((split) => kgOf(split) >= loadKg);
    const amount = ownShare * sumOf(heavyEnough.map((split) => split[demand.measure] ?? 0));
    return {
      day: logDay(log),
      amount,
      loadKg: loadKg || undefined,
      workShare: Math.min(1, amount / demand.amount),
      loadShare: loadShareOf(loadKg, demand),
    };
  });
}

const shareOf = (rehearsal: Rehearsal): number => rehearsal.workShare * rehearsal.loadShare;

/** For each part of the race, the one session of these logs that came closest to it. */
export function readinessOf(
  logs: readonly WorkoutLog[],
  division: Division,
  sex: Sex,
): PartReadiness[] {
  return raceDemands(division, sex).map((demand) => {
    const [best] = logs
      .flatMap((log) => rehearsalsIn(log, demand))
      .filter((rehearsal) => rehearsal.amount > 0)
      .sort((a, b) => shareOf(b) - shareOf(a) || earliestFirst(b.day, a.day));
    const standInsOnly =
      !best && logs.some((log) => log.splits.some((split) => split.standsInFor === demand.part));
    return { ...demand, best, share: best ? shareOf(best) : 0, standInsOnly };
  });
}
