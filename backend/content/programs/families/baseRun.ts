import { family } from '../family';
import { easyRunning, type Three } from '../notation';

export const baseRun = family<Three>({
  id: 'base-long-run',
  title: 'Long run',
  purpose: 'Regular easy distance, to make your legs ready for the program ahead.',
  kind: 'endurance',
  focus: 'endurance',
  hard: false,
  long: true,
  steps: [
    [35, 45, 60],
    [40, 50, 65],
    [40, 50, 65],
    [40, 50, 65],
    [45, 55, 70],
  ],
  blocks: (minutes, { by }) => [
    easyRunning(by(...minutes), 'Slow enough to talk the whole way. Gentle hills are welcome.'),
  ],
});
