import type { ReactElement } from 'react';
import type { Tone } from '@/components/ui/Text';
import { useClock } from '@/hooks/player/useClock';
import { LargeClock, SmallClock } from './ClockText';

const WARNING_SEC = 10;

interface Props {
  name: Parameters<typeof useClock>[0];
  label: string;
  large?: boolean;
  tone?: Tone;
  /** Turns to the warning colour for the last ten seconds. */
  runsOut?: boolean;
}

/** The only part of the player that redraws as the seconds pass. */
export function LiveClock({ name, label, large, tone, runsOut }: Props): ReactElement {
  const sec = useClock(name);
  const Clock = large ? LargeClock : SmallClock;
  return <Clock label={label} sec={sec} tone={runsOut && sec <= WARNING_SEC ? 'warning' : tone} />;
}
