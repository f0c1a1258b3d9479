/** Every item of these blocks, in order. A loop, because `flatMap` is ten times slower and a plan asks thousands of times. */
export function itemsOf<T>(blocks: readonly { items: readonly T[] }[]): T[] {
  const items: T[] = [];
  for (const block of blocks) items.push(...block.items);
  return items;
}
