import { family } from '../family';
import { easyExtra, lift, metres, reps, sets } from '../notation';

export const deadliftDay = family<{ count: number; load: number; carryM: number }>({
  id: 'deadlift-strength',
  title: 'Deadlift strength',
  purpose: 'A strong back and grip, for the sled pull, the row and the carry.',
  kind: 'strength',
  focus: 'strength',
  hard: false,
  steps: [
    { count: 6, load: 0.9, carryM: 50 },
    { count: 5, load: 1, carryM: 60 },
    { count: 4, load: 1.1, carryM: 80 },
    { count: 3, load: 1.2, carryM: 100 },
  ],
  blocks: ({ count, load, carryM }, { by }) => [
    sets(
      'Deadlift',
      {
        rounds: by(3, 4, 5),
        restSec: 150,
        minRounds: 3,
        note: 'Do two lighter sets first. Reset on the floor for every rep.',
      },
      [lift('deadlift', count, load)],
    ),
    sets('Pull and press', { rounds: by(3, 4, 4), restSec: 75, optional: true }, [
      lift('barbell_row', 10, load),
      lift('db_push_press', 10, load),
      reps('calf_raise', 15),
    ]),
    sets('Row and carry', { rounds: by(3, 4, 4), restSec: 60, minRounds: 1 }, [
      metres('row', 250, { paceZone: 'race' }),
      metres('farmers_carry', carryM),
    ]),
    easyExtra(by(10, 15, 25)),
  ],
});
