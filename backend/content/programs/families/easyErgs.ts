import { family } from '../family';
import { seconds, sets } from '../notation';

export const easyErgs = family<{ minutes: number }>({
  id: 'easy-ergs',
  title: 'Easy ski and row',
  purpose: 'Aerobic time without the pounding, and an economical stroke on both machines.',
  kind: 'endurance',
  focus: 'endurance',
  hard: false,
  steps: [{ minutes: 7 }, { minutes: 8 }],
  blocks: ({ minutes }, { by }) => [
    sets(
      'Ski and row',
      {
        rounds: by(2, 3, 4),
        restSec: 30,
        minRounds: 1,
        note: 'Long strokes and quiet breathing. The last round is as fast as the first.',
      },
      [
        seconds('ski', minutes * 60, { paceZone: 'easy' }),
        seconds('row', minutes * 60, { paceZone: 'easy' }),
      ],
    ),
  ],
});
