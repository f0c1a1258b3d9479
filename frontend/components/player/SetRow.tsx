import type { Units } from '@hyrox/domain/model/vocabulary';
import type { LiftSet } from '@hyrox/domain/timer/liftSets';
import type { SetFigures } from '@hyrox/domain/timer/liveWorkout';
import { setGainText, setText } from '@hyrox/domain/timer/stepText';
import { memo, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { View } from '@/components/ui/View';

interface Props extends LiftSet {
  exerciseId: string;
  last?: SetFigures;
  units: Units;
  /** Opens a finished set, to correct it. */
  onOpen: (round: number) => void;
}

/** A set that is over or still to come, beside last time's. */
export const SetRow = memo(function SetRow({
  exerciseId,
  last,
  units,
  onOpen,
  ...set
}: Props): ReactElement {
  const isDone = set.state === 'done';
  const figures = set.state === 'skipped' ? 'Skipped' : setText(exerciseId, set, units);
  const gain = isDone && last && setGainText(set, last, units);
  const notes = [
    set.repsLeft !== undefined && `${set.repsLeft} left`,
    last && `last ${setText(exerciseId, last, units)}`,
  ].filter(Boolean);
  const content = (
    <>
      <Text variant="mono" tone={isDone ? 'accent' : 'muted'}>
        {set.round}
      </Text>
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="mono" tone={isDone ? 'ink' : 'muted'}>
          {figures}
        </Text>
        {gain ? (
          <Text variant="smallStrong" tone="accent">
            {gain}
          </Text>
        ) : null}
        {notes.length > 0 && <Text variant="small">{notes.join(' · ')}</Text>}
      </View>
      <Tick done={isDone} />
    </>
  );
  const row = { dense: true, className: 'flex-row items-center !py-1' };
  return isDone ? (
    <Card
      {...row}
      surface="done"
      label={`Set ${set.round} done: ${figures}. Change`}
      onPress={() => onOpen(set.round)}
    >
      {content}
    </Card>
  ) : (
    <Card {...row}>{content}</Card>
  );
});
