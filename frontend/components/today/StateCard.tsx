import { type ReactElement, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type ColorName } from '@/constants/theme';

interface Props {
  title: string;
  icon: IconName;
  color?: ColorName;
  /** What the card is about, such as a session's title. */
  subject?: string;
  message: string;
  /** Something is waiting for the athlete. */
  active?: boolean;
  children?: ReactNode;
}

/** Leads a day that has no session to start. */
export function StateCard({
  title,
  icon,
  color = 'data',
  subject,
  message,
  active,
  children,
}: Props): ReactElement {
  return (
    <Card surface={active ? 'now' : 'card'}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="title" level={2} className="shrink">
          {title}
        </Text>
        <Icon name={icon} size={32} color={color} />
      </View>
      <View className="gap-1">
        {subject ? <Text variant="heading">{subject}</Text> : null}
        <Text tone="muted">{message}</Text>
      </View>
      {children}
    </Card>
  );
}
