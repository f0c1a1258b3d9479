import { mat } from '../apparatus';
import { type Point, toward } from '../geometry';
import { type Movement } from '../movement';
import { aim, carry, foot, hand, type Limbs, type Pose, pose, toes } from '../pose';
import { LEG_BONE } from '../skeleton';

export const DOWN = aim(0);
export const AHEAD = aim(90);
export const OVERHEAD = aim(176);
export const ON_HIPS = carry(-38, 30);
export const GUARD = aim(20, 135);
/** From the front. */
export const AKIMBO = aim(35, -40);
export const CLASPED = aim(15, -125);
/** The near arm is back, as it is while the near leg leads. */
export const RUNNING_ARMS: Limbs = [aim(-50, 35), aim(40, 135)];
export const KNEE_UP = aim(92, -5);

export const stand = (arms: Limbs = DOWN): Pose => pose([0, 48], 0, arms, foot(0));
export const tiptoe = (arms: Limbs): Pose => pose([3, 55], 0, arms, toes(0, 55));
export const dip = (arms: Limbs): Pose => pose([-7, 41], 4, arms, foot(0));
export const squat = (arms: Limbs): Pose => pose([-15, 19], 30, arms, foot(0));
export const hinge = (arms: Limbs): Pose => pose([-15, 43], 72, arms, foot(0));
/** Low enough to take a load from the floor. */
export const lift = (arms: Limbs = DOWN): Pose => pose([-19, 33], 62, arms, foot(0));
/** From the front, with the feet this far from the middle. */
export const astride = (half: number, arms: Limbs): Pose => pose([0, 48], 0, arms, foot(half));

export const supine = (arms: Limbs, legs: Limbs): Pose => pose([0, 2.5], -90, arms, legs);
export const ARMS_ON_FLOOR = aim(86);
export const KNEES_BENT = foot(26);

export const PLANK_FEET = toes(-56, 75);
export const PLANK_HANDS = hand(22);

/** A straight body that rises from its ankles at so many degrees. */
export function straight(ankle: Point, riseDeg: number, arms: Limbs, legs: Limbs): Pose {
  return pose(toward(ankle, 90 + riseDeg, 2 * LEG_BONE), 90 - riseDeg, arms, legs);
}

export const plank = (riseDeg: number, arms: Limbs = PLANK_HANDS): Pose =>
  straight([-50, 7.7], riseDeg, arms, PLANK_FEET);

export const HIGH_PLANK = plank(19.5);
export const LOW_PLANK = plank(1);
export const CHEST_DOWN = pose([-2.5, 3], 88, PLANK_HANDS, PLANK_FEET);

/** Posed as if standing, then laid on a mat and seen from the ceiling. */
export const fromAbove = (movement: Movement): Movement => ({
  ...movement,
  view: 'front',
  ground: mat,
  slope: -90,
});
