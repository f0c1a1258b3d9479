import { direction, mix, mixAngles, mixPoints, plus, shortest, sin } from './geometry';
import { type Movement } from './movement';
import {
  type Aimed,
  isPlaced,
  type Limb,
  type Pair,
  type Placed,
  type Pose,
  shifted,
} from './pose';
import {
  type Bones,
  endOf,
  flipped,
  FOOT,
  mirrorOf,
  type Skeleton,
  skeletonOf,
  type View,
} from './skeleton';

/** A hand or foot that moves along the floor lifts by this share of its step, so it never slides. */
const STEP_LIFT = 0.3;
const MAX_STEP_LIFT = 9;

/** A limb as a pose gives it, and as both kinds, so that it can blend with either. */
interface KeyLimb {
  given: Limb;
  placed: Placed;
  aimed: Aimed;
}

function keyLimb(given: Limb, bones: Bones, mirror: number, foot: number): KeyLimb {
  const joint = flipped(bones.joint, mirror);
  const end = flipped(bones.end, mirror);
  const upper = direction(flipped(bones.root, mirror), joint);
  const aimed = { upper, lower: upper + shortest(direction(joint, end) - upper) };
  if (isPlaced(given)) return { given, placed: given, aimed };
  const pitch = shortest(90 - direction(end, flipped(bones.tip, mirror)));
  const [dx, dy] = endOf({ at: [0, 0], pitch, fold: 1 }, foot);
  return { given, placed: { at: plus(end, [-dx, -dy]), pitch, fold: 1 }, aimed };
}

function mixPlaced(from: Placed, to: Placed, share: number): Placed {
  const alongFloor = from.at[1] === 0 || to.at[1] === 0 ? Math.abs(to.at[0] - from.at[0]) : 0;
  const lift = Math.min(MAX_STEP_LIFT, alongFloor * STEP_LIFT) * Math.sqrt(sin(180 * share));
  const at = plus(mixPoints(from.at, to.at, share), [0, lift]);
  return { at, pitch: mix(from.pitch, to.pitch, share), fold: from.fold };
}

function mixAimed(from: Aimed, to: Aimed, share: number): Aimed {
  const upper = mixAngles(from.upper, to.upper, share);
  return { upper, lower: upper + mix(from.lower - from.upper, to.lower - to.upper, share) };
}

/** A foot heads straight for its place, but an arm swings to it. */
function mixLimbs(from: KeyLimb, to: KeyLimb, share: number, isLeg: boolean): Limb {
  const placedEnds = Number(isPlaced(from.given)) + Number(isPlaced(to.given));
  return placedEnds >= (isLeg ? 1 : 2)
    ? mixPlaced(from.placed, to.placed, share)
    : mixAimed(from.aimed, to.aimed, share);
}

interface Key extends Omit<Pose, 'arms' | 'legs'> {
  arms: Pair<KeyLimb>;
  legs: Pair<KeyLimb>;
}

function keyOf(pose: Pose, view: View): Key {
  const body = skeletonOf(pose, view);
  const pair = (part: 'arms' | 'legs'): Pair<KeyLimb> => [
    keyLimb(pose[part][0], body[part][0], mirrorOf(view, 0), FOOT[view]),
    keyLimb(pose[part][1], body[part][1], mirrorOf(view, 1), FOOT[view]),
  ];
  return { ...pose, hip: body.hip, arms: pair('arms'), legs: pair('legs') };
}

/** A Hermite curve that is at rest at each end, unless the figure only passes through it. */
function eased(time: number, from: Key, to: Key): number {
  const leaving = from.passing ? time * (1 - time) ** 2 : 0;
  const arriving = to.passing ? time ** 2 * (time - 1) : 0;
  return time ** 2 * (3 - 2 * time) + leaving + arriving;
}

function between(from: Key, to: Key, share: number): Pose {
  const pair = (part: 'arms' | 'legs'): Pair<Limb> => [
    mixLimbs(from[part][0], to[part][0], share, part === 'legs'),
    mixLimbs(from[part][1], to[part][1], share, part === 'legs'),
  ];
  return {
    ...from,
    hip: mixPoints(from.hip, to.hip, share),
    lean: mix(from.lean, to.lean, share),
    round: mix(from.round, to.round, share),
    toss: mixPoints(from.toss, to.toss, share),
    arms: pair('arms'),
    legs: pair('legs'),
  };
}

/** The body in each frame of one round of a movement. */
export function motionOf(movement: Movement, framesPerSec: number): Skeleton[] {
  const { poses, view, travel, beatSec } = movement;
  const keys = [...poses, shifted(poses[0], travel)].map((pose) => keyOf(pose, view));
  return keys.flatMap((from, index) => {
    const to = keys[index + 1];
    if (!to) return [];
    const length = Math.ceil(from.beats * beatSec * framesPerSec);
    return Array.from({ length }, (_, frame) =>
      skeletonOf(between(from, to, eased(frame / length, from, to)), view),
    );
  });
}
