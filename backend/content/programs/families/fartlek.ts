import { family } from '../family';
import { easyExtra, runFor, seconds, sets, type Three } from '../notation';

export const fartlek = family<{ quickSec: number; rounds: Three }>({
  id: 'fartlek',
  title: 'Fartlek',
  purpose: 'Brings in faster running by feel, with easy jogging in between.',
  kind: 'run_intervals',
  focus: 'endurance',
  hard: true,
  steps: [
    { quickSec: 45, rounds: [6, 9, 12] },
    { quickSec: 60, rounds: [6, 9, 12] },
    { quickSec: 90, rounds: [5, 8, 10] },
    { quickSec: 75, rounds: [4, 6, 8] },
  ],
  blocks: ({ quickSec, rounds }, { by }) => [
    sets(
      'Quick and easy',
      {
        rounds: by(...rounds),
        minRounds: 4,
        note: 'Keep moving. The easy parts can be very slow.',
      },
      [seconds('run', quickSec, { paceZone: 'threshold' }), runFor(2, 'easy')],
    ),
    easyExtra(by(0, 0, 10)),
  ],
});
