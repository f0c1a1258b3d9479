import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTurns } from '../../utils/inTurn';
import { type Entry, type KeyValueStore } from './keyValueStore';

/** `multiGet` compares each key with every other that is asked for in the same tick. */
const KEYS_PER_READ = 200;

// AsyncStorage has no transactions, but the app is its only user, so taking turns is enough.
const inTurn = createTurns();

async function read(keys: string[]): Promise<(string | undefined)[]> {
  const found = new Map<string, string | null>();
  for (let from = 0; from < keys.length; from += KEYS_PER_READ) {
    const pairs = await AsyncStorage.multiGet(keys.slice(from, from + KEYS_PER_READ));
    for (const [key, value] of pairs) found.set(key, value);
  }
  return keys.map((key) => found.get(key) ?? undefined);
}

/** Removals come last: being killed in between then leaves a spare copy rather than none. */
async function write(entries: Entry<string>[]): Promise<void> {
  const kept = entries.filter((entry): entry is [string, string] => entry[1] !== undefined);
  const removed = entries.filter(([, value]) => value === undefined).map(([key]) => key);
  // On iOS, `multiSet` goes on after a key has failed.
  for (const some of [kept.slice(0, -1), kept.slice(-1)]) {
    if (some.length > 0) await AsyncStorage.multiSet(some);
  }
  if (removed.length > 0) await AsyncStorage.multiRemove(removed);
}

export const deviceStore: KeyValueStore = {
  keys: (...prefixes) =>
    inTurn(async () => {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
    }),
  read: (keys) => inTurn(() => read(keys)),
  update: (keys, decide) =>
    inTurn(async () => {
      const values = await read(keys);
      const entries = decide(values);
      try {
        await write(entries);
      } catch (error) {
        // iOS answers later reads with the value that it failed to store, until that is replaced.
        const written = new Set(entries.map(([key]) => key));
        const before = keys.map((key, at) => [key, values[at]] as const);
        await write(before.filter(([key]) => written.has(key))).catch(() => undefined);
        throw error;
      }
    }),
};

/** A phone never clears an app's storage by itself. */
export function askToKeepStorage(): void {}
