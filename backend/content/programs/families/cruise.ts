import { family } from '../family';
import { easyExtra, intervals, runFor, type Three } from '../notation';

export const cruise = family<{ minutes: number; rounds: Three }>({
  id: 'cruise-intervals',
  title: 'Threshold intervals',
  purpose: 'Lifts the effort that you can hold for an hour, which is close to race effort.',
  kind: 'run_intervals',
  focus: 'endurance',
  hard: true,
  steps: [
    { minutes: 4, rounds: [4, 6, 7] },
    { minutes: 5, rounds: [4, 5, 7] },
    { minutes: 6, rounds: [4, 5, 6] },
    { minutes: 8, rounds: [3, 4, 5] },
  ],
  blocks: ({ minutes, rounds }, { by }) => [
    intervals(
      'Threshold',
      {
        rounds: by(...rounds),
        restSec: by(120, 90, 60),
        minRounds: 2,
        note: 'Comfortably hard: a few words at a time. Faster is not better.',
      },
      [runFor(minutes, 'threshold')],
    ),
    easyExtra(by(5, 10, 20)),
  ],
});
