import { describe, expect, it } from 'vitest';
import { toKg } from '../athlete/units';
import type { Block, Item, WorkoutBody } from '../model/workout';
import { validateWorkout } from './validate';

const SWINGS: Item = { exerciseId: 'kb_swing', reps: 15 };

function workout(...blocks: Partial<Block>[]): WorkoutBody {
  return {
    title: 'Test',
    focus: 'mixed',
    level: 'beginner',
    estDurationMin: 10,
    blocks: blocks.map((block, order) => ({
      order,
      role: 'main',
      format: 'for_time',
      items: [SWINGS],
      ...block,
    })),
  };
}

const fieldsAtFault = (...blocks: Partial<Block>[]) =>
  validateWorkout(workout(...blocks)).map((problem) => problem.field);

describe('validateWorkout', () => {
  it('needs a block, and an item in each', () => {
    expect(fieldsAtFault()).toEqual(['blocks']);
    expect(validateWorkout(workout({}, { items: [] }))).toMatchObject([
      { field: 'items', blockIndex: 1 },
    ]);
  });

  it('holds EMOM work to 60 s, in the block and in an item, and no other format', () => {
    expect(fieldsAtFault({ format: 'emom', workSec: 60 })).toEqual([]);
    expect(fieldsAtFault({ format: 'emom', workSec: 61 })).toEqual(['workSec']);
    expect(
      validateWorkout(
        workout({ format: 'emom', items: [SWINGS, { exerciseId: 'plank', durationSec: 70 }] }),
      ),
    ).toEqual([
      {
        field: 'durationSec',
        blockIndex: 0,
        itemIndex: 1,
        message: 'EMOM work must be 60 s or less per minute.',
      },
    ]);
    expect(fieldsAtFault({ format: 'interval', workSec: 70 })).toEqual([]);
  });

  it.each([
    ['rounds', [1, 50], [0, 51, 2.5, NaN]],
    ['timeCapSec', [60, 7200], [59, 7201, NaN]],
    ['restSec', [0, 600], [-1, NaN]],
  ] as const)('bounds %s', (field, good, bad) => {
    for (const value of good) expect(fieldsAtFault({ [field]: value })).toEqual([]);
    for (const value of bad) expect(fieldsAtFault({ [field]: value })).toEqual([field]);
  });

  it('needs a cap for an AMRAP', () => {
    expect(fieldsAtFault({ format: 'amrap' })).toEqual(['timeCapSec']);
  });

  it('needs a target only where the clock gives none', () => {
    const items = [{ exerciseId: 'burpee' }];
    expect(fieldsAtFault({ items })).toEqual(['target']);
    expect(
      fieldsAtFault({ items, format: 'emom' }, { items, format: 'interval', workSec: 30 }),
    ).toEqual([]);
  });

  it('accepts 661 lb, and refuses 662 lb with the limit in pounds', () => {
    const messages = (lb: number) =>
      validateWorkout(workout({ items: [{ ...SWINGS, loadKg: toKg(lb, 'lb') }] }), 'km_lb').map(
        (problem) => problem.message,
      );
    expect(messages(661)).toEqual([]);
    expect(messages(662)).toEqual(['Load must be from 0 to 661 lb.']);
  });

  it('refuses more sets than a log can hold', () => {
    const big = { rounds: 50, items: Array(30).fill(SWINGS) };
    expect(fieldsAtFault(big, big)).toEqual([]);
    expect(fieldsAtFault(big, big, {})).toEqual(['blocks']);
  });
});
