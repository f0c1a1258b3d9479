import { family } from '../family';
import { amrap, easyExtra, lift, metres, sets } from '../notation';

export const keepStrength = family<{ count: number }>({
  id: 'strength-maintenance',
  title: 'Last strength session',
  purpose: 'A few crisp sets keep your strength without making you sore.',
  kind: 'strength',
  focus: 'strength',
  hard: false,
  steps: [{ count: 5 }],
  blocks: ({ count }, { by }) => [
    sets(
      'Squat and swing',
      {
        rounds: by(2, 3, 3),
        restSec: 90,
        minRounds: 1,
        note: 'A weight you know, and far fewer reps than you could do.',
      },
      [
        by(
          lift('kb_goblet_squat', count + 3, 1.1),
          lift('back_squat', count, 1),
          lift('back_squat', count, 1),
        ),
        lift('kb_swing', count * 2, 1),
      ],
    ),
    amrap(
      'Smooth stations',
      {
        timeCapSec: by(10, 12, 15) * 60,
        note: 'Move well and rest when you like. The score does not matter.',
      },
      [
        metres('sled_push', 15, { rpe: 6 }),
        metres('sled_pull', 15, { rpe: 6 }),
        metres('farmers_carry', 40, { rpe: 6 }),
        metres('sandbag_lunge', 10, { rpe: 6 }),
      ],
    ),
    easyExtra(by(5, 5, 10)),
  ],
});
