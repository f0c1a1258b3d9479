import type { LogSummary } from '@hyrox/domain/log/logSummary';
import type { WorkoutLog } from '@hyrox/domain/model/log';
import { type ShareTargetId, targetsChosen } from '@hyrox/domain/timer/shareStatus';
import { readSlot, writeSlot } from '@/services/storage/accountSlots';
import { useRecords } from './records';
import { useSync } from './sync';

const SLOT = 'sentShares';
/** More than a year of training. An older log is hardly corrected, least of all on another device. */
const MAX_SENT = 300;

/** A log as this device last sent it. */
interface Sent {
  logId: string;
  startedAt: string;
  figures: string;
  targetIds: ShareTargetId[];
}

const readSent = async (): Promise<Sent[]> => (await readSlot<Sent[]>(SLOT)) ?? [];

function figuresOf(log: WorkoutLog | LogSummary): string {
  const { title, startedAt, activeSec, totalDistanceM, rpe, notes } = log;
  return JSON.stringify([title, startedAt, activeSec, totalDistanceM, rpe, notes]);
}

export async function noteSent(log: WorkoutLog): Promise<void> {
  const { id: logId, startedAt } = log;
  const sent = { logId, startedAt, figures: figuresOf(log), targetIds: targetsChosen(log) };
  const others = (await readSent()).filter((one) => one.logId !== logId);
  await writeSlot(SLOT, [sent, ...others].slice(0, MAX_SENT));
}

export async function forgetSent(gone: readonly Sent[]): Promise<void> {
  const kept = (await readSent()).filter((one) => gone.every(({ logId }) => logId !== one.logId));
  await writeSlot(SLOT, kept);
}

/** The logs that have changed since this device sent them. */
export async function outdatedShares(): Promise<{ corrected: Sent[]; deleted: Sent[] }> {
  const sent = await readSent();
  const { logs, historyLoaded } = useRecords.getState();
  // A device that is short of room leaves out older logs, which were not deleted.
  const { logsFrom = '' } = useSync.getState();
  const known = sent.filter(({ startedAt }) => historyLoaded && startedAt >= logsFrom);
  const ids = new Set(known.map(({ logId }) => logId));
  const held = new Map(logs.filter(({ id }) => ids.has(id)).map((log) => [log.id, figuresOf(log)]));
  return {
    corrected: known.filter(({ logId, figures }) => (held.get(logId) ?? figures) !== figures),
    deleted: known.filter(({ logId }) => !held.has(logId)),
  };
}
