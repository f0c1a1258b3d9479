import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { JOINTS, RACE_PARTS } from '@hyrox/domain/model/vocabulary';
import { RACE_PART_LABELS } from '@hyrox/domain/text/labels';
import { capitalised, countOf, listOf } from '@hyrox/domain/text/words';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipSet } from '@/components/ui/ChipGroup';
import { Disclosure } from '@/components/ui/Disclosure';
import { optionsOf } from '@/components/ui/options';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import type { GeneratorForm } from '@/hooks/useGeneratorForm';
import { ExclusionSheet } from './ExclusionSheet';

/** What is set, so that nothing shapes a workout unseen. */
function summaryOf({
  choices: { quiet, stations },
  profile: { sparedJoints, excludedExerciseIds },
}: GeneratorForm): string {
  const parts = [
    quiet && 'quiet',
    sparedJoints.length > 0 && `sparing ${listOf(sparedJoints)}`,
    stations.length > 0 && listOf(stations.map((part) => RACE_PART_LABELS[part])),
    excludedExerciseIds.length > 0 && `${countOf(excludedExerciseIds.length, 'exercise')} left out`,
  ].filter(Boolean);
  return capitalised(parts.join(' · ')) || 'Noise, sore joints, stations to work on';
}

export function FineTuning(form: GeneratorForm): ReactElement {
  const { choices, choose, profile, setLimits } = form;
  const { sparedJoints, excludedExerciseIds: excluded } = profile;
  const [picking, setPicking] = useState(false);
  const toggleExcluded = (id: string): unknown =>
    setLimits({
      excludedExerciseIds: excluded.includes(id)
        ? excluded.filter((other) => other !== id)
        : [...excluded, id],
    });
  return (
    <Disclosure title="More options" summary={summaryOf(form)}>
      <Toggle
        label="Quiet, small space"
        hint="No jumping, throwing or travelling. It fits on a mat."
        value={choices.quiet}
        onChange={(quiet) => choose({ quiet })}
      />
      <Section title="Work on">
        <ChipSet
          label="Work on"
          options={optionsOf(RACE_PARTS, RACE_PART_LABELS)}
          values={choices.stations}
          onChange={(stations) => choose({ stations })}
        />
      </Section>
      <Section title="Spare my" hint="Kept until you change it. Have lasting pain looked at.">
        <ChipSet
          label="Spare my"
          options={optionsOf(JOINTS)}
          values={sparedJoints}
          onChange={(joints) => void setLimits({ sparedJoints: joints })}
        />
      </Section>
      <Section title="Never give me">
        <View className="flex-row flex-wrap gap-2">
          {excluded.map((id) => (
            <Chip
              key={id}
              icon="close"
              label={exerciseOf(id).name}
              spokenLabel={`Allow ${exerciseOf(id).name} again`}
              onPress={() => toggleExcluded(id)}
            />
          ))}
          <Chip icon="add" label="Choose exercises" onPress={() => setPicking(true)} />
        </View>
      </Section>
      {picking && (
        <ExclusionSheet
          excluded={excluded}
          onToggle={toggleExcluded}
          onClose={() => setPicking(false)}
        />
      )}
    </Disclosure>
  );
}
