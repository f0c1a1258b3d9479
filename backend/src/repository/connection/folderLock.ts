import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { SetupError } from '../../config/setupError';

/** macOS cuts a socket's path at 104 bytes. */
const MAX_SOCKET_PATH_BYTES = 100;
/** A server that was just stopped or killed gets this long to let go. */
const RELEASE_WAIT_MS = 2000;
const POLL_MS = 100;

function socketAddress(folder: string): string {
  const name = `hyrox-training-${createHash('sha256').update(folder).digest('hex').slice(0, 24)}`;
  if (process.platform === 'win32') return `\\\\.\\pipe\\${name}`;
  const inFolder = join(folder, 'lock.sock');
  return Buffer.byteLength(inFolder) <= MAX_SOCKET_PATH_BYTES ? inFolder : `/tmp/${name}.sock`;
}

async function isHeld(address: string): Promise<boolean> {
  const socket = connect(address);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    return !['ENOENT', 'ECONNREFUSED'].includes((error as NodeJS.ErrnoException).code ?? '');
  } finally {
    socket.destroy();
  }
}

async function tryToHold(folder: string): Promise<(() => Promise<void>) | undefined> {
  const address = socketAddress(folder);
  // Two starters could both find a dead socket and each replace the other's, so they take turns.
  const endTurn = await lockfile.lock(folder, {
    lockfilePath: join(folder, 'lock.turn'),
    stale: 5000,
    retries: { retries: 100, factor: 1, minTimeout: POLL_MS },
  });
  try {
    if (await isHeld(address)) return undefined;
    if (process.platform !== 'win32') await rm(address, { force: true });
    const holder = createServer((socket) => socket.destroy()).unref();
    await once(holder.listen(address), 'listening');
    return async () => void (await once(holder.close(), 'close'));
  } finally {
    await endTurn();
  }
}

/**
 * Two processes on one embedded database lose writes silently. The lock is a listening socket,
 * because the system frees it the moment its process dies, and never while that is merely busy.
 */
export async function lockFolder(path: string): Promise<() => Promise<void>> {
  const folder = await realpath(path);
  for (let waitedMs = 0; waitedMs <= RELEASE_WAIT_MS; waitedMs += POLL_MS) {
    const release = await tryToHold(folder);
    if (release) return release;
    await sleep(POLL_MS);
  }
  throw new SetupError(
    `The database in ${path} is in use by another process. Stop that server first, or set another DATA_DIR.`,
  );
}
