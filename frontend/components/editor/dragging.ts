import { dropIndex } from '@hyrox/domain/workout/edits';
import { type ReactNode, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export const GAP_PX = 8;
export const MAKE_WAY_MS = 120;

export interface DragListProps<T> {
  rows: readonly T[];
  keyOf: (row: T) => number;
  onMove: (from: number, to: number) => void;
  /** Places `handle`, by which the row is dragged. */
  render: (row: T, index: number, handle: ReactNode) => ReactNode;
}

export interface Drag {
  from: number;
  to: number;
  offset: number;
  /** Of the dragged row: how far the others move to make way. */
  height: number;
}

/** How far a row is drawn from its place during a drag. */
export function shiftOf(index: number, { from, to, offset, height }: Drag): number {
  'worklet';
  if (index === from) return offset;
  const isPassed = index >= Math.min(from, to) && index <= Math.max(from, to);
  return isPassed ? Math.sign(from - index) * height : 0;
}

/** `keys` are the rows' keys in order. `dragOf` tells where a row dragged by `offset` would land. */
export function useRowHeights(keys: readonly number[]): {
  measure: (key: number, event: LayoutChangeEvent) => void;
  dragOf: (from: number, offset: number) => Drag;
} {
  const byKey = useRef(new Map<number, number>());
  return {
    measure: (key, event) => void byKey.current.set(key, event.nativeEvent.layout.height + GAP_PX),
    dragOf(from, offset) {
      const heights = keys.map((key) => byKey.current.get(key) ?? 0);
      return { from, to: dropIndex(heights, from, offset), offset, height: heights[from] ?? 0 };
    },
  };
}
