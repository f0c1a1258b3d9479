import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';

export function NoLogs({ loaded }: { loaded: boolean }): ReactElement {
  if (!loaded) return <Loading label="Reading your workouts" />;
  return (
    <EmptyState
      icon="stats-chart"
      title="No workouts logged yet"
      message="Finish a workout, and your streak, weekly volume and splits appear here."
    >
      <Button label="Generate a workout" onPress={() => router.navigate('/generate')} />
      <Button
        variant="secondary"
        label="Log training"
        onPress={() => router.push('/log-training')}
      />
      <Button
        variant="quiet"
        label="Import from a watch"
        onPress={() => router.push('/import-files')}
      />
    </EmptyState>
  );
}
