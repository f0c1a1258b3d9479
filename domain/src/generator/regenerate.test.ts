import { describe, expect, it } from 'vitest';
import { kitOf, mainItems, mainOf, traineeOf } from '../../test/support/fitting';
import { brokenPromises } from '../../test/support/generatorSettings';
import { FULL_GYM } from '../athlete/kits';
import { exerciseOf } from '../catalog/exercises';
import { inOrder } from '../workout/bookends';
import { swapsAt, withSwap } from './draftChanges';
import { generateWorkout } from './generate';
import { regenerateAround } from './regenerate';

const REQUESTS = [FULL_GYM, kitOf(['dumbbell', 'treadmill']), kitOf()].flatMap((kit) =>
  ['stamina', 'strength'].flatMap((focus) =>
    [45, 60, 80].flatMap((durationMin) =>
      [1, 2].map((seed) => ({ trainee: traineeOf(), kit, focus, durationMin, seed })),
    ),
  ),
);
const DRAFTS = REQUESTS.map((request) => [generateWorkout(request), request]).filter(
  ([workout]) => mainOf(workout).length > 1,
);

describe('regenerating round a locked block', () => {
  it('keeps that block, the name and the time, and changes the rest', () => {
    expect(DRAFTS.length).toBeGreaterThan(25);
    for (const [workout, request] of DRAFTS) {
      const next = regenerateAround(
        { ...workout, title: 'Mine' },
        { lockedOrders: [1] },
        { ...request, seed: 9 },
      );
      expect([next.title, next.blocks[1]]).toEqual(['Mine', workout.blocks[1]]);
      expect(mainOf(next)[1].items).not.toEqual(mainOf(workout)[1].items);
      expect(brokenPromises(next, request)).toEqual([]);
    }
  });

  it('leaves alone a short block that the athlete added', () => {
    const short = {
      role: 'main',
      format: 'for_time',
      rounds: 1,
      items: [{ exerciseId: 'burpee', reps: 10 }],
    };
    for (const [workout, request] of DRAFTS) {
      const blocks = inOrder(workout.blocks.toSpliced(-1, 0, short));
      const next = regenerateAround(
        { ...workout, blocks },
        { lockedOrders: [1] },
        { ...request, seed: 9 },
      );
      expect(next.blocks.at(-2)).toEqual(blocks.at(-2));
      expect(next.blocks[2].items).not.toEqual(blocks[2].items);
    }
  });

  it('eases what is not locked, when today asks for it', () => {
    const [workout, request] = DRAFTS[0];
    const next = regenerateAround(
      workout,
      { lockedOrders: [1] },
      { ...request, ease: 'tired_legs' },
    );
    expect(Math.max(...mainOf(next)[1].items.map(({ rpe }) => rpe))).toBeLessThanOrEqual(6);
  });
});

describe('a swap', () => {
  it('is offered for every main exercise, and keeps the workout on kit and on time', () => {
    for (const [workout, request] of DRAFTS.filter((_, index) => index % 3 === 0))
      for (const itemIndex of workout.blocks[1].items.keys()) {
        const place = { blockIndex: 1, itemIndex };
        const swaps = swapsAt(workout, place, request);
        if (request.kit === FULL_GYM) expect(swaps.length).toBeGreaterThan(0);
        for (const swap of swaps)
          expect(brokenPromises(withSwap(workout, place, swap, request), request)).toEqual([]);
      }
  });

  it('renames a workout that was named for the exercise, and warms up for the new one', () => {
    const request = { trainee: traineeOf(), kit: FULL_GYM, focus: 'endurance', durationMin: 40 };
    const workout = [0, 1, 2, 3]
      .map((seed) => generateWorkout({ ...request, seed }))
      .find(({ title }) => title === 'Run into stations');
    const place = { blockIndex: 1, itemIndex: 0 };
    const row = swapsAt(workout, place, request).find(({ item }) => item.exerciseId === 'row');
    const next = withSwap(workout, place, row, request);
    expect([next.title, next.blocks[0].items[0].exerciseId]).toEqual(['Row into stations', 'row']);
    expect(
      mainItems(next).filter(({ exerciseId }) => exerciseOf(exerciseId).category === 'run'),
    ).toEqual([]);
  });
});
