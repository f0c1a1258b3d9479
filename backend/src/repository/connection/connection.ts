import { type PgDatabase, type PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database, or a transaction on it. */
export type Db = PgDatabase<PgQueryResultHKT>;

export type Row = Record<string, unknown>;

export interface Connection {
  db: Db;
  /** Runs SQL statements as one transaction, and gives the rows that they select. */
  runScript: (script: string) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** A date is a `YYYY-MM-DD` string everywhere. Both drivers would make it an instant in some zone. */
export const DATE_TYPE_ID = 1082;
