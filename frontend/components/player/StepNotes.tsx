import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import type { Units } from '@hyrox/domain/model/vocabulary';
import type { Block, Item } from '@hyrox/domain/model/workout';
import { blockText, workText } from '@hyrox/domain/timer/stepText';
import { standInText } from '@hyrox/domain/workout/describe';
import { memo, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface Props {
  block: Block;
  /** The work at hand, or in a rest the work to come. */
  item: Item;
  isLastBlock: boolean;
  units: Units;
  onPress: (action: 'skip_block') => void;
}

/** What is read up close, so it comes last, where a small screen scrolls. */
export const StepNotes = memo(function StepNotes({
  block,
  item,
  isLastBlock,
  units,
  onPress,
}: Props): ReactElement {
  const howTo = [
    standInText(item)?.concat('.'),
    item.note ?? exerciseOf(item.exerciseId).instructions,
  ];
  // Many do an AMRAP without pressing Lap, and need the whole round in view.
  const lines =
    block.format === 'amrap'
      ? block.items.map((one) => workText(one, units))
      : [howTo.filter(Boolean).join(' ')];
  return (
    <View className="-mt-2 px-1">
      <View className="-mr-3 min-h-11 flex-row flex-wrap content-center items-center">
        <Text variant="smallStrong" className="min-w-[8rem] flex-1">
          {blockText(block)}
        </Text>
        {!isLastBlock && (
          <Button
            label={block.role === 'warmup' ? 'Skip warm-up' : 'Skip block'}
            variant="quiet"
            size="small"
            onPress={() => onPress('skip_block')}
          />
        )}
      </View>
      {[...lines, block.note].map((line, index) =>
        line ? (
          <Text key={index} variant="small">
            {line}
          </Text>
        ) : null,
      )}
    </View>
  );
});
