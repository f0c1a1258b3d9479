import { family } from '../family';
import { easyExtra, lift, reps, sets } from '../notation';

export const singleLeg = family<{ count: number; load: number }>({
  id: 'single-leg-strength',
  title: 'Single-leg strength',
  purpose: 'Running, lunging and pushing a sled all happen on one leg at a time.',
  kind: 'strength',
  focus: 'strength',
  hard: false,
  steps: [
    { count: 16, load: 0.8 },
    { count: 20, load: 0.8 },
    { count: 18, load: 1 },
    { count: 12, load: 0.9 },
  ],
  blocks: ({ count, load }, { by }) => [
    sets(
      'Split squat and row',
      { rounds: by(3, 4, 5), restSec: 75, minRounds: 2, note: 'Weaker side first, then match it.' },
      [lift('kb_split_squat', count, load), lift('kb_row', count, load)],
    ),
    sets('Balance and press', { rounds: by(2, 3, 4), restSec: 75, minRounds: 2 }, [
      reps(
        by('single_leg_deadlift', 'kb_single_leg_deadlift', 'kb_single_leg_deadlift'),
        count - 4,
      ),
      lift('kb_press', count - 4, load),
    ]),
    sets('Hips and calves', { rounds: by(2, 3, 3), restSec: 45, optional: true }, [
      reps('single_leg_bridge', count),
      reps(by('calf_raise', 'single_leg_calf_raise', 'single_leg_calf_raise'), count),
    ]),
    easyExtra(by(10, 10, 15)),
  ],
});
