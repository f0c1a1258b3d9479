import { daysBetween } from '../../calendar/days';
import { exerciseOf } from '../../catalog/exercises';
import { type LiftOuting, oneRepMaxOf, repsPerSide } from '../../log/liftOutings';
import { type LogSummary } from '../../log/logSummary';
import { clamp } from '../../model/arithmetic';
import { type Answers } from '../answers';
import { relatedOneRepMaxKg } from '../relatedLifts';

export interface LearnedLift {
  oneRepMaxKg: number;
  /** The athlete said or showed it. */
  known: boolean;
  /** No outing has been hard yet, so the limit is still to be found. */
  unbounded?: boolean;
  last?: LiftOuting & { day: string; note?: string };
  /** What an outing far from the estimate pointed to, until the next confirms or forgets it. */
  doubtedKg?: number;
}

/** About what a week of training adds to a lift. A set that was made as planned cannot show it. */
export const WEEKLY_STRENGTH_GAIN = 0.007;
const AFTER_A_WEEK = 1 + WEEKLY_STRENGTH_GAIN;

/** One outing raises the estimate by at most this, unless the athlete chose the heavier weight. */
const MOST_RISE = 1.1;
/** Missed reps lower it by at least the first, and missed reps twice running by the second. */
const AFTER_MISS = 0.96;
const STEP_BACK = 0.92;
/** From this many reps left, people only know that there were plenty. */
const PLENTY_LEFT = 4;
const RISE_WITH_PLENTY = 1.02;
/** People misjudge their reps left by about one, which is this much of a 1RM. */
const MISJUDGED = 1.03;
/** A set with fewer reps left than this was too near the limit. */
const FEWEST_LEFT = 2;
/** Assumed of a set in the athlete's own workout when they did not say. */
const UNSAID_LEFT = 2;
/** An outing this far from a known lift, or from a guessed one, waits for another to confirm it. */
const FAR = { known: 1.35, guessed: 2.5 };
const DOUBTED_MOVE = 1.03;

/** Strength holds for some weeks without training, and then fades. */
const FADE = { afterDays: 21, perDay: 0.002, most: 0.15 };

/** What the outing says when the athlete chose another weight than planned, in every set. */
function chosenWeightKg(nowKg: number, outing: LiftOuting): number | undefined {
  const { plannedLoadKg, leastKg, mostKg, repsLeft = FEWEST_LEFT } = outing;
  if (!plannedLoadKg) return undefined;
  if (leastKg > plannedLoadKg && repsLeft >= FEWEST_LEFT) return (nowKg * leastKg) / plannedLoadKg;
  const wasEasy = repsLeft > FEWEST_LEFT;
  return mostKg < plannedLoadKg && !wasEasy ? (nowKg * mostKg) / plannedLoadKg : undefined;
}

/** Plenty left is only a floor. A guess climbs quickly until a set gets hard. */
function withPlentyKg({ oneRepMaxKg, known, unbounded }: LearnedLift, floorKg: number): number {
  const wasMeantToBeEasy = floorKg * MISJUDGED < oneRepMaxKg;
  if (wasMeantToBeEasy && known && !unbounded) return oneRepMaxKg * AFTER_A_WEEK;
  if (!known || unbounded) return Math.max(floorKg, oneRepMaxKg * MOST_RISE);
  return Math.max(oneRepMaxKg * AFTER_A_WEEK, floorKg * RISE_WITH_PLENTY);
}

/** A guess has no weight against the athlete's word. A known lift does not fall for a set that was made with reps left. */
function judgedKg({ oneRepMaxKg, known, unbounded }: LearnedLift, setKg: number): number {
  return known && !unbounded ? Math.max(oneRepMaxKg, setKg) : setKg;
}

