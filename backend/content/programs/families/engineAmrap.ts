import { family } from '../family';
import { amrap, easyExtra, metres, reps } from '../notation';

export const engineAmrap = family<{ ergM: number; burpeeM: number; wallBalls: number }>({
  id: 'engine-amrap',
  title: 'Engine AMRAPs',
  purpose: 'Holding one pace through changing work is what the stations ask of you.',
  kind: 'functional',
  focus: 'stamina',
  hard: false,
  steps: [
    { ergM: 250, burpeeM: 10, wallBalls: 10 },
    { ergM: 300, burpeeM: 15, wallBalls: 12 },
    { ergM: 400, burpeeM: 20, wallBalls: 15 },
    { ergM: 500, burpeeM: 20, wallBalls: 20 },
  ],
  blocks: ({ ergM, burpeeM, wallBalls }, { by }) => [
    amrap(
      'Ski, burpee, carry',
      {
        timeCapSec: by(13, 18, 22) * 60,
        note: 'Steady, not all out. Every round should take the same time.',
      },
      [
        metres('ski', ergM, { rpe: 6 }),
        metres('burpee_broad_jump', burpeeM, { rpe: 6 }),
        metres('farmers_carry', 50, { rpe: 6 }),
      ],
    ),
    amrap(
      'Row, lunge, wall balls',
      {
        timeCapSec: by(13, 18, 22) * 60,
        note: 'Walk until your breathing settles before you start this one.',
      },
      [
        metres('row', ergM, { rpe: 6 }),
        metres('sandbag_lunge', 10, { rpe: 6 }),
        reps('wall_ball', wallBalls, { rpe: 6 }),
      ],
    ),
    easyExtra(by(8, 10, 22)),
  ],
});
