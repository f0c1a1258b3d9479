import { type Piece } from './marks';
import {
  lasting,
  type Limbs,
  mirrored,
  type Pose,
  shifted,
  swapped,
  through,
  withArms,
} from './pose';
import { type View } from './skeleton';

type Poses = readonly [Pose, ...Pose[]];

/** Poses that the figure goes round and round. */
export interface Movement {
  poses: Poses;
  beatSec: number;
  view: View;
  /** How far along the floor each round takes it. */
  travel: number;
  kit: readonly Piece[];
  /** Drawn in place of the floor. */
  ground?: Piece;
  /** Degrees by which the whole drawing is turned, for a hill or a view from above. */
  slope: number;
  /** The index of the pose that a still picture shows, where the far end of the movement says too little. */
  pictured?: number;
}

/** A way to hold a load, which any movement of the legs can take. */
export interface Hold {
  arms: Limbs;
  piece: Piece;
}

export function cycle(beatSec: number, ...poses: Poses): Movement {
  return { poses, beatSec, view: 'side', travel: 0, kit: [], slope: 0 };
}

export const fromFront = (movement: Movement): Movement => ({ ...movement, view: 'front' });

/** From the first pose to the last, and back the same way. */
export function outAndBack(beatSec: number, first: Pose, ...rest: Pose[]): Movement {
  return cycle(beatSec, first, ...rest, ...rest.slice(0, -1).reverse());
}

/** The poses on one side, then on the other. */
export const alternating = (beatSec: number, ...poses: Poses): Movement =>
  cycle(beatSec, ...poses, ...poses.map(swapped));

export const sideToSide = (beatSec: number, ...poses: Poses): Movement =>
  fromFront(cycle(beatSec, ...poses, ...poses.map(mirrored)));

/** The poses of one step, then the other leg's, that much further on. */
export function stepping(beatSec: number, step: number, ...poses: Poses): Movement {
  const second = poses.map((one) => shifted(swapped(one), step));
  return { ...cycle(beatSec, ...poses, ...second), travel: 2 * step };
}

function eachPose(movement: Movement, change: (pose: Pose) => Pose): Movement {
  const [first, ...rest] = movement.poses;
  return { ...movement, poses: [change(first), ...rest.map(change)] };
}

export const nonstop = (movement: Movement): Movement => eachPose(movement, through);

export const atTempo = (beatSec: number, movement: Movement): Movement => ({
  ...movement,
  beatSec,
});

/** Holds every second pose, which is the far end of a rep. */
export function paused(movement: Movement): Movement {
  const [first, ...rest] = movement.poses;
  const held = rest.flatMap((one, index) => (index % 2 ? [one] : [lasting(1.5, one), one]));
  return { ...movement, poses: [first, ...held] };
}

/** Takes three times as long to leave the first pose. */
export function slowlyDown(movement: Movement): Movement {
  const [first, ...rest] = movement.poses;
  return { ...movement, poses: [lasting(3, first), ...rest] };
}

export const picturedAt = (pictured: number, movement: Movement): Movement => ({
  ...movement,
  pictured,
});

export const using = (movement: Movement, ...kit: Piece[]): Movement => ({
  ...movement,
  kit: [...movement.kit, ...kit],
});

export const holding = (movement: Movement, { arms, piece }: Hold): Movement =>
  using(
    eachPose(movement, (one) => withArms(one, arms)),
    piece,
  );
