import { describe, expect, it } from 'vitest';
import { summariseLog } from '../log/logSummary';
import { workoutLogSchema } from '../model/log';
import { logAsPlanned } from '../workout/logAsPlanned';
import { correctedLog, formWithSplits } from './correctedLog';
import { doubtOf } from './doubts';
import { hasProblem, logProblems, validPart } from './logForm';
import { otherTrainingLog } from './otherTraining';
import { endQuestionOf, hasWork } from './recordedLog';
import { shareFields } from './shareStatus';
import { withSetAdded, withSplitEdited } from './splitEdits';
import { upgradedWorkout } from './storedWorkout';
import {
  blocksOf,
  BURPEES,
  KM_RUN,
  liveOf,
  logOf,
  PLANK,
  play,
  played,
  SWINGS,
  TRAINEE,
} from './testing';

const SETTING = { units: 'metric', today: '2027-01-11' } as const;
const ORIGIN = { userId: 'me', now: '2027-01-11T18:00:00.000Z' };
const amrap = blocksOf({ format: 'amrap', timeCapSec: 600, items: [SWINGS, BURPEES] });
const threeRuns = blocksOf({ format: 'for_time', rounds: 3, items: [KM_RUN] });
const lappedRuns = played(threeRuns, [300, 'lap'], [610, 'lap'], [930, 'lap']);
const runOf = (fields) =>
  blocksOf({ format: 'straight', items: [{ exerciseId: 'run', ...fields }] });
const trial = blocksOf(
  {
    format: 'straight',
    role: 'warmup',
    items: [{ exerciseId: 'run', durationSec: 570, paceSecPerKm: 380 }],
  },
  { format: 'for_time', items: [{ exerciseId: 'run', distanceM: 5000, rpe: 9 }] },
);

const times = ({ splits }) => splits.map(({ elapsedSec }) => elapsedSec);
const scored = (log, entry) => correctedLog(log, { scores: { 0: entry } });
const runTaught = (log) => summariseLog({ ...log, kind: 'benchmark' }).evidence?.run;
const withSplit = (log, index, entry, loadsAll = false) =>
  correctedLog(
    log,
    formWithSplits(log, {}, withSplitEdited(log.splits, log.splits[index], entry, loadsAll)),
  );

it('credits intervals that the clock cut short with what their time allows', () => {
  const firstOf = (workSec) => {
    const items = [{ exerciseId: 'run', distanceM: 400, paceSecPerKm: 300 }];
    return played(blocksOf({ format: 'interval', rounds: 2, workSec, items }), [
      2 * workSec,
      'look',
    ]).splits[0];
  };
  expect(firstOf(30)).toMatchObject({ distanceM: 100, distanceIsEstimate: true });
  expect(firstOf(180)).toMatchObject({ distanceM: 400, distanceIsEstimate: undefined });
});

describe('End without a last Lap', () => {
  const ended = (blocks, sec, endAnswer?) =>
    liveOf(blocks, play(blocks, [sec, 'end']), { endAnswer });
  const eightKm = runOf({ distanceM: 8000 });

  it('asks whether 8 km was finished, and logs it as running either way', () => {
    expect(endQuestionOf(ended(eightKm, 2700), TRAINEE)).toMatchObject({ hasMoreWork: false });
    expect(summariseLog(logOf(ended(eightKm, 2700, 'finished')))).toMatchObject({
      totalDistanceM: 8000,
      secByCategory: { run: 2700 },
    });
    const stopped = logOf(ended(eightKm, 900, 'stopped'));
    expect(summariseLog(stopped)).toMatchObject({ totalDistanceM: 0, secByCategory: { run: 900 } });
    expect(runTaught(correctedLog(stopped, { distanceM: 2600 }))).toMatchObject({
      distanceM: 2600,
      sec: 900,
    });
  });

  it('still gives a trial its time and score', () => {
    const log = logOf(ended(trial, 600 + 1500, 'finished'));
    expect([runTaught(log), log.scores[0]]).toMatchObject([
      { distanceM: 5000, sec: 1500 },
      { timeSec: 1500 },
    ]);
  });

  it('shares the time over a whole workout done without a Lap, and learns no speed', () => {
    const log = logOf(ended(threeRuns, 930, 'everything'));
    expect([times(log), log.totalDistanceM, log.scores[0].timeSec]).toEqual([
      [310, 310, 310],
      3000,
      930,
    ]);
    expect(summariseLog(log).evidence).toBeUndefined();
  });

  it('is no session straight after Start, or after the warm-up alone', () => {
    for (const live of [
      ended(threeRuns, 4),
      ended(amrap, 4),
      ended(runOf({ durationSec: 900 }), 4),
      ended(trial, 590),
    ])
      expect([hasWork(logOf(live), live), endQuestionOf(live, TRAINEE)]).toEqual([
        false,
        undefined,
      ]);
  });
});

