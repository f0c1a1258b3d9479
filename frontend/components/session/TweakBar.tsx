import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { type SessionTweaks } from '@/hooks/useSessionTweaks';

function Row({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap items-center gap-2">
      <Text variant="small" className="min-w-16">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** Another place, less time or less effort: one tap each, and one more to undo. */
export function TweakBar({ tweaks }: { tweaks: SessionTweaks }): ReactElement {
  const { current, places, limitsMin } = tweaks;
  return (
    <View className="gap-2 rounded-md bg-card p-4">
      <Row label="I’m at">
        {places.map((kit) => (
          <Chip
            key={kit.id}
            label={kit.name}
            selected={current.kitId === kit.id}
            onPress={() => tweaks.togglePlace(kit)}
          />
        ))}
      </Row>
      {limitsMin.length > 0 && (
        <Row label="I have">
          {limitsMin.map((min) => (
            <Chip
              key={min}
              label={`${min} min`}
              selected={current.maxMin === min}
              onPress={() => tweaks.toggleLimit(min)}
            />
          ))}
        </Row>
      )}
      <Row label="I’m tired">
        <Chip
          label="Make it easier"
          selected={current.easier === true}
          onPress={tweaks.toggleEasier}
        />
      </Row>
    </View>
  );
}
