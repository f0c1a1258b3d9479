import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';

// Kept outside the database, because a backup knows nothing of what was erased after it was taken.

type Erased = 'account' | 'session';

const LINES: Record<Erased, RegExp> = {
  account: /(?<=^account )[\da-f-]{36}$/gm,
  session: /(?<=^session )[\w-]{43}$/gm,
};

/** Each entry starts its own line, so that one cut short by a crash spoils no other. */
export function noteErased(file: string, kind: Erased, id: string): Promise<void> {
  return appendFile(file, `\n${kind} ${id}`, { flush: true });
}

/** Account ids and token hashes. Makes the file if there is none. */
export async function readErased(file: string): Promise<Record<Erased, string[]>> {
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const text = await readFile(file, { encoding: 'utf8', flag: 'a+' });
  return { account: text.match(LINES.account) ?? [], session: text.match(LINES.session) ?? [] };
}
