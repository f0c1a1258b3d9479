import { type KitDraft } from '@hyrox/domain/athlete/kitForm';
import { FIXED_WEIGHT_KIT } from '@hyrox/domain/athlete/ownedWeights';
import { EQUIPMENT_IDS, type Units } from '@hyrox/domain/model/vocabulary';
import { EQUIPMENT_LABELS } from '@hyrox/domain/text/labels';
import { type ReactElement } from 'react';
import { ChipSet } from '@/components/ui/ChipGroup';
import { Disclosure } from '@/components/ui/Disclosure';
import { optionsOf } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';
import { ownedText, OwnedWeights } from './OwnedWeights';

interface Props {
  kit: KitDraft;
  units: Units;
  /** Opens the weights unasked, for a kit that seldom has them all. */
  asksWeights?: boolean;
  onChange: (kit: KitDraft) => void;
}

/** A kit's equipment, and the weights of whatever comes in fixed ones. */
export function KitContents({ kit, units, asksWeights, onChange }: Props): ReactElement {
  const weighted = FIXED_WEIGHT_KIT.filter((equipment) => kit.equipment.includes(equipment));
  const owned = weighted.flatMap((equipment) => ownedText({ kit, equipment, units }) ?? []);
  return (
    <>
      <ChipSet
        label="Equipment"
        options={optionsOf(EQUIPMENT_IDS, EQUIPMENT_LABELS)}
        values={kit.equipment}
        onChange={(equipment) => onChange({ ...kit, equipment })}
      />
      {kit.equipment.length === 0 && (
        <Text variant="small">With nothing selected, you train with your own bodyweight.</Text>
      )}
      {weighted.length > 0 && (
        <Disclosure
          title="Your weights"
          summary={owned.join(' · ') || 'Pick those that you have, or any weight may be asked for.'}
          initiallyOpen={asksWeights}
        >
          {weighted.map((equipment) => (
            <OwnedWeights key={equipment} {...{ kit, equipment, units, onChange }} />
          ))}
        </Disclosure>
      )}
    </>
  );
}
