import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { expoGoAdvice } from '../scripts/expoGo.js';

test.each(['android', 'ios'])('the %s link is to the Expo Go of the installed SDK', (platform) => {
  const [sdk] = JSON.parse(readFileSync('node_modules/expo/package.json', 'utf8')).version.split(
    '.',
  );
  expect(expoGoAdvice()).toContain(`https://expo.dev/go?sdkVersion=${sdk}&platform=${platform}`);
});
