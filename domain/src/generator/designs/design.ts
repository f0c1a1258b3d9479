import { type Format, type Level, type PaceZone, type RacePart } from '../../model/vocabulary';

export type Range = readonly [least: number, most: number];

export const isWithin = (value: number, [least, most]: Range): boolean =>
  value >= least && value <= most;

/** Only for beginners, or only for everyone else. */
export type Who = 'beginner' | 'trained';

export const whoIs = ({ level }: { level: Level }): Who =>
  level === 'beginner' ? level : 'trained';

/** One line of a whiteboard. */
export interface Move {
  /** The exercises that can do its job, best first, each with an intermediate's reps, metres or seconds. */
  options: Readonly<Record<string, number>>;
  /** A run or machine here takes the variant's distance or time, and may come again and again. */
  piece?: boolean;
  /** A main lift, built up to and logged set by set. */
  anchor?: boolean;
  /** The part of the race that it is, or stands in for. */
  part?: RacePart;
  who?: Who;
}

/** One way to set a block. The generator takes one that fills the time. */
export interface Variant {
  distanceM?: number;
  durationSec?: number;
  workSec?: number;
  restSec?: number;
  /** Multiplies every amount but a piece's. */
  size?: number;
  /** The moves come once for each rung: an intermediate's reps, or this many times the piece. */
  ladder?: readonly number[];
  who?: Who;
  forPartners?: boolean;
  /** The lengths of workout that it suits. */
  minutes?: Range;
  /** In place of the block's. */
  zone?: PaceZone;
}

export interface BlockDesign {
  /** Straight sets without one are named for their lifts. */
  title?: string;
  note?: string;
  format: Format;
  /** Each is a whole whiteboard. The generator takes one that the kit can fill. */
  menus: readonly (readonly Move[])[];
  /** The moves after this many may be left off. */
  fewest?: number;
  /** Rounds, or an AMRAP's minutes. */
  count: Range;
  variants?: readonly Variant[];
  /** The pace of its pieces. */
  zone?: PaceZone;
  /** The effort of its other moves. */
  rpe?: number;
  /** How much of its time the pieces should take, beside other moves. */
  pieceShare?: Range;
}

/** One idea for a session. */
export interface Design {
  /** "{lead}" becomes a word for the first exercise, such as Run or Deadlift. */
  title: string;
  purpose: string;
  /** The lengths that it suits. */
  minutes: Range;
  /** For a beginner, it suits no longer a workout than this. */
  beginnerMostMin?: number;
  /** How often it comes up, against the other designs that suit; 1 unless given. */
  turns?: number;
  blocks: readonly BlockDesign[];
  who?: Who;
  /** It is only worth doing hard, so never on an eased day. */
  hard?: boolean;
  onlyFor?: 'solo' | 'partners' | 'no_engine' | 'eased_day';
}

/** These exercises, and after them those of the other moves. */
export function move(options: Move['options'], ...others: Move[]): Move {
  // The first spread sets the order, and the last has the say on amounts.
  return { options: Object.assign({ ...options }, ...others.map((each) => each.options), options) };
}

export const piece = (of: Move): Move => ({ ...of, piece: true });
export const main = (of: Move): Move => ({ ...of, anchor: true });

export const metres = (...distances: number[]): Variant[] =>
  distances.map((distanceM) => ({ distanceM }));
export const minutes = (...lengths: number[]): Variant[] =>
  lengths.map((min) => ({ durationSec: min * 60 }));
export const clock = (workSec: number, restSec: number, who?: Who): Variant => ({
  workSec,
  restSec,
  who,
});
export const each = (shared: Variant, variants: readonly Variant[]): Variant[] =>
  variants.map((variant) => ({ ...shared, ...variant }));
