import { type Threads } from '@hyrox/domain/model/threads';
import { type Level, type PaceZone } from '@hyrox/domain/model/vocabulary';

type Row = [repeats: number, distanceM: number, paceZone: PaceZone, restSec: number];

/** Threshold first, then race pace. An athlete whose weak spot is running gets half as many repeats again. */
// prettier-ignore
const QUALITY_RUN: Record<Level, Row[]> = {
  beginner: [
    [4,  400, 'threshold', 90],
    [4,  600, 'threshold', 90],
    [4,  800, 'race',      90],
    [4, 1000, 'race',      90],
  ],
  intermediate: [
    [4,  600, 'threshold', 75],
    [4,  600, 'threshold', 60],
    [4,  800, 'threshold', 75],
    [4, 1000, 'threshold', 90],
    [4, 1000, 'threshold', 60],
    [4, 1200, 'threshold', 75],
    [4, 1200, 'race',      45],
    [4, 1500, 'race',      60],
  ],
  advanced: [
    [4,  800, 'threshold', 60],
    [4, 1000, 'threshold', 60],
    [4, 1200, 'threshold', 60],
    [4, 1500, 'threshold', 90],
    [4, 1500, 'threshold', 60],
    [3, 2000, 'threshold', 90],
    [6, 1000, 'race',      30],
    [4, 1600, 'race',      60],
  ],
};

/** A relay athlete runs two fast kilometres, so speed counts for more than distance. */
// prettier-ignore
const RELAY_QUALITY_RUN: Row[] = [
  [4,  600, 'threshold',  75],
  [4,  800, 'threshold',  75],
  [6,  400, 'interval',   90],
  [4,  600, 'interval',  120],
  [4,  800, 'interval',  150],
  [3, 1000, 'interval',  180],
];

// prettier-ignore
const PEAKS: Record<Level, { peakWeeklyKm: number; peakLongRunMin: number }> = {
  beginner:     { peakWeeklyKm: 17, peakLongRunMin: 50 },
  intermediate: { peakWeeklyKm: 28, peakLongRunMin: 60 },
  advanced:     { peakWeeklyKm: 42, peakLongRunMin: 75 },
};
const RELAY_PEAK_SHARE = 0.7;

export function runningOf(
  level: Level,
  isRelay: boolean,
): Pick<Threads, 'qualityRun' | 'peakWeeklyKm' | 'peakLongRunMin'> {
  const rows = isRelay ? RELAY_QUALITY_RUN : QUALITY_RUN[level];
  const share = isRelay ? RELAY_PEAK_SHARE : 1;
  return {
    qualityRun: rows.map(([repeats, distanceM, paceZone, restSec]) => ({
      repeats,
      distanceM,
      paceZone,
      restSec,
    })),
    peakWeeklyKm: Math.round(share * PEAKS[level].peakWeeklyKm),
    peakLongRunMin: Math.round(share * PEAKS[level].peakLongRunMin),
  };
}
