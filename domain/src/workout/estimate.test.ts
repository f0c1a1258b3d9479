import { describe, expect, it } from 'vitest';
import { fitted, FULL_SIMULATION, mainOf, traineeOf } from '../../test/support/fitting';
import { blockSec, estimateSec, itemSec, runMetres } from './estimate';

const trainee = traineeOf();
const km = { exerciseId: 'run', distanceM: 1000, paceSecPerKm: 300 };
const plank = { exerciseId: 'plank', durationSec: 40 };

describe('the estimator', () => {
  it.each([
    ['an AMRAP by its cap', { format: 'amrap', timeCapSec: 720, items: [km] }, 720],
    ['an EMOM by its minutes', { format: 'emom', rounds: 4, items: [plank, plank, plank] }, 720],
    [
      'For Time by its work, not its cap',
      { format: 'for_time', rounds: 3, restSec: 60, timeCapSec: 3000, items: [km] },
      1020,
    ],
    [
      'For Time by a cap that ends it',
      { format: 'for_time', rounds: 10, timeCapSec: 1200, items: [km] },
      1200,
    ],
    [
      'intervals with no rest after the last',
      { format: 'interval', rounds: 4, restSec: 90, items: [km] },
      1470,
    ],
    [
      'intervals by their work time',
      { format: 'interval', rounds: 2, workSec: 30, restSec: 15, items: [km, plank] },
      165,
    ],
    ['sets with rest between', { format: 'straight', rounds: 3, restSec: 60, items: [plank] }, 240],
  ])('times %s', (_name, block, sec) => {
    expect(blockSec(block, trainee)).toBeCloseTo(sec);
  });

  it('counts the changeovers between exercises and between blocks', () => {
    const block = {
      format: 'for_time',
      items: [km, { exerciseId: 'wall_ball', reps: 10, loadKg: 4 }],
    };
    expect(estimateSec([block, block], trainee)).toBeCloseTo(2 * (300 + 15 + 37) + 30);
  });

  it.each([
    ['women', 92],
    ['men', 87],
  ])('puts a full simulation within 10%% of the middle Open finish for %s', (sex, finishMin) => {
    const main = mainOf(fitted(FULL_SIMULATION, { trainee: { sex } }));
    expect(Math.abs(estimateSec(main, traineeOf({ sex })) / 60 / finishMin - 1)).toBeLessThan(0.1);
  });

  it('slows a sled as its load grows', () => {
    const push = (loadKg) => itemSec({ exerciseId: 'sled_push', distanceM: 50, loadKg }, trainee);
    expect(push(102)).toBeCloseTo(170);
    expect(push(152)).toBeGreaterThan(210);
    expect(push(60)).toBeLessThan(130);
  });

  it('uses the athlete’s own speeds, but not for timed work', () => {
    const slow = traineeOf({ level: 'beginner' });
    expect(itemSec({ exerciseId: 'wall_ball', reps: 100 }, slow)).toBeCloseTo(525);
    expect(itemSec(plank, slow)).toBe(40);
  });

  it('counts timed running as distance, and no machine as running', () => {
    const items = [
      { ...km, distanceM: undefined, durationSec: 600 },
      { exerciseId: 'row', distanceM: 500, standsInFor: 'run' },
    ];
    expect(runMetres([{ format: 'straight', rounds: 2, items }], trainee)).toBe(4000);
  });
});
