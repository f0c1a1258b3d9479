import { STATION_IDS } from '../../model/vocabulary';
import { isEasyKind, isTest, TAPER } from '../../program/coachingLimits';
import { isLoadedStation } from '../../program/stationWork';
import type { Draft } from './draft';
import { afterSimulationOf } from './safeguards';
import { SHORTEST_STRUCTURED_MIN } from './trimming';

const CIRCUIT = { workSec: 30, restSec: 15, rounds: 3, rpe: 6 };

const traitsOf = ({ session, main }: Draft): string[] => [
  session.kind,
  ...main.map(({ format }) => format),
];

/**
 * The session that is missed least: an easy one, else one whose kind and formats the plan has most
 * of, and never its only one. Of equals the latest, so that the stations are not soon due again.
 */
export function spareSession(
  window: readonly Draft[],
  training: readonly Draft[],
): Draft | undefined {
  const traits = training.map(traitsOf);
  const sharing = (trait: string): number => traits.filter((each) => each.includes(trait)).length;
  const spareness = (draft: Draft): number =>
    isEasyKind(draft.session) ? training.length : Math.min(...traitsOf(draft).map(sharing));
  const followsSimulation = afterSimulationOf(training);
  return window
    .filter(({ openSpec }) => openSpec && !isTest(openSpec) && !openSpec.long)
    .filter(
      (draft) => draft.daysOut >= TAPER.days && !followsSimulation(draft) && spareness(draft) > 1,
    )
    .sort((a, b) => spareness(b) - spareness(a) || a.daysOut - b.daysOut)[0];
}

/** Makes a session a turn at every station, in the minutes that it had. */
export function becomeCircuit(draft: Draft, raceLoadShare: number): void {
  const { workSec, restSec, rounds, rpe } = CIRCUIT;
  const budgetMin = Math.max(draft.minutes, SHORTEST_STRUCTURED_MIN);
  const items = STATION_IDS.map((exerciseId) => ({
    exerciseId,
    durationSec: workSec,
    rpe,
    ...(isLoadedStation(exerciseId) && { raceLoadShare }),
  }));
  draft.rewrite({
    family: 'station-circuit',
    title: 'Station circuit',
    purpose: 'A short turn at all eight stations, so that none goes rusty.',
    kind: 'functional',
    focus: 'stamina',
    hard: false,
    blocks: [{ title: 'Race order', format: 'interval', rounds, minRounds: 1, restSec, items }],
  });
  draft.change({ budgetMin });
}
