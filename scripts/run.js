// The files in this folder run before anything is installed, so they are plain JavaScript on Node alone.
import { spawn, spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Progress goes to standard error, which leaves standard output to `preview`. */
export function announce(step) {
  console.error(`\n▸ ${step}`);
}

function spawnOptions(command, { env, ...options }) {
  // On Windows npm and npx are batch files, which only a shell can start.
  const shell = process.platform === 'win32' && command !== process.execPath;
  return { cwd: ROOT, stdio: 'inherit', shell, env: { ...process.env, ...env }, ...options };
}

/** Runs a command to its end, and stops this script if it fails. */
export function run(command, args, options = {}) {
  const { status, error } = spawnSync(command, args, spawnOptions(command, options));
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Starts a command that lives and dies with this script. */
export function keepRunning(command, args, options = {}) {
  const child = spawn(command, args, spawnOptions(command, options));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  process.on('exit', () => child.kill());
  child.on('exit', (status) => process.exit(status ?? 0));
}
