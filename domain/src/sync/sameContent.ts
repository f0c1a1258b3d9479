import { isNested } from '../model/json';

/** The store sets `updatedAt` and `stamps` itself, and JSON keeps neither key order nor undefined fields. */
export function sameContent(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!isNested(a) || !isNested(b)) return false;
  return Object.keys({ ...a, ...b }).every(
    (key) => key === 'updatedAt' || key === 'stamps' || sameContent(a[key], b[key]),
  );
}
