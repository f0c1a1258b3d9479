import { distanceUnitOf, metresOfMiles, milesOf } from '@hyrox/domain/athlete/units';
import type { Units } from '@hyrox/domain/model/vocabulary';
import type { ReactElement } from 'react';
import { NumberField } from '@/components/ui/NumberField';

/** To two decimal places, as a watch shows them. */
const CONVERSIONS = {
  km: {
    from: (metres: number) => Math.round(metres / 10) / 100,
    to: (km: number) => Math.round(km * 1000),
  },
  mi: { from: milesOf, to: metresOfMiles },
};

interface Props {
  hint?: string;
  metres: number | undefined;
  units: Units;
  error?: string;
  className?: string;
  onChange: (metres: number | undefined) => void;
}

/** A whole workout's distance, in the athlete's kilometres or miles. */
export function DistanceField({ metres, units, onChange, ...field }: Props): ReactElement {
  const unit = distanceUnitOf(units);
  const { from, to } = CONVERSIONS[unit];
  return (
    <NumberField
      {...field}
      kind="decimal"
      unit={unit}
      label={`Distance (${unit})`}
      value={metres === undefined ? undefined : from(metres)}
      onChange={(typed) => onChange(typed === undefined ? undefined : to(typed))}
    />
  );
}
