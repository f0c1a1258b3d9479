import { totalDistanceText } from '@hyrox/domain/athlete/units';
import { type EquipmentId, type Units } from '@hyrox/domain/model/vocabulary';
import { type ProgramOutline } from '@hyrox/domain/plan/programOutline';
import { EQUIPMENT_LABELS } from '@hyrox/domain/text/labels';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Labelled } from '@/components/ui/Labelled';
import { Text } from '@/components/ui/Text';

interface Props {
  outline: ProgramOutline;
  owned: readonly EquipmentId[];
  units: Units;
}

const named = (ids: readonly EquipmentId[]): string =>
  ids.map((id) => EQUIPMENT_LABELS[id]).join(', ');

export function ProgramNeeds({ outline: { runM, equipment }, owned, units }: Props): ReactElement {
  const missing = equipment.filter((id) => !owned.includes(id));
  const had = equipment.filter((id) => owned.includes(id));
  return (
    <Card>
      <Labelled label="Running">
        <Text variant="strong">
          From {totalDistanceText(runM.least, units)} to {totalDistanceText(runM.most, units)} a
          week
        </Text>
      </Labelled>
      {had.length > 0 && (
        <Labelled label="Kit you have">
          <Text variant="strong">{named(had)}</Text>
        </Labelled>
      )}
      {missing.length > 0 && (
        <Labelled
          label="Kit you lack"
          hint="You get stand-ins for these, or the real thing on any day that you can get to a gym."
        >
          <Text variant="strong">{named(missing)}</Text>
        </Labelled>
      )}
    </Card>
  );
}
