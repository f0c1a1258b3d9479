import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import type { Units } from '@hyrox/domain/model/vocabulary';
import type { Block } from '@hyrox/domain/model/workout';
import { isRest, type Step } from '@hyrox/domain/timer/steps';
import { blockText, nextWork, workText } from '@hyrox/domain/timer/stepText';
import { standInText } from '@hyrox/domain/workout/describe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface Props {
  blocks: readonly Block[];
  step: Step;
  units: Units;
  onSkipBlock: () => void;
}

/** What is read up close, so it comes last, where a small screen scrolls. */
export function StepNotes({ blocks, step, units, onSkipBlock }: Props): ReactElement {
  const { block } = step;
  const { item } = ((isRest(step) && nextWork(blocks, step)) || step).set;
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
        {step.blockIndex < blocks.length - 1 && (
          <Button
            label={block.role === 'warmup' ? 'Skip warm-up' : 'Skip block'}
            variant="quiet"
            size="small"
            onPress={onSkipBlock}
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
}
