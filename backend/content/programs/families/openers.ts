import { family } from '../family';
import { easyRunning, intervals, metres, type Three } from '../notation';

export const openers = family<Three>({
  id: 'openers',
  title: 'Openers',
  purpose: 'A short jog and a few quick strides, so that rested legs do not go flat.',
  kind: 'endurance',
  focus: 'endurance',
  hard: false,
  steps: [[15, 20, 25]],
  blocks: (minutes, { by }) => [
    easyRunning(by(...minutes)),
    intervals(
      'Strides',
      { rounds: 4, restSec: 45, minRounds: 2, note: 'Light and relaxed. Walk back.' },
      [metres('strides', 80, { rpe: 6 })],
    ),
  ],
});
