/** Less than four weeks is too short to build anything and still taper. */
export const MIN_PLAN_DAYS = 28;

/** Beyond half a year, training for one date goes stale. */
export const MAX_PLAN_WEEKS = 26;
