import { ISO_WEEKDAYS, weekdayName } from '@hyrox/domain/calendar/dayLabels';
import { type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Labelled } from '@/components/ui/Labelled';
import { Text } from '@/components/ui/Text';

interface Props {
  days: readonly number[];
  /** As many as the program has sessions a week. */
  needed: number;
  onChange: (days: number[]) => void;
}

function problemWith(chosen: number, needed: number): string | undefined {
  if (chosen === needed) return undefined;
  return chosen < needed
    ? `This plan has ${needed} days a week. Choose ${needed - chosen} more.`
    : `This plan has ${needed} days a week. Take ${chosen - needed} off.`;
}

export function TrainingDays({ days, needed, onChange }: Props): ReactElement {
  const toggle = (weekday: number): void =>
    onChange(ISO_WEEKDAYS.filter((each) => days.includes(each) !== (each === weekday)));
  return (
    <Labelled
      label="Training days"
      hint={`Any ${needed}. Hard sessions are kept apart for you.`}
      error={problemWith(days.length, needed)}
    >
      <View role="group" aria-label="Training days" className="flex-row flex-wrap gap-1">
        {ISO_WEEKDAYS.map((weekday) => {
          const on = days.includes(weekday);
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-label={weekdayName(weekday)}
              aria-checked={on}
              onPress={() => toggle(weekday)}
              className={`min-h-12 min-w-11 grow items-center justify-center rounded px-1 active:opacity-70 ${on ? 'bg-accent' : 'bg-raised'}`}
            >
              <Text variant="smallStrong" tone={on ? 'page' : 'ink'}>
                {weekdayName(weekday).slice(0, 3)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Labelled>
  );
}
