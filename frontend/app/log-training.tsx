import { Redirect, router } from 'expo-router';
import { type ReactElement } from 'react';
import { LogTrainingScreen } from '@/components/logForm/LogTrainingScreen';
import { MissingScreen } from '@/components/ui/MissingScreen';
import { useLogged } from '@/hooks/progress/useLogged';

export default function LogTrainingRoute(): ReactElement {
  const { logged, loaded } = useLogged();
  const { id, kind, logId } = logged?.session ?? {};
  if (logId) return <Redirect href={`/log-edit?id=${logId}`} />;
  if (kind === 'race') return <Redirect href={`/race-result?sessionId=${id}`} />;
  if (logged) return <LogTrainingScreen logged={logged} />;
  return (
    <MissingScreen
      header={{ label: 'Log without the timer', title: 'Training' }}
      loading={!loaded && 'Reading the workout'}
      icon="document"
      title="Workout not found"
      message="It may have left your plan, or been deleted. You can still log what you did."
      wayOut={{ label: 'Log other training', onPress: () => router.replace('/log-training') }}
    />
  );
}
