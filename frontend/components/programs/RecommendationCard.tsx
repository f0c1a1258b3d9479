import { type Recommendation } from '@hyrox/domain/plan/recommend';
import { type ReactElement } from 'react';
import { Points } from '@/components/plan/Points';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { programShape } from './programText';

export function RecommendationCard({
  template,
  reasons,
  caution,
  onPress,
}: Recommendation & { onPress: () => void }): ReactElement {
  const badge = caution ? 'Best fit at this level' : 'Recommended';
  return (
    <Card
      surface="card"
      label={`${badge}: ${template.title}, ${programShape(template)}. ${[...reasons, caution ?? ''].join(' ')}`}
      onPress={onPress}
    >
      <Badge label={badge} variant={caution ? 'accent' : 'solid'} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{template.title}</Text>
          <Text variant="small">{programShape(template)}</Text>
        </View>
        <Icon name="arrow-forward" size={22} color="accent" />
      </View>
      <Points lines={reasons} icon="checkmark" />
      {caution ? <Points lines={[caution]} icon="alert-circle-outline" /> : null}
    </Card>
  );
}
