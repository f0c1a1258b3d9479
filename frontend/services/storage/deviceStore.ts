import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTurns } from '../../utils/inTurn';
import { type KeyValueStore } from './keyValueStore';

// AsyncStorage has no transactions, but the app is its only user, so taking turns is enough.
const inTurn = createTurns();

async function read(keys: string[]): Promise<(string | undefined)[]> {
  if (keys.length === 0) return [];
  const found = new Map(await AsyncStorage.multiGet(keys));
  return keys.map((key) => found.get(key) ?? undefined);
}

export const deviceStore: KeyValueStore = {
  keys: (prefix) =>
    inTurn(async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))),
  read: (keys) => inTurn(() => read(keys)),
  update: (keys, decide) =>
    inTurn(async () => {
      const entries = decide(await read(keys));
      const kept = entries.filter((entry): entry is [string, string] => entry[1] !== undefined);
      const removed = entries.filter(([, value]) => value === undefined).map(([key]) => key);
      // Removals come last: being killed in between then leaves a spare copy rather than none.
      if (kept.length > 0) await AsyncStorage.multiSet(kept);
      if (removed.length > 0) await AsyncStorage.multiRemove(removed);
    }),
};
