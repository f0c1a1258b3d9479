import { type StationId } from '../../model/vocabulary';
import { type BlockSpec, type ItemSpec, type WorkoutSpec } from '../../model/workoutSpec';
import { RACE_PART_LABELS } from '../../text/labels';

import { TAPER } from '../coachingLimits';
import { emom, intervals, isStation, metres, reps, sets, station } from '../notation';
import { loadShareOf } from '../raceWork';
import { type Occasion, type Slot } from '../course';
import { isLight, stepOf, suffixOf, type ThreadWeek, topLoadShareOf, turnOf } from './week';

const THREAD = 'mixed';
/** Station practice is about rhythm, and leaves the legs fit for tomorrow. */
const PRACTICE_RPE = 6;
const REST_SEC = 60;

const raceLoadShareOf = (id: StationId, week: ThreadWeek): number =>
  loadShareOf(
    id,
    stepOf(week.threads.stationRun, 'stations', week).raceLoadShare,
    week.plan.division,
  );

/** Up to three weak stations share the thread, a week each. */
const weakStationOf = ({ focusStations, week }: ThreadWeek): StationId | undefined =>
  focusStations[(week - 1) % focusStations.length];

export function weakSpotBlocks(week: ThreadWeek): BlockSpec[] {
  const id = weakStationOf(week);
  if (!id) return [];
  const step = stepOf(week.threads.weakSpot, THREAD, week);
  // Wall balls have a thread for everyone, which this one replaces and must outdo.
  const count = step.sets + (id === 'wall_ball' ? Math.ceil(step.sets / 2) : 0);
  const rounds = isLight(week) ? Math.ceil(count / 2) : count;
  const isRelay = week.plan.division.raceCategory === 'relay';
  const note = `${isRelay ? 'One of your two legs' : 'You have time to gain here'}. Smooth, even sets at race rhythm.`;
  const item = station(id, step.stationShare, {
    raceLoadShare: raceLoadShareOf(id, week),
    rpe: PRACTICE_RPE,
  });
  return [
    intervals(
      RACE_PART_LABELS[id],
      { rounds, minRounds: Math.min(2, rounds), restSec: REST_SEC, note },
      [item],
    ),
  ];
}

/** Nothing in a week when wall balls have their turn as a weak spot. */
export function wallBallBlocks(week: ThreadWeek): BlockSpec[] {
  if (weakStationOf(week) === 'wall_ball') return [];
  const step = stepOf(week.threads.wallBalls, THREAD, week);
  const note = 'Unbroken sets, to full depth. Drop your arms while the ball is in the air.';
  const rounds = isLight(week) ? Math.ceil(step.sets / 2) : step.sets;
  const item = reps('wall_ball', step.reps, {
    raceLoadShare: raceLoadShareOf('wall_ball', week),
    rpe: PRACTICE_RPE,
  });
  return [
    intervals('Wall balls', { rounds, minRounds: Math.min(2, rounds), restSec: REST_SEC, note }, [
      item,
    ]),
  ];
}

/** Enough of a station to know how it feels. */
const TASTE_SHARE = 0.25;
export const isSled = (id: StationId): boolean => id === 'sled_push' || id === 'sled_pull';

/** The loaded stations that only a gym day can practise. The sled has a block of its own. */
export function gymStationBlocks(stations: readonly StationId[], week: ThreadWeek): BlockSpec[] {
  const items = stations
    .filter((id) => !isSled(id))
    .map((id) =>
      station(id, TASTE_SHARE, { raceLoadShare: raceLoadShareOf(id, week), rpe: PRACTICE_RPE }),
    );
  const note =
    'Your other days have only stand-ins or other weights for these. Smooth, and to race standard.';
  const layout = { rounds: isLight(week) ? 2 : 3, minRounds: 1, restSec: REST_SEC, note };
  return items.length > 0 ? [sets('Race kit', layout, items)] : [];
}

export function raceLoadBlocks(stations: readonly StationId[], week: ThreadWeek): BlockSpec[] {
  const raceLoadShare = topLoadShareOf(week);
  const items = stations.map((id) => station(id, TASTE_SHARE, { raceLoadShare, rpe: 7 }));
  const note = 'Once through, so that no weight surprises you on the day.';
  return items.length > 0 ? [sets('Race loads', { rounds: 1, note }, items)] : [];
}

/** A circuit in at most `mostMin`: the week's, unless another `turn` is given. */
export function circuitBlock(week: ThreadWeek, mostMin: number, turn = week.week): BlockSpec {
  const block = turnOf(week.threads.circuits, turn);
  const practised = (item: ItemSpec): ItemSpec => ({
    ...item,
    rpe: PRACTICE_RPE,
    ...(isStation(item.exerciseId) && { raceLoadShare: raceLoadShareOf(item.exerciseId, week) }),
  });
  const { timeCapSec, rounds, items } = block;
  return {
    ...block,
    ...(timeCapSec && { timeCapSec: Math.min(timeCapSec, 60 * mostMin) }),
    ...(rounds && { rounds: Math.max(1, Math.min(rounds, Math.floor(mostMin / items.length))) }),
    items: items.map(practised),
  };
}

const PRIMER: WorkoutSpec = {
  family: 'race-week-primer',
  title: 'Station primer',
  purpose: 'A light touch of the stations, so that they feel familiar on the day.',
  kind: 'functional',
  focus: 'stamina',
  hard: false,
  blocks: [
    emom(
      'Primer',
      { rounds: 5, minRounds: 2, note: 'Crisp and easy, with plenty of rest in each minute.' },
      [
        metres('ski', 100, { paceZone: 'race', rpe: PRACTICE_RPE }),
        metres('farmers_carry', 25, { rpe: PRACTICE_RPE }),
        metres('row', 100, { paceZone: 'race', rpe: PRACTICE_RPE }),
        reps('wall_ball', 8, { rpe: PRACTICE_RPE }),
      ],
    ),
  ],
};

function mixedSpec(week: ThreadWeek, { day }: Occasion): WorkoutSpec {
  if (day.daysOut <= TAPER.days) return PRIMER;
  const weakSpots = weakSpotBlocks(week);

  const lead = weakSpots[0]?.title ?? 'Wall balls';
  return {
    family: 'station-practice',
    title: `${lead} and a circuit`,
    titleSuffix: suffixOf(week),
    purpose: 'Steady station work builds the rhythm that saves minutes in the race.',
    kind: 'functional',
    focus: 'stamina',
    hard: false,
    blocks: [
      ...weakSpots,
      ...wallBallBlocks(week).map((block) => ({ ...block, optional: weakSpots.length > 0 })),
      circuitBlock(week, Infinity),
      { ...turnOf(week.threads.accessories, week.week + 1), optional: true },
    ],
  };
}

export function mixedSlot(week: ThreadWeek): Slot {
  const circuit = turnOf(week.threads.circuits, week.week);
  return {
    thread: THREAD,
    efforts: ['moderate'],
    needs: [
      'wall_ball',
      ...week.focusStations,
      ...circuit.items.map(({ exerciseId }) => exerciseId),
    ],
    wishMin: 45,
    why: 'Steady practice today: skill at the stations, without tiring you for the hard days.',
    spec: (occasion) => mixedSpec(week, occasion),
  };
}
