import { family } from '../family';
import { easyRunning, type Three } from '../notation';

export const longRun = family<Three>({
  id: 'long-run',
  title: 'Long run',
  purpose: 'Time on your feet, so that the last kilometres of the race feel like the first.',
  kind: 'endurance',
  focus: 'endurance',
  hard: false,
  long: true,
  steps: [
    [40, 50, 70],
    [45, 55, 75],
    [50, 60, 80],
    [55, 65, 85],
    [60, 70, 90],
    [65, 75, 95],
    [70, 80, 100],
    [75, 85, 100],
  ],
  blocks: (minutes, { by }) => [
    easyRunning(
      by(...minutes),
      by(
        'Start slower than feels right. Walking one minute in every ten is fine.',
        'Start slower than feels right, and finish with something left.',
        'Keep it conversational. Past 75 minutes, practise the drink or gel you will race with.',
      ),
    ),
  ],
});
