import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { COMMAND, ensureCommand } from './buildCommand.js';
import { ensurePackages } from './install.js';
import { announce, keepRunning, ROOT } from './run.js';

const port = process.env.PORT ?? '8080';

await ensurePackages();
await ensureCommand();
announce('Starting the API and Expo. Scan the code with a phone on this network.');
const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'frontend/package.json'), 'utf8'));
const sdk = parseInt(dependencies.expo);
console.error(
  `  It needs Expo Go for SDK ${sdk}; a store's Expo Go may be for a later one.
  Android: https://expo.dev/go?sdkVersion=${sdk}&platform=android&device=true
  iPhone:  https://expo.dev/go?sdkVersion=${sdk}&platform=ios&device=true`,
);
// The app finds the API at the host that served its bundle, so only the port is passed on.
keepRunning(process.execPath, [COMMAND, 'serve'], {
  env: { HOST: process.env.HOST ?? '0.0.0.0', PORT: port },
  stdio: ['ignore', 'inherit', 'inherit'],
});
keepRunning(
  process.execPath,
  [join(ROOT, 'node_modules/expo/bin/cli'), 'start', ...process.argv.slice(2)],
  { cwd: join(ROOT, 'frontend'), env: { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: port } },
);
