import { canDo } from '../../athlete/loads';
import { isRuledOut } from '../../athlete/ruledOut';
import { exerciseOf } from '../../catalog/exercises';
import { MAX_BLOCKS } from '../../model/limits';
import { STATION_IDS, type StationId } from '../../model/vocabulary';
import type { WorkoutSpec } from '../../model/workoutSpec';
import {
  FULL_PLAN_WEEKS,
  isEasyKind,
  isTest,
  STATION_GAP_DAYS,
  TAPER,
} from '../../program/coachingLimits';
import { holdsLoad, loadToReachKg, reachesLoad } from '../../program/raceLoads';
import { stationWork } from '../../program/stationWork';
import { itemsOf } from '../../workout/items';
import { sessionKit } from '../personalise';
import { type Context, counted, type Draft } from './draft';
import { becomeCircuit, spareSession } from './stationCircuit';
import { SHORTEST_STRUCTURED_MIN } from './trimming';

const PRACTICE = { title: 'Station practice', share: 0.2, rpe: 6, rounds: 2, restSec: 60 } as const;
const LIGHTEST_LOAD = 0.5;

/** Read from the fitted workout, since a very short session loses some of what was written. */
function partsTrained({ main }: Draft): string[] {
  return itemsOf(main).map(({ exerciseId, standsInFor }) => standsInFor ?? exerciseId);
}

/** A session that already cannot fit all of its exercises has no room for more. */
function hasRoom({ main: fitted }: Draft, { blocks }: WorkoutSpec): boolean {
  const needed = blocks.filter(({ optional }) => !optional);
  return (
    fitted.length >= needed.length &&
    (fitted[0]?.items.length ?? 0) >= (needed[0]?.items.length ?? 0)
  );
}

function canHost(draft: Draft): boolean {
  const { openSpec } = draft;
  return (
    !!openSpec &&
    hasRoom(draft, openSpec) &&
    !isTest(openSpec) &&
    !isEasyKind(openSpec) &&
    openSpec.blocks.length < MAX_BLOCKS
  );
}

/** The station's own kit matters most. Then a late day, so that it is not soon due again, and not a day of fast running. */
function bestHost(
  window: readonly Draft[],
  station: StationId,
  lastSeen: number,
  { trainee }: Context,
): Draft | undefined {
  const merit = ({ session, daysOut }: Draft): number =>
    (lastSeen - daysOut > 7 ? 8 : 0) +
    (canDo(exerciseOf(station), sessionKit(session, trainee)) ? 4 : 0) +
    (session.kind === 'run_intervals' ? 0 : 2) +
    (session.hard ? 0 : 1);
  return window.filter(canHost).sort((a, b) => merit(b) - merit(a) || a.daysOut - b.daysOut)[0];
}

/** The heaviest share of race load that the athlete has trained with by this session, race load at most. */
function loadBy(host: Draft, drafts: readonly Draft[]): number {
  const shares = drafts
    .filter(({ daysOut }) => daysOut >= host.daysOut && daysOut <= host.daysOut + STATION_GAP_DAYS)
    .flatMap(({ session }) => session.spec?.blocks ?? [])
    .flatMap(({ items }) => items.flatMap((item) => item.raceLoadShare ?? []));
  return shares.length > 0 ? Math.min(1, ...shares.slice(-STATION_IDS.length)) : LIGHTEST_LOAD;
}

/** The share of race load that the program builds to, which its simulations rehearse. */
function rehearsedLoad(drafts: readonly Draft[]): number {
  const blocks = drafts.flatMap(
    ({ session }) => (session.kind === 'simulation' && session.spec?.blocks) || [],
  );
  return Math.min(1, Math.max(0, ...itemsOf(blocks).map(({ raceLoadShare = 0 }) => raceLoadShare)));
}

