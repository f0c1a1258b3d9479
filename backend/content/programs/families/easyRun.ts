import { family } from '../family';
import { easyRunning, type Three } from '../notation';

export const easyRun = family<Three>({
  id: 'easy-run',
  title: 'Easy run',
  purpose: 'Builds the aerobic base that half of the race runs on, without adding fatigue.',
  kind: 'endurance',
  focus: 'endurance',
  hard: false,
  steps: [
    [35, 45, 65],
    [35, 45, 65],
    [40, 50, 70],
  ],
  blocks: (minutes, { by }) => [
    easyRunning(
      by(...minutes),
      'You should be able to talk in full sentences. If not, slow down or walk for a minute.',
    ),
  ],
});
