import { type Trainee } from '../athlete/trainee';
import { type Segment } from '../model/pacePlan';
import { type Division } from '../model/plan';
import { type RacePart } from '../model/vocabulary';
import { clockText } from '../text/time';
import { forecast, raceTargets, targetsFor } from './forecast';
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
  /** Otherwise the targets are the forecast's. */
  aimsAtGoal: boolean;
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

/** The goal and a slower finish, whichever of them the targets are for, and when to switch. */
function fallbackText(
  goal: readonly Segment[],
  slower: readonly Segment[],
  aimsAtGoal: boolean,
): string {
  const [goalClock = 0, slowerClock = 0] = [goal, slower].map(
    (one) => cumulativeSec(one)[CHECK_AT],
  );
  const switchAt = clockText(HALF_MINUTE * Math.ceil((goalClock + slowerClock) / 2 / HALF_MINUTE));
  const [goalLap, slowerLap] = [goal, slower].map((one) => clockText(one[0]?.targetSec ?? 0));
  const [goalTime, slowerTime] = [goal, slower].map((one) => clockText(totalSecOf(one)));
  return aimsAtGoal
    ? `Your fallback is ${slowerTime}. If the clock is past ${switchAt} as you leave the sled pull, or the goal’s pace already hurts, switch to runs of ${slowerLap}.`
    : `Your goal of ${goalTime} is out of reach, so these targets are for your fallback of ${slowerTime}. Switch to the goal’s runs of ${goalLap} only if you leave the sled pull before ${switchAt} and feel fresh.`;
}

/** What the athlete takes to the start line. */
export function raceCard(trainee: Trainee, division: Division, weeks: number): RaceCard {
  const { goalSegments, verdict, raceDaySec } = forecast(trainee, division, weeks);
  const targets = raceTargets(trainee, division, weeks);
  const aimsAtGoal = totalSecOf(targets) === trainee.goalSec;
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
    aimsAtGoal,
    roxzoneSec: roxzoneSecIn(targets),
    rows,
    fallback:
      isUnlikely && raceDaySec - totalSecOf(goalSegments) >= LEAST_FALLBACK_SEC
        ? fallbackText(goalSegments, targetsFor(trainee, division, raceDaySec), aimsAtGoal)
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
