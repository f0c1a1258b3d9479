import { dayAndMonth, shortDay } from '@hyrox/domain/calendar/dayLabels';
import { mondayOf, shiftDay } from '@hyrox/domain/calendar/days';
import { countOf } from '@hyrox/domain/text/words';
import { memo, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { DateField } from '@/components/ui/DateField';
import { Labelled } from '@/components/ui/Labelled';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { View } from '@/components/ui/View';
import { TrainingDays } from '@/components/week/TrainingDays';
import { type PlanForm } from '@/hooks/programs/usePlanForm';
import { TooCloseNotice } from './TooCloseNotice';

const WHEN_EARLY = [
  { value: 'base_weeks', label: 'Add base weeks' },
  { value: 'start_later', label: 'Start later' },
] as const;

/** A plan's weeks count from its first day, which surprises whoever expects them to begin on Monday. */
function startHint(startDate: string, today: string): string | undefined {
  if (mondayOf(startDate) === startDate)
    return startDate > today ? 'Weeks match the calendar. Take it easy until then.' : undefined;
  const [from, to] = [startDate, shiftDay(startDate, 6)].map((day) => shortDay(day).slice(0, 3));
  return `Each week of the plan will run ${from} to ${to}.`;
}

function StartDate({ form: { startDate }, set, errors, today, monday }: PlanForm): ReactElement {
  const offered = monday > today ? monday : shiftDay(monday, 7);
  return (
    <View className="gap-2">
      <DateField
        label="Start date"
        value={startDate}
        min={today}
        hint={startHint(startDate, today)}
        error={errors.startDate}
        onChange={(day) => set({ startDate: day })}
      />
      <ChipChoice
        label="Usual start dates"
        options={[
          { value: today, label: 'Today' },
          { value: offered, label: `Monday ${dayAndMonth(offered)}` },
        ]}
        value={startDate}
        onChange={(day) => set({ startDate: day })}
      />
    </View>
  );
}

interface Props {
  dates: PlanForm;
  /** Why the scheduler gives no plan for them. */
  refusal: string | undefined;
}

export const PlanDates = memo(function PlanDates({ dates, refusal }: Props): ReactElement {
  const { form, set, errors, today, raceName, fullLengthDate, spareWeeks, tooClose } = dates;
  return (
    <View className="gap-5">
      <View className="gap-2">
        <DateField
          label="Race date"
          value={form.noRace ? undefined : form.raceDate}
          min={today}
          hint={form.noRace ? 'The block ends in a test. Book a race at any time.' : raceName}
          error={errors.raceDate}
          onChange={(raceDate) => set({ raceDate, noRace: undefined })}
        />
        <View className="flex-row">
          <Chip
            label={`No race yet: a base block to ${shortDay(fullLengthDate)}`}
            selected={form.noRace ?? false}
            onPress={() => set({ noRace: form.noRace ? undefined : true })}
          />
        </View>
      </View>
      <StartDate {...dates} />
      {form.raceDate && tooClose ? (
        <TooCloseNotice startDate={form.startDate} raceDate={form.raceDate} />
      ) : null}
      {refusal ? <Notice warning message={refusal} /> : null}
      {spareWeeks > 0 && (
        <Labelled
          label={`${countOf(spareWeeks, 'week')} to spare`}
          hint={
            form.whenEarly === 'base_weeks'
              ? 'Easy base weeks go in front of the program.'
              : 'The program starts so that it ends on race day.'
          }
        >
          <Segments
            label="Weeks to spare"
            options={WHEN_EARLY}
            value={form.whenEarly}
            onChange={(whenEarly) => set({ whenEarly })}
          />
        </Labelled>
      )}
      <TrainingDays
        days={form.trainingDays}
        error={errors.trainingDays}
        onChange={(trainingDays) => set({ trainingDays })}
      />
    </View>
  );
});
