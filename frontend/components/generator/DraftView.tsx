import type { Block } from '@hyrox/domain/model/workout';
import { blockName } from '@hyrox/domain/workout/describe';
import { mainBlocksOf } from '@hyrox/domain/workout/items';
import { summaryLine } from '@hyrox/domain/workout/myWorkouts';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { View } from '@/components/ui/View';
import { BlockList, type ItemPlace } from '@/components/workout/BlockList';
import type { DraftActions } from '@/hooks/generator/useDraftActions';
import { SwapSheet } from './SwapSheet';
import { WorkoutOverview } from './WorkoutOverview';

interface Props {
  draft: DraftActions;
  setExcluded: (exerciseIds: string[]) => unknown;
  onBack: () => void;
}

export function DraftView({ draft, setExcluded, onBack }: Props): ReactElement {
  const { workout, request, lockedOrders, isSaved, isTodaysSession, goBackOne, replaceToday } =
    draft;
  const [swapping, setSwapping] = useState<ItemPlace>();
  const main = mainBlocksOf(workout);

  const lockButton = (block: Block): ReactElement | undefined => {
    if (main.length < 2) return undefined;
    const locked = lockedOrders.includes(block.order);
    return (
      <IconButton
        label={`${locked ? 'Unlock' : 'Lock'} block ${main.indexOf(block) + 1}, ${blockName(block)}`}
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        color={locked ? 'accent' : 'muted'}
        className="-mx-2"
        onPress={() => draft.toggleLock(block.order)}
      />
    );
  };
  const actions = (
    <>
      {goBackOne && (
        <IconButton
          label="Previous draft"
          icon="arrow-undo-outline"
          color="ink"
          onPress={goBackOne}
        />
      )}
      <Button label="Edit" variant="quiet" size="small" onPress={draft.edit} />
      <Button
        label={isSaved ? 'Saved' : 'Save'}
        variant="quiet"
        size="small"
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        disabled={isSaved}
        onPress={draft.save}
      />
    </>
  );
  const dock = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Regenerate"
        variant="secondary"
        icon="refresh"
        className="max-w-full grow"
        disabled={main.every(({ order }) => lockedOrders.includes(order))}
        onPress={draft.regenerate}
      />
      <Button label="Start" icon="play" className="grow" onPress={draft.start} />
    </View>
  );
  return (
    <Screen dock={dock}>
      <Header back={onBack} label={summaryLine(workout)} title={workout.title} actions={actions} />
      {draft.easeMismatch ? <Notice warning message={draft.easeMismatch} /> : null}
      <WorkoutOverview workout={workout} trainee={request.trainee} />
      <Section
        title="Blocks"
        hint={main.length > 1 ? 'Lock a block to keep it when you regenerate.' : undefined}
      >
        <BlockList
          blocks={workout.blocks}
          trainee={request.trainee}
          blockAction={lockButton}
          onSwap={setSwapping}
        />
      </Section>
      {replaceToday && (
        <Button
          label={isTodaysSession ? 'This is today’s session' : 'Use as today’s session'}
          disabled={isTodaysSession}
          variant="secondary"
          icon="calendar-outline"
          onPress={replaceToday}
        />
      )}
      {swapping && (
        <SwapSheet
          draft={draft}
          place={swapping}
          setExcluded={setExcluded}
          onClose={() => setSwapping(undefined)}
        />
      )}
    </Screen>
  );
}
