import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { type Fetched } from '@/hooks/programs/usePrograms';

/** Stands in for programs that have not been fetched. */
export function CatalogueState({ problem, retry }: Omit<Fetched<unknown>, 'data'>): ReactElement {
  if (!problem) return <Loading label="Loading programs" />;
  if (problem.missing)
    return (
      <EmptyState
        icon="calendar-outline"
        title="Program not found"
        message="It may have been withdrawn."
      >
        <Button label="Go to Plans" onPress={() => router.dismissTo('/plans')} />
      </EmptyState>
    );
  return (
    <EmptyState
      icon={problem.offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={problem.offline ? 'Programs need a connection' : 'This could not be loaded'}
      message={
        problem.offline
          ? 'Connect to choose one. Once started, a plan works offline.'
          : problem.message
      }
    >
      <Button label="Try again" variant="secondary" onPress={retry} />
    </EmptyState>
  );
}
