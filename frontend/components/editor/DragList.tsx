import { dropIndex } from '@hyrox/domain/workout/edits';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';

const GAP_PX = 8;
/** Less than a scroll needs to begin, so that a touch on the handle drags and does not scroll. */
const DRAG_STARTS_PX = 2;
const MAKE_WAY_MS = 120;

interface Drag {
  from: number;
  to: number;
  offset: number;
  /** Of the dragged row: how far the others move to make way. */
  height: number;
}

interface RowProps {
  index: number;
  drag: SharedValue<Drag | null>;
  heights: () => number[];
  onHeight: (height: number) => void;
  onMove: (from: number, to: number) => void;
  children: (handle: ReactNode) => ReactNode;
}

function Row({ index, drag, heights, onHeight, onMove, children }: RowProps): ReactElement {
  const style = useAnimatedStyle(() => {
    if (!drag.value) return { zIndex: 0, opacity: 1, transform: [{ translateY: 0 }] };
    const { from, to, offset, height } = drag.value;
    if (from === index) return { zIndex: 1, opacity: 0.92, transform: [{ translateY: offset }] };
    const isPassed = index >= Math.min(from, to) && index <= Math.max(from, to);
    const way = isPassed ? Math.sign(from - index) * height : 0;
    return { zIndex: 0, opacity: 1, transform: [{ translateY: withTiming(way, { duration: MAKE_WAY_MS }) }] };
  });

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_STARTS_PX, DRAG_STARTS_PX])
    .onUpdate(({ translationY: offset }) => {
      const all = heights();
      drag.set({ from: index, to: dropIndex(all, index, offset), offset, height: all[index] ?? 0 });
    })
    .onEnd(({ translationY }, completed) => {
      if (completed) onMove(index, dropIndex(heights(), index, translationY));
    })
    .onFinalize(() => drag.set(null));

  // Hidden from screen readers, which have the move buttons.
  const handle = (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} testID="drag-handle" className="h-11 w-11 items-center justify-center web:cursor-grab">
        <Icon name="reorder-three" size={26} />
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View style={style} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height + GAP_PX)}>
      {children(handle)}
    </Animated.View>
  );
}

interface Props<T> {
  rows: readonly T[];
  keyOf: (row: T) => number;
  onMove: (from: number, to: number) => void;
  /** Places `handle`, by which the row is dragged. */
  render: (row: T, index: number, handle: ReactNode) => ReactNode;
}

export function DragList<T>({ rows, keyOf, onMove, render }: Props<T>): ReactElement {
  const drag = useSharedValue<Drag | null>(null);
  const heightByKey = useRef(new Map<number, number>());
  const heights = (): number[] => rows.map((row) => heightByKey.current.get(keyOf(row)) ?? 0);
  return (
    <GestureHandlerRootView style={{ gap: GAP_PX }}>
      {rows.map((row, index) => (
        <Row
          key={keyOf(row)}
          index={index}
          drag={drag}
          heights={heights}
          onHeight={(height) => heightByKey.current.set(keyOf(row), height)}
          onMove={onMove}
        >
          {(handle) => render(row, index, handle)}
        </Row>
      ))}
    </GestureHandlerRootView>
  );
}
