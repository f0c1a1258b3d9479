import { type StationId } from '@hyrox/domain/model/vocabulary';
import { family } from '../family';
import { easyExtra, forTime, run, station, type Three } from '../notation';

export const runAndTurns = family<{ stations: StationId[]; share: number; runM: Three }>({
  id: 'doubles-run-and-turns',
  title: 'Run together, work in turns',
  purpose: 'Short, hard turns at the stations, then straight back to a quick run.',
  kind: 'station_run',
  focus: 'stamina',
  hard: true,
  steps: [
    {
      stations: ['ski', 'sled_push', 'sled_pull', 'burpee_broad_jump'],
      share: 0.25,
      runM: [400, 600, 800],
    },
    {
      stations: ['row', 'farmers_carry', 'sandbag_lunge', 'wall_ball'],
      share: 0.25,
      runM: [400, 600, 800],
    },
    {
      stations: ['ski', 'sled_push', 'sled_pull', 'burpee_broad_jump'],
      share: 0.3,
      runM: [500, 750, 1000],
    },
    {
      stations: ['row', 'farmers_carry', 'sandbag_lunge', 'wall_ball'],
      share: 0.3,
      runM: [500, 750, 1000],
    },
    {
      stations: ['ski', 'sled_push', 'burpee_broad_jump', 'wall_ball'],
      share: 0.35,
      runM: [550, 800, 1000],
    },
    {
      stations: ['row', 'sled_pull', 'sandbag_lunge', 'wall_ball'],
      share: 0.35,
      runM: [600, 850, 1000],
    },
  ],
  blocks: ({ stations, share, runM }, { by, alone }) => [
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
      stations.flatMap((id) => [run(by(...runM), 'race'), station(id, share, { rpe: 8 })]),
    ),
    easyExtra(by(0, 0, 15)),
  ],
});
