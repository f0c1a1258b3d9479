/** x runs the way the figure faces and y upwards. One unit is about 2 cm. */
export type Point = readonly [x: number, y: number];

const RADIANS = Math.PI / 180;

export const sin = (deg: number): number => Math.sin(deg * RADIANS);
export const cos = (deg: number): number => Math.cos(deg * RADIANS);
export const acos = (ratio: number): number =>
  Math.acos(Math.max(-1, Math.min(1, ratio))) / RADIANS;

/** Directions are in degrees: 0 is straight down, 90 ahead, 180 up and -90 behind. */
export const toward = ([x, y]: Point, deg: number, length: number): Point => [
  x + length * sin(deg),
  y - length * cos(deg),
];

export const direction = (from: Point, to: Point): number =>
  Math.atan2(to[0] - from[0], from[1] - to[1]) / RADIANS;

export const distance = (from: Point, to: Point): number =>
  Math.hypot(to[0] - from[0], to[1] - from[1]);

export const plus = ([x, y]: Point, [dx, dy]: Point): Point => [x + dx, y + dy];

/** Turned anticlockwise about the origin. */
export const turned = ([x, y]: Point, deg: number): Point => [
  x * cos(deg) - y * sin(deg),
  x * sin(deg) + y * cos(deg),
];

/** The same angle, between -180 and 180. */
export const shortest = (deg: number): number => deg - 360 * Math.round(deg / 360);

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export const mixAngles = (from: number, to: number, share: number): number =>
  from + shortest(to - from) * share;

export const mixPoints = (from: Point, to: Point, share: number): Point => [
  mix(from[0], to[0], share),
  mix(from[1], to[1], share),
];
