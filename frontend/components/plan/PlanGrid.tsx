import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { type Plan } from '@hyrox/domain/model/plan';
import { weekDays } from '@hyrox/domain/plan/weekDays';
import { byPhase, type WeekSummary } from '@hyrox/domain/plan/weekSummary';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { DAY_STATE_LABELS, DayMark } from './DayMark';
import { PhaseMark } from './PhaseMark';
import { spanText, weekKind } from './planText';

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];
const COLUMN = 'w-[14.28%] items-center justify-center';
const KEY = ['done', 'upcoming', 'missed', 'skipped', 'time_off', 'race'] as const;

interface RowProps {
  week: number;
  /** Names every day that is not a rest day, so it changes whenever the row's marks do. */
  label: string;
  days: ReturnType<typeof weekDays>;
  tally: string;
  today: string;
  selected: boolean;
  onSelect: (week: number) => void;
}

/** A whole row is one target: seven of 44 px would not fit a small phone. */
function WeekRow({ week, label, days, tally, today, selected, onSelect }: RowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onSelect(week)}
      className={`flex-row items-start rounded px-2 active:opacity-70 ${selected ? 'bg-raised' : ''}`}
    >
      <View className="h-11 w-8 justify-center">
        <Text variant="tab" tone={days.some(({ day }) => day === today) ? 'accent' : 'muted'}>
          W{week}
        </Text>
      </View>
      <View className="flex-1 flex-row flex-wrap">
        {days.map(({ day, state }) => (
          <View key={day} className={`h-11 ${COLUMN}`}>
            <DayMark state={state} today={day === today} />
          </View>
        ))}
      </View>
      <View className="h-11 w-8 items-end justify-center">
        <Text variant="tab" tone="muted">
          {tally}
        </Text>
      </View>
    </Pressable>
  );
}

/** Marking one session done should not redraw the other 25 weeks. */
const SteadyRow = memo(WeekRow, (a, b) =>
  (['label', 'tally', 'today', 'selected', 'onSelect'] as const).every((key) => a[key] === b[key]),
);

function rowOf(
  plan: Plan,
  week: WeekSummary,
  today: string,
): Pick<RowProps, 'week' | 'label' | 'days' | 'tally'> {
  const days = weekDays(plan, week, today);
  const spoken = days
    .filter(({ state }) => state !== 'rest')
    .map(({ day, state }) => `${shortDay(day)}: ${DAY_STATE_LABELS[state]}`);
  return {
    week: week.week,
    label: `Week ${week.week}, ${weekKind(week)}. ${spoken.join('. ')}`,
    days,
    tally: week.asked.length > 0 ? `${week.doneCount}/${week.asked.length}` : '',
  };
}

interface Props {
  plan: Plan;
  weeks: readonly WeekSummary[];
  today: string;
  selectedWeek: number;
  onSelect: (week: number) => void;
}

export function PlanGrid({ plan, weeks, today, selectedWeek, onSelect }: Props): ReactElement {
  const { startDate } = plan.enrollment;
  return (
    <View className="gap-2">
      {byPhase(weeks).map(({ phase, weeks: own, ...span }) => (
        <View key={span.from} className="rounded-md bg-card p-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-2 py-2">
            <PhaseMark phase={phase} />
            <Text variant="small">{spanText(span)}</Text>
          </View>
          <View aria-hidden className="flex-row px-10 pb-0.5">
            {COLUMNS.map((offset) => (
              <View key={offset} className={COLUMN}>
                <Text variant="tab" tone="muted">
                  {shortDay(shiftDay(startDate, offset)).slice(0, 2)}
                </Text>
              </View>
            ))}
          </View>
          {own.map((week) => (
            <SteadyRow
              key={week.week}
              {...rowOf(plan, week, today)}
              today={today}
              selected={week.week === selectedWeek}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
      <View aria-hidden className="flex-row flex-wrap gap-y-2 px-2 py-1">
        {KEY.map((state) => (
          <View
            key={state}
            className="native:basis-[33%] flex-row items-center gap-1.5 pr-2 web:min-w-[33%]"
          >
            <DayMark state={state} />
            <Text variant="small">{DAY_STATE_LABELS[state]}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
