import { FULL_GYM } from '../../src/athlete/kits';
import { traineeOf as traineeFrom } from '../../src/athlete/trainee';
import { STATION_IDS } from '../../src/model/vocabulary';
import { fitWorkout } from '../../src/workout/fit';

export const kitOf = (equipment = [], weightsKg = {}) => ({
  id: 'kit',
  name: 'Kit',
  equipment,
  weightsKg,
});

export const ONE_BELL = kitOf(['kettlebell'], { kettlebell: [12] });

const TODAY = '2027-01-11';

export const traineeOf = (fields = {}, logs = []) =>
  traineeFrom({ level: 'intermediate', sex: 'women', units: 'metric', ...fields }, logs, TODAY);

export const specOf = (blocks, fields = {}) => ({
  ...{
    family: 'family',
    title: 'Session',
    purpose: 'A purpose.',
    kind: 'functional',
    focus: 'mixed',
    hard: false,
  },
  blocks,
  ...fields,
});

/** An intermediate woman in the Open race with a full gym, unless told otherwise. */
export function fitted(spec, { trainee = {}, logs = [], ...options } = {}) {
  const who = traineeOf(trainee, logs);
  const division = { raceCategory: 'open', sex: who.sex };
  return fitWorkout(Array.isArray(spec) ? specOf(spec) : spec, {
    trainee: who,
    kit: FULL_GYM,
    division,
    ...options,
  });
}

export const mainOf = (workout) => workout.blocks.filter((block) => block.role === 'main');
export const mainItems = (workout) => mainOf(workout).flatMap((block) => block.items);
export const once = (...items) => ({ format: 'for_time', rounds: 1, items });

const RACE_METRES = {
  ski: 1000,
  sled_push: 50,
  sled_pull: 50,
  burpee_broad_jump: 80,
  row: 1000,
  farmers_carry: 200,
  sandbag_lunge: 100,
};

export const FULL_SIMULATION = specOf(
  [
    once(
      ...STATION_IDS.flatMap((id) => [
        { exerciseId: 'run', distanceM: 1000, paceZone: 'race' },
        id === 'wall_ball'
          ? { exerciseId: id, reps: 100 }
          : { exerciseId: id, distanceM: RACE_METRES[id] },
      ]),
    ),
  ],
  { title: 'Full simulation', kind: 'simulation', hard: true, raceShare: 1 },
);
