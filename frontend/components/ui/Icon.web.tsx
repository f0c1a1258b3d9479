import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement } from 'react';
import { type IconProps } from './Icon';

/** One element, where the library's icon mounts seven components. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  return (
    <span
      aria-hidden
      className="relative select-none"
      style={{ font: `${size}px ionicons`, color: `var(--color-${color})` }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </span>
  );
}
