import { family } from '../family';
import { easyExtra, forTime, metres } from '../notation';

export const fiveKmTrial = family<{ note: string }>({
  id: 'five-km-trial',
  title: '5 km time trial',
  purpose: 'Your 5 km time sets every run pace in the plan.',
  kind: 'benchmark',
  focus: 'endurance',
  hard: true,
  steps: [
    {
      note: 'Pick a flat route that you can use again. Start at a pace you are sure of, and walk if you need to.',
    },
    {
      note: 'Same route as last time. Run the first kilometre at last time’s average, then press on.',
    },
  ],
  blocks: ({ note }, { by }) => [
    forTime('5 km', { rounds: 1, note }, [metres('run', 5000, { rpe: 9 })]),
    easyExtra(by(0, 10, 25)),
  ],
});
