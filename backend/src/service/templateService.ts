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
  type Listing,
  listPublished,
  type TemplateRow,
} from '../repository/templateRepository';
import { type Context } from './context';
import { found } from './failure';
import { firstIssue, withoutNulls } from './input';

type Source = Pick<Context, 'db'> & { log: Pick<Context['log'], 'warn'> };

/** Whether each edited program could be read, by id. Checking is slow, so it is done once an edit. */
type Verdicts = Map<string, { revision: string; readable: boolean }>;
const verdictsByDb = new WeakMap<Db, Verdicts>();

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

async function isReadable(source: Source, { summary, revision }: Listing): Promise<boolean> {
  const verdicts: Verdicts = verdictsByDb.get(source.db) ?? new Map();
  verdictsByDb.set(source.db, verdicts);
  const known = verdicts.get(summary.id);
  if (known?.revision === revision) return known.readable;
  const [row] = await findPublished(source.db, summary.id);
  if (!row) return false;
  const readable = readTemplate(source, row) !== undefined;
  verdicts.set(row.id, { revision: row.revision, readable });
  return readable;
}

export async function listTemplates(source: Source): Promise<TemplateSummary[]> {
  const summaries: TemplateSummary[] = [];
  for (const listing of await listPublished(source.db)) {
    const summary = templateSummarySchema.safeParse(listing.summary).data;
    if ((listing.asSeeded || (await isReadable(source, listing))) && summary)
      summaries.push(summary);
  }
  return summaries.sort(inCatalogueOrder);
}

export async function getTemplate(source: Source, id: string): Promise<ProgramTemplate> {
  const [row] = await findPublished(source.db, id);
  return found(row && readTemplate(source, row), 'program');
}
