import type { Kit, Profile } from '../model/profile';
import { kitsOf, withKits } from './kits';

/** What most trips offer: streets to run on and a floor. It joins the athlete's kits when a trip first uses it. */
export const TRAVEL_KIT: Kit = {
  id: 'travel',
  name: 'Travel',
  equipment: ['running_space'],
  weightsKg: {},
};

export const HOTEL_KIT: Kit = {
  id: 'hotel',
  name: 'Hotel gym',
  equipment: ['running_space', 'treadmill', 'dumbbell'],
  weightsKg: {},
};

export const TRIP_KITS = [TRAVEL_KIT, HOTEL_KIT];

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

function withTripKit(profile: Profile, kitId: string): Profile {
  const isKnown = kitsOf(profile).some(({ id }) => id === kitId);
  const kit = TRIP_KITS.find(({ id }) => id === kitId);
  return isKnown || !kit ? profile : withKitSaved(profile, kit);
}

/** The usual kit always stays, and so does the travel kit while a trip uses it. */
export function isRemovable(profile: Profile, kitId: string): boolean {
  const isNeeded = kitId === TRAVEL_KIT.id && profile.trips.some((trip) => trip.kitId === kitId);
  return !isNeeded && kitsOf(profile).findIndex(({ id }) => id === kitId) > 0;
}

/** Its weekdays go back to the usual kit, which itself cannot be removed. Its trips stay, with no kit. */
export function withKitRemoved(profile: Profile, kitId: string): Profile {
  const [usual, ...others] = kitsOf(profile);
  const trips = profile.trips.map((trip) =>
    trip.kitId === kitId ? { ...trip, kitId: TRAVEL_KIT.id } : trip,
  );
  const without = {
    ...withKits(profile, [usual, ...others.filter(({ id }) => id !== kitId)]),
    weekdayKits: profile.weekdayKits.filter((entry) => entry.kitId !== kitId),
    trips,
  };
  return profile.trips.some((trip) => trip.kitId === kitId)
    ? withTripKit(without, TRAVEL_KIT.id)
    : without;
}

/** The newest trip goes first, so it wins where two overlap. Past trips are dropped. */
export function withTripAdded(
  profile: Profile,
  trip: Profile['trips'][number],
  today: string,
): Profile {
  return {
    ...withTripKit(profile, trip.kitId),
    trips: [trip, ...profile.trips.filter(({ to }) => to >= today)],
  };
}
