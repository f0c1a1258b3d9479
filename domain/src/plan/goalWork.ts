import { zonesOf } from '../athlete/paces';
import { type Trainee } from '../athlete/trainee';
import { isPacedRun } from '../athlete/speeds';
import { paceText } from '../athlete/units';
import { exerciseOf } from '../catalog/exercises';
import { RACE_RUN_M, STATION_STANDARDS } from '../catalog/raceStandards';
import { raceTargets } from '../learning/raceTargets';
import { weakestStations } from '../learning/weakStations';
import { MAX_BLOCKS } from '../model/limits';
import { type Segment } from '../model/pacePlan';
import { type Division, type PlanSession } from '../model/plan';
import { STATION_IDS, type StationId } from '../model/vocabulary';
import { type Block, type Item, type WorkoutBody } from '../model/workout';
import { type BlockSpec, type WorkoutSpec } from '../model/workoutSpec';
import { RACE_PART_LABELS } from '../text/labels';
import { listOf } from '../text/words';
import { itemsOf } from '../workout/items';
import { isEasy } from '../workout/targets';

/** What a goal time or a last race tells the plan. */
export interface GoalWork {
  weakStations: StationId[];
  targets: Segment[] | undefined;
}

const known = new WeakMap<Trainee, { division: Division; work: GoalWork }>();

/** Worked out once for a whole plan's sessions. */
export function goalWorkOf(trainee: Trainee, division: Division): GoalWork {
  const last = known.get(trainee);
  if (last?.division === division) return last.work;
  const work = {
    weakStations: weakestStations(trainee, division),
    targets: raceTargets(trainee, division),
  };
  known.set(trainee, { division, work });
  return work;
}

/** The sessions whose athlete is already at the stations or the weights. */
const KINDS_WITH_EXTRA_WORK = new Set<PlanSession['kind']>(['functional', 'strength', 'sled']);

/** A fifth of the race's work is more than fills a minute, which the EMOM's own rule then cuts to size. */
const PRACTICE_SHARE = 0.2;
const PRACTICE_LOAD_SHARE = { base: 0.7, build: 0.85, specific: 1 };

const isEasyExtra = ({ optional, items }: BlockSpec): boolean => !!optional && items.every(isEasy);

/** Adds a short block on the athlete's weakest stations. The taper is left alone. */
export function withWeakStationWork(
  spec: WorkoutSpec,
  phase: PlanSession['phase'],
  { weakStations }: GoalWork,
): WorkoutSpec {
  if (
    weakStations.length === 0 ||
    phase === 'taper' ||
    !KINDS_WITH_EXTRA_WORK.has(spec.kind) ||
    spec.blocks.length >= MAX_BLOCKS - 2
  )
    return spec;
  const items = weakStations.map((station) => {
    const { measure, amount } = STATION_STANDARDS[station];
    const raceLoadShare = PRACTICE_LOAD_SHARE[phase];
    return { exerciseId: station, [measure]: amount * PRACTICE_SHARE, raceLoadShare, rpe: 7 };
  });
  const names = listOf(weakStations.map((station) => RACE_PART_LABELS[station]));
  const note = `${names} are where you are likely to gain most time.`;
  const block = {
    title: 'Your weak stations',
    note,
    format: 'emom' as const,
    rounds: 3,
    minRounds: 2,
    items,
  };
  // Ahead of the easy running that may close the session.
  const at = spec.blocks.map(isEasyExtra).lastIndexOf(false) + 1;
  return { ...spec, blocks: [...spec.blocks.slice(0, at), block, ...spec.blocks.slice(at)] };
}

function meanRunSec(targets: readonly Segment[]): number {
  const runs = targets.filter((segment) => segment.kind === 'run');
  return runs.reduce((sec, run) => sec + run.targetSec, 0) / runs.length;
}

function withTarget(item: Item, targets: readonly Segment[]): Item {
  const exercise = exerciseOf(item.exerciseId);
  if (isPacedRun(exercise) && item.paceZone === 'race' && item.distanceM) {
    const paceSecPerKm = Math.round(meanRunSec(targets));
    return {
      ...item,
      paceSecPerKm,
      targetSec: Math.round((paceSecPerKm * item.distanceM) / RACE_RUN_M),
    };
  }
  if (!exercise.station || item.standsInFor) return item;
  const { measure, amount } = STATION_STANDARDS[exercise.station];
  const segment = targets[STATION_IDS.indexOf(exercise.station) * 2 + 1];
  const done = item[measure];
  if (!segment || !done) return item;
  const { splitSecPer500M: _usualSplit, ...work } = item;
  const teamWork = item.inTurns ? 2 * done : done;
  const targetSec = ((segment.targetSec - segment.transitionSec) * teamWork) / amount;
  return { ...work, targetSec: Math.max(1, Math.round(targetSec)) };
}

/** Threshold pace can be held for about an hour without stations, so no race is run faster. */
function steepGoalNotice(blocks: readonly Block[], trainee: Trainee): string | undefined {
  const run = itemsOf(blocks).find((item) => item.targetSec && item.paceSecPerKm);
  const { threshold, race } = zonesOf(trainee);
  if (!trainee.fiveKmSec || !run?.paceSecPerKm || run.paceSecPerKm >= threshold) return undefined;
  const [needed, likely] = [run.paceSecPerKm, race].map((pace) => paceText(pace, trainee.units));
  return `These targets need ${needed}, but your 5 km time points to ${likely}. Start at that pace, and speed up only if you feel good.`;
}

/** A simulation with a time to aim for on each run and each real station. */
export function withSegmentTargets(
  body: WorkoutBody,
  { targets }: GoalWork,
  trainee: Trainee,
): WorkoutBody {
  if (!targets) return body;
  const blocks = body.blocks.map((block) =>
    block.role === 'main'
      ? { ...block, items: block.items.map((item) => withTarget(item, targets)) }
      : block,
  );
  const notice = steepGoalNotice(blocks, trainee);
  return { ...body, blocks, ...(notice && { notices: [...(body.notices ?? []), notice] }) };
}
