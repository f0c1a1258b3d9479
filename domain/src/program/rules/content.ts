import { kitOn } from '../../athlete/kits';
import { canDo, chooseStationLoad } from '../../athlete/loads';
import { loadText } from '../../athlete/units';
import { exerciseOf } from '../../catalog/exercises';
import { openDivision, raceLoadKg } from '../../catalog/raceStandards';
import {
  EQUIPMENT_IDS,
  type Format,
  type SessionKind,
  STATION_IDS,
  type StationId,
} from '../../model/vocabulary';
import { FORMAT_LABELS, KIND_LABELS, RACE_PART_LABELS } from '../../text/labels';
import { MAX_OVER_RACE_LOAD, MIN_VARIETY, STATION_GAP_DAYS, TAPER } from '../coachingLimits';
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

/** Weights made in pounds come this near to their metric twins. */
const SAME_WEIGHT = 0.97;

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

function stationLoads(plan: PlanView, station: StationId): string[] {
  const {
    training,
    trainee,
    level,
    enrollment: { division },
  } = plan;
  const raceKg = raceLoadKg(station, division);
  const isProBeginner = division.raceCategory === 'pro' && level === 'beginner';
  const neededKg = isProBeginner ? raceLoadKg(station, openDivision(trainee.sex)) : raceKg;
  if (!raceKg || !neededKg) return [];
  const heaviestKg = (sessions: readonly Judged[]): number =>
    Math.max(
      0,
      ...sessions.flatMap(({ items }) =>
        items.flatMap((item) => (item.exerciseId === station && item.loadKg) || []),
      ),
    );
  const beforeTaper = training.filter(({ phase }) => phase !== 'taper');
  const exercise = exerciseOf(station);
  const kitHoldsIt = [
    ...new Set(beforeTaper.map(({ scheduledDate }) => kitOn(trainee, scheduledDate))),
  ].some(
    (kit) =>
      canDo(exercise, kit) &&
      (chooseStationLoad(exercise, neededKg, 1, { kit, trainee })?.loadKg ?? 0) >=
        neededKg * SAME_WEIGHT,
  );
  const name = RACE_PART_LABELS[station];
  return [
    kitHoldsIt &&
      heaviestKg(beforeTaper) < neededKg * SAME_WEIGHT &&
      `${name} does not reach ${loadText(neededKg, trainee.units)} before the taper.`,
    heaviestKg(training) > raceKg * MAX_OVER_RACE_LOAD &&
      `${name} passes its race load by more than ${percent(MAX_OVER_RACE_LOAD - 1)}.`,
  ].filter((message) => message !== false);
}

const raceLoads: Rule = (plan) =>
  plan.isFull && plan.enrollment.division.raceCategory !== 'relay'
    ? STATION_IDS.flatMap((station) => stationLoads(plan, station))
    : [];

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