function addPractice(host: Draft, stations: readonly StationId[], load: number): void {
  const spec = host.openSpec;
  if (!spec) return;
  const { title, share, rpe, rounds, restSec } = PRACTICE;
  const items = stations.map((station) => ({ ...stationWork(station, share, load), rpe }));
  const note = 'Smooth and to the race standard, so that no station goes rusty.';
  const practice = {
    title,
    note,
    format: 'straight',
    rounds: items.length > 2 ? 1 : rounds,
    minRounds: 1,
    restSec,
    items,
  } as const;
  const afterLastKept = spec.blocks.map((block) => !block.optional).lastIndexOf(true) + 1;
  host.rewrite({
    ...spec,
    blocks: [...spec.blocks.slice(0, afterLastKept), practice, ...spec.blocks.slice(afterLastKept)],
  });
}

/**
 * From the build phase to race week, adds a little practice wherever a station would go a fortnight
 * untouched. Where no session has room for it, one becomes a circuit. Says whether it changed any.
 */
export function coverStations(drafts: readonly Draft[], context: Context): boolean {
  const training = counted(drafts);
  const buildStart = training.find(({ session }) => session.phase !== 'base');
  if (!buildStart) return false;
  const trained = new Map(training.map((draft) => [draft, partsTrained(draft)]));
  const owed = new Map<Draft, StationId[]>();
  const circuits = new Set<Draft>();
  // In a very short session practice is only a token, so it goes there only if no session can be spared.
  const cover = (station: StationId, window: Draft[], from: number): Draft | undefined => {
    const roomy = window.filter(({ minutes }) => minutes > SHORTEST_STRUCTURED_MIN);
    const best = bestHost(roomy, station, from, context);
    const spare = best ? undefined : spareSession(window, training);
    if (spare) circuits.add(spare);
    const host = spare ? undefined : (best ?? bestHost(window, station, from, context));
    if (host) owed.set(host, [...(owed.get(host) ?? []), station]);
    return spare ?? host;
  };
  for (const station of STATION_IDS) {
    let lastSeen = buildStart.daysOut + 7;
    while (lastSeen - STATION_GAP_DAYS > TAPER.days) {
      const from = lastSeen;
      const window = training.filter(
        ({ daysOut }) => daysOut < from && daysOut >= from - STATION_GAP_DAYS,
      );
      const written = window
        .filter((draft) => circuits.has(draft) || trained.get(draft)?.includes(station))
        .at(-1);
      lastSeen = (written ?? cover(station, window, from))?.daysOut ?? from - 7;
    }
  }
  for (const [host, stations] of owed) addPractice(host, stations, loadBy(host, training));
  for (const draft of circuits) becomeCircuit(draft, loadBy(draft, training));
  return owed.size + circuits.size > 0;
}

/**
 * When the sessions at race load fell on days with lighter weights, adds practice at it on the last
 * day before the taper that has the weight.
 */
export function coverRaceLoads(drafts: readonly Draft[], { enrollment, trainee }: Context): void {
  const { weeks, division, template } = enrollment;
  const training = counted(drafts).filter(({ session }) => session.phase !== 'taper');
  const load = rehearsedLoad(training);
  if (weeks.length < FULL_PLAN_WEEKS || load === 0) return;
  const items = itemsOf(training.map(({ main }) => ({ items: itemsOf(main) })));
  const owed = new Map<Draft, StationId[]>();
  for (const station of STATION_IDS) {
    const kg = loadToReachKg(station, division, template?.level ?? trainee.level, trainee.sex);
    if (!kg || reachesLoad(items, station, kg) || isRuledOut(exerciseOf(station), trainee))
      continue;
    const host = training
      .filter(({ session }) => session.phase !== 'base')
      .filter(
        (draft) =>
          canHost(draft) && holdsLoad(sessionKit(draft.session, trainee), station, kg, trainee),
      )
      .at(-1);
    if (host) owed.set(host, [...(owed.get(host) ?? []), station]);
  }
  for (const [host, stations] of owed) addPractice(host, stations, load);
}
