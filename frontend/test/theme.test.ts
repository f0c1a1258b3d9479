import { THEMES } from '@/constants/theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['page', 'card', 'raised', 'done', 'accent-dim', 'warning-dim'];
const PAIRS = [
  ['on-lime', 'lime'],
  ...['ink', 'muted', 'accent', 'warning', 'data'].flatMap((tone) =>
    GROUNDS.map((ground) => [tone, ground]),
  ),
];

it.each(Object.entries(THEMES))('every tone meets WCAG AA on every %s ground', (_name, colors) => {
  expect(PAIRS.filter(([tone, ground]) => contrast(colors[tone], colors[ground]) < 4.5)).toEqual(
    [],
  );
});
