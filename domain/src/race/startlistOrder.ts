import type { StartlistSort } from '../model/api';
import type { StartlistEntry } from '../model/race';
import { searchForm } from '../text/words';

/** So that 9:00 comes before 10:00, and Wave 2 before Wave 10. */
const padded = (text: string): string => text.replace(/\d+/g, (digits) => digits.padStart(6, '0'));

const FIRST_KEYS: Record<StartlistSort, (entry: StartlistEntry) => string> = {
  pb: ({ pbSec }) => padded(String(pbSec ?? 'none')),
  name: () => '',
  wave: ({ wave }) => padded(wave.toLowerCase()),
};

/** The server's orders, for a list that is already on the device. */
export function sortedStartlist(
  entries: readonly StartlistEntry[],
  sort: StartlistSort,
): StartlistEntry[] {
  return entries
    .map((entry) => ({ entry, key: `${FIRST_KEYS[sort](entry)}\n${searchForm(entry.name)}` }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ entry }) => entry);
}
