import { type Trainee } from '../athlete/trainee';
import type { Block } from '../model/workout';
import { blockSec, expectedRounds } from '../workout/estimate';
import { type Recipe } from './recipes/recipe';

/** Past this an AMRAP is a slog, however easy. */
const MAX_AMRAP_MIN = 24;
/** A For Time's cap leaves this much room over the estimate, so that most athletes finish. */
const CAP_ROOM = 1.2;

function amrapOfLength(
  block: Block,
  targetSec: number,
  [fewest, most]: Recipe['rounds'],
  trainee: Trainee,
): Block | undefined {
  const sized = {
    ...block,
    timeCapSec: Math.min(MAX_AMRAP_MIN, Math.max(1, Math.round(targetSec / 60))) * 60,
  };
  const rounds = expectedRounds(sized, trainee);
  return fewest <= rounds && rounds <= most ? sized : undefined;
}

/** The block with the rounds, or for an AMRAP the minutes, that come nearest to `targetSec`. */
export function withLength(
  block: Block,
  targetSec: number,
  range: Recipe['rounds'],
  trainee: Trainee,
): Block | undefined {
  if (block.format === 'amrap') return amrapOfLength(block, targetSec, range, trainee);
  const firstSec = blockSec({ ...block, rounds: 1 }, trainee);
  const furtherSec = blockSec({ ...block, rounds: 2 }, trainee) - firstSec;
  const nearest = 1 + Math.round((targetSec - firstSec) / furtherSec);
  const sized = { ...block, rounds: Math.min(range[1], Math.max(range[0], nearest)) };
  if (block.format !== 'for_time') return sized;
  return { ...sized, timeCapSec: Math.ceil((blockSec(sized, trainee) * CAP_ROOM) / 60) * 60 };
}
