import { family } from '../family';
import { easyExtra, lift, metres, sets } from '../notation';

export const proStrength = family<{ count: number; load: number; carryM: number }>({
  id: 'pro-strength',
  title: 'Strength for Pro loads',
  purpose: 'Pro weights punish a lack of plain strength. Heavy lifts, then the heavy stations.',
  kind: 'strength',
  focus: 'strength',
  hard: false,
  steps: [
    { count: 6, load: 1, carryM: 40 },
    { count: 5, load: 1.1, carryM: 50 },
    { count: 4, load: 1.2, carryM: 60 },
    { count: 3, load: 1.3, carryM: 70 },
    { count: 3, load: 1.35, carryM: 80 },
  ],
  blocks: ({ count, load, carryM }, { by }) => [
    sets(
      'Deadlift',
      {
        rounds: by(3, 4, 5),
        restSec: 165,
        minRounds: 3,
        note: 'Do three lighter sets first. No rep should be a grind.',
      },
      [lift('deadlift', count, load)],
    ),
    sets('Squat and press', { rounds: by(3, 3, 4), restSec: 120, optional: true }, [
      lift(by('kb_goblet_squat', 'front_squat', 'front_squat'), count + 2, load),
      lift(by('db_push_press', 'barbell_push_press', 'barbell_push_press'), count + 2, load),
    ]),
    sets('Carry and lunge', { rounds: by(3, 4, 4), restSec: 90, minRounds: 1 }, [
      metres('farmers_carry', carryM),
      metres('sandbag_lunge', by(10, 20, 25)),
    ]),
    easyExtra(by(10, 15, 25)),
  ],
});
