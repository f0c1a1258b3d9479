const { FONTS, THEMES } = require('./constants/theme.ts');

const WEB_FALLBACKS = ['Helvetica Neue', 'Arial', 'sans-serif'];
const GRID_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 18, 20, 24, 28, 32, 36, 40,
  48, 56, 64,
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Without these two, a browser works out some fifty CSS variables for every element.
  experimental: { optimizeUniversalDefaults: true },
  future: { disableColorOpacityUtilitiesByDefault: true },
  theme: {
    colors: {
      ...Object.fromEntries(Object.keys(THEMES.dark).map((name) => [name, `var(--color-${name})`])),
      transparent: 'transparent',
      // Tailwind's reset paints placeholders in this.
      gray: { 400: 'var(--color-muted)' },
    },
    // Spacing is in px and reading text in rem, so that larger text does not also widen the margins.
    spacing: {
      px: '1px',
      ...Object.fromEntries(GRID_STEPS.map((step) => [step, `${step * 4}px`])),
    },
    borderRadius: {
      none: '0px',
      sm: '4px',
      DEFAULT: '10px',
      md: '18px',
      lg: '24px',
      full: '9999px',
    },
    fontSize: {
      tab: ['11px', { lineHeight: '14px' }],
      'key-hint': ['12px', { lineHeight: '15px' }],
      'key-word': ['15px', { lineHeight: '20px', letterSpacing: '0.6px' }],
      label: ['0.75rem', { lineHeight: '1rem', letterSpacing: '2px' }],
      caption: ['0.75rem', { lineHeight: '1rem', letterSpacing: '0.9px' }],
      action: ['0.875rem', { lineHeight: '1.125rem', letterSpacing: '1.4px' }],
      small: ['0.875rem', { lineHeight: '1.25rem' }],
      body: ['1rem', { lineHeight: '1.4375rem' }],
      heading: ['1.25rem', { lineHeight: '1.5625rem', letterSpacing: '-0.5px' }],
      'figure-small': ['1.25rem', { lineHeight: '1.625rem', letterSpacing: '-0.6px' }],
      figure: ['26px', { lineHeight: '32px', letterSpacing: '-0.8px' }],
      title: ['30px', { lineHeight: '34px', letterSpacing: '-1.1px' }],
      display: ['36px', { lineHeight: '41px', letterSpacing: '-1.4px' }],
      hero: ['64px', { lineHeight: '68px', letterSpacing: '-2.5px' }],
    },
    extend: {
      // NativeWind's phone preset extends `sans` with the system font, and only an extension beats it.
      fontFamily: {
        sans: [FONTS.regular, ...WEB_FALLBACKS],
        strong: [FONTS.bold, ...WEB_FALLBACKS],
        mono: [FONTS.mono, 'monospace'],
      },
      borderWidth: { 6: '6px' },
      maxWidth: { screen: '560px' },
    },
  },
};
