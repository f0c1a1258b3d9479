import { type ReactElement, type ReactNode } from 'react';
import { type ViewStyle } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';
import { MOTION_MS } from '@/constants/theme';

export interface AppearProps {
  motion: 'rise' | 'grow';
  style?: ViewStyle;
  children: ReactNode;
}

/** Brings its content in as it mounts. Reanimated leaves the motion out when the phone asks for less. */
export function Appear({ motion, style, children }: AppearProps): ReactElement {
  const entering = (motion === 'rise' ? FadeInDown : ZoomIn).duration(MOTION_MS);
  return (
    <Animated.View entering={entering} pointerEvents="box-none" style={style}>
      {children}
    </Animated.View>
  );
}
