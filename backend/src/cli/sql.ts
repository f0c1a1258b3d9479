import { readFile } from 'node:fs/promises';
import { readSettings } from '../config/settings';
import { SetupError } from '../config/setupError';
import { openDatabase } from '../database';
import { type Row } from '../repository/connection/connection';
import { listTemplates } from '../service/templateService';
import { asOneTransaction } from './sqlScript';

interface DatabaseError extends Error {
  detail?: string;
  hint?: string;
  /** Of the character at fault, from 1. */
  position?: string | number;
}

/** A refused program would otherwise be quoted whole. */
const MAX_DETAIL_LENGTH = 300;

async function readScript(file: string): Promise<string> {
  try {
    // Strict, because a file in another encoding would store broken names without a word.
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  } catch (error) {
    throw new SetupError(`Cannot read ${file} as UTF-8 text: ${(error as Error).message}`);
  }
}

function explain(file: string, script: string, error: DatabaseError): SetupError {
  const before = [...script].slice(0, Number(error.position));
  const place = error.position ? `${file}, line ${before.join('').split('\n').length}` : file;
  const lines = [
    `${place}: ${error.message}`,
    error.detail?.slice(0, MAX_DETAIL_LENGTH),
    error.hint,
    'Nothing of the file was kept.',
  ];
  return new SetupError(lines.filter(Boolean).join('\n'));
}

/** Selected rows go to stdout as JSON lines, which `preview` can read; all else goes to stderr. */
export async function runSqlFile(file: string): Promise<void> {
  const script = await readScript(file);
  const settings = readSettings(process.env);
  // An editor's shell seldom has NODE_ENV set, and the PostgreSQL that it names may be the live one.
  const { db, runScript, close } = await openDatabase(settings, { samples: !settings.databaseUrl });
  try {
    const run = async (): Promise<Row[]> => runScript(asOneTransaction(script));
    const rows = await run().catch((error: DatabaseError) => {
      throw explain(file, script, error);
    });
    for (const row of rows) console.log(JSON.stringify(row));
    // Running servers plan their queries again, for the tables' new sizes.
    await runScript('analyze race_events, athletes, startlist_entries, race_results');
    const programs = await listTemplates({ db, log: console });
    console.error(`Ran ${file}. Programs that athletes can see: ${programs.length}.`);
  } finally {
    await close();
  }
}
