import { family } from '../family';
import { seconds, sets } from '../notation';

export const taperErgs = family<{ minutes: number }>({
  id: 'race-week-ergs',
  title: 'Machine tune-up',
  purpose: 'Settles your damper, foot straps and rhythm on both machines, off your feet.',
  kind: 'recovery',
  focus: 'endurance',
  hard: false,
  steps: [{ minutes: 6 }],
  blocks: ({ minutes }) => [
    sets(
      'Ski and row',
      {
        rounds: 2,
        restSec: 30,
        minRounds: 1,
        note: 'Note your settings: you will set them yourself on race day.',
      },
      [
        seconds('ski', minutes * 60, { paceZone: 'easy' }),
        seconds('row', minutes * 60, { paceZone: 'easy' }),
      ],
    ),
  ],
});
