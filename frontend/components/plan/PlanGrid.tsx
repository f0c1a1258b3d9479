import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { SESSION_KINDS } from '@hyrox/domain/model/vocabulary';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { byPhase, type WeekDay, weekDays, type WeekSummary } from '@hyrox/domain/plan/weekSummary';
import { KIND_LABELS } from '@hyrox/domain/text/labels';
import { memo, type ReactElement, type ReactNode } from 'react';
import { SURFACES } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { DayMark, KIND_ICONS, markOf, markText, STATUS_LABELS } from './DayMark';
import { PhaseMark } from './PhaseMark';
import { spanText, weekKind } from './planText';

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];
const COLUMN = 'w-[14.28%] items-center justify-center';
const STATUSES = ['done', 'upcoming', 'missed', 'skipped', 'time_off'] as const;

interface RowProps {
  week: number;
  /** Names every day that is not a rest day, so it changes whenever the row's marks do. */
  label: string;
  days: WeekDay[];
  tally: string;
  today: string;
  selected: boolean;
  onSelect: (week: number) => void;
}

/** A whole row is one target: seven of 44 px would not fit a small phone. */
function WeekRow({ week, label, days, tally, today, selected, onSelect }: RowProps): ReactElement {
  return (
    <Tap
      aria-label={label}
      onPress={() => onSelect(week)}
      className={`flex-row items-start rounded px-1.5 active:opacity-70 ${selected ? 'bg-page' : ''}`}
    >
      <View className="h-11 w-5 justify-center">
        <Text variant="keyHint" tone={days.some(({ day }) => day === today) ? 'accent' : 'muted'}>
          {week}
        </Text>
      </View>
      <View className="flex-1 flex-row flex-wrap">
        {days.map((each) => (
          <View key={each.day} className={`h-11 ${COLUMN}`}>
            <DayMark {...markOf(each)} today={each.day === today} />
          </View>
        ))}
      </View>
      <View className="h-11 w-7 items-end justify-center">
        <Text variant="keyHint" tone="muted">
          {tally}
        </Text>
      </View>
    </Tap>
  );
}

/** Marking one session done should not redraw the other 25 weeks. */
const SteadyRow = memo(WeekRow, (a, b) =>
  (['label', 'tally', 'today', 'selected', 'onSelect'] as const).every((key) => a[key] === b[key]),
);

function rowOf(
  plan: DerivedPlan,
  week: WeekSummary,
): Pick<RowProps, 'week' | 'label' | 'days' | 'tally'> {
  const days = weekDays(plan, week);
  const spoken = days
    .filter(({ status }) => status !== 'rest')
    .map((each) => `${shortDay(each.day)}: ${markText(markOf(each))}`);
  return {
    week: week.week,
    label: `Week ${week.week}, ${weekKind(week)}. ${spoken.join('. ')}`,
    days,
    tally: week.asked.length > 0 ? `${week.doneCount}/${week.asked.length}` : '',
  };
}

function KeyEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="native:basis-[48%] flex-row items-center gap-2.5 pr-2 web:min-w-[48%]">
      {children}
      <Text variant="small" className="shrink">
        {label}
      </Text>
    </View>
  );
}

function GridKey({ plan }: { plan: DerivedPlan }): ReactElement {
  const kinds = SESSION_KINDS.filter((kind) => plan.sessions.some((each) => each.kind === kind));
  return (
    <View aria-hidden className="flex-row flex-wrap gap-y-2.5 px-2 py-1">
      {STATUSES.map((status) => (
        <KeyEntry key={status} label={STATUS_LABELS[status]}>
          <DayMark status={status} />
        </KeyEntry>
      ))}
      <KeyEntry label="Hard day">
        <DayMark status="upcoming" hard />
      </KeyEntry>
      {kinds.map((kind) => (
        <KeyEntry key={kind} label={KIND_LABELS[kind]}>
          <View className="w-7 items-center">
            <Icon name={KIND_ICONS[kind]} size={16} color="ink" />
          </View>
        </KeyEntry>
      ))}
    </View>
  );
}

interface Props {
  plan: DerivedPlan;
  weeks: readonly WeekSummary[];
  selectedWeek: number;
  onSelect: (week: number) => void;
}

export function PlanGrid({ plan, weeks, selectedWeek, onSelect }: Props): ReactElement {
  const { startDate } = plan.enrollment;
  return (
    <View className="gap-2">
      {byPhase(weeks).map(({ phase, weeks: own, ...span }) => (
        <View key={span.from} className={`p-1 ${SURFACES.card}`}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-2 py-2">
            <PhaseMark phase={phase} />
            <Text variant="small">{spanText(span)}</Text>
          </View>
          <View aria-hidden className="mx-1.5 flex-row pb-0.5 pl-5 pr-7">
            {COLUMNS.map((offset) => (
              <View key={offset} className={COLUMN}>
                <Text variant="keyHint" tone="muted">
                  {shortDay(shiftDay(startDate, offset)).slice(0, 2)}
                </Text>
              </View>
            ))}
          </View>
          {own.map((week) => (
            <SteadyRow
              key={week.week}
              {...rowOf(plan, week)}
              today={plan.inputs.today}
              selected={week.week === selectedWeek}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
      <GridKey plan={plan} />
    </View>
  );
}
