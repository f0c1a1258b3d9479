import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type MoveOption } from '@hyrox/domain/plan/moveSession';
import { type ReactElement } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type SessionMove } from '@/hooks/plan/useMoveSession';

function dayText({ swapsWith, besides }: MoveOption): string {
  if (swapsWith) return `Swap with ${swapsWith}`;
  return besides ? `On the same day as ${besides}` : 'Free day';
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
          <ListCard
            key={option.day}
            title={shortDay(option.day)}
            detail={dayText(option)}
            onPress={() => moveTo(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
