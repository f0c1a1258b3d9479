import { describe, expect, it } from 'vitest';
import { generateWorkout } from './generate';
import { swapOptions, withSwap } from './swap';
import { blockSec } from '../workout/estimate';
import { GYM } from '../../test/support/generatorSamples';
import { faultsOf, itemsOf } from '../../test/support/generatorFaults';
import {
  kitOf,
  randomKits,
  requestOf,
  settingsFor,
  SUBSET_KITS,
} from '../../test/support/generatorSettings';

const placesIn = ({ blocks }) =>
  blocks.flatMap(({ role, items }, blockIndex) =>
    role === 'main' ? items.map((_, itemIndex) => ({ blockIndex, itemIndex })) : [],
  );

const handMade = (block) => ({
  title: 'Mine',
  focus: 'strength',
  level: 'intermediate',
  estDurationMin: 10,
  blocks: [
    {
      order: 0,
      role: 'warmup',
      format: 'straight',
      rounds: 1,
      items: [{ exerciseId: block.items[0].exerciseId, durationSec: 120 }],
    },
    { order: 1, role: 'main', ...block },
  ],
});
const FIRST = { blockIndex: 1, itemIndex: 0 };

describe('swapping one exercise', () => {
  it('keeps every promise, whichever option is taken, and nearly always has one', () => {
    const requests = settingsFor([...SUBSET_KITS, ...randomKits(32)]).filter(
      (_, index) => index % 331 === 0,
    );
    const optionCounts = requests.flatMap((request) => {
      const workout = generateWorkout(request);
      return placesIn(workout).map((place) => {
        const options = swapOptions(workout, place, request);
        for (const swap of options)
          expect(faultsOf(withSwap(workout, place, swap, request), request)).toEqual([]);
        return options.length;
      });
    });
    expect(optionCounts.filter((count) => count > 0).length / optionCounts.length).toBeGreaterThan(
      0.8,
    );
  });

  it('leaves a For Time room to be finished inside its cap', () => {
    const shares = Array.from({ length: 40 }, (_, seed) => {
      const request = { ...requestOf({ kit: GYM, durationMin: 45, focus: 'stamina' }), seed };
      const workout = generateWorkout(request);
      return placesIn(workout)
        .filter(({ blockIndex }) => workout.blocks[blockIndex].format === 'for_time')
        .flatMap((place) => swapOptions(workout, place, request))
        .map(({ block: { timeCapSec, ...work } }) => blockSec(work, request.trainee) / timeCapSec);
    }).flat();
    expect(shares.length).toBeGreaterThan(100);
    expect(Math.max(...shares)).toBeLessThan(0.84);
  });

  it('offers another leg lift first for a squat, and keeps the athlete’s title', () => {
    const request = requestOf({ kit: kitOf(['kettlebell']), focus: 'strength' });
    const workout = handMade({
      format: 'straight',
      rounds: 4,
      restSec: 90,
      items: [
        { exerciseId: 'kb_goblet_squat', reps: 10, loadKg: 14 },
        { exerciseId: 'push_up', reps: 10 },
      ],
    });
    const [swap] = swapOptions(workout, FIRST, request);
    expect(swap.item.exerciseId).toMatch(/^kb_.*squat$/);
    const swapped = withSwap(workout, FIRST, swap, request);
    expect(swapped.title).toBe('Mine');
    expect(itemsOf(swapped.blocks).map(({ exerciseId }) => exerciseId)).not.toContain(
      'kb_goblet_squat',
    );
  });

  it('swaps a long run only for a machine', () => {
    const workout = handMade({
      format: 'interval',
      rounds: 4,
      restSec: 60,
      items: [{ exerciseId: 'run', distanceM: 800, rpe: 8 }],
    });
    const idsWith = (equipment) =>
      swapOptions(workout, FIRST, requestOf({ kit: kitOf(equipment), durationMin: 60 })).map(
        ({ item }) => item.exerciseId,
      );
    expect(idsWith(['running_space', 'rower', 'kettlebell'])).toEqual(['row']);
    expect(idsWith(['running_space'])).toEqual([]);
  });
});
