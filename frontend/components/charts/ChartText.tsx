import { type ReactElement } from 'react';
import { Text } from '@/components/ui/svg';
import { type ColorName, FONTS } from '@/constants/theme';
import { useColors } from '@/hooks/shell/useTheme';

interface Props {
  x: number | string;
  y: number;
  anchor?: 'start' | 'middle';
  color?: ColorName;
  children: string;
}

/** A chart's labels keep one size, since they share its width; its text equivalent scales instead. */
export function ChartText({
  x,
  y,
  anchor = 'middle',
  color = 'muted',
  children,
}: Props): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={useColors()[color]}
      fontSize={12}
      fontFamily={FONTS.regular}
    >
      {children}
    </Text>
  );
}
