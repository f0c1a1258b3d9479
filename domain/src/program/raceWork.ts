import { RACE_RUN_M, raceLoadKg } from '../catalog/raceStandards';
import { type Division } from '../model/plan';
import { STATION_IDS, type StationId } from '../model/vocabulary';
import { type BlockSpec, type ItemSpec, type WorkoutSpec } from '../model/workoutSpec';
import { HARD_RPE } from '../workout/targets';
import { forTime, run, seconds, station } from './notation';

// The race itself, and its rehearsals.

/** What a relay athlete trains until they choose their legs. */
const DEFAULT_LEGS: readonly StationId[] = ['farmers_carry', 'wall_ball'];

export function relayLegsOf({ relayLegs }: Division): readonly StationId[] {
  return relayLegs ? STATION_IDS.filter((id) => relayLegs.includes(id)) : DEFAULT_LEGS;
}

export const RACE_NOTES: Record<Division['raceCategory'], string> = {
  open: 'Run the first kilometre no quicker than its target, and break the stations as you practised.',
  pro: 'Run the first kilometre no quicker than its target, and stay patient on the sleds.',
  doubles: 'Run together. The station amounts are the team’s: swap before you slow down.',
  relay: 'Hold nothing back on your two legs, and stay warm between them.',
};

/** With only two legs to do, nothing is held back. */
const RELAY_RPE = 9;

export function raceSpec(division: Division): WorkoutSpec {
  const isRelay = division.raceCategory === 'relay';
  const items = (isRelay ? relayLegsOf(division) : STATION_IDS).flatMap((id) => [
    run(RACE_RUN_M, 'race'),
    station(id, 1, { raceLoadShare: 1, ...(isRelay && { rpe: RELAY_RPE }) }),
  ]);
  return {
    family: 'race',
    title: 'Race day',
    purpose: 'This is what the plan was for. Enjoy it.',
    kind: 'race',
    focus: 'mixed',
    hard: true,
    blocks: [forTime('The race', { rounds: 1, note: RACE_NOTES[division.raceCategory] }, items)],
  };
}

/** A lighter ball or bag than the lightest that is raced with teaches the wrong rhythm. */
const LEAST_KG: Partial<Record<StationId, number>> = { wall_ball: 4, sandbag_lunge: 10 };

/** A program's share of race load, for this station. */
export function loadShareOf(id: StationId, share: number, division: Division): number {
  const leastKg = LEAST_KG[id];
  const leastShare = leastKg ? leastKg / (raceLoadKg(id, division) ?? leastKg) : 0;
  return Math.max(share, Math.round(100 * leastShare) / 100);
}

/** A share of a station as this division does it: in doubles, the athlete's turns of that much. */
export function raceStation(
  id: StationId,
  share: number,
  loadShare: number,
  division: Division,
): ItemSpec {
  const raceLoadShare = loadShareOf(id, loadShare, division);
  return division.raceCategory === 'doubles'
    ? station(id, share / 2, { raceLoadShare, rpe: HARD_RPE, inTurns: true })
    : station(id, share, { raceLoadShare, rpe: HARD_RPE });
}

export function turnsNote({ raceCategory, trainsAlone }: Division): string {
  if (raceCategory !== 'doubles') return '';
  return trainsAlone
    ? ' The station amounts are your share. Do them in quick turns, standing still for as long as your partner would work.'
    : ' The station amounts are your share. Swap before you slow down, and press Lap when you have both finished.';
}

interface Rehearsal {
  raceShare: number;
  raceLoadShare: number;
}

const NAMES = new Map([
  [0.25, 'Quarter'],
  [0.5, 'Half'],
  [0.75, 'Three-quarter'],
  [1, 'Full'],
]);
const FIRST_NOTE = 'Learn the order and the standards. Press Lap after each part.';
const HALF_NOTE =
  'Go at the pace that you could hold for the whole race. Press Lap after each part.';
const BIGGEST_NOTE =
  'Your dress rehearsal. Eat your race-day meal three hours before, wear your race kit, and take the drink and gel that you will race with.';

const noteOn = (raceShare: number): string =>
  raceShare > 0.5 ? BIGGEST_NOTE : raceShare === 0.5 ? HALF_NOTE : FIRST_NOTE;

const toHundredM = (share: number): number => 100 * Math.max(1, Math.round(10 * share));

/** Two legs are a quarter of the course. A steady tour of the other six makes up the share. */
function relayBlocks({ raceShare, raceLoadShare }: Rehearsal, division: Division): BlockSpec[] {
  const legs = relayLegsOf(division);
  const legShare = Math.min(1, 2 * raceShare);
  const tourShare = (raceShare - legShare / 4) / 0.75;
  return [
    forTime(
      'Your legs',
      { rounds: 1, note: `${noteOn(raceShare)} The walk is your wait for teammates: stay warm.` },
      legs.flatMap((id) => [
        run(toHundredM(legShare), 'race'),
        { ...raceStation(id, legShare, raceLoadShare, division), rpe: RELAY_RPE },
        seconds('walk', legShare < 1 ? 180 : 360, { rpe: 2 }),
      ]),
    ),
    forTime(
      'The other stations',
      { rounds: 1, note: 'Steady. Know every station, in case a teammate has to swap.' },
      STATION_IDS.filter((id) => !legs.includes(id)).flatMap((id) => [
        run(toHundredM(tourShare), 'easy'),
        { ...raceStation(id, tourShare, raceLoadShare, division), rpe: 6 },
      ]),
    ),
  ];
}

export function simulationSpec(rehearsal: Rehearsal, division: Division): WorkoutSpec {
  const { raceShare, raceLoadShare } = rehearsal;
  const isRelay = division.raceCategory === 'relay';
  const runM = NAMES.has(raceShare) ? RACE_RUN_M * raceShare : toHundredM(raceShare);
  const items = STATION_IDS.flatMap((id) => [
    run(runM, 'race'),
    raceStation(id, raceShare, raceLoadShare, division),
  ]);
  const note = noteOn(raceShare) + turnsNote(division);
  return {
    family: 'race-simulation',
    title: `${NAMES.get(raceShare) ?? 'Final'} simulation`,
    purpose: isRelay
      ? 'Your two legs at race effort with a wait between, then a steady tour of the rest.'
      : 'Every run and station in race order, to rehearse your pacing.',
    kind: 'simulation',
    focus: 'mixed',
    hard: true,
    raceShare,
    blocks: isRelay
      ? relayBlocks(rehearsal, division)
      : [forTime('Race order', { rounds: 1, note }, items)],
  };
}
