import { describe, expect, it } from 'vitest';
import {
  amrapsPlayed,
  correctionsOf,
  type FinishForm,
  finishProblems,
  hasProblem,
} from './finishForm';
import { outcomeOf } from './outcome';
import { shareFields } from './shareStatus';
import { blocksOf, BURPEES, KM_RUN, play, SWINGS, TRAINEE } from './testing';

function finish(form: FinishForm, ...[blocks, ...presses]: Parameters<typeof play>) {
  const timer = play(blocks, ...presses);
  const amraps = amrapsPlayed(timer, blocks);
  const problems = finishProblems(form, amraps, 'metric');
  return { problems, ...outcomeOf(timer, blocks, TRAINEE, correctionsOf(form, amraps, problems)) };
}

const amrap = blocksOf({ format: 'amrap', timeCapSec: 600, items: [SWINGS, BURPEES] });
const threeRuns = blocksOf({ format: 'for_time', rounds: 3, items: [KM_RUN] });

describe('a confirmed AMRAP score', () => {
  it('sets the volume when Lap was never pressed', () => {
    const { splits, scores } = finish({ scores: { 0: { rounds: 2, reps: 20 } } }, amrap, [
      600,
      'look',
    ]);
    expect(scores).toMatchObject([{ rounds: 2, reps: 20 }]);
    expect(splits.map(({ reps }) => reps)).toEqual([15, 10, 15, 10, 15, 5]);
    expect(splits.every(({ elapsedSec, byClock }) => elapsedSec === 100 && byClock)).toBe(true);
  });

  it('keeps the times that were lapped', () => {
    const { splits } = finish(
      { scores: { 0: { rounds: 2 } } },
      amrap,
      [90, 'lap'],
      [200, 'lap'],
      [600, 'look'],
    );
    expect(splits.map(({ elapsedSec }) => elapsedSec)).toEqual([90, 110, 200, 200]);
  });

  it('shares the whole time when Lap was pressed once a round', () => {
    const laps = [200, 400, 590].map((sec): [number, 'lap'] => [sec, 'lap']);
    const { splits } = finish({ scores: { 0: { rounds: 3, reps: 0 } } }, amrap, ...laps, [
      600,
      'look',
    ]);
    expect(splits.map(({ elapsedSec }) => elapsedSec)).toEqual(Array(6).fill(100));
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

  it('to a load changes every set of that item, and no other', () => {
    const blocks = blocksOf({ format: 'emom', rounds: 2, items: [SWINGS, SWINGS] });
    expect(
      finish({ loadsKg: { '0.1': 22.5 } }, blocks, [240, 'look']).splits.map(
        ({ loadKg }) => loadKg,
      ),
    ).toEqual([16, 22.5, 16, 22.5]);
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
