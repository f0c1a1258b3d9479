import { traineeOf } from '../athlete/trainee';
import { type Setting } from '../workout/setting';
import { type Random, seededRandom } from './random';
import { type GeneratorRequest, settingOf } from './request';

/** What every block of one workout is made with. */
export interface Making {
  request: GeneratorRequest;
  setting: Setting;
  partner?: Setting;
  random: Random;
  /** The athlete's limits, or today's, rule out some moves, so another exercise may take a move's place. */
  takesSpares: boolean;
}

export function makingOf(request: GeneratorRequest): Making {
  const { trainee, style, seed, quiet, ease } = request;
  const takesSpares = !!(
    quiet ||
    ease ||
    trainee.sparedJoints?.length ||
    trainee.excludedExerciseIds?.length
  );
  const making = { request, setting: settingOf(request), random: seededRandom(seed), takesSpares };
  if (style !== 'partner') return making;
  const { level, sex, units } = trainee;
  // With no logs, the day changes nothing.
  const partner = traineeOf({ level, sex, units, ...request.partner }, [], '2000-01-01');
  return { ...making, partner: settingOf(request, partner) };
}
