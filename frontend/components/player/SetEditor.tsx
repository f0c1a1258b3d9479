import { fromKg, weightUnitOf } from '@hyrox/domain/athlete/units';
import type { Exercise } from '@hyrox/domain/model/exercise';
import { MAX_REPS } from '@hyrox/domain/model/limits';
import type { Units } from '@hyrox/domain/model/vocabulary';
import { type LiftSet, steppedKg } from '@hyrox/domain/timer/liftSets';
import type { SetFigures } from '@hyrox/domain/timer/liveWorkout';
import type { ReactElement } from 'react';
import { Stepper } from '@/components/ui/Stepper';
import { View } from '@/components/ui/View';
import { Plates } from './Plates';
import { RepsLeftKeys } from './RepsLeftKeys';

interface Props {
  set: LiftSet;
  exercise: Exercise;
  weightsKg: readonly number[];
  /** Where the stepper starts for a lift that has no load yet. */
  usualKg?: number;
  units: Units;
  onChange: (figures: SetFigures) => void;
}

export function SetEditor({
  set,
  exercise,
  weightsKg,
  usualKg,
  units,
  onChange,
}: Props): ReactElement {
  const { loadKg = 0, reps = 0, repsLeft } = set;
  const unit = weightUnitOf(units);
  const sides = exercise.perSide ? 2 : 1;
  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        {weightsKg.length > 0 && (
          <Stepper
            label={exercise.grip === 'pair' ? `${unit} each` : unit}
            className="grow"
            value={loadKg}
            valueText={loadKg ? String(fromKg(loadKg, unit)) : '–'}
            step={(kg, direction) => steppedKg(weightsKg, kg, direction, usualKg) ?? kg}
            onChange={(kg) => onChange({ loadKg: kg })}
          />
        )}
        <Stepper
          label={exercise.perSide ? 'Reps a side' : 'Reps'}
          className="grow"
          value={reps}
          valueText={String(reps / sides)}
          step={sides}
          max={MAX_REPS}
          onChange={(count) => onChange({ reps: count })}
        />
      </View>
      <RepsLeftKeys value={repsLeft} onChange={onChange} />
      {exercise.equipment === 'barbell' && <Plates loadKg={loadKg} units={units} />}
    </>
  );
}
