import { STATION_IDS, type StationId } from '@hyrox/domain/model/vocabulary';
import { family, type Family } from '../family';
import { easyExtra, forTime, run, station, type Three } from '../notation';

const runAndTurns = (id: string, title: string, stations: readonly StationId[]): Family =>
  family<{ share: number; runM: Three }>({
    id,
    title,
    purpose: 'Short, hard turns at the stations, then straight back to a quick run.',
    kind: 'station_run',
    focus: 'stamina',
    hard: true,
    steps: [
      { share: 0.25, runM: [400, 600, 800] },
      { share: 0.3, runM: [500, 750, 900] },
      { share: 0.35, runM: [600, 850, 1000] },
    ],
    blocks: ({ share, runM }, { by, alone }) => [
      forTime(
        'Runs and turns',
        {
          rounds: 2,
          restSec: 180,
          minRounds: 2,
          note: alone
            ? 'The amounts are your share. Do each as two fast turns, standing still for 20 seconds in between.'
            : 'The amounts are your share. Do each as two fast turns. The stronger runner takes the last turn.',
        },
        stations.flatMap((each) => [run(by(...runM), 'race'), station(each, share, { rpe: 8 })]),
      ),
      easyExtra(by(0, 5, 15)),
    ],
  });

export const frontInTurns = runAndTurns(
  'doubles-front-half',
  'Front half in turns',
  STATION_IDS.slice(0, 4),
);

export const backInTurns = runAndTurns(
  'doubles-back-half',
  'Back half in turns',
  STATION_IDS.slice(4),
);
