import { family } from '../family';
import { easyExtra, intervals, metres, run, type Three } from '../notation';

export const fastKilometres = family<{ rounds: Three; restSec: number; finishM: number }>({
  id: 'fast-kilometres',
  title: 'Fast kilometres',
  purpose: 'A relay kilometre is run close to flat out. This is that effort, with time to recover.',
  kind: 'run_intervals',
  focus: 'endurance',
  hard: true,
  steps: [
    { rounds: [2, 3, 4], restSec: 240, finishM: 150 },
    { rounds: [3, 4, 5], restSec: 225, finishM: 150 },
    { rounds: [3, 4, 5], restSec: 210, finishM: 200 },
    { rounds: [3, 5, 6], restSec: 195, finishM: 200 },
    { rounds: [4, 5, 6], restSec: 180, finishM: 200 },
    { rounds: [4, 5, 6], restSec: 165, finishM: 250 },
  ],
  blocks: ({ rounds, restSec, finishM }, { by }) => [
    intervals(
      'Kilometres',
      {
        rounds: by(...rounds),
        restSec,
        minRounds: 2,
        note: 'Ease off over the last 50 m, as you will before your station.',
      },
      [run(1000, 'interval')],
    ),
    intervals('Turnover', { rounds: by(3, 4, 4), restSec: 75, optional: true }, [
      metres('strides', finishM, { rpe: 8, note: 'Quicker than the kilometres, and relaxed.' }),
    ]),
    easyExtra(by(15, 12, 25)),
  ],
});
