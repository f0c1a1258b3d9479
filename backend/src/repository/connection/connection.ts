import { type PgDatabase, type PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database, or a transaction on it. */
export type Db = PgDatabase<PgQueryResultHKT>;

export type Row = Record<string, unknown>;

/** Connections for requests. Run single statements on them: Drizzle never frees one whose `begin` times out. */
export interface Pool {
  db: Db;
  /** How many queries are waiting for a connection. */
  waiting: () => number;
}

export interface Connection {
  /** For migrations and seeding, which may take any time. */
  db: Db;
  accounts: Pool;
  /** For the editor's tables, so that a lock on one cannot use up the connections of sign-in and sync. */
  content: Pool;
  /** Runs SQL statements as one transaction, and gives the rows that they select. */
  runScript: (script: string) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** A date is a `YYYY-MM-DD` string everywhere. Both drivers would make it an instant in some zone. */
export const DATE_TYPE_ID = 1082;

/** With the year first, 04/03/2027 is refused. PostgreSQL's default reads it as 3 April. */
export const YEAR_FIRST = `set datestyle = 'ISO, YMD'`;
