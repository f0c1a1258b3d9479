import { Refusal } from '../model/origin';
import { clockText, parseClock } from '../text/time';

/** Wider than any real race: the fastest relays take about 45 minutes. */
export const FINISH_SEC = { min: 40 * 60, max: 5 * 60 * 60 } as const;

export const FINISH_PROBLEM = `Enter a finish time from ${clockText(FINISH_SEC.min)} to ${clockText(FINISH_SEC.max)}, like 1:30:00.`;

const isFinishTime = (sec: number): boolean => sec >= FINISH_SEC.min && sec <= FINISH_SEC.max;

export function checkFinishSec(finishSec: number): void {
  if (!isFinishTime(finishSec)) throw new Refusal(FINISH_PROBLEM);
}

/** Undefined for anything that is no finish time. Nobody races in 90 seconds, so "1:30" is 90 minutes. */
export function readFinishSec(text: string): number | undefined {
  const sec = parseClock(text) ?? NaN;
  return [sec, sec * 60].find(isFinishTime);
}
