export function pickWeighted<T>(
  options: readonly T[],
  weightOf: (option: T) => number,
  random: () => number,
) {
  const weights = options.map(weightOf);
  let left = random() * weights.reduce((sum, weight) => sum + weight, 0);
  return options.find((_, index) => (left -= weights[index]) < 0);
}
