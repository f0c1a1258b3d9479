import { type Phase } from '@hyrox/domain/model/vocabulary';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { PHASE_LOOKS } from './planText';

/** A phase's name behind its colour, which is also that of its bars in the charts. */
export function PhaseMark({ phase }: { phase: Phase }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className="h-2 w-2 rounded-sm"
        style={{ backgroundColor: COLORS[PHASE_LOOKS[phase].color] }}
      />
      <Text variant="tag" className="shrink tracking-[0.6px]">
        {phase}
      </Text>
    </View>
  );
}
