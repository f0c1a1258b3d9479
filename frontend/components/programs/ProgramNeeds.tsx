import { totalDistanceText } from '@hyrox/domain/athlete/units';
import { type EquipmentId, type Units } from '@hyrox/domain/model/vocabulary';
import { type ProgramOutline } from '@hyrox/domain/plan/programOutline';
import { EQUIPMENT_LABELS } from '@hyrox/domain/text/labels';
import { listOf } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface Props {
  outline: ProgramOutline;
  owned: readonly EquipmentId[];
  units: Units;
}

export function ProgramNeeds({ outline: { runM, equipment }, owned, units }: Props): ReactElement {
  const missing = equipment.filter((id) => !owned.includes(id));
  const had = equipment.filter((id) => owned.includes(id));
  return (
    <Card>
      <View className="gap-1">
        <Text variant="label">Running</Text>
        <Text variant="strong">
          {totalDistanceText(runM.least, units)} to {totalDistanceText(runM.most, units)} a week
        </Text>
      </View>
      <Text variant="label">Kit</Text>
      <View className="-mt-1 flex-row flex-wrap gap-1.5">
        {[...had, ...missing].map((id) => (
          <Badge
            key={id}
            label={EQUIPMENT_LABELS[id]}
            variant={owned.includes(id) ? 'accent' : 'muted'}
          />
        ))}
      </View>
      <Text variant="small">
        {missing.length === 0
          ? 'You have all of it.'
          : `${had.length > 0 ? `You have ${listOf(had.map((id) => EQUIPMENT_LABELS[id].toLowerCase()))}. The rest` : 'What you lack'} gets a stand-in, or goes on a gym day if you set one next.`}
      </Text>
    </Card>
  );
}
