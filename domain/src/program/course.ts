import { type PlanWeek } from '../model/plan';
import { type Commitment } from '../model/profile';
import { type StationId } from '../model/vocabulary';
import { type WorkoutSpec } from '../model/workoutSpec';
import { type Day, type Effort } from './seasonDays';
import { type KeptSession } from './seasonTypes';

// What a program asks of the scheduler, whether it is made of threads or written out.

/** What is known of a session once it has its day. */
export interface Occasion {
  day: Day;
  effort: Effort;
  maxMin: number;
  /** The stations that it leaves out would go untrained for too long. */
  needsAllStations: boolean;
  /** How many sessions of its thread come before it. */
  outing: number;
  /** The loaded stations that today has the kit for, and the week's run into stations has not. */
  gymStations: readonly StationId[];
  /** The stations for which today is the last chance to meet race load. */
  raceLoadStations: readonly StationId[];
}

/** A session that a week wants, before it has a day. */
export interface Slot {
  /** Unique in its week. */
  thread: string;
  /** The efforts that it can be done at, best first. On a day that allows none, an easy session takes its place. */
  efforts: readonly Effort[];
  /** The exercises that need kit. One that is listed twice matters twice as much. */
  needs: readonly string[];
  wishMin: number;
  /** Set for a key session, without which a week loses its purpose: a budget cuts it below this last. */
  keyMin?: number;
  /** With less, it is no longer this session. */
  leastMin?: number;
  /** How much worse it is to ease or lose than another session, where that is 1. */
  weight?: number;
  isLongRun?: boolean;
  /** The long-run rule limits it. */
  isEndurance?: boolean;
  tiresLegs?: boolean;
  /** It carries the week's stations. */
  hasStations?: boolean;
  /** How much of the race a simulation covers. */
  raceShare?: number;
  why: string;
  spec: (occasion: Occasion) => WorkoutSpec;
}

/** A simulation, and the days on which it may fall. */
export interface SimulationWish {
  /** Best first, where nothing else decides. `later` are the days of the simulations after it, in order. */
  days: (later: readonly Day[]) => readonly Day[];
  spec: (mostShare: number, week?: number) => WorkoutSpec;
}

export interface WeekSetting {
  week: number;
  /** The week's training days, and how many of them no commitment or race has taken. */
  dayCount: number;
  freeCount: number;
  /** Of those, the days that may be more than easy on the legs. */
  freshCount: number;
  commitments: readonly Commitment[];
  /** A simulation or a tune-up race is its race-specific session. */
  rehearses: boolean;
  /** The steps by which the logs have moved a thread on or back. */
  shiftOf: (thread: string) => number;
}

export interface Course {
  weeks: PlanWeek[];
  /** In order of worth, at most one for each free day. */
  slotsOf: (setting: WeekSetting) => Slot[];
  /** What stands in for a session that its day cannot hold. */
  easySlot: (setting: WeekSetting, lost: Slot) => Slot;
  /** Whether a step is still to come after this week, which a lesson could move. */
  takesStepsAfter: (week: number) => boolean;
}

/** Something on a day: a slot that was given it, or a session that was kept. */
export interface Booking {
  key: string;
  day: Day;
  effort: Effort;
  /** A session of the program is cut to its week's budget. The others keep their length. */
  role: 'session' | 'simulation' | 'commitment' | 'race';
  /** For a kept session, the slot that it has used up, if the week still has it. */
  slot?: Slot;
  /** Its slot's place in its week's order of worth, from 0. */
  worth?: number;
  kept?: KeptSession;
}

export const keyOf = (week: number, thread: string): string => `w${week}-${thread}`;

/** How much of the race a booked simulation covers. */
export const shareOf = ({ kept, slot }: Booking): number => (kept ?? slot)?.raceShare ?? 0;
