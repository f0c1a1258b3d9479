import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';

interface Props {
  title: string;
  gone: boolean;
  error?: string;
}

/** A log's screen while the log is being read, or when it cannot be. */
export function LogUnavailable({ title, gone, error }: Props): ReactElement {
  return (
    <Screen>
      <Header back label="Workout log" title={title} />
      {gone || error ? (
        <EmptyState
          icon="document"
          title={gone ? 'Log not found' : 'Could not read this log'}
          message={error ?? 'It may have been deleted on this or another device.'}
        >
          <Button label="Open history" onPress={() => router.replace('/history')} />
        </EmptyState>
      ) : (
        <Loading label="Reading the log" />
      )}
    </Screen>
  );
}
