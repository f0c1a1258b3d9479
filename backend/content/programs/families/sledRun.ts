import { family } from '../family';
import { easyExtra, forTime, metres, run, type Three } from '../notation';

export const sledRun = family<{ sledM: number; runM: Three }>({
  id: 'sled-and-run',
  title: 'Sled into run',
  purpose:
    'The runs after the sleds are the hardest of the race. Learn to find your pace on heavy legs.',
  kind: 'sled',
  focus: 'stamina',
  hard: true,
  steps: [
    { sledM: 15, runM: [400, 600, 800] },
    { sledM: 25, runM: [400, 600, 800] },
    { sledM: 25, runM: [500, 800, 1000] },
  ],
  blocks: ({ sledM, runM }, { by }) => [
    forTime(
      'Push, run, pull, run',
      {
        rounds: by(3, 3, 4),
        restSec: 150,
        minRounds: 2,
        note: 'Short steps for the first 200 m of each run. Your legs will come back.',
      },
      [
        metres('sled_push', sledM),
        run(by(...runM), 'race'),
        metres('sled_pull', sledM),
        run(by(...runM), 'race'),
      ],
    ),
    easyExtra(by(0, 10, 15)),
  ],
});
