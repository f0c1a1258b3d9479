import { readSettings } from '../config/settings';
import { startServer } from '../server';

/** Hosts commonly kill a process 10 s after asking it to stop. */
const STOP_DEADLINE_MS = 9000;

function stopRequested(): Promise<void> {
  // The listeners stay, because npm and the terminal both pass on one Ctrl-C.
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}

/** The lines of one turn of the event loop go out in one write, which costs more than a refusal. */
function print(line: string): void {
  process.stdout.cork();
  process.stdout.write(`${line}\n`);
  setImmediate(() => process.stdout.uncork());
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  console.log(
    `Opening the database in ${settings.databaseUrl ? 'DATABASE_URL' : settings.dataDir}`,
  );
  const server = await startServer(settings, { print });
  const stop = stopRequested();
  if (!settings.smtpUrl) console.log('No mail is set up, so sign-in codes are printed here.');
  console.log(`Ready at ${server.url}`);
  await stop;
  // A silent database or mail server must not keep the process. Nothing acknowledged is lost.
  setTimeout(() => process.exit(), STOP_DEADLINE_MS).unref();
  await server.close();
}
