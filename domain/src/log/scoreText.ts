import type { BlockScore } from '../model/log';
import { clockText } from '../text/time';
import { countOf } from '../text/words';

/** "12:40" for a finished For Time, "9 minutes" for an EMOM; otherwise "5 rounds + 12 reps". */
export function scoreText({ timeSec, minutes, rounds = 0, reps = 0 }: BlockScore): string {
  if (timeSec !== undefined) return clockText(timeSec);
  if (minutes !== undefined) return countOf(minutes, 'minute');
  return reps > 0
    ? `${countOf(rounds, 'round')} + ${countOf(reps, 'rep')}`
    : countOf(rounds, 'round');
}
