import { type Phase } from '@hyrox/domain/model/vocabulary';
import { type ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useColors } from '@/hooks/shell/useTheme';
import { PHASE_LOOKS } from './planText';

/** A phase's name behind its colour, which is also that of its bars in the charts. */
export function PhaseMark({ phase }: { phase: Phase }): ReactElement {
  const backgroundColor = useColors()[PHASE_LOOKS[phase].color];
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />
      <Text variant="tag" className="shrink">
        {phase}
      </Text>
    </View>
  );
}
