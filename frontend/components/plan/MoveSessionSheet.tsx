import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type MoveOption } from '@hyrox/domain/plan/moveSession';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type SessionMove } from '@/hooks/plan/useMoveSession';

function OptionRow({
  option,
  onPress,
}: {
  option: MoveOption;
  onPress: () => unknown;
}): ReactElement {
  const { day, swapsWith, warnings } = option;
  const what = swapsWith ? `Swap with ${swapsWith}` : 'Free day';
  return (
    <Card dense label={[`${shortDay(day)}: ${what}.`, ...warnings].join(' ')} onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{shortDay(day)}</Text>
          <Text variant="small">{what}</Text>
          {warnings.map((warning) => (
            <Text key={warning} variant="small" tone="warning">
              {warning}
            </Text>
          ))}
        </View>
        <Icon
          name={warnings.length > 0 ? 'warning' : swapsWith ? 'swap-horizontal' : 'arrow-forward'}
          color={warnings.length > 0 ? 'warning' : 'accent'}
        />
      </View>
    </Card>
  );
}

export function MoveSessionSheet({ moving, moveTo, close }: SessionMove): ReactElement | null {
  if (!moving) return null;
  const { title, day, options } = moving;
  return (
    <Sheet title={`Move ${title}`} onClose={close}>
      <Text variant="small">
        {options.length > 0
          ? `Planned for ${shortDay(day)}. Choose its new day.`
          : 'No day near this one is free before your race. Skip it instead: one session changes little.'}
      </Text>
      <View className="gap-2">
        {options.map((option) => (
          <OptionRow key={option.day} option={option} onPress={() => moveTo(option)} />
        ))}
      </View>
    </Sheet>
  );
}
