import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { usualFiveKmSec, usualOneRepMaxKg } from '@hyrox/domain/athlete/levels';
import { runningOf } from '@hyrox/domain/athlete/running';
import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { seededRandom } from '@hyrox/domain/generator/random';
import { loadForReps, repsPerSide } from '@hyrox/domain/log/liftOutings';
import { FATIGUE_EXPONENT } from '@hyrox/domain/log/timedWork';
import { type Split } from '@hyrox/domain/model/log';
import { type PlanSession } from '@hyrox/domain/model/plan';
import { LEVELS, SEXES } from '@hyrox/domain/model/vocabulary';
import { tickOf } from '@hyrox/domain/plan/sessionActs';
import { openSessions } from '@hyrox/domain/plan/sessionStatus';
import { checkPlan } from '@hyrox/domain/program/checkPlan';
import {
  after,
  type LivedPlan,
  on,
  originOn,
  playSession,
  startedPlan,
} from '../../../domain/test/support/livedPlan';
import { aProfile } from '../../../domain/test/support/profile';
import { builtInPrograms } from '../../content/programs/catalogue';

const MISSED_SHARE = 0.1;
const WEEKLY_GAIN = 0.005;
/** Each set of a lift takes this many reps from the next. */
const TIRING_REPS = 0.15;
/** The player's highest key means this many or more. */
const MOST_LEFT = 4;

export interface WorkingSet {
  week: number;
  /** Whole reps that the athlete could still have done. Negative when they fell short. */
  repsInHand: number;
  /** In a lighter week, the taper or the week of the biggest simulation, which leave more in hand on purpose. */
  eased: boolean;
}

export interface SimulatedSeason {
  sets: WorkingSet[];
  /** The app's 5 km time at the end, over the true one. */
  fiveKmRatio: number;
  problems: string[];
}

function isEased({ weeks, sessions }: LivedPlan, week: number): boolean {
  const { phase, lighter } = weeks[week - 1] ?? {};
  const rehearses = sessions.some(
    (each) => each.week === week && each.kind === 'simulation' && (each.raceShare ?? 0) > 0.5,
  );
  return phase === 'taper' || !!lighter || rehearses;
}

/** A gym athlete whose true strength and speed the app is not told, through a 12-week plan. Half give a rough best set. */
export function simulatedSeason(seed: number): SimulatedSeason {
  const random = seededRandom(seed);
  const between = (least: number, most: number): number => least + random() * (most - least);
  const person = {
    level: LEVELS[seed % 3] ?? 'beginner',
    sex: SEXES[Math.floor(seed / 3) % 2] ?? 'men',
  };
  const strength = between(0.7, 1.6);
  const fiveKmSec = usualFiveKmSec(person) * between(0.85, 1.2);
  const maxima = new Map<string, number>();
  function trueMaxKg(exerciseId: string, week: number): number {
    const usualKg = usualOneRepMaxKg(exerciseOf(exerciseId), person) ?? 0;
    if (!maxima.has(exerciseId)) maxima.set(exerciseId, usualKg * strength * between(0.9, 1.1));
    return (maxima.get(exerciseId) ?? 0) * (1 + WEEKLY_GAIN * week);
  }
  const told = random() < 0.5 ? ['back_squat', 'deadlift'] : [];
  const lifts = told.map((id) => ({
    id,
    reps: 5,
    loadKg: loadForReps(trueMaxKg(id, 0), 5, 0) * between(0.93, 1.07),
  }));
  const template = builtInPrograms().find(
    ({ raceCategory, level, weeks }) =>
      raceCategory === 'open' && level === person.level && weeks === 12,
  );
  const sets: WorkingSet[] = [];

  function performed(split: Split, session: PlanSession, plan: LivedPlan): Split {
    const { exerciseId = '', loadKg, reps = 0, distanceM = 0, round } = split;
    const { week, kind } = session;
    if (kind === 'benchmark' && exerciseId === 'run' && !split.role && distanceM > 1000)
      return {
        ...split,
        byClock: undefined,
        elapsedSec: fiveKmSec * (distanceM / 5000) ** FATIGUE_EXPONENT,
      };
    if (!split.anchor || !loadKg) return split;
    const sides = reps / repsPerSide(exerciseOf(exerciseId), reps);
    const possible = 30 * (trueMaxKg(exerciseId, week) / loadKg - 1) - TIRING_REPS * (round - 1);
    const repsInHand = Math.round(possible - reps / sides);
    sets.push({ week, repsInHand, eased: isEased(plan, week) });
    const repsLeft = Math.min(MOST_LEFT, Math.max(0, repsInHand));
    return { ...split, reps: Math.max(0, reps + sides * Math.min(0, repsInHand)), repsLeft };
  }

  let plan = startedPlan(template, { profile: aProfile({ ...person, kits: [FULL_GYM], lifts }) });
  const problems = new Set<string>();
  for (let from = ''; ;) {
    const day = openSessions(plan).find(({ scheduledDate }) => scheduledDate > from)?.scheduledDate;
    if (!day || day >= plan.enrollment.raceDate) break;
    plan = on(plan, day);
    from = day;
    const session = openSessions(plan).find(({ scheduledDate }) => scheduledDate === day);
    if (!session || random() < MISSED_SHARE) continue;
    const held = plan;
    const splits = tickOf(plan, session, originOn(day)).splits.map((split) =>
      performed(split, session, held),
    );
    plan = after(plan, playSession(session.id, { splits }));
    for (const { rule, message } of checkPlan(plan, plan.inputs.trainee, template, day))
      problems.add(`${rule}: ${message}`);
  }
  return {
    sets,
    problems: [...problems],
    fiveKmRatio: runningOf(plan.inputs.trainee).fiveKmSec / fiveKmSec,
  };
}

export const isWellDosed = ({ repsInHand }: WorkingSet): boolean =>
  repsInHand >= 1 && repsInHand <= 4;

/** The sets by which the dosing is judged: those of loading weeks, from week 4. */
export const judgedSets = (seasons: readonly SimulatedSeason[]): WorkingSet[] =>
  seasons.flatMap(({ sets }) => sets.filter(({ week, eased }) => week >= 4 && !eased));
