import { join } from 'node:path';
import { COMMAND, ensureCommand } from './buildCommand.js';
import { expoGoAdvice } from './expoGo.js';
import { ensurePackages } from './install.js';
import { announce, keepRunning, ROOT } from './run.js';

const port = process.env.PORT ?? '8080';

await ensurePackages();
await ensureCommand();
announce('Starting the API and Expo. Scan the code with a phone on this network.');
console.error(expoGoAdvice());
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
