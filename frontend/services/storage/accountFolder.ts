import { type Entry, type KeyValueStore } from './keyValueStore';

/** The device would not read or write. The message is worded for the athlete. */
export class StorageError extends Error {}

/** How many entries are held in memory at once when all are looked through. */
const SCAN_SIZE = 200;

/** One account's share of the device's storage, holding JSON. No key reaches outside it. */
export class AccountFolder implements KeyValueStore<unknown> {
  private readonly device: KeyValueStore;
  private readonly root: string;
  isClosed = false;

  constructor(device: KeyValueStore, userId: string) {
    this.device = device;
    this.root = `account/${encodeURIComponent(userId)}/`;
  }

  async keys(...prefixes: string[]): Promise<string[]> {
    const keys = await this.device.keys(...prefixes.map((prefix) => this.root + prefix));
    return keys.map((key) => key.slice(this.root.length));
  }

  async read<T = unknown>(keys: string[]): Promise<(T | undefined)[]> {
    if (keys.length === 0) return [];
    const texts = await this.device.read(keys.map((key) => this.root + key));
    return texts.map((text) => parse(text) as T | undefined);
  }

  async scan<T>(prefix: string, visit: (entries: [string, T][]) => Promise<void>): Promise<void> {
    const keys = await this.keys(prefix);
    for (let from = 0; from < keys.length; from += SCAN_SIZE) {
      const some = keys.slice(from, from + SCAN_SIZE);
      const values = await this.read<T>(some);
      await visit(
        some.flatMap((key, at) => (values[at] ? [[key, values[at]] as [string, T]] : [])),
      );
    }
  }

  async update(keys: string[], decide: (values: unknown[]) => Entry<unknown>[]): Promise<void> {
    if (this.isClosed) throw new StorageError('Not saved: you are signed out. Sign in again.');
    try {
      await this.device.update(
        keys.map((key) => this.root + key),
        (texts) =>
          decide(texts.map(parse)).map(([key, value]) => [this.root + key, JSON.stringify(value)]),
      );
    } catch (cause) {
      throw new StorageError(
        'Not saved: this device’s storage is full or unavailable. Free some space and try again.',
        { cause },
      );
    }
  }

  write(entries: Entry<unknown>[]): Promise<void> {
    return this.update([], () => entries);
  }

  /** Refuses further writes, so that work still in flight cannot bring back what was erased. */
  close(): void {
    this.isClosed = true;
  }

  /** The empty prefix erases everything. */
  async erase(...prefixes: [string, ...string[]]): Promise<void> {
    const keys = await this.keys(...prefixes);
    await this.device.update([], () => keys.map((key) => [this.root + key, undefined]));
  }
}

/** One damaged entry reads as absent, so that it cannot lock the athlete out of the rest. */
function parse(text: string | undefined): unknown {
  if (text === undefined) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
