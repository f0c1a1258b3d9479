import { type Profile } from '../model/profile';

export type PaceOffer = NonNullable<Profile['paceOffer']>;

export function withFiveKmSec(profile: Profile, fiveKmSec: number | undefined): Profile {
  return { ...profile, fiveKmSec, paceOffer: undefined };
}
