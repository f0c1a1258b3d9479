import type { Origin } from '../../model/origin';
import type { Plan, PlanSession } from '../../model/plan';
import type { ProgramTemplate } from '../../model/program';
import type { Phase } from '../../model/vocabulary';
import type { WorkoutSpec } from '../../model/workoutSpec';
import { lastWeekOf, weekOn } from '../weeks';
import { adjust } from './adjustments';
import { holdToBudgets } from './budgets';
import { courseOf } from './course';
import { raceSpec } from './division';
import { type Context, Draft, draftsOf, planOf, specFields } from './draft';
import { easeBack, easeIn, skipTimeOff } from './easing';
import { noticesOf } from './notices';
import { placeSessions } from './place';
import { safeguard } from './safeguards';
import { coverStations } from './stationCover';
import { outlineOf, stretchAt, stretchesOf } from './stretches';
import { trainingDaysOf } from './trainingDays';

/** What a rebuild carries over from the plan before it. */
export interface Carried {
  kept: readonly PlanSession[];
  /** The sessions being replaced, whose one-tap changes pass to a successor of the same day and family. */
  replaced: readonly PlanSession[];
  workouts: Plan['workouts'];
}

/** Ids come from the date, so that two devices that rebuild the same plan offline write the same records. */
function newSession(
  date: string,
  spec: WorkoutSpec,
  phase: Phase,
  { enrollment }: Context,
  origin: Origin,
): PlanSession {
  const id = `${enrollment.id}-${spec.kind === 'race' ? 'race' : date}`;
  return {
    id,
    updatedAt: origin.now,
    deleted: false,
    enrollmentId: enrollment.id,
    week: weekOn(enrollment, date),
    day: 1,
    dayOffset: 0,
    scheduledDate: date,
    plannedDate: date,
    workoutId: `${id}-workout`,
    status: 'upcoming',
    phase,
    ...specFields(spec),
  };
}

function inheritTweaks(drafts: readonly Draft[], replaced: readonly PlanSession[]): void {
  for (const { id, spec, tweaks } of replaced.filter((session) => session.tweaks)) {
    const heir = drafts.find(
      ({ session }) => session.id === id && session.spec?.family === spec?.family,
    );
    heir?.change({ tweaks });
  }
}

/** Brings the open sessions of a plan back within the rules' upper limits, after any change to it. */
export function settle(drafts: readonly Draft[], context: Context): void {
  easeBack(drafts, context);
  safeguard(drafts, context);
  holdToBudgets(drafts, context);
}

/** Lays a program on the athlete's days from `today` to the race, around what is carried over. */
export function layOut(
  template: ProgramTemplate,
  given: Context,
  carried: Carried,
  origin: Origin,
): Plan {
  const weekCount = lastWeekOf(given.enrollment);
  const days = trainingDaysOf(given);
  const course = courseOf(template, given.enrollment.division, days, weekCount);
  const stretches = stretchesOf(course.weeks, given.enrollment);
  const enrollment = { ...given.enrollment, weeks: outlineOf(stretches) };
  const context = { ...given, enrollment };
  const lighterWeeks = enrollment.weeks.filter(({ lighter }) => lighter).map(({ week }) => week);

  const kept = draftsOf(carried.kept, carried.workouts, context);
  for (const draft of kept) {
    // A plan has one taper, so when the race moves, history does not keep the old one.
    const { phase, scheduledDate } = draft.session;
    const stays = scheduledDate < context.today && phase !== 'taper';
    const now = stretchAt(stretches, draft.daysOut)?.week.phase ?? phase;
    draft.session = {
      ...draft.session,
      week: weekOn(enrollment, scheduledDate),
      phase: stays ? phase : now,
    };
  }
  const fresh = placeSessions(stretches, days, course.keyWeekday, kept, context).map(
    ({ day, spec, phase }) =>
      new Draft(newSession(day.date, spec, phase, context, origin), context),
  );
  const race = new Draft(
    newSession(enrollment.raceDate, raceSpec(enrollment.division), 'taper', context, origin),
    context,
  );
  const drafts = [...kept, ...fresh, race].sort((a, b) => b.daysOut - a.daysOut);

  skipTimeOff(fresh, context);
  if (weekCount < template.weeks) easeIn(fresh, lighterWeeks);
  safeguard(drafts, context);
  coverStations(drafts, context);
  holdToBudgets(drafts, context, lighterWeeks);
  for (const adjustment of enrollment.adjustedWeeks ?? []) adjust(drafts, adjustment, fresh);
  settle(drafts, context);
  const notices = noticesOf(course, template, drafts, context);
  inheritTweaks(fresh, carried.replaced);
  return planOf(drafts, { ...enrollment, notices }, carried.workouts, origin);
}
