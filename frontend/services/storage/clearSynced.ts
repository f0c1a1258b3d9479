import { type AccountFolder } from './accountFolder';
import { META_KEY, MONTHS, START_KEY, SYNCED, VERSION_1_MONTHS } from './layout';

/** Clears what came from the server, and leaves the outbox and the slots. */
export async function clearSynced(folder: AccountFolder): Promise<void> {
  // The cursor goes first, so that an interrupted clearing is downloaded again in full.
  await folder.erase(META_KEY);
  await folder.erase(START_KEY, SYNCED, MONTHS, VERSION_1_MONTHS);
}
