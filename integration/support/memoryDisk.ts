import type { KeyValueStore } from '../../frontend/services/storage/keyValueStore';

const MAX_ENTRY_BYTES = 2_000_000;

/** A phone's storage at its worst: entries of at most 2 MB, and writes that a kill can cut short. */
export class MemoryDisk implements KeyValueStore {
  readonly entries: Map<string, string>;
  /** How many more entries are written or removed before every write fails. */
  writesLeft = Infinity;
  /** An update that would leave more than this is refused whole, as in a browser. */
  maxChars = Infinity;
  charsRead = 0;

  constructor(entries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  async keys(...prefixes: string[]) {
    return [...this.entries.keys()].filter((key) => prefixes.some((each) => key.startsWith(each)));
  }

  async read(keys: string[]) {
    return this.readNow(keys);
  }

  async update(keys, decide) {
    const entries = decide(this.readNow(keys));
    if (this.maxChars < Infinity) {
      const after = new Map([...this.entries, ...entries]);
      if ([...after.values()].join('').length > this.maxChars) throw new Error('The disk is full.');
    }
    const removalsLast = [...entries].sort((a, b) => Number(!a[1]) - Number(!b[1]));
    for (const [key, value] of removalsLast) {
      if (this.writesLeft-- <= 0) throw new Error('The disk is gone.');
      if (value === undefined) this.entries.delete(key);
      else if (Buffer.byteLength(value) > MAX_ENTRY_BYTES) throw new Error('Row too big.');
      else this.entries.set(key, value);
    }
  }

  private readNow(keys: string[]) {
    const values = keys.map((key) => this.entries.get(key));
    for (const value of values) this.charsRead += value?.length ?? 0;
    return values;
  }
}