describe('a score', () => {
  const unlapped = played(amrap, [600, 'look']);

  it('sets an AMRAP’s volume when Lap was never pressed', () => {
    const log = scored(unlapped, { rounds: 2, reps: 20 });
    expect(log.scores).toMatchObject([{ rounds: 2, reps: 20 }]);
    expect(log.splits).toMatchObject(
      [15, 10, 15, 10, 15, 5].map((reps) => ({ reps, byClock: true })),
    );
    expect(times(log).reduce((a, b) => a + b)).toBeCloseTo(600, 0);
  });

  it('keeps the times that were lapped, unless Lap was pressed once a round', () => {
    const byItem = scored(played(amrap, [90, 'lap'], [200, 'lap'], [600, 'look']), { rounds: 2 });
    expect(times(byItem).slice(0, 2)).toEqual([90, 110]);
    const byRound = played(amrap, [200, 'lap'], [400, 'lap'], [590, 'lap'], [600, 'look']);
    const [swings, burpees] = times(scored(byRound, { rounds: 3, reps: 0 }));
    expect(swings + burpees).toBeCloseTo(200, 0);
  });

  it('keeps the length of work that is set by time, and is no result for an easy block', () => {
    const items = [
      { exerciseId: 'run', durationSec: 240, rpe: 4 },
      { ...SWINGS, rpe: 4 },
    ];
    const log = scored(
      played(blocksOf({ format: 'amrap', timeCapSec: 900, items }), [900, 'look']),
      { rounds: 3, reps: 0 },
    );
    expect([times(log), log.scores]).toEqual([[240, 60, 240, 60, 240, 60], []]);
  });

  it('counts the reps done before a cap', () => {
    const capped = blocksOf({
      format: 'for_time',
      rounds: 3,
      timeCapSec: 120,
      items: [SWINGS, BURPEES],
    });
    const log = scored(played(capped, [30, 'lap'], [70, 'lap'], [500, 'look']), { reps: 12 });
    expect(log).toMatchObject({
      activeSec: 120,
      scores: [{ rounds: 1, reps: 12 }],
      splits: [{ reps: 15 }, { reps: 10 }, { reps: 12, elapsedSec: 50 }],
    });
  });

  it('is the minutes completed in an EMOM', () => {
    const log = played(blocksOf({ format: 'emom', rounds: 6, items: [SWINGS, PLANK] }), [
      720,
      'look',
    ]);
    expect([log.scores[0].minutes, scored(log, { minutes: 9 }).scores[0].minutes]).toEqual([12, 9]);
  });

  it('can be corrected in a log of the first release, which holds no blocks', () => {
    const stored = { ...scored(unlapped, { rounds: 2, reps: 0 }), scoredBlocks: undefined };
    expect(scored(stored, { rounds: 4 })).toMatchObject({
      scores: [{ rounds: 4 }],
      splits: { length: 8 },
    });
  });

  it('is refused with extra reps that make a whole round, or more rounds than a log holds', () => {
    const form = { scores: { 0: { rounds: 1e9, reps: 25 } } };
    const problems = logProblems(unlapped, form, SETTING);
    expect(problems.scores[0]).toMatchObject({
      rounds: 'Rounds must be from 0 to 1499.',
      reps: 'A whole round is 25 reps, so enter fewer.',
    });
    expect(correctedLog(unlapped, validPart(form, problems)).splits).toEqual([]);
  });
});

