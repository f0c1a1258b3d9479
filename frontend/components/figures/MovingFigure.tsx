import { drawMotion, drawStartAndEnd } from '@hyrox/domain/figures/drawing';
import { type Movement } from '@hyrox/domain/figures/movement';
import { type ReactElement, useMemo } from 'react';
import { useReducedMotion } from '@/hooks/figures/useReducedMotion';
import { usePainted } from '@/hooks/shell/usePainted';
import { Frame } from './Frame';
import { Loop } from './Loop';

/** A small figure moves little from frame to frame, and a list holds many, so it has half the frames. */
const framesPerSecAt = (size: number): number => (size < 70 ? 30 : 60);
/** Until the screen is drawn, so that no tap waits for hundreds of frames to be worked out. */
const FIRST_FRAMES_PER_SEC = 4;
/** Of the tile's side, for each of the two poses that stand in for motion. */
const SIDE_BY_SIDE_SHARE = 0.8;

interface Props {
  movement: Movement;
  size: number;
}

/** Every frame is worked out once, so that playing one only swaps a few paths. */
export function MovingFigure({ movement, size }: Props): ReactElement {
  const reduced = useReducedMotion();
  const framesPerSec = usePainted() ? framesPerSecAt(size) : FIRST_FRAMES_PER_SEC;
  const drawing = useMemo(
    () => (reduced ? drawStartAndEnd(movement) : drawMotion(movement, framesPerSec)),
    [framesPerSec, movement, reduced],
  );
  if (!reduced) return <Loop drawing={drawing} framesPerSec={framesPerSec} size={size} />;
  return (
    <>
      <Frame drawing={drawing} index={0} size={size * SIDE_BY_SIDE_SHARE} />
      <Frame drawing={drawing} index={1} size={size * SIDE_BY_SIDE_SHARE} />
    </>
  );
}
