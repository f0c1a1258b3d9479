import { type ProgramTemplate, type TemplateSummary } from '@hyrox/domain/model/program';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { type Db } from './connection/connection';
import { preparedSql } from './prepared';
import { programTemplates, seeds } from './tables';

export type TemplateRow = typeof programTemplates.$inferSelect;

const { id, revision, published } = programTemplates;

export interface Listing {
  summary: Record<keyof TemplateSummary, unknown> & { id: string };
  /** A built-in program that no editor has changed. */
  asSeeded: boolean;
}

const revisionsQuery = preparedSql<{ revisions: string }>(
  'program_revisions',
  sql`select md5(coalesce(string_agg(id || revision, ' ' order by id), '')) as revisions
    from program_templates where published`,
);

/** Changes whenever a program is published, edited or withdrawn. */
export async function catalogueRevision(db: Db): Promise<string> {
  const [row] = await revisionsQuery(db, {});
  return row?.revisions ?? '';
}

export function listPublished(db: Db): Promise<Listing[]> {
  const { title, summary, raceCategory, level, weeks, sessionsPerWeek } = programTemplates;
  const seededRevisions = db.select({ revision: seeds.revision }).from(seeds);
  return db
    .select({
      summary: { id, title, summary, raceCategory, level, weeks, sessionsPerWeek },
      asSeeded: inArray(revision, seededRevisions).mapWith(Boolean),
    })
    .from(programTemplates)
    .where(eq(published, true));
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
