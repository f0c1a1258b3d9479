import { type Movement } from './movement';
import { HINGES } from './movements/hinges';
import { JUMPS } from './movements/jumps';
import { LUNGES } from './movements/lunges';
import { MOBILITY } from './movements/mobility';
import { PRESSES } from './movements/presses';
import { PULLS } from './movements/pulls';
import { RUNNING } from './movements/running';
import { SQUATS } from './movements/squats';
import { STATIONS } from './movements/stations';
import { TRUNK } from './movements/trunk';

/** Each exercise's movement, by its id. */
export const FIGURES: ReadonlyMap<string, Movement> = new Map(
  [STATIONS, RUNNING, SQUATS, LUNGES, HINGES, PRESSES, PULLS, TRUNK, JUMPS, MOBILITY].flatMap(
    (group) => Object.entries(group),
  ),
);
