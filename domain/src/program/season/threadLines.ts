import { liftOf } from '../../athlete/lifts';
import { runningOf } from '../../athlete/running';
import { type Trainee } from '../../athlete/trainee';
import { loadText, paceText, targetDistanceText, totalDistanceText } from '../../athlete/units';
import { exerciseOf } from '../../catalog/exercises';
import { oneRepMaxOf } from '../../log/liftOutings';
import { type RacePart, type Units } from '../../model/vocabulary';
import { type Block } from '../../model/workout';
import { weakSpots } from '../../race/forecast';
import { RACE_PART_LABELS } from '../../text/labels';
import { clockText } from '../../text/time';
import { itemSec } from '../../workout/estimate';
import { itemsOf, mainBlocksOf } from '../../workout/items';
import { isStation } from '../notation';
import { relayLegsOf } from '../raceWork';
import { partOf } from '../rules/planView';
import { startingVolume } from '../threads/runningVolume';
import { type AnySession, type SeasonRequest, type ThreadLine } from '../seasonTypes';

// The threads as the athlete will meet them, read back from the fitted workouts.

/** Work that time allows only now and then is no thread. */
const LEAST_STEPS = 2;

/** `rank` picks the top step, where `value` would not. */
type Step = Omit<ThreadLine['steps'][number], 'week'> & { rank?: number };
type Reading = (main: readonly Block[], session: AnySession) => Step | undefined;

const anchorOf = (main: readonly Block[], index: number): Block | undefined =>
  main.filter(({ items }) => items[0]?.anchor)[index];

const readLift =
  (index: number, units: Units): Reading =>
  (main) => {
    const block = anchorOf(main, index);
    const { reps = 0, loadKg } = block?.items[0] ?? {};
    const load = loadKg ? ` at ${loadText(loadKg, units)}` : '';
    const value = loadKg ? oneRepMaxOf(loadKg, reps) : reps;
    // Weight counts before reps, as it does for the athlete.
    return (
      block && {
        text: `${block.rounds ?? 1} × ${reps}${load}`,
        value,
        rank: (loadKg ?? 0) + reps / 100,
      }
    );
  };

const readRuns =
  (thread: string, units: Units): Reading =>
  (main, session) => {
    const block = main.find(
      ({ items }) =>
        items.some(({ paceZone }) => paceZone && paceZone !== 'easy') &&
        (thread === 'quality' || items.length > 3),
    );
    const runs =
      block?.items.filter(
        (item) => exerciseOf(item.exerciseId).category === 'run' && item.distanceM,
      ) ?? [];
    const { distanceM, paceSecPerKm } = runs[0] ?? {};
    if (session.thread !== thread || !distanceM) return undefined;
    const count = runs.length * (block?.rounds ?? 1);
    const pace = paceSecPerKm ? ` at ${paceText(paceSecPerKm, units)}` : '';
    return { text: `${count} × ${targetDistanceText(distanceM)}${pace}`, value: count * distanceM };
  };

const readLongRun: Reading = (main, { thread, workout }) => {
  if (thread !== 'long') return undefined;
  const [{ rounds = 1, items } = { items: [] }] = main;
  const boutMin = Math.round((items[0]?.durationSec ?? 0) / 60);
  const isRunWalk = rounds > 1 && items[0]?.paceZone === 'easy';
  return isRunWalk
    ? { text: `${rounds} × ${boutMin} min`, value: boutMin }
    : { text: `${workout.estDurationMin} min`, value: workout.estDurationMin };
};

const readSled =
  (units: Units): Reading =>
  (main, { thread }) => {
    const loadKg = itemsOf(main).find(({ exerciseId }) => exerciseId === 'sled_push')?.loadKg;
    return thread === 'strength' && loadKg
      ? { text: loadText(loadKg, units), value: loadKg }
      : undefined;
  };

const readStation =
  (part: RacePart, trainee: Trainee): Reading =>
  (main) => {
    const block = main.find(
      ({ format, items }) => format === 'interval' && items.every((item) => partOf(item) === part),
    );
    const [item] = block?.items ?? [];
    if (!block || !item) return undefined;
    const { rounds = 1 } = block;
    // A stand-in may be counted one week and timed the next, so it is always given by its time.
    if (item.standsInFor) {
      const sec = 5 * Math.round(itemSec(item, trainee) / 5);
      return { text: `${rounds} × ${clockText(sec)}`, value: rounds * sec };
    }
    const amount = item.reps ? `${item.reps}` : `${item.distanceM} m`;
    return { text: `${rounds} × ${amount}`, value: rounds * itemSec(item, trainee) };
  };

