import { useState } from 'react';
import { isUnreachable } from '@/services/api/apiError';
import { deleteAccount, signOut, useAccount } from '@/store/account';
import { syncNow, useSync } from '@/store/sync';
import { ask, askToDestroy, attempt, messageOf } from '@/utils/feedback';

export interface AccountActions {
  email: string | undefined;
  signingOut: boolean;
  deleting: boolean;
  deleteProblem: string | undefined;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** A sync with nothing new takes well under a second. Past this, the server counts as out of reach. */
const LAST_SYNC_WAIT_MS = 4000;

const NO_WAY_BACK =
  'The server cannot be reached. You cannot sign in again, or see your training, until it can.';
const UNSYNCED =
  'Some of your training has not reached the server. It stays on this device, hidden from other accounts, and uploads as soon as there is a connection.';

/** Shows whether she could sign in again, and what is still unsynced. */
function lastSyncWorks(): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), LAST_SYNC_WAIT_MS);
    void syncNow().then(() => {
      clearTimeout(timer);
      resolve(useSync.getState().error === undefined);
    });
  });
}

async function confirmSignOut(): Promise<void> {
  const reached = await lastSyncWorks();
  const unsynced = useSync.getState().outbox.length > 0;
  const warnings = [!reached && NO_WAY_BACK, unsynced && UNSYNCED].filter(Boolean);
  const agreed =
    warnings.length === 0 ||
    (await ask({
      title: reached ? 'Sign out before syncing?' : 'Sign out without a connection?',
      message: warnings.join(' '),
      choices: [{ label: 'Sign out anyway', value: true }],
    }));
  if (agreed) await attempt(signOut);
}

export function useAccountActions(): AccountActions {
  const email = useAccount((account) => account.email);
  const [signingOut, setSigningOut] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const [deleteProblem, setDeleteProblem] = useState<string>();

  async function confirmDelete(): Promise<void> {
    const message =
      'Your plans, workouts and logs are erased from the server and from every device. This cannot be undone.';
    if (!(await askToDestroy('Delete your account?', message, 'Delete everything'))) return;
    setDeleting(true);
    setDeleteProblem(undefined);
    await deleteAccount().catch((error: unknown) =>
      setDeleteProblem(
        isUnreachable(error)
          ? 'Deleting your account needs a connection. Try again when you are online.'
          : messageOf(error),
      ),
    );
    setDeleting(false);
  }

  return {
    email,
    signingOut,
    deleting,
    deleteProblem,
    signOut: async () => {
      if (deleting) return;
      setSigningOut(true);
      await confirmSignOut().finally(() => setSigningOut(false));
    },
    deleteAccount: confirmDelete,
  };
}
