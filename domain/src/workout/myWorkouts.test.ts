import { describe, expect, it } from 'vitest';
import { copyOf, lastResults, ownWorkouts, searchWorkouts } from './myWorkouts';

const workout = (id, fields = {}) => ({
  id,
  title: id,
  source: 'custom',
  focus: 'stamina',
  updatedAt: '2027-01-01',
  blocks: [{ role: 'main', format: 'amrap', items: [{ exerciseId: 'kb_swing' }] }],
  ...fields,
});

describe('My Workouts', () => {
  it('lists the latest saved first, without the plan’s sessions', () => {
    const stored = {
      a: workout('a'),
      b: workout('b', { updatedAt: '2027-01-02' }),
      c: workout('c', { source: 'plan' }),
    };
    expect(ownWorkouts(stored).map(({ id }) => id)).toEqual(['b', 'a']);
  });

  it('finds an exercise however it is spelt', () => {
    const items = [{ exerciseId: 'push_up' }];
    const all = [
      workout('Floor', { blocks: [{ role: 'main', format: 'amrap', items }] }),
      workout('Bell'),
    ];
    for (const query of ['pushup', 'push ups', 'Push-ups'])
      expect(searchWorkouts(all, query).map(({ id }) => id)).toEqual(['Floor']);
  });

  it('finds by name, exercise and format, whatever the accents, case and order', () => {
    const all = [workout('Café burner'), workout('100% legs', { blocks: [] })];
    const found = (query) => searchWorkouts(all, query).map(({ id }) => id);
    expect([' CAFE ', 'swing amrap', '%', 'swing legs'].map(found)).toEqual([
      ['Café burner'],
      ['Café burner'],
      ['100% legs'],
      [],
    ]);
  });

  it('keeps a copy’s name within the limit', () => {
    const copy = copyOf(workout('a', { title: 'x'.repeat(120) }), {
      userId: 'me',
      now: 'now',
      newId: () => 'b',
    });
    expect(copy).toMatchObject({ id: 'b', title: `${'x'.repeat(113)} (copy)` });
  });

  it('shows the latest score, or else the time taken', () => {
    const logs = [
      {
        workoutId: 'a',
        localDate: '2027-01-11',
        activeSec: 900,
        scores: [{ rounds: 5, reps: 12 }],
      },
      { workoutId: 'a', localDate: '2027-01-04', activeSec: 900, scores: [{ rounds: 4 }] },
      { workoutId: 'b', localDate: '2027-01-04', activeSec: 1805, scores: [] },
    ];
    expect([...lastResults(logs).values()]).toEqual([
      '5 rounds + 12 reps on Mon 11 Jan',
      '30:05 on Mon 4 Jan',
    ]);
  });
});
