import { STATION_IDS } from '@hyrox/domain/model/vocabulary';
import { family } from '../family';
import { easyExtra, forTime, run, station, type Three } from '../notation';

export const frontHalf = family<{ runM: Three; share: number }>({
  id: 'front-half',
  title: 'Front half',
  purpose:
    'Ski, sleds and burpees with runs between. Going too hard here is the commonest mistake.',
  kind: 'station_run',
  focus: 'stamina',
  hard: true,
  steps: [
    { runM: [300, 500, 700], share: 0.3 },
    { runM: [400, 600, 800], share: 0.4 },
    { runM: [500, 750, 1000], share: 0.5 },
  ],
  blocks: ({ runM, share }, { by }) => [
    forTime(
      'Stations 1 to 4',
      {
        rounds: 2,
        restSec: 180,
        minRounds: 2,
        note: 'Hold back in the first round, and match its time in the second.',
      },
      STATION_IDS.slice(0, 4).flatMap((id) => [station(id, share), run(by(...runM), 'race')]),
    ),
    easyExtra(by(0, 5, 15)),
  ],
});
