import { kitsOf } from '@hyrox/domain/athlete/kits';
import { EXERCISES } from '@hyrox/domain/catalog/exercises';
import { generateWorkout } from '@hyrox/domain/generator/generate';
import { type Origin, Refusal } from '@hyrox/domain/model/origin';
import { type ProgramTemplate, templateSummarySchema } from '@hyrox/domain/model/program';
import { schedulePlan } from '@hyrox/domain/plan/schedule';
import { checkDraft } from '@hyrox/domain/program/checkDraft';
import { checkPlan } from '@hyrox/domain/program/checkPlan';
import { savedWorkout } from '@hyrox/domain/workout/myWorkouts';
import { builtInPrograms } from '../../content/programs/catalogue';
import { divisionOf, traineeIn } from './previewAthlete';
import { debriefAnswer, forecastAnswer, pacingAnswer } from './previewRace';
import type { Request } from './previewRequest';

type Ask<Name extends Request['ask']> = Extract<Request, { ask: Name }>;

function builtIn(templateId: string): ProgramTemplate {
  const template = builtInPrograms().find(({ id }) => id === templateId);
  if (!template)
    throw new Refusal(`There is no program "${templateId}". {"ask":"programs"} lists them.`);
  return template;
}

function templateOf({ template, templateId }: Ask<'plan'>): ProgramTemplate {
  if (template) return template;
  if (templateId === undefined) throw new Refusal('Give a "templateId" or a whole "template".');
  return builtIn(templateId);
}

function planAnswer(request: Ask<'plan'>, origin: Origin): object {
  const { athlete, startDate, raceDate } = request;
  const template = templateOf(request);
  const trainee = traineeIn({ athlete, logs: [] }, origin);
  const division = divisionOf(athlete, template.raceCategory);
  const plan = schedulePlan(
    { template, trainee, division, startDate, raceDate, trainingDays: athlete.trainingDays },
    origin,
  );
  const { enrollment, sessions, workouts } = plan;
  return {
    sessions: sessions.map((session) => ({ ...session, workout: workouts[session.workoutId] })),
    startDate: enrollment.startDate,
    weeks: enrollment.weeks,
    notices: enrollment.notices,
    problems: [
      ...(request.template ? checkDraft(template, enrollment, trainee, origin) : []),
      ...checkPlan(plan, trainee),
    ],
  };
}

function workoutAnswer(
  { athlete, durationMin, focus, seed }: Ask<'workout'>,
  origin: Origin,
): object {
  const body = generateWorkout({
    trainee: traineeIn({ athlete, logs: [] }, origin),
    kit: kitsOf(traineeIn({ athlete, logs: [] }, origin))[0],
    durationMin,
    focus,
    seed,
    quiet: athlete.quiet,
  });
  return { workout: savedWorkout(body, 'generated', origin) };
}

export function answerTo(request: Request, origin: Origin): object {
  switch (request.ask) {
    case 'exercises':
      return { exercises: EXERCISES };
    case 'programs':
      return {
        programs: builtInPrograms().map((template) => templateSummarySchema.parse(template)),
      };
    case 'template':
      return { template: builtIn(request.templateId) };
    case 'workout':
      return workoutAnswer(request, origin);
    case 'plan':
      return planAnswer(request, origin);
    case 'pacing':
      return pacingAnswer(request);
    case 'forecast':
      return forecastAnswer(request, origin);
    case 'debrief':
      return debriefAnswer(request);
  }
}
