import { type GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH_PX } from '@/constants/taps';

/** A clear patch over the spot just tapped. It keeps a second tap from the browser's own inputs too. */
const cover = document.createElement('div');
cover.style.cssText = `position: fixed; z-index: 2147483647; translate: -50% -50%; border-radius: 50%; padding: ${DOUBLE_TAP_REACH_PX}px; touch-action: manipulation`;
let timer: ReturnType<typeof setTimeout> | undefined;

function liftLater(): void {
  clearTimeout(timer);
  timer = setTimeout(() => cover.remove(), DOUBLE_TAP_MS);
}

// A busy page hears of a touch late, and of its click later still.
cover.addEventListener('pointerdown', liftLater);
// The field that the first tap opened keeps its focus.
cover.addEventListener('mousedown', (event) => event.preventDefault());

export function admitTap({ nativeEvent }: GestureResponderEvent, repeats: boolean): boolean {
  // A click made by a key has a count of zero.
  if (repeats || !(nativeEvent instanceof MouseEvent) || nativeEvent.detail === 0) return true;
  cover.style.left = `${nativeEvent.clientX}px`;
  cover.style.top = `${nativeEvent.clientY}px`;
  document.body.append(cover);
  liftLater();
  return true;
}

/** A browser's only haptic is a buzz, which is kept for the timer's cues. */
export function feelTap(): void {}
