/** Text that was no number is stored as null, and comes back as nothing entered. */
export function withoutNulls<T extends object>(stored: T): T {
  return JSON.parse(JSON.stringify(stored), (_key, value: unknown) => value ?? undefined) as T;
}
