/** "1 week", "3 weeks". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "a", "a and b", "a, b and c". */
export function listOf(words: readonly string[]): string {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Text as a search compares it: lower case, without accents or outer spaces. */
export function searchForm(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** "+0:12" or "−2.5 kg": a difference, with its size in the given words. */
export function signedText(amount: number, sizeText: (size: number) => string): string {
  return `${amount === 0 ? '±' : amount > 0 ? '+' : '−'}${sizeText(Math.abs(amount))}`;
}
