import { type Segment } from '../model/pacePlan';
import { clockText, parseClock } from '../text/time';
import { RACE_ORDER } from './segments';

/** Quicker than any record, so only a slip of the thumb is refused. */
const MIN_SEC = { run: 120, station: 20 } as const;
const MAX_SEC = 30 * 60;

export type SegmentReading =
  { sec: number; problem?: undefined } | { sec?: undefined; problem: string };

/** Reads the time typed for the segment at `index`. A station's includes `transitionSec` of roxzone. */
export function readSegmentSec(index: number, text: string, transitionSec = 0): SegmentReading {
  const sec = parseClock(text) ?? NaN;
  const minSec = MIN_SEC[RACE_ORDER[index] === 'run' ? 'run' : 'station'] + transitionSec;
  return sec >= minSec && sec <= MAX_SEC
    ? { sec }
    : { problem: `Enter a time from ${clockText(minSec)} to ${clockText(MAX_SEC)}, like 5:30.` };
}

/** Changes one segment, and so the total, and nothing else. */
export function withSegmentSec(
  segments: readonly Segment[],
  index: number,
  targetSec: number,
): Segment[] {
  return segments.map((segment, at) => (at === index ? { ...segment, targetSec } : segment));
}
