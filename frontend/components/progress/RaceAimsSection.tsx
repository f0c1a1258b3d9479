import { partsText } from '@hyrox/domain/learning/readinessText';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement } from 'react';
import { FinishTimeField } from '@/components/pacing/FinishTimeField';
import { RaceFieldChoice } from '@/components/pacing/RaceFieldChoice';
import { SplitFields } from '@/components/pacing/SplitFields';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Section } from '@/components/ui/Section';
import { type RaceAims } from '@/hooks/raceDay/useRaceAims';

/** A relay's splits are four people's. */
const OWN_RACES = ['open', 'pro', 'doubles'] as const;

export function RaceAimsSection({ aims }: { aims: RaceAims }): ReactElement {
  const { weakest, goalSec, hasLastRace, lastRace, changeLastRace } = aims;
  const hint =
    weakest.length > 0
      ? `Most time to gain: ${partsText(weakest)}. Your plan gives them extra work, and its simulations carry a target for each segment.`
      : 'Add either, and your plan gives your two weakest stations extra work and sets targets for its simulations.';
  return (
    <Section title="Goal and last race" hint={hint}>
      <Disclosure title="Goal time" summary={goalSec ? clockText(goalSec) : 'Not set'}>
        <FinishTimeField
          label="Goal finish time"
          text={aims.goalText}
          insist={aims.goalRefused}
          onChange={aims.setGoalText}
        />
        <Button
          variant="secondary"
          label={goalSec && aims.goalText.trim() === '' ? 'Remove goal' : 'Save goal'}
          onPress={aims.saveGoal}
        />
      </Disclosure>
      <Disclosure title="Last race’s splits" summary={hasLastRace ? 'Saved' : 'Not entered'}>
        <RaceFieldChoice
          categories={OWN_RACES}
          field={lastRace.field}
          onChange={(field) => changeLastRace({ field })}
        />
        <SplitFields texts={lastRace.texts} onChange={(texts) => changeLastRace({ texts })} />
        <Button variant="secondary" label="Save splits" onPress={aims.saveLastRace} />
        {hasLastRace && (
          <Button variant="danger" label="Remove splits" onPress={aims.removeLastRace} />
        )}
      </Disclosure>
    </Section>
  );
}
