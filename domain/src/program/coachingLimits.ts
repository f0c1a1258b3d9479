import type { Level, SessionKind } from '../model/vocabulary';

// The figures of the coaching rules. docs/method.md gives their sources.

/** Several rules bind only in plans long enough to hold them. */
export const FULL_PLAN_WEEKS = 8;

export const DAY_BEFORE_MAX_MIN = 25;

/** Shares of the peak week. Tapers that cut volume by about half and keep intensity work best. */
export const TAPER = { days: 7, least: 0.3, most: 0.6 } as const;
export const PRE_TAPER = { days: 14, most: 0.85 } as const;

/** Soreness from lifting and sleds takes about this long to clear. */
export const NO_STRENGTH_DAYS = 5;

export const MAX_GROWTH = 1.15;

/** Shares of the week before. */
export const LIGHTER_WEEK = { least: 0.6, most: 0.85 } as const;
export const MAX_LOADING_WEEKS = 4;

/** Injury rates rise when one run goes far beyond the longest of the past month. */
export const LONG_RUN_MEMORY_DAYS = 30;
export const longRunLimitMin = (longestMin: number): number =>
  Math.max(Math.floor(longestMin * 1.1), longestMin + 5);

export const STATION_GAP_DAYS = 14;

/** Race loads belong in this many weeks before the taper. Sooner, the athlete has not built up to them. */
export const RACE_LOAD_WEEKS = 5;

export const QUARTER = 0.25;
export const HALF = 0.5;
/** Days before the race. Each window is eight days wide, so it holds every weekday. */
export const HALF_SIMULATION_DAYS = { least: 35, most: 42 } as const;
export const BIGGEST_SIMULATION_DAYS = { least: 21, most: 28 } as const;
export const EASY_DAYS_AFTER_SIMULATION = 2;

export const MAX_BENCHMARK_GAP_WEEKS = 6;
/** From this near the race, a time trial costs more freshness than its result is worth. */
export const LAST_TRIAL_DAYS_OUT = 12;

/** Work at this effort or below leaves the legs fit for a hard day. */
export const MODERATE_RPE = 6;

export const maxHardPerWeek = (level: Level): number => (level === 'beginner' ? 2 : 3);

/** A guide, not a rule: it yields to the athlete's usual session length. */
export const PEAK_GUIDE_MIN: Record<Level, { least: number; most: number }> = {
  beginner: { least: 180, most: 270 },
  intermediate: { least: 270, most: 390 },
  advanced: { least: 390, most: 540 },
};

interface Kinded {
  kind: SessionKind;
}

/** Only worth doing whole, so never trimmed to fit a week. */
export const isTest = ({ kind }: Kinded): boolean => kind === 'benchmark' || kind === 'simulation';

export const isEasyKind = ({ kind }: Kinded): boolean =>
  kind === 'endurance' || kind === 'recovery';

export const tiresLegs = ({ kind }: Kinded): boolean => kind === 'strength' || kind === 'sled';

export const isWithin = (
  value: number,
  { least, most }: { least: number; most: number },
): boolean => least <= value && value <= most;

/** Nothing is hard from `daysBefore` to `daysAfter`. The week before holds `most` of the two before it. */
export const TUNE_UP = {
  daysBefore: 3,
  daysAfter: 4,
  easyDaysAfter: 2,
  most: 0.8,
  replacesWithinDays: 14,
} as const;

/** Anyone can run and walk for this long, so the long-run rule starts from it. */
export const RUN_WALK_MIN = 20;
