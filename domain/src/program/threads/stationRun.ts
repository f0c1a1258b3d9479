import { exerciseOf } from '../../catalog/exercises';
import { raceLoadKg } from '../../catalog/raceStandards';

import { type StationRunStep } from '../../model/threads';
import { STATION_IDS, type StationId } from '../../model/vocabulary';
import { type BlockSpec, type ItemSpec, type WorkoutSpec } from '../../model/workoutSpec';
import { mainSecOf } from '../../workout/bookendTime';

import { blockSec, BLOCK_CHANGE_SEC } from '../../workout/estimate';
import { TAPER } from '../coachingLimits';
import { racePaceIn } from '../fitSession';
import { easyRunning, forTime, isStation, run, seconds } from '../notation';
import { raceStation, turnsNote } from '../raceWork';
import { type Occasion, type Slot } from '../course';
import { STATION_TEST, stationTest } from './benchmarks';
import { pickUps, RUN_NEEDS } from './easySessions';
import { usualKilometres } from './qualityRun';
import { inFives } from './runningVolume';
import { FOCUS_WORK, largestThat } from './stationRunStep';
import { anchorBlocks, ROOMY_FROM_MIN } from './strength';
import { isLight, suffixOf, type ThreadWeek, topLoadShareOf } from './week';

/** With no quality run, race pace is learned on its own in these early sessions, and again in light weeks. */
const PICK_UPS = { outings: [1, 2], fromBoutMin: 4 };
/** More race-pace running than this makes a day hard. */
const MODERATE_RUNNING = { sec: 14 * 60, metres: 2000 };
const RELAY_LEG_WORK = 2;
/** Partners rest in each other's turns, so a team covers this many times one athlete's work. */
const TEAM_WORK = 1.5;
/** Stand-ins and whole sled lengths come out a little longer than the work as written. */
const STAND_IN_ALLOWANCE = 1.05;
/** A lift's ramp sets. */
const RAMP_SEC = 3 * 60;

/** A sled goes out and back, however little is asked. */
const LEAST_SLED_M = 25;

const HALVES = [STATION_IDS.slice(0, 4), STATION_IDS.slice(4)];
/** Nothing here leaves the legs sore. */
const RACE_WEEK_STATIONS: readonly StationId[] = ['ski', 'row', 'farmers_carry', 'wall_ball'];
const RACE_WEEK_STEP = { runs: 4, runM: 800, stationShare: 0.25 };
const RACE_WEEK_RUN_MIN = { roomy: 15, short: 5 };

function stationsOf(week: ThreadWeek, occasion: Occasion): readonly StationId[] {
  const { day, needsAllStations, raceLoadStations } = occasion;
  const { focusStations, plan } = week;
  if (day.daysOut <= TAPER.days) return RACE_WEEK_STATIONS;
  const half = needsAllStations ? STATION_IDS : (HALVES[(week.week + 1) % 2] ?? []);
  const stations = STATION_IDS.filter((id) =>
    [half, focusStations, raceLoadStations].some((ids) => ids.includes(id)),
  );
  const isFocus = (id: StationId): number => Number(focusStations.includes(id));
  // A relay athlete meets their own legs fresh.
  return plan.division.raceCategory === 'relay'
    ? stations.sort((a, b) => isFocus(b) - isFocus(a))
    : stations;
}

/** Each run leads into a station. With more stations than runs some share one, and with fewer some come again. */
function itemsFor(
  step: StationRunStep,
  stations: readonly StationId[],
  week: ThreadWeek,
): ItemSpec[] {
  const { runs, runM, stationShare, raceLoadShare, restSec } = step;
  const { division } = week.plan;
  const count = Math.max(runs, stations.length);
  const crowding = Math.min(1, (runs + 1) / count);
  const work = Array.from({ length: count }, (_, index) => {
    const id = stations[index % stations.length] ?? 'wall_ball';
    const focus = division.raceCategory === 'relay' ? RELAY_LEG_WORK : FOCUS_WORK;
    const own = week.focusStations.includes(id) ? focus : crowding;
    const share = stationShare * own * (division.raceCategory === 'doubles' ? TEAM_WORK : 1);
    return raceStation(id, Math.min(1, share), raceLoadShare, division);
  });
  return Array.from({ length: runs }, (_, index) => [
    run(runM, 'race'),
    ...work.slice(Math.floor((index * count) / runs), Math.floor(((index + 1) * count) / runs)),
    ...(restSec && index < runs - 1 ? [seconds('walk', restSec, { rpe: 2 })] : []),
  ]).flat();
}

/** The fitter's estimate of a block, without the cost of fitting it, so that the fitter need not shorten a run. */
function roughSec(block: BlockSpec, week: ThreadWeek): number {
  const { trainee, division } = week.plan;
  const paceSecPerKm = racePaceIn(week.week, week.plan);
  const items = block.items.map(
    ({ exerciseId, distanceM, reps, durationSec, raceLoadShare = 1, inTurns }) => {
      const raceKg = isStation(exerciseId) ? raceLoadKg(exerciseId, division) : undefined;
      const isSled = exerciseOf(exerciseId).equipment === 'sled';
      return {
        exerciseId,
        reps,
        durationSec,
        inTurns,
        paceSecPerKm,
        distanceM: isSled ? Math.max(LEAST_SLED_M, distanceM ?? 0) : distanceM,
        loadKg: raceKg && raceKg * raceLoadShare,
      };
    },
  );
  return STAND_IN_ALLOWANCE * blockSec({ order: 0, role: 'main', ...block, items }, trainee);
}

