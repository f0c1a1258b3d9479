import { type ReactElement, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one Pressable, which the rule points to
import { Pressable } from 'react-native';
import { type Press, usePress } from './usePress';
import { type AriaProps, type SharedStyle } from './View';

export interface TapProps extends Press, AriaProps {
  children?: ReactNode | ((state: { pressed: boolean }) => ReactNode);
  className?: string;
  style?: SharedStyle;
  disabled?: boolean;
  /** What a phone's screen reader says after the label. */
  accessibilityHint?: string;
}

/** Under every control, in place of Pressable. */
export function Tap({ onPress, repeats, ...pressable }: TapProps): ReactElement {
  const press = usePress({ onPress, repeats });
  return <Pressable role="button" {...pressable} onPress={(event) => press(event?.nativeEvent)} />;
}
