import { withoutNulls } from '@hyrox/domain/model/json';
import {
  type ProgramTemplate,
  programTemplateSchema,
  type TemplateSummary,
  templateSummarySchema,
} from '@hyrox/domain/model/program';
import { LEVELS, RACE_CATEGORIES } from '@hyrox/domain/model/vocabulary';
import { templateFaults } from '@hyrox/domain/program/templateFaults';
import { type Db } from '../repository/connection/connection';
import {
  catalogueRevision,
  findPublished,
  listPublished,
  type TemplateRow,
} from '../repository/templateRepository';
import { type Context } from './context';
import { found } from './failure';
import { firstIssue } from './input';

type Source = Pick<Context, 'db'> & { log: Pick<Context['log'], 'warn'> };

/** What has been read and checked since the programs last changed. Checking one is slow. */
interface Catalogue {
  revision: string;
  summaries?: TemplateSummary[];
  /** Undefined for a program that is hidden for its faults. */
  templates: Map<string, ProgramTemplate | undefined>;
}

/** One mistake copied through a program would otherwise fill the screen. */
const MAX_FAULTS_TOLD = 5;

const catalogues = new WeakMap<Db, Catalogue>();

/** Asks the database each time, so that an editor's change shows at once on every copy of the server. */
async function currentCatalogue(db: Db): Promise<Catalogue> {
  const revision = await catalogueRevision(db);
  const known = catalogues.get(db);
  if (known?.revision === revision) return known;
  const catalogue = { revision, templates: new Map() };
  catalogues.set(db, catalogue);
  return catalogue;
}

function readTemplate({ log }: Source, row: TemplateRow): ProgramTemplate | undefined {
  const parsed = programTemplateSchema.safeParse(withoutNulls(row));
  const faults = parsed.success ? templateFaults(parsed.data) : [firstIssue(parsed.error)];
  if (faults.length === 0) return parsed.data;
  const more = faults.length > MAX_FAULTS_TOLD ? ` There are ${faults.length} faults in all.` : '';
  log.warn(
    `Program ${row.id} is hidden from athletes. ${faults.slice(0, MAX_FAULTS_TOLD).join(' ')}${more}`,
  );
  return undefined;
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

async function findTemplate(
  source: Source,
  { templates }: Catalogue,
  id: string,
): Promise<ProgramTemplate | undefined> {
  if (!templates.has(id)) {
    const [row] = await findPublished(source.db, id);
    if (row) templates.set(id, readTemplate(source, row));
  }
  return templates.get(id);
}

async function readSummaries(source: Source, catalogue: Catalogue): Promise<TemplateSummary[]> {
  const summaries: TemplateSummary[] = [];
  for (const listing of await listPublished(source.db)) {
    const readable =
      listing.asSeeded || (await findTemplate(source, catalogue, listing.summary.id));
    const summary = templateSummarySchema.safeParse(listing.summary).data;
    if (readable && summary) summaries.push(summary);
  }
  return summaries.sort(inCatalogueOrder);
}

export async function listTemplates(source: Source): Promise<TemplateSummary[]> {
  const catalogue = await currentCatalogue(source.db);
  return (catalogue.summaries ??= await readSummaries(source, catalogue));
}

export async function getTemplate(source: Source, id: string): Promise<ProgramTemplate> {
  return found(await findTemplate(source, await currentCatalogue(source.db), id), 'program');
}
