import { family } from '../family';
import { easyExtra, intervals, metres, type Three } from '../notation';

export const sledTurns = family<{ distanceM: number; turns: Three; restSec: number }>({
  id: 'doubles-sleds',
  title: 'Sleds in turns',
  purpose:
    'In doubles you push one fast length and hand over. Trains speed on the sled, and the swap.',
  kind: 'sled',
  focus: 'strength',
  hard: false,
  steps: [
    { distanceM: 10, turns: [6, 8, 10], restSec: 75 },
    { distanceM: 15, turns: [5, 7, 9], restSec: 75 },
    { distanceM: 15, turns: [6, 8, 10], restSec: 60 },
    { distanceM: 15, turns: [6, 8, 10], restSec: 45 },
  ],
  blocks: ({ distanceM, turns, restSec }, { by, alone }) => [
    intervals(
      'Push',
      {
        rounds: by(...turns),
        restSec,
        minRounds: 3,
        note: alone
          ? 'Drive the whole length. Stay on your feet through the rest, as you would behind your partner.'
          : 'Your partner pushes during your rest. Follow close behind, ready to take the poles.',
      },
      [metres('sled_push', distanceM, { rpe: 7 })],
    ),
    intervals(
      'Pull',
      {
        rounds: by(...turns) - 2,
        restSec: restSec + 15,
        minRounds: 2,
        note: alone
          ? 'One length without a pause, then clear the rope in your rest.'
          : 'Your partner pulls during your rest. Agree a word for the swap.',
      },
      [metres('sled_pull', distanceM, { rpe: 7 })],
    ),
    easyExtra(by(5, 10, 20)),
  ],
});
