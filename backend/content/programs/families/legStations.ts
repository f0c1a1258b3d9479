import { family } from '../family';
import { easyExtra, intervals, station, type Three } from '../notation';

export const legStations = family<{ share: number; rounds: Three; restSec: number }>({
  id: 'relay-stations',
  title: 'Your two stations',
  purpose: 'You have only two stations, so be the team’s specialist at both.',
  kind: 'functional',
  focus: 'stamina',
  hard: false,
  legBlock: 0,
  steps: [
    { share: 0.2, rounds: [5, 6, 7], restSec: 90 },
    { share: 0.25, rounds: [4, 6, 7], restSec: 100 },
    { share: 0.3, rounds: [4, 5, 6], restSec: 110 },
    { share: 0.35, rounds: [3, 5, 5], restSec: 120 },
    { share: 0.4, rounds: [3, 4, 5], restSec: 135 },
    { share: 0.5, rounds: [2, 3, 4], restSec: 150 },
    { share: 0.6, rounds: [2, 3, 3], restSec: 180 },
  ],
  blocks: ({ share, rounds, restSec }, { by }) => [
    intervals(
      'Your stations',
      {
        rounds: by(...rounds),
        restSec,
        minRounds: 2,
        note: 'Each piece unbroken, at the speed you want on race day.',
      },
      [station('farmers_carry', share, { rpe: 7 }), station('wall_ball', share, { rpe: 7 })],
    ),
    easyExtra(by(10, 15, 30)),
  ],
});
