import { type Point } from './geometry';
import { type Skeleton } from './skeleton';

/** From back to front. A layer with no stroke width is filled. */
export const LAYERS = [
  { name: 'block', paint: 'furniture', width: 0 },
  { name: 'scenery', paint: 'scenery', width: 1.5 },
  { name: 'farLimbs', paint: 'far', width: 6.5 },
  { name: 'machine', paint: 'kit', width: 2.5 },
  { name: 'trunk', paint: 'body', width: 11 },
  { name: 'legs', paint: 'body', width: 7.5 },
  { name: 'load', paint: 'kit', width: 0 },
  { name: 'groove', paint: 'background', width: 1.2 },
  // A rim of the background sets an arm off from the trunk behind it.
  { name: 'armRim', paint: 'background', width: 7.5 },
  { name: 'arms', paint: 'body', width: 5.5 },
  { name: 'head', paint: 'body', width: 0 },
  // A small weight would be lost behind the arm that holds it.
  { name: 'weight', paint: 'kit', width: 0 },
  { name: 'handle', paint: 'kit', width: 2.2 },
] as const;

export type Layer = (typeof LAYERS)[number];

/** A line through its points or, with a radius, a circle round its one point. */
export interface Mark {
  layer: Layer['name'];
  points: readonly Point[];
  radius?: number;
}

/** A piece of kit, drawn from where the body is. */
export type Piece = (body: Skeleton) => Mark[];

/** A limb at a height of 0 has its underside here. */
export const FLOOR_Y = -4;

export const line = (layer: Mark['layer'], ...points: Point[]): Mark => ({ layer, points });

export const circle = (layer: Mark['layer'], centre: Point, radius: number): Mark => ({
  layer,
  points: [centre],
  radius,
});

export const rectangle = (layer: Mark['layer'], [left, low]: Point, [right, high]: Point): Mark =>
  line(layer, [left, low], [right, low], [right, high], [left, high], [left, low]);
