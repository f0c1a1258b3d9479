import { family } from '../family';
import { easyRunning, type Three } from '../notation';

export const cutbackRun = family<Three>({
  id: 'cutback-run',
  title: 'Shorter long run',
  purpose: 'Keeps the habit of a long run while your legs catch up with the training.',
  kind: 'endurance',
  focus: 'endurance',
  hard: false,
  long: true,
  steps: [
    [35, 45, 60],
    [40, 50, 65],
  ],
  blocks: (minutes, { by }) => [
    easyRunning(by(...minutes), 'Finish wanting more. Soft ground is a good idea.'),
  ],
});
