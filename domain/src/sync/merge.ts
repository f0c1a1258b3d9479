import { type Change } from '../model/records';
import { withFacts } from './facts';
import { hasLater, laterOfEach, movedPast, stampOf, stampsOf, withStamps } from './factStamps';
import { compareVersions, isTooFarAhead } from './latest';
import { isBefore } from './stamps';

/**
 * Takes each fact from the version that changed it last. Equal stamps go to the version with the
 * later `updatedAt`, and then to `a`. The answer is `a` or `b` itself when the other adds nothing.
 */
export function merge(a: Change, b: Change): Change {
  const [later, earlier] = isBefore(a.record.updatedAt, b.record.updatedAt) ? [b, a] : [a, b];
  const [ours, theirs] = [stampsOf(later), stampsOf(earlier)];
  if (!hasLater(theirs, ours)) return later;
  const isTheirs = (fact: string): boolean => stampOf(theirs, fact) > stampOf(ours, fact);
  return withStamps(
    a.type,
    withFacts(a.type, later.record, earlier.record, isTheirs),
    movedPast(laterOfEach(ours, theirs), Date.parse(later.record.updatedAt)),
  );
}

/** `merge`, for versions that may be absent. */
export function mergeAny(a: Change | undefined, b: Change | undefined): Change | undefined {
  return a && b ? merge(a, b) : (a ?? b);
}

export type Reception =
  { outcome: 'changed'; change: Change } | { outcome: 'repeated' | 'superseded' | 'clock_ahead' };

/** What a server makes of an upload. It alone breaks ties, by content, and devices follow it. */
export function receive(sent: Change, stored: Change | undefined, nowMs: number): Reception {
  let change = sent;
  if (stored) {
    const order = compareVersions(sent.record, stored.record);
    if (order === 0) return { outcome: 'repeated' };
    change = order > 0 ? merge(sent, stored) : merge(stored, sent);
    if (change === stored) return { outcome: 'superseded' };
  }
  if (isTooFarAhead(sent.record, stored?.record, nowMs)) return { outcome: 'clock_ahead' };
  return { outcome: 'changed', change };
}
