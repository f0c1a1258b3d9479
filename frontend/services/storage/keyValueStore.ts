/** An undefined value removes its key. */
export type Entry<Value> = readonly [key: string, value: Value | undefined];

/** What the app needs of a device's storage. Each call is a round trip, so each takes many keys. */
export interface KeyValueStore<Value = string> {
  keys(...prefixes: string[]): Promise<string[]>;
  read(keys: string[]): Promise<(Value | undefined)[]>;
  /**
   * Reads `keys` and writes what `decide` returns, with no other update in between. A phone can be
   * killed part-way, but the last value is written only once all the others are, and removals follow.
   */
  update(keys: string[], decide: (values: (Value | undefined)[]) => Entry<Value>[]): Promise<void>;
}
