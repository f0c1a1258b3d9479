import { type Drawing } from '@hyrox/domain/figures/drawing';
import { type Layer } from '@hyrox/domain/figures/marks';
import { type ReactElement } from 'react';
import { Path, type PathProps, Svg } from '@/components/ui/svg';
import { type ColorName, type Colors } from '@/constants/theme';
import { useColors } from '@/hooks/shell/useTheme';

const PAINTS: Record<Layer['paint'], ColorName> = {
  background: 'raised',
  furniture: 'rim',
  scenery: 'outline',
  far: 'outline',
  body: 'ink',
  kit: 'accent',
};

export function paintOf({ paint, width }: Layer, colors: Colors): PathProps {
  const color = colors[PAINTS[paint]];
  return width
    ? {
        fill: 'none',
        stroke: color,
        strokeWidth: width,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      }
    : { fill: color };
}

interface Props {
  drawing: Drawing;
  index: number;
  size: number;
}

/** One frame of a drawing, at rest. */
export function Frame({ drawing, index, size }: Props): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={drawing.viewBox}>
      {drawing.layers.map((layer) => (
        <Path key={layer.name} d={layer.paths[index]} {...paintOf(layer, colors)} />
      ))}
    </Svg>
  );
}
