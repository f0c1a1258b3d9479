import { type ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { type Found } from '@/hooks/races/useRaceSearch';
import { AthleteRow, EventRow, ResultRow } from './RaceRows';
import { ResultGroup } from './ResultGroup';

/** Few enough that all three groups are within a short scroll. */
const FIRST = 4;
/** A name also finds that athlete's events, which must not push the athlete off the screen. */
const FIRST_EVENTS_BESIDE_ATHLETES = 2;

export function SearchGroups({ found }: { found: Found }): ReactElement {
  const { text, events, athletes, results, cutShort = [] } = found;
  if (events.length + athletes.length + results.length === 0)
    return (
      <EmptyState
        icon="search"
        title={`Nothing found for “${text}”`}
        message="Try an athlete’s name, an event or a city."
      />
    );
  return (
    <>
      <ResultGroup
        title="Events"
        first={athletes.length > 0 ? FIRST_EVENTS_BESIDE_ATHLETES : FIRST}
        none="No events match."
        cutShort={cutShort.includes('events')}
        rows={events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      />
      <ResultGroup
        title="Athletes"
        first={FIRST}
        none="No athletes match."
        cutShort={cutShort.includes('athletes')}
        rows={athletes.map((athlete) => (
          <AthleteRow key={athlete.id} athlete={athlete} />
        ))}
      />
      <ResultGroup
        title="Results"
        first={FIRST}
        none="No results match."
        cutShort={cutShort.includes('results')}
        rows={results.map((result, index) => (
          <ResultRow key={index} result={result} />
        ))}
      />
    </>
  );
}
