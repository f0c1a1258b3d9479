import { describe, expect, it } from 'vitest';
import { faultsOf } from '../../test/support/generatorFaults';
import { GYM, sample } from '../../test/support/generatorSamples';
import { requestOf } from '../../test/support/generatorSettings';
import { generateWorkout } from './generate';
import { editedRolesAfter, regenerateAround } from './regenerate';
import { swapOptions, withSwap } from './swap';
import { reworded } from './wording';

const request = requestOf({ kit: GYM, durationMin: 60, focus: 'strength' });
const draft = generateWorkout(request);
const [warmUp, ...rest] = draft.blocks;
const ownWarmUp = { ...warmUp, items: [{ exerciseId: 'bike', durationSec: 420 }] };
const edited = { ...draft, title: 'Mine', blocks: [ownWarmUp, ...rest] };

it('describes an edited draft by what is left in it, under the athlete’s title if they gave one', () => {
  const rowing = { ...draft.blocks[1], items: [{ exerciseId: 'row', distanceM: 500 }] };
  const changed = { ...draft, blocks: [rowing] };
  expect(reworded(draft, changed, request)).toMatchObject({
    title: 'Floor strength',
    purpose: expect.stringMatching(/Helps in the race: Row/),
  });
  expect(reworded(draft, { ...changed, title: 'Mine' }, request).title).toBe('Mine');
});

describe('regenerating round a locked block', () => {
  it('keeps a locked block, changes the others, and stays sound', () => {
    for (const request of sample(97).filter(({ durationMin }) => durationMin >= 30)) {
      const before = generateWorkout(request);
      const after = regenerateAround(before, { lockedOrders: [2] }, { ...request, seed: 99 });
      expect(after.blocks[2]).toEqual(before.blocks[2]);
      expect(after.blocks).not.toEqual(before.blocks);
      expect(faultsOf(after, request)).toEqual([]);
    }
  });

  it('keeps a warm-up and a title written by hand, and stays on time', () => {
    const kept = { lockedOrders: [1], editedRoles: editedRolesAfter(draft, edited) };
    expect(kept.editedRoles).toEqual(['warmup']);
    for (let seed = 0; seed < 10; seed++) {
      const after = regenerateAround(edited, kept, { ...request, seed });
      expect(after.blocks[0]).toEqual(ownWarmUp);
      expect(after.title).toBe('Mine');
      expect(faultsOf(after, request)).toEqual([]);
    }
  });

  it('does not bring back a warm-up that was removed', () => {
    const blocks = rest.map((block, order) => ({ ...block, order }));
    const bare = { ...draft, blocks, estDurationMin: 53 };
    const after = regenerateAround(bare, { lockedOrders: [0] }, request);
    expect(after.blocks.map(({ role }) => role)).toEqual(rest.map(({ role }) => role));
    expect(after.blocks[0]).toEqual(blocks[0]);
  });

  it('makes an untouched warm-up again for the new work', () => {
    const after = regenerateAround(draft, { lockedOrders: [3] }, { ...request, seed: 5 });
    expect(after.blocks[0]).not.toEqual(warmUp);
  });

  it('remembers an edit to the warm-up through later edits and swaps', () => {
    expect(editedRolesAfter(draft, { ...draft, title: 'Mine' })).toEqual([]);
    expect(editedRolesAfter(edited, { ...edited, title: 'Other' }, ['warmup'])).toEqual(['warmup']);
    const place = { blockIndex: 1, itemIndex: 0 };
    const [swap] = swapOptions(edited, place, request);
    expect(withSwap(edited, place, swap, request, ['warmup']).blocks[0]).toEqual(ownWarmUp);
  });
});
