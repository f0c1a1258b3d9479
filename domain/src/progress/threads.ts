import { fromKg, loadText, paceText, targetDistanceText, weightUnitOf } from '../athlete/units';
import { earliestFirst } from '../calendar/days';
import { exerciseOf } from '../catalog/exercises';
import { STATION_STANDARDS } from '../catalog/raceStandards';
import { oneRepMaxOf, repsPerSide } from '../log/liftOutings';
import { finishSecOf, type LogSummary } from '../log/logSummary';
import type { Units } from '../model/vocabulary';
import { RACE_PART_LABELS } from '../text/labels';
import { clockText } from '../text/time';
import { capitalised, countOf, signedText } from '../text/words';

/** What a log showed of one thread. */
export interface Outing {
  logId: string;
  day: string;
  /** Kilograms of estimated one-rep maximum, seconds a kilometre, or seconds. */
  value: number;
  loadKg?: number;
  reps?: number;
  distanceM?: number;
}

/** One thing that the athlete repeats, such as a lift, a pace or a station test. */
export interface Thread {
  key: string;
  measure: 'lift' | 'pace' | 'time';
  /** Newest first. */
  outings: Outing[];
  name: (units: Units) => string;
}

export interface PersonalBest {
  thread: Thread;
  best: Outing;
  /** The best until then. */
  before: Outing;
}

/** The threads that these logs hold, the one last trained first. `logs` is newest first. */
export function threadsOf(logs: readonly LogSummary[]): Thread[] {
  const threads = new Map<string, Thread>();
  for (const log of logs) {
    const add = (
      key: string,
      measure: Thread['measure'],
      name: Thread['name'],
      figures: Omit<Outing, 'logId' | 'day'>,
    ): void => {
      if (!threads.has(key)) threads.set(key, { key, measure, name, outings: [] });
      threads.get(key)?.outings.push({ logId: log.id, day: log.localDate, ...figures });
    };
    const { lifts = [], run, laps, stations = [] } = log.evidence ?? {};
    for (const { exerciseId, loadKg, reps: bothSides } of lifts) {
      const exercise = exerciseOf(exerciseId);
      const [name, reps] = [(): string => exercise.name, repsPerSide(exercise, bothSides)];
      if (reps > 0)
        add(exerciseId, 'lift', name, { value: oneRepMaxOf(loadKg, reps), loadKg, reps });
    }
    if (laps) {
      const name = (): string => (laps.zone ? `${capitalised(laps.zone)} pace` : 'Repeated runs');
      add(`laps ${laps.zone}`, 'pace', name, { value: laps.secPerKm, distanceM: laps.distanceM });
    } else if (run) {
      const { sec, distanceM, allOut } = run;
      const figures = { value: (1000 * sec) / distanceM, distanceM };
      // A trial that was cut short is another distance, and no rival to the whole one.
      const trialM = Math.round(distanceM / 100) * 100;
      if (allOut)
        add(`trial ${trialM}`, 'pace', () => `${targetDistanceText(trialM)} trial`, figures);
      else add('runs', 'pace', () => 'Run pace', figures);
    }
    for (const { station, amount, sec, loadKg } of stations) {
      const work =
        STATION_STANDARDS[station].measure === 'reps'
          ? countOf(amount, 'rep')
          : targetDistanceText(amount);
      const name = (units: Units): string =>
        [RACE_PART_LABELS[station], work, loadKg && loadText(loadKg, units)]
          .filter(Boolean)
          .join(' · ');
      add(
        `${log.kind} ${station} ${amount} ${loadKg}`,
        'time',
        (units) => name(units) + (log.kind === 'simulation' ? ', in a simulation' : ''),
        { value: sec },
      );
    }
    const finishSec = finishSecOf(log);
    const category = log.division?.raceCategory ?? 'open';
    if (finishSec)
      add(`race ${category}`, 'time', () => `${capitalised(category)} race`, { value: finishSec });
  }
  return [...threads.values()];
}

/** Positive when `outing` is the better: heavier, or quicker. */
const gainOver = ({ measure }: Thread, outing: Outing, other: Outing): number =>
  measure === 'lift' ? outing.value - other.value : other.value - outing.value;

function personalBestOf(thread: Thread): PersonalBest[] {
  let [best, before]: (Outing | undefined)[] = [];
  for (const outing of [...thread.outings].reverse())
    if (!best || gainOver(thread, outing, best) > 0) [best, before] = [outing, best];
  return best && before ? [{ thread, best, before }] : [];
}

/** Each thread's best, where it beat an earlier outing; the newest first. */
export function personalBests(threads: readonly Thread[]): PersonalBest[] {
  return threads.flatMap(personalBestOf).sort((a, b) => earliestFirst(b.best.day, a.best.day));
}

/** A value on a thread's chart. */
export function valueText(
  { measure }: Pick<Thread, 'measure'>,
  value: number,
  units: Units,
): string {
  if (measure === 'lift') return wholeLoadText(value, units);
  return measure === 'pace' ? paceText(value, units) : clockText(value);
}

function wholeLoadText(kg: number, units: Units): string {
  const unit = weightUnitOf(units);
  return `${Math.round(fromKg(kg, unit))} ${unit}`;
}

/** "70 kg × 8", "4:50/km" or "3:42". */
export function outingText(thread: Thread, { value, loadKg, reps }: Outing, units: Units): string {
  return loadKg ? `${loadText(loadKg, units)} × ${reps}` : valueText(thread, value, units);
}

/** "+2.5 kg", "+2 reps" or "−0:08/km": how an outing differs from an earlier one. */
export function changeText(thread: Thread, outing: Outing, before: Outing, units: Units): string {
  if (thread.measure !== 'lift')
    return signedText(Math.round(outing.value - before.value), (sec) =>
      valueText(thread, sec, units),
    );
  const gainKg = (outing.loadKg ?? 0) - (before.loadKg ?? 0);
  return gainKg === 0
    ? signedText((outing.reps ?? 0) - (before.reps ?? 0), (reps) => countOf(reps, 'rep'))
    : signedText(gainKg, (kg) => loadText(kg, units));
}
