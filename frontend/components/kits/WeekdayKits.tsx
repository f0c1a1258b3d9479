import { kitById, kitsOf } from '@hyrox/domain/athlete/kits';
import { ISO_WEEKDAYS, weekdayName } from '@hyrox/domain/calendar/dayLabels';
import type { Profile } from '@hyrox/domain/model/profile';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { type Option } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';

export function kitOptions(profile: Profile): Option<string>[] {
  return kitsOf(profile).map(({ id, name }) => ({ value: id, label: name }));
}

interface Props {
  profile: Profile;
  weekdays?: readonly number[];
  onChange: (weekdayKits: Profile['weekdayKits']) => void;
}

/** Which kit is at hand on each day of the week. */
export function WeekdayKits({ profile, weekdays = ISO_WEEKDAYS, onChange }: Props): ReactElement {
  const { weekdayKits } = profile;
  return (
    <View className="gap-2">
      {weekdays.map((weekday) => (
        <View key={weekday} className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="strong">{weekdayName(weekday)}</Text>
          <View className="max-w-full">
            <ChipChoice
              label={`Kit on ${weekdayName(weekday)}`}
              options={kitOptions(profile)}
              value={
                kitById(profile, weekdayKits.find((entry) => entry.weekday === weekday)?.kitId).id
              }
              onChange={(kitId) =>
                onChange([
                  ...weekdayKits.filter((entry) => entry.weekday !== weekday),
                  { weekday, kitId },
                ])
              }
            />
          </View>
        </View>
      ))}
    </View>
  );
}
