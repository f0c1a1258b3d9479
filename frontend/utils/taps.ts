import { selectionAsync } from 'expo-haptics';
import { type GestureResponderEvent, type NativeTouchEvent } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH_PX } from '@/constants/taps';

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

let lastTouch: Touch | undefined;

/** By the touches' own times, which hold even when the app was too busy to hear of them at once. */
function isSecondTap(touch: Touch, first: Touch): boolean {
  return (
    Math.abs(touch.timestamp - first.timestamp) < DOUBLE_TAP_MS &&
    Math.hypot(touch.pageX - first.pageX, touch.pageY - first.pageY) < DOUBLE_TAP_REACH_PX
  );
}

/**
 * Whether a press may act. The second half of a double tap may not, whichever control is under
 * the finger by then. A screen reader's press has no touch, and always may.
 */
export function admitTap(event: GestureResponderEvent | undefined, repeats: boolean): boolean {
  const touch = event?.nativeEvent;
  if (touch && lastTouch && isSecondTap(touch, lastTouch)) return false;
  lastTouch = repeats ? undefined : touch;
  return true;
}

export function feelTap(): void {
  void selectionAsync();
}
