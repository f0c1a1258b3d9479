import { readSettings } from '../config/settings';
import { startServer } from '../server';

function stopRequested(): Promise<void> {
  // The listeners stay, because npm and the terminal both pass on one Ctrl-C.
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  console.log(
    `Opening the database in ${settings.databaseUrl ? 'DATABASE_URL' : settings.dataDir}`,
  );
  const server = await startServer(settings);
  const stop = stopRequested();
  if (!settings.smtpUrl) console.log('No mail is set up, so sign-in codes are printed here.');
  console.log(`Ready at ${server.url}`);
  await stop;
  await server.close();
}
