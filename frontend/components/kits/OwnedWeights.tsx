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
import { Disclosure } from '@/components/ui/Disclosure';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';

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

export function OwnedWeights(props: Props): ReactElement {
  const { kit, equipment, units, onChange } = props;
  const owned = [...new Set(kit.weightsKg[equipment])];
  const offered = [...new Set([...usualWeightsKg(equipment, units), ...owned])].sort(
    (a, b) => a - b,
  );
  const named = (kg: number): string =>
    `${ownedCount(kit, equipment, kg) > 1 ? '2 × ' : ''}${loadText(kg, units)}`;
  return (
    <Disclosure
      title={`${EQUIPMENT_LABELS[equipment]} weights`}
      summary={owned.map(named).join(', ') || 'Any weight. Open to pick yours.'}
    >
      <Text variant="small">{TAP_HINTS[equipment] ?? 'Tap each weight that you have.'}</Text>
      <View className="flex-row flex-wrap gap-2">
        {offered.map((kg) => (
          <Chip
            key={kg}
            label={named(kg)}
            selected={owned.includes(kg)}
            onPress={() => onChange(withWeightStepped(kit, equipment, kg))}
          />
        ))}
      </View>
      <OtherWeight {...props} />
    </Disclosure>
  );
}
