import { expect, it } from 'vitest';
import { toKg } from '../athlete/units';
import { secBehind } from './againstTarget';
import { barLoading, liftSetsOf, steppedKg, weightsAtHandKg, withSetChanged } from './liftSets';
import { momentOf } from './moment';
import { isRest, liftToLog } from './steps';
import { blocksOf, KM_RUN, liveOf, logOf, play, played, TRAINEE } from './testing';

const SQUAT = { exerciseId: 'back_squat', reps: 8, loadKg: 60, anchor: true };
const squats = blocksOf({ format: 'straight', rounds: 4, restSec: 120, items: [SQUAT] });
const stepOf = ({ timer, blocks }) => momentOf(timer, blocks).position.step;

function changed(live, round, figures) {
  const lift = liftToLog(live.blocks, stepOf(live));
  return { ...live, sets: withSetChanged(live, lift, round, figures) };
}

it('logs four sets as planned in four taps, whether the rest has run out or not', () => {
  const log = played(squats, [40, 'set'], [200, 'set'], [260, 'set'], [261, 'set']);
  expect(log.activeSec).toBe(261);
  expect(log.splits).toMatchObject(
    Array(4).fill({ reps: 8, loadKg: 60, plannedReps: 8, plannedLoadKg: 60, anchor: true }),
  );
  expect(log.splits.every(({ elapsedSec }) => elapsedSec >= 10)).toBe(true);
});

it('starts the rest with a set, also when the clock was paused', () => {
  const timer = play(squats, [10, 'pause'], [50, 'set'], [80, 'look']);
  const { position, clocks } = momentOf(timer, squats);
  expect([position.status, isRest(position.step), clocks.stepSec]).toEqual(['running', true, 90]);
});

it('carries a new load to the sets to come, and missed reps to none', () => {
  let live = liveOf(squats, play(squats, [40, 'set']));
  live = changed(changed(live, 2, { loadKg: 65 }), 2, { reps: 6, repsLeft: 0 });
  live = changed(live, 1, { loadKg: 57.5 });
  expect(liftSetsOf(live, liftToLog(squats, stepOf(live))).map(({ state }) => state)).toEqual([
    'done',
    'now',
    'later',
    'later',
  ]);
  const timer = play(squats, [40, 'set'], [200, 'set'], [360, 'set'], [361, 'end']);
  expect(logOf({ ...live, timer }).splits).toMatchObject([
    { loadKg: 57.5, reps: 8 },
    { loadKg: 65, reps: 6, repsLeft: 0, plannedReps: 8, plannedLoadKg: 60 },
    { loadKg: 65, reps: 8 },
  ]);
});

it('steps through the bells that are owned, and stops at the heaviest', () => {
  const home = {
    id: 'home',
    name: 'Home',
    equipment: ['kettlebell'],
    weightsKg: { kettlebell: [24, 12, 16, 16] },
  };
  const item = { exerciseId: 'kb_swing', reps: 12, loadKg: 16 };
  const weightsKg = weightsAtHandKg(item, { ...TRAINEE, kits: [home] }, '2027-01-11');
  expect([
    steppedKg(weightsKg, 16, 1),
    steppedKg(weightsKg, 16, -1),
    steppedKg(weightsKg, 24, 1),
  ]).toEqual([24, 12, undefined]);
});

it('gives a lift with no planned load a weight to start from, and a push-up none', () => {
  const weightsKg = weightsAtHandKg({ exerciseId: 'back_squat', reps: 5 }, TRAINEE, '2027-01-11');
  expect(steppedKg(weightsKg, undefined, 1, 41)).toBe(40);
  expect(weightsAtHandKg({ exerciseId: 'push_up', reps: 5 }, TRAINEE, '2027-01-11')).toEqual([]);
});

it('loads a bar in kilograms or pounds, and says nothing of a load that no plates make', () => {
  expect(barLoading(67.5, 'metric')).toEqual({ bar: 20, plates: [20, 2.5, 1.25] });
  expect(barLoading(toKg(185, 'lb'), 'imperial')).toEqual({ bar: 45, plates: [45, 25] });
  expect([barLoading(61, 'metric'), barLoading(10, 'metric')]).toEqual([undefined, undefined]);
});

it('adds up the gap to a simulation’s targets at each Lap, leaving skipped work out', () => {
  const items = [
    { ...KM_RUN, targetSec: 300 },
    { exerciseId: 'ski_erg', distanceM: 1000, targetSec: 280 },
  ];
  const blocks = blocksOf({ format: 'for_time', rounds: 2, items });
  const gapAfter = (...presses) => secBehind(played(blocks, ...presses).splits);
  expect(gapAfter([200, 'end'])).toBeUndefined();
  expect(gapAfter([290, 'lap'])).toBe(-10);
  expect(gapAfter([290, 'lap'], [640, 'lap'], [650, 'skip'])).toBe(60);
});
