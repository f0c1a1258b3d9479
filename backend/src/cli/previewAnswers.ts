import { EXERCISES } from '@hyrox/domain/catalog/exercises';
import { type Origin } from '@hyrox/domain/model/origin';
import { templateSummarySchema } from '@hyrox/domain/model/program';
import { builtInPrograms } from '../../content/programs/catalogue';
import { activityAnswer, watchFileAnswer } from './previewFiles';
import { builtIn, planAnswer } from './previewPlan';
import { debriefAnswer, forecastAnswer, pacingAnswer } from './previewRace';
import type { Request } from './previewRequest';
import { workoutAnswer } from './previewWorkout';

export function answerTo(request: Request, origin: Origin): object | Promise<object> {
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
    case 'activity':
      return activityAnswer(request, origin);
    case 'watchFile':
      return watchFileAnswer(request, origin);
  }
}
