import { family } from '../family';
import { easyExtra, forTime, run, station, type Three } from '../notation';

export const relayLegs = family<{ runM: Three; share: number }>({
  id: 'relay-legs',
  title: 'Your relay legs',
  purpose: 'A fast run straight into your own station, as each of your legs will be.',
  kind: 'station_run',
  focus: 'stamina',
  hard: true,
  legBlock: 0,
  steps: [
    { runM: [400, 600, 800], share: 0.3 },
    { runM: [500, 700, 800], share: 0.35 },
    { runM: [500, 800, 900], share: 0.4 },
    { runM: [600, 800, 1000], share: 0.45 },
    { runM: [700, 900, 1000], share: 0.5 },
    { runM: [800, 1000, 1000], share: 0.55 },
  ],
  blocks: ({ runM, share }, { by }) => [
    forTime(
      'Run into station',
      {
        rounds: by(2, 3, 3),
        restSec: 240,
        minRounds: 1,
        note: 'Take your first reps at once. Walk for a minute after the first station.',
      },
      [
        run(by(...runM), 'threshold'),
        station('farmers_carry', share, { rpe: 8 }),
        run(by(...runM), 'threshold'),
        station('wall_ball', share, { rpe: 8 }),
      ],
    ),
    easyExtra(by(5, 5, 25)),
  ],
});
