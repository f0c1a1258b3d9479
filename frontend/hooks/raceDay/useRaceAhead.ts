import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { type Division, type PlanEnrollment } from '@hyrox/domain/model/plan';
import { trainingWeeks } from '@hyrox/domain/race/forecast';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useDivision } from '@/hooks/profile/useDivision';
import { useProfile } from '@/hooks/profile/useProfile';
import { useTrainee } from '@/hooks/profile/useTrainee';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';

export interface RaceAhead {
  trainee: Trainee;
  division: Division;
  /** The training that the forecast counts on. */
  weeks: number;
  /** Absent when no race is booked, and the weeks are those of a usual program. */
  raceDate?: string;
  enrollment?: PlanEnrollment;
}

const USUAL_PROGRAM_WEEKS = 12;

/** What every forecast and target on screen is worked out from, so that they agree. */
export function useRaceAhead(): RaceAhead {
  const trainee = useTrainee();
  const division = useDivision();
  const today = useCalendarDay();
  const { targetRace } = useProfile();
  const enrollment = useActivePlan()?.enrollment;
  if (enrollment) {
    const raceDate = enrollment.noRace ? undefined : enrollment.raceDate;
    return { trainee, division, enrollment, raceDate, weeks: trainingWeeks(trainee, enrollment) };
  }
  const raceDate = targetRace && targetRace.date >= today ? targetRace.date : undefined;
  const weeks = raceDate
    ? trainingWeeks(trainee, { startDate: today, raceDate })
    : USUAL_PROGRAM_WEEKS;
  return { trainee, division, raceDate, weeks };
}
