import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { exportLogs } from '@/hooks/files/exports';

export function FileSettings(): ReactElement {
  return (
    <Section title="Files">
      <ListCard
        icon="watch"
        title="Import from a watch"
        detail="FIT, TCX and GPX files"
        onPress={() => router.push('/import-files')}
      />
      <ListCard
        icon="grid"
        title="Export your logs"
        detail="A CSV file for a spreadsheet"
        onPress={exportLogs}
      />
    </Section>
  );
}
