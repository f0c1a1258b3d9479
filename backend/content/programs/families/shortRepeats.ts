import { family } from '../family';
import { easyExtra, intervals, run, type Three } from '../notation';

export const shortRepeats = family<{ distanceM: number; rounds: Three; restSec: number }>({
  id: 'short-repeats',
  title: 'Short repeats',
  purpose: 'Raises your top speed, so that race pace costs less.',
  kind: 'run_intervals',
  focus: 'endurance',
  hard: true,
  steps: [
    { distanceM: 300, rounds: [6, 10, 12], restSec: 90 },
    { distanceM: 400, rounds: [6, 9, 12], restSec: 90 },
    { distanceM: 500, rounds: [6, 8, 10], restSec: 105 },
    { distanceM: 600, rounds: [5, 8, 10], restSec: 120 },
  ],
  blocks: ({ distanceM, rounds, restSec }, { by }) => [
    intervals(
      'Repeats',
      {
        rounds: by(...rounds),
        restSec,
        minRounds: 4,
        note: 'Walk or jog the rest. The last should be as fast as the first.',
      },
      [run(distanceM, 'interval')],
    ),
    easyExtra(by(5, 10, 25)),
  ],
});
