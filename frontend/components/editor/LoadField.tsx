import { fromKg, toKg, weightUnitOf } from '@hyrox/domain/athlete/units';
import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import type { Units } from '@hyrox/domain/model/vocabulary';
import type { ReactElement } from 'react';
import { NumberField } from '@/components/ui/NumberField';

interface Props {
  label: string;
  exerciseId: string;
  loadKg: number | undefined;
  units: Units;
  error?: string;
  onChange: (loadKg: number | undefined) => void;
}

/** Typed in the athlete's unit and reported in unrounded kilograms. Left alone, it changes nothing. */
export function LoadField({
  label,
  exerciseId,
  loadKg,
  units,
  error,
  onChange,
}: Props): ReactElement {
  const unit = weightUnitOf(units);
  const { grip, equipment } = exerciseOf(exerciseId);
  const sledHint = equipment === 'sled' ? 'With the sled’s own weight.' : undefined;
  return (
    <NumberField
      kind="decimal"
      label={`${label} (${unit})`}
      hint={grip === 'pair' ? 'For one hand.' : sledHint}
      error={error}
      value={loadKg === undefined ? undefined : fromKg(loadKg, unit)}
      onChange={(value) => onChange(value === undefined ? undefined : toKg(value, unit))}
    />
  );
}
