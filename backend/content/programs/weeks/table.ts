import type { Family } from '../family';

/** A week's sessions in the order they are best done, with the longest last. */
export type Week = readonly Family[];

/** One level's weeks. 16 weeks are `opening`, `build` and `race`; 12 leave out `build`; 8 are `race` alone. */
export interface WeekTable {
  /** The column, from 0, that the level's lower frequency leaves out. */
  extraDay: number;
  /** Put in front of a program when the race is further off. Every fourth is a lighter week. */
  base: readonly Week[];
  opening: readonly Week[];
  build: readonly Week[];
  race: readonly Week[];
}
