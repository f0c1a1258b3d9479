import { STATION_IDS } from '@hyrox/domain/model/vocabulary';
import { family } from '../family';
import { easyExtra, forTime, station } from '../notation';

export const chipper = family<{ share: number }>({
  id: 'station-chipper',
  title: 'Station chipper',
  purpose: 'The eight stations back to back with no running, to practise how you break them up.',
  kind: 'functional',
  focus: 'stamina',
  hard: true,
  steps: [{ share: 0.3 }, { share: 0.4 }, { share: 0.5 }],
  blocks: ({ share }, { by }) => [
    forTime(
      'Eight stations',
      {
        rounds: by(2, 2, 3),
        restSec: 240,
        minRounds: 1,
        note: 'Decide your sets before you start, and rest before you have to.',
      },
      STATION_IDS.map((id) => station(id, share)),
    ),
    easyExtra(by(0, 15, 15)),
  ],
});
