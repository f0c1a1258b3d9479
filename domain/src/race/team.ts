import { type Division } from '../model/plan';
import { type Profile } from '../model/profile';

/** A doubles division with this partner. A mixed team has one set of loads, so no Pro. */
export function teamOf(
  division: Division,
  { sex, partner }: Pick<Profile, 'sex' | 'partner'>,
): Division {
  if (division.raceCategory !== 'doubles' || !partner) return division;
  return partner.sex === sex
    ? { ...division, sex }
    : { ...division, sex: 'mixed', proLoads: false };
}
