import { type Profile } from '../model/profile';

/** What the engine needs to know of the person training. A Profile is one. */
export type Trainee = Pick<Profile, 'level' | 'sex' | 'units' | 'fiveKmSec'> &
  Partial<
    Pick<
      Profile,
      | 'defaultDurationMin'
      | 'timeFactors'
      | 'goalSec'
      | 'lastRaceSplitsSec'
      | 'lastRaceDivision'
      | 'kits'
      | 'weekdayKits'
      | 'trips'
      | 'equipment'
      | 'sparedJoints'
      | 'excludedExerciseIds'
    >
  >;
