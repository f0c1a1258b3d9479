import {
  acos,
  cos,
  direction,
  distance,
  plus,
  type Point,
  shortest,
  sin,
  toward,
} from './geometry';
import { isPlaced, type Limb, type Pair, type Placed, type Pose } from './pose';

export type View = 'side' | 'front';

export const LEG_BONE = 24;
const ARM_BONE = 17;
const TORSO = 30;
const NECK = 13;
/** From the front a foot points at the viewer, so less of it shows. */
export const FOOT: Record<View, number> = { side: 8, front: 4 };
const HALF_SHOULDERS: Record<View, number> = { side: 0, front: 8 };
const HALF_HIPS: Record<View, number> = { side: 0, front: 4 };
/** The height of the centre of a head that rests on the floor. */
const RESTING_HEAD = 2.5;
/** Near full stretch a hair of slack shows as a bent knee, so a limb reaches this much further. */
const STRAIGHTENING = 1.012;
/** A free foot hangs a little pointed. */
const FREE_ANKLE_DEG = 70;

export interface Bones {
  root: Point;
  joint: Point;
  end: Point;
  /** The toes; for an arm, the hand again. */
  tip: Point;
}

export interface Skeleton {
  view: View;
  hip: Point;
  neck: Point;
  head: Point;
  lean: number;
  round: number;
  toss: Point;
  arms: Pair<Bones>;
  legs: Pair<Bones>;
}

/** Where a limb hangs from. `mirror` is -1 for the left side of a front view. */
interface Socket {
  root: Point;
  bone: number;
  foot: number;
  mirror: number;
}

export const mirrorOf = (view: View, side: 0 | 1): number => (view === 'front' && side ? -1 : 1);
export const flipped = ([x, y]: Point, mirror: number): Point => [x * mirror, y];

function socketsOf(hip: Point, lean: number, view: View): Record<'arms' | 'legs', Pair<Socket>> {
  const pair = (centre: Point, half: number, bone: number, foot: number): Pair<Socket> => [
    { root: toward(centre, 90 - lean, half), bone, foot, mirror: 1 },
    { root: toward(centre, 90 - lean, -half), bone, foot, mirror: mirrorOf(view, 1) },
  ];
  return {
    arms: pair(toward(hip, 180 - lean, TORSO), HALF_SHOULDERS[view], ARM_BONE, 0),
    legs: pair(hip, HALF_HIPS[view], LEG_BONE, FOOT[view]),
  };
}

/** A raised heel turns about the toes, and raised toes about the heel. */
export function endOf({ at, pitch }: Placed, foot: number): Point {
  return pitch > 0 ? plus(at, [foot - foot * cos(pitch), foot * sin(pitch)]) : at;
}

/** A bone's far end, turned just enough to keep it at or above a height. */
function keptAbove(height: number, root: Point, deg: number, length: number): Point {
  const least = acos((root[1] - height) / length);
  const wanted = shortest(deg);
  return toward(root, Math.abs(wanted) < least ? Math.sign(wanted || 1) * least : wanted, length);
}

/** Two-bone inverse kinematics, for bones of one length. */
function reachFor(target: Point, root: Point, bone: number, fold: number): Pair<number> {
  const spread = fold * acos((distance(root, target) * STRAIGHTENING) / (2 * bone));
  const straight = direction(root, target);
  return [straight + spread, straight - spread];
}

function directionsOf(limb: Limb, lean: number, { root, bone, foot }: Socket): Pair<number> {
  if (isPlaced(limb)) return reachFor(endOf(limb, foot), root, bone, limb.fold);
  const turn = limb.withTorso ? lean : 0;
  const [upper, lower] = [limb.upper - turn, limb.lower - turn];
  const [x, y] = toward(toward(root, upper, bone), lower, bone);
  // A free limb that meets the floor gives at its joint.
  return y < 0 ? reachFor([x, 0], root, bone, upper > lower ? 1 : -1) : [upper, lower];
}

function bonesOf(limb: Limb, lean: number, socket: Socket): Bones {
  const { bone, foot, mirror } = socket;
  const root = flipped(socket.root, mirror);
  const [upper, lower] = directionsOf(limb, lean * mirror, { ...socket, root });
  const joint = toward(root, upper, bone);
  const end = toward(joint, lower, bone);
  const footDeg = isPlaced(limb) ? 90 - limb.pitch : lower + FREE_ANKLE_DEG;
  const tip =
    isPlaced(limb) || !foot ? toward(end, footDeg, foot) : keptAbove(0, end, footDeg, foot);
  return {
    root: socket.root,
    joint: flipped(joint, mirror),
    end: flipped(end, mirror),
    tip: flipped(tip, mirror),
  };
}

const PULLS = (['arms', 'legs'] as const).flatMap((part) => [
  [part, 0] as const,
  [part, 1] as const,
]);

/** A placed hand or foot stays where it was put: if it is out of reach, the body comes to it. */
function hipInReach(pose: Pose, view: View): Point {
  const sockets = socketsOf([0, 0], pose.lean, view);
  // Twice round, as one limb's pull can take the body from another.
  return [...PULLS, ...PULLS].reduce((hip, [part, side]) => {
    const limb = pose[part][side];
    if (!isPlaced(limb)) return hip;
    const { root, bone, foot, mirror } = sockets[part][side];
    const [from, to] = [plus(hip, root), flipped(endOf(limb, foot), mirror)];
    return toward(hip, direction(from, to), Math.max(0, distance(from, to) - 2 * bone));
  }, pose.hip);
}

export function skeletonOf(pose: Pose, view: View): Skeleton {
  const { lean, round, toss } = pose;
  const hip = hipInReach(pose, view);
  const sockets = socketsOf(hip, lean, view);
  const pair = (part: 'arms' | 'legs'): Pair<Bones> => [
    bonesOf(pose[part][0], lean, sockets[part][0]),
    bonesOf(pose[part][1], lean, sockets[part][1]),
  ];
  const neck = toward(hip, 180 - lean, TORSO);
  // The head carries on the curve of the back.
  const head = keptAbove(RESTING_HEAD, neck, 180 - lean - 4 * round, NECK);
  return { view, hip, neck, head, lean, round, toss, arms: pair('arms'), legs: pair('legs') };
}
