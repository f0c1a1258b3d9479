import { type StationId } from '../../model/vocabulary';
import { type ItemSpec, type WorkoutSpec } from '../../model/workoutSpec';
import { risesByWeight } from '../../workout/anchors';
import { type Setting } from '../../workout/setting';
import { HALF, MODERATE_RPE, RACE_LOAD_WEEKS, STATION_GAP_DAYS } from '../coachingLimits';
import { type Booking, type Occasion, shareOf, type Slot } from '../course';
import { withItems } from '../notation';
import { stationsLoadedBy } from '../raceLoads';
import { type SeasonRequest } from '../seasonTypes';
import { type Bookings } from './bookSeason';

// What a session has to know of the season's other sessions, before it is written for its day.

const MODERATE = { rpe: MODERATE_RPE, liftShareLess: 0.08, mostRaceLoadShare: 1 };

/** The same work with more left in reserve, for a day that cannot be hard. */
function moderateItem(item: ItemSpec, setting: Setting): ItemSpec {
  const { exerciseId, paceZone, rpe = MODERATE.rpe, oneRepMaxShare, raceLoadShare } = item;
  if (paceZone === 'easy') return item;
  const eased = { ...item };
  eased.rpe = Math.min(rpe, MODERATE.rpe);
  // A lift that rises by reps is light already.
  if (oneRepMaxShare && risesByWeight(exerciseId, setting))
    eased.oneRepMaxShare = oneRepMaxShare - MODERATE.liftShareLess;
  if (raceLoadShare) eased.raceLoadShare = Math.min(raceLoadShare, MODERATE.mostRaceLoadShare);
  return eased;
}

const threadOf = ({ kept, slot }: Booking): string | undefined =>
  kept ? kept.thread : slot?.thread;

/** Race week's sharpener has only light stations, so it does not count. */
const carriesStations = ({ slot, kept, day }: Booking): boolean =>
  day.daysOut > 7 &&
  (kept ? kept.thread === 'stations' || kept.kind === 'simulation' : !!slot?.hasStations);

type LoadedOn = (booking: Booking) => readonly StationId[];

/**
 * The session in which each station meets its race load: the last before the taper with the kit for
 * it. The biggest simulation does that where it has the kit, and then no other session need.
 */
function raceLoadSessions(
  { bookings, course }: Bookings,
  loadedOn: LoadedOn,
): Map<StationId, Booking> {
  const lastWeek = course.weeks.filter(({ phase }) => phase !== 'taper').length;
  const late = bookings.filter(
    ({ day }) =>
      day.daysOut < Infinity && day.week <= lastWeek && day.week > lastWeek - RACE_LOAD_WEEKS,
  );
  const biggest = late.find((booking) => booking.role === 'simulation' && shareOf(booking) > HALF);
  const able = late.filter((booking) => ['strength', 'stations'].includes(threadOf(booking) ?? ''));
  const rehearsed = biggest ? loadedOn(biggest) : [];
  const sessions = new Map<StationId, Booking>();
  for (const booking of able)
    for (const id of loadedOn(booking)) if (!rehearsed.includes(id)) sessions.set(id, booking);
  return sessions;
}

/** Gives a booking's intent within `maxMin`. */
export function specWriter(
  season: Bookings,
  request: SeasonRequest,
): (booking: Booking, slot: Slot, maxMin: number) => WorkoutSpec {
  const { trainee, division } = request;
  const loadedByKit: Record<string, StationId[]> = {};
  const loadedOn: LoadedOn = ({ day: { kit } }) =>
    (loadedByKit[kit.id] ??= stationsLoadedBy(kit, request));
  const withStations = season.bookings.filter(carriesStations);
  const outings = new Map<Booking, number>();
  const counts = new Map<string | undefined, number>();
  for (const booking of season.bookings) {
    const count = counts.get(threadOf(booking)) ?? 0;
    outings.set(booking, count);
    counts.set(threadOf(booking), count + 1);
  }
  const raceLoads = [...raceLoadSessions(season, loadedOn)];

  function occasionOf(booking: Booking, maxMin: number): Occasion {
    const { day, effort } = booking;
    const index = withStations.indexOf(booking);
    const before = withStations[index - 1]?.day ?? day;
    const after = withStations[index + 1]?.day;
    const stationRun = withStations.find((other) => other.day.week === day.week);
    return {
      day,
      effort,
      maxMin,
      needsAllStations:
        !after || after.week - before.week > 2 || after.offset - before.offset > STATION_GAP_DAYS,
      outing: outings.get(booking) ?? 0,
      gymStations: loadedOn(booking).filter(
        (id) => stationRun && !loadedOn(stationRun).includes(id),
      ),
      raceLoadStations: raceLoads.filter((entry) => entry[1] === booking).map(([id]) => id),
    };
  }

  return (booking, slot, maxMin) => {
    const spec = slot.spec(occasionOf(booking, maxMin));
    if (booking.role !== 'session' || booking.effort === slot.efforts[0]) return spec;
    const setting = { trainee, division, kit: booking.day.kit };
    return { ...withItems(spec, (item) => moderateItem(item, setting)), hard: false };
  };
}
