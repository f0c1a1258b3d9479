/** The app's colours. Tailwind reads them from here, so each is also a class: `bg-card`, `text-accent`. */
export const COLORS = {
  page: '#0e0e0e',
  card: '#161616',
  raised: '#212121',
  accent: '#cafd00',
  /** A completed row. */
  done: '#131d09',
  /** Behind lime text. */
  'accent-dim': '#242d06',
  warning: '#ff734a',
  'warning-dim': '#2e150e',
  /** The second colour of charts and figures. */
  data: '#81ecff',
  ink: '#f5f5f5',
  muted: '#9a9a9a',
  outline: '#707070',
  /** Rules and empty tracks; never text. */
  line: '#303030',
} as const;

export type ColorName = keyof typeof COLORS;

export const FONTS = { regular: 'Archivo_400Regular', bold: 'Archivo_700Bold' } as const;

export const ACCENT_GLOW = `0 4px 18px ${COLORS.accent}40`;
