import { type RecordType } from '../model/vocabulary';
import { workoutBodySchema } from '../model/workout';
import { sameContent } from './sameContent';

// A fact is the part of a record that one act changes, and that has one stamp: a top-level field,
// a group of fields, or one entry of a list. A list's own fact is the order of its entries.

export type Fields = Record<string, unknown>;

/** Fields that make sense only together. Each group is one fact, named by its key. */
const GROUPS: Partial<Record<RecordType, Record<string, string[]>>> = {
  profile: {
    fiveKm: ['fiveKmSec', 'fiveKmAnsweredOn'],
    lastRace: ['lastRaceSec', 'lastRaceAnsweredOn', 'lastRaceSplitsSec', 'lastRaceDivision'],
  },
  planEnrollment: {
    race: ['raceDate', 'startDate', 'noRace', 'raceEventId', 'raceEventDate', 'raceName'],
    status: ['status', 'completedAt'],
  },
  planSession: {
    layout: ['key', 'thread', 'phase', 'why', 'spec', 'budgetMin'],
    place: ['scheduledDate', 'plannedDate', 'week', 'day', 'dayOffset'],
    workout: ['workoutId', 'plannedWorkoutId', 'kind', 'hard', 'raceShare'],
    status: ['status', 'logId'],
  },
  workout: { body: Object.keys(workoutBodySchema.shape) },
  workoutLog: {
    day: ['startedAt', 'localDate'],
    work: ['splits', 'scores', 'scoredBlocks', 'activeSec', 'totalDistanceM', 'asPlanned'],
    sharing: ['shareStatus', 'shareStatusByTarget'],
  },
  pacePlan: { targets: ['targetSec', 'segments'] },
};

/** Lists of plain values that are added and removed one at a time. Any other is one answer. */
const SETS = ['excludedExerciseIds', 'sparedJoints', 'reviewedWeeks'];

/** What tells a list's objects apart, in order of preference. Version 1's date ranges have no id. */
const ENTRY_KEYS = ['id', 'weekday', 'week', 'from'];

const NOT_FACTS = ['updatedAt', 'stamps', 'userId', 'ownerId'];

type Entries = Map<string, unknown>;

function groupOf(type: RecordType, field: string): string | undefined {
  return Object.entries(GROUPS[type] ?? {}).find(([, fields]) => fields.includes(field))?.[0];
}

function keyOf(field: string, entry: unknown): unknown {
  if (SETS.includes(field)) return entry;
  return ENTRY_KEYS.map((name) => (entry as Fields | null)?.[name]).find((k) => k !== undefined);
}

/** A list's entries by their facts, or undefined when they cannot be told apart. */
function entriesOf(field: string, list: unknown = []): Entries | undefined {
  if (!Array.isArray(list)) return undefined;
  const entries: Entries = new Map();
  for (const entry of list) {
    const key = keyOf(field, entry);
    if (typeof key !== 'string' && typeof key !== 'number') return undefined;
    // A repeat is told from the first by its place.
    const fact = `${field}/${key}`;
    entries.set(entries.has(fact) ? `${fact}/${entries.size}` : fact, entry);
  }
  return entries;
}

interface Part {
  field: string;
  fact: string;
  /** Each version's entries, for a list that merges entry by entry. */
  lists?: [Entries, Entries];
}

function partsOf(type: RecordType, a: Fields, b: Fields): Part[] {
  const fields = Object.keys({ ...a, ...b }).filter((field) => !NOT_FACTS.includes(field));
  return fields.map((field) => {
    const group = groupOf(type, field);
    if (group) return { field, fact: group };
    const [inA, inB] = [entriesOf(field, a[field]), entriesOf(field, b[field])];
    const isSplit = inA && inB && inA.size + inB.size > 0;
    return { field, fact: field, lists: isSplit ? [inA, inB] : undefined };
  });
}

const factsOf = (first: Entries, second: Entries): string[] => [
  ...new Set([...first.keys(), ...second.keys()]),
];

/** Removing entries, or adding them at the end, says nothing of the order. */
function isReordered(before: Entries, after: Entries): boolean {
  const undisturbed = factsOf(before, after).filter((fact) => after.has(fact));
  return !sameContent(undisturbed, [...after.keys()]);
}

export function changedFacts(type: RecordType, before: Fields, after: Fields): Set<string> {
  const changed = partsOf(type, before, after).flatMap(({ field, fact, lists }) => {
    if (!lists) return sameContent(before[field], after[field]) ? [] : [fact];
    const [was, is] = lists;
    const entries = factsOf(was, is).filter((each) => !sameContent(was.get(each), is.get(each)));
    return isReordered(was, is) ? [fact, ...entries] : entries;
  });
  return new Set(changed);
}

/** `kept`, with each fact that `takes` names as it is in `other`, present or absent. */
export function withFacts(
  type: RecordType,
  kept: Fields,
  other: Fields,
  takes: (fact: string) => boolean,
): Fields {
  function valueOf({ field, fact, lists }: Part): unknown {
    if (!lists) return (takes(fact) ? other : kept)[field];
    const [ours, theirs] = lists;
    const order = takes(fact) ? factsOf(theirs, ours) : factsOf(ours, theirs);
    const list = order.flatMap((each) => (takes(each) ? theirs : ours).get(each) ?? []);
    return list.length > 0 || (kept[field] && other[field]) ? list : undefined;
  }
  const values = partsOf(type, kept, other).map((part) => [part.field, valueOf(part)] as const);
  const fields = Object.entries({ ...kept, ...Object.fromEntries(values) });
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined));
}
