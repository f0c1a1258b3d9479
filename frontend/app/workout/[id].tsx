import { summaryLine } from '@hyrox/domain/workout/myWorkouts';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { PastResults } from '@/components/generator/PastResults';
import { WorkoutOverview } from '@/components/generator/WorkoutOverview';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MissingScreen } from '@/components/ui/MissingScreen';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { BlockList } from '@/components/workout/BlockList';
import { useSavedWorkout } from '@/hooks/generator/useSavedWorkout';
import { goBack } from '@/utils/navigation';

const RESULTS_SHOWN = 3;

export default function WorkoutScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { workout, loaded, trainee, results, start, duplicate, remove } = useSavedWorkout(id);
  if (!workout)
    return (
      <MissingScreen
        header={{ label: 'My Workouts', title: 'Workout' }}
        loading={!loaded && 'Loading the workout'}
        icon="help-circle-outline"
        title="This workout is not here"
        message="It was deleted, or belongs to another account. Past results stay in your history."
        wayOut={{ label: 'Open My Workouts', onPress: () => router.dismissTo('/workouts') }}
      />
    );

  const duplicateButton = (
    <IconButton
      label="Duplicate"
      icon="copy-outline"
      color="ink"
      onPress={() => duplicate(workout)}
    />
  );
  // A plan's workout is changed through its session, so that the plan stays whole.
  const actions =
    workout.source === 'plan' ? (
      duplicateButton
    ) : (
      <>
        <IconButton
          label="Delete"
          icon="trash-outline"
          color="warning"
          onPress={async () => (await remove(workout)) && goBack()}
        />
        {duplicateButton}
        <Button
          label="Edit"
          variant="quiet"
          size="small"
          onPress={() => router.push(`/edit?workoutId=${id}`)}
        />
      </>
    );
  return (
    <Screen
      dock={
        <Button
          label={results.length > 0 ? 'Repeat' : 'Start'}
          icon="play"
          onPress={() => start(workout)}
        />
      }
    >
      <Header back label={summaryLine(workout)} title={workout.title} actions={actions} />
      <WorkoutOverview workout={workout} trainee={trainee} />
      <Section title="Blocks">
        <BlockList blocks={workout.blocks} trainee={trainee} />
      </Section>
      <PastResults title="Latest results" logs={results.slice(0, RESULTS_SHOWN)} />
      {workout.source !== 'plan' && (
        <Button
          label="Log without the timer"
          variant="quiet"
          onPress={() => router.push(`/log-training?workoutId=${id}`)}
        />
      )}
    </Screen>
  );
}
