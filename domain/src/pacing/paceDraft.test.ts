import { describe, expect, it } from 'vitest';
import {
  draftFor,
  draftProblem,
  pacePlanFor,
  targetTextOf,
  withSegmentText,
  withTargetText,
} from './paceDraft';

const draft = draftFor({ raceCategory: 'open', sex: 'men' }, 5400);

describe('a pace plan being edited', () => {
  it('moves the total and nothing else when one segment changes', () => {
    const edited = withSegmentText(draft, 2, '6.00');
    expect(edited.segments.toSpliced(2, 1)).toEqual(draft.segments.toSpliced(2, 1));
    expect(edited.segments[2].targetSec).toBe(360);
    // Run 2 of a 90-minute race is 5:08.
    expect(targetTextOf(edited)).toBe('1:30:52');
  });

  it('keeps its times through unreadable text, and names the field', () => {
    const edited = withSegmentText(draft, 3, '3:7');
    expect(edited.segments).toEqual(draft.segments);
    expect(draftProblem(edited)).toMatch(/^Sled push: Enter a time/);
    expect(draftProblem(withTargetText(draft, '12:00'))).toMatch(/from 40:00/);
    expect(draftProblem(withSegmentText(edited, 3, '3:07'))).toBeUndefined();
  });

  it('refuses a station that is shorter than its own roxzone', () => {
    expect(draftProblem(withSegmentText(draft, 1, '0:45'))).toMatch(/^SkiErg/);
  });
});

describe('the saved pace plan of a race', () => {
  const plans = [
    { id: 'old', raceEventId: 'berlin', updatedAt: '2027-01-01' },
    { id: 'new', raceEventId: 'berlin', enrollmentId: 'first', updatedAt: '2027-01-02' },
    { id: 'own', enrollmentId: 'second', updatedAt: '2027-01-03' },
    { id: 'loose', updatedAt: '2027-01-04' },
  ];

  it.each([
    [{ raceEventId: 'berlin', enrollmentId: 'third' }, 'new'],
    [{ enrollmentId: 'second' }, 'own'],
    [{ enrollmentId: 'first' }, 'new'],
    [{}, 'loose'],
    [{ raceEventId: 'malaga', enrollmentId: 'first' }, undefined],
  ])('%j is %s', (race, id) => {
    expect(pacePlanFor(plans, race)?.id).toBe(id);
  });
});
