import { RACE_RUN_M, STATION_STANDARDS } from '../../catalog/raceStandards';
import type { Division } from '../../model/plan';
import type { TemplateSession } from '../../model/program';
import { STATION_IDS, type StationId } from '../../model/vocabulary';
import type { BlockSpec, ItemSpec, WorkoutSpec } from '../../model/workoutSpec';
import { isStation, stationWork } from '../../program/stationWork';

/** What relay sessions are written for, and so what an athlete who has not chosen trains. */
const DEFAULT_LEGS: readonly StationId[] = ['farmers_carry', 'wall_ball'];

function legsOf({ relayLegs }: Division): readonly StationId[] {
  return relayLegs ? STATION_IDS.filter((id) => relayLegs.includes(id)) : DEFAULT_LEGS;
}

/** Each written station gives way to a leg, at the same share of its race work and load. */
function withLegs(block: BlockSpec, legs: readonly StationId[]): BlockSpec {
  const written = [...new Set(block.items.map(({ exerciseId }) => exerciseId).filter(isStation))];
  const items = block.items.map((item): ItemSpec => {
    const { exerciseId, reps: _reps, distanceM: _distanceM, raceLoadShare, ...rest } = item;
    if (!isStation(exerciseId)) return item;
    const leg = legs[written.indexOf(exerciseId)] ?? exerciseId;
    const { measure, amount } = STATION_STANDARDS[exerciseId];
    const dose = item[measure];
    return dose
      ? { ...rest, ...stationWork(leg, dose / amount, raceLoadShare) }
      : { ...item, exerciseId: leg };
  });
  return { ...block, items };
}

/** A template's session as this athlete's division trains it. */
export function specFor(
  { workoutSpec, aloneSpec, legBlock }: TemplateSession,
  division: Division,
): WorkoutSpec {
  const spec = (division.trainsAlone && aloneSpec) || workoutSpec;
  if (legBlock === undefined) return spec;
  return {
    ...spec,
    blocks: spec.blocks.map((block, index) =>
      index === legBlock ? withLegs(block, legsOf(division)) : block,
    ),
  };
}

export const RACE_NOTES: Record<Division['raceCategory'], string> = {
  open: 'Run the first kilometre slower than you want to, and break the stations as you practised.',
  pro: 'Run the first kilometre slower than you want to, and stay patient on the sleds.',
  doubles: 'Run together. The station amounts are the team’s: swap before you slow down.',
  relay: 'Hold nothing back on your two legs, and stay warm between them.',
};

/** With only two legs to do, nothing is held back. */
const RELAY_RPE = 9;

export function raceSpec(division: Division): WorkoutSpec {
  const isRelay = division.raceCategory === 'relay';
  const items = (isRelay ? legsOf(division) : STATION_IDS).flatMap((id): ItemSpec[] => [
    { exerciseId: 'run', distanceM: RACE_RUN_M, paceZone: isRelay ? 'interval' : 'race' },
    { ...stationWork(id, 1, 1), ...(isRelay && { rpe: RELAY_RPE }) },
  ]);
  return {
    family: 'race',
    title: 'Race day',
    purpose: 'This is what the plan was for. Enjoy it.',
    kind: 'race',
    focus: 'mixed',
    hard: true,
    blocks: [
      {
        title: 'The race',
        note: RACE_NOTES[division.raceCategory],
        format: 'for_time',
        rounds: 1,
        items,
      },
    ],
  };
}
