import { family } from '../family';
import { easyExtra, intervals, run, type Three } from '../notation';

export const racePace = family<{ rounds: Three; restSec: number }>({
  id: 'race-pace-kilometres',
  title: 'Race-pace kilometres',
  purpose: 'Fixes your race pace in your legs, so that you do not start too fast.',
  kind: 'run_intervals',
  focus: 'endurance',
  hard: true,
  steps: [
    { rounds: [4, 6, 7], restSec: 90 },
    { rounds: [5, 7, 8], restSec: 75 },
    { rounds: [6, 8, 9], restSec: 60 },
  ],
  blocks: ({ rounds, restSec }, { by }) => [
    intervals(
      'Kilometres',
      {
        rounds: by(...rounds),
        restSec,
        minRounds: 3,
        note: 'It should feel too easy at first. Aim to land each within 5 seconds of the target.',
      },
      [run(1000, 'race')],
    ),
    easyExtra(by(8, 12, 25)),
  ],
});
