import pLimit, { type LimitFunction } from 'p-limit';

/** A queue whose tasks run one at a time. A task that fails does not hold up the next. */
export function createTurns(): LimitFunction {
  return pLimit(1);
}
