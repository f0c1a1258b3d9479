import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { EventRow } from '@/components/races/RaceRows';
import { ResultGroup } from '@/components/races/ResultGroup';
import { SearchGroups } from '@/components/races/SearchGroups';
import { TroubleNotice } from '@/components/races/TroubleNotice';
import { Header } from '@/components/ui/Header';
import { ListCard } from '@/components/ui/ListCard';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useUpcomingEvents } from '@/hooks/races/useRaceData';
import { useRaceSearch } from '@/hooks/races/useRaceSearch';

const FIRST_EVENTS = 8;

export default function RacesTab(): ReactElement {
  const upcoming = useUpcomingEvents();
  const { text, setText, wanted, found, ...search } = useRaceSearch();
  const trouble = wanted ? search.trouble : upcoming.trouble;
  const waiting = !trouble && !(wanted ? found : upcoming.data);
  return (
    <Screen>
      <Header label="Events and results" title="Races" />
      <SearchField
        label="Search events, athletes and results"
        placeholder="Event, city or athlete"
        value={text}
        onChangeText={setText}
      />
      <TroubleNotice trouble={trouble} />
      {!wanted && (
        <ListCard
          icon="stopwatch"
          title="Pacing tool"
          detail="Turn a target time into splits"
          onPress={() => router.push('/pacing')}
        />
      )}
      {!wanted && upcoming.data && (
        <ResultGroup
          title="Upcoming events"
          first={FIRST_EVENTS}
          none="No events are listed yet. You can still start a plan for any race date."
          rows={upcoming.data.map((event) => (
            <EventRow key={event.id} event={event} />
          ))}
        />
      )}
      {waiting && <Loading label={wanted ? 'Searching' : 'Loading events'} />}
      {found && trouble?.offline && <Text variant="small">Last results, for “{found.text}”</Text>}
      {found && (wanted !== '' || trouble?.offline) && (
        <SearchGroups key={found.text} found={found} />
      )}
    </Screen>
  );
}
