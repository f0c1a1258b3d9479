import { type RaceCategory, STATION_IDS, type TeamSex } from '../model/vocabulary';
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

/** A race as a results page gives it: 16 segments in race order, and the roxzone apart. */
export interface RaceSplits {
  splitsSec: number[];
  roxzoneSec: number;
}

export const sumOf = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** The source has no relay and no mixed singles: relay takes Open, and mixed the mean of both sexes. */
function tablesFor(raceCategory: RaceCategory, sex: TeamSex): (readonly FinishBand[])[] {
  if (raceCategory === 'doubles')
    return [{ women: DOUBLES_WOMEN, men: DOUBLES_MEN, mixed: DOUBLES_MIXED }[sex]];
  const [women, men] = raceCategory === 'pro' ? [PRO_WOMEN, PRO_MEN] : [OPEN_WOMEN, OPEN_MEN];
  return { women: [women], men: [men], mixed: [women, men] }[sex];
}

/** A band's parts miss its total by up to 5%, so they are shares of their own sum. */
function sharesOf(band: FinishBand): number[] {
  const parts = band.slice(1);
  const total = sumOf(parts);
  return parts.map((sec) => sec / total);
}

/** Between two bands the shares are interpolated; beyond the table, the end band's hold. */
function sharesAt(table: readonly FinishBand[], finishSec: number): number[] {
  const finishOf = (band: FinishBand): number => band[0] ?? 0;
  const slower = table.find((band) => finishOf(band) >= finishSec) ?? table.at(-1) ?? [];
  const faster = table[table.indexOf(slower) - 1];
  if (!faster || finishSec >= finishOf(slower)) return sharesOf(slower);
  const step = (finishSec - finishOf(faster)) / (finishOf(slower) - finishOf(faster));
  const slowerShares = sharesOf(slower);
  return sharesOf(faster).map((share, part) => share + step * ((slowerShares[part] ?? 0) - share));
}

/** How the field spends a race of this finish time, in unrounded seconds that sum to it. */
export function fieldSplits(
  raceCategory: RaceCategory,
  sex: TeamSex,
  finishSec: number,
): RaceSplits {
  const shares = tablesFor(raceCategory, sex).map((table) => sharesAt(table, finishSec));
  const partSec = (part: number): number =>
    (finishSec * sumOf(shares.map((row) => row[part] ?? 0))) / shares.length;
  const legs = STATION_IDS.length;
  return {
    splitsSec: STATION_IDS.flatMap((_, leg) => [partSec(leg), partSec(legs + leg)]),
    roxzoneSec: partSec(2 * legs),
  };
}

/** The field's race whose 16 segments take as long as these do, which adds the usual roxzone. */
export function fieldSplitsLike(
  raceCategory: RaceCategory,
  sex: TeamSex,
  splitsSec: readonly number[],
): RaceSplits {
  const workSec = sumOf(splitsSec);
  const roxzoneShare = fieldSplits(raceCategory, sex, workSec).roxzoneSec / workSec;
  return fieldSplits(raceCategory, sex, workSec / (1 - roxzoneShare));
}
