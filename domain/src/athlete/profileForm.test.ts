import { describe, expect, test } from 'vitest';
import { aProfile } from '../../test/support/profile';
import { profileSchema } from '../model/profile';
import { answered, answerProblems, blankAnswers, NO_RUNNING, withBestSet } from './profileForm';
import { stepMinutes, withMinutesOn } from './weekForm';

const [THEN, TODAY] = ['2027-01-04', '2027-03-01'];
const SQUAT = { id: 'back_squat', loadKg: 75, reps: 5, answeredOn: THEN };
const saved = aProfile({
  ...{ fiveKmSec: 1500, fiveKmAnsweredOn: THEN, lifts: [SQUAT] },
  ...{ weeklyKm: 20, longestRunMin: 45, volumeAnsweredOn: THEN },
});

describe('saving answers', () => {
  test('only an answer that changed is dated today', () => {
    const retyped = withBestSet(
      withBestSet(saved, 'back_squat', { loadKg: 0, reps: 0 }),
      'back_squat',
      { loadKg: 75, reps: 5 },
    );
    const draft = { ...withBestSet(retyped, 'deadlift', { loadKg: 100, reps: 3 }), weeklyKm: 25 };
    expect(answered(saved, draft, TODAY)).toMatchObject({
      fiveKmAnsweredOn: THEN,
      volumeAnsweredOn: TODAY,
      lifts: [SQUAT, { id: 'deadlift', answeredOn: TODAY }],
    });
  });

  test('a removed answer takes its day with it', () => {
    expect(
      answered(saved, { ...saved, fiveKmSec: undefined }, TODAY).fiveKmAnsweredOn,
    ).toBeUndefined();
  });

  test('blanks can be put back, and “I don’t run yet” is no blank', () => {
    const draft = { ...saved, fiveKmSec: undefined, lifts: undefined };
    const blanks = blankAnswers(saved, draft);
    expect(blanks.map(({ name }) => name)).toEqual(['5 km time', 'back squat']);
    expect(blanks.reduce((at, { restore }) => restore(at), draft)).toEqual(saved);
    expect(blankAnswers(saved, { ...saved, ...NO_RUNNING })).toEqual([]);
  });

  test.each([
    [{ weeklyKm: 300 }, { weeklyKm: 301 }],
    [{ longestRunMin: 600 }, { longestRunMin: NaN }],
    [{ sledLaneM: 5 }, { sledLaneM: 4.5 }],
    [{ unbrokenWallBalls: 1 }, { unbrokenWallBalls: 0 }],
    [{ lifts: [{ ...SQUAT, reps: 30 }] }, { lifts: [{ ...SQUAT, reps: 0 }] }],
    [{ lifts: [{ ...SQUAT, loadKg: 300 }] }, { lifts: [{ ...SQUAT, loadKg: 0 }] }],
  ])('the form and the server both take %j and refuse %j', (good, bad) => {
    const verdicts = (fields) => [
      Object.keys(answerProblems({ ...saved, ...fields })).length === 0,
      profileSchema.safeParse({ ...saved, ...fields }).success,
    ];
    expect([verdicts(good), verdicts(bad)]).toEqual([
      [true, true],
      [false, false],
    ]);
  });
});

describe('a day’s minutes', () => {
  test('step by 5 up to an hour and by 15 beyond, onto round figures', () => {
    expect([55, 60, 47, 100].map((minutes) => stepMinutes(minutes, 1))).toEqual([60, 75, 50, 105]);
    expect([75, 60, 47].map((minutes) => stepMinutes(minutes, -1))).toEqual([60, 55, 45]);
  });

  test('set back to the usual length, they leave no entry', () => {
    expect(withMinutesOn(withMinutesOn(saved, 6, 120), 6, 60).weekdayMinutes).toBeUndefined();
  });
});
