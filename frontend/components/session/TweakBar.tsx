import { router } from 'expo-router';
import { type ReactElement, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type SessionTweaks } from '@/hooks/session/sessionTweaks';

function Row({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-1.5">{children}</View>
    </View>
  );
}

interface Props {
  tweaks: SessionTweaks;
  isToday: boolean;
}

/** Less effort, another place or less time: one tap each, and one more to undo. */
export function TweakBar({ tweaks, isToday }: Props): ReactElement {
  const { current, places, limitsMin, toggle } = tweaks;
  return (
    <Card>
      <Row label={isToday ? 'How do you feel?' : 'Effort'}>
        <Chip
          label={isToday ? 'Tired: make it easier' : 'Make it easier'}
          selected={current.easier === true}
          onPress={() => toggle('easier', true)}
        />
        {isToday && (
          <Chip label="Unwell" icon="medkit" onPress={() => router.push('/plan-time-off')} />
        )}
      </Row>
      <Row label="Somewhere else">
        {places.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={current.kitId === id}
            onPress={() => toggle('kitId', id)}
          />
        ))}
      </Row>
      {limitsMin.length > 0 && (
        <Row label="Fewer minutes">
          {limitsMin.map((min) => (
            <Chip
              key={min}
              label={String(min)}
              spokenLabel={`${min} min`}
              selected={current.maxMin === min}
              onPress={() => toggle('maxMin', min)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
