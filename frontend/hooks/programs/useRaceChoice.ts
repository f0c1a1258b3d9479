import { isDay } from '@hyrox/domain/calendar/days';
import { type RaceEvent } from '@hyrox/domain/model/race';
import { raceMovedTo } from '@hyrox/domain/plan/changeRace';
import { useLocalSearchParams } from 'expo-router';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useProfile } from '@/hooks/profile/useProfile';
import { useUpcomingEvents } from '@/hooks/races/useRaceData';

/** As `raceDate`, says that the athlete has no race, so that none is filled in for them. */
export const NO_RACE = 'none';

/** How the chosen race travels from Plans to a program and on to Start plan. */
export type RaceParams = { eventId?: string; raceDate?: string };

export interface RaceChoice {
  date: string | undefined;
  event: RaceEvent | undefined;
  events: RaceEvent[] | undefined;
  params: RaceParams;
}

/** The athlete's own day of an event stands, unless the event has since moved away from it. */
function dayAt({ id, date }: RaceEvent, own: string | undefined): string {
  return own && raceMovedTo({ raceDate: date, raceEventId: id }, own).raceEventId ? own : date;
}

/** The race in the route's parameters, else the athlete's target race while they have no plan for it. */
export function useRaceChoice(): RaceChoice {
  const asked = useLocalSearchParams<RaceParams>();
  const { targetRace } = useProfile();
  const planned = useActivePlan() !== undefined;
  const today = useCalendarDay();
  const { data: events } = useUpcomingEvents();

  const stillToPlan = targetRace && targetRace.date > today && !planned;
  const aimedAt = stillToPlan ? { eventId: targetRace.eventId, raceDate: targetRace.date } : {};
  const { eventId, raceDate } = asked.eventId || asked.raceDate ? asked : aimedAt;
  const event = events?.find(({ id }) => id === eventId);
  const own = raceDate && isDay(raceDate) ? raceDate : undefined;
  const date = event ? dayAt(event, own) : own;
  return {
    date,
    event,
    events,
    params: { ...(eventId && { eventId }), raceDate: date ?? NO_RACE },
  };
}
