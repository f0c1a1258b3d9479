import { FULL_GYM } from '../athlete/kits';
import { traineeOf } from '../athlete/trainee';
import { shiftDay } from '../calendar/days';
import { type ProgramTemplate } from '../model/program';
import { defaultTrainingDays } from './planDates';
import { bookSeason } from './season/bookSeason';
import { specWriter } from './season/occasions';
import { type SeasonRequest } from './seasonTypes';

/** Any Monday would do. */
const START_DATE = '2027-01-04';
/** Long enough for any session but a simulation. */
const OPEN_SESSION_MIN = 120;

/** A program whole, for a usual athlete of its level with a full gym and all the time that it asks for. */
export function usualRequest(template: ProgramTemplate): SeasonRequest {
  const { level, raceCategory, weeks, sessionsPerWeek } = template;
  const athlete = {
    level,
    sex: 'women',
    units: 'metric',
    defaultDurationMin: OPEN_SESSION_MIN,
  } as const;
  return {
    template,
    trainee: traineeOf({ ...athlete, kits: [FULL_GYM] }, [], START_DATE),
    division: { raceCategory, sex: athlete.sex },
    startDate: START_DATE,
    raceDate: shiftDay(START_DATE, 7 * weeks),
    hasRace: true,
    trainingDays: defaultTrainingDays(sessionsPerWeek),
    tuneUps: [],
    timeOff: [],
    from: START_DATE,
    today: START_DATE,
    kept: [],
    logs: [],
    declined: [],
  };
}

type Program = Omit<ProgramTemplate, 'sessions' | 'weekAims'>;

function usualWeeksOf(program: Program): Pick<ProgramTemplate, 'sessions' | 'weekAims'> {
  const request = usualRequest({ ...program, sessions: [] });
  const season = bookSeason(request);
  const { course, bookings } = season;
  const specOf = specWriter(season, request);
  const sessions = course.weeks.flatMap(({ week, phase, lighter }) =>
    bookings
      .filter(({ day }) => day.week === week)
      .flatMap((booking, index) => {
        if (!booking.slot) return [];
        const workoutSpec = specOf(booking, booking.slot, booking.day.minutes);
        return { week, day: index + 1, phase, ...(lighter && { lighter }), workoutSpec };
      }),
  );
  return { sessions, weekAims: course.weeks.map(({ aim }) => aim) };
}

/**
 * A program of threads, with the sessions and aims that a usual athlete gets from them. Those are worked
 * out when first read, since a whole catalogue takes half a second and most callers need one program.
 */
export function writtenOut(program: Program): ProgramTemplate {
  let usual: ReturnType<typeof usualWeeksOf> | undefined;
  return {
    ...program,
    get sessions() {
      return (usual ??= usualWeeksOf(program)).sessions;
    },
    get weekAims() {
      return (usual ??= usualWeeksOf(program)).weekAims;
    },
  };
}
