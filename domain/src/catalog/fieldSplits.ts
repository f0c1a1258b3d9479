import { sumOf } from '../model/arithmetic';
import { type RaceCategory, type RacePart, STATION_IDS, type TeamSex } from '../model/vocabulary';
import {
  DOUBLES_MEN,
  DOUBLES_MIXED,
  DOUBLES_WOMEN,
  type FinishBand,
  OPEN_MEN,
  OPEN_WOMEN,
  PRO_MEN,
  PRO_WOMEN,
} from './finishBands';

export const SPLITS_CREDIT =
  'Shares come from 611,593 public finishes, as summarised by bbdyno/HyroxSim-iOS (Apache-2.0).';

/** Whom an athlete races against. */
export interface RaceField {
  raceCategory: RaceCategory;
  sex: TeamSex;
}

export type TimedPart = RacePart | 'roxzone';
export const TIMED_PARTS: readonly TimedPart[] = ['run', ...STATION_IDS, 'roxzone'];

/** Where a race's seconds go. `run` is all eight kilometres. */
export type RaceParts = Record<TimedPart, number>;

export const RACE_RUNS = STATION_IDS.length;

export function partsOf(secOf: (part: TimedPart) => number): RaceParts {
  const parts: Partial<RaceParts> = {};
  for (const part of TIMED_PARTS) parts[part] = secOf(part);
  return parts as RaceParts;
}

export const finishOf = (parts: RaceParts): number => sumOf(Object.values(parts));

export function scaledTo(parts: RaceParts, finishSec: number): RaceParts {
  const scale = finishSec / finishOf(parts);
  return partsOf((part) => parts[part] * scale);
}

/** The source has no relay and no mixed singles: relay takes Open, and mixed the mean of both sexes. */
function tablesFor(raceCategory: RaceCategory, sex: TeamSex): (readonly FinishBand[])[] {
  if (raceCategory === 'doubles')
    return [{ women: DOUBLES_WOMEN, men: DOUBLES_MEN, mixed: DOUBLES_MIXED }[sex]];
  const [women, men] = raceCategory === 'pro' ? [PRO_WOMEN, PRO_MEN] : [OPEN_WOMEN, OPEN_MEN];
  return { women: [women], men: [men], mixed: [women, men] }[sex];
}

/** The parts of a band, which miss its total by up to 5%, as shares of their own sum. */
function sharesOf(band: FinishBand): RaceParts {
  const run = sumOf(band.slice(1, 1 + RACE_RUNS));
  const secOf = (part: TimedPart): number => band[RACE_RUNS + TIMED_PARTS.indexOf(part)] ?? 0;
  return scaledTo(
    partsOf((part) => (part === 'run' ? run : secOf(part))),
    1,
  );
}

/** Between two bands the shares are interpolated; beyond the table, the end band's hold. */
function sharesAt(table: readonly FinishBand[], finishSec: number): RaceParts {
  const bandSec = (band: FinishBand): number => band[0] ?? 0;
  const slower = table.find((band) => bandSec(band) >= finishSec) ?? table.at(-1) ?? [];
  const faster = table[table.indexOf(slower) - 1];
  if (!faster || finishSec >= bandSec(slower)) return sharesOf(slower);
  const step = (finishSec - bandSec(faster)) / (bandSec(slower) - bandSec(faster));
  const [from, to] = [sharesOf(faster), sharesOf(slower)];
  return partsOf((part) => from[part] + step * (to[part] - from[part]));
}

/** How the field spends a race of this finish time, in unrounded seconds that sum to it. */
export function fieldParts({ raceCategory, sex }: RaceField, finishSec: number): RaceParts {
  const tables = tablesFor(raceCategory, sex).map((table) => sharesAt(table, finishSec));
  return scaledTo(
    partsOf((part) => sumOf(tables.map((shares) => shares[part]))),
    finishSec,
  );
}

/** The shares shift little with the finish time, so a few passes from any start settle it. */
const FIRST_GUESS_SEC = 90 * 60;
const PASSES = 4;

/** The race of those finishers who take as long as this over the parts that are given. */
export function fieldPartsLike(field: RaceField, known: Partial<RaceParts>): RaceParts {
  const given = TIMED_PARTS.filter((part) => known[part] !== undefined);
  const secOver = (parts: Partial<RaceParts>): number => sumOf(given.map((id) => parts[id] ?? 0));
  let parts = fieldParts(field, FIRST_GUESS_SEC);
  for (let pass = 0; pass < PASSES; pass += 1)
    parts = fieldParts(field, (finishOf(parts) * secOver(known)) / secOver(parts));
  return parts;
}
