import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { countOf } from '@hyrox/domain/text/words';
import type { Block } from '@hyrox/domain/model/workout';
import { blockHeading, blockName } from '@hyrox/domain/workout/describe';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Editor } from '@/hooks/editor/useEditor';
import { BlockItems } from './BlockItems';
import { BlockSettings } from './BlockSettings';
import { Problem } from './Problem';
import { ReorderButtons } from './ReorderButtons';

const NAMED_AT_MOST = 3;

interface Props {
  editor: Editor;
  block: Block;
  index: number;
  handle: ReactNode;
}

/** Closed, it is short enough to drag past its neighbours. */
export function BlockCard({ editor, block, index, handle }: Props): ReactElement {
  const isOpen = editor.isOpen(block);
  const problems = editor.problems.filter(({ blockIndex }) => blockIndex === index);
  const names =
    block.items.length > NAMED_AT_MOST
      ? countOf(block.items.length, 'exercise')
      : block.items.map(({ exerciseId }) => exerciseOf(exerciseId).name).join(', ');
  return (
    <Card dense surface={isOpen ? 'now' : 'card'}>
      <View className="-mx-3 -mb-3 -mt-2 flex-row items-center">
        {handle}
        <Text variant="label" tone="accent" className="flex-1">{`Block ${index + 1}`}</Text>
        <ReorderButtons
          name={`block ${index + 1}`}
          index={index}
          count={editor.blocks.length}
          onMove={(to) => editor.moveBlock(index, to)}
          onRemove={() => editor.removeBlock(block)}
        />
      </View>
      <Tap
        aria-label={`Block ${index + 1}: ${blockName(block)}`}
        aria-expanded={isOpen}
        onPress={() => editor.toggleOpen(block)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-70"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{blockName(block)}</Text>
          {!isOpen && problems.length === 0 && (
            <Text variant="small">{[blockHeading(block), names].filter(Boolean).join(' · ')}</Text>
          )}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Tap>
      {isOpen ? (
        <>
          <BlockItems
            block={block}
            trainee={editor.trainee}
            problems={problems}
            onChange={editor.changeBlock}
          />
          <Text variant="label" className="pt-2">
            Format
          </Text>
          <BlockSettings block={block} problems={problems} onChange={editor.changeBlock} />
        </>
      ) : (
        <Problem message={problems[0]?.message} />
      )}
    </Card>
  );
}
