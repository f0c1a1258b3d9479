import { family } from '../family';
import { forTime, run, station, type Three } from '../notation';

export const runAndWork = family<{ runM: Three; share: number }>({
  id: 'run-and-work',
  title: 'Run, work, run',
  purpose: 'Running straight after a station, at a pace that lets you notice how it feels.',
  kind: 'station_run',
  focus: 'stamina',
  hard: false,
  steps: [
    { runM: [300, 500, 700], share: 0.15 },
    { runM: [400, 600, 800], share: 0.2 },
    { runM: [500, 700, 900], share: 0.25 },
  ],
  blocks: ({ runM, share }, { by }) => [
    forTime(
      'Three stations',
      {
        rounds: by(2, 3, 3),
        restSec: 120,
        minRounds: 1,
        note: 'Jog straight out of each station, however slowly.',
      },
      [
        station('burpee_broad_jump', share),
        run(by(...runM), 'easy'),
        station('sandbag_lunge', share),
        run(by(...runM), 'easy'),
        station('wall_ball', share),
        run(by(...runM), 'easy'),
      ],
    ),
  ],
});
