import { family } from '../family';
import { easyRunning, type Three } from '../notation';

export const relayRun = family<Three>({
  id: 'relay-run',
  title: 'Long run',
  purpose: 'Enough endurance to recover between fast legs, and no more than a relay needs.',
  kind: 'endurance',
  focus: 'endurance',
  hard: false,
  long: true,
  steps: [
    [40, 50, 65],
    [40, 55, 70],
    [45, 55, 70],
    [50, 60, 75],
    [50, 65, 80],
    [55, 65, 80],
    [60, 70, 85],
  ],
  blocks: (minutes, { by }) => [
    easyRunning(by(...minutes), 'Truly easy, so that your fast days can be fast.'),
  ],
});
