import { createStore, getMany, promisifyRequest } from 'idb-keyval';
import { type KeyValueStore } from './keyValueStore';

// AsyncStorage's web build is localStorage, which holds 5 MB and has no transactions between tabs.
const database = createStore('hyrox-training', 'entries');

export const deviceStore: KeyValueStore = {
  keys: (...prefixes) =>
    database('readonly', async (table) => {
      const ranges = prefixes.map((prefix) => IDBKeyRange.bound(prefix, `${prefix}\uffff`));
      const keys = await Promise.all(
        ranges.map((range) => promisifyRequest(table.getAllKeys(range))),
      );
      return keys.flat() as string[];
    }),
  read: (keys) => getMany(keys, database),
  update: (keys, decide) =>
    database('readwrite', async (table) => {
      const values = await Promise.all(keys.map((key) => promisifyRequest(table.get(key))));
      for (const [key, value] of decide(values)) {
        if (value === undefined) table.delete(key);
        else table.put(value, key);
      }
      await promisifyRequest(table.transaction);
    }),
};

/** Otherwise a browser that runs short of space may clear the site's data, unsynced logs included. */
export function askToKeepStorage(): void {
  // Absent on a page served without HTTPS.
  navigator.storage?.persist().catch(() => undefined);
}
