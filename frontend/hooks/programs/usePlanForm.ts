import { mondayOf, shiftDay } from '@hyrox/domain/calendar/days';
import { type Division } from '@hyrox/domain/model/plan';
import { type Profile } from '@hyrox/domain/model/profile';
import { type ProgramTemplate } from '@hyrox/domain/model/program';
import { type StationId } from '@hyrox/domain/model/vocabulary';
import { suggestedStart } from '@hyrox/domain/plan/afterRace';
import { raceMovedTo } from '@hyrox/domain/plan/changeRace';
import { latestFirst } from '@hyrox/domain/plan/inputs';
import { isTooClose, usualStart } from '@hyrox/domain/plan/recommend';
import { type PlanRequest } from '@hyrox/domain/plan/startPlan';
import { defaultTrainingDays, lastWeekOf } from '@hyrox/domain/program/planDates';
import { teamOf } from '@hyrox/domain/race/team';
import { useMemo, useState } from 'react';
import { daysProblem } from '@/hooks/profile/useMyWeek';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useRecords } from '@/store/records';
import { useRaceChoice } from './useRaceChoice';

export interface PlanFields extends Pick<Division, 'proLoads' | 'trainsAlone'> {
  raceDate: string | undefined;
  /** A base block, which runs the program's length. */
  noRace?: true;
  startDate: string;
  trainingDays: number[];
  whenEarly: 'base_weeks' | 'start_later';
  relayLegs: StationId[];
}

type Problems = Partial<Record<keyof PlanFields, string>>;

export interface PlanForm {
  today: string;
  form: PlanFields;
  set: (fields: Partial<PlanFields>) => void;
  problems: Problems;
  /** The problems to show: a question is not called unanswered until Start is tried. */
  errors: Problems;
  raceName: string | undefined;
  /** The first Monday that is clear of the easy week after a race. */
  monday: string;
  /** Where a base block ends: the Saturday of the program's last week. */
  fullLengthDate: string;
  /** By how many weeks the race is further off than the program is long. */
  spareWeeks: number;
  tooClose: boolean;
  /** Undefined while there are problems. */
  requestFor: ((profile: Profile) => PlanRequest) | undefined;
}

const RELAY_LEGS = 2;

function problemsIn(form: PlanFields, template: ProgramTemplate, today: string): Problems {
  const lacksLegs = template.raceCategory === 'relay' && form.relayLegs.length !== RELAY_LEGS;
  return {
    raceDate: form.raceDate ? undefined : 'Choose your race date.',
    startDate: form.startDate < today ? 'Start today or later.' : undefined,
    trainingDays: daysProblem(form.trainingDays),
    relayLegs: lacksLegs ? 'Choose the two stations that you take.' : undefined,
  };
}

function divisionOf(form: PlanFields, { raceCategory }: ProgramTemplate, own: Profile): Division {
  const { proLoads, trainsAlone, relayLegs } = form;
  const division = {
    raceCategory,
    sex: own.sex,
    ...(raceCategory === 'doubles' && { proLoads, trainsAlone }),
    ...(raceCategory === 'relay' && { relayLegs }),
  };
  return teamOf(division, own);
}

const saturdayOnOrBefore = (day: string): string => shiftDay(mondayOf(shiftDay(day, 2)), -2);

/** The dates, days and team of a plan about to start. The days and team of the last plan carry over. */
export function usePlanForm(template: ProgramTemplate, tried: boolean): PlanForm {
  const today = useCalendarDay();
  const { date, event } = useRaceChoice();
  const logs = useRecords((records) => records.logs);
  const last = useRecords((records) => latestFirst(records.planEnrollment)[0]);
  const [edits, setEdits] = useState<Partial<PlanFields>>({});

  return useMemo(() => {
    const { weeks, sessionsPerWeek } = template;
    const { proLoads, trainsAlone, relayLegs = [] } = last?.division ?? {};
    const chosenDate = edits.noRace ? undefined : (edits.raceDate ?? date);
    const startDate = edits.startDate ?? usualStart(logs, today, chosenDate);
    const fullLengthDate = saturdayOnOrBefore(shiftDay(startDate, 7 * weeks - 1));
    const raceDate = edits.noRace ? fullLengthDate : chosenDate;
    const keepsDays = last?.trainingDays.length === sessionsPerWeek;
    const form: PlanFields = {
      ...{ proLoads, trainsAlone, relayLegs, whenEarly: 'base_weeks' },
      trainingDays: keepsDays ? last.trainingDays : defaultTrainingDays(sessionsPerWeek),
      ...edits,
      ...{ startDate, raceDate },
    };
    const problems = problemsIn(form, template, today);
    const atEvent =
      event && chosenDate
        ? raceMovedTo(
            { raceDate: event.date, raceEventId: event.id, raceName: event.name },
            chosenDate,
          )
        : undefined;
    const race = atEvent?.raceEventId ? atEvent : undefined;
    const { trainingDays, whenEarly, noRace } = form;
    return {
      ...{ today, form, problems, fullLengthDate },
      set: (fields) => setEdits((before) => ({ ...before, ...fields })),
      errors: tried ? problems : { ...problems, raceDate: undefined, relayLegs: undefined },
      raceName: race?.raceName,
      monday: suggestedStart(logs, today),
      spareWeeks: raceDate ? lastWeekOf({ startDate, raceDate }) - weeks : 0,
      tooClose: raceDate !== undefined && isTooClose(startDate, raceDate),
      requestFor:
        raceDate && !Object.values(problems).some(Boolean)
          ? (profile) => ({
              ...{ ...race, template, startDate, raceDate, trainingDays, whenEarly, noRace },
              division: divisionOf(form, template, profile),
            })
          : undefined,
    };
  }, [template, tried, last, edits, date, event, logs, today]);
}
