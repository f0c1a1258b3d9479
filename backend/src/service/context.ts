import { type Settings } from '../config/settings';
import { type Connection, type Db } from '../repository/connection/connection';
import { type Mailer } from './mailer';

export interface Log {
  warn: (message: string) => void;
  error: (details: { err: unknown }, message: string) => void;
}

export type Pools = Pick<Connection, 'accounts' | 'content'>;

/** What every service works with. */
export interface Context {
  db: Db;
  settings: Settings;
  log: Log;
  /** Absent when no mail is set up. */
  mailer?: Mailer;
  /** Writes a line to the server's terminal. */
  print: (line: string) => void;
  /** Starts the background chores now, without waiting for them. */
  wakeChores: () => void;
}
