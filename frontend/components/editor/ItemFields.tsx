import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import type { Units } from '@hyrox/domain/model/vocabulary';
import { spanText } from '@hyrox/domain/workout/describe';
import { type EditedItem, withUnread } from '@hyrox/domain/workout/edits';
import type { ItemField, WorkoutProblem } from '@hyrox/domain/workout/validate';
import { type ReactElement, useState } from 'react';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { LoadField } from './LoadField';
import { messageFor, Problem } from './Problem';

const HALF = 'min-w-[7.5rem] max-w-full flex-1';

interface Props {
  item: EditedItem;
  /** An interval's work time, which is then every item's time. */
  blockWorkSec?: number;
  units: Units;
  problems: readonly WorkoutProblem[];
  onChange: (fields: Partial<EditedItem>) => void;
}

/** Two fields, since a lone "45" could be a 45-second plank or a 45-minute run. */
function TimeFields({
  item: { durationSec = 0, unread },
  problems,
  onChange,
}: Props): ReactElement {
  const [parts, setParts] = useState({
    min: unread?.min ? NaN : Math.floor(durationSec / 60) || undefined,
    s: unread?.s ? NaN : durationSec % 60 || undefined,
  });
  function change(unit: keyof typeof parts, value: number | undefined, text: string): void {
    const next = { ...parts, [unit]: value };
    setParts(next);
    const sec = (next.min ?? 0) * 60 + (next.s ?? 0);
    onChange({
      durationSec: sec === 0 ? undefined : sec,
      unread: withUnread(unread, unit, value, text),
    });
  }
  const error = messageFor(problems, 'durationSec');
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        {(['min', 's'] as const).map((unit) => (
          <NumberField
            key={unit}
            kind="whole"
            label={`Time (${unit})`}
            unit={unit}
            className={HALF}
            value={parts[unit]}
            unreadText={unread?.[unit]}
            onChange={(value, text) => change(unit, value, text)}
          />
        ))}
      </View>
      {error ? (
        <Problem message={error} />
      ) : (
        <Text variant="small">With a time, the clock moves you on. Without one, Lap does.</Text>
      )}
    </View>
  );
}

export function ItemFields(props: Props): ReactElement {
  const { item, blockWorkSec, units, problems, onChange } = props;
  const bound = (field: ItemField) => ({
    error: messageFor(problems, field),
    unreadText: item.unread?.[field],
    onChange: (value: number | undefined, text: string): void =>
      onChange({ [field]: value, unread: withUnread(item.unread, field, value, text) }),
  });
  return (
    <>
      <Problem message={messageFor(problems, 'target')} />
      <View className="flex-row flex-wrap gap-2">
        <NumberField
          kind="whole"
          label="Reps"
          hint={exerciseOf(item.exerciseId).perSide ? 'Both sides together.' : undefined}
          className={HALF}
          value={item.reps}
          {...bound('reps')}
        />
        <NumberField
          kind="whole"
          label="Distance (m)"
          unit="m"
          className={HALF}
          value={item.distanceM}
          {...bound('distanceM')}
        />
      </View>
      {blockWorkSec && !Number.isNaN(item.durationSec) ? (
        <Text variant="small">
          {`It lasts the block’s work time, ${spanText(blockWorkSec)}. Clear that to give each exercise its own.`}
        </Text>
      ) : (
        <TimeFields {...props} />
      )}
      <LoadField
        label="Load"
        exerciseId={item.exerciseId}
        units={units}
        loadKg={item.loadKg}
        {...bound('loadKg')}
      />
    </>
  );
}
