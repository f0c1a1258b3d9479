import { type ProgramTemplate } from '@hyrox/domain/model/program';
import { and, eq, inArray } from 'drizzle-orm';
import { type Db } from './connection/connection';
import { programTemplates } from './tables';

export type TemplateRow = typeof programTemplates.$inferSelect;

const { id, revision, published } = programTemplates;

export function listPublishedRevisions(db: Db): Promise<{ id: string; revision: string }[]> {
  return db.select({ id, revision }).from(programTemplates).where(eq(published, true));
}

export function findPublished(db: Db, ids: string[]): Promise<TemplateRow[]> {
  return db
    .select()
    .from(programTemplates)
    .where(and(eq(published, true), inArray(id, ids)));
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
