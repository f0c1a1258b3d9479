import { kitsOf } from '@hyrox/domain/athlete/kits';
import { EXERCISES } from '@hyrox/domain/catalog/exercises';
import { generateWorkout } from '@hyrox/domain/generator/generate';
import { type Origin } from '@hyrox/domain/model/origin';
import { templateSummarySchema } from '@hyrox/domain/model/program';
import { savedWorkout } from '@hyrox/domain/workout/myWorkouts';
import { builtInPrograms } from '../../content/programs/catalogue';
import { traineeIn } from './previewAthlete';
import { builtIn, planAnswer } from './previewPlan';
import { debriefAnswer, forecastAnswer, pacingAnswer } from './previewRace';
import type { Request } from './previewRequest';

type Ask<Name extends Request['ask']> = Extract<Request, { ask: Name }>;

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
