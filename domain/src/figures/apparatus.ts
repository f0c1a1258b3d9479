import { mixPoints, plus, type Point } from './geometry';
import { onTorso } from './loads';
import { circle, FLOOR_Y, line, type Mark, type Piece, rectangle } from './marks';

/** The centre of a machine's rail that rests on the floor. */
const RAIL_Y = FLOOR_Y + 1.25;

export const wall =
  (x: number, height = 104): Piece =>
  () => [
    rectangle('block', [x, FLOOR_Y], [x + Math.sign(x) * 5, height]),
    line('scenery', [x, FLOOR_Y], [x, height]),
  ];

export const wallTarget: Piece = (body) => [
  ...wall(44, 150)(body),
  rectangle('load', [41, 126], [45, 148]),
];

/** A foot stands on it at a height of `top`. */
export const box =
  (left: number, right: number, top = 24): Piece =>
  () => [
    rectangle('block', [left, RAIL_Y], [right, top - 5]),
    rectangle('machine', [left, RAIL_Y], [right, top - 5]),
  ];

export const floorLine: Piece = () => [rectangle('load', [-2, FLOOR_Y], [2, FLOOR_Y + 3])];

export const cones =
  (...xs: number[]): Piece =>
  () =>
    xs.map((x) => line('load', [x - 5, FLOOR_Y], [x + 5, FLOOR_Y], [x, 9]));

/** Seen from above, behind a figure that is drawn standing. */
export const mat: Piece = () => [rectangle('block', [-36, -10], [36, 116])];

export const pullUpBar: Piece = () => [
  line('machine', [-34, RAIL_Y], [-34, 126], [34, 126], [34, RAIL_Y]),
];

export const pullUpBarEnd: Piece = () => [
  line('machine', [-30, RAIL_Y], [-30, 126], [0, 126]),
  circle('handle', [0, 126], 2),
];

export const skiErg: Piece = ({ arms }) => [
  line('machine', [14, RAIL_Y], [56, RAIL_Y]),
  line('machine', [54, RAIL_Y], [54, 118], [42, 120]),
  circle('load', [48, 14], 11),
  rectangle('load', [46, 72], [53, 82]),
  line('scenery', [42, 120], arms[0].end),
];

export const rower: Piece = ({ hip, arms }) => [
  line('machine', [-42, RAIL_Y], [-40, 8], [40, 8], [48, RAIL_Y]),
  line('machine', [24, 8], [34, 24]),
  line('machine', [52, 26], [46, 50]),
  rectangle('load', [41, 47], [48, 56]),
  circle('load', [56, 18], 13),
  rectangle('load', [hip[0] - 8, 9], [hip[0] + 8, 13]),
  line('scenery', [52, 30], arms[0].end),
];

export const bike: Piece = ({ legs }) => [
  line('machine', [-24, RAIL_Y], [48, RAIL_Y]),
  line('machine', [-12, RAIL_Y], [0, 16], [-11, 47]),
  line('machine', [-19, 47], [-4, 47]),
  line('machine', [0, 16], [34, 16], [28, 58], [38, 62]),
  circle('machine', [34, 16], 16),
  circle('load', [0, 16], 4),
  line('machine', [0, 16], legs[0].tip),
];

export const treadmill: Piece = () => [
  rectangle('load', [-50, FLOOR_Y - 6], [50, FLOOR_Y]),
  line('machine', [48, FLOOR_Y], [43, 62], [28, 58]),
  line('load', [38, 62], [46, 60], [53, 74], [48, 77]),
];

/** `facing` is the way from its poles to its nose. */
function sledAt(x: number, poleHeight: number, facing: number): Mark[] {
  const at = (dx: number, y: number): Point => [x + dx * facing, y];
  return [
    line('machine', at(0, poleHeight), at(0, RAIL_Y), at(30, RAIL_Y), at(35, 2)),
    line('machine', at(16, RAIL_Y), at(16, 24)),
    ...[0, 6, 12].map((y) => rectangle('load', at(5, y), at(27, y + 5))),
  ];
}

export const pushedSled: Piece = ({ arms }) => sledAt(arms[0].end[0] + 2, 58, 1);

export const pulledSled: Piece = ({ arms }) => [
  ...sledAt(100, 44, -1),
  line('machine', arms[0].end, [66, 2]),
];

/** The rope of the race's sled, whose slack trails to the floor. */
export const ropeSlack: Piece = ({ arms }) => [
  line('machine', arms[1].end, arms[0].end, [arms[0].end[0] - 6, 8], [arms[0].end[0] - 20, RAIL_Y]),
];

/** From the front, a skipping rope that is overhead while the feet are down and passes under them in the air. */
export const skippingRope: Piece = ({ arms: [right, left], hip }) => {
  const airborne = Math.min(1, Math.max(0, (hip[1] - 48) / 7));
  const bulge = 62 * (1 - airborne) + (RAIL_Y - right.end[1]) * airborne;
  const curve = Array.from({ length: 13 }, (_, index) => {
    const across = (1 - Math.cos((index * Math.PI) / 12)) / 2;
    return plus(mixPoints(right.end, left.end, across), [
      0,
      bulge * Math.sin((index * Math.PI) / 12),
    ]);
  });
  return [line('machine', ...curve)];
};

export const bandFrom =
  (anchor: Point): Piece =>
  (body) => [
    ...wall(anchor[0], Math.max(104, anchor[1] + 4))(body),
    line('machine', anchor, body.arms[0].end),
  ];

export const bandFromFeet: Piece = ({ arms, legs }) => [line('handle', legs[0].tip, arms[0].end)];
export const bandBetweenHands: Piece = ({ arms }) => [line('handle', arms[0].end, arms[1].end)];
export const bandRoundKnees: Piece = ({ legs: [right, left] }) => [
  rectangle('handle', plus(left.joint, [-4, -4]), plus(right.joint, [4, -2])),
];
export const bandRoundHips: Piece = (body) => [
  ...wall(76)(body),
  line('handle', onTorso(body.hip, [-6, 3], body), [76, 16]),
];