/** The 1RM that an outing points to, or undefined when it only agrees with the estimate. */
function shownKg(lift: LearnedLift, outing: LiftOuting): number | undefined {
  const { oneRepMaxKg: nowKg, last } = lift;
  const { loadKg, repsLeft, missedReps, plannedLoadKg } = outing;
  const reps = repsPerSide(exerciseOf(outing.exerciseId), outing.reps);
  if (missedReps > 0) {
    const failedKg = oneRepMaxOf(loadKg, reps, repsLeft);
    const wasReaching = plannedLoadKg !== undefined && loadKg > plannedLoadKg;
    if (wasReaching) return failedKg;
    return Math.min(failedKg, nowKg * (last?.missedReps ? STEP_BACK : AFTER_MISS));
  }
  const setKg = oneRepMaxOf(loadKg, reps, repsLeft ?? UNSAID_LEFT);
  const chosenKg = chosenWeightKg(nowKg, outing);
  if (repsLeft !== undefined && repsLeft < FEWEST_LEFT) return setKg;
  if (chosenKg !== undefined) return Math.max(chosenKg, setKg);
  if (repsLeft === undefined && plannedLoadKg) return nowKg * AFTER_A_WEEK;
  if (repsLeft === undefined) return setKg > nowKg ? setKg : undefined;
  const raisedKg = repsLeft >= PLENTY_LEFT ? withPlentyKg(lift, setKg) : judgedKg(lift, setKg);
  return plannedLoadKg ? Math.min(raisedKg, nowKg * MOST_RISE) : raisedKg;
}

function afterOuting(lift: LearnedLift, outing: LiftOuting): LearnedLift {
  const { oneRepMaxKg: nowKg, known, doubtedKg } = lift;
  const seenKg = shownKg(lift, outing);
  if (seenKg === undefined) return { ...lift, doubtedKg: undefined };
  const unbounded =
    (!known || lift.unbounded) &&
    !outing.missedReps &&
    (outing.repsLeft ?? PLENTY_LEFT) >= PLENTY_LEFT;
  const far = known || outing.sets < 2 ? FAR.known : FAR.guessed;
  if (seenKg < nowKg * far && seenKg > nowKg / far)
    return { oneRepMaxKg: seenKg, known: true, unbounded };
  if (doubtedKg !== undefined && doubtedKg > nowKg === seenKg > nowKg) {
    const nearerKg = seenKg > nowKg ? Math.min(seenKg, doubtedKg) : Math.max(seenKg, doubtedKg);
    return { oneRepMaxKg: nearerKg, known: true };
  }
  // Too heavy is the dangerous mistake, so a doubted fall counts for more than a doubted rise.
  const oneRepMaxKg = clamp(seenKg, nowKg * STEP_BACK, nowKg * DOUBTED_MOVE);
  return { oneRepMaxKg, known, doubtedKg: seenKg };
}

function keptShare(history: readonly LogSummary[], today: string): number {
  const idleDays = daysBetween(history.at(-1)?.localDate ?? today, today) - FADE.afterDays;
  return 1 - clamp(idleDays * FADE.perDay, 0, FADE.most);
}

/** Each lift that the athlete named or logged. `history` is oldest first. */
export function learnLifts(
  answers: Answers,
  history: readonly LogSummary[],
  today: string,
): Record<string, LearnedLift> {
  const lifts: Record<string, LearnedLift> = {};
  const answeredOn: Record<string, string | undefined> = {};
  for (const best of answers.lifts ?? []) {
    const reps = repsPerSide(exerciseOf(best.id), best.reps);
    const oneRepMaxKg = reps <= 1 ? best.loadKg : oneRepMaxOf(best.loadKg, reps);
    lifts[best.id] = { oneRepMaxKg, known: true };
    answeredOn[best.id] = best.answeredOn;
  }
  const kept = keptShare(history, today);
  const logged = new Set<string>();
  for (const { evidence, localDate: day, notes: note } of history) {
    for (const outing of evidence?.lifts ?? []) {
      const id = outing.exerciseId;
      const held = lifts[id];
      const lift = held?.known
        ? held
        : { ...held, ...relatedOneRepMaxKg(exerciseOf(id), answers, lifts), known: false };
      const { oneRepMaxKg = outing.loadKg } = lift;
      const counts = day >= (answeredOn[id] ?? '');
      const before = { ...lift, oneRepMaxKg };
      lifts[id] = {
        ...(counts ? afterOuting(before, outing) : before),
        last: { ...outing, day, note },
      };
      if (counts) logged.add(id);
    }
  }
  for (const [id, lift] of Object.entries(lifts)) if (logged.has(id)) lift.oneRepMaxKg *= kept;
  return lifts;
}
