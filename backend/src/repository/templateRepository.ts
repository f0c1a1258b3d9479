import { type ProgramTemplate, type TemplateSummary } from '@hyrox/domain/model/program';
import { and, eq, inArray } from 'drizzle-orm';
import { type Db } from './connection/connection';
import { oncePerDb } from './prepared';
import { programTemplates, seeds } from './tables';

export type TemplateRow = typeof programTemplates.$inferSelect;

const { id, revision, published } = programTemplates;

export interface Listing {
  summary: Record<keyof TemplateSummary, unknown> & { id: string };
  revision: string;
  /** A built-in program that no editor has changed. */
  asSeeded: boolean;
}

const listQuery = oncePerDb((db) => {
  const { title, summary, raceCategory, level, weeks, sessionsPerWeek } = programTemplates;
  const seededRevisions = db.select({ revision: seeds.revision }).from(seeds);
  return db
    .select({
      summary: { id, title, summary, raceCategory, level, weeks, sessionsPerWeek },
      revision,
      asSeeded: inArray(revision, seededRevisions).mapWith(Boolean),
    })
    .from(programTemplates)
    .where(eq(published, true))
    .prepare('');
});

export function listPublished(db: Db): Promise<Listing[]> {
  return listQuery(db).execute();
}

export function findPublished(db: Db, templateId: string): Promise<TemplateRow[]> {
  return db
    .select()
    .from(programTemplates)
    .where(and(eq(published, true), eq(id, templateId)));
}

/** Gives the new row's revision, or undefined when the id is taken. */
export async function insertTemplate(
  db: Db,
  template: ProgramTemplate,
): Promise<string | undefined> {
  const [row] = await db
    .insert(programTemplates)
    .values(template)
    .onConflictDoNothing()
    .returning({ revision });
  return row?.revision;
}

/** False when the row is gone, or has been edited since `knownRevision`. */
export async function deleteUnedited(
  db: Db,
  templateId: string,
  knownRevision: string,
): Promise<boolean> {
  const deleted = await db
    .delete(programTemplates)
    .where(and(eq(id, templateId), eq(revision, knownRevision)))
    .returning({ id });
  return deleted.length > 0;
}
