import { TYPEFACES } from '@/constants/typefaces';

// expo-font measures hidden text until each font arrives, and lays the page out again each time.
for (const [family, address] of Object.entries(TYPEFACES)) {
  // No other font has the icons, so they stay blank until theirs comes.
  const display = family === 'ionicons' ? 'block' : 'swap';
  const face = new FontFace(family, `url("${address}")`, { display });
  document.fonts.add(face);
  face.load().catch(console.warn);
}

/** A browser draws at once, and swaps the typeface in. */
export function useTypefaces(): boolean {
  return true;
}
