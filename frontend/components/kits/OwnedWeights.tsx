import {
  type KitDraft,
  typedWeightProblem,
  withTypedWeight,
  withTypedWeightAdded,
} from '@hyrox/domain/athlete/kitForm';
import { usualWeightsKg } from '@hyrox/domain/athlete/loads';
import { ownedCount, withWeightStepped } from '@hyrox/domain/athlete/ownedWeights';
import { fromKg, loadText, toKg, weightUnitOf } from '@hyrox/domain/athlete/units';
import { type EquipmentId, type Units } from '@hyrox/domain/model/vocabulary';
import { EQUIPMENT_LABELS } from '@hyrox/domain/text/labels';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { NumberField } from '@/components/ui/NumberField';
import { Section } from '@/components/ui/Section';
import { View } from '@/components/ui/View';

interface Props {
  kit: KitDraft;
  equipment: EquipmentId;
  units: Units;
  onChange: (kit: KitDraft) => void;
}

const TAP_HINTS: Partial<Record<EquipmentId, string>> = {
  kettlebell: 'Tap a weight once for one bell, twice for a pair.',
  dumbbell: 'Tap a weight once for a pair, twice for a single.',
};

function OtherWeight({ kit, equipment, units, onChange }: Props): ReactElement {
  const unit = weightUnitOf(units);
  const kg = kit.typedKg?.[equipment];
  const error = typedWeightProblem(kit, units, [equipment]);
  return (
    <View className="flex-row items-end gap-2">
      <NumberField
        kind="decimal"
        label={`Another weight (${unit})`}
        aria-label={`Another weight (${unit}): ${EQUIPMENT_LABELS[equipment]}`}
        unit={unit}
        value={kg && fromKg(kg, unit)}
        onChange={(typed) => onChange(withTypedWeight(kit, equipment, typed && toKg(typed, unit)))}
        error={error}
        className="flex-1"
      />
      <Button
        label="Add"
        spokenLabel="Add this weight"
        variant="secondary"
        disabled={kg === undefined || error !== undefined}
        onPress={() => onChange(withTypedWeightAdded(kit, equipment))}
      />
    </View>
  );
}

function weightText({ kit, equipment, units }: Omit<Props, 'onChange'>, kg: number): string {
  return `${ownedCount(kit, equipment, kg) > 1 ? '2 × ' : ''}${loadText(kg, units)}`;
}

/** "Kettlebell 12 kg, 2 × 16 kg", or nothing while any weight will do. */
export function ownedText(props: Omit<Props, 'onChange'>): string | undefined {
  const { kit, equipment } = props;
  const weights = [...new Set(kit.weightsKg[equipment])].map((kg) => weightText(props, kg));
  return weights.length > 0 ? `${EQUIPMENT_LABELS[equipment]} ${weights.join(', ')}` : undefined;
}

export function OwnedWeights(props: Props): ReactElement {
  const { kit, equipment, units, onChange } = props;
  const owned = [...new Set(kit.weightsKg[equipment])];
  const offered = [...new Set([...usualWeightsKg(equipment, units), ...owned])].sort(
    (a, b) => a - b,
  );
  return (
    <Section title={EQUIPMENT_LABELS[equipment]} hint={TAP_HINTS[equipment]}>
      <View
        role="group"
        aria-label={EQUIPMENT_LABELS[equipment]}
        className="flex-row flex-wrap gap-2"
      >
        {offered.map((kg) => (
          <Chip
            key={kg}
            repeats={equipment in TAP_HINTS}
            label={weightText(props, kg)}
            selected={owned.includes(kg)}
            onPress={() => onChange(withWeightStepped(kit, equipment, kg))}
          />
        ))}
      </View>
      <OtherWeight {...props} />
    </Section>
  );
}
