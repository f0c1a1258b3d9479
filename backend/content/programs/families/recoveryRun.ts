import { family } from '../family';
import { easyRunning, type Three } from '../notation';

export const recoveryRun = family<Three>({
  id: 'recovery-run',
  title: 'Recovery run',
  purpose: 'Loosens your legs after hard work. Slower is better today.',
  kind: 'recovery',
  focus: 'endurance',
  hard: false,
  steps: [[20, 30, 35]],
  blocks: (minutes, { by }) => [
    easyRunning(by(...minutes), 'If your legs are still sore, walk it instead.'),
  ],
});
