import { type PastRace } from '../athlete/learning/races';
import { type TimedPart } from '../catalog/fieldSplits';
import { isMainWork, isTimedWork, racePartOf } from '../log/splits';
import { amountOf, isPossible } from '../log/timedWork';
import { finishSecOf } from '../log/logSummary';
import { RACE_RUN_M, STATION_STANDARDS } from '../catalog/raceStandards';
import { clamp } from '../model/arithmetic';
import { type Split, type WorkoutLog } from '../model/log';
import { type Segment } from '../model/pacePlan';
import { type Division } from '../model/plan';
import { type RacePart } from '../model/vocabulary';
import { clockText } from '../text/time';
import { listOf, signedText } from '../text/words';
import { type Debrief, debrief } from './debrief';
import { FINISH_SEC } from './finishTime';
import { partLabel } from './forecastText';
import { RACE_ORDER, raceSegments, segmentLabel, totalSecOf, workSecOf } from './segments';

/** One segment of a race or simulation, for the work that was done in it. */
export interface ReviewRow {
  label: string;
  targetSec: number;
  actualSec: number;
  lastSec?: number;
}

export interface Review extends Debrief {
  rows: ReviewRow[];
}

/** A segment's time, and the share of the race's work in it that was done. */
interface Done {
  sec: number;
  share: number;
}

function doneIn(split: Split, part: RacePart): Done {
  const whole = part === 'run' ? RACE_RUN_M : STATION_STANDARDS[part].amount;
  // A shared station's Lap holds both partners' turns.
  return { sec: split.elapsedSec, share: split.inTurns ? 1 : amountOf(split, part) / whole };
}

/** A log's timed work in the race's 16 places. Runs take their places in order. */
function segmentsDone({ splits }: WorkoutLog): (Done | undefined)[] {
  const places: (Done | undefined)[] = RACE_ORDER.map(() => undefined);
  let laps = 0;
  for (const split of splits.filter(isMainWork)) {
    const part = racePartOf(split);
    if (!part || (split.standsInFor ?? part) !== part) continue;
    const at = part === 'run' ? 2 * laps++ : RACE_ORDER.indexOf(part);
    if (at < places.length && isTimedWork(split) && isPossible(split, part))
      places[at] ??= doneIn(split, part);
  }
  return places.map((done) => (done?.share ? done : undefined));
}

/** A race or simulation against its targets, and against the one before it. */
export function reviewOf(log: WorkoutLog, targets: readonly Segment[], last?: WorkoutLog): Review {
  const done = segmentsDone(log);
  const before = last ? segmentsDone(last) : [];
  const aims = targets.map((target, at) => {
    const workSec = Math.round(workSecOf(target) * (done[at]?.share ?? 1));
    return { ...target, targetSec: workSec + target.transitionSec };
  });
  const rows = aims.flatMap((aim, at): ReviewRow[] => {
    const [now, then] = [done[at], before[at]];
    if (!now) return [];
    const lastSec = then && then.share === now.share ? Math.round(then.sec) : undefined;
    return [
      {
        label: segmentLabel(at),
        targetSec: workSecOf(aim),
        actualSec: Math.round(now.sec),
        lastSec,
      },
    ];
  });
  return {
    ...debrief(
      aims,
      done.map((one) => one?.sec ?? null),
      finishSecOf(log),
    ),
    rows,
  };
}

export const gapText = (sec: number): string => signedText(sec, clockText);

export function fadeText({ faded, runFadePct }: Debrief): string {
  if (faded)
    return `Your runs faded: the late ones were ${Math.round(runFadePct)}% slower than the early ones. Start no quicker than your target next time.`;
  return 'Your runs held their pace.';
}

/** "1:40 under your goal of 1:18:00" */
function againstText(finishSec: number, otherSec: number, name: string): string {
  const gapSec = finishSec - otherSec;
  const gap =
    gapSec === 0 ? 'Level with' : `${clockText(Math.abs(gapSec))} ${gapSec < 0 ? 'under' : 'over'}`;
  return `${gap} ${name} of ${clockText(otherSec)}.`;
}

/** A race against what was aimed at, and against the athlete's earlier races in its category. */
export function raceVerdicts(log: WorkoutLog, earlier: readonly PastRace[]): string[] {
  const finishSec = finishSecOf(log);
  if (!finishSec) return [];
  const { raceCategory } = log.division ?? {};
  const alike = earlier.filter(
    ({ field }) => (field?.raceCategory ?? raceCategory) === raceCategory,
  );
  const timesSec = alike.map((race) => race.finishSec);
  const [bestSec, lastSec] = [Math.min(...timesSec), timesSec.at(-1)];
  const isBest = finishSec < bestSec;
  const best = isBest ? 'your old best' : 'your best';
  return [
    log.targets ? [againstText(finishSec, totalSecOf(log.targets), 'your target')] : [],
    lastSec ? [`${isBest ? 'A personal best: ' : ''}${againstText(finishSec, bestSec, best)}`] : [],
    lastSec && lastSec !== bestSec ? [againstText(finishSec, lastSec, 'your last race')] : [],
  ].flat();
}

/** The targets that a log was run against. One that had none is held against finishers of its own time. */
export function targetsOf(log: WorkoutLog, division: Division): Segment[] {
  if (log.targets?.length === RACE_ORDER.length) return log.targets;
  const wholeSec = finishSecOf(log) ?? log.activeSec / (log.raceShare || 1);
  const finishSec = clamp(Math.round(wholeSec), FINISH_SEC.min, FINISH_SEC.max);
  const { raceCategory, sex } = log.division ?? division;
  return raceSegments(raceCategory, sex, finishSec);
}

/** What the plan does now, given the parts that have a thread of their own. */
export function answerText(weak: readonly TimedPart[], hasPlan: boolean, named: boolean): string {
  const parts = listOf(
    weak.map((part) => partLabel(part).toLowerCase().replace('skierg', 'SkiErg')),
  );
  const plan = hasPlan ? 'Your plan gives' : 'Your next plan will give';
  return `${plan} extra work to ${parts}, ${named ? 'as you chose' : 'where you have most to gain'}.`;
}
