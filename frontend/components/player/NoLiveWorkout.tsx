import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';

export function NoLiveWorkout({ loaded }: { loaded: boolean }): ReactElement {
  return (
    <Screen>
      <Header back label="Training" title="Workout" />
      {loaded ? (
        <EmptyState
          icon="timer-outline"
          title="No workout in progress"
          message="Start one from Today or Generate."
        >
          <Button label="Go to Today" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      ) : (
        <Loading label="Opening your workout" />
      )}
    </Screen>
  );
}
