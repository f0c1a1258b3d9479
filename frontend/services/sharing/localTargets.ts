import type { WorkoutLog } from '@hyrox/domain/model/log';
import type { ShareTargetId } from '@hyrox/domain/timer/shareStatus';
import { readSlot, writeSlot } from '@/services/storage/accountSlots';
import { createTurns } from '@/utils/inTurn';
import type { ShareTarget } from './ShareTarget';

/** Enough to see that sharing works, without the list growing for years. */
const MAX_RECEIVED = 50;

/** All there is to a stand-in. The athlete sets the first two in Settings. */
export interface StandIn {
  allowed: boolean;
  failing: boolean;
  /** Newest first. */
  received: Pick<WorkoutLog, 'id' | 'title' | 'localDate' | 'activeSec'>[];
}

const inTurn = createTurns();

export async function readStandIn(id: ShareTargetId): Promise<StandIn> {
  const stored = await readSlot<StandIn>(`standIn.${id}`);
  return stored ?? { allowed: true, failing: false, received: [] };
}

export function changeStandIn(
  id: ShareTargetId,
  change: (standIn: StandIn) => Partial<StandIn>,
): Promise<void> {
  return inTurn(async () => {
    const standIn = await readStandIn(id);
    await writeSlot(`standIn.${id}`, { ...standIn, ...change(standIn) });
  });
}

function localTarget(targetId: ShareTargetId): ShareTarget {
  async function replace(logId: string, entries: StandIn['received']): Promise<'done' | 'failed'> {
    if ((await readStandIn(targetId)).failing) return 'failed';
    await changeStandIn(targetId, ({ received }) => ({
      received: [...entries, ...received.filter(({ id }) => id !== logId)].slice(0, MAX_RECEIVED),
    }));
    return 'done';
  }
  return {
    isAllowed: async () => (await readStandIn(targetId)).allowed,
    publish: ({ id, title, localDate, activeSec }) =>
      replace(id, [{ id, title, localDate, activeSec }]),
    withdraw: (logId) => replace(logId, []),
  };
}

/** Stand-ins that record the request on this device. Nothing leaves it. */
export const shareTargets: Record<ShareTargetId, ShareTarget> = {
  health: localTarget('health'),
  activity: localTarget('activity'),
};
