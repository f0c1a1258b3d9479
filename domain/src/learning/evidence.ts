export { racePartOf } from '../log/splits';

/** The nearest weight in pounds counts as the race load: 16 kg is sold as 35 lb. */
export const SAME_LOAD = 0.96;
