import { usualWeightsKg } from '@hyrox/domain/athlete/loads';
import { ownedCount, withWeightStepped } from '@hyrox/domain/athlete/ownedWeights';
import { loadText, toKg, weightUnitOf } from '@hyrox/domain/athlete/units';
import { LOAD_KG } from '@hyrox/domain/model/limits';
import type { Kit } from '@hyrox/domain/model/profile';
import { type EquipmentId, type Units } from '@hyrox/domain/model/vocabulary';
import { EQUIPMENT_LABELS } from '@hyrox/domain/text/labels';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { NumberField } from '@/components/ui/NumberField';
import { Section } from '@/components/ui/Section';

interface Props {
  kit: Kit;
  equipment: EquipmentId;
  units: Units;
  onChange: (kit: Kit) => void;
}

const TAP_HINTS: Partial<Record<EquipmentId, string>> = {
  kettlebell: 'Tap a weight once for one bell, twice for a pair.',
  dumbbell: 'Tap a weight once for a pair, twice for a single.',
};

function OtherWeight({ kit, equipment, units, onChange }: Props): ReactElement {
  const [typed, setTyped] = useState<number>();
  const [error, setError] = useState<string>();
  const unit = weightUnitOf(units);

  function add(): void {
    const kg = toKg(typed ?? 0, unit);
    if (!(kg > 0 && kg <= LOAD_KG.max))
      return setError(`Enter a weight above 0 and up to ${loadText(LOAD_KG.max, units)}.`);
    if (ownedCount(kit, equipment, kg) === 0) onChange(withWeightStepped(kit, equipment, kg));
    setTyped(undefined);
    setError(undefined);
  }

  return (
    <View className="flex-row items-end gap-2">
      <NumberField
        kind="decimal"
        label={`Another weight (${unit})`}
        value={typed}
        onChange={setTyped}
        error={error}
        className="flex-1"
      />
      <Button label="Add" spokenLabel="Add this weight" variant="secondary" onPress={add} />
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
