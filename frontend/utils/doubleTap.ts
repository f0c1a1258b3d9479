/** Android's own limit for two taps to be one double tap. */
export const DOUBLE_TAP_MS = 300;
/** How far a finger drifts between the two. Any further, and it was aimed at the next key. */
export const DOUBLE_TAP_REACH_PX = 28;

export interface Touch {
  pageX: number;
  pageY: number;
  timestamp: number;
}

/** By the touches' own times, which hold even when the app was too busy to hear of them at once. */
export function isSecondTap(touch: Touch, first: Touch | undefined): boolean {
  return (
    first !== undefined &&
    Math.abs(touch.timestamp - first.timestamp) < DOUBLE_TAP_MS &&
    Math.hypot(touch.pageX - first.pageX, touch.pageY - first.pageY) < DOUBLE_TAP_REACH_PX
  );
}

/** In a browser. A click made by a key has a count of zero, and no touch. */
export function touchOfClick({ detail, pageX, pageY, timeStamp }: MouseEvent): Touch | undefined {
  return detail === 0 ? undefined : { pageX, pageY, timestamp: timeStamp };
}
