import { type Ability } from '../athlete/ability';
import { zonesOf } from '../athlete/paces';
import { type Trainee } from '../athlete/trainee';
import { daysBetween } from '../calendar/days';
import {
  fieldParts,
  finishOf,
  partsOf,
  RACE_RUNS,
  type RaceParts,
  scaledTo,
  TIMED_PARTS,
  type TimedPart,
} from '../catalog/fieldSplits';
import { clamp } from '../model/arithmetic';
import { type Segment } from '../model/pacePlan';
import { type Division } from '../model/plan';
import { type Level, type RacePart, STATION_IDS } from '../model/vocabulary';
import { relayTargets } from './relayTargets';
import { segmentsShaped } from './segments';
import { partnerOf, partsToday } from './today';

// The figures here summarise 8,434 people with two races, gathered by douxsh/hyrox-race-analysis.

/** How much of an athlete's difference from the field is still there in their next race. */
const PERSISTENCE: RaceParts = {
  run: 0.47,
  ski: 0.61,
  sled_push: 0.39,
  sled_pull: 0.47,
  burpee_broad_jump: 0.59,
  row: 0.42,
  farmers_carry: 0.51,
  sandbag_lunge: 0.45,
  wall_ball: 0.5,
  roxzone: 0.5,
};

/** Shares of the finish time gained over 12 weeks. */
const GAIN = { realistic: 0.05, stretch: 0.1 };
const EXPECTED_GAIN: Record<Level, number> = {
  beginner: 0.045,
  intermediate: 0.04,
  advanced: 0.03,
};
const GAIN_WEEKS = 12;
/** Gains slow with time, and stop growing at half a year. */
const MOST_WEEKS = 26;
const FIRST_TIMER_ALLOWANCE = 1.4;

export type Verdict = 'realistic' | 'stretch' | 'out_of_reach';

export interface Forecast {
  todaySec: number;
  raceDaySec: number;
  /** Absent without a goal. */
  verdict?: Verdict;
  /** Where the time between today and the goal, or else race day, will come from. Largest first. */
  gains: { part: TimedPart; sec: number }[];
  /** For the goal, or else for `raceDaySec`. */
  goalSegments: Segment[];
}

/** The athlete's race at another finish time: the field's there, with part of their own shape kept. */
function partsAt(today: RaceParts, division: Division, finishSec: number): RaceParts {
  const todaySec = finishOf(today);
  const [peers, aimed] = [fieldParts(division, todaySec), fieldParts(division, finishSec)];
  const ownSec = (part: TimedPart): number => ((today[part] - peers[part]) * finishSec) / todaySec;
  return scaledTo(
    partsOf((part) => aimed[part] + PERSISTENCE[part] * ownSec(part)),
    finishSec,
  );
}

function gainScale(trainee: Trainee, weeks: number): number {
  const isFirstTimer = !trainee.ability.form.lastRace;
  const time = Math.sqrt(Math.min(MOST_WEEKS, Math.max(0, weeks)) / GAIN_WEEKS);
  return time * (isFirstTimer ? FIRST_TIMER_ALLOWANCE : 1);
}

function verdictOn(gain: number, scale: number): Verdict {
  if (gain <= GAIN.realistic * scale) return 'realistic';
  return gain <= GAIN.stretch * scale ? 'stretch' : 'out_of_reach';
}

/** A partner is not training on this plan, so they are asked for only a little more than they run today. */
const PARTNER_GAIN = 0.97;
/** The stations cannot make up more than this share of themselves for slower runs. */
const MOST_MADE_UP = 0.15;

/** Doubles: runs no quicker than the partner can hold, and the difference found in the stations. */
function atPartnersPace(parts: RaceParts, partner: Trainee | undefined): RaceParts {
  const leastSec = partner ? RACE_RUNS * zonesOf(partner).race * PARTNER_GAIN : 0;
  const restSec = finishOf(parts) - parts.run;
  const slowerSec = clamp(leastSec - parts.run, 0, MOST_MADE_UP * restSec);
  return partsOf((part) =>
    part === 'run' ? parts.run + slowerSec : parts[part] * (1 - slowerSec / restSec),
  );
}

/** The 16 targets of this athlete's race at a finish time. */
export function targetsFor(trainee: Trainee, division: Division, finishSec: number): Segment[] {
  const today = partsToday(trainee, division);
  const parts = atPartnersPace(partsAt(today, division, finishSec), partnerOf(trainee, division));
  const segments = segmentsShaped(parts, finishSec);
  const legs = division.raceCategory === 'relay' && division.relayLegs;
  return legs ? relayTargets(segments, today, legs) : segments;
}

