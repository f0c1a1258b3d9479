import { family } from '../family';
import { easyExtra, forTime, run, seconds, station, type Three } from '../notation';

export const relaySharpener = family<Three>({
  id: 'relay-sharpener',
  title: 'Your legs in miniature',
  purpose:
    'A taste of both your legs keeps you sharp while the volume drops. Stop while it feels good.',
  kind: 'station_run',
  focus: 'stamina',
  hard: false,
  legBlock: 0,
  steps: [[300, 400, 500]],
  blocks: (runM, { by }) => [
    forTime(
      'Relay pace',
      { rounds: 1, note: 'A steady run first, then each leg at the speed you will race it.' },
      [
        run(2 * by(...runM), 'race'),
        run(by(...runM), 'interval'),
        station('farmers_carry', 0.2, { rpe: 6 }),
        seconds('walk', 180, { rpe: 2 }),
        run(by(...runM), 'interval'),
        station('wall_ball', 0.2, { rpe: 6 }),
      ],
    ),
    easyExtra(by(0, 5, 10)),
  ],
});
