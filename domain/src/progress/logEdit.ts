import { type BlockScore, type WorkoutLog } from '../model/log';
import { Refusal } from '../model/origin';
import { type PlanSession } from '../model/plan';
import { type Profile } from '../model/profile';
import { type Change } from '../model/records';
import { sumOf } from '../pacing/fieldSplits';
import { fittedInto, retimed } from '../timer/outcome';
import { finishSecOf } from '../log/logSummary';

const MAX_ACTIVE_SEC = 24 * 60 * 60;
const MAX_TOTAL_METRES = 300_000;

/** As a form holds them: a number is undefined when empty, and NaN when unreadable. */
export interface LogEdit {
  activeSec: number | undefined;
  /** A race's new result. */
  finishSec?: number;
  totalDistanceM: number | undefined;
  rpe: number | undefined;
  notes: string;
}

export type LogEditProblems = Partial<Record<keyof LogEdit, string>>;

/** A race's active time keeps its share of the result. */
export function finishTimeEdit(
  log: WorkoutLog,
  finishSec = NaN,
): Pick<LogEdit, 'activeSec' | 'finishSec'> {
  const share = log.activeSec / (finishSecOf(log) ?? log.activeSec);
  return { finishSec, activeSec: Math.round(finishSec * share) };
}

export function logEditProblems({ activeSec = NaN, totalDistanceM = 0 }: LogEdit): LogEditProblems {
  return {
    ...(!(activeSec >= 1 && activeSec <= MAX_ACTIVE_SEC) && {
      activeSec: 'Enter a time of up to 24 hours, like 45:00.',
    }),
    ...(!(totalDistanceM >= 0 && totalDistanceM <= MAX_TOTAL_METRES) && {
      totalDistanceM: 'Enter a distance of up to 300 km (186 mi).',
    }),
  };
}

export function shortensSplits(log: WorkoutLog, { activeSec = log.activeSec }: LogEdit): boolean {
  return activeSec < log.activeSec && activeSec < sumOf(log.splits.map((one) => one.elapsedSec));
}

/** A shorter time also shortens the splits, so that volume never exceeds the time trained. */
export function editedLog(log: WorkoutLog, edit: LogEdit): WorkoutLog {
  const [problem] = Object.values(logEditProblems(edit));
  if (problem) throw new Refusal(problem);
  const { activeSec = log.activeSec, finishSec, totalDistanceM = 0, rpe } = edit;
  const edited = { ...log, totalDistanceM, rpe, notes: edit.notes.trim() || undefined };
  if (activeSec === log.activeSec && !finishSec) return edited;
  const splits = fittedInto(activeSec, log.splits);
  const rescored = (score: BlockScore): BlockScore =>
    finishSec || Math.round(score.timeSec ?? 0) === log.activeSec
      ? { ...score, timeSec: finishSec ?? activeSec }
      : retimed(score, log.splits, splits, activeSec);
  return {
    ...edited,
    activeSec,
    endedAt: new Date(Date.parse(log.startedAt) + activeSec * 1000).toISOString(),
    splits,
    scores: log.scores.map(rescored),
  };
}

/** The goal that a race result cleared, if the corrected result misses it. */
export function goalMissed(
  { metGoalSec }: WorkoutLog,
  { finishSec = 0 }: LogEdit,
): number | undefined {
  return metGoalSec && finishSec > metGoalSec ? metGoalSec : undefined;
}

/** Paces that a log offered go with the splits that they rested on. */
export function offerWithdrawn(log: WorkoutLog, profile: Profile | undefined): Change[] {
  return profile?.paceOffer?.logId === log.id
    ? [{ type: 'profile', record: { ...profile, paceOffer: undefined } }]
    : [];
}

/** The log's tombstone, and whatever pointed to it. Its plan session stays done. */
export function logDeletion(
  log: WorkoutLog,
  sessions: readonly PlanSession[],
  profile: Profile | undefined,
): Change[] {
  const changes: Change[] = [
    { type: 'workoutLog', record: { ...log, deleted: true, splits: [], notes: undefined } },
  ];
  for (const session of sessions.filter(({ logId }) => logId === log.id))
    changes.push({ type: 'planSession', record: { ...session, logId: undefined } });
  return [...changes, ...offerWithdrawn(log, profile)];
}
