/** An undefined value removes its key. */
export type Entry<Value> = readonly [key: string, value: Value | undefined];

/** What the app needs of a device's storage. */
export interface KeyValueStore<Value = string> {
  keys(prefix: string): Promise<string[]>;
  read(keys: string[]): Promise<(Value | undefined)[]>;
  /** Reads `keys` and writes what `decide` returns, with no other update in between. */
  update(keys: string[], decide: (values: (Value | undefined)[]) => Entry<Value>[]): Promise<void>;
}
