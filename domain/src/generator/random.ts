/** Gives the next number from 0 up to 1. */
export type Random = () => number;

/** Mulberry32, a public-domain generator. It uses only 32-bit integers, so a seed means the same on every engine. */
export function seededRandom(seed: number): Random {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function shuffled<T>(options: readonly T[], random: Random): T[] {
  return options
    .map((option) => ({ option, key: random() }))
    .sort((a, b) => a.key - b.key)
    .map(({ option }) => option);
}

export const oneOf = <T>(options: readonly T[], random: Random): T | undefined =>
  options[Math.floor(random() * options.length)];

/** The list, begun at the place that the seed gives, so that consecutive seeds begin at different ones. */
export function rotated<T>(options: readonly T[], seed: number): T[] {
  const from = ((seed % options.length) + options.length) % options.length;
  return [...options.slice(from), ...options.slice(0, from)];
}
