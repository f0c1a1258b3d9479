import { type SQL, sql } from 'drizzle-orm';

// Expiry goes by the database's clock, which every copy of the server shares.

export const NOW = sql`now()`;
export const TODAY = sql`current_date`;

export function secondsFromNow(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}
