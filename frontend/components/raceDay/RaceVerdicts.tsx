import { type ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useRaceVerdicts } from '@/hooks/raceDay/useRaceVerdicts';

export function RaceVerdicts({ logId }: { logId: string }): ReactElement {
  return (
    <>
      {useRaceVerdicts(logId).map((line) => (
        <Text key={line} variant="smallStrong" className="text-center">
          {line}
        </Text>
      ))}
    </>
  );
}
