import type { Kit, Profile } from '../model/profile';
import { kitsOf, withKits } from './kits';

/** What most trips offer: streets to run on and a floor. It joins the athlete's kits when a trip first uses it. */
export const TRAVEL_KIT: Kit = {
  id: 'travel',
  name: 'Travel',
  equipment: ['running_space'],
  weightsKg: {},
};

/** Adds a kit, or replaces the one with its id. */
export function withKitSaved(profile: Profile, kit: Kit, asUsual = false): Profile {
  const kits = kitsOf(profile);
  const [usual, ...others] = kits;
  if (asUsual || kit.id === usual.id)
    return withKits(profile, [kit, ...kits.filter(({ id }) => id !== kit.id)]);
  const known = others.some(({ id }) => id === kit.id);
  return withKits(profile, [
    usual,
    ...(known ? others.map((other) => (other.id === kit.id ? kit : other)) : [...others, kit]),
  ]);
}

/** The days and trips that used it go back to the usual kit, which itself cannot be removed. */
export function withKitRemoved(profile: Profile, kitId: string): Profile {
  const [usual, ...others] = kitsOf(profile);
  return {
    ...withKits(profile, [usual, ...others.filter(({ id }) => id !== kitId)]),
    weekdayKits: profile.weekdayKits.filter((entry) => entry.kitId !== kitId),
    trips: profile.trips.filter((trip) => trip.kitId !== kitId),
  };
}

/** The newest trip goes first, so it wins where two overlap. Past trips are dropped. */
export function withTripAdded(
  profile: Profile,
  trip: Profile['trips'][number],
  today: string,
): Profile {
  const known = kitsOf(profile).some(({ id }) => id === trip.kitId);
  return {
    ...(known ? profile : withKitSaved(profile, TRAVEL_KIT)),
    trips: [trip, ...profile.trips.filter(({ to }) => to >= today)],
  };
}
