import { kitOn, kitsOf, minutesOn } from '../athlete/kits';
import { type Trainee } from '../athlete/trainee';
import { weekdayOf } from '../calendar/days';
import { clamp, sumOf } from '../model/arithmetic';
import { type Segment } from '../model/pacePlan';
import { type Division, type PlanSession } from '../model/plan';
import { type Kit } from '../model/profile';
import { type WorkoutBody } from '../model/workout';
import { type WorkoutSpec } from '../model/workoutSpec';
import { type RacePaces, racePaces, raceTargets, trainingWeeks } from '../race/forecast';
import { fitWorkout } from '../workout/fit';
import { itemsOf } from '../workout/items';
import { lastWeekOf, type PlanDates } from './planDates';

/** Places that any athlete may find themselves, whatever kits they keep. */
export const BARE_KITS: readonly Kit[] = [
  { id: 'outdoors', name: 'Outdoors', equipment: ['running_space'], weightsKg: {} },
  { id: 'no-kit', name: 'No kit', equipment: [], weightsKg: {} },
];

/** The kit a session is fitted to: the athlete's choice for it, else its day's. */
export function sessionKit(
  session: Pick<PlanSession, 'scheduledDate' | 'tweaks'>,
  trainee: Trainee,
): Kit {
  const chosenId = session.tweaks?.kitId;
  const chosen = chosenId && [...kitsOf(trainee), ...BARE_KITS].find(({ id }) => id === chosenId);
  return chosen || kitOn(trainee, session.scheduledDate);
}

export interface PlanSetting extends PlanDates {
  trainee: Trainee;
  division: Division;
}

interface RaceAims extends RacePaces {
  targets: Segment[];
  lastWeek: number;
}

// A forecast costs more than a fit, and every session of a plan asks for the same one.
const knownAims = new WeakMap<PlanSetting, RaceAims>();

function aimsOf(setting: PlanSetting): RaceAims {
  let aims = knownAims.get(setting);
  if (!aims) {
    const { trainee, division } = setting;
    const weeks = trainingWeeks(trainee, setting);
    aims = {
      ...racePaces(trainee, division, weeks),
      targets: raceTargets(trainee, division, weeks),
      lastWeek: lastWeekOf(setting),
    };
    knownAims.set(setting, aims);
  }
  return aims;
}

/** Race day's pace is reached by the biggest simulation, this many weeks before race week. */
const FULL_PACE_WEEKS_OUT = 3;

/** Race pace moves week by week from today's toward race day's. */
export function racePaceIn(week: number, setting: PlanSetting): number {
  const { todaySecPerKm, raceDaySecPerKm, lastWeek } = aimsOf(setting);
  const progress = clamp((week - 1) / Math.max(1, lastWeek - FULL_PACE_WEEKS_OUT - 1), 0, 1);
  return Math.round(todaySecPerKm + (raceDaySecPerKm - todaySecPerKm) * progress);
}

export interface FittableSession extends Pick<
  PlanSession,
  'scheduledDate' | 'week' | 'budgetMin' | 'tweaks'
> {
  spec: WorkoutSpec;
}

/** A session's workout: for its day's kit and minutes, the plan's budget and the athlete's tweaks. */
export function fitSession(session: FittableSession, setting: PlanSetting): WorkoutBody {
  const { spec, budgetMin = Infinity, tweaks } = session;
  const { trainee, division } = setting;
  if (spec.kind === 'commitment') return commitmentBody(spec, trainee);
  const dayMin = minutesOn(trainee, weekdayOf(session.scheduledDate));
  const rehearsesRace = spec.kind === 'simulation' || spec.kind === 'race';
  const body = fitWorkout(spec, {
    trainee,
    kit: sessionKit(session, trainee),
    division,
    maxMin: Math.min(budgetMin, rehearsesRace ? Infinity : dayMin),
    tweaks,
    racePaceSecPerKm: racePaceIn(session.week, setting),
    targets: rehearsesRace && !tweaks?.easier ? aimsOf(setting).targets : undefined,
  });
  if (spec.kind !== 'simulation' || body.estDurationMin <= dayMin) return body;
  const overrun = `Longer than your usual ${dayMin} min: allow about ${body.estDurationMin}.`;
  return { ...body, notices: [overrun, ...(body.notices ?? [])] };
}

/** The athlete's own class, run or game is theirs to shape, so nothing is added or replaced. */
function commitmentBody(
  { title, purpose, focus, blocks }: WorkoutSpec,
  { level }: Trainee,
): WorkoutBody {
  return {
    title,
    purpose,
    focus,
    level,
    estDurationMin: Math.round(
      sumOf(itemsOf(blocks).map(({ durationSec = 0 }) => durationSec)) / 60,
    ),
    blocks: blocks.map((block, order) => ({ ...block, order, role: 'main' })),
  };
}
