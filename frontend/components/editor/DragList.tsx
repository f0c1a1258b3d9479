import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import {
  type Drag,
  type DragListProps,
  GAP_PX,
  MAKE_WAY_MS,
  shiftOf,
  useRowHeights,
} from './dragging';

/** Less than a scroll needs to begin, so that a touch on the handle drags and does not scroll. */
const DRAG_STARTS_PX = 2;

interface RowProps {
  index: number;
  drag: SharedValue<Drag | null>;
  dragOf: (from: number, offset: number) => Drag;
  onLayout: (event: LayoutChangeEvent) => void;
  onMove: (from: number, to: number) => void;
  children: (handle: ReactNode) => ReactNode;
}

function Row({ index, drag, dragOf, onLayout, onMove, children }: RowProps): ReactElement {
  const style = useAnimatedStyle(() => {
    if (!drag.value) return { zIndex: 0, transform: [{ translateY: 0 }] };
    const shift = shiftOf(index, drag.value);
    if (drag.value.from === index) return { zIndex: 1, transform: [{ translateY: shift }] };
    return { zIndex: 0, transform: [{ translateY: withTiming(shift, { duration: MAKE_WAY_MS }) }] };
  });

  const pan = Gesture.Pan()
    .withTestId(`drag-${index}`)
    .runOnJS(true)
    .activeOffsetY([-DRAG_STARTS_PX, DRAG_STARTS_PX])
    .onUpdate(({ translationY }) => drag.set(dragOf(index, translationY)))
    .onEnd(({ translationY }, completed) => {
      if (completed) onMove(index, dragOf(index, translationY).to);
    })
    .onFinalize(() => drag.set(null));

  // Hidden from screen readers, which have the move buttons.
  const handle = (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} className="h-11 w-11 items-center justify-center">
        <Icon name="reorder-three" size={26} />
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View style={style} onLayout={onLayout}>
      {children(handle)}
    </Animated.View>
  );
}

export function DragList<T>({ rows, keyOf, onMove, render }: DragListProps<T>): ReactElement {
  const drag = useSharedValue<Drag | null>(null);
  const { measure, dragOf } = useRowHeights(rows.map(keyOf));
  return (
    <View style={{ gap: GAP_PX }}>
      {rows.map((row, index) => (
        <Row
          key={keyOf(row)}
          index={index}
          drag={drag}
          dragOf={dragOf}
          onLayout={(event) => measure(keyOf(row), event)}
          onMove={onMove}
        >
          {(handle) => render(row, index, handle)}
        </Row>
      ))}
    </View>
  );
}
