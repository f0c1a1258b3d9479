import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type Change } from '@hyrox/domain/model/records';
import { create } from 'zustand';
import { RecordIndex, type Records } from '@/services/storage/recordIndex';
import { openAccount } from '@/services/sync/openAccount';

export const useRecords = create<Records>(() => new RecordIndex().snapshot());

/**
 * Stamps the records, writes them to the device, shows them and queues them for the server. Rejects
 * with a message for the athlete if the device refuses, and then nothing has changed on screen.
 */
export async function saveRecords(changes: Change[]): Promise<void> {
  const { records, loop } = openAccount();
  await records.save(changes);
  void loop.request();
}

/**
 * For what the app notes on a record unasked. It is stamped just after the version that it was made
 * from, so it never beats what the athlete did on another device.
 */
export async function saveBookkeeping(changes: Change[]): Promise<void> {
  const { records, loop } = openAccount();
  await records.repair([() => changes]);
  void loop.request();
}

/** Whole logs, with their splits, in the order asked. Deleted and unknown ids are left out. */
export async function loadLogs(ids: readonly string[]): Promise<WorkoutLog[]> {
  return openAccount().records.loadLogs(ids);
}

/** For a rule that must see every record, and so cannot run on what start-up alone has read. */
export async function loadHistory(): Promise<void> {
  await openAccount().records.loadHistory();
}
