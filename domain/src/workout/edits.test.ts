import { describe, expect, it } from 'vitest';
import { traineeOf } from '../../test/support/fitting';
import { EXERCISES, exerciseOf } from '../catalog/exercises';
import { FORMATS } from '../model/vocabulary';
import { TRAINEE } from '../timer/testing';
import {
  dropIndex,
  editedBody,
  moved,
  newBlock,
  newItem,
  revisedItem,
  withExercise,
  withFormat,
} from './edits';
import { overrunsClock } from './estimate';
import { validateItem } from './validate';

const saved = (block) => editedBody({}, { title: '', blocks: [block] }, traineeOf()).blocks[0];

describe('editing a block', () => {
  it('gives back a format’s own settings after a try of another', () => {
    const interval = {
      order: 0,
      role: 'main',
      format: 'interval',
      rounds: 8,
      workSec: 40,
      restSec: 20,
      items: [],
    };
    expect(saved(withFormat(withFormat(interval, 'amrap'), 'interval'))).toEqual(interval);
  });

  it('saves an interval’s items with the time that is played', () => {
    const block = {
      format: 'interval',
      workSec: 40,
      items: [{ exerciseId: 'plank', durationSec: 20 }],
    };
    expect(saved(block).items).toEqual([{ exerciseId: 'plank', durationSec: 40 }]);
  });

  it('keeps the reps and load when the exercise changes, as far as they still apply', () => {
    const swings = { exerciseId: 'kb_swing', reps: 17, loadKg: 20 };
    const changed = (id) => withExercise(swings, exerciseOf(id), newBlock(0), traineeOf());
    expect(['kb_goblet_squat', 'burpee', 'run'].map(changed)).toEqual([
      { exerciseId: 'kb_goblet_squat', reps: 17, loadKg: 20 },
      { exerciseId: 'burpee', reps: 17 },
      { exerciseId: 'run', distanceM: 400 },
    ]);
  });

  it('keeps the settings that a new format shares, and drops the rest', () => {
    const interval = {
      ...withFormat(newBlock(0), 'interval'),
      rounds: 8,
      workSec: 40,
      title: 'Sprints',
    };
    expect(saved(withFormat(interval, 'emom'))).toEqual({
      order: 0,
      role: 'main',
      format: 'emom',
      rounds: 8,
      workSec: 40,
      items: [],
    });
    expect(saved(withFormat(interval, 'amrap'))).toEqual({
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
