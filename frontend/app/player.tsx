import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { NoLiveWorkout } from '@/components/player/NoLiveWorkout';
import { PlayerScreen } from '@/components/player/PlayerScreen';
import { usePlayerScreen } from '@/hooks/player/usePlayerScreen';

export default function PlayerRoute(): ReactElement {
  const player = usePlayerScreen();
  const { live, position } = player;
  if (!live || !position) return <NoLiveWorkout loaded={player.loaded} />;
  if (!position.step) return <Redirect href="/finish" />;
  return <PlayerScreen {...player} live={live} position={position} step={position.step} />;
}
