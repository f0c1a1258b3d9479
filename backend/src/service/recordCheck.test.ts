import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { mapInSlices } from './inSlices';
import { checkRecord } from './recordCheck';

describe('checking a record', () => {
  let checks = 0;
  const entry = z.object({ sec: z.number().refine((sec) => ++checks && sec >= 0, 'Too small.') });
  const schema = z.object({
    blocks: z.array(z.object({ splits: z.array(entry).default([]) })).optional(),
    byName: z.record(z.string(), entry).optional(),
  });
  const entries = (sec) => Array.from({ length: 3000 }, () => ({ sec }));

  it.each([
    [{ blocks: [{}, { splits: entries(-1) }] }, 'blocks.1.splits.0.sec: Too small.'],
    [{ byName: { ...entries(-1) } }, 'byName.0.sec: Too small.'],
  ])('stops at the first of 3,000 faults', (record, fault) => {
    checks = 0;
    expect(checkRecord(schema, record)).toEqual({ fault });
    expect(checks).toBeLessThan(5);
  });

  it.each([
    [Array(200_000).fill(0), 'at most 120000 values'],
    [{ ...Array(6000).fill(0) }, 'at most 5000 fields'],
    [JSON.parse('['.repeat(50) + ']'.repeat(50)), 'at most 16 deep'],
  ])('limits what no schema knows', (later, limit) => {
    expect(checkRecord(schema, { later }).fault).toContain(limit);
  });
});

it('a long batch lets other work run before it ends', async () => {
  let done = 0;
  const doneMeanwhile = setImmediate().then(() => done);
  await mapInSlices(Array(20).fill(0), () => {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 1);
    done++;
  });
  expect(await doneMeanwhile).toBeLessThan(20);
});
