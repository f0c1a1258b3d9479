import { type z } from 'zod';

/** One fault is enough to act on, and a bad record can have thousands. */
export function firstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

/** A text column cannot hold NUL or half of a surrogate pair, so each becomes U+FFFD. */
export function storableText(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '\uFFFD');
}
