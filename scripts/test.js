import { ensurePackages } from './install.js';
import { announce, EXPO_ENV, run } from './run.js';

await ensurePackages();
announce('Domain, API and sync tests');
run('npx', ['vitest', 'run']);
announce('Screens, under the ios and android presets');
run('npx', ['jest', '--config', 'frontend/jest.config.js'], { env: EXPO_ENV });
await import('./e2e.js');
