import { type RecordType } from '@hyrox/domain/model/vocabulary';
import { describeRecord, describeWaiting } from '@hyrox/domain/sync/describe';
import { isUnreachable } from '@/services/api/apiError';
import { refOf } from '@/services/storage/layout';
import { downloadEverything, resendSetAside, syncNow, useSync } from '@/store/sync';
import { attempt } from '@/utils/feedback';

export interface SyncStatus {
  syncing: boolean;
  lastSyncAt: string | undefined;
  /** Why the last try failed, worded for the athlete. */
  problem: string | undefined;
  /** Such as "2 workout logs and 1 plan change"; absent when nothing waits. */
  waiting: string | undefined;
  /** Records that the server refused. They stay on this device. */
  setAside: { key: string; name: string; reason: string }[];
  /** The first day of the logs that fitted on this device, when not all did. */
  logsFrom: string | undefined;
  downloadEverything(): Promise<unknown>;
  syncNow(): Promise<void>;
  resendSetAside(): Promise<unknown>;
}

export function useSyncStatus(): SyncStatus {
  const { syncing, lastSyncAt, logsFrom, error, outbox } = useSync();
  const waitingTypes: RecordType[] = outbox
    .filter(({ refusal }) => refusal === undefined)
    .map(({ change }) => change.type);
  return {
    syncing,
    lastSyncAt,
    problem: isUnreachable(error)
      ? 'Can’t reach the server. The app keeps trying, and syncs as soon as you are back online.'
      : error?.message,
    waiting: describeWaiting(waitingTypes),
    setAside: outbox.flatMap(({ change, refusal: reason }) =>
      reason === undefined ? [] : [{ key: refOf(change), name: describeRecord(change), reason }],
    ),
    logsFrom: logsFrom && `${logsFrom}-01`,
    downloadEverything: () => attempt(downloadEverything),
    syncNow,
    resendSetAside: () => attempt(resendSetAside),
  };
}
