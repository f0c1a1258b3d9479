import { distance, mixPoints, plus, type Point, toward, turned } from './geometry';
import { circle, FLOOR_Y, type Layer, LAYERS, line, type Mark } from './marks';
import { motionOf } from './motion';
import { type Movement } from './movement';
import { type Pair } from './pose';
import { type Bones, type Skeleton, skeletonOf } from './skeleton';

/** Frames that share one square view. Each layer has an SVG path for every frame. */
export interface Drawing {
  viewBox: string;
  layers: (Layer & { paths: string[] })[];
}

/** No view is closer than this, so that a figure is of much the same size in every tile. */
const LEAST_SIDE = 112;
const MARGIN = 11;
/** A figure that travels passes a notch in the floor about this often. */
const NOTCH_SPACING = 40;

const limb = (layer: Mark['layer'], { root, joint, end, tip }: Bones): Mark =>
  line(layer, root, joint, end, tip);

function trunkMarks({ view, hip, neck, head, lean, round }: Skeleton): Mark[] {
  const across = (from: Point, length: number): Point => toward(from, 90 - lean, length);
  const spine = (share: number, bow: number): Point =>
    across(mixPoints(hip, neck, share), -round * bow);
  const skull = circle('head', head, 6.5);
  if (view === 'front') {
    return [
      skull,
      line('trunk', across(hip, 2), across(neck, 4), across(neck, -4), across(hip, -2)),
    ];
  }
  return [skull, line('trunk', hip, spine(0.25, 0.75), spine(0.5, 1), spine(0.75, 0.75), neck)];
}

function bodyMarks(body: Skeleton): Mark[] {
  const { view, arms, legs } = body;
  const nearArm = (arm: Bones): Mark[] => [limb('armRim', arm), limb('arms', arm)];
  const farSide =
    view === 'front'
      ? [limb('legs', legs[1]), ...nearArm(arms[1])]
      : [limb('farLimbs', legs[1]), limb('farLimbs', arms[1])];
  return [...trunkMarks(body), limb('legs', legs[0]), ...nearArm(arms[0]), ...farSide];
}

/** The view follows a figure that travels. */
function followed(body: Skeleton, travelled: number): Skeleton {
  const back = (point: Point): Point => plus(point, [-travelled, 0]);
  const move = ({ root, joint, end, tip }: Bones): Bones => ({
    root: back(root),
    joint: back(joint),
    end: back(end),
    tip: back(tip),
  });
  const both = ([near, far]: Pair<Bones>): Pair<Bones> => [move(near), move(far)];
  const { hip, neck, head, arms, legs } = body;
  return {
    ...body,
    hip: back(hip),
    neck: back(neck),
    head: back(head),
    arms: both(arms),
    legs: both(legs),
  };
}

const travelledBy = (body: Skeleton, { travel }: Movement): number => (travel ? body.hip[0] : 0);

/** The body and its kit in one frame, before any slope. */
export function marksOf(body: Skeleton, movement: Movement): Mark[] {
  const seen = followed(body, travelledBy(body, movement));
  return [...bodyMarks(seen), ...movement.kit.flatMap((piece) => piece(seen))];
}

/** The floor spans any view. Its notches slide by to show travel. */
function floorMarks(travel: number, travelled: number): Mark[] {
  const y = FLOOR_Y - 0.75;
  const floor = line('scenery', [-200, y], [200, y]);
  if (!travel) return [floor];
  const spacing = Math.abs(travel) / Math.ceil(Math.abs(travel) / NOTCH_SPACING);
  const notches = Array.from(
    { length: 11 },
    (_, index) => (index - 5) * spacing - (travelled % spacing),
  );
  return [floor, ...notches.map((x) => line('scenery', [x, y], [x - 4, y - 4]))];
}

function viewBoxOf(marks: readonly Mark[]): string {
  let [left, right, low, high] = [Infinity, -Infinity, FLOOR_Y, -Infinity];
  for (const { points, radius = 0 } of marks) {
    for (const [x, y] of points) {
      [left, right] = [Math.min(left, x - radius), Math.max(right, x + radius)];
      [low, high] = [Math.min(low, y - radius), Math.max(high, y + radius)];
    }
  }
  const side = Math.max(LEAST_SIDE, right - left + 2 * MARGIN, high - low + 2 * MARGIN);
  // A low figure sits below the middle, as it would in a room.
  const below = Math.max(MARGIN * 0.7, (side - (high - low)) * 0.36);
  return [(left + right - side) / 2, below - low - side, side, side].map(Math.round).join(' ');
}

const short = (value: number): number => Math.round(value * 10) / 10;

function pathOf({ points, radius }: Mark): string {
  const start = points.map(([x, y]) => `${short(x - (radius ?? 0))} ${short(-y)}`).join('L');
  if (!radius) return `M${start}`;
  const half = `a${radius} ${radius} 0 1 0 `;
  return `M${start}${half}${2 * radius} 0${half}${-2 * radius} 0`;
}

function draw(movement: Movement, bodies: readonly Skeleton[]): Drawing {
  const { ground, slope, travel } = movement;
  const sloped = (mark: Mark): Mark => ({
    ...mark,
    points: mark.points.map((point) => turned(point, slope)),
  });
  const scenes = bodies.map((body) => {
    const marks = [...marksOf(body, movement), ...(ground?.(body) ?? [])];
    return {
      framed: slope ? marks.map(sloped) : marks,
      floor: ground ? [] : floorMarks(travel, travelledBy(body, movement)),
    };
  });
  const frames = scenes.map(({ framed, floor }) => [...framed, ...floor]);
  const layers = LAYERS.map((layer) => ({
    ...layer,
    paths: frames.map((marks) =>
      marks
        .filter((mark) => mark.layer === layer.name)
        .map(pathOf)
        .join(''),
    ),
  }));
  return {
    viewBox: viewBoxOf(scenes.flatMap(({ framed }) => framed)),
    layers: layers.filter(({ paths }) => paths.some(Boolean)),
  };
}

const jointsOf = ({ head, arms, legs }: Skeleton): Point[] => [
  head,
  ...[...arms, ...legs].flatMap(({ joint, end }) => [joint, end]),
];

/** The pose least like the first, wherever along the floor each is. */
function farEndOf({ poses, view }: Movement): Skeleton {
  const inPlace = (body: Skeleton): Point[] => jointsOf(followed(body, body.hip[0]));
  const start = inPlace(skeletonOf(poses[0], view));
  const gap = (body: Skeleton): number =>
    inPlace(body).reduce((sum, joint, index) => sum + distance(joint, start[index] ?? joint), 0);
  return poses
    .map((one) => skeletonOf(one, view))
    .reduce((best, body) => (gap(body) > gap(best) ? body : best));
}

function picturedOf(movement: Movement): Skeleton {
  const chosen = movement.poses.find((_, index) => index === movement.pictured);
  return chosen ? skeletonOf(chosen, movement.view) : farEndOf(movement);
}

export const drawStill = (movement: Movement): Drawing => draw(movement, [picturedOf(movement)]);

export function drawStartAndEnd(movement: Movement): Drawing {
  const end = movement.pictured === 0 ? farEndOf(movement) : picturedOf(movement);
  return draw(movement, [skeletonOf(movement.poses[0], movement.view), end]);
}

export const drawMotion = (movement: Movement, framesPerSec: number): Drawing =>
  draw(movement, motionOf(movement, framesPerSec));