/** `weeks` is the training between what is known of the athlete and the race: see `trainingWeeks`. */
export function forecast(trainee: Trainee, division: Division, weeks: number): Forecast {
  const { goalSec } = trainee;
  const today = partsToday(trainee, division);
  const todaySec = Math.round(finishOf(today));
  const scale = gainScale(trainee, weeks);
  const raceDaySec = Math.round(todaySec * (1 - EXPECTED_GAIN[trainee.level] * scale));
  const ahead = partsAt(today, division, goalSec && goalSec < todaySec ? goalSec : raceDaySec);
  return {
    todaySec,
    raceDaySec,
    verdict: goalSec ? verdictOn(1 - goalSec / todaySec, scale) : undefined,
    gains: TIMED_PARTS.map((part) => ({ part, sec: Math.round(today[part] - ahead[part]) }))
      .filter(({ sec }) => sec > 0)
      .sort((a, b) => b.sec - a.sec),
    goalSegments: trainee.ownTargets ?? targetsFor(trainee, division, goalSec ?? raceDaySec),
  };
}

/** The whole weeks from a day on that have passed with no training. */
function idleWeeksSince(from: string, { trainedOn, asOf }: Ability): number {
  const weekOf = (day: string): number => Math.floor(daysBetween(from, day) / 7);
  const passed = Math.max(0, weekOf(asOf));
  const trained = new Set(trainedOn.filter((day) => day >= from).map(weekOf));
  return passed - [...trained].filter((week) => week < passed).length;
}

/**
 * The weeks of a plan whose effect no test has shown yet. They do not count down by the day, or the
 * forecast of an athlete who trains and only ticks would get worse. A week with no training gains nothing.
 */
export function trainingWeeks(
  trainee: Trainee,
  { startDate, raceDate }: { startDate: string; raceDate: string },
): number {
  const { speed, form } = trainee.ability;
  const measuredOn = [
    form.lastRace?.day,
    form.simulation && form.simulation.raceShare >= 0.5 ? form.simulation.day : undefined,
    speed?.change?.by === 'run' ? speed.day : undefined,
  ].reduce<string>((latest, day = '') => (day > latest ? day : latest), startDate);
  const weeks = Math.round(daysBetween(measuredOn, raceDate) / 7);
  return Math.max(0, weeks - idleWeeksSince(measuredOn, trainee.ability));
}

/**
 * The one set of 16 targets, for pacing, simulations, the race card and the debrief. They are the
 * goal's, or the forecast's when the goal is out of reach and the athlete has not split it themselves.
 */
export function raceTargets(trainee: Trainee, division: Division, weeks: number): Segment[] {
  const { verdict, raceDaySec, goalSegments } = forecast(trainee, division, weeks);
  const keepsGoal = verdict !== 'out_of_reach' || trainee.ownTargets;
  return keepsGoal ? goalSegments : targetsFor(trainee, division, raceDaySec);
}

export interface RacePaces {
  todaySecPerKm: number;
  raceDaySecPerKm: number;
}

/** Race-pace work moves from today's pace to the goal's, or to the forecast's when the goal is out of reach. */
export function racePaces(trainee: Trainee, division: Division, weeks: number): RacePaces {
  const targets = raceTargets({ ...trainee, ownTargets: undefined }, division, weeks);
  const ownLeg = STATION_IDS.indexOf(division.relayLegs?.[0] ?? 'ski');
  const todaySecPerKm = Math.round(partsToday(trainee, division).run / RACE_RUNS);
  const aimSec = targets[2 * ownLeg]?.targetSec ?? todaySecPerKm;
  return { todaySecPerKm, raceDaySecPerKm: Math.min(todaySecPerKm, aimSec) };
}

/** A station this much slower than the field's at the same finish is a weakness in its own right. */
const WEAK_STATION = 1.15;

/**
 * The parts that get a thread of their own: those the athlete named, or else the one with most to
 * gain. That is often running, which must not hide a weak station.
 */
export function weakSpots(trainee: Trainee, division: Division): RacePart[] {
  if (trainee.weakSpots?.length) return trainee.weakSpots;
  const legs = division.raceCategory === 'relay' ? division.relayLegs : undefined;
  const [largest = 'run', next] = forecast(trainee, division, GAIN_WEEKS).gains.flatMap(
    ({ part }) =>
      part === 'roxzone' || (legs && part !== 'run' && !legs.includes(part)) ? [] : part,
  );
  if (largest !== 'run' || !next) return [largest];
  const today = partsToday(trainee, division);
  const isWeak = today[next] >= WEAK_STATION * fieldParts(division, finishOf(today))[next];
  return isWeak ? [largest, next] : [largest];
}
