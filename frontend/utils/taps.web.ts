import {
  DOUBLE_TAP_MS,
  DOUBLE_TAP_REACH_PX,
  isSecondTap,
  type Touch,
  touchOfClick,
} from './doubleTap';

let lastTouch: Touch | undefined;

// Ahead of every control, the browser's own included.
window.addEventListener(
  'click',
  (event) => {
    const touch = touchOfClick(event);
    if (!touch || !isSecondTap(touch, lastTouch)) return;
    event.preventDefault();
    event.stopPropagation();
  },
  { capture: true },
);

/**
 * A clear patch over the spot just tapped. Fields, sliders and pickers answer a touch before any
 * click, so only this keeps the second tap from them. A test's click waits until it lifts.
 */
const cover = document.createElement('div');
cover.style.cssText = `position: fixed; z-index: 2147483647; translate: -50% -50%; padding: ${DOUBLE_TAP_REACH_PX + 1}px; touch-action: manipulation`;
// The field that the first tap opened keeps its focus.
cover.addEventListener('mousedown', (event) => event.preventDefault());
let lifting: ReturnType<typeof setTimeout> | undefined;

function coverBriefly({ pageX, pageY }: Touch): void {
  cover.style.left = `${pageX}px`;
  cover.style.top = `${pageY}px`;
  document.body.append(cover);
  clearTimeout(lifting);
  lifting = setTimeout(() => cover.remove(), DOUBLE_TAP_MS);
}

export function admitTap(touch: Touch | undefined, repeats: boolean): boolean {
  lastTouch = repeats ? undefined : touch;
  if (lastTouch) coverBriefly(lastTouch);
  return true;
}

/** A browser's only haptic is a buzz, which is kept for the timer's cues. */
export function feelTap(): void {}
