import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { expoGoAdvice } from '../scripts/expoGo.js';

test.each(['android', 'ios'])('the %s link is to the Expo Go of the installed SDK', (platform) => {
  const [sdk] = createRequire(import.meta.url)('expo/package.json').version.split('.');
  expect(expoGoAdvice()).toContain(`https://expo.dev/go?sdkVersion=${sdk}&platform=${platform}`);
});
