import { family } from '../family';
import { easyExtra, intervals, metres, reps, sets, type Three } from '../notation';

export const wallBalls = family<{ set: Three; burpeeM: number }>({
  id: 'wall-ball-builder',
  title: 'Wall balls and burpees',
  purpose: 'The two stations where most time is lost, in sets that you can repeat.',
  kind: 'functional',
  focus: 'stamina',
  hard: false,
  steps: [
    { set: [10, 15, 20], burpeeM: 10 },
    { set: [12, 20, 25], burpeeM: 15 },
    { set: [15, 25, 30], burpeeM: 20 },
    { set: [20, 30, 35], burpeeM: 25 },
  ],
  blocks: ({ set, burpeeM }, { by }) => [
    intervals(
      'Wall balls',
      {
        rounds: by(5, 5, 6),
        restSec: 60,
        minRounds: 3,
        note: 'Unbroken sets, to full depth. Drop your arms while the ball is in the air.',
      },
      [reps('wall_ball', by(...set))],
    ),
    sets(
      'Burpees and row',
      {
        rounds: by(4, 5, 6),
        restSec: 45,
        minRounds: 2,
        note: 'Step up from the floor and keep one rhythm. Recover on the rower.',
      },
      [metres('burpee_broad_jump', burpeeM), metres('row', 400, { paceZone: 'easy' })],
    ),
    easyExtra(by(0, 8, 20)),
  ],
});
