import { DURATION_MIN } from '@hyrox/domain/model/limits';
import { LEVELS, TRAINING_FOCUSES, type TrainingFocus } from '@hyrox/domain/model/vocabulary';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { optionsOf } from '@/components/ui/options';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { View } from '@/components/ui/View';
import type { Generate } from '@/hooks/generator/useGenerate';
import { FineTuning } from './FineTuning';
import { KitChoice } from './KitChoice';
import { StyleChoice } from './StyleChoice';

const FOCUS_HINTS: Record<TrainingFocus, string> = {
  endurance: 'Intervals that build the engine for 8 km of running.',
  stamina: 'AMRAPs and EMOMs, to keep moving when you are tired.',
  strength: 'Heavier sets with real rest, for the sleds and lunges.',
};

const RACE_FOCUS_HINTS: Record<TrainingFocus, string> = {
  endurance: 'Longer runs, and shorter stations.',
  stamina: 'Runs and stations in the race’s own balance.',
  strength: 'Short runs into heavy stations, with rest. A long one opens with a lift.',
};

export function GeneratorFormView({
  form,
  draft,
  setShowsDraft,
  refusal,
  generate,
}: Generate): ReactElement {
  const { choices, choose, advice } = form;
  const dock = (
    <>
      {refusal ? <Notice warning message={refusal} /> : null}
      <Button label="Generate" icon="flash" onPress={generate} />
    </>
  );
  return (
    <Screen dock={dock}>
      <Header
        label="Home or gym"
        title="Generate"
        actions={
          <>
            <IconButton
              label="Open benchmarks"
              icon="trophy-outline"
              color="accent"
              onPress={() => router.push('/benchmarks')}
            />
            <Button
              label="My Workouts"
              variant="quiet"
              size="small"
              icon="bookmark-outline"
              className="max-w-48"
              onPress={() => router.push('/workouts')}
            />
          </>
        }
      />
      {advice && (
        <Card dense surface="now">
          <Toggle
            label="Ease off today"
            hint={advice.reason}
            value={choices.followsAdvice}
            onChange={(followsAdvice) => choose({ followsAdvice })}
          />
        </Card>
      )}
      <Card dense className="py-4">
        <View className="flex-row flex-wrap items-baseline justify-between">
          <Text variant="label">Duration</Text>
          <Text variant="figure" tone="accent">{`${choices.durationMin} min`}</Text>
        </View>
        <View className="-my-2">
          <Slider
            label="Duration"
            valueText={`${choices.durationMin} minutes`}
            value={choices.durationMin}
            {...DURATION_MIN}
            onChange={(durationMin) => choose({ durationMin })}
          />
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Select
            label="Level"
            className="shrink grow basis-[9rem]"
            options={optionsOf(LEVELS)}
            value={choices.level}
            onChange={(level) => choose({ level })}
          />
          <Select
            label="Focus"
            className="shrink grow basis-[9rem]"
            options={optionsOf(TRAINING_FOCUSES)}
            value={choices.focus}
            onChange={(focus) => choose({ focus })}
          />
        </View>
        <Text variant="small">
          {(choices.style === 'race' ? RACE_FOCUS_HINTS : FOCUS_HINTS)[choices.focus]}
        </Text>
      </Card>
      <StyleChoice {...form} />
      <KitChoice {...form} />
      <FineTuning {...form} />
      {draft && (
        <ListCard
          icon="document-text-outline"
          title="Back to your draft"
          detail={`${draft.workout.title} · ${draft.workout.estDurationMin} min`}
          onPress={() => setShowsDraft(true)}
        />
      )}
      <ListCard
        title="Benchmarks"
        detail="Workouts that never change, with your best in each"
        onPress={() => router.push('/benchmarks')}
      />
    </Screen>
  );
}
