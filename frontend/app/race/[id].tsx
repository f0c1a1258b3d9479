import { type RaceEvent } from '@hyrox/domain/model/race';
import { capitalised } from '@hyrox/domain/text/words';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { EventDetails } from '@/components/races/EventDetails';
import { EventList } from '@/components/races/EventList';
import { FinisherRow, StartlistRow } from '@/components/races/EventRows';
import { TroubleNotice } from '@/components/races/TroubleNotice';
import { Header } from '@/components/ui/Header';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useEventResults, useStartlist } from '@/hooks/races/useEventLists';
import { useRaceEvent } from '@/hooks/races/useRaceData';

const SORTS = [
  { value: 'pb', label: 'Personal best' },
  { value: 'name', label: 'Name' },
  { value: 'wave', label: 'Wave' },
] as const;

const LISTS = [
  { value: 'results', label: 'Results' },
  { value: 'startlist', label: 'Startlist' },
] as const;

interface Props {
  event: RaceEvent;
  top: ReactNode;
}

function Startlist({ event, top }: Props): ReactElement {
  const { sort, setSort, ...list } = useStartlist(event.id);
  return (
    <EventList
      top={top}
      title="Startlist"
      control={<Segments label="Sort by" options={SORTS} value={sort} onChange={setSort} />}
      list={list}
      none="No startlist has been published yet."
      rowOf={(entry) => <StartlistRow entry={entry} />}
    />
  );
}

function Results({ event, top }: Props): ReactElement {
  const { category, setCategory, ...list } = useEventResults(event);
  const options = event.categories.map((value) => ({ value, label: capitalised(value) }));
  return (
    <EventList
      top={top}
      title="Results"
      control={
        <Segments label="Category" options={options} value={category} onChange={setCategory} />
      }
      list={list}
      none="No results have been published for this category yet."
      rowOf={(result) => <FinisherRow result={result} />}
    />
  );
}

export default function RaceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: event, trouble } = useRaceEvent(id);
  const today = useCalendarDay();
  const [shown, setShown] = useState<(typeof LISTS)[number]['value']>('results');
  const header = <Header back label="Race event" title={event?.name ?? 'Event'} />;
  if (!event || trouble?.missing) {
    return (
      <Screen>
        {header}
        {trouble ? <TroubleNotice trouble={trouble} /> : <Loading label="Loading the event" />}
      </Screen>
    );
  }
  const past = event.date < today;
  const List = past && shown === 'results' ? Results : Startlist;
  return (
    <List
      event={event}
      top={
        <>
          {header}
          <EventDetails event={event} today={today} />
          {past && <Segments label="Show" options={LISTS} value={shown} onChange={setShown} />}
        </>
      }
    />
  );
}
