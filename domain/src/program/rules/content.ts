import { kitOn } from '../../athlete/kits';
import { loadText } from '../../athlete/units';
import { raceLoadKg } from '../../catalog/raceStandards';
import {
  EQUIPMENT_IDS,
  type Format,
  type SessionKind,
  STATION_IDS,
  type StationId,
} from '../../model/vocabulary';
import { FORMAT_LABELS, KIND_LABELS, RACE_PART_LABELS } from '../../text/labels';
import { itemsOf } from '../../workout/items';
import { MAX_OVER_RACE_LOAD, MIN_VARIETY, STATION_GAP_DAYS, TAPER } from '../coachingLimits';
import { holdsLoad, loadToReachKg, reachesLoad } from '../raceLoads';
import { shouldVary, workOf } from '../variety';
import { type Judged, percent, type PlanView, type Rule } from './planView';

// The rules on what a plan holds.

const NEEDED_KINDS: readonly SessionKind[] = [
  'endurance',
  'functional',
  'run_intervals',
  'strength',
  'sled',
  'station_run',
  'simulation',
];
const NEEDED_FORMATS: readonly Format[] = ['amrap', 'emom', 'for_time', 'interval'];

const mix: Rule = ({ training, isFull }) => {
  if (!isFull) return [];
  const kinds = new Set(training.map(({ kind }) => kind));
  const formats = new Set(training.flatMap(({ main }) => main.map(({ format }) => format)));
  return [
    ...NEEDED_KINDS.filter((kind) => !kinds.has(kind)).map(
      (kind) => `No session is of the kind "${KIND_LABELS[kind]}".`,
    ),
    ...NEEDED_FORMATS.filter((format) => !formats.has(format)).map(
      (format) => `No block has the format "${FORMAT_LABELS[format]}".`,
    ),
  ];
};

const trains = ({ items }: Judged, station: StationId): boolean =>
  items.some(({ exerciseId, standsInFor }) => (standsInFor ?? exerciseId) === station);

const stations: Rule = ({ training }) => {
  const span = training.filter(({ phase, daysOut }) => phase !== 'base' && daysOut >= TAPER.days);
  const [first] = span;
  if (!first) return [];
  return STATION_IDS.flatMap((station) => {
    const marks = [
      first.daysOut,
      ...span.filter((session) => trains(session, station)).map(({ daysOut }) => daysOut),
      TAPER.days,
    ];
    const gap = Math.max(...marks.map((daysOut, index) => (marks[index - 1] ?? daysOut) - daysOut));
    return gap > STATION_GAP_DAYS
      ? `${RACE_PART_LABELS[station]} goes ${gap} days without training; the most is ${STATION_GAP_DAYS}.`
      : [];
  });
};

function stationLoads(
  { training, trainee, level, enrollment: { division } }: PlanView,
  station: StationId,
): string[] {
  const raceKg = raceLoadKg(station, division);
  const neededKg = loadToReachKg(station, division, level, trainee.sex);
  if (!raceKg || !neededKg) return [];
  const beforeTaper = training.filter(({ phase }) => phase !== 'taper');
  const fallsShort =
    !reachesLoad(itemsOf(beforeTaper), station, neededKg) &&
    beforeTaper.some(({ scheduledDate }) =>
      holdsLoad(kitOn(trainee, scheduledDate), station, neededKg, trainee),
    );
  const goesOver = itemsOf(training).some(
    ({ exerciseId, loadKg = 0 }) => exerciseId === station && loadKg > raceKg * MAX_OVER_RACE_LOAD,
  );
  const name = RACE_PART_LABELS[station];
  return [
    fallsShort && `${name} does not reach ${loadText(neededKg, trainee.units)} before the taper.`,
    goesOver && `${name} passes its race load by more than ${percent(MAX_OVER_RACE_LOAD - 1)}.`,
  ].filter((message) => message !== false);
}

const raceLoads: Rule = (plan) =>
  plan.isFull ? STATION_IDS.flatMap((station) => stationLoads(plan, station)) : [];

const variety: Rule = ({ training, trainee }) => {
  const hasFullGym = training.every(({ scheduledDate }) => {
    const { equipment, weightsKg } = kitOn(trainee, scheduledDate);
    return new Set(equipment).size === EQUIPMENT_IDS.length && Object.keys(weightsKg).length === 0;
  });
  const counted = training.filter(shouldVary);
  const share = new Set(counted.map(({ main }) => workOf(main))).size / counted.length;
  return hasFullGym && share < MIN_VARIETY
    ? [
        `Only ${percent(share)} of the sessions differ from every earlier one; the least is ${percent(MIN_VARIETY)}.`,
      ]
    : [];
};

export const CONTENT_RULES: Record<string, Rule> = {
  mix,
  stations,
  race_loads: raceLoads,
  variety,
};
