import { type PlanEnrollment, type PlanSession } from '../model/plan';
import { type ProgramTemplate } from '../model/program';
import { type Workout, type WorkoutBody } from '../model/workout';
import { type Tweaks } from '../model/workoutSpec';
import { fitSession, type PlanSetting } from '../program/fitSession';
import { layOutSeason } from '../program/season/layOutSeason';
import { type LaidSession, type Season } from '../program/seasonTypes';
import { bodyOf } from '../workout/myWorkouts';
import { type PlanInputs } from './inputs';
import { isHandEdited, isOpen } from './sessionStatus';
import { hasRoomFor, type LogsBySession, withStatus } from './storedSessions';

export interface Scheduled {
  session: PlanSession;
  /** Undefined while a stored one is on its way from another device. */
  workout: Workout | undefined;
}

export function planWorkout(id: string, body: WorkoutBody, enrollment: PlanEnrollment): Workout {
  const { userId: ownerId, updatedAt } = enrollment;
  // The spread comes last, since Node 20 is far slower to add fields after one.
  return { id, ownerId, source: 'plan', updatedAt, deleted: false, ...bodyOf(body) };
}

/** One for a whole plan, so that its forecast is worked out once. */
type Setting = PlanEnrollment & PlanSetting & { today: string };

export function settingOf(enrollment: PlanEnrollment, { trainee, today }: PlanInputs): Setting {
  return { ...enrollment, trainee, today };
}

/** A session still to do follows the athlete's kit and ability. History and hand edits stay as stored. */
export function refitted({ session, workout }: Scheduled, setting: Setting): Scheduled {
  const { spec, scheduledDate, settled, key } = session;
  const isHistory = !isOpen(session) || (scheduledDate < setting.today && (settled || !key));
  if (!spec || isHandEdited(session) || (isHistory && workout)) return { session, workout };
  const body = fitSession({ ...session, spec }, setting);
  return { session, workout: planWorkout(session.workoutId, body, setting) };
}

/** Where the athlete trains and how long they have belong to a day, not to the session. */
export function tweaksOn(day: string, { tweaks, scheduledDate }: PlanSession): Tweaks | undefined {
  return tweaks && day !== scheduledDate
    ? { ...tweaks, kitId: undefined, maxMin: undefined }
    : tweaks;
}

interface Layout {
  template: ProgramTemplate;
  enrollment: Setting;
  standing: readonly Scheduled[];
  logs: LogsBySession;
}

/** Ids come from the key, so that every device gives the same session the same id. */
function scheduled(laid: LaidSession, { enrollment, logs }: Layout, inputs: PlanInputs): Scheduled {
  const { workout, ...fields } = laid;
  const id = `${enrollment.id}-${laid.key}`;
  const row = inputs.planSession[id];
  const session = withStatus(
    {
      id,
      enrollmentId: enrollment.id,
      updatedAt: enrollment.updatedAt,
      deleted: false,
      plannedDate: laid.scheduledDate,
      workoutId: `${id}-fitted`,
      status: 'upcoming',
      tweaks: row && tweaksOn(laid.scheduledDate, row),
      ...fields,
    },
    enrollment,
    logs,
  );
  const asLaid = { session, workout: planWorkout(session.workoutId, workout, enrollment) };
  return session.tweaks ? refitted(asLaid, enrollment) : asLaid;
}

function seasonFor({ template, enrollment, standing }: Layout, inputs: PlanInputs): Season {
  const { trainee, logs, today } = inputs;
  const { startDate, settledUntil = startDate } = enrollment;
  const from = settledUntil < today ? settledUntil : today;
  return layOutSeason({
    ...enrollment,
    ...{ template, trainee, logs, today },
    from: from < startDate ? startDate : from,
    hasRace: !enrollment.noRace,
    tuneUps: enrollment.tuneUps ?? [],
    declined: (enrollment.declined ?? []).map(({ id }) => id),
    kept: standing.flatMap(({ session, workout }) =>
      workout && hasRoomFor(enrollment, session) ? { ...session, workout } : [],
    ),
  });
}

// Laying out is most of the cost of deriving, and a one-tap change or a saved workout moves no session.
const lastLaid = new WeakMap<ProgramTemplate, { sources: unknown[]; season: Season }>();

function sourcesOf({ enrollment, standing }: Layout, inputs: PlanInputs): unknown[] {
  const { planEnrollment, planSession, workout, trainee, logs, today } = inputs;
  const rows = standing.flatMap(({ session }) => [
    planSession[session.id],
    workout[session.workoutId],
  ]);
  return [planEnrollment[enrollment.id], trainee, logs, today, rows.length, ...rows];
}

/** Every session that is not stored, from the day that the athlete last acted. */
export function layOutPlan(layout: Layout, inputs: PlanInputs): Season & { laid: Scheduled[] } {
  const sources = sourcesOf(layout, inputs);
  const last = lastLaid.get(layout.template);
  const isSame = last?.sources.every((source, at) => source === sources[at]);
  const season = last && isSame ? last.season : seasonFor(layout, inputs);
  lastLaid.set(layout.template, { sources, season });
  const taken = new Set(layout.standing.map(({ session }) => session.id));
  const laid = season.sessions.map((each) => scheduled(each, layout, inputs));
  return { ...season, laid: laid.filter(({ session }) => !taken.has(session.id)) };
}
