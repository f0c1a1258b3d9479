import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** `daysToRace` counts down to the race in the athlete's profile, when that is still ahead. */
export function NoPlanCard({ daysToRace }: { daysToRace?: number }): ReactElement {
  const race = daysToRace ? `Your race is ${countOf(daysToRace, 'day')} away. ` : '';
  return (
    <EmptyState
      icon="flag-outline"
      title="No plan yet"
      message={`${race}Pick a program and each day’s session will be here, fitted to your kit and time. Or make a single workout now.`}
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
