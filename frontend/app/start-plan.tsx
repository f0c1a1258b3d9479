import { kitsOf } from '@hyrox/domain/athlete/kits';
import { dayAndMonth, shortDay } from '@hyrox/domain/calendar/dayLabels';
import { mondayOf, shiftDay } from '@hyrox/domain/calendar/days';
import { type ProgramTemplate } from '@hyrox/domain/model/program';
import { countOf } from '@hyrox/domain/text/words';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { WeekdayKits } from '@/components/kits/WeekdayKits';
import { PlanPreview, planSize } from '@/components/plan/PlanPreview';
import { TrainingDays } from '@/components/plan/TrainingDays';
import { CatalogueState } from '@/components/programs/CatalogueState';
import { programShape } from '@/components/programs/programText';
import { TeamQuestions } from '@/components/programs/TeamQuestions';
import { TooCloseNotice } from '@/components/programs/TooCloseNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { DateField } from '@/components/ui/DateField';
import { Header } from '@/components/ui/Header';
import { Labelled } from '@/components/ui/Labelled';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/NumberField';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useProgram } from '@/hooks/programs/usePrograms';
import { type PlanStart, useStartPlan } from '@/hooks/programs/useStartPlan';

const WHEN_EARLY = [
  { value: 'base_weeks', label: 'Add base weeks' },
  { value: 'start_later', label: 'Start later' },
] as const;

/** A plan's weeks count from its first day, which surprises whoever expects them to begin on Monday. */
function weekSpanHint(startDate: string): string | undefined {
  if (mondayOf(startDate) === startDate) return undefined;
  const [from, to] = [startDate, shiftDay(startDate, 6)].map((day) => shortDay(day).slice(0, 3));
  return `Each week of the plan will run ${from} to ${to}.`;
}

function Dates({
  form,
  set,
  errors,
  today,
  raceName,
  fullLengthDate,
  spareWeeks,
  tooClose,
  preview,
}: PlanStart): ReactElement {
  const refusal = preview?.refusal;
  const monday = shiftDay(mondayOf(today), 7);
  return (
    <>
      <DateField
        label="Race date"
        value={form.raceDate}
        min={today}
        hint={form.noRace ? 'A base block, which ends in a test on this day.' : raceName}
        error={errors.raceDate}
        onChange={(raceDate) => set({ raceDate, noRace: undefined })}
      />
      {!form.raceDate && (
        <View className="-mt-3 flex-row">
          <Chip
            label={`No race yet: a base block to ${shortDay(fullLengthDate)}`}
            onPress={() => set({ raceDate: fullLengthDate, noRace: true })}
          />
        </View>
      )}
      <DateField
        label="Start date"
        value={form.startDate}
        min={today}
        hint={weekSpanHint(form.startDate)}
        error={errors.startDate}
        onChange={(startDate) => set({ startDate })}
      />
      <View className="-mt-3">
        <ChipChoice
          label="Usual start dates"
          options={[
            { value: today, label: 'Today' },
            { value: monday, label: `Monday ${dayAndMonth(monday)}` },
          ]}
          value={form.startDate}
          onChange={(startDate) => set({ startDate })}
        />
      </View>
      {form.raceDate && tooClose ? (
        <TooCloseNotice startDate={form.startDate} raceDate={form.raceDate} />
      ) : null}
      {refusal && !tooClose ? <Notice warning message={refusal} /> : null}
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
    </>
  );
}

function StartForm({ template }: { template: ProgramTemplate }): ReactElement {
  const state = useStartPlan(template);
  const { form, set, errors, trainee, preview, today } = state;
  return (
    <Screen
      dock={
        <>
          {preview?.value && (
            <Text variant="small" tone="ink" className="text-center">
              {planSize(preview.value)}
            </Text>
          )}
          <Button
            label="Start this plan"
            busy={state.busy}
            disabled={state.tooClose}
            onPress={state.start}
          />
        </>
      }
    >
      <Header back label={template.title} title="Start plan" subtitle={programShape(template)} />
      <View className="gap-5">
        <Dates {...state} />
        <TrainingDays
          days={form.trainingDays}
          error={errors.trainingDays}
          onChange={(trainingDays) => set({ trainingDays })}
        />
        <TeamQuestions category={template.raceCategory} {...{ form, set, errors }} />
        {kitsOf(trainee).length > 1 && form.trainingDays.length > 0 && (
          <Labelled
            label="Where you train"
            hint="Sled and machine work goes on the days that have them."
          >
            <Card dense>
              <WeekdayKits
                profile={trainee}
                weekdays={form.trainingDays}
                onChange={(weekdayKits) => set({ weekdayKits })}
              />
            </Card>
          </Labelled>
        )}
        <NumberField
          kind="clock"
          label="5 km time"
          placeholder="25:30"
          hint="Optional. Your run paces come from it; without it, you run by effort."
          value={form.fiveKmSec}
          error={errors.fiveKmSec}
          onChange={(fiveKmSec) => set({ fiveKmSec })}
        />
      </View>
      {preview?.value && <PlanPreview plan={preview.value} today={today} />}
    </Screen>
  );
}

export default function StartPlanScreen(): ReactElement {
  const { templateId = '' } = useLocalSearchParams<{ templateId?: string }>();
  const program = useProgram(templateId);
  if (program.data) return <StartForm template={program.data} />;
  return (
    <Screen>
      <Header back label="Plans" title="Start plan" />
      <CatalogueState {...program} />
    </Screen>
  );
}
