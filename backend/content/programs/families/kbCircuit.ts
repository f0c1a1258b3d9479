import { family } from '../family';
import { easyExtra, intervals, seconds } from '../notation';

export const kbCircuit = family<{ workSec: number; restSec: number }>({
  id: 'kettlebell-circuit',
  title: 'Kettlebell circuit',
  purpose: 'Muscular endurance with one bell, in the patterns that the stations use.',
  kind: 'functional',
  focus: 'stamina',
  hard: false,
  steps: [
    { workSec: 30, restSec: 30 },
    { workSec: 35, restSec: 30 },
    { workSec: 40, restSec: 30 },
    { workSec: 30, restSec: 25 },
  ],
  blocks: ({ workSec, restSec }, { by }) => [
    intervals(
      'Circuit',
      {
        rounds: by(4, 5, 6),
        restSec,
        minRounds: 2,
        note: 'Count your reps in the first round, and match them in the last.',
      },
      [
        seconds('kb_swing', workSec, { baseLoadShare: 0.8 }),
        seconds('step_back_burpee', workSec),
        seconds('kb_thruster', workSec, { baseLoadShare: 0.8 }),
        seconds('kb_two_hand_row', workSec, { baseLoadShare: 0.8 }),
        seconds('reverse_lunge', workSec),
        seconds('plank', workSec),
      ],
    ),
    easyExtra(by(0, 5, 10)),
  ],
});
