// Runs a subcommand of `hyrox-training` from a checkout, building what it needs first.
import { pathToFileURL } from 'node:url';
import { COMMAND, ensureCommand } from './buildCommand.js';
import { ensureWebBuild } from './buildWeb.js';
import { ensurePackages } from './install.js';
import { announce } from './run.js';

await ensurePackages();
await ensureCommand();
if (process.argv[2] === 'serve') {
  await ensureWebBuild();
  announce('Starting the server');
}
await import(pathToFileURL(COMMAND).href);
