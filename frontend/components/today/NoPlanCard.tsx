import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type EasyWeek } from '@hyrox/domain/plan/afterRace';
import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StateCard } from './StateCard';

interface Props {
  /** Counts down to the race in the athlete's profile, when that is still ahead. */
  daysToRace?: number;
  easyWeek?: EasyWeek;
}

const openPlans = (): void => router.navigate('/plans');

export function NoPlanCard({ daysToRace, easyWeek }: Props): ReactElement {
  if (easyWeek)
    return (
      <StateCard
        title="Easy week"
        icon="leaf"
        subject={`After your race, until ${shortDay(easyWeek.until)}`}
        message={easyWeek.advice}
      >
        <Button label="Choose the next plan" onPress={openPlans} />
      </StateCard>
    );
  const race = daysToRace ? `Your race is ${countOf(daysToRace, 'day')} away. ` : '';
  return (
    <EmptyState
      icon="flag-outline"
      title="No plan yet"
      message={`${race}Pick a program and each day’s session will be here, fitted to your kit and time. Or make a single workout now.`}
    >
      <Button label="Browse plans" onPress={openPlans} />
      <Button
        label="Generate a workout"
        variant="secondary"
        onPress={() => router.navigate('/generate')}
      />
      <Button
        label={daysToRace ? 'Change or clear the race' : 'Set a target race'}
        variant="quiet"
        size="small"
        onPress={() => router.push('/plan-change')}
      />
    </EmptyState>
  );
}
