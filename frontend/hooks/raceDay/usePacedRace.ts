import { dayAndMonth } from '@hyrox/domain/calendar/dayLabels';
import { type Division } from '@hyrox/domain/model/plan';
import { type RaceLink } from '@hyrox/domain/pacing/paceDraft';
import { useState } from 'react';
import { activePlanIn } from '@/store/plan';
import { useRecords } from '@/store/records';
import { raceOf } from './usePacePlans';
import { useRaceEvent, useUpcomingEvents } from '@/hooks/races/useRaceData';

export interface RaceOption {
  value: string;
  label: string;
  link: RaceLink;
  /** Known when the athlete has a plan for it. */
  division?: Division;
}

const NO_RACE: RaceOption = { value: 'none', label: 'No race chosen', link: {} };

export interface RaceParams {
  eventId?: string;
  enrollmentId?: string;
}

export interface PacedRace {
  races: RaceOption[];
  race: RaceOption;
  chooseRace: (value: string) => void;
}

/** The races that a pace plan can be for: the training plan's, the one it was opened from, and those to come. */
export function usePacedRace({ eventId, enrollmentId }: RaceParams): PacedRace {
  const enrollment = useRecords(
    (records) => records.planEnrollment[enrollmentId ?? ''] ?? activePlanIn(records)?.enrollment,
  );
  const opened = useRaceEvent(eventId).data;
  const upcoming = useUpcomingEvents().data ?? [];
  const [chosen, chooseRace] = useState(eventId);

  const planned: RaceOption | undefined = enrollment && {
    value: enrollment.raceEventId ?? enrollment.id,
    label: `${enrollment.raceName ?? 'My race'} · ${dayAndMonth(enrollment.raceDate)}`,
    link: raceOf(enrollment),
    division: enrollment.division,
  };
  const listed = [...upcoming, ...(opened ? [opened] : [])].map(({ id, name, date }) => ({
    value: id,
    label: `${name} · ${dayAndMonth(date)}`,
    link: { raceEventId: id, raceName: name },
  }));
  // Offline, a linked event's name may be unknown, but its pace plan is still on the device.
  const linked = eventId
    ? [{ value: eventId, label: 'This race', link: { raceEventId: eventId } }]
    : [];
  const races = [...(planned ? [planned] : []), ...listed, ...linked, NO_RACE].filter(
    ({ value }, index, all) => all.findIndex((other) => other.value === value) === index,
  );
  const race = races.find(({ value }) => value === chosen) ?? planned ?? NO_RACE;
  return { races, race, chooseRace };
}
