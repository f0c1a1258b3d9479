/** What the domain needs from outside to make records: it has no clock and no randomness of its own. */
export interface Origin {
  userId: string;
  /** An ISO 8601 instant. */
  now: string;
  newId: () => string;
}

/** A rule's "no", worded for the athlete. Screens and `preview` show its message as it is. */
export class Refusal extends Error {}

export type Outcome<T> = { value: T; refusal?: undefined } | { value?: undefined; refusal: string };

/** For a preview, where a "no" is an answer to show rather than a failure. */
export function outcomeOf<T>(attempt: () => T): Outcome<T> {
  try {
    return { value: attempt() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.message };
    throw error;
  }
}
