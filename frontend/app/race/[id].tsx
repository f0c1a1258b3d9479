import { type StartlistEntry } from '@hyrox/domain/model/race';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { type ListRenderItem } from 'react-native';
import { EventDetails } from '@/components/races/EventDetails';
import { StartlistRow } from '@/components/races/StartlistRow';
import { TroubleNotice } from '@/components/races/TroubleNotice';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { Loading } from '@/components/ui/Loading';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useRaceEvent } from '@/hooks/races/useRaceData';
import { useStartlist } from '@/hooks/races/useStartlist';

const SORTS = [
  { value: 'pb', label: 'Personal best' },
  { value: 'name', label: 'Name' },
  { value: 'wave', label: 'Wave' },
] as const;

const keyOf = (_: StartlistEntry, index: number): string => String(index);
const rowOf: ListRenderItem<StartlistEntry> = ({ item, index }) => (
  <StartlistRow entry={item} place={index + 1} />
);

export default function RaceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: event, trouble: eventTrouble } = useRaceEvent(id);
  const { sort, setSort, entries, total, loading, loadMore, trouble } = useStartlist(id);
  const today = useCalendarDay();
  return (
    <ListScreen
      top={
        <>
          <Header back label="Race event" title={event?.name ?? 'Event'} />
          <TroubleNotice trouble={event && entries.length === 0 ? trouble : eventTrouble} />
          {event && <EventDetails event={event} today={today} />}
          {event && (
            <Section title={total ? `Startlist · ${total}` : 'Startlist'}>
              <Segments label="Sort by" options={SORTS} value={sort} onChange={setSort} />
            </Section>
          )}
        </>
      }
      data={entries}
      initialNumToRender={4}
      windowSize={5}
      keyExtractor={keyOf}
      renderItem={rowOf}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListFooterComponent={
        <>
          {loading && <Loading label="Loading the startlist" />}
          {total === 0 && <Text variant="small">No startlist has been published yet.</Text>}
          {entries.length > 0 && entries.length < (total ?? 0) && (
            <TroubleNotice trouble={trouble} />
          )}
        </>
      }
    />
  );
}
