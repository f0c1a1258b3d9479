import type { ProgramTemplate, TemplateSession } from '@hyrox/domain/model/program';
import {
  type Level,
  LEVELS,
  RACE_CATEGORIES,
  type RaceCategory,
} from '@hyrox/domain/model/vocabulary';
import type { WorkoutSpec } from '@hyrox/domain/model/workoutSpec';
import { withItems, withRounds } from '@hyrox/domain/program/rescale';
import { isLoadedStation } from '@hyrox/domain/program/stationWork';
import { CATEGORIES } from './categories';
import type { Family, Setting } from './family';
import { withMoreRunning } from './moreRunning';
import { ADVANCED } from './weeks/advanced';
import { BEGINNER } from './weeks/beginner';
import { INTERMEDIATE } from './weeks/intermediate';
import { OUTLINES, type ProgramWeeks, type WeekOutline } from './weeks/outlines';
import type { Week, WeekTable } from './weeks/table';

const TABLES: Record<Level, WeekTable> = {
  beginner: BEGINNER,
  intermediate: INTERMEDIATE,
  advanced: ADVANCED,
};
const LENGTH_NAMES: Record<ProgramWeeks, string> = {
  8: 'Fast Track',
  12: 'Race Build',
  16: 'Long Build',
};
const LENGTHS: readonly ProgramWeeks[] = [8, 12, 16];

/** Base weeks come before a program's first, so their stations are lighter still. */
const BASE_LOAD = 0.55;

/** After this much training, an athlete is ready for any family's hardest step. */
const WEEKS_TO_LAST_STEP = 20;

/** A lighter week keeps its loads and paces, and does this share of the sets. */
const LIGHTER_ROUNDS = 0.7;

interface Variant {
  raceCategory: RaceCategory;
  level: Level;
  weeks: ProgramWeeks;
  withExtraDay: boolean;
}

type Outline = Omit<WeekOutline, 'aim'>;

function atLoad(spec: WorkoutSpec, load: number): WorkoutSpec {
  return withItems(spec, (item) =>
    isLoadedStation(item.exerciseId)
      ? { ...item, raceLoadShare: Math.round(100 * load * (item.raceLoadShare ?? 1)) / 100 }
      : item,
  );
}

function familiesOf(week: Week, { raceCategory, level, withExtraDay }: Variant): Family[] {
  const { swaps } = CATEGORIES[raceCategory];
  return week
    .filter((_, column) => withExtraDay || column !== TABLES[level].extraDay)
    .map((usual) => swaps.find(([from]) => from === usual)?.[1] ?? usual);
}

function specsOf(
  family: Family,
  step: number,
  { load, makeUpMin, lighter }: Outline,
  { raceCategory, level, withExtraDay }: Variant,
): Pick<TemplateSession, 'workoutSpec' | 'aloneSpec' | 'legBlock'> {
  const by: Setting['by'] = (beginner, intermediate, advanced) =>
    ({ beginner, intermediate, advanced })[level];
  const topLoad = by(CATEGORIES[raceCategory].beginnerLoad ?? 1, 1, 1);
  const write = (alone: boolean): WorkoutSpec => {
    const usual = family.specAt(step, { by, alone });
    const spec = lighter
      ? withRounds(usual, LIGHTER_ROUNDS)
      : withMoreRunning(usual, withExtraDay ? 0 : makeUpMin);
    // A benchmark keeps one load, so that its results can be compared.
    return atLoad(spec, spec.kind === 'benchmark' ? topLoad : topLoad * load);
  };
  const workoutSpec = write(false);
  const aloneSpec = raceCategory === 'doubles' ? write(true) : undefined;
  return {
    workoutSpec,
    ...(aloneSpec && JSON.stringify(aloneSpec) !== JSON.stringify(workoutSpec) && { aloneSpec }),
    ...(family.legBlock !== undefined && { legBlock: family.legBlock }),
  };
}

/** A family that first appears late skips its easiest steps, as far as it has steps to spare. */
function firstStep(family: Family, row: number, weeks: readonly Family[][]): number {
  const spare = family.stepCount - weeks.flat().filter((other) => other === family).length;
  return Math.max(0, Math.min(spare, Math.floor((family.stepCount * row) / WEEKS_TO_LAST_STEP)));
}

function sessionsOf(
  rows: readonly Week[],
  outlines: readonly Outline[],
  variant: Variant,
): TemplateSession[] {
  const weeks = rows.map((row) => familiesOf(row, variant));
  const nextSteps = new Map<Family, number>();
  return outlines.flatMap((outline, row) =>
    (weeks[row] ?? []).map((family, column) => {
      const step = nextSteps.get(family) ?? firstStep(family, row, weeks);
      nextSteps.set(family, step + 1);
      const { phase, lighter } = outline;
      return {
        week: row + 1,
        day: column + 1,
        phase,
        ...(lighter && { lighter }),
        ...specsOf(family, step, outline, variant),
      };
    }),
  );
}

function programOf(variant: Variant): ProgramTemplate {
  const { raceCategory, level, weeks } = variant;
  const { base, opening, build, race } = TABLES[level];
  const rows = { 8: race, 12: [...opening, ...race], 16: [...opening, ...build, ...race] }[weeks];
  const baseOutlines = base.map((_, row): Outline => ({
    phase: 'base',
    load: BASE_LOAD,
    makeUpMin: 0,
    lighter: row % 4 === 3 || undefined,
  }));
  const sessions = sessionsOf(rows, OUTLINES[weeks], variant);
  const sessionsPerWeek = sessions.length / weeks;
  const { name, summary } = CATEGORIES[raceCategory];
  return {
    id: `${raceCategory}-${level}-${weeks}w-${sessionsPerWeek}d`,
    title: `${name} ${LENGTH_NAMES[weeks]}`,
    summary,
    raceCategory,
    level,
    weeks,
    sessionsPerWeek,
    sessions,
    weekAims: OUTLINES[weeks].map(({ aim }) => aim),
    baseSessions: sessionsOf(base, baseOutlines, variant),
  };
}

let programs: ProgramTemplate[] | undefined;

/** Every category at every level, in three lengths and at two frequencies. */
export function builtInPrograms(): ProgramTemplate[] {
  programs ??= RACE_CATEGORIES.flatMap((raceCategory) =>
    LEVELS.flatMap((level) =>
      LENGTHS.flatMap((weeks) =>
        [false, true].map((withExtraDay) =>
          programOf({ raceCategory, level, weeks, withExtraDay }),
        ),
      ),
    ),
  );
  return programs;
}
