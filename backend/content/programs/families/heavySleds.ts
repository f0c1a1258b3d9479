import { family } from '../family';
import { easyExtra, intervals, metres, sets } from '../notation';

export const heavySleds = family<{ heavyM: number; longM: number; restSec: number }>({
  id: 'heavy-sleds',
  title: 'Heavy sleds',
  purpose:
    'The sleds are where Pro differs most. Short heavy lengths make the working weight feel lighter.',
  kind: 'sled',
  focus: 'strength',
  hard: false,
  steps: [
    { heavyM: 10, longM: 15, restSec: 120 },
    { heavyM: 10, longM: 20, restSec: 120 },
    { heavyM: 15, longM: 25, restSec: 120 },
    { heavyM: 15, longM: 25, restSec: 90 },
  ],
  blocks: ({ heavyM, longM, restSec }, { by }) => [
    intervals(
      'Heavy lengths',
      {
        rounds: by(3, 4, 5),
        restSec: 90,
        minRounds: 2,
        note: 'Short, fast steps. If the sled stalls, take weight off.',
      },
      [
        metres('sled_push', heavyM, { raceLoadShare: 1.1, rpe: 8 }),
        metres('sled_pull', heavyM, { raceLoadShare: 1.1, rpe: 8 }),
      ],
    ),
    sets(
      'Longer lengths',
      {
        rounds: by(2, 3, 3),
        restSec,
        minRounds: 1,
        note: 'Take three breaths at each turn, as you will in the race.',
      },
      [metres('sled_push', longM, { rpe: 7 }), metres('sled_pull', longM, { rpe: 7 })],
    ),
    easyExtra(by(10, 12, 20)),
  ],
});
