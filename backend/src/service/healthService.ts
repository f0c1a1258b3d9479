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
