import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '@hyrox/domain/model/limits';
import { RACE_CATEGORIES } from '@hyrox/domain/model/vocabulary';
import { possibleField } from '@hyrox/domain/race/paceDraft';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { FinishField } from '@/components/raceDay/FinishField';
import { RaceFieldChoice } from '@/components/raceDay/RaceFieldChoice';
import { SplitFields } from '@/components/raceDay/SplitFields';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Disclosure } from '@/components/ui/Disclosure';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/profile/useProfile';
import { useRaceResult } from '@/hooks/raceDay/useRaceResult';
import { type ResultParams } from '@/hooks/raceDay/useResultSubject';

export default function RaceResultScreen(): ReactElement {
  const result = useRaceResult(useLocalSearchParams<ResultParams>());
  const { form, change, pasted, isPlanned, today } = result;
  const { sex } = useProfile();
  const header = (
    <Header
      back
      label="Race result"
      title={isPlanned ? form.title : 'Your race'}
      subtitle={isPlanned && form.day ? fullDay(form.day) : undefined}
    />
  );
  if (result.missing || (result.session && (form.day ?? '') > today))
    return (
      <Screen>
        {header}
        <EmptyState
          icon="flag"
          title={result.missing ? 'Race not found' : 'Not raced yet'}
          message="Enter a result from Today, on race day or after it."
        />
      </Screen>
    );

  const given = form.splitsSec.filter(Boolean).length;
  return (
    <Screen dock={<Button label="Save result" onPress={result.save} />}>
      {header}
      <FinishField
        label="Finish time"
        sec={form.finishSec}
        insist={result.tried}
        onChange={(finishSec) => change({ finishSec })}
      />
      {form.division.raceCategory !== 'relay' && (
        <Disclosure
          title="Splits"
          summary={
            given > 0
              ? `${given} of 16`
              : 'Optional. Paste or type them, to see where the minutes are.'
          }
          initiallyOpen={given > 0}
        >
          <Field
            multiline
            label="Paste the table from your results page"
            hint={pasted.reading ?? 'Or type any that you know, without the roxzone.'}
            error={pasted.problem}
            maxLength={MAX_TEXT_LENGTH}
            value={pasted.text}
            onChangeText={result.paste}
          />
          <SplitFields splitsSec={form.splitsSec} onChange={(splitsSec) => change({ splitsSec })} />
        </Disclosure>
      )}
      {!isPlanned && (
        <>
          <RaceFieldChoice
            categories={RACE_CATEGORIES}
            field={form.division}
            onChange={(field) => change({ division: possibleField(field, sex) })}
          />
          <DateField
            label="Race day"
            hint="With its day, the race joins your history."
            value={form.day}
            max={today}
            error={result.dayProblem}
            onChange={(day) => change({ day })}
          />
        </>
      )}
      {form.day !== undefined && (
        <>
          {!isPlanned && (
            <Field
              label="Race name"
              maxLength={MAX_TITLE_LENGTH}
              value={form.title}
              onChangeText={(title) => change({ title })}
            />
          )}
          <Field
            multiline
            label="Notes"
            maxLength={MAX_TEXT_LENGTH}
            value={form.notes}
            onChangeText={(notes) => change({ notes })}
          />
        </>
      )}
      {result.remove && (
        <Button variant="danger" label="Remove this race" onPress={result.remove} />
      )}
    </Screen>
  );
}
