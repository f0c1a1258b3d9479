import type { SessionKind } from '../model/vocabulary';
import type { Block } from '../model/workout';
import { askedOf } from '../workout/items';
import { isEasyKind } from './coachingLimits';

/** Easy running is meant to repeat, and a benchmark must. */
export const shouldVary = (session: { kind: SessionKind }): boolean =>
  !isEasyKind(session) && session.kind !== 'benchmark';

function blockWork({ format, rounds = 1, timeCapSec, workSec, restSec, items }: Block): string {
  const rests = rounds > 1 || (format === 'interval' && items.length > 1);
  return [format, rounds, timeCapSec, workSec, rests && restSec, items.map(askedOf)].join();
}

/** The work itself. A new title, note or effort does not make a new session, nor does a rest that is never taken. */
export const workOf = (main: readonly Block[]): string => main.map(blockWork).join(' ');
