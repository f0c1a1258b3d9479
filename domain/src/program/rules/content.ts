import { kitOn } from '../../athlete/kits';
import { loadText } from '../../athlete/units';
import { raceLoadKg } from '../../catalog/raceStandards';
import { MAX_RACE_LOAD_SHARE } from '../../model/threads';
import { type Format, type SessionKind, STATION_IDS } from '../../model/vocabulary';
import { FORMAT_LABELS, KIND_LABELS, RACE_PART_LABELS } from '../../text/labels';
import { itemsOf } from '../../workout/items';
import { HALF, RACE_LOAD_WEEKS, STATION_GAP_DAYS, TUNE_UP } from '../coachingLimits';
import { loadToReachKg, reachesLoad, stationsLoadedBy } from '../raceLoads';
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

const mix: Rule = ({ training, commitments, tuneUps, isFull, hasRace }) => {
  if (!isFull || !hasRace) return [];
  // A club run takes the place of the run that it resembles.
  const clubRuns = commitments
    .filter(({ items }) => items.some(isRun))
    .map(({ hard }): SessionKind => (hard ? 'run_intervals' : 'endurance'));
  const kinds = (Object.keys(HOLDS) as SessionKind[]).filter(
    (kind) => !clubRuns.includes(kind) && (kind !== 'simulation' || tuneUps.length === 0),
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

/** Nothing is loaded in the easy days around a race or a big simulation. */
function isRestful({ offset }: Judged, { training, tuneUps }: PlanView): boolean {
  return [...tuneUps, ...training.filter(({ raceShare = 0 }) => raceShare > HALF)].some(
    (other) => other.offset !== offset && Math.abs(other.offset - offset) <= TUNE_UP.daysBefore,
  );
}

/** It binds where the last weeks before the taper train with that weight at hand. Elsewhere the plan has a notice. */
const raceLoads: Rule = (plan) => {
  const { training, trainee, division } = plan;
  if (!plan.isFull || !plan.hasRace || division.raceCategory === 'relay') return [];
  const beforeTaper = training.filter(({ phase }) => phase !== 'taper');
  const lastWeek = beforeTaper.at(-1)?.week ?? 0;
  const kits = beforeTaper
    .filter((session) => session.week > lastWeek - RACE_LOAD_WEEKS && !isRestful(session, plan))
    .filter(({ spec }) => !(spec?.long && trainee.longRunDay))
    .map(({ scheduledDate }) => kitOn(trainee, scheduledDate));
  const atHand = [...new Set(kits)].flatMap((kit) => stationsLoadedBy(kit, plan));
  return STATION_IDS.flatMap((station) => {
    const name = RACE_PART_LABELS[station];
    const mostKg = (raceLoadKg(station, division) ?? Infinity) * MAX_RACE_LOAD_SHARE;
    return [
      atHand.includes(station) &&
        !reachesLoad(station, itemsOf([...beforeTaper, ...plan.tuneUps]), plan) &&
        `${name} does not reach ${loadText(loadToReachKg(station, plan) ?? 0, trainee.units)} before the taper.`,
      itemsOf(training).some(
        ({ exerciseId, loadKg = 0 }) => exerciseId === station && loadKg > mostKg,
      ) && `${name} passes its race load by more than ${percent(MAX_RACE_LOAD_SHARE - 1)}.`,
    ];
  });
};

export const CONTENT_RULES: Record<string, Rule> = { mix, stations, race_loads: raceLoads };
