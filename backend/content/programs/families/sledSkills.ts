import { family } from '../family';
import { easyExtra, metres, reps, seconds, sets, type Three } from '../notation';

export const sledSkills = family<{ distanceM: number; rounds: Three }>({
  id: 'sled-technique',
  title: 'Sled technique',
  purpose:
    'Grooves the push and the pull of the sled stations, at an effort that lets you think about them.',
  kind: 'sled',
  focus: 'strength',
  hard: false,
  steps: [
    { distanceM: 15, rounds: [4, 6, 7] },
    { distanceM: 20, rounds: [4, 6, 7] },
    { distanceM: 25, rounds: [4, 5, 7] },
  ],
  blocks: ({ distanceM, rounds }, { by }) => [
    sets(
      'Push',
      {
        rounds: by(...rounds),
        restSec: 75,
        minRounds: 2,
        note: 'Try straight arms, then forearms on the poles. Keep the one that feels stronger.',
      },
      [metres('sled_push', distanceM, { rpe: 6 })],
    ),
    sets(
      'Pull',
      {
        rounds: by(...rounds),
        restSec: 75,
        minRounds: 2,
        note: 'Lean back and walk it. Your legs last longer than your arms.',
      },
      [metres('sled_pull', distanceM, { rpe: 6 })],
    ),
    sets('Calves and trunk', { rounds: by(2, 3, 3), restSec: 45, optional: true }, [
      reps('calf_raise', 15),
      seconds('side_plank', 60),
    ]),
    easyExtra(by(10, 10, 15)),
  ],
});
