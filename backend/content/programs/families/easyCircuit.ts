import { family } from '../family';
import { amrap, metres, reps, type Three } from '../notation';

export const easyCircuit = family<{ ergM: number; count: number; minutes: Three }>({
  id: 'aerobic-circuit',
  title: 'Aerobic circuit',
  purpose: 'Steady mixed work that builds your engine and gets you used to changing movement.',
  kind: 'functional',
  focus: 'stamina',
  hard: false,
  steps: [
    { ergM: 300, count: 10, minutes: [22, 32, 42] },
    { ergM: 400, count: 12, minutes: [24, 34, 45] },
    { ergM: 500, count: 14, minutes: [26, 36, 48] },
    { ergM: 350, count: 8, minutes: [18, 26, 35] },
  ],
  blocks: ({ ergM, count, minutes }, { by }) => [
    amrap(
      'Keep moving',
      {
        timeCapSec: by(...minutes) * 60,
        note: 'One pace from start to finish, slow enough that you never need to stop.',
      },
      [
        metres('row', ergM, { paceZone: 'easy' }),
        reps('walking_lunge', count, { rpe: 5 }),
        metres('ski', ergM, { paceZone: 'easy' }),
        reps('wall_ball', count, { rpe: 5 }),
        metres('farmers_carry', 40, { rpe: 5 }),
      ],
    ),
  ],
});
