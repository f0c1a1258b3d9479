import type { Trainee } from '../../athlete/trainee';
import { daysBetween } from '../../calendar/days';
import type { Origin } from '../../model/origin';
import type { Plan, PlanEnrollment, PlanSession } from '../../model/plan';
import type { Block, Workout, WorkoutBody } from '../../model/workout';
import type { WorkoutSpec } from '../../model/workoutSpec';
import { mainBlocksOf } from '../../workout/items';
import { isHandEdited, sessionBody } from '../personalise';
import { isOpen } from '../sessionStatus';
import { inCalendarOrder } from '../weeks';

/** The plan being laid out, and who it is for. */
export interface Context {
  enrollment: PlanEnrollment;
  trainee: Trainee;
  /** Sessions before this day are history. */
  today: string;
}

/** Shorter than this, there is no session left to do. */
const LEAST_BUDGET_MIN = 5;

/** A session while its plan is laid out. Its workout is fitted when asked for, and again after a change. */
export class Draft {
  readonly daysOut: number;

  constructor(
    public session: PlanSession,
    private readonly context: Context,
    private fitted?: WorkoutBody,
  ) {
    this.daysOut = daysBetween(session.scheduledDate, context.enrollment.raceDate);
  }

  /** Training that is part of the athlete's load. */
  get counts(): boolean {
    return this.session.status !== 'skipped' && this.session.kind !== 'race';
  }

  /** Its intent, if the scheduler may still change it: not history, and not the athlete's own edit. */
  get openSpec(): WorkoutSpec | undefined {
    const { session } = this;
    const isFree =
      isOpen(session) && session.scheduledDate >= this.context.today && !isHandEdited(session);
    return isFree && this.counts ? session.spec : undefined;
  }

  get body(): WorkoutBody {
    this.fitted ??= sessionBody(this.session, this.context.enrollment, this.context.trainee);
    return this.fitted;
  }

  get main(): Block[] {
    return mainBlocksOf(this.body);
  }

  get minutes(): number {
    return this.body.estDurationMin;
  }

  change(fields: Partial<PlanSession>): void {
    this.session = Object.assign({}, this.session, fields);
    this.fitted = undefined;
  }

  rewrite(spec: WorkoutSpec): void {
    this.change(specFields(spec));
  }

  /** Gives a way to put the session back as it is now. */
  remember(): () => void {
    const { session, fitted } = this;
    return () => {
      this.session = session;
      this.fitted = fitted;
    };
  }

  limitTo(maxMin: number): void {
    const budgetMin = Math.max(LEAST_BUDGET_MIN, maxMin);
    if (this.openSpec && this.minutes > budgetMin) this.change({ budgetMin });
  }
}

export function specFields(
  spec: WorkoutSpec,
): Pick<PlanSession, 'spec' | 'kind' | 'hard' | 'raceShare'> {
  return { spec, kind: spec.kind, hard: spec.hard, raceShare: spec.raceShare };
}

export const minutesOf = (drafts: readonly Draft[]): number =>
  drafts.reduce((total, draft) => total + draft.minutes, 0);

export const counted = (drafts: readonly Draft[]): Draft[] => drafts.filter(({ counts }) => counts);

/** Keeps a change to these drafts only if it says that it worked. */
export function attempt(drafts: readonly Draft[], change: () => boolean): boolean {
  const undos = drafts.map((draft) => draft.remember());
  const worked = change();
  if (!worked) for (const undo of undos) undo();
  return worked;
}

/** Makes a change with the athlete's one-tap changes set aside, so that undoing one later gives the planned length. */
export function beneathTweaks(drafts: readonly Draft[], change: () => void): void {
  const tweaked = drafts
    .filter(({ openSpec, session }) => openSpec && session.tweaks)
    .map((draft) => ({ draft, tweaks: draft.session.tweaks }));
  for (const { draft } of tweaked) draft.change({ tweaks: undefined });
  change();
  for (const { draft, tweaks } of tweaked) draft.change({ tweaks });
}

export function draftsOf(
  sessions: readonly PlanSession[],
  workouts: Plan['workouts'],
  context: Context,
): Draft[] {
  return sessions.map((session) => new Draft(session, context, workouts[session.workoutId]));
}

/** Turns drafts into records. A workout that was not fitted again stays the record it was. */
export function planOf(
  drafts: readonly Draft[],
  enrollment: PlanEnrollment,
  before: Plan['workouts'],
  origin: Origin,
): Plan {
  const workouts: Record<string, Workout> = {};
  for (const { session, body } of drafts) {
    const { workoutId: id, plannedWorkoutId } = session;
    const stored = before[id];
    workouts[id] =
      stored === body
        ? stored
        : {
            id,
            ownerId: origin.userId,
            source: 'plan',
            updatedAt: origin.now,
            deleted: false,
            ...body,
          };
    const setAside = plannedWorkoutId && before[plannedWorkoutId];
    if (setAside) workouts[setAside.id] = setAside;
  }
  return {
    enrollment,
    sessions: inCalendarOrder(
      enrollment,
      drafts.map(({ session }) => session),
    ),
    workouts,
  };
}
