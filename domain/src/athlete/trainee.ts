import { type LogSummary } from '../log/logSummary';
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
        | 'timeFactors'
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
  ability?: Ability;
}

export function traineeOf(
  profile: Omit<Trainee, 'ability'>,
  logs: readonly LogSummary[],
  today: string,
): Trainee {
  return { ...profile, ability: ability(profile, logs, today) };
}

const bare = new WeakMap<Trainee, Ability>();
export function abilityOf(trainee: Trainee): Ability {
  if (trainee.ability) return trainee.ability;
  if (!bare.has(trainee)) bare.set(trainee, ability(trainee, [], '2027-01-01'));
  return bare.get(trainee) as Ability;
}
