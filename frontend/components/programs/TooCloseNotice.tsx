import { daysBetween } from '@hyrox/domain/calendar/days';
import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

export function TooCloseNotice({
  startDate,
  raceDate,
}: {
  startDate: string;
  raceDate: string;
}): ReactElement {
  const days = daysBetween(startDate, raceDate);
  if (days <= 0)
    return <Notice warning message="Choose a race date that is after the plan’s start." />;
  return (
    <Notice
      warning
      message={`A plan needs at least 4 weeks, and this leaves ${countOf(days, 'day')}. Choose a later race, or train for this one a workout at a time.`}
    >
      <Button
        label="Generate a workout"
        variant="secondary"
        size="small"
        icon="flash"
        onPress={() => router.dismissTo('/generate')}
      />
    </Notice>
  );
}
