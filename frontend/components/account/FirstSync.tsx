import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { type SyncStatus } from '@/hooks/useSyncStatus';

interface Props {
  sync: SyncStatus;
  onSignOut: () => unknown;
}

/** Until the first download ends, nobody knows whether this athlete has a plan, so nothing claims to. */
export function FirstSync({ sync, onSignOut }: Props): ReactElement {
  if (!sync.problem) return <Loading label="Getting your training" />;
  return (
    <EmptyState icon="cloud-offline" title="Your training has not arrived" message={sync.problem}>
      <Button label="Try again" busy={sync.syncing} onPress={sync.syncNow} />
      <Button variant="quiet" label="Sign out" onPress={onSignOut} />
    </EmptyState>
  );
}
