import { pingDatabase } from '../repository/healthRepository';
import { type Context } from './context';
import { Failure } from './failure';

export async function checkHealth({ db, log }: Context): Promise<void> {
  try {
    await pingDatabase(db);
  } catch (error) {
    log.error({ err: error }, 'The database does not answer.');
    throw new Failure('unavailable', 'The server cannot reach its database.');
  }
}

/** PostgreSQL's codes for a lost connection, a standby, no resources, a lock not got, and a cancel or shutdown. */
const PASSING_FAULT = /^(08|25006|53|55P03|57)/;

/** A query failed through no fault of its own, and may work if it is sent again. */
export function isDatabaseOutage(error: Error): boolean {
  const { cause } = error;
  if (!('query' in error) || !(cause instanceof Error)) return false;
  const answered = 'severity' in cause && 'code' in cause;
  return !answered || PASSING_FAULT.test(String(cause.code));
}
