import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { MissingScreen } from '@/components/ui/MissingScreen';

/** What a screen about a plan shows when there is none. */
export function NoPlan({ title, loading }: { title: string; loading?: boolean }): ReactElement {
  return (
    <MissingScreen
      header={{ label: 'Your plan', title }}
      loading={loading && 'Loading your plan'}
      icon="calendar-outline"
      title="No plan under way"
      message="Choose a program, and it is laid out to your race day."
      wayOut={{ label: 'Browse plans', onPress: () => router.dismissTo('/plans') }}
    />
  );
}
