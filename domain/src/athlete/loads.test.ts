import { describe, expect, it } from 'vitest';
import { fitted, kitOf, mainItems, once, ONE_BELL, traineeOf } from '../../test/support/fitting';
import { exerciseOf } from '../catalog/exercises';
import { raceLoadKg } from '../catalog/raceStandards';
import { itemTarget } from '../workout/describe';
import { FULL_GYM } from './kits';
import { canDo, chooseLoad } from './loads';
import { fromKg } from './units';

const LOADED = ['sled_push', 'sled_pull', 'farmers_carry', 'sandbag_lunge', 'wall_ball'];
const load = (id, kg, kit = FULL_GYM, fields = {}) =>
  chooseLoad(exerciseOf(id), kg, { kit, trainee: traineeOf(fields) });
const atRaceLoad = (options) =>
  mainItems(fitted([once(...LOADED.map((exerciseId) => ({ exerciseId })))], options));

describe('race loads', () => {
  it.each([
    [{ raceCategory: 'open', sex: 'women' }, [102, 78, 16, 10, 4]],
    [{ raceCategory: 'open', sex: 'men' }, [152, 103, 24, 20, 6]],
    [{ raceCategory: 'pro', sex: 'women' }, [152, 103, 24, 20, 6]],
    [{ raceCategory: 'pro', sex: 'men' }, [202, 153, 32, 30, 9]],
    [{ raceCategory: 'doubles', sex: 'mixed' }, [152, 103, 24, 20, 6]],
    [{ raceCategory: 'doubles', sex: 'men', proLoads: true }, [202, 153, 32, 30, 9]],
    [{ raceCategory: 'relay', sex: 'women' }, [102, 78, 16, 10, 4]],
  ])('for %o are the same at every level', (division, kg) => {
    expect(LOADED.map((station) => raceLoadKg(station, division))).toEqual(kg);
    for (const level of ['beginner', 'advanced'])
      expect(atRaceLoad({ division, trainee: { level } }).map((item) => item.loadKg)).toEqual(kg);
  });

  it('in a mixed relay are each athlete’s own', () => {
    const division = { raceCategory: 'relay', sex: 'mixed' };
    expect(atRaceLoad({ division, trainee: { sex: 'women' } })[0].loadKg).toBe(102);
    expect(atRaceLoad({ division, trainee: { sex: 'men' } })[0].loadKg).toBe(152);
  });

  it('are met with pound weights that exist', () => {
    const items = atRaceLoad({ trainee: { sex: 'men', units: 'imperial' } });
    expect(items.map((item) => fromKg(item.loadKg, 'lb'))).toEqual([340, 230, 55, 50, 14]);
  });

  it('are shown as both a weight and the share that it really is', () => {
    const [push] = mainItems(
      fitted([once({ exerciseId: 'sled_push', distanceM: 25, raceLoadShare: 0.6, rpe: 8 })]),
    );
    expect(itemTarget(push, 'metric')).toBe('25 m · 60 kg (59% of race load) · effort 8/10');
  });
});

describe('choosing a weight', () => {
  it('takes the nearest that exists in the athlete’s unit', () => {
    expect(load('kb_swing', 19.2).loadKg).toBe(20);
    expect(load('back_squat', 43).loadKg).toBe(42.5);
    expect(fromKg(load('kb_swing', 16, FULL_GYM, { units: 'imperial' }).loadKg, 'lb')).toBe(35);
  });

  it('prefers a lighter owned weight to one over 15% too heavy', () => {
    expect(load('kb_press', 13, kitOf(['kettlebell'], { kettlebell: [8, 16] })).loadKg).toBe(8);
  });

  it('refuses a one-hand lift that is too heavy, but cuts the reps of a two-hand one', () => {
    expect(load('kb_press', 6, ONE_BELL)).toBeUndefined();
    expect(load('kb_goblet_squat', 9, ONE_BELL)).toEqual({ loadKg: 12, repsFactor: 0.75 });
  });

  it('needs two of one weight for a pair', () => {
    const carry = exerciseOf('farmers_carry');
    expect(canDo(carry, kitOf(['kettlebell'], { kettlebell: [12, 16] }))).toBe(false);
    expect(
      load('farmers_carry', 16, kitOf(['kettlebell'], { kettlebell: [12, 12, 16] })).loadKg,
    ).toBe(12);
  });
});
