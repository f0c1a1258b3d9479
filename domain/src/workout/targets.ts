import { effortLeads, needsRunWalk, ZONE_RPE, zonesOf } from '../athlete/paces';
import { isErg, isPacedRun, secPerUnit } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { type PaceZone } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { itemSec } from './estimate';

/** From this effort a run without a zone is a time trial. */
const TRIAL_RPE = 9;

/** An easy run this long is too much in one piece for a new runner. */
const RUN_WALK_FROM_SEC = 8 * 60;
const RUN_WALK_NOTE = 'Run/walk if you need it: 4 min running, 1 min walking.';

/** At this effort or below, the athlete can talk. */
const EASY_RPE = 5;

/** From this effort, work counts as hard. */
export const HARD_RPE = 8;

export function isEasy({ paceZone, rpe }: Pick<Item, 'paceZone' | 'rpe'>): boolean {
  return paceZone ? paceZone === 'easy' : rpe !== undefined && rpe <= EASY_RPE;
}

/** An item's own zone, else the one that its effort asks for. */
export function zoneOf(item: Pick<Item, 'paceZone' | 'rpe'>): PaceZone {
  if (item.paceZone) return item.paceZone;
  if (isEasy(item)) return 'easy';
  return (item.rpe ?? 0) >= ZONE_RPE.interval ? 'interval' : 'race';
}

function withRunPace(item: Item, trainee: Trainee): Item {
  const zones = zonesOf(trainee);
  if (!item.paceZone && (item.rpe ?? 0) >= TRIAL_RPE)
    return { ...item, paceSecPerKm: zones.fiveKm, effortLeads: true };
  const paceZone = zoneOf(item);
  // Node 20 is twenty times slower to add fields to a spread copy, and a plan paces hundreds of runs.
  const run: Item = Object.assign({}, item, { paceZone, paceSecPerKm: zones[paceZone] });
  run.rpe ??= ZONE_RPE[paceZone];
  if (effortLeads(trainee)) run.effortLeads = true;
  if (paceZone === 'easy' && needsRunWalk(trainee) && itemSec(run, trainee) >= RUN_WALK_FROM_SEC)
    run.note ??= RUN_WALK_NOTE;
  return run;
}

/** A run or machine item with this athlete's pace for its zone or effort. Other items get only the effort. */
export function withPace(item: Item, trainee: Trainee): Item {
  const exercise = exerciseOf(item.exerciseId);
  if (isPacedRun(exercise)) return withRunPace(item, trainee);
  if (isErg(exercise)) {
    const paceZone = zoneOf(item);
    const splitSecPer500M = Math.round(secPerUnit(exercise, trainee, { paceZone }) * 500);
    return Object.assign({}, item, {
      paceZone,
      splitSecPer500M,
      rpe: item.rpe ?? ZONE_RPE[paceZone],
    });
  }
  if (!item.paceZone) return item;
  const { paceZone, ...unpaced } = item;
  return { ...unpaced, rpe: item.rpe ?? ZONE_RPE[paceZone] };
}
