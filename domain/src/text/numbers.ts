/** The Arabic, Persian, Devanagari, Bengali and Thai zeros. */
const OTHER_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]/g;

function digitOf(character: string): string {
  const code = character.charCodeAt(0);
  return String(code - Math.max(...OTHER_ZEROS.filter((zero) => zero <= code)));
}

/** The text with any keyboard's digits and marks as 0–9, "." and ",": "٢٤" and "２４" are "24". */
export function plainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(OTHER_DIGITS, digitOf)
    .replace(/[\u066b。]/g, '.')
    .replace(/[\u066c\u060c]/g, ',')
    .replace(/[\u200e\u200f\u061c]/g, '');
}

/** A fraction is refused rather than rounded. */
const WHOLE = /^(\d+|[1-9]\d{0,2}([.,'’\s]\d{3})+)$/;
/** Three digits after the mark could be thousands, so they are refused. */
const DECIMAL = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

interface NumberForm {
  whole?: boolean;
  /** The field's own unit, which may be typed after the number. Any other is refused. */
  unit?: string;
}

/** Reads "22,5", " 22.5 " or "16 kg"; when whole, "1000", "1,000", "1.000" or "4x". */
export function parseNumber(text: string, { whole, unit }: NumberForm = {}): number | undefined {
  const [, figure = '', suffix = ''] =
    /^(.*?)\s*([a-z×]*)$/.exec(plainDigits(text).trim().toLowerCase()) ?? [];
  const suffixes = unit ? ['', unit, `${unit}s`] : ['', 'x', '×'];
  if (!suffixes.includes(suffix) || !(whole ? WHOLE : DECIMAL).test(figure)) return undefined;
  return Number(whole ? figure.replace(/\D/g, '') : figure.replace(',', '.'));
}
