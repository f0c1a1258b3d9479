import { family } from '../family';
import { runFor, sets, type Three } from '../notation';

export const progressionRun = family<{ brisk: Three; restSec: number }>({
  id: 'progression-run',
  title: 'Three gears',
  purpose: 'Teaches you to start slowly and finish strongly.',
  kind: 'run_intervals',
  focus: 'endurance',
  hard: true,
  steps: [
    { brisk: [3, 4, 6], restSec: 120 },
    { brisk: [4, 6, 8], restSec: 90 },
    { brisk: [5, 7, 10], restSec: 60 },
    { brisk: [3, 4, 5], restSec: 150 },
  ],
  blocks: ({ brisk, restSec }, { by }) => [
    sets(
      'Easy, brisk, hard',
      { rounds: 2, restSec, minRounds: 2, note: 'Change gear smoothly, and walk the rest.' },
      [
        runFor(by(7, 10, 14), 'easy'),
        runFor(by(...brisk), 'race'),
        runFor(by(1, 2, 3), 'threshold'),
      ],
    ),
  ],
});
