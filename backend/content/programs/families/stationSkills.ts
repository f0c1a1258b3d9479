import { STATION_IDS } from '@hyrox/domain/model/vocabulary';
import { family } from '../family';
import { easyExtra, emom, seconds } from '../notation';

export const stationSkills = family<{ workSec: number }>({
  id: 'station-skills',
  title: 'Eight stations EMOM',
  purpose: 'All eight stations in race order, in pieces short enough to do perfectly.',
  kind: 'functional',
  focus: 'stamina',
  hard: false,
  steps: [{ workSec: 25 }, { workSec: 30 }, { workSec: 35 }, { workSec: 40 }],
  blocks: ({ workSec }, { by }) => [
    emom(
      'Race order',
      {
        rounds: by(3, 4, 5),
        minRounds: 1,
        note: 'Work to the race standard, then walk to the next station.',
      },
      STATION_IDS.map((id) => seconds(id, workSec, { rpe: 6 })),
    ),
    easyExtra(by(10, 10, 15)),
  ],
});
