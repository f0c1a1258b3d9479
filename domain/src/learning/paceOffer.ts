import { paceZones, zonesOf } from '../athlete/paces';
import { isPacedRun } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { FIVE_KM_SEC } from '../model/limits';
import { type Split, type WorkoutLog } from '../model/log';
import { type Profile } from '../model/profile';
import { FATIGUE_EXPONENT, racePartOf, samplesOf } from './evidence';

export type PaceOffer = NonNullable<Profile['paceOffer']>;

const FIVE_KM = 5000;

/** The 1 km that opens a fitness test is not run all out, and predicts a 5 km poorly. */
const MIN_TRIAL_M = 1500;

/** Under 2 s/km, no zone would read differently. */
const MIN_CHANGE_SEC = 10;

/** No runner gains or loses more than this share between two trials. */
const MAX_CHANGE = 0.3;

/** A trial has no zone. One that was made easier has, and says nothing of the athlete's best. */
const isAllOut = ({ paceZone }: Split): boolean => !paceZone || paceZone === 'interval';

/**
 * The 5 km time that a log points to, when it should change the paces. A benchmark's trial may be
 * faster or slower. Any other run was not all out, so it counts only when it is 5 km or more and faster.
 */
export function paceOfferFrom(log: WorkoutLog, trainee: Trainee): PaceOffer | undefined {
  const isTrial = log.kind === 'benchmark';
  const [best] = samplesOf(log.splits, trainee)
    .filter(({ split }) => racePartOf(split) === 'run')
    .filter(({ split, amount }) =>
      isTrial ? amount >= MIN_TRIAL_M && isAllOut(split) : amount >= FIVE_KM,
    )
    .map(({ split, amount }) => ({
      logId: log.id,
      distanceM: amount,
      elapsedSec: Math.round(split.elapsedSec),
      fiveKmSec: Math.round(split.elapsedSec * (FIVE_KM / amount) ** FATIGUE_EXPONENT),
    }))
    .sort((a, b) => a.fiveKmSec - b.fiveKmSec);
  if (!best || best.fiveKmSec < FIVE_KM_SEC.min || best.fiveKmSec > FIVE_KM_SEC.max)
    return undefined;
  if (!isTrial && paceZones(best.fiveKmSec).vdot <= zonesOf(trainee).vdot) return undefined;
  if (trainee.fiveKmSec === undefined) return best;
  const changeSec = Math.abs(trainee.fiveKmSec - best.fiveKmSec);
  return changeSec >= MIN_CHANGE_SEC && changeSec <= MAX_CHANGE * trainee.fiveKmSec
    ? best
    : undefined;
}

/** A new 5 km time. What was learned of running was measured against the old paces, so it starts over. */
export function withFiveKmSec(profile: Profile, fiveKmSec: number | undefined): Profile {
  const kept = Object.entries(profile.timeFactors).filter(([id]) => !isPacedRun(exerciseOf(id)));
  return { ...profile, fiveKmSec, paceOffer: undefined, timeFactors: Object.fromEntries(kept) };
}