/** What the session takes on besides, when the week has no other day for it. */
export interface Extras {
  lifts: boolean;
  test: boolean;
  pickUps: boolean;
  spareMin: number;
  /** Race week has no day for an easy run of any length. */
  hasFewDays: boolean;
}

/** The blocks that come before the runs. */
function extraOf(extras: Extras, week: ThreadWeek, occasion: Occasion): BlockSpec[] {
  const { day, effort, maxMin, outing } = occasion;
  const runsFast = week.boutMin === undefined && effort === 'hard';
  if (extras.test) return [stationTest(runsFast, day)];
  const easyMin = maxMin >= ROOMY_FROM_MIN ? RACE_WEEK_RUN_MIN.roomy : RACE_WEEK_RUN_MIN.short;
  if (day.daysOut <= TAPER.days) return extras.hasFewDays ? [easyRunning('Easy run', easyMin)] : [];
  if (extras.lifts && !day.sparesLegs) return anchorBlocks(week, 2);
  const rounds = runsFast && maxMin >= ROOMY_FROM_MIN ? 4 : 2;
  const isDue = isLight(week) || PICK_UPS.outings.includes(outing);
  const canRun = (week.boutMin ?? Infinity) >= PICK_UPS.fromBoutMin;
  return extras.pickUps && isDue && canRun ? [pickUps(rounds)] : [];
}

function stationRunSpec(
  wished: StationRunStep,
  extras: Extras,
  week: ThreadWeek,
  occasion: Occasion,
): WorkoutSpec {
  const { day, effort, maxMin } = occasion;
  const isRaceWeek = day.daysOut <= TAPER.days;

  const before = extraOf(extras, week, occasion);
  const roomSec = before.reduce(
    (sec, block) =>
      sec - roughSec(block, week) - (block.items[0]?.anchor ? RAMP_SEC : BLOCK_CHANGE_SEC),
    mainSecOf(maxMin),
  );
  const moderateM = Math.min(
    MODERATE_RUNNING.metres,
    (1000 * MODERATE_RUNNING.sec) / racePaceIn(week.week, week.plan),
  );
  const stations = stationsOf(week, occasion);
  const secOf = (step: StationRunStep): number =>
    roughSec(forTime('', {}, itemsFor(step, stations, week)), week);
  const raceLoadShare = occasion.raceLoadStations[0] ? topLoadShareOf(week) : wished.raceLoadShare;
  const step = largestThat(
    (each) => (effort === 'hard' || each.runs * each.runM <= moderateM) && secOf(each) <= roomSec,
    isRaceWeek
      ? { ...wished, ...RACE_WEEK_STEP, runM: Math.min(wished.runM, RACE_WEEK_STEP.runM) }
      : { ...wished, raceLoadShare },
  );
  const spareMin = isRaceWeek ? 0 : extras.spareMin;
  const easyMin = spareMin && Math.min(spareMin, inFives((roomSec - secOf(step)) / 60));

  const note =
    (isRaceWeek
      ? 'Race pace and no faster, even if you feel wonderful.'
      : 'Jog straight out of each station, and be back at race pace within 200 m.') +
    turnsNote(week.plan.division);
  const block = forTime('Run into stations', { rounds: 1, note }, itemsFor(step, stations, week));
  const blocks = [...before, block, ...usualKilometres(easyMin)];
  if (extras.test)
    return {
      ...STATION_TEST,
      title: 'Test, then run into stations',
      titleSuffix: suffixOf(week),
      blocks,
    };
  return {
    family: 'station-run',
    title: isRaceWeek ? 'Race-pace reminder' : 'Run into stations',
    titleSuffix: isRaceWeek ? undefined : suffixOf(week),
    purpose: isRaceWeek
      ? 'A little race pace keeps you sharp while the volume drops. Stop while it feels good.'
      : 'Running at race pace on legs that have just worked is what the race asks of you.',
    kind: 'station_run',
    focus: 'stamina',
    hard: true,
    blocks,
  };
}

/** It keeps its day and its effort when one of two key sessions must give way. */
const WEIGHT = 1.5;

export function stationRunSlot(step: StationRunStep, extras: Extras, week: ThreadWeek): Slot {
  return {
    thread: 'stations',
    efforts: ['hard', 'moderate'],
    needs: [...RUN_NEEDS, ...STATION_IDS],
    wishMin: 70,
    keyMin: 35,
    leastMin: extras.test || week.plan.division.raceCategory === 'doubles' ? 30 : 25,
    hasStations: true,
    weight: WEIGHT,
    why: extras.test
      ? 'The same test comes back every few weeks, so that you can see your progress.'
      : 'The week’s key session: it is the race’s own demand.',
    spec: (occasion) => stationRunSpec(step, extras, week, occasion),
  };
}
