import { family } from '../family';
import { easyExtra, forTime, metres, seconds, sets } from '../notation';

export const gripCarry = family<{ carryM: number; lungeM: number }>({
  id: 'carry-and-lunge',
  title: 'Carry and lunge',
  purpose: 'Grip and legs that last, so that neither the bells nor the bag go down.',
  kind: 'functional',
  focus: 'stamina',
  hard: false,
  steps: [
    { carryM: 60, lungeM: 15 },
    { carryM: 80, lungeM: 20 },
    { carryM: 100, lungeM: 25 },
    { carryM: 120, lungeM: 30 },
  ],
  blocks: ({ carryM, lungeM }, { by }) => [
    forTime(
      'Ski, carry, lunge',
      {
        rounds: by(4, 6, 7),
        restSec: 90,
        minRounds: 2,
        note: 'Steady throughout. Finish each carry without putting it down.',
      },
      [
        metres('ski', 300, { paceZone: 'easy' }),
        metres('farmers_carry', carryM, { rpe: 6 }),
        metres('sandbag_lunge', lungeM, { rpe: 6 }),
      ],
    ),
    sets('Grip and trunk', { rounds: 3, restSec: 45, optional: true }, [
      seconds('dead_hang', by(20, 30, 45)),
      seconds('side_plank', 60),
    ]),
    easyExtra(by(0, 0, 15)),
  ],
});
