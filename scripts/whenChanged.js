import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT } from './run.js';

const NOT_A_SOURCE = /^(node_modules|dist|test|\..*)$|\.(test\.tsx?|tsbuildinfo)$/;

function sourcesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .filter((name) => !NOT_A_SOURCE.test(name))
    .flatMap((name) => sourcesUnder(join(path, name)));
}

function digestOf(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => sourcesUnder(join(ROOT, input)))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Does a step unless the stamp in its output folder says that it was last done on these same inputs. */
export async function whenChanged({ inputs, output }, step) {
  const stamp = join(ROOT, output, '.built-from');
  const digest = digestOf(inputs);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await step();
  writeFileSync(stamp, digest);
}
