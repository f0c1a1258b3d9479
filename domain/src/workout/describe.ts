import { loadText, paceText, targetDistanceText } from '../athlete/units';
import { exerciseOf } from '../catalog/exercises';
import { type Units } from '../model/vocabulary';
import { type Block, type Item } from '../model/workout';
import { FORMAT_LABELS, RACE_PART_LABELS } from '../text/labels';
import { clockText } from '../text/time';
import { capitalised, countOf } from '../text/words';

const ROLE_NAMES = { warmup: 'Warm-up', cooldown: 'Cool-down' } as const;

/** "45 s", "3 min" or "2:30". */
export function spanText(sec: number): string {
  if (sec % 60 === 0) return `${sec / 60} min`;
  return sec <= 90 ? `${sec} s` : clockText(sec);
}

/** How much: "12 reps", "8 a side", "400 m" or "45 s". Empty for an item without a target. */
export function doseText({ exerciseId, reps, distanceM, durationSec }: Item): string {
  const parts: string[] = [];
  if (reps)
    parts.push(
      exerciseOf(exerciseId).perSide && reps % 2 === 0
        ? `${reps / 2} a side`
        : countOf(reps, 'rep'),
    );
  if (distanceM) parts.push(targetDistanceText(distanceM));
  if (durationSec) parts.push(spanText(durationSec));
  return parts.join(' · ');
}

/** "16 kg", or "2 × 16 kg" for a pair. */
export function implementText(exerciseId: string, loadKg: number, units: Units): string {
  return `${exerciseOf(exerciseId).grip === 'pair' ? '2 × ' : ''}${loadText(loadKg, units)}`;
}

/** The 35 lb bell and the 20 lb ball are the race's 16 kg and 9 kg. */
const SAME_LOAD_PERCENT = 2;

function loadPart({ exerciseId, loadKg, raceLoadShare }: Item, units: Units): string | undefined {
  if (!loadKg) return undefined;
  const load = implementText(exerciseId, loadKg, units);
  if (!raceLoadShare) return load;
  const percent = Math.round(raceLoadShare * 100);
  return `${load} (${Math.abs(percent - 100) <= SAME_LOAD_PERCENT ? 'race load' : `${percent}% of race load`})`;
}

export function pacePart(item: Item, units: Units): string | undefined {
  if (item.splitSecPer500M) return `about ${clockText(item.splitSecPer500M)}/500 m`;
  if (item.paceRangeSecPerKm) {
    const [fastest, slowest] = item.paceRangeSecPerKm.map((sec) => paceText(sec, units));
    return `${item.effortLeads ? 'about ' : ''}${fastest?.split('/')[0]}–${slowest} easy pace`;
  }
  if (!item.paceSecPerKm) return undefined;
  const pace = paceText(item.paceSecPerKm, units);
  if (item.effortLeads) return `about ${pace}`;
  return item.paceZone ? `${pace} ${item.paceZone} pace` : pace;
}

/** How hard: the load, pace, effort and time to aim for, the one that leads first. */
export function intensityText(item: Item, units: Units): string {
  const exactPace = item.paceSecPerKm !== undefined && !item.effortLeads;
  const effort = item.rpe && !exactPace && !item.targetSec ? `effort ${item.rpe}/10` : undefined;
  const { exerciseId, inTurns, partnerLoadKg, breaks, targetSec } = item;
  const partner = partnerLoadKg && `partner ${implementText(exerciseId, partnerLoadKg, units)}`;
  const sets = breaks && `in sets of ${breaks.join('-')}`;
  const aim = targetSec && `aim for ${clockText(targetSec)}${inTurns ? ' for both turns' : ''}`;
  const turn = inTurns && 'your turn';
  return [loadPart(item, units), partner, turn, sets, effort, pacePart(item, units), aim]
    .filter(Boolean)
    .join(' · ');
}

/** "25 m · 120 kg (79% of race load) · effort 8/10". */
export function itemTarget(item: Item, units: Units): string {
  return capitalised([doseText(item), intensityText(item, units)].filter(Boolean).join(' · '));
}

/** "Ramp up: 20 kg × 8, 40 kg × 5". */
export function rampText({ exerciseId, rampSets }: Item, units: Units): string | undefined {
  const sets = rampSets?.map(
    ({ reps, loadKg }) => `${implementText(exerciseId, loadKg, units)} × ${reps}`,
  );
  return sets && `Ramp up: ${sets.join(', ')}`;
}

/** "In place of Sled push", for a stand-in. A treadmill run is simply a run. */
export function standInText({ exerciseId, replaces, standsInFor }: Item): string | undefined {
  if (exerciseId === 'treadmill_run') return undefined;
  const planned = replaces
    ? exerciseOf(replaces).name
    : standsInFor && RACE_PART_LABELS[standsInFor];
  return planned && `In place of ${planned}`;
}

function onceText([only, ...others]: readonly Item[]): string {
  const flows = only && !only.reps && !only.loadKg && others.length === 0;
  return flows ? 'Continuous' : 'Once through';
}

function structureParts(block: Block): (string | false)[] {
  const { format, items, rounds = 1, timeCapSec = 0, workSec = 0, restSec = 0 } = block;
  const rest = restSec > 0 && `${spanText(restSec)} rest`;
  switch (format) {
    case 'amrap':
      return [`AMRAP ${spanText(timeCapSec)}`];
    case 'emom':
      return [
        `EMOM ${rounds * items.length} min`,
        items.length > 1 && countOf(rounds, 'round'),
        workSec > 0 && `${spanText(workSec)} work`,
      ];
    case 'for_time':
      return [
        rounds > 1 ? `${rounds} rounds for time` : FORMAT_LABELS.for_time,
        rounds > 1 && rest,
        timeCapSec > 0 && `${spanText(timeCapSec)} cap`,
      ];
    case 'interval':
      if (rounds === 1 && items.length === 1) return [onceText(items)];
      return [
        countOf(rounds, items.length > 1 ? 'round' : 'interval'),
        workSec > 0 && `${spanText(workSec)} work`,
        rest && (items.length > 1 ? `${rest} after each` : rest),
      ];
    case 'straight':
      if (rounds > 1) return [countOf(rounds, block.role === 'main' ? 'set' : 'round'), rest];
      return [onceText(items)];
  }
}

/** How a block runs: "AMRAP 12 min", "4 sets · 90 s rest". */
export function blockHeading(block: Block): string {
  const after = block.restAfterSec && `then rest ${spanText(block.restAfterSec)}`;
  return [...structureParts(block), after].filter(Boolean).join(' · ');
}

/** What a block is called: its title, else its role or format. */
export function blockName({ title, role, format }: Block): string {
  return title || (role === 'main' ? FORMAT_LABELS[format] : ROLE_NAMES[role]);
}

/** What a format asks, for an athlete who has not met its name. */
export function formatHint({ format, items }: Block): string | undefined {
  if (format === 'amrap') return 'As many rounds as you can, at a pace you can keep.';
  if (format !== 'emom') return undefined;
  return `${items.length > 1 ? 'One exercise each minute, in turn' : 'Start on each minute'}. Rest for what is left of it.`;
}
