import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { type Athlete, type RaceEvent, type RaceResult } from '@hyrox/domain/model/race';
import { clockText } from '@hyrox/domain/text/time';
import { capitalised } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { ListCard } from '@/components/ui/ListCard';

const detailOf = (parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');

export const pbText = (pbSec: number | null): string =>
  pbSec === null ? 'No PB yet' : `PB ${clockText(pbSec)}`;

export const placingText = ({ totalSec, category, rank }: RaceResult): string =>
  `${clockText(totalSec)} · ${capitalised(category)} · Rank ${rank}`;

export function openAthlete(id: string, eventId?: string): void {
  router.push({ pathname: '/racer/[id]', params: { id, ...(eventId && { eventId }) } });
}

export function EventRow({ event }: { event: RaceEvent }): ReactElement {
  const { id, name, city, date, sample } = event;
  return (
    <ListCard
      title={name}
      detail={detailOf([city, fullDay(date), sample && 'Sample'])}
      onPress={() => router.push({ pathname: '/race/[id]', params: { id } })}
    />
  );
}

export function AthleteRow({ athlete }: { athlete: Athlete }): ReactElement {
  const { id, name, country, pbSec, sample } = athlete;
  return (
    <ListCard
      title={name}
      detail={detailOf([country, pbText(pbSec), sample && 'Sample'])}
      onPress={() => openAthlete(id)}
    />
  );
}

export function ResultRow({ result }: { result: RaceResult }): ReactElement {
  const { athleteId, athleteName, eventId, eventName, sample } = result;
  return (
    <ListCard
      title={`${athleteName} at ${eventName}`}
      detail={detailOf([placingText(result), sample && 'Sample'])}
      onPress={() => openAthlete(athleteId, eventId)}
    />
  );
}
