import { type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { type Db } from './connection/connection';

/**
 * For the queries behind most requests, where building and planning one costs more CPU than running
 * it. A named query is planned once for each connection, without its values: see `postgres.ts`.
 */
export function oncePerDb<Statement>(prepare: (db: Db) => Statement): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}

/** The same for SQL that the query builder cannot express. `values` fills its placeholders. */
export function preparedSql<Row>(
  name: string,
  statement: SQL,
): (db: Db, values: Record<string, unknown>) => Promise<Row[]> {
  const query = oncePerDb((db) =>
    db._.session.prepareQuery(new PgDialect().sqlToQuery(statement), undefined, name, false),
  );
  return async (db, values) => ((await query(db).execute(values)) as { rows: Row[] }).rows;
}
