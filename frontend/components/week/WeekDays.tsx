import { kitById, minutesOn } from '@hyrox/domain/athlete/kits';
import { commitmentsOn, commitmentTitle, weekdayKitId } from '@hyrox/domain/athlete/weekForm';
import { ISO_WEEKDAYS, weekdayName } from '@hyrox/domain/calendar/dayLabels';
import { sumOf } from '@hyrox/domain/model/arithmetic';
import { type Profile } from '@hyrox/domain/model/profile';
import { minutesText } from '@hyrox/domain/text/time';
import { countOf } from '@hyrox/domain/text/words';
import { type ReactElement, useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type ProfileFields } from '@/hooks/profile/useProfileDraft';
import { DayFields } from './DayFields';

/** A bar is full at this, or at the longest day if that is longer. */
const FULL_BAR_MIN = 90;

interface Day {
  weekday: number;
  trains: boolean;
  minutes: number;
  isCommitted: boolean;
  text: string;
}

function daysOf(draft: Profile, trainingDays: readonly number[]): Day[] {
  return ISO_WEEKDAYS.map((weekday) => {
    const trains = trainingDays.includes(weekday);
    const day = { weekday, trains, isCommitted: false };
    const commitments = commitmentsOn(draft, weekday);
    if (commitments.length > 0) {
      const names = commitments.map((each) => commitmentTitle(each) + (each.hard ? ', hard' : ''));
      const minutes = sumOf(commitments.map((each) => each.minutes));
      return { ...day, minutes, isCommitted: true, text: `${minutes} min · ${names.join(' · ')}` };
    }
    if (!trains) return { ...day, minutes: 0, text: 'Rest' };
    const minutes = minutesOn(draft, weekday);
    const { name } = kitById(draft, weekdayKitId(draft, weekday));
    const pinned = draft.longRunDay === weekday ? ' · Long run' : '';
    return { ...day, minutes, text: `${minutes} min · ${name}${pinned}` };
  });
}

/** "4 days · up to 4 h 30 min" */
export function weekText(draft: Profile, trainingDays: readonly number[]): string {
  const days = daysOf(draft, trainingDays).filter(({ minutes }) => minutes > 0);
  return `${countOf(days.length, 'day')} · up to ${minutesText(sumOf(days.map(({ minutes }) => minutes)))}`;
}

interface Props {
  fields: ProfileFields;
  trainingDays: readonly number[];
}

/** The seven days, of which one at a time opens. Put it in a Card or a Disclosure. */
export function WeekDays({ fields, trainingDays }: Props): ReactElement {
  const [opened, open] = useState<number>();
  const days = daysOf(fields.draft, trainingDays);
  const fullMin = Math.max(FULL_BAR_MIN, ...days.map(({ minutes }) => minutes));
  return (
    <View>
      {days.map(({ weekday, trains, minutes, isCommitted, text }) => (
        <View key={weekday} className={weekday > 1 ? 'border-t border-line' : ''}>
          <Tap
            aria-label={`${weekdayName(weekday)}, ${text}`}
            aria-expanded={opened === weekday}
            onPress={() => open(opened === weekday ? undefined : weekday)}
            className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-70"
          >
            <Text variant="strong" tone={minutes > 0 ? 'ink' : 'muted'} className="min-w-10">
              {weekdayName(weekday).slice(0, 3)}
            </Text>
            <View className="flex-1 gap-1.5">
              <Text variant="small" tone={minutes > 0 ? 'ink' : 'muted'}>
                {text}
              </Text>
              {minutes > 0 && (
                <View
                  className={`h-1.5 rounded-full ${isCommitted ? 'bg-data' : 'bg-accent'}`}
                  style={{ width: `${(100 * minutes) / fullMin}%` }}
                />
              )}
            </View>
            <Icon name={opened === weekday ? 'chevron-up' : 'chevron-down'} size={18} />
          </Tap>
          {opened === weekday && <DayFields {...{ fields, weekday, trains }} />}
        </View>
      ))}
    </View>
  );
}
