import { kitOn, kitsOf } from '../athlete/kits';
import { type Trainee } from '../athlete/trainee';
import { type Origin, Refusal } from '../model/origin';
import { type Plan, type PlanEnrollment, type PlanSession } from '../model/plan';
import { type Kit } from '../model/profile';
import { type Workout, type WorkoutBody } from '../model/workout';
import { type WorkoutSpec } from '../model/workoutSpec';
import { fitWorkout } from '../workout/fit';
import { itemsOf } from '../workout/items';
import { HARD_RPE } from '../workout/targets';
import { goalWorkOf, withSegmentTargets, withWeakStationWork } from './goalWork';
import { mayStillBeDone, sessionOf } from './sessionStatus';

type Fittable = Pick<PlanSession, 'spec' | 'scheduledDate' | 'phase' | 'budgetMin' | 'tweaks'>;

/** The usual length plus a tenth is a ceiling, never a floor. */
const OVER_USUAL_LENGTH = 1.1;

/** The sessions that are only worth doing whole, and so may pass the usual length. */
export function mayRunLong({ long, kind }: WorkoutSpec): boolean {
  return long === true || kind === 'benchmark' || kind === 'simulation' || kind === 'race';
}

export function usualCeilingMin({ defaultDurationMin = Infinity }: Trainee): number {
  // The small addition keeps 1.1 × 50 from rounding down to 54.
  return Math.floor(defaultDurationMin * OVER_USUAL_LENGTH + 1e-9);
}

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

/** A session's workout for this athlete: its day's kit, their usual length, the plan's budget and their tweaks. */
export function sessionBody(
  session: Fittable,
  { division }: Pick<PlanEnrollment, 'division'>,
  trainee: Trainee,
): WorkoutBody {
  const { spec, budgetMin = Infinity, tweaks } = session;
  if (!spec) throw new Refusal('This session cannot be adapted. Edit it instead.');
  const goalWork = goalWorkOf(trainee, division);
  const usualMin = usualCeilingMin(trainee);
  const body = fitWorkout(withWeakStationWork(spec, session.phase, goalWork), {
    trainee,
    kit: sessionKit(session, trainee),
    division,
    maxMin: Math.min(budgetMin, mayRunLong(spec) ? Infinity : usualMin),
    tweaks,
  });
  if (body.estDurationMin > usualMin && spec.kind !== 'race')
    body.notices = [
      `Longer than your usual ${trainee.defaultDurationMin} min: allow about ${body.estDurationMin}.`,
      ...(body.notices ?? []),
    ];
  const rehearsesRace = spec.kind === 'simulation' || spec.kind === 'race';
  return rehearsesRace && !tweaks?.easier ? withSegmentTargets(body, goalWork, trainee) : body;
}

export const isHandEdited = (session: PlanSession): boolean =>
  session.plannedWorkoutId !== undefined;

function withBody(
  { id, ownerId, source, updatedAt, deleted }: Workout,
  body: WorkoutBody,
): Workout {
  const { title, purpose, notices, focus, level, estDurationMin, blocks } = body;
  return {
    id,
    ownerId,
    source,
    updatedAt,
    deleted,
    title,
    purpose,
    notices,
    focus,
    level,
    estDurationMin,
    blocks,
  };
}

/** Fits these sessions again. Hand edits are left as they are. */
export function refitSessions(
  plan: Plan,
  sessions: readonly PlanSession[],
  trainee: Trainee,
): Plan {
  const workouts = { ...plan.workouts };
  for (const session of sessions) {
    const workout = workouts[session.workoutId];
    if (workout && session.spec && !isHandEdited(session))
      workouts[workout.id] = withBody(workout, sessionBody(session, plan.enrollment, trainee));
  }
  return { ...plan, workouts };
}

/** After new paces, speeds, units or weights: fits the sessions that the athlete may still do. */
export function refitPlan(plan: Plan, trainee: Trainee, today: string): Plan {
  return refitSessions(
    plan,
    plan.sessions.filter((session) => mayStillBeDone(session, today)),
    trainee,
  );
}

export function withSession(plan: Plan, next: PlanSession): Plan {
  return {
    ...plan,
    sessions: plan.sessions.map((session) => (session.id === next.id ? next : session)),
  };
}

/** Gives a session the athlete's own workout. The first time, that is a copy, and the fitted one is kept. */
export function withOwnWorkout(
  plan: Plan,
  sessionId: string,
  body: WorkoutBody,
  origin: Origin,
): Plan {
  const session = sessionOf(plan, sessionId);
  const id = isHandEdited(session) ? session.workoutId : origin.newId();
  const record = {
    id,
    ownerId: origin.userId,
    source: 'plan',
    updatedAt: origin.now,
    deleted: false,
  } as const;
  const workouts = { ...plan.workouts, [id]: withBody({ ...body, ...record }, body) };
  const plannedWorkoutId = session.plannedWorkoutId ?? session.workoutId;
  return withSession({ ...plan, workouts }, { ...session, workoutId: id, plannedWorkoutId });
}

/**
 * Puts another workout altogether in a session's place. The session stops being what was planned, so
 * that its log is never read as a simulation or a benchmark.
 */
export function withOtherWorkout(
  plan: Plan,
  sessionId: string,
  body: WorkoutBody,
  origin: Origin,
): Plan {
  const own = withOwnWorkout(plan, sessionId, body, origin);
  return withSession(own, {
    ...sessionOf(own, sessionId),
    kind: body.focus === 'strength' ? 'strength' : 'functional',
    hard: itemsOf(body.blocks).some(({ rpe = 0 }) => rpe >= HARD_RPE),
    raceShare: undefined,
  });
}

/** Drops the athlete's own workout, and goes back to the plan's, freshly fitted. */
export function withPlannedWorkout(plan: Plan, sessionId: string, trainee: Trainee): Plan {
  const { plannedWorkoutId, ...session } = sessionOf(plan, sessionId);
  if (!plannedWorkoutId) return plan;
  const { [session.workoutId]: _own, ...workouts } = plan.workouts;
  const { kind, hard, raceShare } = session.spec ?? session;
  const restored = { ...session, workoutId: plannedWorkoutId, kind, hard, raceShare };
  return refitSessions(withSession({ ...plan, workouts }, restored), [restored], trainee);
}
