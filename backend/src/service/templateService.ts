import {
  type ProgramTemplate,
  programTemplateSchema,
  type TemplateSummary,
  templateSummarySchema,
} from '@hyrox/domain/model/program';
import { LEVELS, RACE_CATEGORIES } from '@hyrox/domain/model/vocabulary';
import { type Db } from '../repository/connection/connection';
import {
  findPublished,
  listPublishedRevisions,
  type TemplateRow,
} from '../repository/templateRepository';
import { type Context } from './context';
import { found } from './failure';
import { firstIssue, withoutNulls } from './input';

type Source = Pick<Context, 'db'> & { log: Pick<Context['log'], 'warn'> };

/** A row's summary, or none for a row that is hidden, as of one revision. */
type Checked = Map<string, { revision: string; summary?: TemplateSummary }>;

/** Checking every session of every program is slow, so it is done once for each edit. */
const checkedRows = new WeakMap<Db, Checked>();

function readTemplate({ log }: Source, row: TemplateRow): ProgramTemplate | undefined {
  const parsed = programTemplateSchema.safeParse(withoutNulls(row));
  if (!parsed.success) {
    log.warn(`Program ${row.id} is hidden from athletes. ${firstIssue(parsed.error)}`);
  }
  return parsed.data;
}

function inCatalogueOrder(a: TemplateSummary, b: TemplateSummary): number {
  return (
    RACE_CATEGORIES.indexOf(a.raceCategory) - RACE_CATEGORIES.indexOf(b.raceCategory) ||
    LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) ||
    a.weeks - b.weeks ||
    a.sessionsPerWeek - b.sessionsPerWeek ||
    a.id.localeCompare(b.id)
  );
}

export async function listTemplates(source: Source): Promise<TemplateSummary[]> {
  const checked: Checked = checkedRows.get(source.db) ?? new Map();
  checkedRows.set(source.db, checked);
  const published = await listPublishedRevisions(source.db);
  const changedIds = published
    .filter(({ id, revision }) => checked.get(id)?.revision !== revision)
    .map(({ id }) => id);
  for (const row of changedIds.length > 0 ? await findPublished(source.db, changedIds) : []) {
    const template = readTemplate(source, row);
    const summary = template && templateSummarySchema.parse(template);
    checked.set(row.id, { revision: row.revision, summary });
  }
  return published.flatMap(({ id }) => checked.get(id)?.summary ?? []).sort(inCatalogueOrder);
}

export async function getTemplate(source: Source, id: string): Promise<ProgramTemplate> {
  const [row] = await findPublished(source.db, [id]);
  return found(row && readTemplate(source, row), 'program');
}
