import { describe, expect, it } from 'vitest';
import { compareVersions } from './latest';

const version = (fields) => ({ updatedAt: '2027-01-11T09:00:00.000Z', deleted: false, ...fields });

describe('which of two versions wins', () => {
  it.each([
    [
      'the later instant, however it is written',
      { updatedAt: '2027-01-11T09:00:00.001Z' },
      { updatedAt: '2027-01-11T09:00:00Z' },
    ],
    ['a later edit over a delete', { updatedAt: '2027-01-11T09:00:01.000Z' }, { deleted: true }],
    ['a delete, on a tie', { deleted: true, a: 1 }, { a: 2 }],
    [
      'the content that sorts last, on a tie',
      { blocks: [{ rounds: 4 }] },
      { blocks: [{ rounds: 3 }] },
    ],
  ])('is %s', (_rule, winner, loser) => {
    expect(compareVersions(version(winner), version(loser))).toBeGreaterThan(0);
    expect(compareVersions(version(loser), version(winner))).toBeLessThan(0);
  });

  it('is neither, when only the order of fields, absent fields or the owner differ', () => {
    const onDevice = version({ userId: '', split: { a: 1, b: 2 }, notes: undefined });
    const onServer = version({ split: { b: 2, a: 1 }, userId: 'ada' });
    expect(compareVersions(onDevice, onServer)).toBe(0);
  });
});
