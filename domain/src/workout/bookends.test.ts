import { describe, expect, it } from 'vitest';
import { GYM, woman } from '../../test/support/generatorSamples';
import { coolDown, warmUp } from './bookends';

const setting = { trainee: woman('intermediate'), kit: GYM };
const blockOf = (...items) => ({ order: 1, role: 'main', format: 'straight', items });
const SQUATS = { exerciseId: 'back_squat', reps: 8, loadKg: 80 };
const RUN = { exerciseId: 'run', distanceM: 400, paceZone: 'race' };
const secOf = ({ items }) => items.reduce((sec, { durationSec }) => sec + durationSec, 0);
const loadsIn = ({ items }) => items.flatMap(({ loadKg }) => loadKg ?? []);

describe('a warm-up', () => {
  it('rehearses a bar however short it is, and builds up in two steps from 6 minutes', () => {
    const [short, long] = [120, 360].map((sec) => warmUp([blockOf(SQUATS)], setting, sec));
    expect([loadsIn(short), secOf(short)]).toEqual([[45], 120]);
    expect([loadsIn(long), secOf(long)]).toEqual([[40, 60], 360]);
  });

  it('has strides and a light sled when a run comes before the sled', () => {
    const sled = { exerciseId: 'sled_push', distanceM: 25, loadKg: 100 };
    expect(warmUp([blockOf(RUN, sled)], setting, 300).items.slice(-2)).toMatchObject([
      { exerciseId: 'strides' },
      { exerciseId: 'sled_push', loadKg: 55 },
    ]);
  });

  it('uses the machine that the work opens on', () => {
    const main = [blockOf({ exerciseId: 'ski', distanceM: 500 }), blockOf(RUN)];
    expect(warmUp(main, setting, 420).items[0].exerciseId).toBe('ski');
  });

  it.each([warmUp, coolDown])(
    'is never empty, and nor is a cool-down, whatever is ruled out',
    (make) => {
      const main = [blockOf({ exerciseId: 'air_squat', reps: 15 })];
      const only = (...ids) =>
        make(main, { ...setting, allows: ({ id }) => ids.includes(id) }, 120).items;
      expect(only('heel_curl')).toMatchObject([{ exerciseId: 'heel_curl', durationSec: 120 }]);
      expect(only()).toMatchObject([{ exerciseId: 'air_squat', durationSec: 120 }]);
    },
  );
});
