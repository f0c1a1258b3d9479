import { RACE_CATEGORIES } from '@hyrox/domain/model/vocabulary';
import { SPLITS_CREDIT } from '@hyrox/domain/pacing/fieldSplits';
import { targetTextOf } from '@hyrox/domain/pacing/paceDraft';
import { clockText } from '@hyrox/domain/text/time';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { FinishTimeField } from '@/components/pacing/FinishTimeField';
import { PaceTotals } from '@/components/pacing/PaceTotals';
import { RaceFieldChoice } from '@/components/pacing/RaceFieldChoice';
import { SegmentTable } from '@/components/pacing/SegmentTable';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { usePacing } from '@/hooks/raceDay/usePacing';

export default function PacingScreen(): ReactElement {
  const pacing = usePacing(useLocalSearchParams<{ eventId?: string; enrollmentId?: string }>());
  const { ready, races, race, draft, saved, changed, units } = pacing;
  const upToDate = saved !== undefined && !changed;
  return (
    <Screen
      dock={
        <Button
          label={upToDate ? 'Saved' : 'Save pace plan'}
          disabled={!ready || upToDate}
          onPress={pacing.save}
        />
      }
    >
      <Header
        back
        label="Race splits"
        title="Pacing"
        actions={
          saved && (
            <IconButton
              label="Delete pace plan"
              icon="trash-outline"
              color="warning"
              onPress={pacing.remove}
            />
          )
        }
      />
      {ready ? (
        <>
          <Select label="Race" options={races} value={race.value} onChange={pacing.chooseRace} />
          {saved && changed && (
            <Notice
              message={`Saving replaces the ${clockText(saved.targetSec)} plan for this race.`}
            />
          )}
          <RaceFieldChoice categories={RACE_CATEGORIES} field={draft} onChange={pacing.setField} />
          {draft.raceCategory === 'relay' && (
            <Notice message="There are no relay figures, so this uses the Open shares." />
          )}
          <FinishTimeField
            label="Target finish time"
            text={targetTextOf(draft)}
            onChange={pacing.setTarget}
          />
          <PaceTotals segments={draft.segments} units={units} />
          <SegmentTable draft={draft} units={units} onChange={pacing.setSegment} />
          <Text variant="small">
            Change any segment and the finish time follows. The roxzone is the way between track and
            stations. {SPLITS_CREDIT}
          </Text>
        </>
      ) : (
        <Loading label="Reading your pace plans" />
      )}
    </Screen>
  );
}
