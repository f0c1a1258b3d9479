import { type CSSProperties, type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import {
  type Drag,
  type DragListProps,
  GAP_PX,
  MAKE_WAY_MS,
  shiftOf,
  useRowHeights,
} from './dragging';

function styleOf(index: number, drag: Drag | undefined): CSSProperties | undefined {
  if (!drag) return undefined;
  const transform = `translateY(${shiftOf(index, drag)}px)`;
  return drag.from === index
    ? { transform, zIndex: 1 }
    : { transform, transition: `transform ${MAKE_WAY_MS}ms` };
}

/** A browser drags with pointer events, which keeps the two gesture libraries out of its download. */
export function DragList<T>({ rows, keyOf, onMove, render }: DragListProps<T>): ReactElement {
  const [drag, setDrag] = useState<Drag>();
  const startY = useRef(0);
  const { measure, dragOf } = useRowHeights(rows.map(keyOf));

  const handleOf = (index: number): ReactElement => (
    <div
      aria-hidden
      data-testid="drag-handle"
      className="flex h-11 w-11 cursor-grab touch-none select-none items-center justify-center"
      onPointerDown={({ currentTarget, pointerId, clientY }) => {
        currentTarget.setPointerCapture(pointerId);
        startY.current = clientY;
        setDrag(dragOf(index, 0));
      }}
      onPointerMove={({ clientY }) => drag && setDrag(dragOf(index, clientY - startY.current))}
      onPointerUp={({ clientY }) => {
        if (drag) onMove(index, dragOf(index, clientY - startY.current).to);
        setDrag(undefined);
      }}
      onPointerCancel={() => setDrag(undefined)}
    >
      <Icon name="reorder-three" size={26} />
    </div>
  );

  return (
    <View style={{ gap: GAP_PX }}>
      {rows.map((row, index) => (
        <div key={keyOf(row)} style={styleOf(index, drag)}>
          <View onLayout={(event) => measure(keyOf(row), event)}>
            {render(row, index, handleOf(index))}
          </View>
        </div>
      ))}
    </View>
  );
}
