import {
  type DistanceUnit,
  distanceUnitOf,
  unitsOf,
  type WeightUnit,
  weightUnitOf,
} from '@hyrox/domain/athlete/units';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { type ReactElement } from 'react';
import { optionsOf } from '@/components/ui/options';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';

const DISTANCES = optionsOf<DistanceUnit>(['km', 'mi'], { km: 'Kilometres', mi: 'Miles' });
const WEIGHTS = optionsOf<WeightUnit>(['kg', 'lb'], { kg: 'Kilograms', lb: 'Pounds' });

interface Props {
  units: Units;
  /** Each choice changes one half of the units, as they are by then. */
  onChange: (edit: (units: Units) => Units) => unknown;
}

export function UnitChoices({ units, onChange }: Props): ReactElement {
  return (
    <Section title="Units">
      <Segments
        label="Distance unit"
        options={DISTANCES}
        value={distanceUnitOf(units)}
        onChange={(distance) => onChange((held) => unitsOf(distance, weightUnitOf(held)))}
      />
      <Segments
        label="Weight unit"
        options={WEIGHTS}
        value={weightUnitOf(units)}
        onChange={(weight) => onChange((held) => unitsOf(distanceUnitOf(held), weight))}
      />
    </Section>
  );
}
