/** Android's own limit for two taps to be one double tap. */
export const DOUBLE_TAP_MS = 300;
/** How far a finger drifts between the two. Any further, and it was aimed at the next key. */
export const DOUBLE_TAP_REACH_PX = 28;
