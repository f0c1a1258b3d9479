import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { MissingScreen } from '@/components/ui/MissingScreen';

interface Props {
  title: string;
  gone: boolean;
  error?: string;
}

/** A log's screen while the log is being read, or when it cannot be. */
export function LogUnavailable({ title, gone, error }: Props): ReactElement {
  return (
    <MissingScreen
      header={{ label: 'Workout log', title }}
      loading={!gone && !error && 'Reading the log'}
      icon="document"
      title={gone ? 'Log not found' : 'Could not read this log'}
      message={error ?? 'It may have been deleted on this or another device.'}
      wayOut={{ label: 'Open history', onPress: () => router.replace('/history') }}
    />
  );
}
