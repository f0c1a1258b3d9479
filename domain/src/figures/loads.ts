import { direction, mixPoints, plus, type Point, toward, turned } from './geometry';
import { circle, line, type Mark, type Piece } from './marks';
import { type Hold } from './movement';
import { aim, carry } from './pose';
import { type Bones, type Skeleton } from './skeleton';

/** A point that moves with the torso: so far ahead of it and above it, were it upright. */
export const onTorso = (from: Point, offset: Point, { lean }: Skeleton): Point =>
  plus(from, turned(offset, -lean));

const forearmOf = ({ joint, end }: Bones): number => direction(joint, end);
const betweenHands = ({ arms }: Skeleton): Point => mixPoints(arms[0].end, arms[1].end, 0.5);

/** A filled bar with round ends. */
function lozenge(from: Point, to: Point, radius: number): Mark {
  const cap = (centre: Point, deg: number): Point[] =>
    [-90, -60, -30, 0, 30, 60, 90].map((turn) => toward(centre, deg + turn, radius));
  return line('load', ...cap(to, direction(from, to)), ...cap(from, direction(to, from)));
}

function bellAt(grip: Point, deg: number): Mark[] {
  const at = (across: number, along: number): Point => plus(grip, turned([across, -along], deg));
  const handle = line(
    'handle',
    at(-4, 6),
    at(-4.5, 1),
    at(-3, -1),
    at(3, -1),
    at(4.5, 1),
    at(4, 6),
  );
  return [circle('weight', at(0, 9), 6.5), handle];
}

/** A bell hangs in line with the forearm until that points up, then rolls over to rest behind the wrist. */
function bellIn(arm: Bones): Mark[] {
  const forearm = forearmOf(arm);
  const raised = forearm < -120 ? forearm + 360 : forearm;
  const roll = Math.min(1, Math.max(0, (raised - 105) / 45));
  return bellAt(arm.end, raised + 140 * roll);
}

function dumbbellAt(grip: Point, deg: number): Mark[] {
  const end = (along: number): Mark => {
    const centre = toward(grip, deg, along);
    return {
      ...lozenge(toward(centre, deg + 90, 2.5), toward(centre, deg - 90, 2.5), 2.8),
      layer: 'weight',
    };
  };
  return [end(7.5), end(-7.5), line('handle', toward(grip, deg, 7), toward(grip, deg, -7))];
}

/** Side-on, a barbell is its plate and the end of its bar. */
const plateAt = (centre: Point): Mark[] => [
  circle('load', centre, 13),
  circle('groove', centre, 9.5),
  circle('groove', centre, 2.5),
];

const onHips = (body: Skeleton, height: number): Point => onTorso(body.hip, [height, 1], body);

export const bell: Piece = ({ arms }) => bellIn(arms[0]);
export const bells: Piece = ({ arms }) => arms.flatMap(bellIn);
/** Held by the horns, or with both hands from the front: it stays upright. */
export const uprightBell: Piece = (body) =>
  bellAt(plus(betweenHands(body), [body.view === 'side' ? 3 : 0, 2]), 0);
export const upturnedBell: Piece = (body) => bellAt(betweenHands(body), 180);
export const hangingBell: Piece = ({ arms }) => bellAt(arms[0].end, 0);
export const bellOnHips: Piece = (body) => bellAt(plus(onHips(body, 11), [0, 9]), 0);

export const dumbbell: Piece = ({ arms }) => dumbbellAt(arms[0].end, 90);
export const dumbbells: Piece = ({ arms }) => arms.flatMap(({ end }) => dumbbellAt(end, 90));
export const dumbbellOnHips: Piece = (body) => dumbbellAt(onHips(body, 10), 90);

export const barbell: Piece = ({ arms }) => plateAt(arms[0].end);
export const barbellOnHips: Piece = (body) => plateAt(onHips(body, 8));

export const ball: Piece = (body) => {
  const held =
    body.view === 'side'
      ? toward(body.arms[0].end, forearmOf(body.arms[0]) - 25, 6)
      : betweenHands(body);
  return [circle(body.view === 'side' ? 'load' : 'weight', plus(held, body.toss), 8.5)];
};

const bagAt = (centre: Point): Mark[] => [lozenge(plus(centre, [-9, 0]), plus(centre, [9, 0]), 7)];
export const bag: Piece = ({ arms }) => bagAt(plus(arms[0].end, [1, -6]));
export const bagOnPalms: Piece = ({ arms }) => bagAt(plus(arms[0].end, [4, 6]));

export const AT_CHEST = aim(12, 140);
export const IN_RACK = aim(25, 168);

export const BELL_AT_CHEST: Hold = { arms: AT_CHEST, piece: uprightBell };
export const BELL_IN_RACK: Hold = { arms: [aim(40, 152), aim(-20, 10)], piece: bell };
export const BELLS_IN_RACK: Hold = { arms: [aim(25, 165), aim(60, 155)], piece: bells };
export const BELL_AT_SIDE: Hold = { arms: [aim(-4), aim(-30, 30)], piece: bell };
export const BELLS_AT_SIDES: Hold = { arms: [aim(-12), aim(22)], piece: bells };
export const DUMBBELL_AT_CHEST: Hold = {
  arms: AT_CHEST,
  piece: ({ arms }) => dumbbellAt(plus(arms[0].end, [3, -3]), 0),
};
export const BALL_AT_CHEST: Hold = { arms: aim(5, 115), piece: ball };
export const BAR_ON_BACK: Hold = {
  arms: carry(-35, 165),
  piece: (body) => plateAt(onTorso(body.neck, [-6, 1], body)),
};
export const BAR_IN_RACK: Hold = { arms: aim(75, 235), piece: barbell };
export const BAG_ON_BACK: Hold = {
  arms: carry(60, 215),
  piece: (body) => [
    lozenge(onTorso(body.neck, [-8, 4], body), onTorso(body.neck, [-13, -5], body), 8),
  ],
};
export const BAG_HUGGED: Hold = {
  arms: carry(35, 110),
  piece: (body) => [
    lozenge(onTorso(body.neck, [15, 0], body), onTorso(body.neck, [14, -18], body), 8),
  ],
};
