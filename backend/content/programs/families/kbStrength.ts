import { family } from '../family';
import { easyExtra, lift, metres, reps, sets } from '../notation';

export const kbStrength = family<{ count: number; load: number; carryM: number }>({
  id: 'kettlebell-strength',
  title: 'Kettlebell strength',
  purpose: 'Stronger legs, back and grip, for the sleds, the carry and the lunges.',
  kind: 'strength',
  focus: 'strength',
  hard: false,
  steps: [
    { count: 10, load: 0.9, carryM: 40 },
    { count: 12, load: 0.9, carryM: 50 },
    { count: 10, load: 1.05, carryM: 60 },
    { count: 12, load: 1.05, carryM: 70 },
    { count: 10, load: 1.2, carryM: 80 },
    { count: 8, load: 1.3, carryM: 90 },
  ],
  blocks: ({ count, load, carryM }, { by }) => [
    sets(
      'Squat and row',
      {
        rounds: by(3, 4, 5),
        restSec: 90,
        minRounds: 2,
        note: 'End each set with two good reps still in you.',
      },
      [lift('kb_goblet_squat', count, load), lift('kb_row', count * 2, load)],
    ),
    sets('Hinge and press', { rounds: by(3, 4, 4), restSec: 90, optional: true }, [
      lift('kb_romanian_deadlift', count, load),
      lift('kb_press', 12, load),
    ]),
    sets('Carry, lunge, wall balls', { rounds: by(3, 3, 4), restSec: 75, minRounds: 1 }, [
      metres('farmers_carry', carryM),
      metres('sandbag_lunge', by(10, 20, 20)),
      reps('wall_ball', count + by(0, 3, 8)),
    ]),
    easyExtra(by(8, 12, 22)),
  ],
});
