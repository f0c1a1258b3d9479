import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { type Division } from '@hyrox/domain/model/plan';
import { type Block, type Item } from '@hyrox/domain/model/workout';
import { asPlayed, mainBlocksOf } from '@hyrox/domain/workout/items';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from '@/components/ui/View';
import { usePainted } from '@/hooks/shell/usePainted';
import { BlockCard } from './BlockCard';
import { ExerciseSheet } from './ExerciseSheet';
import { ItemRow } from './ItemRow';

export interface ItemPlace {
  item: Item;
  blockIndex: number;
  itemIndex: number;
}

interface Props {
  blocks: readonly Block[];
  trainee: Trainee;
  /** Sets the race standard that the exercise sheet shows; Open without it. */
  division?: Division;
  /** A control for a main block's heading. */
  blockAction?: (block: Block, blockIndex: number) => ReactNode;
  /** Puts a swap button on each exercise of the main work. */
  onSwap?: (place: ItemPlace) => unknown;
  /** More for the sheet of a main exercise. */
  sheetExtra?: (place: ItemPlace, close: () => void) => ReactNode;
}

/** The main work's rows that fit under a heading on a phone. */
const ROWS_IN_VIEW = 5;

/** The start of a workout, for a first frame. A warm-up is folded away, so it takes no rows. */
function inView(blocks: readonly Block[]): Block[] {
  let rowsLeft = ROWS_IN_VIEW;
  return blocks.flatMap((block) => {
    if (rowsLeft <= 0) return [];
    if (block.role !== 'main') return [block];
    const items = block.items.slice(0, rowsLeft);
    // A block's heading is as tall as a row.
    rowsLeft -= items.length + 1;
    return [{ ...block, items }];
  });
}

/** A workout, block by block. Tapping an exercise shows how to do it. */
export function BlockList({
  blocks,
  trainee,
  division,
  blockAction,
  onSwap,
  sheetExtra,
}: Props): ReactElement {
  const [open, setOpen] = useState<ItemPlace>();
  const close = (): void => setOpen(undefined);
  const mainBlocks = mainBlocksOf({ blocks });
  const shown = usePainted() ? blocks : inView(blocks);
  return (
    <View className="gap-2">
      {blocks.slice(0, shown.length).map((block, blockIndex) => (
        <BlockCard
          key={blockIndex}
          block={block}
          trainee={trainee}
          number={mainBlocks.indexOf(block) + 1}
          action={blockAction?.(block, blockIndex)}
        >
          {shown[blockIndex]?.items.map((written, itemIndex) => {
            const item = asPlayed(written, block);
            const place = { item, blockIndex, itemIndex };
            const plain = block.role !== 'main';
            return (
              <ItemRow
                key={itemIndex}
                item={item}
                trainee={trainee}
                plain={plain}
                onOpen={() => setOpen(place)}
                onSwap={onSwap && !plain ? () => onSwap(place) : undefined}
              />
            );
          })}
        </BlockCard>
      ))}
      {open && (
        <ExerciseSheet item={open.item} trainee={trainee} division={division} onClose={close}>
          {blocks[open.blockIndex]?.role === 'main' && sheetExtra?.(open, close)}
        </ExerciseSheet>
      )}
    </View>
  );
}
