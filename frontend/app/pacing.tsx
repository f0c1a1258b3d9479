import { SPLITS_CREDIT } from '@hyrox/domain/catalog/fieldSplits';
import { finishSecIn } from '@hyrox/domain/race/paceDraft';
import { roxzoneText } from '@hyrox/domain/race/raceCard';
import { roxzoneSecIn } from '@hyrox/domain/race/segments';
import { clockText } from '@hyrox/domain/text/time';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { FinishField } from '@/components/raceDay/FinishField';
import { PaceTotals } from '@/components/raceDay/PaceTotals';
import { RaceFieldChoice } from '@/components/raceDay/RaceFieldChoice';
import { SegmentTable } from '@/components/raceDay/SegmentTable';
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
  const pacing = usePacing(useLocalSearchParams<{ eventId?: string }>().eventId);
  const { ready, races, race, draft, categories, saved, changed, units } = pacing;
  const upToDate = saved !== undefined && !changed;
  const label = upToDate ? 'Saved' : 'Save pace plan';
  return (
    <Screen dock={<Button label={label} disabled={!ready || upToDate} onPress={pacing.save} />}>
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
          <RaceFieldChoice
            categories={categories}
            field={draft.division}
            onChange={pacing.setField}
          />
          <FinishField
            label="Target finish time"
            hint={race.isNext ? 'Once saved, it is your goal for this race.' : undefined}
            sec={finishSecIn(draft)}
            insist={pacing.tried}
            onChange={pacing.setFinish}
          />
          <PaceTotals segments={draft.segments} units={units} />
          <SegmentTable draft={draft} units={units} onChange={pacing.setRow} />
          <Text variant="small">
            Change any time and the finish follows. {roxzoneText(roxzoneSecIn(draft.segments))}{' '}
            {SPLITS_CREDIT}
          </Text>
        </>
      ) : (
        <Loading label="Reading your pace plans" />
      )}
    </Screen>
  );
}
