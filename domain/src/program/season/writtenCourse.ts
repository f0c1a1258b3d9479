import { STATION_STANDARDS } from '../../catalog/raceStandards';
import { type Division, type PlanWeek } from '../../model/plan';
import { type ProgramTemplate, type TemplateSession } from '../../model/program';
import { type SessionKind } from '../../model/vocabulary';
import { type BlockSpec, type ItemSpec, type WorkoutSpec } from '../../model/workoutSpec';
import { itemsOf } from '../../workout/items';
import { isEasyKind, MODERATE_RPE, tiresLegs } from '../coachingLimits';
import { isStation, station, withItems } from '../notation';
import { lastWeekOf } from '../planDates';
import { relayLegsOf, simulationSpec } from '../raceWork';
import { easyRunSlot } from '../threads/easySessions';
import { LIGHTER_AIM, BASE_AIM } from '../threads/outline';
import { runWalkAfter, startingVolume } from '../threads/runningVolume';
import { type Day, daysOfWeek } from '../seasonDays';
import { type Course, type SimulationWish, type Slot } from '../course';
import { type SeasonRequest } from '../seasonTypes';

// A program without threads: its sessions are taken as they are written, week by week.

/** Each written station gives way to a leg, at the same share of its race work and load. */
function withLegs(block: BlockSpec, division: Division): BlockSpec {
  const written = [...new Set(block.items.map(({ exerciseId }) => exerciseId).filter(isStation))];
  const items = block.items.map((item) => {
    const { exerciseId, reps, distanceM, ...detail } = item;
    if (!isStation(exerciseId)) return item;
    const leg = relayLegsOf(division)[written.indexOf(exerciseId)] ?? exerciseId;
    const work = reps ?? distanceM;
    return work
      ? station(leg, work / STATION_STANDARDS[exerciseId].amount, detail)
      : { ...item, exerciseId: leg };
  });
  return { ...block, items };
}

function specFor(
  { workoutSpec, aloneSpec, legBlock }: TemplateSession,
  division: Division,
): WorkoutSpec {
  const spec = (division.trainsAlone && aloneSpec) || workoutSpec;
  const blocks = spec.blocks.map((block, index) =>
    index === legBlock ? withLegs(block, division) : block,
  );
  return { ...spec, blocks };
}

/** Weeks in front of the program, counted back from its first so that the lighter ones keep their rhythm. */
function baseSessionsOf(
  { baseSessions, sessions }: ProgramTemplate,
  weeksBefore: number,
): TemplateSession[] {
  const pool = baseSessions?.length
    ? baseSessions
    : sessions.filter(({ phase, week }) => phase === 'base' || week === 1);
  const length = Math.max(...pool.map(({ week }) => week));
  const own = length - ((weeksBefore - 1) % length);
  return pool.filter(({ week, workoutSpec }) => week === own && workoutSpec.kind !== 'simulation');
}

/** The program ends on the race. Without one it runs from its first week, and leaves out its taper. */
function programWeekOf(week: number, request: SeasonRequest): number {
  const { template, hasRace } = request;
  if (hasRace) return week + template.weeks - lastWeekOf(request);
  const loading = template.sessions.filter(({ phase }) => phase !== 'taper');
  return 1 + ((week - 1) % Math.max(1, ...loading.map((session) => session.week)));
}

function sessionsIn(week: number, request: SeasonRequest): TemplateSession[] {
  const own = programWeekOf(week, request);
  return own < 1
    ? baseSessionsOf(request.template, 1 - own)
    : request.template.sessions.filter((session) => session.week === own);
}

export function writtenSimulations(days: readonly Day[], request: SeasonRequest): SimulationWish[] {
  return Array.from({ length: lastWeekOf(request) }, (_, index) => index + 1).flatMap((week) =>
    sessionsIn(week, request)
      .map((session) => specFor(session, request.division))
      .filter(({ kind }) => kind === 'simulation')
      .map((spec) => ({
        days: () => daysOfWeek(days, week).reverse(),
        spec: (raceShare: number) =>
          (spec.raceShare ?? 0) <= raceShare
            ? spec
            : simulationSpec({ raceShare, raceLoadShare: 0.9 }, request.division),
      })),
  );
}

