import { join } from 'node:path';
import { ensureChromium } from './browser.js';
import { ensureWebBuild } from './buildWeb.js';
import { ensurePackages } from './install.js';
import { announce, ROOT, run } from './run.js';

await ensurePackages();
await ensureWebBuild();
ensureChromium();
announce('Browser tests');
run(process.execPath, [
  join(ROOT, 'node_modules/@playwright/test/cli.js'),
  'test',
  ...process.argv.slice(2),
]);
