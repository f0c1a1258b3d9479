import { Refusal } from '../model/origin';
import { clockText } from '../text/time';

/** Wider than any real race: the fastest relays take about 45 minutes. */
export const FINISH_SEC = { min: 40 * 60, max: 5 * 60 * 60 } as const;

/** Near the middle of the Open field. It tells "1:30" in hours from "1:30" in minutes. */
export const USUAL_FINISH_SEC = 90 * 60;

const FINISH_PROBLEM = `Enter a finish time from ${clockText(FINISH_SEC.min)} to ${clockText(FINISH_SEC.max)}, like 1:30:00.`;

export function finishProblem(sec: number | undefined): string | undefined {
  return sec && sec >= FINISH_SEC.min && sec <= FINISH_SEC.max ? undefined : FINISH_PROBLEM;
}

export function checkFinishSec(finishSec: number): void {
  if (finishProblem(finishSec)) throw new Refusal(FINISH_PROBLEM);
}
