import { type Point } from './geometry';

/** A hand or foot put at a place. Inverse kinematics finds the elbow or knee. */
export interface Placed {
  /** A hand, or the ankle of a flat foot. At a height of 0 it touches the floor. */
  at: Point;
  /** Degrees by which the heel is raised. Below 0, the toes are. */
  pitch: number;
  /** The way the joint folds: 1 as a knee does, -1 as an elbow. */
  fold: 1 | -1;
}

/** A free limb, by the directions of its two bones. */
export interface Aimed {
  upper: number;
  lower: number;
  /** Its directions turn with the torso. */
  withTorso?: boolean;
}

export type Limb = Placed | Aimed;

/** Seen from the front, the second limb is on the left, and its x and directions are mirrored. */
export type Pair<T> = readonly [near: T, far: T];
export type Limbs = Limb | Pair<Limb>;

export interface Pose {
  hip: Point;
  /** 0 is upright, 90 face down and -90 face up. */
  lean: number;
  arms: Pair<Limb>;
  legs: Pair<Limb>;
  /** How far the back is rounded. Below 0 it is arched. */
  round: number;
  /** Where a thrown ball is, from the hands. */
  toss: Point;
  /** The time from this pose to the next. */
  beats: number;
  /** The figure passes through it without stopping. */
  passing: boolean;
}

export const isPlaced = (limb: Limb): limb is Placed => 'at' in limb;

export const hand = (x: number, y = 0): Placed => ({ at: [x, y], pitch: 0, fold: -1 });
export const foot = (x: number, y = 0, pitch = 0): Placed => ({ at: [x, y], pitch, fold: 1 });
export const toes = (x: number, pitch = 65): Placed => foot(x, 0, pitch);
export const heel = (x: number): Placed => foot(x, 0, -70);
/** The foot of a leg whose knee rests at `x`. */
export const kneeAt = (x: number): Placed => foot(x - 40, 0, 175);
export const aim = (upper: number, lower = upper): Aimed => ({ upper, lower });
export const carry = (upper: number, lower: number): Aimed => ({ upper, lower, withTorso: true });

const pairOf = (limbs: Limbs): Pair<Limb> => ('length' in limbs ? limbs : [limbs, limbs]);

/** Standing, the hip is at [0, 48]; lying, at [0, 2.5]. One limb stands for both. */
export function pose(hip: Point, lean: number, arms: Limbs, legs: Limbs): Pose {
  return {
    hip,
    lean,
    arms: pairOf(arms),
    legs: pairOf(legs),
    round: 0,
    toss: [0, 0],
    beats: 1,
    passing: false,
  };
}

export const withArms = (from: Pose, arms: Limbs): Pose => ({ ...from, arms: pairOf(arms) });
export const rounded = (from: Pose, round: number): Pose => ({ ...from, round });
export const lasting = (beats: number, from: Pose): Pose => ({ ...from, beats });
export const through = (from: Pose): Pose => ({ ...from, passing: true });

/** The same pose on the other side, seen side-on. */
export const swapped = (from: Pose): Pose => ({
  ...from,
  arms: [from.arms[1], from.arms[0]],
  legs: [from.legs[1], from.legs[0]],
});

/** The same pose on the other side, seen from the front. */
export const mirrored = (from: Pose): Pose => ({
  ...swapped(from),
  hip: [-from.hip[0], from.hip[1]],
  lean: -from.lean,
});

/** The same pose further along the floor, seen side-on. */
export function shifted(from: Pose, dx: number): Pose {
  const shift = (limb: Limb): Limb =>
    isPlaced(limb) ? { ...limb, at: [limb.at[0] + dx, limb.at[1]] } : limb;
  return {
    ...from,
    hip: [from.hip[0] + dx, from.hip[1]],
    arms: [shift(from.arms[0]), shift(from.arms[1])],
    legs: [shift(from.legs[0]), shift(from.legs[1])],
  };
}
