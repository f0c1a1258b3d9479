import type { Division } from '../../model/plan';
import type { ProgramTemplate, TemplateSession } from '../../model/program';
import type { Phase } from '../../model/vocabulary';
import type { WorkoutSpec } from '../../model/workoutSpec';
import {
  BIGGEST_SIMULATION_DAYS,
  FULL_PLAN_WEEKS,
  HALF,
  isTest,
  isWithin,
} from '../../program/coachingLimits';
import { withDoses, withLoads, withRests } from '../../program/rescale';
import { kitFitScore } from '../../workout/standIns';
import { withBenchmarks } from './benchmarks';
import type { CourseWeek } from './courseWeek';
import { specFor } from './division';
import { isWeekend, type TrainingDay } from './trainingDays';

/** A program cut or lengthened to an athlete's dates. */
export interface Course {
  /** One for each plan week. The last two are placed by days to the race, not by their number. */
  weeks: CourseWeek[];
  baseWeeks: number;
  /** The program's opening weeks that there is no time for. */
  dropped: CourseWeek[];
  /** The weekday for the biggest sessions: the one with the best kit, at the weekend if it can be. */
  keyWeekday: number;
  /** The program runs a week ahead of the plan, to keep the biggest simulation 3 to 4 weeks out. */
  runsEarly: boolean;
}

const JOINING_AIM = 'Find your starting point, and settle in.';
const BASE_AIM = 'Build a base: easy distance, sound lifting and a little faster running.';
const LIGHTER_BASE_AIM = 'A lighter base week. You get fitter while you recover.';

/** Each earlier pass through the base weeks is this much smaller, so that they build. */
const BASE_PASS_STEP = 0.12;
const LEAST_BASE_SHARE = 0.6;

/** The extra week after an early simulation is a smaller version of the one that follows it. */
const AFTER_SIMULATION_SHARE = 0.85;

/** The biggest simulation belongs in the fourth week from a program's end. */
const SIMULATION_FROM_END = -4;

function weeksOf(
  sessions: readonly TemplateSession[],
  count: number,
  division: Division,
  aimOf: (index: number, lighter: boolean) => string,
): CourseWeek[] {
  let phase: Phase = 'base';
  return Array.from({ length: count }, (_, index) => {
    const own = sessions.filter(({ week }) => week === index + 1).sort((a, b) => a.day - b.day);
    const lighter = own.some((session) => session.lighter);
    phase = own[0]?.phase ?? phase;
    return {
      phase,
      lighter,
      aim: aimOf(index, lighter),
      specs: own.map((session) => specFor(session, division)),
    };
  });
}

function resized(week: CourseWeek, share: number): CourseWeek {
  const resize = (spec: WorkoutSpec): WorkoutSpec =>
    withRests(withLoads(withDoses(spec, share), share), 1 / share);
  return share === 1
    ? week
    : { ...week, specs: week.specs.filter((spec) => !isTest(spec)).map(resize) };
}

/** Counted back from the program's first week, so that the lighter ones keep their rhythm. */
function baseWeeksOf(template: ProgramTemplate, count: number, division: Division): CourseWeek[] {
  const opening = template.sessions.filter(({ phase, week }) => phase === 'base' || week === 1);
  const sessions = template.baseSessions?.length
    ? template.baseSessions
    : opening.filter(({ workoutSpec }) => !isTest(workoutSpec));
  const length = Math.max(1, ...sessions.map(({ week }) => week));
  const pool = weeksOf(sessions, length, division, (_, lighter) =>
    lighter ? LIGHTER_BASE_AIM : BASE_AIM,
  );
  return Array.from({ length: count }, (_, index) => count - 1 - index).flatMap((back, index) => {
    const place = length - 1 - (back % length);
    // A plan does not open with a rest.
    const week = pool[index === 0 && pool[place]?.lighter ? Math.max(0, place - 3) : place];
    const share = Math.max(LEAST_BASE_SHARE, 1 - BASE_PASS_STEP * Math.floor(back / length));
    return week ? resized({ ...week, phase: 'base' }, share) : [];
  });
}

/** An athlete who joins in the week of the half simulation has the benchmark to do, and a long run serves them better. */
function joinedGently(weeks: readonly CourseWeek[]): readonly CourseWeek[] {
  const [first, second] = weeks;
  const longRun = second?.specs.find(({ long }) => long);
  if (!first || !longRun || first.specs.some(({ long }) => long)) return weeks;
  if (!first.specs.some(({ raceShare }) => raceShare === HALF)) return weeks;
  const specs = first.specs.map((spec) =>
    spec.raceShare === HALF ? { ...longRun, title: 'Long run' } : spec,
  );
  return [{ ...first, specs, aim: JOINING_AIM }, ...weeks.slice(1)];
}

/**
 * The best training day 3 to 4 weeks out. Of equals the latest, since it drops no week. A plan under
 * way keeps the week that it has, because another would shift the program and skip a week of it.
 */
function simulationDay(
  days: readonly TrainingDay[],
  spec: WorkoutSpec | undefined,
  settledWeek: number | undefined,
): TrainingDay | undefined {
  const isSettled = ({ week }: TrainingDay): number => Number(week === settledWeek);
  const merit = (day: TrainingDay): number =>
    (spec ? 100 * kitFitScore(spec, day.kit) : 0) + Number(isWeekend(day));
  return days
    .filter(({ daysOut }) => isWithin(daysOut, BIGGEST_SIMULATION_DAYS))
    .sort((a, b) => isSettled(b) - isSettled(a) || merit(b) - merit(a) || a.daysOut - b.daysOut)[0];
}

export function courseOf(
  template: ProgramTemplate,
  division: Division,
  days: readonly TrainingDay[],
  weekCount: number,
  simulationWeek?: number,
): Course {
  const program = weeksOf(
    template.sessions,
    template.weeks,
    division,
    (index) => template.weekAims?.[index] ?? '',
  );
  const simulation = program
    .at(SIMULATION_FROM_END)
    ?.specs.find(({ kind }) => kind === 'simulation');
  const keyDay = simulationDay(days, simulation, simulationWeek);

  // When race week is only a few days long, the day 3 to 4 weeks out falls in the fifth week from the end.
  const runsEarly =
    !!simulation &&
    weekCount >= FULL_PLAN_WEEKS &&
    keyDay?.week === weekCount + SIMULATION_FROM_END;
  const spare = weekCount - template.weeks - Number(runsEarly);
  const baseWeeks = Math.max(0, spare);
  const dropped = program.slice(0, Math.max(0, -spare));
  const fitted = [...baseWeeksOf(template, baseWeeks, division), ...program.slice(dropped.length)];
  const weeks = withBenchmarks(joinedGently(fitted), program, weekCount < template.weeks);

  const [first] = weeks;
  if (first?.lighter) weeks[0] = { ...first, lighter: false, aim: JOINING_AIM };
  const afterSimulation = weeks.at(SIMULATION_FROM_END + 1);
  if (runsEarly && afterSimulation)
    weeks.splice(SIMULATION_FROM_END + 1, 0, {
      ...afterSimulation,
      aim: 'Recover from the rehearsal, and ease back into race work.',
      specs: afterSimulation.specs
        .filter((spec) => !isTest(spec))
        .map((spec) => withDoses(spec, AFTER_SIMULATION_SHARE)),
    });
  return {
    weeks,
    baseWeeks,
    dropped,
    runsEarly,
    keyWeekday: keyDay?.weekday ?? days.at(-1)?.weekday ?? 6,
  };
}
