import { describe, expect, it } from 'vitest';
import { EXERCISES, exerciseOf } from '../catalog/exercises';
import { searchExercises } from '../catalog/searchExercises';
import { FORMATS } from '../model/vocabulary';
import { TRAINEE } from '../timer/testing';
import { dropIndex, moved, newBlock, newItem, revisedItem, withFormat } from './edits';
import { overrunsClock } from './estimate';
import { validateItem } from './validate';

describe('editing a block', () => {
  it('keeps the settings that a new format shares, and drops the rest', () => {
    const interval = {
      ...withFormat(newBlock(0), 'interval'),
      rounds: 8,
      workSec: 40,
      title: 'Sprints',
    };
    expect(withFormat(interval, 'emom')).toEqual({
      order: 0,
      role: 'main',
      format: 'emom',
      rounds: 8,
      workSec: 40,
      items: [],
    });
    expect(withFormat(interval, 'amrap')).toEqual({
      order: 0,
      role: 'main',
      format: 'amrap',
      timeCapSec: 600,
      items: [],
    });
  });

  it('moves a row either way', () => {
    expect(moved([...'abcd'], 0, 2).join('')).toBe('bcad');
    expect(moved([...'abcd'], 3, 1).join('')).toBe('adbc');
  });

  it.each([
    [0, 1],
    [140, 1],
    [160, 2],
    [9999, 2],
    [-60, 0],
    [-9999, 0],
  ])('dragged %i px between rows of 100 and 300, lands at %i', (offset, index) => {
    expect(dropIndex([100, 80, 300], 1, offset)).toBe(index);
  });
});

describe('editing an item', () => {
  it('starts every exercise valid, in every format', () => {
    const blocks = FORMATS.map((format) => withFormat(newBlock(0), format));
    const problems = blocks.flatMap((block) =>
      EXERCISES.flatMap((exercise) =>
        validateItem(newItem(exercise, block, TRAINEE), block, 'metric'),
      ),
    );
    expect(problems).toEqual([]);
  });

  it('starts with a bell that the athlete owns', () => {
    const kits = [
      {
        id: 'home',
        name: 'Home',
        equipment: ['kettlebell' as const],
        weightsKg: { kettlebell: [8, 14] },
      },
    ];
    expect(newItem(exerciseOf('kb_swing'), newBlock(0), { ...TRAINEE, kits }).loadKg).toBe(14);
  });

  it('stops calling a load race load once it has changed', () => {
    const sled = {
      exerciseId: 'sled_push',
      distanceM: 50,
      loadKg: 102,
      raceLoadShare: 1,
      targetSec: 170,
    };
    expect(revisedItem(sled, { ...sled, loadKg: 80 })).toEqual({
      exerciseId: 'sled_push',
      distanceM: 50,
      loadKg: 80,
    });
    expect(revisedItem(sled, { ...sled, distanceM: 25 })).toMatchObject({
      raceLoadShare: 1,
      targetSec: undefined,
    });
  });

  it('sees that 1 km does not fit in an EMOM minute', () => {
    const emom = withFormat(newBlock(0), 'emom');
    expect(overrunsClock({ exerciseId: 'run', distanceM: 1000 }, emom, TRAINEE)).toBe(true);
    expect(overrunsClock({ exerciseId: 'run', distanceM: 100 }, emom, TRAINEE)).toBe(false);
  });
});

describe('searching exercises', () => {
  it.each([
    ['pushups', 'push_up'],
    [' Wall Balls ', 'wall_ball'],
    ['kb swing', 'kb_swing'],
    ['farmer’s', 'farmers_carry'],
    ['ski erg', 'ski'],
  ])('finds %j', (query, id) => {
    expect(
      searchExercises(query)
        .slice(0, 6)
        .map((exercise) => exercise.id),
    ).toContain(id);
  });

  it('reads signs as text', () => {
    expect(searchExercises('.*')).toEqual([]);
  });
});
