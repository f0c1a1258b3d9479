import type { Trainee } from '@hyrox/domain/athlete/trainee';
import { EXERCISES } from '@hyrox/domain/catalog/exercises';
import { generateWorkout } from '@hyrox/domain/generator/generate';
import { type Origin, Refusal } from '@hyrox/domain/model/origin';
import type { Division } from '@hyrox/domain/model/plan';
import type { Kit } from '@hyrox/domain/model/profile';
import { type ProgramTemplate, templateSummarySchema } from '@hyrox/domain/model/program';
import type { RaceCategory } from '@hyrox/domain/model/vocabulary';
import { raceSegments } from '@hyrox/domain/pacing/segments';
import { schedulePlan } from '@hyrox/domain/plan/schedule';
import { checkDraft } from '@hyrox/domain/program/checkDraft';
import { checkPlan } from '@hyrox/domain/program/checkPlan';
import { savedWorkout } from '@hyrox/domain/workout/myWorkouts';
import { builtInPrograms } from '../../content/programs/catalogue';
import type { Athlete, Request } from './previewRequest';

type Ask<Name extends Request['ask']> = Extract<Request, { ask: Name }>;

function kitOf({ equipment, weightsKg = {} }: Athlete): Kit {
  return { id: 'preview', name: 'Preview', equipment: [...new Set(equipment)], weightsKg };
}

/** A mixed team's member is shown with the lighter lifts. The stations follow the team. */
function traineeOf(athlete: Athlete): Trainee {
  const { level, sex, fiveKmSec, sessionMin } = athlete;
  return {
    level,
    sex: sex === 'mixed' ? 'women' : sex,
    units: 'metric',
    fiveKmSec,
    defaultDurationMin: sessionMin,
    kits: [kitOf(athlete)],
  };
}

function divisionOf(
  { sex, proLoads, trainsAlone, relayLegs }: Athlete,
  raceCategory: RaceCategory,
): Division {
  if (sex === 'mixed' && (raceCategory === 'open' || raceCategory === 'pro'))
    throw new Refusal('Only doubles and relay teams can be mixed. Choose women or men.');
  if (relayLegs && relayLegs[0] === relayLegs[1])
    throw new Refusal('Choose two different relay legs.');
  return { raceCategory, sex, proLoads, trainsAlone, relayLegs };
}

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
  const trainee = traineeOf(athlete);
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
    trainee: traineeOf(athlete),
    kit: kitOf(athlete),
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
      return { segments: raceSegments(request.raceCategory, request.sex, request.targetSec) };
  }
}
