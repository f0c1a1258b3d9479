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
    [40, 50, 70],
    [40, 55, 75],
    [45, 55, 80],
    [50, 60, 85],
    [50, 65, 85],
    [55, 65, 85],
    [60, 70, 90],
  ],
  blocks: (minutes, { by }) => [
    easyRunning(by(...minutes), 'Truly easy, so that your fast days can be fast.'),
  ],
});
