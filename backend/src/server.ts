import { type AddressInfo, isIPv6 } from 'node:net';
import { type Settings } from './config/settings';
import { SetupError } from './config/setupError';
import { type Api } from './controller/api';
import { addRoutes, createApp } from './controller/app';
import { openDatabase } from './database';
import { type Connection } from './repository/connection/connection';
import { eraseAgain } from './service/accountService';
import { startChores } from './service/chores';
import { type Context } from './service/context';
import { createMailer } from './service/mailer';

/** How long requests in progress get to finish. */
const SHUTDOWN_GRACE_MS = 8000;
const IDLE_SWEEP_MS = 50;

export interface RunningServer {
  url: string;
  runScript: Connection['runScript'];
  /** Finishes the requests in progress, then closes the database. */
  close: () => Promise<void>;
}

async function listen(app: Api, { host, port }: Settings): Promise<string> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set another PORT.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${message}`,
    );
  }
  const reachableAt = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  const name = isIPv6(reachableAt) ? `[${reachableAt}]` : reachableAt;
  return `http://${name}:${(app.server.address() as AddressInfo).port}`;
}

async function drain(app: Api): Promise<void> {
  // A kept-alive connection falls idle only once its request is answered.
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(
  settings: Settings,
  { print = console.log }: { print?: (line: string) => void } = {},
): Promise<RunningServer> {
  const app = createApp(settings, print);
  const mailer = settings.smtpUrl ? createMailer(settings.smtpUrl, settings.mailFrom) : undefined;
  const connection = await openDatabase(settings, { samples: !settings.production });
  const context: Context = {
    db: connection.accounts.db,
    settings,
    log: app.log,
    mailer,
    print,
    wakeChores: () => chores.wake(),
  };
  const chores = startChores(context);

  async function close(): Promise<void> {
    await drain(app);
    await chores.stop();
    await connection.close();
  }

  try {
    await eraseAgain({ db: connection.db, settings });
    chores.wake();
    await addRoutes(app, context, connection);
    return { url: await listen(app, settings), runScript: connection.runScript, close };
  } catch (error) {
    await close();
    throw error;
  }
}
