/** What the domain needs from outside to make records: it has no clock and no randomness of its own. */
export interface Origin {
  userId: string;
  /** An ISO 8601 instant. */
  now: string;
  newId: () => string;
}

/** A rule's "no", worded for the athlete. Screens and `preview` show its message as it is. */
export class Refusal extends Error {}
