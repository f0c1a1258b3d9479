import { describe, expect, it } from 'vitest';
import { fitted, kitOf, mainOf, once, ONE_BELL, specOf } from '../../test/support/fitting';

const easyRun = (durationSec) => ({
  format: 'straight',
  items: [{ exerciseId: 'run', durationSec, paceZone: 'easy' }],
});
const LONG_RUN = specOf([easyRun(3600)], {
  title: 'Long run',
  purpose: 'Time on your feet.',
  kind: 'endurance',
  long: true,
});
const lift = (title, exerciseId) =>
  specOf([{ title: 'Deadlift', format: 'straight', rounds: 3, items: [{ exerciseId, reps: 8 }] }], {
    title,
    kind: 'strength',
  });

describe('a session’s words', () => {
  it.each([
    [['treadmill'], 'Long run'],
    [['bike'], 'Long ride'],
    [['rower'], 'Long row'],
    [[], 'Long cardio'],
  ])('call a long run with %j "%s"', (equipment, title) => {
    const workout = fitted(LONG_RUN, { kit: kitOf(equipment) });
    expect(workout.title).toBe(title);
    expect(workout.purpose === LONG_RUN.purpose).toBe(title === 'Long run');
  });

  it('follow a swap as they follow the kit', () => {
    const swaps = [{ fromExerciseId: 'run', toExerciseId: 'bike' }];
    expect(fitted(LONG_RUN, { tweaks: { swaps } }).title).toBe('Long ride');
  });

  it('name the lift that is really done, whatever the title says', () => {
    const titles = (title, options) => {
      const workout = fitted({ ...lift(title, 'deadlift'), titleSuffix: 'week 3' }, options);
      return [workout.title, mainOf(workout)[0].title];
    };
    expect(titles('Pull day', {})).toEqual(['Pull day, week 3', 'Deadlift']);
    for (const title of ['Pull day', 'Deadlift strength'])
      expect(titles(title, { kit: ONE_BELL })).toEqual([
        'Kettlebell deadlift, week 3',
        'Kettlebell deadlift',
      ]);
  });

  it('stop promising strides that were cut for time', () => {
    const strides = { ...once({ exerciseId: 'strides' }), rounds: 6, optional: true };
    const spec = specOf([easyRun(1800), strides], {
      title: 'Easy run with strides',
      kind: 'endurance',
    });
    expect(fitted(spec, { maxMin: 20 }).title).toBe('Easy run');
  });

  it('drop advice on running from a block that has none', () => {
    const block = once({ exerciseId: 'burpee', reps: 10 }, { exerciseId: 'run', distanceM: 200 });
    const noted = [{ ...block, note: 'Jog out of each station.' }];
    expect(mainOf(fitted(noted))[0].note).toBe('Jog out of each station.');
    expect(mainOf(fitted(noted, { kit: kitOf() }))[0].note).toBeUndefined();
  });
});
