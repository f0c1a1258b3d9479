import { type ReactElement } from 'react';
import { SetAsideList } from '@/components/account/SetAsideList';
import { SyncCard } from '@/components/account/SyncCard';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useSyncStatus } from '@/hooks/account/useSyncStatus';

export default function AccountScreen(): ReactElement {
  const sync = useSyncStatus();
  const account = useAccountActions();
  const today = useCalendarDay();
  return (
    <Screen>
      <Header back label="Settings" title="Account and sync" subtitle={account.email} />
      <SyncCard sync={sync} today={today} />
      <SetAsideList sync={sync} />
      <Button
        variant="secondary"
        icon="log-out"
        label="Sign out"
        busy={account.signingOut}
        onPress={account.signOut}
      />
      <Section
        title="Leave for good"
        hint="Erases your plans, workouts and logs from the server and from every device."
      >
        {account.deleteProblem ? <Notice warning message={account.deleteProblem} /> : null}
        <Button
          variant="danger"
          label="Delete account"
          busy={account.deleting}
          onPress={account.deleteAccount}
        />
      </Section>
    </Screen>
  );
}
