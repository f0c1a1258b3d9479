import { clockText } from '@hyrox/domain/text/time';
import type { Step } from '@hyrox/domain/timer/steps';
import { stepName } from '@hyrox/domain/timer/stepText';
import type { ReactElement } from 'react';
import { Circle, Svg } from '@/components/ui/svg';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useClock } from '@/hooks/player/useClock';
import { useColors } from '@/hooks/shell/useTheme';
import { LiveClock } from './LiveClock';

const SIZE = 40;
const STROKE = 5;
const RADIUS = (SIZE - STROKE) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function Ring({ lengthSec }: { lengthSec: number }): ReactElement {
  const colors = useColors();
  const share = Math.min(1, useClock('stepSec') / lengthSec);
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Circle {...circle} stroke={colors.line} />
      <Circle
        {...circle}
        stroke={colors.data}
        strokeDasharray={`${share * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
        transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
      />
    </Svg>
  );
}

/** The rest before a lift's next set, in the dock, so that the sets stay in view. */
export function RestRing({ rest, paused }: { rest: Step; paused: boolean }): ReactElement {
  const lengthSec = ((rest.restUntilMs ?? 0) - rest.fromMs) / 1000;
  return (
    <View className="flex-row items-center gap-3 px-2">
      <Ring lengthSec={lengthSec} />
      <LiveClock
        name="stepSec"
        label="Rest left"
        tone={paused ? 'muted' : 'data'}
        runsOut={!paused}
      />
      <Text variant="keyHint" tone={paused ? 'warning' : 'muted'}>
        {paused ? 'Paused' : `${stepName(rest)} · ${clockText(lengthSec)}`}
      </Text>
    </View>
  );
}
