import { type ReactElement } from 'react';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function RacesTab(): ReactElement {
  return (
    <Screen>
      <Header label="Hyrox Training" title="Races" />
    </Screen>
  );
}
