import { type z } from 'zod';

/** One fault is enough to act on, and a bad record can have thousands. */
export function firstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

/** Scripts and spreadsheets write null for "no value", where the schemas expect no field. */
export function withoutNulls(value: unknown, depthLeft = 12): unknown {
  if (typeof value !== 'object' || value === null || depthLeft === 0) return value;
  if (Array.isArray(value)) return value.map((each) => withoutNulls(each, depthLeft - 1));
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, each]) => each !== null)
      .map(([key, each]) => [key, withoutNulls(each, depthLeft - 1)]),
  );
}

/** A text column cannot hold NUL or half of a surrogate pair, so each becomes U+FFFD. */
export function storableText(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '\uFFFD');
}
