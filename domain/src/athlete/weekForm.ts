import { type Commitment, type Profile } from '../model/profile';
import { kitById, kitsOf } from './kits';

export const DAY_MINUTES = { min: 15, max: 240 } as const;
export const COMMITMENT_MINUTES = { min: 10, max: 300 } as const;
/** Two a day is all that the profile has room for. */
export const MAX_COMMITMENTS_A_DAY = 2;

export const COMMITMENT_LABELS: Record<Commitment['kind'], string> = {
  class: 'Class',
  run: 'Club run',
  sport: 'Sport',
};

/** Five minutes matter in a short session, and not in a long one. */
export function stepMinutes(minutes: number, direction: 1 | -1): number {
  const step = minutes + direction > 60 ? 15 : 5;
  return step * (direction > 0 ? Math.floor(minutes / step) + 1 : Math.ceil(minutes / step) - 1);
}

/** `entry` takes the place of the one that matches, or goes last. Without one, the match is removed. */
export function withEntry<T>(
  list: readonly T[] = [],
  matches: (each: T) => boolean,
  entry: T | undefined,
): T[] {
  const put = entry === undefined ? [] : [entry];
  return list.some(matches)
    ? list.flatMap((each) => (matches(each) ? put : [each]))
    : [...list, ...put];
}

/** An optional list that is emptied again is no change from one that was never there. */
export const unlessEmpty = <T>(list: T[]): T[] | undefined => (list.length > 0 ? list : undefined);

const isOn =
  (weekday: number) =>
  (entry: { weekday: number }): boolean =>
    entry.weekday === weekday;

/** A day of the usual length has no entry, so it follows that answer when it changes. */
export function withMinutesOn(profile: Profile, weekday: number, minutes: number): Profile {
  const entry = minutes === profile.defaultDurationMin ? undefined : { weekday, minutes };
  const weekdayMinutes = withEntry(profile.weekdayMinutes, isOn(weekday), entry);
  return { ...profile, weekdayMinutes: unlessEmpty(weekdayMinutes) };
}

export function weekdayKitId(profile: Profile, weekday: number): string {
  return kitById(profile, profile.weekdayKits.find(isOn(weekday))?.kitId).id;
}

export function withKitOn(profile: Profile, weekday: number, kitId: string): Profile {
  const entry = kitId === kitsOf(profile)[0].id ? undefined : { weekday, kitId };
  return { ...profile, weekdayKits: withEntry(profile.weekdayKits, isOn(weekday), entry) };
}

export function commitmentsOn({ commitments = [] }: Profile, weekday: number): Commitment[] {
  return commitments.filter(isOn(weekday));
}

/** Adds or replaces the commitment with this id, or without one removes it. */
export function withCommitment(profile: Profile, id: string, commitment?: Commitment): Profile {
  const commitments = withEntry(profile.commitments, (each) => each.id === id, commitment);
  return { ...profile, commitments: unlessEmpty(commitments) };
}

/** One that the athlete did not name is called by its kind. */
export const commitmentTitle = ({ title, kind }: Commitment): string =>
  title.trim() || COMMITMENT_LABELS[kind];
