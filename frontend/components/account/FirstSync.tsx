import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useSyncStatus } from '@/hooks/account/useSyncStatus';

/** Until the first download ends, nobody knows whether this athlete has a plan, so nothing claims to. */
export function FirstSync(): ReactElement {
  const sync = useSyncStatus();
  const { signOut } = useAccountActions();
  if (!sync.problem) return <Loading label="Getting your training" />;
  return (
    <EmptyState icon="cloud-offline" title="Your training has not arrived" message={sync.problem}>
      <Button label="Try again" busy={sync.syncing} onPress={sync.syncNow} />
      <Button variant="quiet" label="Sign out" onPress={signOut} />
    </EmptyState>
  );
}
