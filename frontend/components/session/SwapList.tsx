import { type Item } from '@hyrox/domain/model/workout';
import { type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { View } from '@/components/ui/View';
import { type SessionTweaks } from '@/hooks/session/sessionTweaks';

interface Props {
  item: Item;
  tweaks: SessionTweaks;
  onDone: () => void;
}

export function SwapList({ item, tweaks, onDone }: Props): ReactElement | null {
  const { planned, options } = tweaks.swapChoicesFor(item);
  const others = [planned, ...options].filter(({ id }) => id !== item.exerciseId);
  if (others.length === 0) return null;
  return (
    <Section title="Swap it for">
      <View className="flex-row flex-wrap gap-2">
        {others.map((exercise) => (
          <Chip
            key={exercise.id}
            label={exercise.name}
            icon={exercise === planned ? 'arrow-undo' : undefined}
            onPress={() => {
              onDone();
              return tweaks.swap(item, exercise);
            }}
          />
        ))}
      </View>
    </Section>
  );
}
