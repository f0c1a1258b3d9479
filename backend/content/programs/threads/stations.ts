import { type Threads } from '@hyrox/domain/model/threads';
import { type Level } from '@hyrox/domain/model/vocabulary';

type Table<Row> = Record<Level, Row[]>;

/** Runs, metres each, then each station's percent of its race work and of its race load. */
// prettier-ignore
const STATION_RUN: Table<[runs: number, runM: number, work: number, load: number]> = {
  beginner: [
    [4,  400, 20,  60],
    [4,  400, 25,  70],
    [4,  500, 25,  75],
    [4,  600, 30,  80],
    [4,  600, 35,  90],
    [4,  800, 35, 100],
    [4,  800, 40, 100],
    [4, 1000, 50, 100],
  ],
  intermediate: [
    [4,  500, 25,  70],
    [4,  600, 30,  75],
    [4,  800, 35,  80],
    [4, 1000, 40,  90],
    [5, 1000, 40, 100],
    [5, 1000, 50, 100],
    [6, 1000, 45, 100],
    [6, 1000, 50, 100],
  ],
  advanced: [
    [4, 1000, 35,  80],
    [5, 1000, 40,  85],
    [5, 1000, 50,  90],
    [6, 1000, 50, 100],
    [6, 1000, 60, 100],
    [7, 1000, 55, 100],
    [7, 1000, 65, 100],
    [8, 1000, 60, 100],
  ],
};

/** Sets of a push and a pull, metres each, and percent of race load. */
// prettier-ignore
const SLED: Table<[sets: number, distanceM: number, load: number]> = {
  beginner:     [[2, 25, 55], [2, 25, 65], [3, 25, 70], [3, 25, 80], [3, 25, 90],  [3, 25, 100], [4, 13, 105], [4, 13, 110]],
  intermediate: [[3, 25, 70], [3, 25, 80], [3, 25, 90], [3, 25, 95], [3, 25, 100], [4, 25, 100], [4, 13, 110], [4, 13, 120]],
  advanced:     [[3, 25, 80], [4, 25, 85], [4, 25, 95], [4, 25, 100], [4, 25, 105], [5, 13, 110], [5, 13, 120], [5, 13, 125]],
};

// prettier-ignore
const WALL_BALLS: Table<[sets: number, reps: number]> = {
  beginner:     [[4, 8],  [4, 10], [5, 10], [5, 12], [4, 15], [5, 15], [4, 20], [4, 25]],
  intermediate: [[5, 12], [5, 15], [4, 20], [5, 20], [4, 25], [3, 35], [3, 40], [2, 50]],
  advanced:     [[5, 15], [5, 20], [4, 25], [4, 30], [4, 35], [3, 40], [3, 50], [2, 60]],
};

/** Sets, and each set's percent of the station's race work. */
// prettier-ignore
const WEAK_SPOT: Table<[sets: number, work: number]> = {
  beginner:     [[3, 15], [4, 15], [4, 20], [5, 20], [4, 25], [4, 30]],
  intermediate: [[4, 20], [5, 20], [4, 25], [4, 30], [4, 35], [3, 50]],
  advanced:     [[4, 25], [5, 25], [4, 35], [4, 40], [3, 50], [4, 50]],
};

/** The first, the half and the biggest: percent of the race, and of race load. */
// prettier-ignore
const SIMULATIONS: Table<[race: number, load: number]> = {
  beginner:     [[25, 75], [50,  90], [ 75, 100]],
  intermediate: [[25, 90], [50, 100], [100, 100]],
  advanced:     [[25, 100], [50, 100], [100, 100]],
};

/** What a race category changes. */
export interface StationChanges {
  /** Every station load is this share of the tables'. */
  loadShare?: number;
  mostRuns?: number;
  /** A walk after each station. */
  restSec?: number;
  mostRaceShare?: number;
}

export function stationsOf(
  level: Level,
  { loadShare = 1, mostRuns = Infinity, restSec, mostRaceShare = 1 }: StationChanges,
): Pick<Threads, 'stationRun' | 'sled' | 'wallBalls' | 'weakSpot' | 'simulations'> {
  const shareOf = (percent: number): number => Math.round(percent * loadShare) / 100;
  return {
    stationRun: STATION_RUN[level].map(([runs, runM, work, load]) => ({
      runs: Math.min(runs, mostRuns),
      runM,
      stationShare: work / 100,
      raceLoadShare: shareOf(load),
      ...(restSec && { restSec }),
    })),
    sled: SLED[level].map(([sets, distanceM, load]) => ({
      sets,
      distanceM,
      raceLoadShare: shareOf(load),
    })),
    wallBalls: WALL_BALLS[level].map(([sets, reps]) => ({ sets, reps })),
    weakSpot: WEAK_SPOT[level].map(([sets, work]) => ({ sets, stationShare: work / 100 })),
    simulations: SIMULATIONS[level].map(([race, load]) => ({
      raceShare: Math.min(race / 100, mostRaceShare),
      raceLoadShare: shareOf(load),
    })),
  };
}
