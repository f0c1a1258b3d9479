import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoPlanCard(): ReactElement {
  return (
    <EmptyState
      icon="flag-outline"
      title="No plan yet"
      message="Pick a program and each day’s session will be here, fitted to your kit and time. Or make a single workout now."
    >
      <Button label="Browse plans" onPress={() => router.navigate('/plans')} />
      <Button
        label="Generate a workout"
        variant="secondary"
        onPress={() => router.navigate('/generate')}
      />
    </EmptyState>
  );
}
