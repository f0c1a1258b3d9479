import { STATION_IDS } from '@hyrox/domain/model/vocabulary';
import { family } from '../family';
import { easyExtra, forTime, run, station, type Three } from '../notation';

export const backHalf = family<{ runM: Three; share: number }>({
  id: 'back-half',
  title: 'Back half',
  purpose:
    'Row, carry, lunges and wall balls with runs between, where races are won on tired legs.',
  kind: 'station_run',
  focus: 'stamina',
  hard: true,
  steps: [
    { runM: [400, 600, 800], share: 0.3 },
    { runM: [450, 700, 900], share: 0.4 },
    { runM: [500, 800, 1000], share: 0.5 },
  ],
  blocks: ({ runM, share }, { by }) => [
    forTime(
      'Stations 5 to 8',
      {
        rounds: 2,
        restSec: 180,
        minRounds: 2,
        note: 'Break the wall balls into planned sets from the first rep.',
      },
      STATION_IDS.slice(4).flatMap((id) => [run(by(...runM), 'race'), station(id, share)]),
    ),
    easyExtra(by(0, 5, 15)),
  ],
});