/** What a shorter week keeps first. */
const KINDS_BY_WORTH: readonly SessionKind[] = [
  'station_run',
  'benchmark',
  'strength',
  'sled',
  'endurance',
  'run_intervals',
  'functional',
  'recovery',
];

const KEY_MIN = 25;

function effortsOf({ kind, hard, blocks }: WorkoutSpec): Slot['efforts'] {
  if (!hard && isEasyKind({ kind })) return ['easy'];
  const items = itemsOf(blocks);
  const isModerate = ({ exerciseId, rpe = Infinity }: ItemSpec): boolean =>
    rpe <= MODERATE_RPE && exerciseId !== 'run';
  if (!hard && items.every(isModerate)) return ['moderate'];
  return kind === 'benchmark' || kind === 'run_intervals' ? ['hard'] : ['hard', 'moderate'];
}

const withEasyRuns = (spec: WorkoutSpec): WorkoutSpec =>
  withItems(spec, (item) =>
    item.exerciseId === 'run' ? { ...item, paceZone: 'easy', rpe: undefined } : item,
  );

function slotOf(session: TemplateSession, { division }: SeasonRequest): Slot {
  const spec = specFor(session, division);
  const { kind, purpose, long } = spec;
  const efforts = effortsOf(spec);
  return {
    thread: `day-${session.day}`,
    efforts,
    needs: itemsOf(spec.blocks).map(({ exerciseId }) => exerciseId),
    wishMin: long ? 120 : 45,
    keyMin: kind === 'benchmark' || kind === 'station_run' ? KEY_MIN : undefined,
    isLongRun: long,
    isEndurance: kind === 'endurance',
    tiresLegs: long || tiresLegs(spec),
    why: purpose,
    spec: ({ effort }) => (effort === efforts[0] ? spec : withEasyRuns(spec)),
  };
}

function outlineOf(week: number, request: SeasonRequest): PlanWeek {
  const own = programWeekOf(week, request);
  const sessions = sessionsIn(week, request);
  const lighter = week > 1 && sessions.some((session) => session.lighter);
  if (own < 1) return { week, phase: 'base', lighter, aim: lighter ? LIGHTER_AIM : BASE_AIM };
  return {
    week,
    phase: sessions[0]?.phase ?? 'base',
    lighter,
    aim: request.template.weekAims?.[own - 1] ?? '',
  };
}

const EASY_RUN_MIN = 30;

export function writtenCourse(request: SeasonRequest): Course {
  const { longestRunMin } = startingVolume(request);
  const easy = (thread: string, week: number): Slot =>
    easyRunSlot(thread, { runMin: EASY_RUN_MIN, runWalk: runWalkAfter(week - 1, longestRunMin) });
  const worthOf = ({ workoutSpec }: TemplateSession): number =>
    KINDS_BY_WORTH.indexOf(workoutSpec.kind) - (workoutSpec.long ? 0.5 : 0);
  return {
    weeks: Array.from({ length: lastWeekOf(request) }, (_, index) => outlineOf(index + 1, request)),
    slotsOf: ({ week, freeCount }) => {
      const written = sessionsIn(week, request)
        .filter(({ workoutSpec }) => workoutSpec.kind !== 'simulation')
        .sort((a, b) => worthOf(a) - worthOf(b))
        .map((session) => slotOf(session, request));
      const extra = Array.from({ length: freeCount }, (_, index) =>
        easy(`easy-${index + 1}`, week),
      );
      return [...written, ...extra].slice(0, freeCount);
    },
    easySlot: ({ week }) => easy('easy', week),
    takesStepsAfter: () => false,
  };
}
