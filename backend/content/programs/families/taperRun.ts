import { family } from '../family';
import { easyRunning, type Three } from '../notation';

export const taperRun = family<Three>({
  id: 'taper-run',
  title: 'Last longer run',
  purpose: 'Holds your fitness while the tiredness drains away.',
  kind: 'endurance',
  focus: 'endurance',
  hard: false,
  long: true,
  steps: [[35, 45, 55]],
  blocks: (minutes, { by }) => [
    easyRunning(by(...minutes), 'Wear the shoes and clothes that you will race in.'),
  ],
});
