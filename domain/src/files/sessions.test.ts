import FitParser from 'fit-file-parser';
import { describe, expect, it } from 'vitest';
import { fitted, once, traineeOf } from '../../test/support/fitting';
import { lapsOf } from '../../test/support/watchFiles';
import { summariseLog } from '../log/logSummary';
import { fitWorkoutFile } from './fitWorkoutFile';
import { logOfOffer, newOutings, offersOf } from './offers';
import { totalOf } from './outing';

const now = '2027-01-11T20:00:00.000Z';
const run = (fields) => ({ exerciseId: 'run', ...fields });
const workoutOf = (...blocks) => ({
  ...{ id: 'workout', title: 'Session', estDurationMin: 40 },
  blocks: blocks.map((block, order) => ({ order, role: 'main', ...block })),
});

const WARM_UP = {
  ...once(run({ durationSec: 600, paceZone: 'easy', paceRangeSecPerKm: [350, 400] })),
  role: 'warmup',
};
const REPEATS = workoutOf(WARM_UP, {
  ...{ format: 'interval', rounds: 6, restSec: 90 },
  items: [run({ durationSec: 240, paceZone: 'threshold', paceSecPerKm: 294 })],
});
const STATIONS = workoutOf({
  ...{ format: 'for_time', rounds: 2 },
  items: [
    run({ distanceM: 1000, paceZone: 'race', paceSecPerKm: 320 }),
    { exerciseId: 'sled_push', distanceM: 25, loadKg: 102 },
  ],
});
const TRIAL = workoutOf(
  WARM_UP,
  once(run({ distanceM: 5000, rpe: 10, paceSecPerKm: 300, effortLeads: true })),
);

describe('a FIT workout, read back', () => {
  async function stepsOf(workout) {
    const bytes = fitWorkoutFile(workout, { units: 'metric', now });
    const file = await new FitParser({ force: false, strict: true }).parseAsync(bytes.buffer);
    expect(file.file_ids[0].type).toBe('workout');
    expect(file.workout.num_valid_steps).toBe(file.messages.workout_step.length);
    return file.messages.workout_step;
  }
  const pacesOf = (step) =>
    [step.custom_target_value_high, step.custom_target_value_low].map((speed) =>
      Math.round(1e6 / speed),
    );

  it('has the steps, repeats and paces of 6 × 4 min at 4:54', async () => {
    const steps = await stepsOf(REPEATS);
    expect(steps).toMatchObject([
      { intensity: 'warmup', duration_type: 'time', duration_value: 600_000 },
      { intensity: 'active', duration_type: 'time', duration_value: 240_000, target_type: 'speed' },
      { intensity: 'rest', duration_type: 'time', duration_value: 90_000, target_type: 'open' },
      { duration_type: 'repeat_until_steps_cmplt', duration_value: 1, target_value: 6 },
    ]);
    expect(steps.slice(0, 2).map(pacesOf)).toEqual([
      [350, 400],
      [288, 300],
    ]);
  });

  it('names a station, and ends it on the lap button', async () => {
    expect((await stepsOf(STATIONS)).slice(0, 2)).toMatchObject([
      { duration_type: 'distance', duration_value: 100_000 },
      { wkt_step_name: 'Sled push', duration_type: 'open', notes: 'Sled push 25 m · 102 kg' },
    ]);
  });

  it('gives a fitted easy run its range, and takes a long title', async () => {
    const easy = fitted([once(run({ durationSec: 1800, paceZone: 'easy' }))], {
      trainee: { fiveKmSec: 1500 },
    });
    const step = (await stepsOf({ ...easy, title: '🏃'.repeat(100) })).find(
      ({ intensity }) => intensity === 'active',
    );
    const [fastest, slowest] = pacesOf(step);
    expect(fastest).toBeGreaterThan(330);
    expect(slowest - fastest).toBeGreaterThan(20);
  });

  it('is refused for a workout without a run', () => {
    const workout = workoutOf(WARM_UP, once({ exerciseId: 'wall_ball', reps: 50 }));
    expect(() => fitWorkoutFile(workout, { units: 'metric', now })).toThrow(/no run/);
  });
});

