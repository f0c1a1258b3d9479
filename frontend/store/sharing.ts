import {
  SHARE_TARGET_IDS,
  shareFields,
  type ShareTargetId,
  targetsOwed,
  toBeShared,
} from '@hyrox/domain/timer/shareStatus';
import { create } from 'zustand';
import {
  changeStandIn,
  readStandIn,
  shareTargets,
  type StandIn,
} from '@/services/sharing/localTargets';
import type { ShareTarget } from '@/services/sharing/ShareTarget';
import { readSlot, writeSlot } from '@/services/storage/accountSlots';
import { createTurns } from '@/utils/inTurn';
import { useAccount } from './account';
import { usePlayer } from './player';
import { loadLogs, saveBookkeeping } from './records';
import { forgetSent, noteSent, outdatedShares } from './sentShares';

/** Kept on this device alone: a log that syncs in from another is shared by that one, and so only once. */
const QUEUE_SLOT = 'shareQueue';
const WITHDRAWALS_SLOT = 'shareWithdrawals';

/** A deleted log that a target may still hold. */
interface Withdrawal {
  logId: string;
  targetId: ShareTargetId;
}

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

const readWithdrawals = async (): Promise<Withdrawal[]> =>
  (await readSlot<Withdrawal[]>(WITHDRAWALS_SLOT)) ?? [];

async function refresh(): Promise<void> {
  const { userId } = useAccount.getState();
  const withdrawn = (await readWithdrawals()).map(({ logId }) => logId);
  const waitingCount = new Set([...(await readQueue()), ...withdrawn]).size;
  const sharing: Sharing = { standIns: {}, waitingCount };
  for (const id of SHARE_TARGET_IDS) sharing.standIns[id] = await readStandIn(id);
  if (useAccount.getState().userId === userId) useSharing.setState(sharing);
}

/** Before the log is saved, so that no restart can come between a pending share and its place in the queue. */
export function queueShare(logId: string): Promise<void> {
  return inTurn(async () => writeSlot(QUEUE_SLOT, [...new Set([...(await readQueue()), logId])]));
}

export async function queueWithdrawal(logId: string, targetIds: ShareTargetId[]): Promise<void> {
  const added = targetIds.map((targetId) => ({ logId, targetId }));
  if (added.length === 0) return;
  await inTurn(async () => writeSlot(WITHDRAWALS_SLOT, [...(await readWithdrawals()), ...added]));
}

type Answer = Promise<'done' | 'failed'>;

async function request(id: ShareTargetId, send: (target: ShareTarget) => Answer): Answer {
  try {
    return (await shareTargets[id].isAllowed()) ? await send(shareTargets[id]) : 'failed';
  } catch {
    return 'failed';
  }
}

/** Resolves with whether the log is still owed to a target. */
async function share(logId: string): Promise<boolean> {
  const [log] = await loadLogs([logId]);
  if (!log) return usePlayer.getState().live?.logFields.id === logId;
  const byTarget = { ...log.shareStatusByTarget };
  for (const id of targetsOwed(log))
    byTarget[id] = await request(id, (target) => target.publish(log));
  await noteSent(log);
  // Read again, so that an edit or a deletion made while a target was answering is not undone.
  const [latest] = await loadLogs([logId]);
  if (!latest) return false;
  const record = { ...latest, ...shareFields(byTarget) };
  if (SHARE_TARGET_IDS.some((id) => byTarget[id] !== latest.shareStatusByTarget?.[id]))
    await saveBookkeeping([{ type: 'workoutLog', record }]);
  // By what is stored: a sync that corrects the log's stamps can overtake this write.
  return (await loadLogs([logId])).some((stored) => targetsOwed(stored).length > 0);
}

async function sendWithdrawals(userId: string | undefined): Promise<void> {
  const queue = await readWithdrawals();
  const owed = [];
  for (const one of queue)
    if ((await request(one.targetId, (target) => target.withdraw(one.logId))) === 'failed')
      owed.push(one);
  if (owed.length < queue.length && useAccount.getState().userId === userId)
    await writeSlot(WITHDRAWALS_SLOT, owed);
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
    await sendWithdrawals(userId);
    await refresh();
  }).catch(console.warn);
}

/** After a sync: sends what waits, and another device's changes, since that one cannot reach this one's targets. */
export async function passOnChanges(): Promise<void> {
  const { corrected, deleted } = await inTurn(outdatedShares);
  if (corrected.length + deleted.length + (await inTurn(readQueue)).length === 0) return;
  for (const log of await loadLogs(corrected.map(({ logId }) => logId))) {
    await queueShare(log.id);
    await saveBookkeeping([{ type: 'workoutLog', record: toBeShared(log) }]);
  }
  for (const { logId, targetIds } of deleted) await queueWithdrawal(logId, targetIds);
  await inTurn(() => forgetSent([...corrected, ...deleted]));
  await sendQueuedShares();
}

export async function setStandIn(id: ShareTargetId, change: Partial<StandIn>): Promise<void> {
  await changeStandIn(id, () => change);
  await sendQueuedShares();
}
