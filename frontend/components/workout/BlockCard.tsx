import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { type Block } from '@hyrox/domain/model/workout';
import { countOf } from '@hyrox/domain/text/words';
import { blockHeading, blockName, formatHint } from '@hyrox/domain/workout/describe';
import { blockMin } from '@hyrox/domain/workout/estimate';
import { type ReactElement, type ReactNode } from 'react';
import { SURFACES } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface Props {
  block: Block;
  trainee: Trainee;
  /** Counts the main blocks from 1. */
  number: number;
  action?: ReactNode;
  /** The block's item rows. */
  children: ReactNode;
}

/** Main work is laid open. A warm-up or cool-down is folded away, since the player leads through it. */
export function BlockCard({ block, trainee, number, action, children }: Props): ReactElement {
  const minutes = `${blockMin(block, trainee)} min`;
  if (block.role !== 'main')
    return (
      <Disclosure
        title={blockName(block)}
        summary={`${minutes} · ${countOf(block.items.length, 'exercise')}`}
      >
        <View className="-mb-3">{children}</View>
      </Disclosure>
    );
  const note = block.note ?? formatHint(block);
  return (
    <View className={`px-3.5 pb-1 ${SURFACES.card}`}>
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 py-3">
        <Text variant="figureSmall" tone="muted" aria-hidden>
          {String(number).padStart(2, '0')}
        </Text>
        <View className="min-w-[55%] flex-1 web:min-w-[min(9rem,80%)]">
          <Text variant="heading" level={3}>
            {blockName(block)}
          </Text>
          {blockHeading(block) !== blockName(block) && (
            <Text variant="small" tone="ink">
              {blockHeading(block)}
            </Text>
          )}
        </View>
        <Text variant="small">{minutes}</Text>
        {action}
      </View>
      {note ? (
        <Text variant="small" className="pb-3">
          {note}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
