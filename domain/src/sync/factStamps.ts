import { type Change } from '../model/records';

/** The stamp of every fact that has none of its own, whether the record holds that fact or not. */
const OTHER_FACTS = '*';

/** When each fact of a record was last changed, in milliseconds. */
export type FactStamps = Map<string, number>;

export const allAt = (stampMs: number): FactStamps => new Map([[OTHER_FACTS, stampMs]]);

const latestOf = (stamps: FactStamps): number =>
  [...stamps.values()].reduce((a, b) => Math.max(a, b));

/**
 * `updatedAt` is always the latest of `stamps`. Where it is not, a client that knows nothing of
 * stamps has edited the record, and all its facts date from `updatedAt`.
 */
export function stampsOf({ record: { updatedAt, stamps = {} } }: Change): FactStamps {
  const updatedMs = Date.parse(updatedAt);
  const read = new Map(Object.entries(stamps).map(([fact, at]) => [fact, Date.parse(at)]));
  return read.has(OTHER_FACTS) && latestOf(read) === updatedMs ? read : allAt(updatedMs);
}

export function stampOf(stamps: FactStamps, fact: string): number {
  return stamps.get(fact) ?? stamps.get(OTHER_FACTS) ?? 0;
}

/** Whether `a` holds a fact that is later than in `b`. */
export function hasLater(a: FactStamps, b: FactStamps): boolean {
  return [...a.keys(), ...b.keys()].some((fact) => stampOf(a, fact) > stampOf(b, fact));
}

export function laterOfEach(a: FactStamps, b: FactStamps): FactStamps {
  const facts = [...a.keys(), ...b.keys()];
  return new Map(facts.map((fact) => [fact, Math.max(stampOf(a, fact), stampOf(b, fact))]));
}

/**
 * Makes a version later than `afterMs` without letting it beat anything, by stamping its id, which
 * never changes. `updatedAt` alone then tells a version from those that it was made from.
 */
export function movedPast(stamps: FactStamps, afterMs: number): FactStamps {
  return latestOf(stamps) > afterMs ? stamps : new Map(stamps).set('id', afterMs + 1);
}

export function withStamps(type: Change['type'], fields: object, stamps: FactStamps): Change {
  const text = (ms: number): string => new Date(ms).toISOString();
  const otherMs = stampOf(stamps, OTHER_FACTS);
  const listed = [...stamps].filter(([fact, ms]) => fact === OTHER_FACTS || ms !== otherMs);
  const { stamps: _earlier, ...content } = fields as Change['record'];
  const record = {
    ...content,
    updatedAt: text(latestOf(stamps)),
    ...(listed.length > 1 && {
      stamps: Object.fromEntries(listed.map(([fact, ms]) => [fact, text(ms)])),
    }),
  };
  return { type, record } as Change;
}
