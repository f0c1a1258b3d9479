import { type Change, recordSchemas } from '../model/records';
import { changedFacts, type Fields, withFacts } from './facts';
import { allAt, movedPast, stampOf, stampsOf, withStamps } from './factStamps';

// How a device turns a save into a version to merge. `base` is the version that the save was made
// from. Each gives undefined when the save changes nothing.

const FAR_FUTURE_MS = Date.UTC(2200, 0);

/** A field that a later release added is not the caller's to drop. */
function contentOf({ type, record }: Change, base: Change): Fields {
  const unknown = Object.entries(base.record).filter(
    ([field]) => !(field in recordSchemas[type].shape),
  );
  return { ...Object.fromEntries(unknown), ...record };
}

/** The athlete's act stamps what it changed. It also says whether the record is deleted, and so can revive it. */
export function stampAct(
  next: Change,
  base: Change | undefined,
  stampMs: number,
): Change | undefined {
  if (!base) return withStamps(next.type, next.record, allAt(stampMs));
  const content = contentOf(next, base);
  const changed = changedFacts(next.type, base.record, content);
  if (changed.size === 0) return undefined;
  const stamps = stampsOf(base);
  for (const fact of [...changed, 'deleted']) stamps.set(fact, stampMs);
  return withStamps(next.type, content, stamps);
}

/**
 * A new record is stamped in 1970, before any act. Among such stamps the first one made is the
 * latest, so what one device noted is not rewritten by another that notes it afterwards.
 */
function beforeAnyActMs(nowMs: number): number {
  return Math.max(0, Math.floor((FAR_FUTURE_MS - nowMs) / 1000));
}

/** Bookkeeping follows each fact that it changes by 1 ms, and leaves alone those that it saw out of date. */
export function stampBookkeeping(
  next: Change,
  base: Change | undefined,
  nowMs: number,
): Change | undefined {
  const { type } = next;
  if (!base) return withStamps(type, next.record, allAt(beforeAnyActMs(nowMs)));
  const [content, seen, stamps] = [contentOf(next, base), stampsOf(next), stampsOf(base)];
  const changed = [...changedFacts(type, base.record, content)].filter(
    (fact) => stampOf(seen, fact) >= stampOf(stamps, fact),
  );
  if (changed.length === 0) return undefined;
  for (const fact of changed) stamps.set(fact, stampOf(stamps, fact) + 1);
  return withStamps(
    type,
    withFacts(type, base.record, content, (fact) => changed.includes(fact)),
    movedPast(stamps, Date.parse(base.record.updatedAt)),
  );
}

/** The same facts, as a version that the server will take as new and so show again. */
export function renewed(change: Change): Change {
  const stamps = movedPast(stampsOf(change), Date.parse(change.record.updatedAt));
  return withStamps(change.type, change.record, stamps);
}

/** Brings back to `stampMs` the facts that this device stamped later, and that the server has yet to take. */
export function restamped(change: Change, synced: Change | undefined, stampMs: number): Change {
  const taken = synced ? stampsOf(synced) : allAt(0);
  const stamps = [...stampsOf(change)].map(
    ([fact, ms]) => [fact, ms > stampOf(taken, fact) ? Math.min(ms, stampMs) : ms] as const,
  );
  return withStamps(change.type, change.record, new Map(stamps));
}
