import { family } from '../family';
import { easyExtra, intervals, run, type Three } from '../notation';

export const pairKilometres = family<{ rounds: Three; restSec: number }>({
  id: 'doubles-kilometres',
  title: 'Doubles kilometres',
  purpose: 'Shared stations leave you fresher, so doubles is run faster. You still run all 8 km.',
  kind: 'run_intervals',
  focus: 'endurance',
  hard: true,
  steps: [
    { rounds: [4, 6, 7], restSec: 120 },
    { rounds: [5, 7, 8], restSec: 105 },
    { rounds: [6, 8, 8], restSec: 90 },
  ],
  blocks: ({ rounds, restSec }, { by, alone }) => [
    intervals(
      'Kilometres',
      {
        rounds: by(...rounds),
        restSec,
        minRounds: 3,
        note: alone
          ? 'Send your partner your times: the slower runner sets the pace on race day.'
          : 'Run side by side at the slower runner’s pace.',
      },
      [run(1000, by('race', 'threshold', 'threshold'))],
    ),
    easyExtra(by(8, 10, 25)),
  ],
});
