import { type ReactElement } from 'react';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type ColorName } from '@/constants/theme';

interface Props {
  label: string;
  figure: string;
  share: number;
  color?: ColorName;
}

/** A name and its figure over a bar. */
export function MeterRow({ label, figure, share, color }: Props): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="smallStrong" className="shrink">
          {label}
        </Text>
        <Text variant="small" className="shrink">
          {figure}
        </Text>
      </View>
      <ProgressBar label={`${label}, ${figure}`} share={share} color={color} />
    </View>
  );
}