function liftSource(exerciseId: string, { trainee }: SeasonRequest): string {
  const lift = liftOf(exerciseOf(exerciseId), trainee);
  if (!lift) return 'It grows by reps and harder forms, since your kit has no weight for it.';
  if (lift.last) return 'From the sets that you have logged.';
  const given = trainee.lifts?.find(({ id }) => id === exerciseId) ?? trainee.lifts?.[0];
  if (!lift.known) return 'From your level, until you give a recent set or log one.';
  return given
    ? `From your ${exerciseOf(given.id).name.toLowerCase()} of ${loadText(given.loadKg, trainee.units)} × ${given.reps}.`
    : 'From related lifts that you have logged.';
}

function longRunSource(request: SeasonRequest): string {
  const { isKnown, longestRunMin, weeklyKm } = startingVolume(request);
  if (!isKnown) return 'From your level, until you say how much you run.';
  return longestRunMin === 0
    ? 'You do not run yet, so it starts with run and walk.'
    : `From your longest run of ${longestRunMin} min, and your ${totalDistanceText(1000 * weeklyKm, request.trainee.units)} a week.`;
}

export function threadLinesOf(
  sessions: readonly AnySession[],
  request: SeasonRequest,
): ThreadLine[] {
  const { trainee, division } = request;
  const { units, goalSec } = trainee;
  const training = sessions.map((session) => ({ session, main: mainBlocksOf(session.workout) }));

  function lineOf(id: string, title: string, shapedBy: string, read: Reading): ThreadLine[] {
    const steps = training.flatMap(({ session, main }) => {
      const step = read(main, session);
      return step ? { week: session.week, ...step } : [];
    });
    const [first] = steps;
    if (!first || steps.length < LEAST_STEPS) return [];
    const top = steps.reduce((best, step) =>
      (step.rank ?? step.value) >= (best.rank ?? best.value) ? step : best,
    );
    return [{ id, title, shapedBy, steps, summary: `${first.text} → ${top.text}` }];
  }

  const lifts = ['squat', 'hinge'].flatMap((id, index) => {
    const exerciseId = training
      .flatMap(({ main }) => anchorOf(main, index)?.items[0]?.exerciseId ?? [])
      .at(-1);
    if (!exerciseId) return [];
    const read = readLift(index, units);
    return lineOf(
      id,
      exerciseOf(exerciseId).name,
      liftSource(exerciseId, request),
      (main, session) =>
        anchorOf(main, index)?.items[0]?.exerciseId === exerciseId
          ? read(main, session)
          : undefined,
    );
  });
  const { source, fiveKmSec } = runningOf(trainee);
  const paceSource = source === 'level' ? 'your level' : `a 5 km time of ${clockText(fiveKmSec)}`;
  const toward = goalSec
    ? `your goal of ${clockText(goalSec)}, as far as it is in reach`
    : 'your forecast';
  const weakParts = weakSpots(trainee, division);
  const weakSource = trainee.weakSpots?.length
    ? 'You named it as a weak spot.'
    : 'You have most time to gain here.';
  const qualitySource = `Paces from ${paceSource}.${weakParts.includes('run') ? ` ${weakSource}` : ''}`;
  const legs: readonly RacePart[] = division.raceCategory === 'relay' ? relayLegsOf(division) : [];
  const stations = new Set<RacePart>([...legs, ...weakParts.filter(isStation), 'wall_ball']);
  const stationSource = (part: RacePart): string => {
    if (legs.includes(part)) return 'It is one of your two legs.';
    return weakParts.includes(part) ? weakSource : 'Sets grow toward the race’s amount.';
  };
  return [
    ...lifts,
    ...lineOf(
      'stations',
      'Run into stations',
      `Race pace moves from today’s toward ${toward}.`,
      readRuns('stations', units),
    ),
    ...lineOf('long', 'Long run', longRunSource(request), readLongRun),
    ...lineOf('quality', 'Quality run', qualitySource, readRuns('quality', units)),
    ...lineOf('sled', 'Sled load', 'From your division’s race load.', readSled(units)),
    ...[...stations].flatMap((part) =>
      lineOf(part, RACE_PART_LABELS[part], stationSource(part), readStation(part, trainee)),
    ),
  ];
}
