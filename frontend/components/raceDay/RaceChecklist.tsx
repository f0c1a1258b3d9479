import { RACE_CHECKLIST } from '@hyrox/domain/race/raceMorning';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';

interface Props {
  tickedIds: readonly string[];
  onToggle: (id: string) => unknown;
}

export function RaceChecklist({ tickedIds, onToggle }: Props): ReactElement {
  return (
    <Card dense>
      {RACE_CHECKLIST.map(({ id, label }) => (
        <Tap
          key={id}
          role="checkbox"
          aria-label={label}
          aria-checked={tickedIds.includes(id)}
          onPress={() => onToggle(id)}
          className="min-h-11 flex-row items-center gap-3 active:opacity-70"
        >
          <Tick done={tickedIds.includes(id)} />
          <Text className="flex-1">{label}</Text>
        </Tap>
      ))}
    </Card>
  );
}
