import { type ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { type ColorName, COLORS, FONTS } from '@/constants/theme';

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
      fill={COLORS[color]}
      fontSize={12}
      fontFamily={FONTS.regular}
    >
      {children}
    </Text>
  );
}
