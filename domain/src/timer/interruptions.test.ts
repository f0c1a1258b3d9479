import fc from 'fast-check';
import { expect, it } from 'vitest';
import { workoutLogSchema } from '../model/log';
import { FORMATS } from '../model/vocabulary';
import { blocksOf, BURPEES, KM_RUN, liveOf, logOf, PLANK, START_MS, SWINGS } from './testing';
import { act, elapsedMs, startTimer, tick, type Timer } from './timer';

const optional = (min: number, max: number) =>
  fc.option(fc.integer({ min, max }), { nil: undefined });

const anyBlock = fc
  .record({
    format: fc.constantFrom(...FORMATS),
    rounds: optional(1, 5),
    timeCapSec: optional(60, 400),
    workSec: optional(5, 60),
    restSec: optional(0, 45),
    items: fc.array(
      fc.constantFrom(KM_RUN, SWINGS, BURPEES, PLANK, { exerciseId: 'run', durationSec: 45 }),
      { minLength: 1, maxLength: 3 },
    ),
  })
  .map((block) =>
    block.format === 'amrap' ? { ...block, timeCapSec: block.timeCapSec ?? 120 } : block,
  );

const anyPress = fc.record({
  // Whole seconds often land exactly on a change; the others fall between.
  afterMs: fc.oneof(
    fc.integer({ min: 0, max: 90 }).map((sec) => sec * 1000),
    fc.nat(90_000),
  ),
  action: fc.constantFrom(
    'lap',
    'lap',
    'lap',
    'set',
    'skip',
    'skip_block',
    'pause',
    'resume',
    'resume',
    'undo',
  ),
  before: fc.constantFrom('watching', 'locked', 'killed'),
});

const stored = (timer: Timer): Timer => JSON.parse(JSON.stringify(timer));

it('gives the log of the uninterrupted run, whatever the workout, presses, locks and restarts', () => {
  const anyWorkout = fc.array(anyBlock, { minLength: 1, maxLength: 4 });
  const anyPresses = fc.array(anyPress, { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(anyWorkout, anyPresses, (shapes, presses) => {
      const blocks = blocksOf(...shapes);
      let nowMs = START_MS;
      let watched = startTimer(nowMs);
      let interrupted = watched;
      let saved = stored(interrupted);
      for (const { afterMs, action, before } of [
        ...presses,
        { afterMs: 5000, action: 'end', before: 'killed' } as const,
      ]) {
        for (let ms = 0; ms < afterMs; ms += 3700) {
          const next = tick(watched, blocks, nowMs + ms);
          expect(elapsedMs(next)).toBeGreaterThanOrEqual(elapsedMs(watched));
          watched = next;
          if (before !== 'locked') interrupted = tick(interrupted, blocks, nowMs + ms);
        }
        nowMs += afterMs;
        watched = act(watched, blocks, action, nowMs);
        interrupted = act(before === 'killed' ? saved : interrupted, blocks, action, nowMs);
        saved = stored(interrupted);
      }

      const log = logOf(liveOf(blocks, saved));
      expect(log).toEqual(logOf(liveOf(blocks, watched)));
      const lapped = log.splits.filter((split) => !split.byClock);
      expect(lapped.filter(({ elapsedSec }) => elapsedSec < 1)).toEqual([]);
      const splitSec = lapped.reduce((sum, split) => sum + split.elapsedSec - 0.05, 0);
      expect(splitSec).toBeLessThanOrEqual(log.activeSec + 0.5);
      expect(workoutLogSchema.safeParse(log).error).toBeUndefined();
    }),
    { seed: 20270111, numRuns: 400 },
  );
});
