/** Reads "22,5", "22.5" or " 22.5 ". Three digits after the mark could be thousands, so they are refused. */
export function parseDecimal(text: string): number | undefined {
  const typed = text.trim();
  return /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/.test(typed)
    ? Number(typed.replace(',', '.'))
    : undefined;
}

/** Reads "1000", "1,000", "1.000" or "1 000". A fraction is refused rather than rounded. */
export function parseWhole(text: string): number | undefined {
  const typed = text.trim();
  return /^(\d+|[1-9]\d{0,2}([.,'\s]\d{3})+)$/.test(typed)
    ? Number(typed.replace(/\D/g, ''))
    : undefined;
}
