import { exerciseOf } from '../catalog/exercises';
import { RACE_RUN_M, STATION_STANDARDS } from '../catalog/raceStandards';
import { type Segment } from '../model/pacePlan';
import { STATION_IDS, type StationId } from '../model/vocabulary';
import { type Block, type Item } from '../model/workout';
import { workSecOf } from '../race/segments';
import { stationPlan, usualSets } from '../race/stationPlan';
import { type Setting } from './setting';

/** The stations that are broken into sets. The others are done in one go, or by lengths. */
const DONE_IN_SETS: readonly StationId[] = ['farmers_carry', 'sandbag_lunge', 'wall_ball'];

function rehearsed(item: Item, setting: Setting, targets?: readonly Segment[]): Item {
  const { trainee, division } = setting;
  if (targets && item.paceZone === 'race' && item.paceSecPerKm && item.distanceM)
    return { ...item, targetSec: Math.round((item.paceSecPerKm * item.distanceM) / RACE_RUN_M) };
  const { station } = exerciseOf(item.exerciseId);
  const done = station && !item.standsInFor && item[STATION_STANDARDS[station].measure];
  if (!station || !done) return item;
  const segment = targets?.[STATION_IDS.indexOf(station) * 2 + 1];
  if (!segment && !DONE_IN_SETS.includes(station)) return item;

  const plan = stationPlan(station, trainee, division, segment && workSecOf(segment));
  const sets = done === plan.amount ? plan.sets : usualSets(station, done, trainee);
  const broken =
    DONE_IN_SETS.includes(station) && sets.length > 1 ? { breaks: sets, ...item } : item;
  if (!segment) return broken;
  const { splitSecPer500M: _usualSplit, ...work } = broken;
  const share = done / ((item.inTurns && plan.amount) || STATION_STANDARDS[station].amount);
  return { ...work, targetSec: Math.max(1, Math.round(workSecOf(segment) * share)) };
}

/** Race work as it will be done on the day: each station in its sets, and with `targets`, each part with its time. */
export function asRehearsal(block: Block, setting: Setting, targets?: readonly Segment[]): Block {
  return { ...block, items: block.items.map((item) => rehearsed(item, setting, targets)) };
}
