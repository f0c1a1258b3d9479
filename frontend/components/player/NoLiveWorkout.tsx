import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingScreen } from '@/components/ui/MissingScreen';

export function NoLiveWorkout({ loaded }: { loaded: boolean }): ReactElement {
  return (
    <MissingScreen
      header={{ label: 'Training', title: 'Workout' }}
      loading={!loaded && 'Opening your workout'}
      icon="timer-outline"
      title="No workout in progress"
      message="Start one from Today or Generate."
      wayOut={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
    />
  );
}
