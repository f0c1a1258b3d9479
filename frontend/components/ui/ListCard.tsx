import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  /** Shown as two faint digits. */
  number?: number;
  icon?: IconName;
  /** A Badge or a figure, before the chevron. */
  trailing?: ReactNode;
  active?: boolean;
  onPress: () => unknown;
}

export function ListCard({
  title,
  detail,
  number,
  icon,
  trailing,
  active = false,
  onPress,
}: Props): ReactElement {
  return (
    <Card
      dense
      stripe={active}
      surface={active ? 'raised' : 'card'}
      label={detail ? `${title}, ${detail}` : title}
      onPress={onPress}
      className="min-h-18 flex-row items-center"
    >
      {number !== undefined && (
        <Text variant="figure" aria-hidden className="min-w-8 opacity-40">
          {String(number).padStart(2, '0')}
        </Text>
      )}
      {icon && <Icon name={icon} size={22} color="accent" />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="min-w-[60%] flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
        </View>
        {trailing ? <View className="shrink">{trailing}</View> : null}
      </View>
      <Icon name="chevron-forward" size={18} color="outline" />
    </Card>
  );
}
