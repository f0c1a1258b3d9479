import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { expect } from '@playwright/test';
import { COMMAND } from '../../scripts/buildCommand.js';
import { ROOT } from '../../scripts/run.js';

const BUILT = [process.execPath, COMMAND];

export type AppServer = Awaited<ReturnType<typeof startAppServer>>;

/** The real server in its own process, on a free port and an empty database. */
export async function startAppServer(env = {}, [command, ...args] = BUILT, cwd = ROOT) {
  const dataDir = await mkdtemp(join(tmpdir(), 'hyrox-e2e-'));
  const lines: string[] = [];
  let child: ChildProcess;

  async function printed(wanted: (line: string) => boolean) {
    await expect
      .poll(() => lines.some(wanted) || child.exitCode !== null, {
        timeout: 120_000,
        intervals: [20],
      })
      .toBe(true);
    const index = lines.findIndex(wanted);
    if (index < 0) throw new Error(`The server stopped:\n${lines.join('\n')}`);
    return lines.splice(index, 1)[0];
  }

  async function launch(port: string) {
    lines.length = 0;
    const settings = {
      DATA_DIR: dataDir,
      ERASURE_FILE: join(dataDir, 'erased.txt'),
      DATABASE_URL: undefined,
      PORT: port,
      SIGN_IN_LIMIT_PER_CLIENT: '100000',
      SIGN_IN_LIMIT_PER_ADDRESS: '1000',
    };
    child = spawn(command, args, {
      cwd,
      env: { ...process.env, ...settings, ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    createInterface(child.stdout).on('line', (line) => lines.push(line));
    const address = /http:\/\/127\.0\.0\.1:\d+/;
    return address.exec(await printed((line) => address.test(line)))[0];
  }

  async function halt() {
    child.kill();
    await once(child, 'exit');
  }

  const url = await launch('0');
  return {
    url,
    /** The next sign-in code printed for an address. */
    codeFor: async (email: string) =>
      /\d{6}$/.exec(await printed((line) => line.includes(`code for ${email}`)))[0],
    restart: () => halt().then(() => launch(new URL(url).port)),
    stop: () => halt().then(() => rm(dataDir, { recursive: true })),
  };
}
