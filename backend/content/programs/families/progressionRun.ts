import { family } from '../family';
import { runFor, sets, type Three } from '../notation';

export const progressionRun = family<{ easy: Three; brisk: Three }>({
  id: 'progression-run',
  title: 'Progression run',
  purpose: 'Teaches you to start slowly and finish strongly.',
  kind: 'run_intervals',
  focus: 'endurance',
  hard: true,
  steps: [
    { easy: [15, 20, 30], brisk: [5, 8, 12] },
    { easy: [15, 20, 30], brisk: [7, 11, 15] },
    { easy: [15, 20, 30], brisk: [9, 14, 18] },
    { easy: [10, 15, 20], brisk: [6, 9, 13] },
  ],
  blocks: ({ easy, brisk }, { by }) => [
    sets('Three gears', { rounds: 1, note: 'No stops. Change gear smoothly.' }, [
      runFor(by(...easy), 'easy'),
      runFor(by(...brisk), 'race'),
      runFor(by(2, 4, 6), 'threshold'),
    ]),
  ],
});
