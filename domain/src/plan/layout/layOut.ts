import { daysBetween } from '../../calendar/days';
import type { Origin } from '../../model/origin';
import type { Plan, PlanSession } from '../../model/plan';
import type { ProgramTemplate } from '../../model/program';
import type { Phase } from '../../model/vocabulary';
import type { WorkoutSpec } from '../../model/workoutSpec';
import { BIGGEST_SIMULATION_DAYS, isWithin } from '../../program/coachingLimits';
import { lastWeekOf, weekOn } from '../weeks';
import { adjust } from './adjustments';
import { holdToBudgets } from './budgets';
import { type Course, courseOf } from './course';
import { raceSpec } from './division';
import { type Context, Draft, draftsOf, planOf, specFields } from './draft';
import { easeBack, easeIn, skipTimeOff } from './easing';
import { safeguardKeepingBenchmarks } from './keepBenchmarks';
import { noticesOf } from './notices';
import { placeSessions, plannedDateOf } from './place';
import { varyRepeats } from './repeats';
import { safeguard } from './safeguards';
import { coverRaceLoads, coverStations } from './stationCover';
import { outlineOf, type Stretch, stretchAt, stretchesOf } from './stretches';
import { trainingDaysOf } from './trainingDays';

/** What a rebuild carries over from the plan before it. */
interface Carried {
  kept: readonly PlanSession[];
  /** The sessions being replaced, whose one-tap changes pass to a successor of the same day and family. */
  replaced: readonly PlanSession[];
  workouts: Plan['workouts'];
}

const MAX_TURNS = 4;

const NOTHING_CARRIED: Carried = { kept: [], replaced: [], workouts: {} };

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

interface Arrangement {
  course: Course;
  context: Context;
  /** Every session in date order, the race last. */
  drafts: Draft[];
  fresh: Draft[];
}

/** A plan has one taper, so when the race moves, history does not keep the old one. */
function rephase(
  draft: Draft,
  stretches: readonly Stretch[],
  { enrollment, today }: Context,
): void {
  const { phase, scheduledDate } = draft.session;
  const isHistory = scheduledDate < today && phase !== 'taper';
  const now = stretchAt(stretches, draft.daysOut)?.week.phase ?? phase;
  draft.session = {
    ...draft.session,
    week: weekOn(enrollment, scheduledDate),
    phase: isHistory ? phase : now,
  };
}

/** The week that a plan under way has given its biggest simulation, if that still suits the race date. */
function settledSimulationWeek(
  { kept, replaced }: Carried,
  { enrollment, today }: Context,
): number | undefined {
  const date = [...kept, ...replaced]
    .filter(({ kind }) => kind === 'simulation')
    .map(plannedDateOf)
    .find((day) => isWithin(daysBetween(day, enrollment.raceDate), BIGGEST_SIMULATION_DAYS));
  return date && today > enrollment.startDate ? weekOn(enrollment, date) : undefined;
}

function arrange(
  template: ProgramTemplate,
  given: Context,
  carried: Carried,
  origin: Origin,
): Arrangement {
  const { division, raceDate } = given.enrollment;
  const days = trainingDaysOf(given);
  const course = courseOf(
    template,
    division,
    days,
    lastWeekOf(given.enrollment),
    settledSimulationWeek(carried, given),
  );
  const stretches = stretchesOf(course, days, given.enrollment);
  const context = { ...given, enrollment: { ...given.enrollment, weeks: outlineOf(stretches) } };
  const draftOn = (date: string, spec: WorkoutSpec, phase: Phase): Draft =>
    new Draft(newSession(date, spec, phase, context, origin), context);

  const kept = draftsOf(carried.kept, carried.workouts, context);
  for (const draft of kept) rephase(draft, stretches, context);
  const fresh = placeSessions(stretches, days, course.keyWeekday, kept, context).map(
    ({ day, spec, phase }) => draftOn(day.date, spec, phase),
  );
  const drafts = [...kept, ...fresh, draftOn(raceDate, raceSpec(division), 'taper')].sort(
    (a, b) => b.daysOut - a.daysOut,
  );
  return { course, context, drafts, fresh };
}

/** A program on the athlete's days with nothing trimmed or softened, to show an editor what they wrote. */
export function layOutAsWritten(template: ProgramTemplate, given: Context, origin: Origin): Plan {
  const { drafts, context } = arrange(template, given, NOTHING_CARRIED, origin);
  return planOf(drafts, context.enrollment, {}, origin);
}

/** Lays a program on the athlete's days from `today` to the race, around what is carried over. */
export function layOut(
  template: ProgramTemplate,
  given: Context,
  origin: Origin,
  carried = NOTHING_CARRIED,
): Plan {
  const { course, context, drafts, fresh } = arrange(template, given, carried, origin);
  const { enrollment } = context;
  const lighterWeeks = enrollment.weeks.filter(({ lighter }) => lighter).map(({ week }) => week);

  skipTimeOff(fresh, context);
  if (enrollment.weeks.length < template.weeks) easeIn(fresh, lighterWeeks);
  safeguardKeepingBenchmarks(drafts, context);
  coverRaceLoads(drafts, context);
  coverStations(drafts, context);
  // Practice adds minutes and a budget can cut a station, so the two take turns until both hold.
  for (let turn = 1; turn <= MAX_TURNS; turn++) {
    holdToBudgets(drafts, context, lighterWeeks);
    if (turn === MAX_TURNS || !coverStations(drafts, context)) break;
  }
  varyRepeats(drafts);
  for (const adjustment of enrollment.adjustedWeeks ?? []) adjust(drafts, adjustment, fresh);
  settle(drafts, context);
  const isUnderWay = carried.kept.some(({ scheduledDate }) => scheduledDate < context.today);
  const notices = noticesOf(course, template, drafts, context, isUnderWay);
  inheritTweaks(fresh, carried.replaced);
  return planOf(drafts, { ...enrollment, notices }, carried.workouts, origin);
}
