import { type Drawing, drawMotion, drawStartAndEnd } from '@hyrox/domain/figures/drawing';
import { type Movement } from '@hyrox/domain/figures/movement';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useOnScreen } from '@/hooks/figures/useOnScreen';
import { useColors } from '@/hooks/shell/useTheme';
import { Frame, paintOf } from './Frame';

const FRAMES_PER_SEC = 60;
/** Of the tile's side, for each of the two poses that stand in for motion. */
const SIDE_BY_SIDE_SHARE = 0.8;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  movement: Movement;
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

/** Every frame is worked out once, so that playing one only swaps a few paths. */
function Loop({ movement, size }: Props): ReactElement {
  const drawing = useMemo(() => drawMotion(movement, FRAMES_PER_SEC), [movement]);
  const view = useRef<View>(null);
  const onScreen = useOnScreen(view);
  const frame = useSharedValue(0);
  const clock = useFrameCallback(({ timeSinceFirstFrame }) => {
    frame.set(Math.round((timeSinceFirstFrame * FRAMES_PER_SEC) / 1000));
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

function StartAndEnd({ movement, size }: Props): ReactElement {
  const drawing = useMemo(() => drawStartAndEnd(movement), [movement]);
  return (
    <>
      <Frame drawing={drawing} index={0} size={size * SIDE_BY_SIDE_SHARE} />
      <Frame drawing={drawing} index={1} size={size * SIDE_BY_SIDE_SHARE} />
    </>
  );
}

export function MovingFigure(props: Props): ReactElement {
  return useReducedMotion() ? <StartAndEnd {...props} /> : <Loop {...props} />;
}
