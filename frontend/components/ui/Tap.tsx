import { type ReactElement, useRef } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one Pressable, which the rule points to
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native';
import { admitTap } from '@/utils/taps';

export interface TapProps extends Omit<PressableProps, 'onPress'> {
  /** While a promise that it returns is pending, further presses are ignored. */
  onPress: () => unknown;
  /** Every press counts, however quick, as on a stepper. */
  repeats?: boolean;
}

/** Under every control, in place of Pressable: a double tap acts once, and never on the next screen. */
export function Tap({ onPress, repeats = false, ...pressable }: TapProps): ReactElement {
  const isPending = useRef(false);

  function press(event: GestureResponderEvent): void {
    if (!admitTap(event, repeats) || isPending.current) return;
    const result = onPress();
    if (repeats || !(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => (isPending.current = false));
  }

  return <Pressable role="button" {...pressable} onPress={press} />;
}
