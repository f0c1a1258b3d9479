import { selectionAsync } from 'expo-haptics';
import { isSecondTap, type Touch } from './doubleTap';

let lastTouch: Touch | undefined;

/**
 * Whether a press may act. The second half of a double tap may not, whichever control is under
 * the finger by then. A screen reader's press has no touch, and always may.
 */
export function admitTap(touch: Touch | undefined, repeats: boolean): boolean {
  if (touch && isSecondTap(touch, lastTouch)) return false;
  lastTouch = repeats ? undefined : touch;
  return true;
}

export function feelTap(): void {
  void selectionAsync();
}
