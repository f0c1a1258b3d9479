import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import type { Profile } from '@hyrox/domain/model/profile';
import { type Joint, JOINTS } from '@hyrox/domain/model/vocabulary';
import { countOf, listOf } from '@hyrox/domain/text/words';
import { type ReactElement, useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipSet } from '@/components/ui/ChipGroup';
import { optionsOf } from '@/components/ui/options';
import { Section } from '@/components/ui/Section';
import { View } from '@/components/ui/View';
import { ask } from '@/utils/feedback';
import { ExclusionSheet } from './ExclusionSheet';

type Limits = Pick<Profile, 'sparedJoints' | 'excludedExerciseIds'>;

/** "sparing knees", "2 exercises left out". Empty without limits. */
export function limitWords({ sparedJoints, excludedExerciseIds }: Limits): string[] {
  return [
    sparedJoints.length > 0 && `sparing ${listOf(sparedJoints)}`,
    excludedExerciseIds.length > 0 && `${countOf(excludedExerciseIds.length, 'exercise')} left out`,
  ].filter((words) => words !== false);
}

/** A treadmill would otherwise stand in for the road, and hurt as much. */
const RUNS = ['run', 'treadmill_run', 'treadmill_hill_run'];

function askIfRunningHurts(): Promise<boolean | undefined> {
  return ask({
    title: 'Does running hurt?',
    message: 'Jumps and deep knee bends are left out. Running stays, unless it hurts too.',
    choices: [{ label: 'Running hurts', value: true, variant: 'secondary' }],
    cancel: 'Running is fine',
  });
}

interface Props {
  limits: Limits;
  onChange: (changed: Partial<Limits>) => unknown;
}

/** The joints to spare and the exercises never to give. */
export function LimitChoices({ limits, onChange }: Props): ReactElement {
  const { sparedJoints, excludedExerciseIds: excluded } = limits;
  const [picking, setPicking] = useState(false);
  const toggleExcluded = (id: string): unknown =>
    onChange({
      excludedExerciseIds: excluded.includes(id)
        ? excluded.filter((other) => other !== id)
        : [...excluded, id],
    });

  async function spare(joints: Joint[]): Promise<void> {
    const addsKnees = joints.includes('knees') && !sparedJoints.includes('knees');
    await onChange({ sparedJoints: joints });
    if (addsKnees && !excluded.includes('run') && (await askIfRunningHurts()))
      await onChange({ excludedExerciseIds: [...new Set([...excluded, ...RUNS])] });
  }

  return (
    <>
      <Section
        title="Spare my"
        hint="Holds in your plan and in generated workouts until you change it. Have lasting pain looked at."
      >
        <ChipSet
          label="Spare my"
          options={optionsOf(JOINTS)}
          values={sparedJoints}
          onChange={(joints) => void spare(joints)}
        />
      </Section>
      <Section title="Never give me" hint="Your plan gives a stand-in instead.">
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
    </>
  );
}
