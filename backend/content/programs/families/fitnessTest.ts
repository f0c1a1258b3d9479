import { family } from '../family';
import { easyExtra, forTime, reps, run, station } from '../notation';

export const fitnessTest = family<{ note: string }>({
  id: 'fitness-test',
  title: 'Fitness test',
  purpose: 'The sport’s standard test, to measure your all-round race fitness.',
  kind: 'benchmark',
  focus: 'stamina',
  hard: true,
  steps: [
    { note: 'One go, against the clock. Stay in control until the row.' },
    { note: 'Use last time’s splits, and aim to gain on the last two parts.' },
  ],
  blocks: ({ note }, { by }) => [
    forTime('The test', { rounds: 1, note }, [
      run(1000, 'threshold'),
      station('burpee_broad_jump', 1, { rpe: 8, note: 'About 50 jumps.' }),
      reps('reverse_lunge', 100, { rpe: 8 }),
      station('row', 1, { rpe: 8 }),
      reps(by('knee_push_up', 'hand_release_push_up', 'hand_release_push_up'), 30, { rpe: 8 }),
      station('wall_ball', 1, { rpe: 9 }),
    ]),
    easyExtra(by(0, 10, 20)),
  ],
});
