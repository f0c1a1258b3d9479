import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const MIGRATIONS = 'backend/db/migration';

/** This file runs from the source tree and from the bundle in `dist/`, which lie at different depths. */
function packageRoot(folder = dirname(fileURLToPath(import.meta.url))): string {
  if (existsSync(join(folder, MIGRATIONS))) return folder;
  if (dirname(folder) === folder) throw new Error(`This installation has no ${MIGRATIONS} folder.`);
  return packageRoot(dirname(folder));
}

export const MIGRATION_DIR = join(packageRoot(), MIGRATIONS);
export const DEFAULT_WEB_DIR = join(packageRoot(), 'frontend/dist');
