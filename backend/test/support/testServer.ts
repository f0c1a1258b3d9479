import { randomUUID } from 'node:crypto';
import { readSettings } from '../../src/config/settings';
import { type RunningServer, startServer } from '../../src/server';
import { type Call, caller, printedCode, type SignedIn, signInWithCode } from './caller';
import { createReadyDatabase } from './readyDatabase';
import { type TestDatabase } from './testDatabase';

type Environment = Record<string, string>;

export interface TestServer {
  /** Stays the same over restarts. */
  url: string;
  /** Everything that the server has printed or logged. */
  lines: string[];
  /** Calls without a token. */
  call: Call;
  /** A new account, unless `email` is given. */
  signIn: (email?: string) => Promise<SignedIn>;
  sql: RunningServer['runScript'];
  /** `changed` settings replace those of the last restart. */
  restart: (changed?: Environment) => Promise<void>;
  /** Gives the function that restores this backup. Both restart the server. */
  backUp: () => Promise<() => Promise<void>>;
  close: () => Promise<void>;
}

export function newEmail(): string {
  return `athlete-${randomUUID()}@example.com`;
}

/** The real server, in this process and on a loopback port. It removes its database on closing. */
export async function startTestServer(
  environment: Environment = {},
  given?: TestDatabase,
): Promise<TestServer> {
  let database = given ?? (await createReadyDatabase());
  const made = [database];
  const lines: string[] = [];
  let overrides: Environment = {};
  const start = (PORT: string): Promise<RunningServer> =>
    startServer(readSettings({ ...database.environment, ...environment, ...overrides, PORT }), {
      print: (line) => void lines.push(line),
    });
  let running = await start('0');
  const { url } = running;

  async function whileStopped<T>(work: () => Promise<T>): Promise<T> {
    await running.close();
    const outcome = await work();
    running = await start(new URL(url).port);
    return outcome;
  }

  async function copyOf(source: TestDatabase): Promise<TestDatabase> {
    const copy = await source.copy();
    made.push(copy);
    return copy;
  }

  return {
    url,
    lines,
    call: caller(() => url),
    signIn: (email = newEmail()) =>
      signInWithCode(
        () => url,
        email,
        () => printedCode(lines, email),
      ),
    sql: (script) => running.runScript(script),
    restart: (changed = {}) => whileStopped(async () => void (overrides = changed)),
    backUp: async () => {
      const backup = await whileStopped(() => copyOf(database));
      return () => whileStopped(async () => void (database = await copyOf(backup)));
    },
    close: async () => {
      await running.close();
      for (const each of made) await each.remove();
    },
  };
}
