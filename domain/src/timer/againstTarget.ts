import { isTimedWork } from '../log/splits';
import type { Split, WorkoutLog } from '../model/log';

/** How far behind its targets the lapped work is, in seconds; negative when ahead. Undefined before the first such Lap. */
export function secBehind(splits: readonly Split[]): number | undefined {
  const aimed = splits.filter((split) => split.targetSec && isTimedWork(split));
  if (aimed.length === 0) return undefined;
  return Math.round(aimed.reduce((sec, one) => sec + one.elapsedSec - (one.targetSec ?? 0), 0));
}

/** A ticked simulation has no times to learn from. */
export const hasDebrief = ({ kind, splits }: WorkoutLog): boolean =>
  kind === 'race' || (kind === 'simulation' && splits.some(isTimedWork));
