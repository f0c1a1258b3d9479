import { weekdayOf } from '../calendar/days';
import { type Kit, type Profile } from '../model/profile';
import { EQUIPMENT_IDS } from '../model/vocabulary';

/** Where and for how long someone trains. A Profile says so, and so does a Trainee. */
type Routine = Partial<
  Pick<
    Profile,
    'kits' | 'equipment' | 'trips' | 'weekdayKits' | 'weekdayMinutes' | 'defaultDurationMin'
  >
>;

export const FULL_GYM: Kit = {
  id: 'gym',
  name: 'Gym',
  equipment: [...EQUIPMENT_IDS],
  weightsKg: {},
};

/** The athlete's kits, the usual one first. Without any stored, Home holds the profile's equipment. */
export function kitsOf({ kits = [], equipment = [] }: Routine): [Kit, ...Kit[]] {
  const [usual, ...others] = kits;
  return usual
    ? [usual, ...others]
    : [{ id: 'home', name: 'Home', equipment, weightsKg: {} }, FULL_GYM];
}

/** A kit by id; one that was since removed gives way to the usual kit. */
export function kitById(routine: Routine, kitId: string | undefined): Kit {
  const kits = kitsOf(routine);
  return kits.find((kit) => kit.id === kitId) ?? kits[0];
}

/** The kit at hand on a day: a trip's, else that weekday's, else the usual one. */
export function kitOn(routine: Routine, day: string): Kit {
  const weekday = weekdayOf(day);
  const assigned =
    routine.trips?.find((trip) => trip.from <= day && day <= trip.to) ??
    routine.weekdayKits?.find((entry) => entry.weekday === weekday);
  return kitById(routine, assigned?.kitId);
}

export function withKits(profile: Profile, kits: [Kit, ...Kit[]]): Profile {
  return { ...profile, kits, equipment: kits[0].equipment };
}

/** The kits that an ordinary week reaches: the usual one, and any that is set for a weekday. */
export function weeklyKits(routine: Routine): Kit[] {
  return kitsOf(routine).filter(
    (kit, index) => index === 0 || routine.weekdayKits?.some(({ kitId }) => kitId === kit.id),
  );
}

/** For an athlete who has not said. */
const USUAL_SESSION_MIN = 60;

/** The minutes that the athlete has on a weekday. 1 is Monday. */
export function minutesOn(routine: Routine, weekday: number): number {
  const own = routine.weekdayMinutes?.find((entry) => entry.weekday === weekday);
  return own?.minutes ?? routine.defaultDurationMin ?? USUAL_SESSION_MIN;
}
