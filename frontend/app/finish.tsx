import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { FinishScreen } from '@/components/finish/FinishScreen';
import { NoLiveWorkout } from '@/components/player/NoLiveWorkout';
import { useEndedWorkout } from '@/hooks/player/useFinish';

export default function FinishRoute(): ReactElement {
  const { loaded, running, ended } = useEndedWorkout();
  if (running) return <Redirect href="/player" />;
  if (!ended) return <NoLiveWorkout loaded={loaded} />;
  return <FinishScreen key={ended.logFields.id} live={ended} />;
}
