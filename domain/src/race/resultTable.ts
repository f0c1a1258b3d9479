import { STATION_IDS, type StationId } from '../model/vocabulary';
import { parseClock } from '../text/time';
import { NO_SPLITS, type RaceResult } from './result';

const STATION_NAMES: Record<StationId, RegExp> = {
  ski: /ski/,
  sled_push: /push/,
  sled_pull: /pull/,
  burpee_broad_jump: /burpee|bbj/,
  row: /\brow/,
  farmers_carry: /farmer|carry/,
  sandbag_lunge: /lunge|sandbag/,
  wall_ball: /wall/,
};

/** Rows of a results page that name a segment and are not its time, such as "Sled Push In" and "Best Run Lap". */
const NOT_A_SPLIT = /penalt|bonus|rox|best|aver|\b(in|out)\b|run(ning)?\s*total|total\s*run/;
const FINISH = /overall|total|finish/;
const RUN = /(?:run(?:ning)?|lauf)\s*([1-8])\b/;

const TIME = /(\d{1,2}(?::\d\d){1,2})/;

/** A time's label is the last line with words before it: the cells between may be lines of their own. */
const labelIn = (before: string): string =>
  before
    .split('\n')
    .filter((line) => /[a-z]/.test(line))
    .at(-1) ?? '';

function indexOfSplit(label: string): number {
  const lap = RUN.exec(label)?.[1];
  if (lap) return 2 * (Number(lap) - 1);
  const leg = STATION_IDS.findIndex((station) => STATION_NAMES[station].test(label));
  return leg < 0 ? -1 : 2 * leg + 1;
}

/** Reads the table of a results page, pasted as text. Undefined when it holds no time that is known. */
export function readResultTable(text: string): Partial<RaceResult> | undefined {
  const splitsSec: RaceResult['splitsSec'] = [...NO_SPLITS];
  let finishSec: number | undefined;
  const pieces = text.normalize('NFKC').toLowerCase().split(TIME);
  for (let at = 1; at < pieces.length; at += 2) {
    const [label, sec] = [labelIn(pieces[at - 1] ?? ''), parseClock(pieces[at] ?? '')];
    if (!sec || NOT_A_SPLIT.test(label)) continue;
    const index = indexOfSplit(label);
    if (index >= 0) splitsSec[index] ??= sec;
    else if (FINISH.test(label)) finishSec ??= sec;
  }
  return finishSec || splitsSec.some(Boolean) ? { finishSec, splitsSec } : undefined;
}
