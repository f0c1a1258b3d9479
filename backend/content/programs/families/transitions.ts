import { family } from '../family';
import { easyExtra, forTime, run, station, type Three } from '../notation';

export const transitions = family<{ runM: Three; share: number }>({
  id: 'transitions',
  title: 'In and out',
  purpose:
    'About 7 minutes of a race go on getting to and from the stations. Practise wasting none.',
  kind: 'station_run',
  focus: 'stamina',
  hard: true,
  steps: [
    { runM: [300, 500, 500], share: 0.2 },
    { runM: [400, 600, 600], share: 0.25 },
  ],
  blocks: ({ runM, share }, { by }) => [
    forTime(
      'Quick changes',
      {
        rounds: by(1, 1, 2),
        restSec: 180,
        minRounds: 1,
        note: 'Start each station within five seconds of arriving, and leave at a jog.',
      },
      (['ski', 'burpee_broad_jump', 'row', 'sandbag_lunge', 'wall_ball'] as const).flatMap((id) => [
        run(by(...runM), 'race'),
        station(id, share),
      ]),
    ),
    easyExtra(by(10, 15, 10)),
  ],
});
