import { type Commitment } from '../../model/profile';
import { maxHardPerWeek } from '../coachingLimits';
import { type WeekSetting } from '../course';
import { weekOn } from '../planDates';
import { type SeasonRequest } from '../seasonTypes';
import { type RunningAims, type RunWalk, type StartingVolume } from './runningVolume';
import { type ThreadWeek } from './week';

// Which threads a week has a day for.

export type Name =
  | 'stations'
  | 'strength'
  | 'long'
  | 'quality'
  | 'mixed'
  | 'easy'
  | 'easy-2'
  | 'easy-3'
  | 'easy-4'
  | 'rest';

/** What a short week keeps first. */
const BY_WORTH = {
  running: ['stations', 'strength', 'long', 'quality', 'mixed', 'easy', 'easy-2', 'easy-3'],
  stations: ['stations', 'strength', 'long', 'mixed', 'quality', 'easy', 'easy-2', 'easy-3'],
  /** For an athlete whose kilometres, or whose first weeks of running, need the days. */
  distance: ['stations', 'strength', 'long', 'quality', 'easy', 'mixed', 'easy-2', 'easy-3'],
  raceWeek: ['stations', 'easy', 'mixed', 'easy-2', 'rest', 'easy-3', 'easy-4'],
} satisfies Record<string, Name[]>;

/** The weekly kilometres that call for another run, and that allow a second fast one. */
const KM_FOR = { thirdRun: 12, fourthRun: 40, quality: 15 };
const CLUB_LONG_RUN_MIN = 60;

/** A class varies, so it replaces nothing. */
function resembled(
  { kind, hard, minutes }: Commitment,
  hasPinnedLongRun: boolean,
): Name | undefined {
  if (kind === 'class') return undefined;
  if (hard) return 'quality';
  return kind === 'run' && minutes >= CLUB_LONG_RUN_MIN && !hasPinnedLongRun ? 'long' : 'easy';
}

export interface Runner {
  start: StartingVolume;
  aims: RunningAims;
  runWalk: RunWalk | undefined;
}

export function namesOf(
  week: ThreadWeek,
  setting: WeekSetting,
  { start, aims, runWalk }: Runner,
  request: SeasonRequest,
): Name[] {
  const isRaceWeek = request.hasRace && setting.week === weekOn(request, request.raceDate);
  const hasQuality =
    maxHardPerWeek(request.template.level) > 2 && !runWalk && aims.km >= KM_FOR.quality;
  const needsRunDays =
    runWalk !== undefined ||
    start.weeklyKm >= KM_FOR.fourthRun ||
    // A weak runner's extra run takes turns with station practice, or replaces it if there is no quality run.
    (week.isWeakRunner &&
      aims.km >= KM_FOR.thirdRun &&
      (!hasQuality || (week.week % 2 === 0 && !week.lighter)));
  const hasWeakStation = week.focusStations.length > 0 && !week.isWeakRunner;
  const leaning = needsRunDays ? 'distance' : hasWeakStation ? 'stations' : 'running';
  const replaced = setting.commitments.map((each) => resembled(each, !!request.trainee.longRunDay));
  const usual: readonly Name[] = isRaceWeek
    ? BY_WORTH.raceWeek.slice(setting.dayCount === 1 ? 1 : 0)
    : BY_WORTH[leaning];
  // Runs into stations can wait a week for a runner whose usual kilometres need the day.
  const opensWithTrial =
    week.week === 1 &&
    !hasQuality &&
    !replaced.includes('quality') &&
    start.isKnown &&
    start.weeklyKm >= KM_FOR.quality &&
    setting.freshCount > 2;
  // A trial needs a fresh day beside those of the lifts and the stations.
  const hasTrialDay = !week.tests || setting.freshCount >= (setting.rehearses ? 2 : 3);
  return usual
    .filter((name) => name !== 'quality' || (hasQuality && hasTrialDay))
    .map((name) =>
      name === 'stations' && opensWithTrial && !runWalk && !setting.rehearses ? 'quality' : name,
    )
    .slice(0, setting.dayCount)
    .filter((name) => !replaced.includes(name) && !(name === 'stations' && setting.rehearses))
    .slice(0, setting.freeCount);
}
