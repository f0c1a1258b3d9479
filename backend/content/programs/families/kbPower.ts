import { family } from '../family';
import { easyExtra, emom, lift, reps, seconds, sets } from '../notation';

export const kbPower = family<{ swings: number; count: number; load: number }>({
  id: 'kettlebell-power',
  title: 'Kettlebell power',
  purpose: 'Fast hips for the SkiErg, the broad jumps and the wall balls.',
  kind: 'strength',
  focus: 'strength',
  hard: false,
  steps: [
    { swings: 10, count: 8, load: 0.9 },
    { swings: 12, count: 10, load: 0.9 },
    { swings: 14, count: 8, load: 1.05 },
    { swings: 16, count: 10, load: 1.05 },
  ],
  blocks: ({ swings, count, load }, { by }) => [
    sets(
      'Jump and drive',
      {
        rounds: by(3, 4, 5),
        restSec: 90,
        minRounds: 2,
        note: 'Every rep is fast. End the set when one is not.',
      },
      [
        reps('broad_jump', 4),
        lift(by('kb_goblet_clean', 'kb_clean', 'kb_snatch'), count, load),
        lift('kb_push_press', count, load),
      ],
    ),
    emom('Swings and wall balls', { rounds: by(5, 7, 8), minRounds: 3 }, [
      lift('kb_swing', swings, load),
      reps('wall_ball', by(8, 10, 12)),
    ]),
    sets('Trunk', { rounds: by(2, 3, 3), restSec: 45, optional: true }, [
      seconds('kb_suitcase_march', 60),
      seconds('plank', by(30, 45, 60)),
    ]),
    easyExtra(by(10, 10, 20)),
  ],
});
