import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { daysBetween } from '@hyrox/domain/calendar/days';
import { type RaceEvent } from '@hyrox/domain/model/race';
import { capitalised, countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { FactRow } from '@/components/progress/FactRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';

export function EventDetails({ event, today }: { event: RaceEvent; today: string }): ReactElement {
  const { id: eventId, city, date, categories, sample } = event;
  const daysLeft = daysBetween(today, date);
  return (
    <>
      {sample && <Notice message="Sample data: this event and its athletes are invented." />}
      <Card dense>
        <FactRow name="Date" value={fullDay(date)} />
        {daysLeft > 0 && <FactRow name="To go" value={countOf(daysLeft, 'day')} />}
        <FactRow name="City" value={city} />
        <FactRow name="Categories" value={categories.map(capitalised).join(', ')} />
      </Card>
      {daysLeft > 0 && (
        <Button
          label="Start a plan for this race"
          onPress={() => router.dismissTo({ pathname: '/plans', params: { eventId } })}
        />
      )}
      {daysLeft >= 0 && (
        <Button
          variant="secondary"
          icon="stopwatch"
          label="Plan my pacing"
          onPress={() => router.push({ pathname: '/pacing', params: { eventId } })}
        />
      )}
    </>
  );
}
