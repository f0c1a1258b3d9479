import { describe, expect, it } from 'vitest';
import { kitOf } from '../../test/support/fitting';
import { ownedCount, withWeightStepped } from './ownedWeights';

describe('tapping a weight', () => {
  it.each([
    ['kettlebell', [1, 2, 0]],
    ['dumbbell', [2, 1, 0]],
    ['wall_ball', [1, 0, 1]],
  ])('steps a %s through %j', (equipment, counts) => {
    let kit = kitOf([equipment]);
    const seen = counts.map(() => {
      kit = withWeightStepped(kit, equipment, 6);
      return ownedCount(kit, equipment, 6);
    });
    expect(seen).toEqual(counts);
  });

  it('keeps the other weights, lightest first', () => {
    const kit = kitOf(['kettlebell', 'dumbbell'], { kettlebell: [8, 24], dumbbell: [5, 5] });
    expect(withWeightStepped(kit, 'kettlebell', 12).weightsKg).toEqual({
      kettlebell: [8, 12, 24],
      dumbbell: [5, 5],
    });
  });
});
