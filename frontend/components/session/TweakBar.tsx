import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { type SessionTweaks } from '@/hooks/session/useSessionTweaks';

function Row({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap items-center gap-2">
      <Text variant="small" className="min-w-14">
        {label}
      </Text>
      <View className="min-w-[60%] flex-1 flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}

/** Another place, less time or less effort: one tap each, and one more to undo. */
export function TweakBar({ tweaks }: { tweaks: SessionTweaks }): ReactElement {
  const { current, places, limitsMin } = tweaks;
  return (
    <View className="gap-2 rounded-md bg-card p-4">
      <Text variant="label" level={2}>
        Change this session
      </Text>
      <Row label="Place">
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
        <Row label="Minutes">
          {limitsMin.map((min) => (
            <Chip
              key={min}
              label={String(min)}
              spokenLabel={`${min} min`}
              selected={current.maxMin === min}
              onPress={() => tweaks.toggleLimit(min)}
            />
          ))}
        </Row>
      )}
      <Row label="Effort">
        <Chip
          label="Make it easier"
          selected={current.easier === true}
          onPress={tweaks.toggleEasier}
        />
      </Row>
    </View>
  );
}
