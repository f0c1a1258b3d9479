import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import type { Units } from '@hyrox/domain/model/vocabulary';
import type { Item } from '@hyrox/domain/model/workout';
import type { WorkoutProblem } from '@hyrox/domain/workout/validate';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { LoadField } from './LoadField';
import { messageFor, Problem } from './Problem';

const HALF = 'min-w-[7.5rem] max-w-full flex-1';

interface TimeProps {
  sec: number | undefined;
  error?: string;
  onChange: (sec: number | undefined) => void;
}

/** Two fields, since a lone "45" could be a 45-second plank or a 45-minute run. */
function TimeFields({ sec: total = 0, error, onChange }: TimeProps): ReactElement {
  const [parts, setParts] = useState({
    min: Math.floor(total / 60) || undefined,
    sec: total % 60 || undefined,
  });
  function change(next: typeof parts): void {
    setParts(next);
    const sec = (next.min ?? 0) * 60 + (next.sec ?? 0);
    onChange(sec === 0 ? undefined : sec);
  }
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        <NumberField
          kind="whole"
          label="Time (min)"
          className={HALF}
          value={parts.min}
          onChange={(min) => change({ ...parts, min })}
        />
        <NumberField
          kind="whole"
          label="Time (s)"
          className={HALF}
          value={parts.sec}
          onChange={(sec) => change({ ...parts, sec })}
        />
      </View>
      {error ? (
        <Problem message={error} />
      ) : (
        <Text variant="small">With a time, the clock moves you on. Without one, Lap does.</Text>
      )}
    </View>
  );
}

interface Props {
  item: Item;
  units: Units;
  problems: readonly WorkoutProblem[];
  onChange: (fields: Partial<Item>) => void;
}

export function ItemFields({ item, units, problems, onChange }: Props): ReactElement {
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
          error={messageFor(problems, 'reps')}
          onChange={(reps) => onChange({ reps })}
        />
        <NumberField
          kind="whole"
          label="Distance (m)"
          className={HALF}
          value={item.distanceM}
          error={messageFor(problems, 'distanceM')}
          onChange={(distanceM) => onChange({ distanceM })}
        />
      </View>
      <TimeFields
        sec={item.durationSec}
        error={messageFor(problems, 'durationSec')}
        onChange={(durationSec) => onChange({ durationSec })}
      />
      <LoadField
        label="Load"
        exerciseId={item.exerciseId}
        units={units}
        loadKg={item.loadKg}
        error={messageFor(problems, 'loadKg')}
        onChange={(loadKg) => onChange({ loadKg })}
      />
    </>
  );
}
