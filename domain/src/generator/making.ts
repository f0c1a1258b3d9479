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
}

export function makingOf(request: GeneratorRequest): Making {
  const { trainee, style, seed } = request;
  const making = { request, setting: settingOf(request), random: seededRandom(seed) };
  if (style !== 'partner') return making;
  const { level, sex, units } = trainee;
  // With no logs, the day changes nothing.
  const partner = traineeOf({ level, sex, units, ...request.partner }, [], '2000-01-01');
  return { ...making, partner: settingOf(request, partner) };
}
