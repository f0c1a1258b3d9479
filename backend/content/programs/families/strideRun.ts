import { family } from '../family';
import { easyRunning, intervals, metres, type Three } from '../notation';

export const strideRun = family<{ minutes: Three; strides: number }>({
  id: 'stride-run',
  title: 'Easy run with strides',
  purpose: 'Keeps your legs quick on an easy day.',
  kind: 'endurance',
  focus: 'endurance',
  hard: false,
  steps: [
    { minutes: [20, 30, 40], strides: 4 },
    { minutes: [20, 30, 40], strides: 5 },
    { minutes: [25, 35, 45], strides: 6 },
  ],
  blocks: ({ minutes, strides }, { by }) => [
    easyRunning(by(...minutes)),
    intervals(
      'Strides',
      {
        rounds: strides,
        restSec: 45,
        minRounds: 3,
        note: 'Quick and relaxed, never a sprint. Walk back.',
      },
      [metres('strides', 80, { rpe: 6 })],
    ),
  ],
});
