// The browser's own elements take the same props, and mount no component for each shape.
export const Svg = 'svg';
export const G = 'g';
export const Path = 'path';
export const Line = 'line';
export const Rect = 'rect';
export const Circle = 'circle';
export const Text = 'text';
