import { exerciseOf, findExercise } from '@hyrox/domain/catalog/exercises';
import { drawStill } from '@hyrox/domain/figures/drawing';
import { FIGURES } from '@hyrox/domain/figures/figures';
import { type Movement } from '@hyrox/domain/figures/movement';
import { memo, type ReactElement, useMemo } from 'react';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/View';
import { Frame } from './Frame';
import { MovingFigure } from './MovingFigure';

interface Props {
  exerciseId: string;
  /** The side of its square tile. Under reduced motion, a moving figure's tile is wider. */
  size: number;
  moving?: boolean;
}

function StillFigure({ movement, size }: { movement: Movement; size: number }): ReactElement {
  const drawing = useMemo(() => drawStill(movement), [movement]);
  return <Frame drawing={drawing} index={0} size={size} />;
}

function Figure({ exerciseId, size, moving }: Props): ReactElement {
  const movement = FIGURES.get(exerciseId);
  if (!movement) return <Icon name="fitness-outline" color="muted" size={size / 2} />;
  if (!moving) return <StillFigure movement={movement} size={size} />;
  return <MovingFigure key={exerciseId} movement={movement} size={size} />;
}

export const ExerciseFigure = memo(function ExerciseFigure(props: Props): ReactElement {
  const what = findExercise(props.exerciseId) ? 'Drawing' : 'No drawing';
  return (
    <View
      accessible
      role="img"
      aria-label={`${what} of ${exerciseOf(props.exerciseId).name}`}
      className="flex-row items-center justify-center overflow-hidden rounded bg-raised"
      style={{ minWidth: props.size, height: props.size }}
    >
      <Figure {...props} />
    </View>
  );
});
