import { type Recommendation } from '@hyrox/domain/plan/recommend';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Points } from '@/components/plan/Points';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { programShape } from './programText';

export function RecommendationCard({
  template,
  reasons,
  onPress,
}: Recommendation & { onPress: () => void }): ReactElement {
  return (
    <Card
      surface="raised"
      label={`Recommended: ${template.title}, ${programShape(template)}. ${reasons.join(' ')}`}
      onPress={onPress}
    >
      <Badge label="Recommended" variant="solid" />
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="figure">{template.title}</Text>
          <Text variant="small">{programShape(template)}</Text>
        </View>
        <Icon name="arrow-forward" size={22} color="accent" />
      </View>
      <Points lines={reasons} icon="checkmark" />
    </Card>
  );
}
