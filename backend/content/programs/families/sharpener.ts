import { family } from '../family';
import { easyExtra, forTime, run, station, type Three } from '../notation';

export const sharpener = family<Three>({
  id: 'race-week-sharpener',
  title: 'Race-pace reminder',
  purpose: 'A little race pace keeps you sharp while the volume drops. Stop while it feels good.',
  kind: 'station_run',
  focus: 'stamina',
  hard: false,
  steps: [[500, 800, 1000]],
  blocks: (runM, { by }) => [
    forTime(
      'Race pace',
      { rounds: 1, note: 'Race pace and no faster, even if you feel wonderful.' },
      [
        run(by(...runM), 'race'),
        station('ski', 0.25, { paceZone: 'race' }),
        run(by(...runM), 'race'),
        station('row', 0.25, { paceZone: 'race' }),
        run(by(...runM), 'race'),
        station('wall_ball', 0.15, { rpe: 6 }),
      ],
    ),
    easyExtra(by(0, 5, 10)),
  ],
});
