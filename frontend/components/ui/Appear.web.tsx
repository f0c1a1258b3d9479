import { type ReactElement } from 'react';
import { View } from 'react-native';
import { type AppearProps } from './Appear';

/** A CSS animation from `index.html`, which keeps Reanimated out of a browser's start-up. */
export function Appear({ motion, style, children }: AppearProps): ReactElement {
  return (
    <View pointerEvents="box-none" style={style} className={`appear-${motion}`}>
      {children}
    </View>
  );
}
