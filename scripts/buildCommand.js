import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';
import { whenChanged } from './whenChanged.js';

export const COMMAND = join(ROOT, 'dist/cli.js');

/** Bundles the `hyrox-training` command: the server, `preview` and `sql`. */
export function ensureCommand() {
  const inputs = ['backend', 'domain/src', 'package-lock.json', 'scripts'];
  return whenChanged({ inputs, output: 'dist' }, async () => {
    const { build } = await import('esbuild');
    rmSync(join(ROOT, 'dist'), { recursive: true, force: true });
    await build({
      absWorkingDir: ROOT,
      entryPoints: { cli: 'backend/src/cli/main.ts' },
      outdir: 'dist',
      bundle: true,
      // Each subcommand then loads only its own code.
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      // PGlite reads its WebAssembly from beside its own files, so it stays a dependency.
      external: ['@electric-sql/pglite', 'pg-native'],
      // The CommonJS packages in the bundle call `require` for Node's own modules.
      banner: {
        js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
      },
    });
  });
}
