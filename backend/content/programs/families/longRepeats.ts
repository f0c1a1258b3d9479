import { family } from '../family';
import { easyExtra, intervals, run, type Three } from '../notation';

export const longRepeats = family<{ distanceM: Three; rounds: Three }>({
  id: 'long-repeats',
  title: 'Long repeats',
  purpose: 'Works your aerobic system at its limit, a few minutes at a time.',
  kind: 'run_intervals',
  focus: 'endurance',
  hard: true,
  steps: [
    { distanceM: [600, 800, 1000], rounds: [4, 5, 5] },
    { distanceM: [700, 1000, 1100], rounds: [4, 5, 5] },
    { distanceM: [800, 1100, 1200], rounds: [4, 5, 5] },
  ],
  blocks: ({ distanceM, rounds }, { by }) => [
    intervals(
      'Repeats',
      {
        rounds: by(...rounds),
        restSec: 150,
        minRounds: 3,
        note: 'Jog the rest. Stop early if you fall 10 seconds off the pace.',
      },
      [run(by(...distanceM), 'interval')],
    ),
    easyExtra(by(5, 12, 28)),
  ],
});