describe('laps and that day’s session', () => {
  const outingOf = (laps, fields = {}) => {
    const { sec: activeSec, distanceM } = totalOf(laps);
    const startMs = Date.parse('2027-01-11T09:00:00Z');
    return { startMs, offsetMs: 3_600_000, sport: 'run', activeSec, distanceM, laps, ...fields };
  };

  function imported(workout, outings, { kind = 'run_intervals', log } = {}) {
    const plan = {
      sessions: [{ id: 'session', workoutId: 'workout', scheduledDate: '2027-01-11', kind }],
      workouts: { workout },
      logs: new Map(log && [['session', log]]),
      inputs: { trainee: traineeOf({ fiveKmSec: 1500 }) },
    };
    return offersOf(newOutings(outings, []).fresh, { choices: {}, logs: [], plan, now }).map(
      (offer) => logOfOffer(offer, offer.day, { userId: '', now }),
    );
  }
  const mainOf = ({ splits }) => splits.filter(({ role }) => !role);

  const rep = { sec: 240, distanceM: 850 };
  const jog = { sec: 90, distanceM: 180 };

  it.each([
    ['with its rests', Array(6).fill([rep, jog]).flat()],
    ['with the watch paused for the rests', Array(6).fill(rep)],
  ])('intervals %s become its splits, and teach their pace', (_, laps) => {
    const [log] = imported(REPEATS, [outingOf([...lapsOf(2, 370), ...laps, ...lapsOf(1, 400)])]);
    expect(log).toMatchObject({ sessionId: 'session', workoutId: 'workout', hard: true });
    expect(mainOf(log).map(({ round, distanceM }) => [round, distanceM])).toEqual(
      [1, 2, 3, 4, 5, 6].map((round) => [round, 850]),
    );
    const { zone, secPerKm } = summariseLog(log).evidence.laps;
    expect([zone, Math.round(secPerKm)]).toEqual(['threshold', 282]);
  });

  it('an easy stretch before the repeats need not be as long as planned', () => {
    const easy = once(run({ durationSec: 1500, paceZone: 'easy' }));
    const laps = [...lapsOf(3, 390), ...Array(6).fill([rep, jog]).flat()];
    const [log] = imported(workoutOf(easy, { ...REPEATS.blocks[1], order: 1 }), [outingOf(laps)]);
    expect(mainOf(log).map(({ distanceM }) => distanceM)).toEqual([3000, ...Array(6).fill(850)]);
  });

  it('an easy run that the watch cut into kilometres is no set of 1 km repeats', () => {
    const items = [run({ distanceM: 1000, paceZone: 'interval', paceSecPerKm: 290 })];
    const workout = workoutOf({ format: 'interval', rounds: 5, restSec: 120, items });
    const [log] = imported(workout, [outingOf(lapsOf(8, 380))]);
    expect([log.sessionId, log.splits.length]).toEqual(['session', 8]);
    expect(summariseLog(log).evidence.laps.zone).toBeUndefined();
  });

  it('stations take their laps, and their time is not counted as running', () => {
    const round = [...lapsOf(1, 315), { sec: 95, distanceM: 12 }];
    const [log] = imported(STATIONS, [outingOf([...round, ...round])]);
    expect(log.splits[1]).toMatchObject({ exerciseId: 'sled_push', elapsedSec: 95, distanceM: 25 });
    expect(summariseLog(log)).toMatchObject({ runM: 2000, runSec: 630 });
  });

  it('a trial is found between its warm-up and cool-down, and without laps is no trial', () => {
    const laps = [...lapsOf(2, 390), ...lapsOf(5, 310), ...lapsOf(1, 400)];
    const evidenceOf = (outing) =>
      summariseLog(imported(TRIAL, [outing], { kind: 'benchmark' })[0]).evidence.run;
    expect(evidenceOf(outingOf(laps))).toEqual({ distanceM: 5000, sec: 1550, allOut: true });
    expect(evidenceOf(outingOf(laps, { laps: [] })).allOut).toBeUndefined();
  });

  it('goes to one outing that suits it, and takes the place of a tick but not of a log', () => {
    const later = (hours) => ({ startMs: Date.parse('2027-01-11T09:00:00Z') + hours * 3_600_000 });
    const outings = [
      outingOf(lapsOf(30, 150), { sport: 'ride' }),
      outingOf(lapsOf(4, 360), later(3)),
      outingOf(lapsOf(7, 360), later(6)),
    ];
    const closers = (log) => imported(REPEATS, outings, { log }).map((each) => !!each.sessionId);
    expect(closers({ asPlanned: true })).toEqual([false, false, true]);
    expect(closers({})).toEqual([false, false, false]);
  });
});
