import { type ProgramTemplate } from '@hyrox/domain/model/program';
import {
  type Level,
  LEVELS,
  RACE_CATEGORIES,
  type RaceCategory,
} from '@hyrox/domain/model/vocabulary';
import { writtenOut } from '@hyrox/domain/program/writeOut';
import { liftsOf } from './threads/lifts';
import { runningOf } from './threads/running';
import { type StationChanges, stationsOf } from './threads/stations';
import { varietyOf } from './threads/variety';

interface Category {
  name: string;
  summary: string;
  changes?: StationChanges;
  beginnerChanges?: StationChanges;
}

const CATEGORIES: Record<RaceCategory, Category> = {
  open: {
    name: 'Open',
    summary:
      'Running, strength and all eight stations, building to Open loads and a race rehearsal.',
  },
  pro: {
    name: 'Pro',
    summary: 'Running, strength and overloaded sleds, building towards Pro loads.',
    // At least the Open load on every station, without a jump that a beginner cannot make safely.
    beginnerChanges: { loadShare: 0.8 },
  },
  doubles: {
    name: 'Doubles',
    summary:
      'All 8 km of running, with short, hard turns at the stations. Train together or alone.',
  },
  relay: {
    name: 'Relay',
    summary: 'Fast kilometres, and the two stations that you will take for your team.',
    changes: { mostRuns: 4, restSec: 120, mostRaceShare: 0.6 },
  },
};

const LENGTHS = [
  { weeks: 8, name: 'Fast Track' },
  { weeks: 12, name: 'Race Build' },
  { weeks: 16, name: 'Long Build' },
];

const SESSIONS_PER_WEEK: Record<Level, number[]> = {
  beginner: [3, 4],
  intermediate: [4, 5],
  advanced: [5, 6],
};

function programsOf(raceCategory: RaceCategory, level: Level): ProgramTemplate[] {
  const { name, summary, changes, beginnerChanges } = CATEGORIES[raceCategory];
  const threads = {
    ...liftsOf(level),
    ...stationsOf(level, { ...changes, ...(level === 'beginner' && beginnerChanges) }),
    ...runningOf(level, raceCategory === 'relay'),
    ...varietyOf(level),
  };
  return LENGTHS.flatMap(({ weeks, name: lengthName }) =>
    SESSIONS_PER_WEEK[level].map((sessionsPerWeek) =>
      writtenOut({
        id: `${raceCategory}-${level}-${weeks}w-${sessionsPerWeek}d`,
        title: `${name} ${lengthName}`,
        summary,
        raceCategory,
        level,
        weeks,
        sessionsPerWeek,
        threads,
      }),
    ),
  );
}

let programs: ProgramTemplate[] | undefined;

/** Every category at every level, in three lengths and at two frequencies. */
export function builtInPrograms(): ProgramTemplate[] {
  programs ??= RACE_CATEGORIES.flatMap((category) =>
    LEVELS.flatMap((level) => programsOf(category, level)),
  );
  return programs;
}
