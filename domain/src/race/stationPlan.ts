import { unbrokenWallBalls } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { STATION_STANDARDS } from '../catalog/raceStandards';
import { sumOf } from '../model/arithmetic';
import { MAX_STATION_SETS } from '../model/limits';
import { type Division } from '../model/plan';
import { type Level, type StationId } from '../model/vocabulary';
import { plainDigits } from '../text/numbers';
import { clockText } from '../text/time';
import { countOf } from '../text/words';
import { ownShareOf, partsToday } from './today';

export const RACE_SLED_LANE_M = 12.5;

/** Partners hand over at these amounts. */
export const TURN_STEP: Record<StationId, number> = {
  ski: 50,
  sled_push: RACE_SLED_LANE_M,
  sled_pull: RACE_SLED_LANE_M,
  burpee_broad_jump: 5,
  row: 50,
  farmers_carry: 25,
  sandbag_lunge: 5,
  wall_ball: 5,
};

/** Metres between short rests. */
const STRETCH_M: Partial<Record<StationId, Record<Level, number>>> = {
  farmers_carry: { beginner: 50, intermediate: 100, advanced: 200 },
  sandbag_lunge: { beginner: 25, intermediate: 25, advanced: 50 },
};

/** After seven stations, the first set and the later ones are these shares of a fresh best. */
const WALL_BALL_SET = { first: 0.625, later: 0.5 };

export interface StationPlan {
  /** 1 outside doubles. */
  ownShare: number;
  /** This athlete's metres or reps. */
  amount: number;
  /** The amounts between rests, which sum to `amount`. */
  sets: number[];
  text: string;
  /** It has a share or sets that the athlete may choose. */
  canChange: boolean;
}

export const takesRests = (station: StationId): boolean =>
  station === 'wall_ball' || station in STRETCH_M;

/** Reads "25-20-20" with any marks between the figures. */
export const readSets = (text: string): number[] =>
  (plainDigits(text).match(/\d+/g) ?? []).map(Number).filter(Boolean);

export function setsProblem(
  station: StationId,
  sets: readonly number[],
  amount: number,
  trainee: Trainee,
): string | undefined {
  if (sets.length === 0) return undefined;
  if (sumOf(sets) !== amount)
    return `These add up to ${sumOf(sets)}, and you have ${amount} to do.`;
  if (sets.length > MAX_STATION_SETS) return `Use at most ${MAX_STATION_SETS} sets.`;
  const best = unbrokenWallBalls(trainee);
  return station === 'wall_ball' && Math.max(...sets) > best
    ? `Your best unbroken set is ${best}. Raise it, or use smaller sets.`
    : undefined;
}

function inSets(amount: number, first: number, later: number): number[] {
  const sets: number[] = [];
  for (let left = amount; left > 0; left -= sets.at(-1) ?? left)
    sets.push(Math.min(left, sets.length === 0 ? first : later));
  return sets;
}

/** A set is easy to count in fives, once it is large enough. */
const countable = (reps: number): number =>
  reps >= 10 ? 5 * Math.floor(reps / 5) : Math.max(1, Math.round(reps));

/** The sets that suit the athlete, for any amount of a station: a rehearsal may be part of the race's. */
export function usualSets(station: StationId, amount: number, trainee: Trainee): number[] {
  if (station === 'wall_ball') {
    const best = unbrokenWallBalls(trainee);
    const { first, later } = WALL_BALL_SET;
    return inSets(amount, countable(best * first), countable(best * later));
  }
  const isSled = station === 'sled_push' || station === 'sled_pull';
  const stretchM = isSled ? RACE_SLED_LANE_M : (STRETCH_M[station]?.[trainee.level] ?? amount);
  return inSets(amount, stretchM, stretchM);
}

function howText(station: StationId, sets: readonly number[], secPerUnit: number): string {
  const list = sets.join('-');
  switch (station) {
    case 'ski':
    case 'row':
      return `Hold ${clockText(500 * secPerUnit)} per 500 m.`;
    case 'sled_push':
    case 'sled_pull':
      return `${countOf(sumOf(sets) / RACE_SLED_LANE_M, 'length')} at ${Math.round(RACE_SLED_LANE_M * secPerUnit)} s each, the turn included.`;
    case 'burpee_broad_jump':
      return `${clockText(20 * secPerUnit)} for each 20 m. Step up, and keep moving.`;
    case 'farmers_carry':
      return sets.length > 1 ? `${list} m. Set down for three breaths between.` : 'No set-downs.';
    case 'sandbag_lunge':
      return sets.length > 1 ? `${list} m. Stand for three breaths between, bag on.` : 'No stops.';
    case 'wall_ball': {
      const setsText =
        new Set(sets).size > 1 ? `Sets of ${list}` : `${sets.length} sets of ${sets[0]}`;
      return sets.length > 1 ? `${setsText}, with five breaths between.` : 'One set.';
    }
  }
}

/** How to do one station on race day. `workSec` is its target without the roxzone; today's time unless given. */
export function stationPlan(
  station: StationId,
  trainee: Trainee,
  division: Division,
  workSec = partsToday(trainee, division)[station],
): StationPlan {
  const { amount: whole, measure } = STATION_STANDARDS[station];
  const step = TURN_STEP[station];
  const amount = step * Math.round((ownShareOf(station, trainee, division) * whole) / step);
  const chosen = trainee.stationChoices?.find(({ id }) => id === station)?.sets ?? [];
  // Sets chosen for another share of the work, or a larger best, no longer fit.
  const fits = chosen.length > 0 && !setsProblem(station, chosen, amount, trainee);
  const sets = fits ? chosen : usualSets(station, amount, trainee);
  const unit = measure === 'reps' ? '' : ' m';
  const turn =
    amount < whole ? `You ${amount}${unit}, your partner ${whole - amount}${unit}. ` : '';
  const how = amount > 0 ? howText(station, sets, workSec / whole) : '';
  const canChange = division.raceCategory === 'doubles' || takesRests(station);
  return { ownShare: amount / whole, amount, sets, text: (turn + how).trim(), canChange };
}
