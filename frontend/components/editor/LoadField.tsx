import { toKg, type WeightUnit, weightUnitOf } from '@hyrox/domain/athlete/units';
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
  unreadText?: string;
  onChange: (loadKg: number | undefined, text: string) => void;
}

/** To two decimal places, so that 62.75 reads as it was typed. */
const exactLoad = (kg: number, unit: WeightUnit): number =>
  Math.round((kg / toKg(1, unit)) * 100) / 100;

/** Typed in the athlete's unit and reported in unrounded kilograms. Left alone, it changes nothing. */
export function LoadField({
  label,
  exerciseId,
  loadKg,
  units,
  error,
  unreadText,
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
      unit={unit}
      unreadText={unreadText}
      value={loadKg === undefined ? undefined : exactLoad(loadKg, unit)}
      onChange={(value, text) =>
        onChange(value === undefined ? undefined : toKg(value, unit), text)
      }
    />
  );
}
