import { type ReactElement } from 'react';
import { LiveClock } from '@/components/player/LiveClock';
import { Button } from '@/components/ui/Button';
import { type LiveSummary } from '@/hooks/player/useLiveWorkout';
import { StateCard } from './StateCard';

const WORDS = {
  running: {
    title: 'In progress',
    message: 'The clock is running.',
    action: 'Back to workout',
  },
  paused: {
    title: 'Paused',
    message: 'Pick it up where you left off.',
    action: 'Back to workout',
  },
  ended: {
    title: 'Not saved yet',
    message: 'Save it so that it counts.',
    action: 'Review and save',
  },
} as const;

export function LiveCard({
  live,
  onResume,
}: {
  live: LiveSummary;
  onResume: () => void;
}): ReactElement {
  const { title, message, action } = WORDS[live.status];
  return (
    <StateCard
      active
      title={title}
      icon="stopwatch"
      color="accent"
      subject={live.title}
      message={message}
    >
      <LiveClock name="totalSec" label="Total time" />
      <Button label={action} onPress={onResume} />
    </StateCard>
  );
}
