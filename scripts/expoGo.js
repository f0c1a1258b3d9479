import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

/** Each Expo Go runs one SDK, and the stores move on to later ones. */
export function expoGoAdvice() {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'frontend/package.json'), 'utf8'));
  const sdk = parseInt(dependencies.expo);
  return `  It needs Expo Go for SDK ${sdk}; a store's Expo Go may be for a later one.
  Android: https://expo.dev/go?sdkVersion=${sdk}&platform=android&device=true
  iPhone:  https://expo.dev/go?sdkVersion=${sdk}&platform=ios&device=true`;
}
