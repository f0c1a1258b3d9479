import { type Trainee } from '../athlete/trainee';
import { type Division, type PlanEnrollment } from '../model/plan';
import { trainingWeeks } from './forecast';

/** All that a race's targets are worked out from. */
export interface PlannedRace {
  title: string;
  trainee: Trainee;
  division: Division;
  weeks: number;
  isTuneUp: boolean;
}

/** A plan's race on a day. A tune-up is run on the form of the day, and not for the goal. */
export function plannedRace(
  enrollment: PlanEnrollment,
  day: string,
  trainee: Trainee,
): PlannedRace {
  const { division, raceName = 'Race day', tuneUps } = enrollment;
  const tuneUp = tuneUps?.find(({ date }) => date === day);
  if (!tuneUp) {
    const weeks = trainingWeeks(trainee, enrollment);
    return { title: raceName, trainee, division, weeks, isTuneUp: false };
  }
  const { name = 'Tune-up race', raceCategory } = tuneUp;
  return {
    title: name,
    trainee: { ...trainee, goalSec: undefined, ownTargets: undefined },
    division:
      raceCategory === division.raceCategory ? division : { raceCategory, sex: trainee.sex },
    weeks: 0,
    isTuneUp: true,
  };
}
