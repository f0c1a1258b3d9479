import { dayAndMonth } from '@hyrox/domain/calendar/dayLabels';
import { RACE_CATEGORIES, type RaceCategory } from '@hyrox/domain/model/vocabulary';
import { nextRaceIn } from '@hyrox/domain/plan/nextRace';
import { type RaceLink } from '@hyrox/domain/race/pacePlans';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRaceEvent, useUpcomingEvents } from '@/hooks/races/useRaceData';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useRecords } from '@/store/records';

export interface RaceOption {
  value: string;
  label: string;
  link: RaceLink;
  /** It is the athlete's next race, whose targets the whole app shows. */
  isNext?: boolean;
  /** Those that a listed event holds. */
  categories?: readonly RaceCategory[];
}

const NO_RACE: RaceOption = { value: 'none', label: 'No race chosen', link: {} };

export interface PacedRace {
  races: RaceOption[];
  race: RaceOption;
  chooseRace: (value: string) => void;
}

function optionOf({ raceEventId, raceName, raceDate, enrollmentId }: RaceLink): RaceOption {
  return {
    value: raceEventId ?? raceDate ?? enrollmentId ?? NO_RACE.value,
    label: [raceName ?? 'My race', raceDate && dayAndMonth(raceDate)].filter(Boolean).join(' · '),
    link: { raceEventId, raceName, raceDate, enrollmentId },
  };
}

/** The races that a pace plan can be for: the athlete's next, the one it was opened from, those to come, and any that has one. */
export function usePacedRace(eventId: string | undefined): PacedRace {
  const today = useCalendarDay();
  const next = useRecords(useShallow((records) => nextRaceIn(records, today)));
  const saved = Object.values(useRecords((records) => records.pacePlan));
  const opened = useRaceEvent(eventId).data;
  const upcoming = useUpcomingEvents().data ?? [];
  const [chosen, chooseRace] = useState(eventId);

  const listed = [...upcoming, ...(opened ? [opened] : [])].map((event) => ({
    ...optionOf({ raceEventId: event.id, raceName: event.name, raceDate: event.date }),
    categories: RACE_CATEGORIES.filter((category) => event.categories.includes(category)),
  }));
  const own = next && { ...listed.find(({ value }) => value === next.raceEventId), isNext: true };
  const races: RaceOption[] = [
    ...(next ? [{ ...optionOf(next), ...own, link: next }] : []),
    ...listed,
    ...saved.filter(({ raceDate = '' }) => raceDate >= today).map(optionOf),
    // Offline, a linked event's name may be unknown, but its pace plan is still on the device.
    ...(eventId ? [optionOf({ raceEventId: eventId })] : []),
    NO_RACE,
  ].filter(({ value }, index, all) => all.findIndex((other) => other.value === value) === index);
  const fallback = races.find(({ isNext }) => isNext) ?? NO_RACE;
  return { races, race: races.find(({ value }) => value === chosen) ?? fallback, chooseRace };
}
