import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { type ReactElement } from 'react';
import { View } from 'react-native';

interface Props {
  exerciseId: string;
  /** The side of its square tile. */
  size: number;
  moving?: boolean;
}

export function ExerciseFigure({ exerciseId, size }: Props): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Drawing of ${exerciseOf(exerciseId).name}`}
      style={{ width: size, height: size }}
    />
  );
}
