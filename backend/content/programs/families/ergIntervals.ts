import { family } from '../family';
import { easyExtra, intervals, metres, type Three } from '../notation';

export const ergIntervals = family<{ distanceM: number; rounds: Three }>({
  id: 'erg-intervals',
  title: 'Ski and row at race pace',
  purpose: 'Finds the machine pace that you can step off and run from.',
  kind: 'functional',
  focus: 'endurance',
  hard: false,
  steps: [
    { distanceM: 500, rounds: [4, 5, 7] },
    { distanceM: 750, rounds: [3, 4, 6] },
    { distanceM: 1000, rounds: [2, 4, 5] },
  ],
  blocks: ({ distanceM, rounds }, { by }) => [
    intervals(
      'Ski and row',
      {
        rounds: by(...rounds),
        restSec: 75,
        minRounds: 2,
        note: 'Going 5 seconds faster here can cost 30 on the next run. Hold the pace.',
      },
      [
        metres('ski', distanceM, { paceZone: 'race' }),
        metres('row', distanceM, { paceZone: 'race' }),
      ],
    ),
    easyExtra(by(0, 0, 10)),
  ],
});
