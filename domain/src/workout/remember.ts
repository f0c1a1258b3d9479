import { type Kit } from '../model/profile';
import { type Setting } from './setting';

interface Memory extends Pick<Setting, 'kit' | 'allows'> {
  answers: Map<string, unknown>;
}

/** More than a week and a trip use. */
const MOST_KITS = 8;

const memories = new WeakMap<Setting['trainee'], Memory[]>();

// A profile without stored kits makes its one kit afresh for each day.
const isSameKit = (a: Kit, b: Kit): boolean =>
  a === b || (a.id === b.id && JSON.stringify(a) === JSON.stringify(b));

/**
 * A plan asks the same of one athlete and kit week after week, so each answer is worked out once.
 * `key` must hold whatever else it depends on, and callers must not change it.
 */
export function remembered<T>({ trainee, kit, allows }: Setting, key: string, make: () => T): T {
  const own = memories.get(trainee) ?? [];
  let memory = own.find((each) => each.allows === allows && isSameKit(each.kit, kit));
  if (!memory) {
    memory = { kit, allows, answers: new Map() };
    memories.set(trainee, [memory, ...own].slice(0, MOST_KITS));
  }
  const known = memory.answers.get(key);
  if (known !== undefined) return known as T;
  const answer = make();
  memory.answers.set(key, answer);
  return answer;
}
