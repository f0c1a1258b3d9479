import { family } from '../family';
import { easyExtra, lift, reps, seconds, sets } from '../notation';

export const bodyBasics = family<{ count: number; load: number }>({
  id: 'foundation-strength',
  title: 'Foundation strength',
  purpose: 'Squat, hinge, push and pull, done well before they are done heavy.',
  kind: 'strength',
  focus: 'strength',
  hard: false,
  steps: [
    { count: 10, load: 0.8 },
    { count: 12, load: 0.8 },
    { count: 10, load: 0.95 },
    { count: 8, load: 0.85 },
  ],
  blocks: ({ count, load }, { by }) => [
    sets(
      'Squat and pull',
      { rounds: by(3, 4, 5), restSec: 90, minRounds: 2, note: 'Three seconds down on the squat.' },
      [lift('kb_goblet_squat', count, load), lift('kb_two_hand_row', count, load)],
    ),
    sets('Hinge and push', { rounds: by(3, 4, 5), restSec: 90, minRounds: 2 }, [
      lift('kb_romanian_deadlift', count, load),
      reps(by('knee_push_up', 'push_up', 'push_up'), count),
    ]),
    sets('Calves and trunk', { rounds: by(2, 3, 4), restSec: 45, optional: true }, [
      reps('calf_raise', count + 5),
      reps('dead_bug', 12),
      seconds('side_plank', 50),
    ]),
    easyExtra(by(10, 10, 15)),
  ],
});
