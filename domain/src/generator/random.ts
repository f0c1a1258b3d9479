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

/** Undefined when no option has any weight. */
export function pickWeighted<T>(
  options: readonly T[],
  weightOf: (option: T) => number,
  random: Random,
): T | undefined {
  const weights = options.map(weightOf);
  let left = random() * weights.reduce((sum, weight) => sum + weight, 0);
  return options.find((_, index) => (left -= weights[index] ?? 0) < 0);
}
