import { type Drawing } from '@hyrox/domain/figures/drawing';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useOnScreen } from '@/hooks/figures/useOnScreen';
import { useColors } from '@/hooks/shell/useTheme';
import { paintOf } from './Frame';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export interface LoopProps {
  drawing: Drawing;
  framesPerSec: number;
  size: number;
}

function MovingLayer({
  layer,
  frame,
}: {
  layer: Drawing['layers'][number];
  frame: SharedValue<number>;
}): ReactElement {
  const { paths } = layer;
  const colors = useColors();
  const animatedProps = useAnimatedProps(() => ({ d: paths[frame.get() % paths.length] }));
  return <AnimatedPath d={paths[0]} animatedProps={animatedProps} {...paintOf(layer, colors)} />;
}

/** Plays a drawing's frames on the UI thread, while it can be seen. */
export function Loop({ drawing, framesPerSec, size }: LoopProps): ReactElement {
  const view = useRef<View>(null);
  const onScreen = useOnScreen(view);
  const frame = useSharedValue(0);
  const clock = useFrameCallback(({ timeSinceFirstFrame }) => {
    frame.set(Math.round((timeSinceFirstFrame * framesPerSec) / 1000));
  }, false);
  useEffect(() => clock.setActive(onScreen), [clock, onScreen]);
  return (
    <View ref={view} collapsable={false}>
      <Svg width={size} height={size} viewBox={drawing.viewBox}>
        {drawing.layers.map((layer) => (
          <MovingLayer key={layer.name} layer={layer} frame={frame} />
        ))}
      </Svg>
    </View>
  );
}
