import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function UnknownLink(): ReactElement {
  return (
    <Screen>
      <Header back label="Wrong turn" title="Not found" />
      <EmptyState
        icon="compass"
        title="This link leads nowhere"
        message="Check it for a typing slip, or carry on from Today."
      >
        <Button label="Go to Today" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
