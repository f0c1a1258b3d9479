import { family } from '../family';
import { easyExtra, lift, metres, reps, sets } from '../notation';

export const squatDay = family<{ count: number; load: number; wallBalls: number }>({
  id: 'squat-strength',
  title: 'Squat strength',
  purpose:
    'The stronger your squat, the smaller the share of it that the sled and wall balls take.',
  kind: 'strength',
  focus: 'strength',
  hard: false,
  steps: [
    { count: 8, load: 0.9, wallBalls: 12 },
    { count: 6, load: 1, wallBalls: 15 },
    { count: 5, load: 1.1, wallBalls: 18 },
    { count: 4, load: 1.2, wallBalls: 20 },
    { count: 3, load: 1.25, wallBalls: 22 },
  ],
  blocks: ({ count, load, wallBalls }, { by }) => [
    sets(
      'Squat',
      {
        rounds: by(3, 4, 5),
        restSec: 150,
        minRounds: 3,
        note: 'Do two lighter sets first. End each set with two good reps still in you.',
      },
      [lift('back_squat', count, load)],
    ),
    sets('Lunge and row', { rounds: by(3, 3, 4), restSec: 75, optional: true }, [
      lift('db_split_squat', 16, load),
      lift('db_row', 20, load),
    ]),
    sets('Ski and wall balls', { rounds: by(3, 4, 4), restSec: 60, minRounds: 1 }, [
      metres('ski', 250, { paceZone: 'race' }),
      reps('wall_ball', wallBalls + by(-2, 0, 4)),
    ]),
    easyExtra(by(10, 15, 25)),
  ],
});
