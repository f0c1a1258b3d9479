import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { printedCode, type SignedIn, signInWithCode } from './caller';
import { newEmail } from './testServer';

type Environment = Record<string, string>;

const pathOf = (file: string): string => fileURLToPath(new URL(file, import.meta.url));

/** What Node is started with: the sources, which need no build, or the bundle that users run. */
const SOURCES = ['--import', import.meta.resolve('tsx'), pathOf('../../src/cli/main.ts')];
export const BUILT = [pathOf('../../../dist/cli.js')];

/** Inherits no settings, so that a developer's own `DATABASE_URL` can never be touched. */
function launch(args: string[], environment: Environment): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, args, {
    env: { PATH: process.env.PATH, PORT: '0', ...environment },
  });
}

export async function runCommand(
  args: string[],
  environment: Environment,
  input = '',
  program = SOURCES,
): Promise<{ status: number | null; stdout: string; stderr: string }> {
  const child = launch([...program, ...args], environment);
  child.stdin.end(input);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { status: child.exitCode, stdout, stderr };
}

export interface ServerProcess {
  url: string;
  signIn: (email?: string) => Promise<SignedIn>;
  /** Gives the exit status. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export async function startServerProcess(
  environment: Environment,
  program = SOURCES,
): Promise<ServerProcess> {
  const child = launch([...program, 'serve'], environment);
  const exited = once(child, 'close');
  const lines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => lines.push(line));
  }

  async function awaitOutput(find: () => string | undefined): Promise<string> {
    for (let found = find(); child.exitCode === null && !child.killed; found = find()) {
      if (found) return found;
      await sleep(5);
    }
    throw new Error(`The server has stopped:\n${lines.join('\n')}`);
  }

  const url = await awaitOutput(() => /Ready at (\S+)/.exec(lines.join('\n'))?.[1]);
  return {
    url,
    signIn: (email = newEmail()) =>
      signInWithCode(
        () => url,
        email,
        () => awaitOutput(() => printedCode(lines, email)),
      ),
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
