import { FULL_GYM, minutesOn, weeklyKits } from '../../athlete/kits';
import { runningOf } from '../../athlete/running';
import { type Trainee } from '../../athlete/trainee';
import { loadText } from '../../athlete/units';
import { weekdayName } from '../../calendar/dayLabels';
import { shiftDay, weekdayOf } from '../../calendar/days';
import { raceLoadKg } from '../../catalog/raceStandards';
import { sumOf } from '../../model/arithmetic';
import { type PlanWeek } from '../../model/plan';
import { type Level } from '../../model/vocabulary';
import { RACE_PART_LABELS } from '../../text/labels';
import { minutesText } from '../../text/time';
import { countOf, listOf } from '../../text/words';
import { itemsOf, mainBlocksOf } from '../../workout/items';
import { noRunningNotice, planLimitsNotice } from '../../workout/notices';
import { LIGHTER_WEEK, PEAK_GUIDE_MIN, TAPER } from '../coachingLimits';
import { lastWeekOf, weekOn } from '../planDates';
import { reachesLoad, stationsLoadedBy } from '../raceLoads';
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

/** The loads that the plan never reaches, for lack of kit or of a day to use it on. */
function raceLoadNotice(
  sessions: readonly AnySession[],
  request: SeasonRequest,
): string | undefined {
  const { trainee, division, hasRace, today } = request;
  const training = sessions.filter(({ kind, phase }) => kind !== 'race' && phase !== 'taper');
  const lastWeek = training.at(-1)?.week ?? 0;
  const isLate = weekOn(request, today) > lastWeek;
  if (!hasRace || isLate || division.raceCategory === 'relay') return undefined;
  const items = itemsOf(training.flatMap(({ workout }) => mainBlocksOf(workout)));
  const missed = stationsLoadedBy(FULL_GYM, request).filter(
    (id) => !reachesLoad(id, items, request),
  );
  if (missed.length === 0) return undefined;
  const week = Math.max(
    weekOn(request, today),
    training.filter(({ kind }) => kind === 'simulation').at(-2)?.week ?? lastWeek,
  );
  const isOwned = weeklyKits(trainee).some((kit) =>
    stationsLoadedBy(kit, request).some((id) => missed.includes(id)),
  );
  const cause = isOwned
    ? 'Your week leaves no free day with the kit for'
    : 'Your kit does not reach';
  const names = listOf(missed.map((id) => RACE_PART_LABELS[id].toLowerCase()));
  return `${cause} race weight in the ${names}, so lighter work stands in. One gym visit by week ${week}, to try it, would pay.`;
}

/** A simulation can make its week so big that a lighter week, or the taper, cannot keep its usual share of it. */
function simulationWeekNotice(
  sessions: readonly AnySession[],
  weeks: readonly PlanWeek[],
  request: SeasonRequest,
): string | undefined {
  const own = sessions.filter(({ kind }) => kind !== 'race' && kind !== 'commitment');
  const minutesOf = (some: readonly AnySession[]): number =>
    sumOf(some.map(({ workout }) => workout.estDurationMin));
  const minutesIn = (week: number): number => minutesOf(own.filter((each) => each.week === week));
  const taperFrom = shiftDay(request.raceDate, -TAPER.days);
  const taperMin = minutesOf(
    sessions.filter(({ kind, scheduledDate }) => kind !== 'race' && scheduledDate >= taperFrom),
  );
  const big = own.find(({ kind, week, scheduledDate }) => {
    if (kind !== 'simulation' || scheduledDate < request.today) return false;
    const dwarfsNext =
      weeks[week]?.lighter && minutesIn(week + 1) < LIGHTER_WEEK.least * minutesIn(week);
    return dwarfsNext || taperMin < TAPER.least * minutesIn(week);
  });
  return big && request.timeOff.length === 0
    ? `Its simulation makes week ${big.week} far bigger than your usual days allow, so the easy weeks after it are a larger drop than usual. Take them as extra recovery.`
    : undefined;
}

/** A pinned long run keeps its day, at a price that the athlete should know. */
function pinnedDayNotice(
  sessions: readonly AnySession[],
  { trainee, today }: SeasonRequest,
): string | undefined {
  const { longRunDay } = trainee;
  const weeks = sessions
    .filter(
      ({ kind, scheduledDate }) =>
        kind === 'simulation' && scheduledDate >= today && weekdayOf(scheduledDate) === longRunDay,
    )
    .map(({ week }) => String(week));
  return longRunDay && weeks.length > 0
    ? `${weekdayName(longRunDay)} is your best day for a simulation, so one takes the long run’s place in ${weeks.length > 1 ? 'weeks' : 'week'} ${listOf(weeks)}.`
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
export function noticesOf(
  sessions: readonly AnySession[],
  weeks: readonly PlanWeek[],
  request: SeasonRequest,
): string[] {
  const { trainee, trainingDays, template, hasRace } = request;
  return [
    lengthNotice(request),
    noRunningNotice(trainee),
    planLimitsNotice(trainee),
    loadGapNotice(sessions, request),
    raceLoadNotice(sessions, request),
    pinnedDayNotice(sessions, request),
    simulationWeekNotice(sessions, weeks, request),
    hasRace ? smallWeekNotice(trainee, trainingDays, template.level) : undefined,
  ].filter((notice) => notice !== undefined);
}
