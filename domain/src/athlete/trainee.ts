import { type LogSummary } from '../log/logSummary';
import { type Segment } from '../model/pacePlan';
import { type Profile } from '../model/profile';
import { type Ability, ability } from './ability';
import { type Answers } from './answers';

/** What the engine needs to know of the person training: their answers, and what they can do today. */
export interface Trainee
  extends
    Answers,
    Pick<Profile, 'units'>,
    Partial<
      Pick<
        Profile,
        | 'defaultDurationMin'
        | 'weekdayMinutes'
        | 'longRunDay'
        | 'commitments'
        | 'sledLaneM'
        | 'quiet'
        | 'goalSec'
        | 'goalAnsweredOn'
        | 'targetRace'
        | 'weakSpots'
        | 'partner'
        | 'stationChoices'
        | 'unbrokenWallBalls'
        | 'kits'
        | 'weekdayKits'
        | 'trips'
        | 'equipment'
        | 'ownExercises'
        | 'sparedJoints'
        | 'excludedExerciseIds'
      >
    > {
  /** The athlete's own split of the goal, from the pace plan saved for their next race. */
  ownTargets?: Segment[];
  ability: Ability;
}

/** A goal that a race in its category has met no longer stands, so that no plan aims slower than the athlete has been. */
function standingGoalSec(
  { goalSec = 0, goalAnsweredOn = '', targetRace }: Omit<Trainee, 'ability'>,
  { form: { lastRace } }: Ability,
): number | undefined {
  const raced = lastRace?.field?.raceCategory;
  const counts =
    lastRace?.day &&
    lastRace.day >= goalAnsweredOn &&
    raced === (targetRace?.raceCategory ?? raced);
  return (counts && lastRace.finishSec <= goalSec) || goalSec === 0 ? undefined : goalSec;
}

export function traineeOf(
  profile: Omit<Trainee, 'ability'>,
  logs: readonly LogSummary[],
  today: string,
): Trainee {
  const own = ability(profile, logs, today);
  return { ...profile, goalSec: standingGoalSec(profile, own), ability: own };
}
