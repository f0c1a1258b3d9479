import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { type RaceTrouble } from '@/hooks/races/useRaceData';

export function TroubleNotice({
  trouble,
}: {
  trouble: RaceTrouble | undefined;
}): ReactElement | null {
  if (!trouble) return null;
  return (
    <Notice warning icon={trouble.offline ? 'cloud-offline' : undefined} message={trouble.message}>
      <Button
        variant="secondary"
        size="small"
        label={trouble.missing ? 'Go to Races' : 'Try again'}
        onPress={trouble.missing ? () => router.dismissTo('/races') : trouble.retry}
      />
    </Notice>
  );
}
