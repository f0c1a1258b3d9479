import { createStore, getMany, promisifyRequest } from 'idb-keyval';
import { type KeyValueStore } from './keyValueStore';

// AsyncStorage's web build is localStorage, which holds 5 MB and has no transactions between tabs.
const database = createStore('hyrox-training', 'entries');

export const deviceStore: KeyValueStore = {
  keys: (prefix) =>
    database('readonly', async (table) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return (await promisifyRequest(table.getAllKeys(range))) as string[];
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
