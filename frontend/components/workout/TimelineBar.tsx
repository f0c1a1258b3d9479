import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { type Block } from '@hyrox/domain/model/workout';
import { blockName } from '@hyrox/domain/workout/describe';
import { blockMin } from '@hyrox/domain/workout/estimate';
import { isEasy } from '@hyrox/domain/workout/targets';
import { type ReactElement } from 'react';
import { View } from '@/components/ui/View';

/** Height and colour both say how hard a block is, so the bar reads as the session's profile. */
function lookOf({ role, items }: Block): string {
  if (role !== 'main') return 'h-2 bg-outline';
  return items.every(isEasy) ? 'h-3 bg-data' : 'h-5 bg-accent';
}

/** A workout's blocks, each as wide as it is long. */
export function TimelineBar({
  blocks,
  trainee,
}: {
  blocks: readonly Block[];
  trainee: Trainee;
}): ReactElement {
  const spans = blocks.map((block) => ({ block, min: blockMin(block, trainee) }));
  const label = spans.map(({ block, min }) => `${blockName(block)} ${min} min`).join(', ');
  return (
    <View accessible role="img" aria-label={label} className="flex-row items-end gap-0.5">
      {spans.map(({ block, min }, index) => (
        <View key={index} style={{ flex: min }} className={`min-w-1 rounded-sm ${lookOf(block)}`} />
      ))}
    </View>
  );
}
