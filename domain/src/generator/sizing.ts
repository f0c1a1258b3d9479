import { type Trainee } from '../athlete/trainee';
import type { Block } from '../model/workout';
import { blockSec, expectedRounds } from '../workout/estimate';
import { type Recipe } from './recipes/recipe';
import { type GeneratorRequest } from './request';

/** Past this an AMRAP is a slog, however easy. */
const MAX_AMRAP_MIN = 24;
/** A For Time's cap leaves this much room over the estimate, so that most athletes finish. */
const CAP_ROOM = 1.2;

/** For a beginner, or in support work, more sets than this add only soreness. */
const PLENTY_OF_SETS = 4;
/** A beginner's sets are short, so a longer workout cannot be filled without a fifth. */
const BEGINNER_FIFTH_SET_FROM_MIN = 50;

export function roundsFor(
  { format, kind, rounds }: Recipe,
  { trainee, durationMin }: GeneratorRequest,
): Recipe['rounds'] {
  const isCapped =
    trainee.level === 'beginner'
      ? format === 'straight' && durationMin < BEGINNER_FIFTH_SET_FROM_MIN
      : kind === 'support';
  return isCapped ? [rounds[0], Math.min(rounds[1], PLENTY_OF_SETS)] : rounds;
}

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
  // An earlier cap would cut the time that the rounds are measured by.
  const { timeCapSec: _cap, ...uncapped } = block;
  const sized: Block = { rounds: 1, ...uncapped };
  const secAt = (rounds: number): number => {
    sized.rounds = rounds;
    return blockSec(sized, trainee);
  };
  const firstSec = secAt(1);
  const nearest = 1 + Math.round((targetSec - firstSec) / (secAt(2) - firstSec));
  sized.rounds = Math.min(range[1], Math.max(range[0], nearest));
  if (block.format === 'for_time')
    sized.timeCapSec = Math.ceil((blockSec(sized, trainee) * CAP_ROOM) / 60) * 60;
  return sized;
}
