import { describe, expect, it } from 'vitest';
import {
  amrapsPlayed,
  correctableOf,
  correctionsOf,
  type FinishForm,
  finishProblems,
  hasProblem,
} from './finishForm';
import { outcomeOf } from './outcome';
import { shareFields } from './shareStatus';
import { blocksOf, BURPEES, KM_RUN, PLANK, play, SWINGS, TRAINEE } from './testing';

function finish(form: FinishForm, ...[blocks, ...presses]: Parameters<typeof play>) {
  const timer = play(blocks, ...presses);
  const amraps = amrapsPlayed(timer, blocks);
  const problems = finishProblems(form, amraps, 'metric');
  return { problems, ...outcomeOf(timer, blocks, TRAINEE, correctionsOf(form, amraps, problems)) };
}

const amrap = blocksOf({ format: 'amrap', timeCapSec: 600, items: [SWINGS, BURPEES] });
const threeRuns = blocksOf({ format: 'for_time', rounds: 3, items: [KM_RUN] });

it('credits intervals that the clock cut short with what their time allows', () => {
  const metresIn = (workSec) => {
    const items = [{ exerciseId: 'run', distanceM: 400 }];
    const blocks = blocksOf({ format: 'interval', rounds: 2, workSec, items });
    return finish({}, blocks, [2 * workSec, 'look']).splits[0];
  };
  expect(metresIn(30)).toMatchObject({
    distanceM: expect.closeTo(85, -1),
    distanceIsEstimate: true,
  });
  expect(metresIn(180)).toMatchObject({ distanceM: 400, distanceIsEstimate: undefined });
});

describe('a confirmed AMRAP score', () => {
  const easy = blocksOf({
    format: 'amrap',
    timeCapSec: 900,
    items: [
      { exerciseId: 'run', durationSec: 240, rpe: 4 },
      { ...SWINGS, rpe: 4 },
    ],
  });

  it('keeps the length of work that is set by time, and is no score for an easy block', () => {
    const { splits, scores } = finish({ scores: { 0: { rounds: 3, reps: 0 } } }, easy, [
      900,
      'look',
    ]);
    expect(splits.map(({ elapsedSec }) => elapsedSec)).toEqual([240, 60, 240, 60, 240, 60]);
    expect(scores).toEqual([]);
  });

  it('sets the volume when Lap was never pressed', () => {
    const { splits, scores } = finish({ scores: { 0: { rounds: 2, reps: 20 } } }, amrap, [
      600,
      'look',
    ]);
    expect(scores).toMatchObject([{ rounds: 2, reps: 20 }]);
    expect(splits.map(({ reps }) => reps)).toEqual([15, 10, 15, 10, 15, 5]);
    expect(splits.every(({ byClock }) => byClock)).toBe(true);
    expect(splits.reduce((sec, { elapsedSec }) => sec + elapsedSec, 0)).toBeCloseTo(600, 0);
    expect(splits[5].elapsedSec).toBeCloseTo(splits[1].elapsedSec / 2, 0);
  });

  it('keeps the times that were lapped', () => {
    const { splits } = finish(
      { scores: { 0: { rounds: 2 } } },
      amrap,
      [90, 'lap'],
      [200, 'lap'],
      [600, 'look'],
    );
    expect(splits.map(({ elapsedSec }) => elapsedSec)).toEqual([90, 110, 161.2, 238.8]);
  });

  it('shares the whole time when Lap was pressed once a round', () => {
    const laps = [200, 400, 590].map((sec): [number, 'lap'] => [sec, 'lap']);
    const { splits } = finish({ scores: { 0: { rounds: 3, reps: 0 } } }, amrap, ...laps, [
      600,
      'look',
    ]);
    expect(splits.map(({ elapsedSec }) => elapsedSec)).toEqual(Array(3).fill([80.6, 119.4]).flat());
  });

  it('refuses extra reps that make a whole round, and a number of rounds that no log could hold', () => {
    const { problems, splits } = finish({ scores: { 0: { rounds: 1e9, reps: 25 } } }, amrap, [
      600,
      'look',
    ]);
    expect(problems.scores[0]).toEqual({
      rounds: 'Rounds must be from 0 to 1499.',
      reps: 'A whole round is 25 reps, so enter fewer.',
    });
    expect(splits).toEqual([]);
  });
});

describe('a correction', () => {
  it('to the duration comes out of the forgotten Lap', () => {
    const log = finish({ activeSec: 930 }, threeRuns, [300, 'lap'], [610, 'lap'], [7200, 'lap']);
    expect(log).toMatchObject({
      activeSec: 930,
      endedAt: '2027-01-11T07:15:30.000Z',
      scores: [{ timeSec: 930 }],
    });
    expect(log.splits.map((split) => [split.elapsedSec, split.byClock])).toEqual([
      [300, undefined],
      [310, undefined],
      [320, true],
    ]);
  });

  it('to a load changes every set of that exercise at that load, and no other', () => {
    const items = [SWINGS, { ...SWINGS, loadKg: 20 }, { ...SWINGS, reps: 10 }];
    const blocks = blocksOf({ format: 'emom', rounds: 2, items });
    const { loads } = correctableOf(play(blocks, [360, 'look']), blocks, TRAINEE, {});
    expect(loads.map(({ loadKg }) => loadKg)).toEqual([16, 20]);
    const { splits } = finish({ loadsKg: { [loads[0].key]: 22.5 } }, blocks, [360, 'look']);
    expect(splits.map(({ loadKg }) => loadKg)).toEqual([22.5, 20, 22.5, 22.5, 20, 22.5]);
  });

  it('to the duration takes a forgotten Lap out of that block’s time, without adding the warm-up', () => {
    const blocks = blocksOf(
      { format: 'straight', items: [{ ...PLANK, durationSec: 570 }] },
      threeRuns[0],
    ).map((block, order) => ({ ...block, order }));
    const { scores } = finish(
      { activeSec: 1500 },
      blocks,
      [900, 'lap'],
      [1200, 'lap'],
      [3300, 'lap'],
    );
    expect(scores).toMatchObject([{ timeSec: 930 }]);
  });

  it('to the distance of timed runs replaces the estimate', () => {
    const blocks = blocksOf({
      format: 'interval',
      rounds: 2,
      workSec: 600,
      items: [{ exerciseId: 'run' }],
    });
    expect(finish({ timedRunM: 4200 }, blocks, [1200, 'look']).splits).toMatchObject(
      Array(2).fill({ distanceM: 2100, distanceIsEstimate: undefined }),
    );
  });

  it.each([
    { activeSec: NaN },
    { activeSec: 0 },
    { timedRunM: 100_001 },
    { loadsKg: { '0.0': 301 } },
  ])('of %j blocks saving', (form) => {
    expect(hasProblem(finishProblems(form, [], 'metric'))).toBe(true);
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
