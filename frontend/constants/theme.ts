const DARK = {
  page: '#0e0e0e',
  card: '#131313',
  raised: '#1c1c1c',
  /** The rim and lip of cards, keys and fields. */
  rim: '#2c2c2c',
  /** The face of the main action and of what is chosen. Only `on-lime` can be read on it. */
  lime: '#cafd00',
  'lime-rim': '#cafd00',
  'lime-lip': '#83a400',
  'on-lime': '#0e0e0e',
  /** The accent as text, an icon, a line or a bar: lime itself cannot be seen on white. */
  accent: '#cafd00',
  'accent-dim': '#1e2703',
  done: '#0d1408',
  'done-rim': '#3a4d05',
  warning: '#ff734a',
  'warning-dim': '#2a1410',
  'warning-rim': '#5f2c1e',
  /** The second colour of charts and figures. */
  data: '#81ecff',
  ink: '#f5f5f5',
  muted: '#9a9a9a',
  outline: '#707070',
  /** Rules and empty tracks; never text. */
  line: '#2c2c2c',
  /** Over the screen behind a sheet or a dialog. */
  scrim: '#000000b8',
};

export type ColorName = keyof typeof DARK;
export type Colors = Record<ColorName, string>;

const LIGHT: Colors = {
  page: '#f0f0f0',
  card: '#ffffff',
  raised: '#e8e8e8',
  rim: '#d2d2d2',
  lime: '#cafd00',
  'lime-rim': '#a3cc00',
  'lime-lip': '#83a400',
  'on-lime': '#0e0e0e',
  accent: '#4d6600',
  'accent-dim': '#e8f5d0',
  done: '#eef5e8',
  'done-rim': '#b4cf78',
  warning: '#b32d00',
  'warning-dim': '#ffe5de',
  'warning-rim': '#f0b5a3',
  data: '#00688f',
  ink: '#111111',
  muted: '#5c5c5c',
  outline: '#808080',
  line: '#d9d9d9',
  scrim: '#00000073',
};

/** Each name is also a class that follows the theme, such as `bg-card`. Elsewhere, use `useColors`. */
export const THEMES = { dark: DARK, light: LIGHT };
export type ThemeName = keyof typeof THEMES;

export function colorVariables(theme: ThemeName): Record<`--${string}`, string> {
  return Object.fromEntries(
    Object.entries(THEMES[theme]).map(([name, color]) => [`--color-${name}`, color]),
  );
}

export const FONTS = {
  regular: 'Archivo_400Regular',
  bold: 'Archivo_700Bold',
  mono: 'JetBrainsMono_600SemiBold',
} as const;

/** Long enough to see where a thing came from, and over before the next tap. */
export const MOTION_MS = 180;
