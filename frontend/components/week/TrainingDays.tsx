import { ISO_WEEKDAYS, weekdayName } from '@hyrox/domain/calendar/dayLabels';
import { type ReactElement } from 'react';
import { Key } from '@/components/ui/Key';
import { Labelled } from '@/components/ui/Labelled';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type TrainingDaysField } from '@/hooks/profile/useMyWeek';

export function TrainingDays({ days, error, onChange }: TrainingDaysField): ReactElement {
  const toggle = (weekday: number): void =>
    onChange(ISO_WEEKDAYS.filter((each) => days.includes(each) !== (each === weekday)));
  return (
    <Labelled
      label="Training days"
      hint="Two or more. Hard sessions are kept apart for you."
      error={error}
    >
      <View role="group" aria-label="Training days" className="flex-row flex-wrap gap-1">
        {ISO_WEEKDAYS.map((weekday) => {
          const on = days.includes(weekday);
          return (
            <Key
              key={weekday}
              role="checkbox"
              label={weekdayName(weekday)}
              aria-checked={on}
              face={on ? 'tint' : 'raised'}
              onPress={() => toggle(weekday)}
              className="min-h-12 grow"
            >
              <Text variant="smallStrong" tone={on ? 'accent' : 'ink'}>
                {weekdayName(weekday).slice(0, 3)}
              </Text>
            </Key>
          );
        })}
      </View>
    </Labelled>
  );
}
