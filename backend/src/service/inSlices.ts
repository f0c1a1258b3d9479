import { setTimeout as sleep } from 'node:timers/promises';

/** The longest that one athlete's batch keeps the others' requests waiting, plus one record. */
const SLICE_MS = 1;
/** A request needs a turn for each of its queries. A rest gives it several, and the database a core. */
const REST_MS = 1;

/** `items.map(work)`, which lets other requests run in between. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let since = performance.now();
  for (const item of items) {
    if (performance.now() - since > SLICE_MS) {
      await sleep(REST_MS);
      since = performance.now();
    }
    results.push(work(item));
  }
  return results;
}
