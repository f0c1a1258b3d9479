import { mat } from '../../src/figures/apparatus';
import { marksOf } from '../../src/figures/drawing';
import { distance } from '../../src/figures/geometry';
import { FLOOR_Y, LAYERS } from '../../src/figures/marks';
import { motionOf } from '../../src/figures/motion';
import { shifted } from '../../src/figures/pose';

/** About 3 cm, and a little over a pixel in the largest tile. */
const TOLERANCE = 1.5;
const TOUCHING = 0.3;
const WIDTHS = Object.fromEntries(
  LAYERS.map(({ name, width }) => [name, name === 'armRim' ? 0 : width]),
);

function stretchedBones({ hip, neck, arms, legs }) {
  const lengths = (limbs) =>
    limbs.flatMap(({ root, joint, end }) => [distance(root, joint), distance(joint, end)]);
  const off = (length) => (found) => Math.abs(found - length) > 1e-6;
  return lengths(arms).some(off(17)) || lengths(legs).some(off(24)) || off(30)(distance(hip, neck));
}

function depthUnderFloor(body, movement) {
  const undersides = marksOf(body, movement).flatMap(({ layer, points, radius = 0 }) =>
    points.map(([, y]) => ({ layer, depth: FLOOR_Y - (y - radius - WIDTHS[layer] / 2) })),
  );
  return undersides
    .filter(({ layer }) => layer !== 'scenery')
    .reduce((a, b) => (b.depth > a.depth ? b : a));
}

/** The furthest that a heel or toe gets from where it came down, while it stays down. */
function longestSlide(points) {
  let landed;
  let longest = 0;
  for (const [x, y] of points) {
    landed = y < TOUCHING ? (landed ?? x) : undefined;
    longest = Math.max(longest, Math.abs(x - (landed ?? x)));
  }
  return longest;
}

/** What is physically wrong with a movement, in any frame that the app shows. */
export function figureFaults(movement) {
  const frames = motionOf(movement, 60);
  const faults = [];
  if (frames.some(stretchedBones)) faults.push('a limb changes its length');
  // Seen from above, the floor is behind the figure.
  if (movement.ground === mat) return faults;
  const depths = frames.map((body) => depthUnderFloor(body, movement));
  const deepest = depths.reduce((a, b) => (b.depth > a.depth ? b : a));
  if (!(deepest.depth <= TOLERANCE)) {
    faults.push(
      `${deepest.layer} is ${deepest.depth.toFixed(1)} under the floor in frame ${depths.indexOf(deepest)} of ${frames.length}`,
    );
  }
  // A second round, so that the step from the last frame to the first is checked too.
  const again = { ...movement, poses: movement.poses.map((one) => shifted(one, movement.travel)) };
  const twice = [...frames, ...motionOf(again, 60)];
  for (const side of [0, 1]) {
    for (const part of ['end', 'tip']) {
      const slide = longestSlide(twice.map(({ legs }) => legs[side][part]));
      if (slide > TOLERANCE) faults.push(`foot ${side} slides ${slide.toFixed(1)} at its ${part}`);
    }
  }
  return faults;
}
