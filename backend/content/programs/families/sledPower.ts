import { family } from '../family';
import { easyExtra, intervals, lift, metres, sets } from '../notation';

export const sledPower = family<{ pushM: number; pullM: number; restSec: number }>({
  id: 'sled-strength',
  title: 'Sled push and pull',
  purpose: 'Builds the drive to keep each sled moving for a whole length.',
  kind: 'sled',
  focus: 'strength',
  hard: false,
  steps: [
    { pushM: 15, pullM: 15, restSec: 105 },
    { pushM: 25, pullM: 15, restSec: 105 },
    { pushM: 25, pullM: 25, restSec: 105 },
    { pushM: 25, pullM: 25, restSec: 75 },
  ],
  blocks: ({ pushM, pullM, restSec }, { by }) => [
    intervals(
      'Push',
      {
        rounds: by(4, 5, 6),
        restSec,
        minRounds: 2,
        note: 'Floors differ. If you cannot finish a length without stopping, take weight off.',
      },
      [metres('sled_push', pushM, { rpe: 7 })],
    ),
    intervals(
      'Pull',
      {
        rounds: by(3, 4, 5),
        restSec,
        minRounds: 2,
        note: 'Keep the rope out from under your feet.',
      },
      [metres('sled_pull', pullM, { rpe: 7 })],
    ),
    sets('Legs and back', { rounds: by(2, 3, 3), restSec: 60, optional: true }, [
      lift('kb_goblet_lunge', 12, 1),
      lift('kb_two_hand_row', 12, 1),
    ]),
    easyExtra(by(10, 12, 20)),
  ],
});
