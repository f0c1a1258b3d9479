import { type ReactElement, type ReactNode } from 'react';
import { goBack } from '@/utils/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { View } from './View';

interface Props {
  /** The small spaced line above the title. */
  label: string;
  title: string;
  subtitle?: string;
  /** Makes it a detail screen's header, with a back arrow. A function replaces going back. */
  back?: boolean | (() => unknown);
  /** IconButtons for the top right. */
  actions?: ReactNode;
}

export function Header({ label, title, subtitle, back = false, actions }: Props): ReactElement {
  const labelText = (
    <Text variant="label" tone="accent" className="shrink">
      {label}
    </Text>
  );
  return (
    <View className="pb-1">
      <View
        className={`-mr-2 min-h-11 flex-row flex-wrap content-center items-center justify-between ${back ? '' : '-mb-1'}`}
      >
        {back ? (
          <IconButton
            label="Back"
            icon="arrow-back"
            color="accent"
            className="-ml-3"
            onPress={back === true ? goBack : back}
          />
        ) : (
          labelText
        )}
        <View className="max-w-full flex-row flex-wrap items-center">{actions}</View>
      </View>
      {back && <View className="pb-1.5 pt-1">{labelText}</View>}
      <Text variant={back ? 'title' : 'display'} level={1} className="pointer-events-none">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" className="pt-1">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
