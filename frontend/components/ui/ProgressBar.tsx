import { type ReactElement } from 'react';
import { type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/shell/useTheme';
import { View } from './View';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: ColorName;
}

export function ProgressBar({ label, share, color = 'accent' }: Props): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-1.5 rounded-full"
        style={{ width: `${percent}%`, backgroundColor: useColors()[color] }}
      />
    </View>
  );
}
