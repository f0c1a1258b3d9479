import type { WorkoutLog } from '@hyrox/domain/model/log';
import {
  SHARE_TARGET_IDS,
  shareFields,
  type ShareTargetId,
  targetsOwed,
} from '@hyrox/domain/timer/shareStatus';
import { create } from 'zustand';
import {
  changeStandIn,
  readStandIn,
  shareTargets,
  type StandIn,
} from '@/services/sharing/localTargets';
import { readSlot, writeSlot } from '@/services/storage/accountSlots';
import { createTurns } from '@/utils/inTurn';
import { useAccount } from './account';
import { usePlayer } from './player';
import { loadLogs, saveBookkeeping } from './records';

/** Kept on this device alone: a log that syncs in from another is shared by that one, and so only once. */
const QUEUE_SLOT = 'shareQueue';

interface Sharing {
  /** Empty until they have been read. */
  standIns: Partial<Record<ShareTargetId, StandIn>>;
  waitingCount: number;
}

export const useSharing = create<Sharing>(() => ({ standIns: {}, waitingCount: 0 }));

useAccount.subscribe((account, before) => {
  if (account.userId !== before.userId) useSharing.setState(useSharing.getInitialState(), true);
});

const inTurn = createTurns();
const readQueue = async (): Promise<string[]> => (await readSlot<string[]>(QUEUE_SLOT)) ?? [];

async function refresh(): Promise<void> {
  const { userId } = useAccount.getState();
  const sharing: Sharing = { standIns: {}, waitingCount: (await readQueue()).length };
  for (const id of SHARE_TARGET_IDS) sharing.standIns[id] = await readStandIn(id);
  if (useAccount.getState().userId === userId) useSharing.setState(sharing);
}

/** Before the log is saved, so that no restart can come between a pending share and its place in the queue. */
export function queueShare(logId: string): Promise<void> {
  return inTurn(async () => writeSlot(QUEUE_SLOT, [...new Set([...(await readQueue()), logId])]));
}

async function publish(id: ShareTargetId, log: WorkoutLog): Promise<'done' | 'failed'> {
  try {
    return (await shareTargets[id].isAllowed()) ? await shareTargets[id].publish(log) : 'failed';
  } catch {
    return 'failed';
  }
}

/** Resolves with whether the log is still owed to a target. */
async function share(logId: string): Promise<boolean> {
  const [log] = await loadLogs([logId]);
  if (!log) return usePlayer.getState().live?.logFields.id === logId;
  const byTarget = { ...log.shareStatusByTarget };
  for (const id of targetsOwed(log)) byTarget[id] = await publish(id, log);
  // Read again, so that an edit or a deletion made while a target was answering is not undone.
  const [latest] = await loadLogs([logId]);
  if (!latest) return false;
  const record = { ...latest, ...shareFields(byTarget) };
  if (SHARE_TARGET_IDS.some((id) => byTarget[id] !== latest.shareStatusByTarget?.[id]))
    await saveBookkeeping([{ type: 'workoutLog', record }]);
  return targetsOwed(record).length > 0;
}

/** Never rejects: whatever is not done stays queued for the next try. */
export function sendQueuedShares(): Promise<void> {
  return inTurn(async () => {
    const { userId } = useAccount.getState();
    const queue = await readQueue();
    const owed = [];
    for (const logId of queue) if (await share(logId).catch(() => true)) owed.push(logId);
    if (useAccount.getState().userId !== userId) return;
    if (owed.length < queue.length) await writeSlot(QUEUE_SLOT, owed);
    await refresh();
  }).catch(console.warn);
}

export async function setStandIn(id: ShareTargetId, change: Partial<StandIn>): Promise<void> {
  await changeStandIn(id, () => change);
  await sendQueuedShares();
}
