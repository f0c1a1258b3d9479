import { family } from '../family';
import { easyExtra, intervals, seconds } from '../notation';

export const stationTurns = family<{ workSec: number; restSec: number }>({
  id: 'doubles-turns',
  title: 'You go, I go',
  purpose:
    'Doubles stations are short, quick turns. Trains you to go fast and recover in your partner’s turn.',
  kind: 'functional',
  focus: 'stamina',
  hard: false,
  steps: [
    { workSec: 25, restSec: 40 },
    { workSec: 30, restSec: 40 },
    { workSec: 30, restSec: 30 },
    { workSec: 35, restSec: 35 },
    { workSec: 40, restSec: 40 },
    { workSec: 45, restSec: 45 },
    { workSec: 45, restSec: 35 },
  ],
  blocks: ({ workSec, restSec }, { by, alone }) => [
    intervals(
      'Turns',
      {
        rounds: by(5, 7, 8),
        restSec,
        minRounds: 2,
        note: alone
          ? 'Faster than you would go in singles. Step right away from the kit in each rest, and start on the beep.'
          : 'Your partner works during your rest. Count for each other, and note who is faster at what.',
      },
      ['ski', 'burpee_broad_jump', 'row', 'sandbag_lunge', 'wall_ball'].map((id) =>
        seconds(id, workSec, { rpe: 7 }),
      ),
    ),
    easyExtra(by(8, 10, 25)),
  ],
});
