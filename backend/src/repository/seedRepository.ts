import { eq } from 'drizzle-orm';
import { type Db } from './connection/connection';
import { athletes, raceEvents, raceResults, seeds, startlistEntries } from './tables';

export type Seed = typeof seeds.$inferSelect;

export interface RaceRows {
  events: (typeof raceEvents.$inferInsert)[];
  athletes: (typeof athletes.$inferInsert)[];
  entries: (typeof startlistEntries.$inferInsert)[];
  results: (typeof raceResults.$inferInsert)[];
}

export function listSeeds(db: Db): Promise<Seed[]> {
  return db.select().from(seeds);
}

export async function saveSeed(db: Db, seed: Seed): Promise<void> {
  await db.insert(seeds).values(seed).onConflictDoUpdate({ target: seeds.name, set: seed });
}

export async function deleteSeed(db: Db, name: string): Promise<void> {
  await db.delete(seeds).where(eq(seeds.name, name));
}

export async function insertRaceRows(db: Db, rows: RaceRows): Promise<void> {
  await db.insert(raceEvents).values(rows.events);
  await db.insert(athletes).values(rows.athletes);
  await db.insert(startlistEntries).values(rows.entries);
  await db.insert(raceResults).values(rows.results);
}
