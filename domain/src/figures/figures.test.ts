import { describe, expect, it } from 'vitest';
import { figureFaults } from '../../test/support/figureFaults';
import { EXERCISES } from '../catalog/exercises';
import { drawMotion, drawStartAndEnd, drawStill } from './drawing';
import { FIGURES } from './figures';
import { cycle } from './movement';
import { aim, foot, pose } from './pose';
import { skeletonOf } from './skeleton';

const idsWhere = (test) => [...FIGURES].filter(([, movement]) => test(movement)).map(([id]) => id);

describe('the figures', () => {
  it('has one for every exercise, and no other', () => {
    expect([...FIGURES.keys()].sort()).toEqual(EXERCISES.map(({ id }) => id).sort());
  });

  it('keeps limbs their length, planted feet in place and everything above the floor, in every frame', () => {
    expect(
      [...FIGURES].flatMap(([id, movement]) =>
        figureFaults(movement).map((fault) => `${id}: ${fault}`),
      ),
    ).toEqual([]);
  }, 60_000);

  it('would notice a dragged foot and a knee in the floor', () => {
    const standing = pose([0, 48], 0, aim(0), foot(0));
    const dragged = cycle(1, pose([0, 47], 0, aim(0), aim(-10)), pose([0, 47], 0, aim(0), aim(10)));
    const sunk = cycle(1, standing, pose([0, 10], 0, aim(90), foot(-25)));
    expect(figureFaults(dragged).join()).toMatch(/slides/);
    expect(figureFaults(sunk).join()).toMatch(/under the floor/);
  });

  it('draws kit whenever the exercise needs some', () => {
    const kitted = EXERCISES.filter(({ equipment }) => equipment && equipment !== 'running_space');
    const bare = kitted.filter(
      ({ id }) => !drawStill(FIGURES.get(id)).layers.some(({ paint }) => paint === 'kit'),
    );
    expect(bare.map(({ id }) => id)).toEqual([]);
  });

  it('shows an end that differs from the start', () => {
    expect(
      idsWhere((movement) =>
        drawStartAndEnd(movement).layers.every(({ paths }) => paths[0] === paths[1]),
      ),
    ).toEqual([]);
  });

  it('bends a knee forwards to reach a foot', () => {
    // Two 24-unit bones over a 24-unit gap make an equilateral triangle.
    const [x, y] = skeletonOf(pose([0, 24], 0, aim(0), foot(0)), 'side').legs[0].joint;
    expect(x).toBeCloseTo(20.8, 0);
    expect(y).toBeCloseTo(12, 0);
  });

  it('takes as long as its beats', () => {
    expect(drawMotion(FIGURES.get('air_squat'), 60).layers[0].paths).toHaveLength(120);
  });
});
