import './build.js';
import { join } from 'node:path';
import { ensureChromium } from './browser.js';
import { announce, ROOT, run } from './run.js';

ensureChromium();
announce('Browser tests');
run(process.execPath, [
  join(ROOT, 'node_modules/@playwright/test/cli.js'),
  'test',
  ...process.argv.slice(2),
]);
