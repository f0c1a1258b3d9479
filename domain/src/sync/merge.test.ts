import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aProfile, SEEDED_AT } from '../../test/support/profile';
import { merge, receive } from './merge';
import { stampAct, stampBookkeeping } from './stamping';

const START_MS = Date.parse(SEEDED_AT);
const at = (sec: number) => START_MS + sec * 1000;
const kit = (id: string, name = id) => ({ id, name, equipment: [], weightsKg: {} });
const base = { type: 'profile', record: aProfile({ kits: [kit('gym'), kit('home')] }) };
const changed = (from, fields) => ({ ...from, record: { ...from.record, ...fields } });
const act = (sec: number, fields, from = base) => stampAct(changed(from, fields), from, at(sec));
const note = (fields, from = base) => stampBookkeeping(changed(from, fields), from, at(100));
const contentOf = ({ record: { updatedAt: _at, stamps: _stamps, ...content } }) => content;

function merged(a, b) {
  expect(contentOf(merge(a, b))).toEqual(contentOf(merge(b, a)));
  return merge(a, b).record;
}

describe('two devices’ acts', () => {
  it('both stay when they change different answers, and the later wins the same one', () => {
    const first = act(1, { displayName: 'Ada', level: 'beginner' });
    const second = act(2, { fiveKmSec: 1500, level: 'advanced' });
    expect(merged(first, second)).toMatchObject({
      displayName: 'Ada',
      fiveKmSec: 1500,
      level: 'advanced',
    });
  });

  it('keep an answer cleared', () => {
    const withGoal = act(1, { goalSec: 5400 });
    const cleared = act(2, { goalSec: undefined }, withGoal);
    expect(merged(cleared, act(3, { quiet: true }, withGoal))).not.toHaveProperty('goalSec');
  });

  it('never give one race’s time the other’s splits', () => {
    const first = act(1, { lastRaceSec: 5400, lastRaceSplitsSec: Array(16).fill(300) });
    const record = merged(first, act(2, { lastRaceSec: 5000 }));
    expect([record.lastRaceSec, record.lastRaceSplitsSec]).toEqual([5000, undefined]);
  });

  it.each([
    ['additions', ['gym', 'home', 'a'], ['gym', 'home', 'b'], ['gym', 'home', 'b', 'a']],
    ['a removal and an addition', ['gym'], ['gym', 'home', 'b'], ['gym', 'b']],
    [
      'a new usual kit and an addition',
      ['home', 'gym'],
      ['gym', 'home', 'b'],
      ['home', 'gym', 'b'],
    ],
  ])('keep %s in one list', (_case, first, second, ids) => {
    const [a, b] = [first, second].map((kits, n) =>
      act(n + 1, { kits: kits.map((id) => kit(id)) }),
    );
    expect(merged(a, b).kits.map(({ id }) => id)).toEqual(ids);
  });

  it('keep both excluded exercises, but only the later choice of equipment', () => {
    const first = act(1, { excludedExerciseIds: ['burpee'], equipment: ['sled'] });
    const second = act(2, { excludedExerciseIds: ['row'], equipment: ['box'] });
    expect(merged(first, second)).toMatchObject({
      excludedExerciseIds: ['row', 'burpee'],
      equipment: ['box'],
    });
  });

  it('leave a record deleted after an earlier edit, and revive it with a later one', () => {
    const deleted = act(2, { deleted: true });
    expect(merged(deleted, act(1, { quiet: true })).deleted).toBe(true);
    expect(merged(deleted, act(3, { quiet: true })).deleted).toBe(false);
  });

  it('end the same in whatever order a server receives them', () => {
    const answers = fc.record(
      {
        displayName: fc.constantFrom('Ada', 'Bo'),
        goalSec: fc.constantFrom(5000, undefined),
        deleted: fc.boolean(),
        kits: fc.subarray([kit('gym', 'Club'), kit('home'), kit('park')]),
      },
      { requiredKeys: [] },
    );
    const stored = (uploads) => {
      const { kits, ...rest } = contentOf(
        uploads.reduce((held, sent) => receive(sent, held, at(100)).change ?? held, base),
      );
      return { ...rest, kits: new Set(kits) };
    };
    fc.assert(
      fc.property(fc.array(answers, { maxLength: 5 }), (acts) => {
        const uploads = acts.flatMap((fields, n) => act(n + 1, fields) ?? []);
        expect(stored([...uploads, ...uploads])).toEqual(stored(uploads.toReversed()));
      }),
      { seed: 1 },
    );
  });
});

describe('a save', () => {
  it('that changes nothing is no version', () => {
    expect(act(1, { displayName: 'Sam' })).toBeUndefined();
  });

  it('keeps a field that this release does not know, though the caller left it out', () => {
    const later = changed(base, { mood: 'keen' });
    expect(stampAct(changed(base, { quiet: true }), later, at(1)).record.mood).toBe('keen');
  });
});

describe('bookkeeping', () => {
  it('loses to an earlier act that it had not seen, and does not revive a record', () => {
    const noted = note({ displayName: 'Noted', quiet: true });
    expect(merged(noted, act(1, { displayName: 'Ada', deleted: true }))).toMatchObject({
      displayName: 'Ada',
      deleted: true,
      quiet: true,
    });
  });

  it('creates records that lose to any act, and to one created before', () => {
    const created = (displayName, sec) =>
      stampBookkeeping(changed(base, { displayName }), undefined, at(sec));
    expect(merged(created('First', 1), created('Second', 9)).displayName).toBe('First');
    expect(merged(created('Noted', 9), base).displayName).toBe('Sam');
  });

  it('made from an old copy does not put back what has changed since', () => {
    const current = act(1, { displayName: 'Ada' });
    const { record } = stampBookkeeping(changed(base, { quiet: true }), current, at(100));
    expect(record).toMatchObject({ displayName: 'Ada', quiet: true });
  });
});

describe('a client that knows nothing of stamps', () => {
  const stored = act(5, { displayName: 'Ada' });
  const edited = (sec) =>
    changed(stored, { level: 'beginner', updatedAt: new Date(at(sec)).toISOString() });

  it('replaces the whole record with a later one, though it sends the old stamps back', () => {
    const sent = edited(6);
    expect(receive(sent, stored, at(100))).toEqual({ outcome: 'changed', change: sent });
  });

  it('is superseded with an earlier one', () => {
    expect(receive(edited(-1), stored, at(100))).toEqual({ outcome: 'superseded' });
  });
});
