import { distanceUnitOf, metresOfMiles, milesOf } from '@hyrox/domain/athlete/units';
import type { Units } from '@hyrox/domain/model/vocabulary';
import type { ReactElement } from 'react';
import { NumberField } from '@/components/ui/NumberField';

interface Props {
  label: string;
  hint?: string;
  metres: number | undefined;
  units: Units;
  error?: string;
  onChange: (metres: number | undefined) => void;
}

/** A distance covered, typed in metres or, as the athlete's watch shows it, in miles. */
export function DistanceField({ label, metres, units, onChange, ...field }: Props): ReactElement {
  if (distanceUnitOf(units) === 'km')
    return (
      <NumberField
        {...field}
        kind="whole"
        label={`${label} (m)`}
        value={metres}
        onChange={onChange}
      />
    );
  return (
    <NumberField
      {...field}
      kind="decimal"
      label={`${label} (mi)`}
      value={metres === undefined ? undefined : milesOf(metres)}
      onChange={(miles) => onChange(miles === undefined ? undefined : metresOfMiles(miles))}
    />
  );
}
