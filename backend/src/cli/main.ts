import { SetupError } from '../config/setupError';

const USAGE = `Usage: hyrox-training [command]

  serve      Serve the API and the web app. This is the default.
  preview    Answer JSON requests from stdin with what an athlete would get.
  sql FILE   Run a SQL file on the database, as one transaction.

Settings are environment variables, such as PORT, HOST, DATA_DIR and DATABASE_URL.
See docs/server.md.`;

/** Each command loads only its own code, so `preview` starts without the server. */
async function run([command = 'serve', ...rest]: string[]): Promise<void> {
  const [file] = rest;
  if ([command, ...rest].some((word) => ['help', '--help', '-h'].includes(word))) {
    console.log(USAGE);
  } else if (command === 'serve' && rest.length === 0) {
    await (await import('./serve')).serve();
  } else if (command === 'preview' && rest.length === 0) {
    await (await import('./preview')).runPreview(process.stdin, process.stdout);
  } else if (command === 'sql' && file && rest.length === 1) {
    await (await import('./sql')).runSqlFile(file);
  } else {
    throw new SetupError(`Cannot run "${[command, ...rest].join(' ')}".\n\n${USAGE}`);
  }
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
