import { FULL_GYM } from '../athlete/kits';
import type { Trainee } from '../athlete/trainee';
import { mondayOf, shiftDay } from '../calendar/days';
import { findExercise } from '../catalog/exercises';
import type { Origin } from '../model/origin';
import type { Plan, PlanEnrollment } from '../model/plan';
import type { ProgramTemplate } from '../model/program';
import { layOutAsWritten } from '../plan/layout/layOut';
import { defaultTrainingDays } from '../plan/schedule';
import { countOf } from '../text/words';
import { validateWorkout } from '../workout/validate';
import { checkUpperLimits, type Problem } from './checkPlan';

function shapeProblems({
  sessions,
  baseSessions = [],
  weeks,
  sessionsPerWeek,
}: ProgramTemplate): string[] {
  const miscounted = Array.from(
    { length: Math.max(weeks, ...sessions.map(({ week }) => week)) },
    (_, index) => {
      const count = sessions.filter(({ week }) => week === index + 1).length;
      const expected = index < weeks ? sessionsPerWeek : 0;
      return count === expected
        ? []
        : `Week ${index + 1} has ${countOf(count, 'session')}, and should have ${expected}.`;
    },
  ).flat();
  const exerciseIds = [...sessions, ...baseSessions]
    .flatMap(({ workoutSpec, aloneSpec }) => [...workoutSpec.blocks, ...(aloneSpec?.blocks ?? [])])
    .flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId));
  const unknown = [...new Set(exerciseIds)].filter((id) => !findExercise(id));
  return [...miscounted, ...unknown.map((id) => `There is no exercise "${id}".`)];
}

function invalidWorkouts({ sessions, workouts }: Plan): string[] {
  return sessions.flatMap(({ week, workoutId }) => {
    const workout = workouts[workoutId];
    return workout
      ? validateWorkout(workout).map(
          ({ message }) => `${workout.title} in week ${week}: ${message}`,
        )
      : [];
  });
}

/**
 * What is wrong with a template as it is written. The scheduler trims and softens whatever passes an
 * upper limit, so a scheduled plan would hide these. The template is laid out whole, for an athlete
 * of its level with a full gym and all the time it asks for.
 */
export function checkDraft(
  template: ProgramTemplate,
  scheduled: PlanEnrollment,
  { sex }: Trainee,
  origin: Origin,
): Problem[] {
  const trainee: Trainee = { level: template.level, sex, units: 'metric', kits: [FULL_GYM] };
  const startDate = mondayOf(scheduled.startDate);
  const enrollment = {
    ...scheduled,
    startDate,
    raceDate: shiftDay(startDate, template.weeks * 7),
    trainingDays: defaultTrainingDays(template.sessionsPerWeek),
  };
  const plan = layOutAsWritten(template, { enrollment, trainee, today: startDate }, origin);
  return [
    ...[...shapeProblems(template), ...invalidWorkouts(plan)].map((message) => ({
      rule: 'template',
      message,
    })),
    ...checkUpperLimits(plan, trainee, startDate).map(({ rule, message }) => ({
      rule,
      message: `As written: ${message}`,
    })),
  ];
}
