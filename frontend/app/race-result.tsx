import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { MAX_TEXT_LENGTH } from '@hyrox/domain/model/limits';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { FinishTimeField } from '@/components/pacing/FinishTimeField';
import { SplitFields } from '@/components/pacing/SplitFields';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useRaceResult } from '@/hooks/raceDay/useRaceResult';

export default function RaceResultScreen(): ReactElement {
  const { sessionId = '' } = useLocalSearchParams<{ sessionId?: string }>();
  const { enrollment, logId, form, change, tried, saving, save } = useRaceResult(sessionId);
  const header = (
    <Header
      back
      label="Race result"
      title={enrollment?.raceName ?? 'Your race'}
      subtitle={enrollment && fullDay(enrollment.raceDate)}
    />
  );
  if (logId)
    return (
      <Screen>
        {header}
        <EmptyState
          icon="trophy"
          title="Your result is saved"
          message="Open it to see or change it."
        >
          <Button label="Open result" onPress={() => router.replace(`/log/${logId}`)} />
        </EmptyState>
      </Screen>
    );
  if (!enrollment)
    return (
      <Screen>
        {header}
        <EmptyState
          icon="flag"
          title="Race not found"
          message="Enter a result from Today, on race day or after it."
        />
      </Screen>
    );
  return (
    <Screen dock={<Button label="Save result" busy={saving} onPress={save} />}>
      {header}
      <FinishTimeField
        label="Finish time"
        text={form.finishText}
        insist={tried}
        onChange={(finishText) => change({ finishText })}
      />
      {enrollment.division.raceCategory !== 'relay' && (
        <Disclosure title="Splits" summary="Optional. They steer your next plan.">
          <SplitFields texts={form.splitTexts} onChange={(splitTexts) => change({ splitTexts })} />
        </Disclosure>
      )}
      <Field
        multiline
        label="Notes"
        maxLength={MAX_TEXT_LENGTH}
        value={form.notes}
        onChangeText={(notes) => change({ notes })}
      />
    </Screen>
  );
}
