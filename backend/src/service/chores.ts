import { deleteExpired } from '../repository/signInRepository';
import { type Context } from './context';
import { revokeNextToken } from './revocationService';
import { mailNextMessage } from './supportService';

const INTERVAL_MS = 60_000;

export interface Chores {
  wake: () => void;
  /** Resolves when the chore in hand is done. */
  stop: () => Promise<void>;
}

/** Revokes tokens, mails support messages and clears expired rows. Any number of servers can do this at once. */
export function startChores(context: Context): Chores {
  let stopped = false;
  let waiting = false;
  let running = Promise.resolve();

  async function round(): Promise<void> {
    waiting = false;
    for (const doNext of [revokeNextToken, mailNextMessage]) {
      let more = true;
      while (more && !stopped) more = await doNext(context);
    }
    if (!stopped) await deleteExpired(context.db);
  }

  function wake(): void {
    if (waiting) return;
    waiting = true;
    running = running
      .then(round)
      .catch((error: unknown) => context.log.error({ err: error }, 'A background chore failed.'));
  }

  const timer = setInterval(wake, INTERVAL_MS).unref();
  return {
    wake,
    stop: () => {
      stopped = true;
      clearInterval(timer);
      return running;
    },
  };
}
