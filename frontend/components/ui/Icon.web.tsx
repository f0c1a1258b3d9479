import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { type ReactElement } from 'react';
import { COLORS } from '@/constants/theme';
import { type IconProps } from './Icon';

/** One element, where the library's icon mounts seven components. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  return (
    <span
      aria-hidden
      className="relative select-none"
      style={{ font: `${size}px ionicons`, color: COLORS[color] }}
    >
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
