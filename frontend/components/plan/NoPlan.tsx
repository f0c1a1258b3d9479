import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';

/** What a screen about a plan shows when there is none. */
export function NoPlan({ title, loading }: { title: string; loading?: boolean }): ReactElement {
  return (
    <Screen>
      <Header back label="Your plan" title={title} />
      {loading ? (
        <Loading label="Loading your plan" />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title="No plan under way"
          message="Choose a program, and it is laid out to your race day."
        >
          <Button label="Browse plans" onPress={() => router.dismissTo('/plans')} />
        </EmptyState>
      )}
    </Screen>
  );
}
