import { Redirect, router } from 'expo-router';
import { type ReactElement } from 'react';
import { LogTrainingScreen } from '@/components/logForm/LogTrainingScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { useLogged } from '@/hooks/progress/useLogged';

export default function LogTrainingRoute(): ReactElement {
  const { logged, loaded } = useLogged();
  const { id, kind, logId } = logged?.session ?? {};
  if (logId) return <Redirect href={`/log-edit?id=${logId}`} />;
  if (kind === 'race') return <Redirect href={`/race-result?sessionId=${id}`} />;
  if (logged) return <LogTrainingScreen logged={logged} />;
  return (
    <Screen>
      <Header back label="Log without the timer" title="Training" />
      {loaded ? (
        <EmptyState
          icon="document"
          title="Workout not found"
          message="It may have left your plan, or been deleted. You can still log what you did."
        >
          <Button label="Log other training" onPress={() => router.replace('/log-training')} />
        </EmptyState>
      ) : (
        <Loading label="Reading the workout" />
      )}
    </Screen>
  );
}
