import type { Split } from '@hyrox/domain/model/log';
import { clockText } from '@hyrox/domain/text/time';
import { signedText } from '@hyrox/domain/text/words';
import { secBehind } from '@hyrox/domain/timer/againstTarget';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

function standing(sec: number): string {
  if (sec === 0) return 'On target';
  return sec > 0 ? 'Behind' : 'Ahead';
}

/** In a simulation, the gap to its targets so far. It changes at each Lap. */
export function GapToTarget({ splits }: { splits: readonly Split[] }): ReactElement | null {
  const sec = secBehind(splits);
  if (sec === undefined) return null;
  const tone = sec > 0 ? 'warning' : 'accent';
  return (
    <View
      accessible
      aria-live="polite"
      className={`flex-row flex-wrap items-center justify-between gap-x-3 rounded px-3 ${sec > 0 ? 'bg-warning-dim' : 'bg-accent-dim'}`}
    >
      <Text variant="hero" tone={tone}>
        {signedText(sec, clockText)}
      </Text>
      <Text variant="tag" tone={tone}>
        {standing(sec)}
      </Text>
    </View>
  );
}
