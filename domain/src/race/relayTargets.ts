import { RACE_RUNS, type RaceParts } from '../catalog/fieldSplits';
import { type Segment } from '../model/pacePlan';
import { STATION_IDS, type StationId } from '../model/vocabulary';
import { apportion, totalSecOf, workSecOf } from './segments';

/** The athlete's two legs take what they can do, and the team's other six share what is left. */
export function relayTargets(
  team: readonly Segment[],
  own: RaceParts,
  legs: readonly StationId[],
): Segment[] {
  const withOwn = team.map((segment, index) => {
    const station = STATION_IDS[Math.floor(index / 2)];
    if (!station || !legs.includes(station)) return undefined;
    const workSec = segment.kind === 'run' ? own.run / RACE_RUNS : own[station];
    return { ...segment, targetSec: Math.round(workSec) + segment.transitionSec };
  });
  const fixed = team.map(
    (segment, at) => withOwn[at] ?? { ...segment, targetSec: segment.transitionSec },
  );
  const sharesSec = apportion(
    team.map((segment, at) => (withOwn[at] ? 0 : workSecOf(segment))),
    totalSecOf(team) - totalSecOf(fixed),
  );
  return fixed.map((segment, at) => ({
    ...segment,
    targetSec: segment.targetSec + (sharesSec[at] ?? 0),
  }));
}
