import { type Profile } from '../model/profile';

/** The profile's answers that say what an athlete can do. */
export type Answers = Pick<
  Profile,
  | 'level'
  | 'sex'
  | 'fiveKmSec'
  | 'fiveKmAnsweredOn'
  | 'weeklyKm'
  | 'longestRunMin'
  | 'volumeAnsweredOn'
  | 'lifts'
  | 'lastRaceSec'
  | 'lastRaceSplitsSec'
  | 'lastRaceDivision'
>;
