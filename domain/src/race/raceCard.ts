import { type Trainee } from '../athlete/trainee';
import { type Segment } from '../model/pacePlan';
import { type Division } from '../model/plan';
import { type RacePart } from '../model/vocabulary';
import { clockText } from '../text/time';
import { forecast, targetsFor } from './forecast';
import { cumulativeSec, RACE_ORDER, roxzoneSecIn, totalSecOf, workSecOf } from './segments';
import { type StationPlan, stationPlan } from './stationPlan';

export interface RaceCardRow {
  label: string;
  part: RacePart;
  /** Without the roxzone. */
  workSec: number;
  /** The race clock at its end, roxzone included. */
  clockSec: number;
  plan?: StationPlan;
  /** A relay leg that a teammate takes. */
  isTeammates: boolean;
}

export interface RaceCard {
  totalSec: number;
  roxzoneSec: number;
  rows: RaceCardRow[];
  /** A slower finish to race for, and when to switch to it. */
  fallback?: string;
}

/** By the end of the sled pull, the day's form shows and most of the race can still be saved. */
const CHECK_AT = RACE_ORDER.indexOf('sled_pull');
const HALF_MINUTE = 30;
/** A nearer fallback would be run at the goal's own pace. */
const LEAST_FALLBACK_SEC = 90;

function fallbackText(goal: readonly Segment[], slower: readonly Segment[]): string {
  const [goalClock = 0, slowerClock = 0] = [goal, slower].map(
    (one) => cumulativeSec(one)[CHECK_AT],
  );
  const switchSec = HALF_MINUTE * Math.ceil((goalClock + slowerClock) / 2 / HALF_MINUTE);
  const lap = clockText(slower[0]?.targetSec ?? 0);
  return `Your fallback is ${clockText(totalSecOf(slower))}. If the clock is past ${clockText(switchSec)} as you leave the sled pull, or the goal’s pace already hurts, switch to runs of ${lap}.`;
}

/** What the athlete takes to the start line. */
export function raceCard(trainee: Trainee, division: Division, weeks: number): RaceCard {
  const { goalSegments: targets, verdict, raceDaySec } = forecast(trainee, division, weeks);
  const clock = cumulativeSec(targets);
  const legs = division.raceCategory === 'relay' ? division.relayLegs : undefined;
  const rows = RACE_ORDER.flatMap((part, at): RaceCardRow[] => {
    const target = targets[at];
    if (!target) return [];
    const station = RACE_ORDER[at % 2 === 0 ? at + 1 : at];
    const isTeammates = !!legs && !legs.some((leg) => leg === station);
    const workSec = workSecOf(target);
    const plan =
      part === 'run' || isTeammates ? undefined : stationPlan(part, trainee, division, workSec);
    return [{ label: target.label, part, workSec, clockSec: clock[at] ?? 0, plan, isTeammates }];
  });
  const { simulation } = trainee.ability.form;
  const isUnlikely = verdict === 'out_of_reach' || (verdict === 'stretch' && !!simulation);
  return {
    totalSec: totalSecOf(targets),
    roxzoneSec: roxzoneSecIn(targets),
    rows,
    fallback:
      isUnlikely && raceDaySec - totalSecOf(targets) >= LEAST_FALLBACK_SEC
        ? fallbackText(targets, targetsFor(trainee, division, raceDaySec))
        : undefined,
  };
}

export const roxzoneText = (roxzoneSec: number): string =>
  `The clock includes ${clockText(roxzoneSec)} of roxzone, the way between track and stations.`;

export function raceCardText(title: string, card: RaceCard): string {
  const lines = card.rows.map(({ label, workSec, clockSec, plan }) =>
    `${label} ${clockText(workSec)} (clock ${clockText(clockSec)}) ${plan?.text ?? ''}`.trim(),
  );
  return [
    `${title}: ${clockText(card.totalSec)}`,
    ...lines,
    roxzoneText(card.roxzoneSec),
    card.fallback,
  ]
    .filter(Boolean)
    .join('\n');
}
