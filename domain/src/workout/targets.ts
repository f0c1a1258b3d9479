import { effortLeads, needsRunWalk, ZONE_RPE, zonesOf } from '../athlete/paces';
import { runningOf } from '../athlete/running';
import { isErg, secPerUnit } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { isPacedRun } from '../log/splits';
import { type PaceZone } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { itemSec } from './estimate';

/** From this effort a run without a zone is a time trial. */
const TRIAL_RPE = 9;

const RUN_WALK_NOTE = 'Walk for a minute whenever you need to.';

/** At this effort or below, the athlete can talk. */
const EASY_RPE = 5;

/** The effort of an item that names none, as in a workout written in the editor. */
export const UNSTATED_RPE = 7;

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

/** Someone who does not run yet can still jog for this long. */
const FIRST_BOUT_SEC = 3 * 60;

export const unbrokenRunSec = (trainee: Trainee): number =>
  Math.max(FIRST_BOUT_SEC, runningOf(trainee).longestRunMin * 60);

function withRunPace(item: Item, trainee: Trainee, racePaceSecPerKm?: number): Item {
  const zones = zonesOf(trainee);
  if (!item.paceZone && (item.rpe ?? 0) >= TRIAL_RPE)
    return { ...item, paceSecPerKm: zones.fiveKm, effortLeads: true };
  const paceZone = zoneOf(item);
  // Node 20 is twenty times slower to add fields to a spread copy, and a plan paces hundreds of runs.
  const run: Item = Object.assign({}, item, { paceZone, paceSecPerKm: zones[paceZone] });
  if (paceZone === 'race' && racePaceSecPerKm) run.paceSecPerKm = Math.round(racePaceSecPerKm);
  run.rpe ??= ZONE_RPE[paceZone];
  if (effortLeads(trainee)) run.effortLeads = true;
  if (paceZone !== 'easy') return run;
  run.paceRangeSecPerKm = [zones.easyFastest, zones.easySlowest];
  if (needsRunWalk(trainee) && itemSec(run, trainee) > unbrokenRunSec(trainee))
    run.note ??= RUN_WALK_NOTE;
  return run;
}

/** A run or machine item with this athlete's pace for its zone or effort. Other items get only the effort. */
export function withPace(item: Item, trainee: Trainee, racePaceSecPerKm?: number): Item {
  const exercise = exerciseOf(item.exerciseId);
  if (isPacedRun(exercise)) return withRunPace(item, trainee, racePaceSecPerKm);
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
