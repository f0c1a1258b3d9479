import { family } from '../family';
import { easyRunning, type Three } from '../notation';

export const shakeOut = family<Three>({
  id: 'shake-out',
  title: 'Shake-out',
  purpose: 'A short jog to stay loose. The work is done.',
  kind: 'recovery',
  focus: 'endurance',
  hard: false,
  steps: [[15, 20, 20]],
  blocks: (minutes, { by }) => [
    easyRunning(
      by(...minutes),
      'Go through the eight stations in your head, and how you will break each one up.',
    ),
  ],
});
