import { FIVE_KM_SEC } from '../model/limits';
import type { Profile } from '../model/profile';
import { clockText } from '../text/time';

export type ProfileForm = Pick<
  Profile,
  'displayName' | 'level' | 'sex' | 'defaultDurationMin' | 'fiveKmSec'
>;

export function fiveKmProblem(sec: number | undefined): string | undefined {
  if (sec === undefined || (sec >= FIVE_KM_SEC.min && sec <= FIVE_KM_SEC.max)) return undefined;
  return `Enter a 5 km time between ${clockText(FIVE_KM_SEC.min)} and ${clockText(FIVE_KM_SEC.max)}.`;
}

export function withProfileForm(profile: Profile, form: ProfileForm): Profile {
  return { ...profile, ...form, displayName: form.displayName.trim() };
}
