import { family } from '../family';
import { easyExtra, intervals, station } from '../notation';

export const stationTest = family<{ note: string }>({
  id: 'station-test',
  title: 'Ski, row and wall-ball test',
  purpose: 'Three fresh efforts that set your machine paces and show your progress.',
  kind: 'benchmark',
  focus: 'stamina',
  hard: true,
  steps: [
    { note: 'Even pacing gives the best time.' },
    { note: 'Start at last time’s pace, and beat it in the second half.' },
  ],
  blocks: ({ note }, { by }) => [
    intervals('Three efforts', { rounds: 1, restSec: 360, note }, [
      station('ski', 1, { rpe: 9 }),
      station('row', 1, { rpe: 9 }),
      station('wall_ball', by(0.5, 1, 1), { rpe: 9 }),
    ]),
    easyExtra(by(0, 10, 15)),
  ],
});
