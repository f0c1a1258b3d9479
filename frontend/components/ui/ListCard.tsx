import { type ReactElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { View } from './View';

interface Props {
  title: string;
  detail?: string;
  /** Shown as two digits. */
  number?: number;
  icon?: IconName;
  /** A drawing, in the icon's place. */
  leading?: ReactNode;
  /** A Badge or a figure, before the chevron. */
  trailing?: ReactNode;
  /** Marks it as the one for now. */
  active?: boolean;
  done?: boolean;
  onPress: () => unknown;
}

export function ListCard({
  title,
  detail,
  number,
  icon,
  leading,
  trailing,
  active = false,
  done = false,
  onPress,
}: Props): ReactElement {
  const restingSurface = done ? 'done' : 'card';
  return (
    <Card
      dense
      surface={active ? 'now' : restingSurface}
      label={detail ? `${title}, ${detail}` : title}
      onPress={onPress}
      className="min-h-18 flex-row items-center"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {number !== undefined && (
          <Text variant="figureSmall" tone="muted" aria-hidden>
            {String(number).padStart(2, '0')}
          </Text>
        )}
        {icon && (
          <View className="h-10 w-10 items-center justify-center rounded bg-accent-dim">
            <Icon name={icon} color="accent" />
          </View>
        )}
        {leading}
        {/* In rem, so that large text moves under the icon in place of breaking beside it. */}
        <View className="shrink grow basis-[8rem] gap-0.5">
          <Text variant="strong">{title}</Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
        </View>
        {trailing ? <View className="shrink">{trailing}</View> : null}
      </View>
      <Icon name="chevron-forward" size={18} color="outline" />
    </Card>
  );
}
