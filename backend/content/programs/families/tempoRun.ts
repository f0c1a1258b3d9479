import { family } from '../family';
import { easyExtra, intervals, runFor, type Three } from '../notation';

export const tempoRun = family<Three>({
  id: 'tempo-run',
  title: 'Tempo run',
  purpose: 'Long, even efforts that train you to stay calm at a hard pace.',
  kind: 'run_intervals',
  focus: 'endurance',
  hard: true,
  steps: [
    [9, 13, 16],
    [10, 15, 18],
    [12, 16, 20],
  ],
  blocks: (minutes, { by }) => [
    intervals(
      'Tempo',
      {
        rounds: 2,
        restSec: 180,
        minRounds: 1,
        note: 'Settle in over the first two minutes, then hold it.',
      },
      [runFor(by(...minutes), 'threshold')],
    ),
    easyExtra(by(10, 15, 25)),
  ],
});
