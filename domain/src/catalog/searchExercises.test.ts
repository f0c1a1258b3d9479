import { describe, expect, it } from 'vitest';
import { EXERCISES, findExercise } from './exercises';
import { OTHER_NAMES } from './otherNames';
import { matcherFor, searchExercises } from './searchExercises';

describe('searching exercises', () => {
  it.each([
    ['farmers walk', 'farmers_carry'],
    ['Farmer’s carry', 'farmers_carry'],
    ['military press', 'overhead_press'],
    ['RDL', 'romanian_deadlift'],
    ['row erg', 'row'],
    ['rowing', 'row'],
    ['crunches', 'sit_up'],
    ['wallballs', 'wall_ball'],
    ['pushup', 'push_up'],
    ['push ups', 'push_up'],
    ['press-ups', 'push_up'],
    ['burpees', 'burpee'],
    ['kb swing', 'kb_swing'],
    ['ski erg', 'ski'],
  ])('puts the exercise meant by %j first', (query, id) => {
    expect(searchExercises(query)[0]?.id).toBe(id);
  });

  it('finds each exercise first by its own name', () => {
    expect(EXERCISES.filter((one) => searchExercises(one.name)[0] !== one)).toEqual([]);
  });

  it('lists everything before a word is typed, and reads signs as text', () => {
    expect(searchExercises(' ')).toEqual(EXERCISES);
    expect(searchExercises('.*')).toEqual([]);
  });

  it('matches any text by the same rule', () => {
    expect(
      ['pushup', 'push ups', 'PUSH-UP', 'pull up'].map((typed) =>
        matcherFor(typed)('Push-up ladder'),
      ),
    ).toEqual([true, true, true, false]);
  });

  it('keeps other names only for exercises that exist', () => {
    expect(Object.keys(OTHER_NAMES).filter((id) => !findExercise(id))).toEqual([]);
  });
});
