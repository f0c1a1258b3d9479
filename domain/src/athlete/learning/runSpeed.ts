import { RACE_RUNS } from '../../catalog/fieldSplits';
import { type LogSummary } from '../../log/logSummary';
import { equivalentSec, type TimedLaps, type TimedRun } from '../../log/timedWork';
import { clamp } from '../../model/arithmetic';
import { FIVE_KM_SEC } from '../../model/limits';
import { type Answers } from '../answers';
import { usualFiveKmSec } from '../levels';
import { fiveKmSecOfLap, paceZones } from '../zones';
import { type PastRace } from './races';

export interface RunSpeed {
  fiveKmSec: number;
  source: 'answer' | 'race' | 'logs';
  /** The day of the evidence; empty for an answer that has none. */
  day: string;
  /** The log that moved it last, and where it stood before. */
  change?: { logId: string; fromSec: number; by: 'run' | 'laps' };
  /** What a run far quicker than the estimate pointed to, until another confirms it. */
  doubtedSec?: number;
}

const FIVE_KM = 5000;

/** A run this much quicker than a known time is as likely a short course as a breakthrough. */
const DOUBTED_BELOW = 0.8;
const DOUBTED_MOVE = 0.95;

/** Outside a trial, a shorter run says too little of a 5 km. */
const MIN_TRAINING_RUN_M = 3000;

/** Repeats are run to a pace, not all out, so one session moves the paces only a little. */
const LAPS = { weight: 0.25, mostMove: 0.02, leastGap: 0.02 };

type Estimate = Pick<RunSpeed, 'fiveKmSec' | 'doubtedSec'>;

function afterRun(nowSec: number, held: RunSpeed | undefined, run: TimedRun): Estimate | undefined {
  const seenSec = equivalentSec(run, FIVE_KM);
  if (seenSec < FIVE_KM_SEC.min) return undefined;
  // Only a trial can show that the athlete is slower: any other run may have been slow by choice.
  if (!run.allOut && (seenSec >= nowSec || run.distanceM < MIN_TRAINING_RUN_M)) return undefined;
  if (!held || seenSec >= nowSec * DOUBTED_BELOW) return { fiveKmSec: seenSec };
  if (held.doubtedSec) return { fiveKmSec: Math.max(seenSec, held.doubtedSec) };
  return { fiveKmSec: nowSec * DOUBTED_MOVE, doubtedSec: seenSec };
}

function afterLaps(nowSec: number, { zone, secPerKm }: TimedLaps): Estimate | undefined {
  if (zone !== 'threshold' && zone !== 'interval') return undefined;
  const gap = secPerKm / paceZones(nowSec)[zone] - 1;
  if (Math.abs(gap) < LAPS.leastGap) return undefined;
  return { fiveKmSec: nowSec * (1 + clamp(gap * LAPS.weight, -LAPS.mostMove, LAPS.mostMove)) };
}

const possibleSec = (sec: number): number =>
  Math.round(clamp(sec, FIVE_KM_SEC.min, FIVE_KM_SEC.max));

function startingSpeed(answers: Answers, race: PastRace | undefined): RunSpeed | undefined {
  const { fiveKmSec, fiveKmAnsweredOn: day = '' } = answers;
  if (fiveKmSec !== undefined) return { fiveKmSec, source: 'answer', day };
  if (!race) return undefined;
  const racedSec = fiveKmSecOfLap(race.parts.run / RACE_RUNS);
  return { fiveKmSec: possibleSec(racedSec), source: 'race', day: race.day };
}

function withLogs(
  start: RunSpeed | undefined,
  usualSec: number,
  history: readonly LogSummary[],
): RunSpeed[] {
  const speeds = start ? [start] : [];
  for (const { id: logId, evidence, localDate: day } of history) {
    if (!evidence || day < (start?.day ?? '')) continue;
    const held = speeds.at(-1);
    const fromSec = held?.fiveKmSec ?? usualSec;
    const byRun = evidence.run && afterRun(fromSec, held, evidence.run);
    const next = byRun ?? (evidence.laps && afterLaps(fromSec, evidence.laps));
    if (!next) continue;
    const change = { logId, fromSec, by: byRun ? 'run' : 'laps' } as const;
    speeds.push({ ...next, fiveKmSec: possibleSec(next.fiveKmSec), source: 'logs', day, change });
  }
  return speeds;
}

/** The athlete's 5 km time after each thing that changed it, oldest first, as `history` is. */
export function learnRunSpeed(
  answers: Answers,
  history: readonly LogSummary[],
  lastRace: PastRace | undefined,
): RunSpeed[] {
  const usualSec = usualFiveKmSec(answers);
  const start = startingSpeed(answers, lastRace);
  if (start?.source !== 'race') return withLogs(start, usualSec, history);
  // Timed runs say more of a 5 km than a race does, so a race stands in only where there are none.
  const before = history.filter(({ localDate }) => localDate < start.day);
  const wasTimed = withLogs(undefined, usualSec, before).length > 0;
  return withLogs(wasTimed ? undefined : start, usualSec, history);
}
