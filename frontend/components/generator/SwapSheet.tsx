import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { type Swap, swapsAt } from '@hyrox/domain/generator/draftChanges';
import { itemTarget } from '@hyrox/domain/workout/describe';
import { type ReactElement, useState } from 'react';
import { ExerciseFigure } from '@/components/figures/ExerciseFigure';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { View } from '@/components/ui/View';
import { type ItemPlace } from '@/components/workout/BlockList';
import type { DraftActions } from '@/hooks/generator/useDraftActions';

interface Props {
  draft: DraftActions;
  place: ItemPlace;
  setExcluded: (exerciseIds: string[]) => unknown;
  onClose: () => void;
}

export function SwapSheet({ draft, place, setExcluded, onClose }: Props): ReactElement {
  const { workout, request } = draft;
  const [options] = useState(() => swapsAt(workout, place, request));
  const { id, name } = exerciseOf(place.item.exerciseId);
  const excluded = request.trainee.excludedExerciseIds ?? [];
  const others = excluded.filter((other) => other !== id);
  const choose = (swap: Swap): void => {
    draft.swap(place, swap);
    onClose();
  };
  return (
    <Sheet title={`Swap ${name}`} onClose={onClose}>
      <Toggle
        label="Never give me this"
        value={excluded.includes(id)}
        onChange={(never) => setExcluded(never ? [...others, id] : others)}
      />
      {options.length === 0 && (
        <Text tone="muted">
          Nothing else fits here with your kit and limits. Regenerate, or change it in the editor.
        </Text>
      )}
      <View className="gap-2">
        {options.map((swap) => (
          <ListCard
            key={swap.item.exerciseId}
            leading={<ExerciseFigure exerciseId={swap.item.exerciseId} size={64} moving />}
            title={exerciseOf(swap.item.exerciseId).name}
            detail={itemTarget(swap.item, request.trainee.units)}
            onPress={() => choose(swap)}
          />
        ))}
      </View>
    </Sheet>
  );
}
