import { type Db } from './connection/connection';

/**
 * For the queries behind most requests, where building one anew costs more CPU than running it.
 * Name only a lookup by key. With an empty name PostgreSQL plans each run, and so cannot keep a
 * plan that suited the table when it was nearly empty.
 */
export function oncePerDb<Statement>(prepare: (db: Db) => Statement): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}
