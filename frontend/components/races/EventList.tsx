import { type ReactElement, type ReactNode } from 'react';
import { ListScreen } from '@/components/ui/ListScreen';
import { Loading } from '@/components/ui/Loading';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { type PagedList } from '@/hooks/races/useEventLists';
import { TroubleNotice } from './TroubleNotice';

interface Props<Entry> {
  /** The event's own details, above the list. */
  top: ReactNode;
  title: string;
  /** Chooses what the list holds. */
  control: ReactNode;
  list: PagedList<Entry>;
  none: string;
  rowOf: (entry: Entry) => ReactElement;
}

export function EventList<Entry>(props: Props<Entry>): ReactElement {
  const { top, title, control, list, none, rowOf } = props;
  const { entries, total, loading, loadMore, trouble } = list;
  return (
    <ListScreen
      top={
        <>
          {top}
          <Section title={total ? `${title} · ${total}` : title}>{control}</Section>
        </>
      }
      data={entries}
      initialNumToRender={4}
      windowSize={5}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => rowOf(item)}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListFooterComponent={
        <>
          {loading && <Loading label={`Loading the ${title.toLowerCase()}`} />}
          {total === 0 && <Text variant="small">{none}</Text>}
          <TroubleNotice trouble={trouble} />
        </>
      }
    />
  );
}
