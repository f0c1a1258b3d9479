import { Refusal } from '../model/origin';
import { clockText, parseClock } from '../text/time';

/** Wider than any real race: the fastest relays take about 45 minutes. */
export const FINISH_SEC = { min: 40 * 60, max: 5 * 60 * 60 } as const;

const FINISH_RANGE = `Enter a finish time from ${clockText(FINISH_SEC.min)} to ${clockText(FINISH_SEC.max)}, like 1:30:00.`;

export function checkFinishSec(finishSec: number): void {
  if (!(finishSec >= FINISH_SEC.min && finishSec <= FINISH_SEC.max))
    throw new Refusal(FINISH_RANGE);
}

/** Reads a finish time. Nobody races in 90 seconds, so "1:30" is an hour and a half. */
export function parseFinishSec(text: string): number {
  const sec = parseClock(text) ?? NaN;
  const finishSec = sec * 60 <= FINISH_SEC.max ? sec * 60 : sec;
  checkFinishSec(finishSec);
  return finishSec;
}
