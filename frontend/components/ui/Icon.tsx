import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement } from 'react';
import { type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/shell/useTheme';
import { UNSPOKEN } from './unspoken';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useColors()[color]} {...UNSPOKEN} />;
}
