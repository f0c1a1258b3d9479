import { type ReactElement } from 'react';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function GenerateTab(): ReactElement {
  return (
    <Screen>
      <Header label="Hyrox Training" title="Generate" />
    </Screen>
  );
}
