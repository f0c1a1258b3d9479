import { kitOn } from '../../athlete/kits';
import { canDo, chooseStationLoad } from '../../athlete/loads';
import { isRuledOut } from '../../athlete/ruledOut';
import { loadText } from '../../athlete/units';
import { exerciseOf } from '../../catalog/exercises';
import { openDivision, raceLoadKg } from '../../catalog/raceStandards';
import { MAX_RACE_LOAD_SHARE } from '../../model/threads';
import { type Format, type SessionKind, STATION_IDS, type StationId } from '../../model/vocabulary';
import { FORMAT_LABELS, KIND_LABELS, RACE_PART_LABELS } from '../../text/labels';
import { itemsOf } from '../../workout/items';
import { STATION_GAP_DAYS } from '../coachingLimits';
import { isRun, type Judged, partOf, percent, type PlanView, type Rule } from './planView';

// The rules on what a plan holds.

const hasFormat = ({ main }: Judged, ...formats: Format[]): boolean =>
  main.some(({ format }) => formats.includes(format));

/** One session may hold two kinds of work, so each kind is also known by its content. */
const HOLDS: Partial<Record<SessionKind, (session: Judged) => boolean>> = {
  endurance: ({ spec }) => itemsOf(spec?.blocks ?? []).some(({ paceZone }) => paceZone === 'easy'),
  functional: (session) => hasFormat(session, 'amrap', 'emom'),
  run_intervals: ({ main }) =>
    main.some(({ format, items }) => format === 'interval' && items.some(isRun)),
  strength: ({ items }) => items.some(({ anchor }) => anchor),
  sled: ({ items }) => items.some((item) => partOf(item) === 'sled_push'),
  station_run: () => false,
  simulation: () => false,
};
const NEEDED_FORMATS: readonly Format[] = ['amrap', 'emom', 'for_time', 'interval'];

const mix: Rule = ({ training, tuneUps, isFull, hasRace }) => {
  if (!isFull || !hasRace) return [];
  const kinds = (Object.keys(HOLDS) as SessionKind[]).filter(
    (kind) => kind !== 'simulation' || tuneUps.length === 0,
  );
  return [
    ...kinds
      .filter(
        (kind) => !training.some((session) => session.kind === kind || HOLDS[kind]?.(session)),
      )
      .map((kind) => `No session is of the kind "${KIND_LABELS[kind]}".`),
    ...NEEDED_FORMATS.filter(
      (format) => !training.some((session) => hasFormat(session, format)),
    ).map((format) => `No block has the format "${FORMAT_LABELS[format]}".`),
  ];
};

const stations: Rule = ({ training, tuneUps }) => {
  const span = [...training, ...tuneUps]
    .filter(({ phase }) => phase === 'build' || phase === 'specific')
    .sort((a, b) => a.offset - b.offset);
  const [first, last] = [span[0], span.at(-1)];
  if (!first || !last) return [];
  return STATION_IDS.map((station) => {
    const trained = span.filter(
      ({ kind, items }) => kind === 'race' || items.some((item) => partOf(item) === station),
    );
    const marks = [first, ...trained, last].map(({ offset }) => offset);
    const gap = Math.max(...marks.map((offset, index) => offset - (marks[index - 1] ?? offset)));
    return (
      gap > STATION_GAP_DAYS &&
      `${RACE_PART_LABELS[station]} goes ${gap} days without training; the most is ${STATION_GAP_DAYS}.`
    );
  });
};

/** Weights made in pounds come this near to their metric twins. */
const SAME_WEIGHT = 0.97;

function stationLoads(
  { training, trainee, template, division }: PlanView,
  station: StationId,
): (string | false)[] {
  const raceKg = raceLoadKg(station, division);
  const isProBeginner = division.raceCategory === 'pro' && template.level === 'beginner';
  const neededKg = isProBeginner ? raceLoadKg(station, openDivision(trainee.sex)) : raceKg;
  if (!raceKg || !neededKg || division.raceCategory === 'relay') return [];
  const exercise = exerciseOf(station);
  const heaviestKg = (sessions: readonly Judged[]): number =>
    Math.max(
      0,
      ...itemsOf(sessions).map(({ exerciseId, loadKg = 0 }) =>
        exerciseId === station ? loadKg : 0,
      ),
    );
  const beforeTaper = training.filter(({ phase }) => phase !== 'taper');
  const kitHoldsIt = (): boolean =>
    beforeTaper.some(({ scheduledDate }) => {
      const kit = kitOn(trainee, scheduledDate);
      const choice =
        canDo(exercise, kit) && chooseStationLoad(exercise, neededKg, 1, { kit, trainee });
      return !!choice && choice.loadKg >= neededKg * SAME_WEIGHT;
    });
  const name = RACE_PART_LABELS[station];
  return [
    heaviestKg(beforeTaper) < neededKg * SAME_WEIGHT &&
      !isRuledOut(exercise, trainee) &&
      kitHoldsIt() &&
      `${name} does not reach ${loadText(neededKg, trainee.units)} before the taper.`,
    heaviestKg(training) > raceKg * MAX_RACE_LOAD_SHARE &&
      `${name} passes its race load by more than ${percent(MAX_RACE_LOAD_SHARE - 1)}.`,
  ];
}

const raceLoads: Rule = (plan) =>
  plan.isFull && plan.hasRace ? STATION_IDS.flatMap((station) => stationLoads(plan, station)) : [];

export const CONTENT_RULES: Record<string, Rule> = { mix, stations, race_loads: raceLoads };