describe('a correction', () => {
  it('to the duration leaves lapped times alone, is questioned, and can be typed back', () => {
    const short = correctedLog(lappedRuns, { activeSec: 640 });
    expect(times(short)).toEqual([300, 310, 320]);
    expect(doubtOf(short, 'metric').message).toMatch(
      /add up to 15:30, more than the duration of 10:40/,
    );
    expect(correctedLog(short, { activeSec: 930 })).toEqual(correctedLog(lappedRuns, {}));
  });

  it('of a 30-minute run to 60 makes it an hour of running', () => {
    const log = played(runOf({ durationSec: 1800, paceSecPerKm: 360 }), [1800, 'look']);
    expect(summariseLog(correctedLog(log, { activeSec: 3600 }))).toMatchObject({
      runSec: 3600,
      totalDistanceM: 10_000,
    });
  });

  it('of a trial’s forgotten Lap gives its time, by the split or the score, and the duration leaves it', () => {
    const log = played(trial, [600 + 2400, 'lap']);
    for (const right of [
      withSplit(log, 1, { elapsedSec: 1500 }),
      correctedLog(log, { scores: { 1: { timeSec: 1500 } } }),
    ])
      expect([right.activeSec, right.scores[0].timeSec, runTaught(right).sec]).toEqual([
        2100, 1500, 1500,
      ]);
    expect(correctedLog(log, { activeSec: 3600 })).toMatchObject({
      splits: log.splits,
      scores: log.scores,
    });
  });

  it('to a load changes that set, or every set of the exercise; and a set can be added', () => {
    const log = played(blocksOf({ format: 'emom', rounds: 2, items: [SWINGS, BURPEES] }), [
      240,
      'look',
    ]);
    const loads = ({ splits }) => splits.map(({ loadKg }) => loadKg);
    expect(loads(withSplit(log, 0, { loadKg: 20 }))).toEqual([20, undefined, 16, undefined]);
    expect(loads(withSplit(log, 0, { loadKg: 20 }, true))).toEqual([20, undefined, 20, undefined]);
    expect(withSetAdded(log.splits, 0).at(-1)).toMatchObject({ exerciseId: 'kb_swing', round: 3 });
  });

  it('to the distance goes to the runs that were set by time', () => {
    const blocks = blocksOf({
      format: 'interval',
      rounds: 2,
      workSec: 600,
      items: [{ exerciseId: 'run' }],
    });
    const log = correctedLog(played(blocks, [1200, 'look']), { distanceM: 4200 });
    expect(log.splits.map(({ distanceM }) => distanceM)).toEqual([2100, 2100]);
  });

  it('to the day moves its instants with it', () => {
    expect(correctedLog(lappedRuns, { day: '2027-01-09' })).toMatchObject({
      localDate: '2027-01-09',
      startedAt: '2027-01-09T07:00:00.000Z',
      endedAt: '2027-01-09T07:15:30.000Z',
    });
  });

  it.each([{ activeSec: NaN }, { activeSec: 0 }, { distanceM: 300_001 }, { day: '2027-01-12' }])(
    'of %j blocks saving',
    (form) => {
      expect(hasProblem(logProblems(lappedRuns, form, SETTING))).toBe(true);
    },
  );

  it('left on Finish by the first release is kept', () => {
    const blocks = blocksOf({
      format: 'emom',
      rounds: 1,
      items: [SWINGS, { exerciseId: 'run', durationSec: 60 }],
    });
    const form = { notes: 'Hot', loadsKg: { '0.kb_swing.16': 20 }, timedRunM: 250 };
    const live = upgradedWorkout(liveOf(blocks, play(blocks, [120, 'look']), { form }), TRAINEE);
    expect(correctedLog(logOf(live), live.form)).toMatchObject({
      notes: 'Hot',
      splits: [{ loadKg: 20 }, { distanceM: 250 }],
    });
  });
});

describe('logging afterwards', () => {
  const tick = logAsPlanned(
    { title: '5 km trial', blocks: trial, estDurationMin: 38 },
    { id: 'log', workoutId: 'w', day: '2027-01-09', trainee: TRAINEE, origin: ORIGIN },
  );
  const outing = otherTrainingLog({ id: 'log', day: '2027-01-11' }, ORIGIN);

  it('stays an estimate until a figure is entered, and then a benchmark has its time', () => {
    expect(correctedLog(tick, { rpe: 7, day: '2027-01-08' })).toMatchObject({
      asPlanned: true,
      scores: [],
    });
    const cleared = { 1: { finished: true, timeSec: undefined } };
    expect(correctedLog(tick, { scores: cleared }).asPlanned).toBe(true);
    const real = workoutLogSchema.parse(correctedLog(tick, { scores: { 1: { timeSec: 1450 } } }));
    expect([real.asPlanned, runTaught(real)]).toEqual([
      undefined,
      { distanceM: 5000, sec: 1450, allOut: true },
    ]);
  });

  it('needs a duration for other training, and names a class by what it worked', () => {
    expect(hasProblem(logProblems(outing, {}, SETTING))).toBe(true);
    expect(
      correctedLog(outing, { activity: 'class', classFocus: 'legs', activeSec: 2700, rpe: 8 }),
    ).toMatchObject({ title: 'Class', legDay: true, hard: true });
  });

  it('questions 12 km in 58 s, offering 58 minutes, and lets 12 km in 58 minutes pass', () => {
    const run = (activeSec) =>
      doubtOf(correctedLog(outing, { distanceM: 12_000, activeSec }), 'metric');
    expect(run(58)).toEqual({ message: '12 km in 0:58 is faster than anyone.', likelySec: 3480 });
    expect(run(3480)).toBeUndefined();
  });

  it('questions a squat of 290 kg where 60 was planned', () => {
    const squats = blocksOf({
      format: 'straight',
      items: [{ exerciseId: 'back_squat', reps: 5, loadKg: 60 }],
    });
    expect(
      doubtOf(withSplit(played(squats, [30, 'set']), 0, { loadKg: 290 }), 'metric').message,
    ).toMatch(/290 kg is far above the 60 kg/);
  });
});

it.each([
  ['none', 'none', 'none'],
  ['done', 'none', 'done'],
  ['done', 'pending', 'pending'],
  ['failed', 'pending', 'failed'],
  ['done', 'failed', 'failed'],
] as const)('a log shared as %s and %s is %s', (health, activity, status) => {
  expect(shareFields({ health, activity }).shareStatus).toBe(status);
});
