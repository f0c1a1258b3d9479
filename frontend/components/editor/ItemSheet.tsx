import type { Trainee } from '@hyrox/domain/athlete/trainee';
import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import type { Exercise } from '@hyrox/domain/model/exercise';
import {
  type EditedBlock,
  type EditedItem,
  moved,
  newItem,
  revisedItem,
  withExercise,
} from '@hyrox/domain/workout/edits';
import type { WorkoutProblem } from '@hyrox/domain/workout/validate';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { View } from '@/components/ui/View';
import { ExercisePicker } from './ExercisePicker';
import { ItemFields } from './ItemFields';
import { ReorderButtons } from './ReorderButtons';

interface Props {
  block: EditedBlock;
  /** One past the last item adds a new one. */
  firstIndex: number;
  trainee: Trainee;
  problems: readonly WorkoutProblem[];
  onChange: (items: EditedItem[]) => void;
  onClose: () => void;
}

/** Each keystroke goes into the draft, so closing the sheet by any route loses nothing. */
export function ItemSheet({
  block,
  firstIndex,
  trainee,
  problems,
  onChange,
  onClose,
}: Props): ReactElement {
  const { items } = block;
  const [index, setIndex] = useState(firstIndex);
  const [isPicking, setIsPicking] = useState(false);
  const item = items[index];
  const put = (next: EditedItem): void =>
    onChange([...items.slice(0, index), next, ...items.slice(index + 1)]);

  function pick(exercise: Exercise): void {
    if (!item) put(newItem(exercise, block, trainee));
    else if (exercise.id !== item.exerciseId) put(withExercise(item, exercise, block, trainee));
    setIsPicking(false);
  }

  function move(to: number): void {
    onChange(moved(items, index, to));
    setIndex(to);
  }

  function remove(): void {
    onClose();
    onChange(items.filter((_, at) => at !== index));
  }

  if (!item || isPicking)
    return (
      <Sheet title="Choose an exercise" onClose={onClose}>
        <ExercisePicker onPick={pick} />
      </Sheet>
    );
  const { name } = exerciseOf(item.exerciseId);
  return (
    <Sheet title={name} onClose={onClose} dock={<Button label="Done" onPress={onClose} />}>
      <View className="flex-row flex-wrap items-center justify-between">
        <Button
          label="Change exercise"
          variant="secondary"
          size="small"
          className="max-w-full"
          onPress={() => setIsPicking(true)}
        />
        <ReorderButtons
          name={name}
          index={index}
          count={items.length}
          onMove={move}
          onRemove={remove}
        />
      </View>
      <ItemFields
        item={item}
        blockWorkSec={block.format === 'interval' ? block.workSec : undefined}
        units={trainee.units}
        problems={problems.filter(({ itemIndex }) => itemIndex === index)}
        onChange={(fields) => put(revisedItem(item, { ...item, ...fields }))}
      />
    </Sheet>
  );
}
