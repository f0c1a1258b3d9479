import { kitOn, minutesOn } from '../../athlete/kits';
import { runningOf } from '../../athlete/running';
import { type Trainee } from '../../athlete/trainee';
import { loadText } from '../../athlete/units';
import { weekdayName } from '../../calendar/dayLabels';
import { raceLoadKg } from '../../catalog/raceStandards';
import { sumOf } from '../../model/arithmetic';
import { type Level } from '../../model/vocabulary';
import { minutesText } from '../../text/time';
import { countOf } from '../../text/words';
import { itemsOf } from '../../workout/items';
import { noRunningNotice, planLimitsNotice } from '../../workout/notices';
import { PEAK_GUIDE_MIN } from '../coachingLimits';
import { lastWeekOf } from '../planDates';
import { type AnySession, type SeasonRequest } from '../seasonTypes';

function lengthNotice(request: SeasonRequest): string | undefined {
  const { template, hasRace } = request;
  const extra = lastWeekOf(request) - template.weeks;
  if (extra === 0 || !hasRace) return undefined;
  return extra > 0
    ? `Your race is further off than this program is long, so it gains ${countOf(extra, 'week')} of base work.`
    : `The first ${extra === -1 ? 'week' : `${-extra} weeks`} of the program had to go, so that it ends on your race.`;
}

function loadGapNotice(
  sessions: readonly AnySession[],
  { division, trainee }: SeasonRequest,
): string | undefined {
  const shares = sessions
    .filter(({ kind }) => kind === 'simulation')
    .flatMap(({ spec }) =>
      itemsOf(spec?.blocks ?? []).map(({ raceLoadShare = 0 }) => raceLoadShare),
    );
  const share = Math.max(0, ...shares);
  if (division.raceCategory !== 'pro' || share === 0 || share >= 1) return undefined;
  const sledText = loadText(raceLoadKg('sled_push', division) ?? 0, trainee.units);
  return `This plan rehearses the stations at ${Math.round(share * 100)}% of Pro loads, so the race will be heavier than your training: its sled push is ${sledText}. Consider racing Open first.`;
}

function sledNotice(
  sessions: readonly AnySession[],
  { trainee }: SeasonRequest,
): string | undefined {
  const training = sessions.filter(({ kind }) => kind !== 'race');
  if (
    training.some(({ scheduledDate }) => kitOn(trainee, scheduledDate).equipment.includes('sled'))
  )
    return undefined;
  const week = training.filter(({ kind }) => kind === 'simulation').at(-2)?.week;
  return week
    ? `You have no sled, so your heaviest kit stands in. One gym visit by week ${week}, to push and pull race weight, would pay.`
    : undefined;
}

/** With less than this on the longest day, neither a long run nor a rehearsal fits. */
const LONG_DAY_MIN = 60;
const LONGER_BY_MIN = 15;

/** When the athlete's week is too small for their race, says so, and names the one change that would help most. */
export function smallWeekNotice(
  trainee: Trainee,
  trainingDays: readonly number[],
  level: Level,
): string | undefined {
  const commitments = trainee.commitments ?? [];
  const free = trainingDays.filter((day) => !commitments.some(({ weekday }) => weekday === day));
  const weekMin = sumOf([
    ...free.map((day) => minutesOn(trainee, day)),
    ...commitments.map(({ minutes }) => minutes),
  ]);
  const { least } = PEAK_GUIDE_MIN[level];
  if (free.length >= 3 && weekMin >= 0.85 * least) return undefined;
  const [longest = 6] = [...free].sort(
    (a, b) => minutesOn(trainee, b) - minutesOn(trainee, a) || b - a,
  );
  const longestMin = minutesOn(trainee, longest);
  const longDayMin = Math.max(LONG_DAY_MIN, runningOf(trainee).longestRunMin + LONGER_BY_MIN);
  let change = `${LONGER_BY_MIN} more minutes on each day`;
  if (free.length < 3)
    change = free.length === 2 ? 'a third day, for the long run' : 'one more day of your own';
  else if (longestMin < LONG_DAY_MIN)
    change = `${longDayMin} minutes on ${weekdayName(longest)}, for the long run`;
  else if (free.length < 5) change = 'one more day a week';
  const aim = trainee.goalSec ? 'your goal' : 'this race';
  const size =
    weekMin < least
      ? `${minutesText(weekMin)}, where ${minutesText(least)} is usual at this level`
      : countOf(free.length, 'training day');
  return `Your week is small for ${aim}: ${size}. The one change that would help most is ${change}.`;
}

/** What the athlete should know before trusting this plan. */
export function noticesOf(sessions: readonly AnySession[], request: SeasonRequest): string[] {
  const { trainee, trainingDays, template, hasRace } = request;
  return [
    lengthNotice(request),
    noRunningNotice(trainee),
    planLimitsNotice(trainee),
    loadGapNotice(sessions, request),
    sledNotice(sessions, request),
    hasRace ? smallWeekNotice(trainee, trainingDays, template.level) : undefined,
  ].filter((notice) => notice !== undefined);
}
