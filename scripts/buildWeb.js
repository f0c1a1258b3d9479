import { join } from 'node:path';
import { announce, EXPO_ENV, ROOT, run } from './run.js';
import { whenChanged } from './whenChanged.js';

export function ensureWebBuild() {
  return whenChanged(
    { inputs: ['frontend', 'domain/src', 'package-lock.json', 'scripts'], output: 'frontend/dist' },
    () => {
      announce('Building the web app (a minute or two the first time)');
      run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist'], {
        cwd: join(ROOT, 'frontend'),
        env: EXPO_ENV,
        stdio: ['ignore', 2, 2],
      });
    },
  );
}
