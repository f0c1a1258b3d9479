import { kitOn } from '@hyrox/domain/athlete/kits';
import { availableWeightsKg, canDo } from '@hyrox/domain/athlete/loads';
import { isRuledOut } from '@hyrox/domain/athlete/ruledOut';
import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { findExercise } from '@hyrox/domain/catalog/exercises';
import { seededRandom } from '@hyrox/domain/generator/random';
import { type Kit } from '@hyrox/domain/model/profile';
import { type Block, type Item, workoutBodySchema } from '@hyrox/domain/model/workout';
import { workoutSpecSchema } from '@hyrox/domain/model/workoutSpec';
import { checkSeason } from '@hyrox/domain/program/checkPlan';
import { layOutSeason } from '@hyrox/domain/program/season/layOutSeason';
import {
  type KeptSession,
  type LaidSession,
  type SeasonRequest,
} from '@hyrox/domain/program/seasonTypes';
import { itemSec } from '@hyrox/domain/workout/estimate';
import { itemsOf, mainBlocksOf } from '@hyrox/domain/workout/items';
import { validateWorkout } from '@hyrox/domain/workout/validate';
import { between, oneOf } from './seasonCases';

const MAX_EMOM_WORK_SEC = 51;

function itemFaults(item: Item, block: Block, kit: Kit, trainee: Trainee): (string | false)[] {
  const exercise = findExercise(item.exerciseId);
  if (!exercise) return [`${item.exerciseId} does not exist`];
  const { id, equipment, grip } = exercise;
  const { loadKg } = item;
  // A gym's sled takes plates, so it can be set to a race load.
  const isAnyWeight = equipment === 'sled' && !kit.weightsKg.sled;
  const weights = equipment
    ? availableWeightsKg(equipment, kit, trainee.units, grip === 'pair')
    : [];
  return [
    isRuledOut(exercise, trainee) && `${id} is ruled out`,
    !canDo(exercise, kit) && `${id} needs kit that is not there`,
    !!loadKg &&
      !isAnyWeight &&
      !weights.includes(loadKg) &&
      `${id} uses ${loadKg} kg, which is not there`,
    !(item.reps ?? item.distanceM ?? item.durationSec ?? block.workSec) && `${id} has no amount`,
    !(loadKg ?? item.paceSecPerKm ?? item.rpe) && `${id} has no load, pace or effort`,
    block.format === 'emom' &&
      itemSec(item, trainee) > MAX_EMOM_WORK_SEC &&
      `${id} overfills its minute`,
  ];
}

/** Whatever would stop the athlete from doing a session as it stands. */
function sessionFaults({ workout, spec, scheduledDate }: LaidSession, trainee: Trainee): string[] {
  const kit = kitOn(trainee, scheduledDate);
  return [
    ...validateWorkout(workout).map(({ message }) => message),
    !workoutBodySchema.safeParse(workout).success && 'is not a valid workout',
    !workoutSpecSchema.safeParse(spec).success && 'is not a valid spec',
    ...workout.blocks.flatMap((block) =>
      block.items.flatMap((item) => itemFaults(item, block, kit, trainee)),
    ),
  ].flatMap((fault) => (fault ? `${workout.title} on ${scheduledDate}: ${fault}` : []));
}

export function workoutFaults(sessions: readonly LaidSession[], trainee: Trainee): string[] {
  return sessions
    .filter(({ kind }) => kind !== 'race' && kind !== 'commitment')
    .flatMap((session) => sessionFaults(session, trainee));
}

export const keptAs = (status: KeptSession['status'], session: LaidSession): KeptSession => ({
  ...session,
  status,
  plannedDate: session.scheduledDate,
});

/** Lives through a season while up to five seeded things happen to it, and checks what remains after each. */
export function lifeFaults(seed: number, start: SeasonRequest): string[] {
  const random = seededRandom(seed + 1);
  let request = start;
  let { sessions } = layOutSeason(request);
  const faults: string[] = [];
  for (let event = 0; event < 5; event++) {
    const today = shiftDay(request.today, between(random, 1, 24));
    const raceDate = shiftDay(request.raceDate, between(random, -14, 21));
    if ([raceDate, request.raceDate].some((date) => date <= shiftDay(today, 14))) break;
    const past = sessions.filter(({ scheduledDate }) => scheduledDate < today);
    const kept = [
      ...request.kept,
      ...past.map((each) => keptAs(random() < 0.9 ? 'done' : 'skipped', each)),
    ];
    const off = {
      from: today,
      to: shiftDay(today, between(random, 0, 20)),
      reason: 'illness',
    } as const;
    const change = oneOf<Partial<SeasonRequest>>(random, [
      { timeOff: [...request.timeOff, off] },
      { raceDate, tuneUps: request.tuneUps.filter(({ date }) => date < today) },
      { trainingDays: request.trainingDays.map((weekday) => (weekday % 7) + 1) },
    ]);
    request = { ...request, ...change, kept, today, from: today };
    ({ sessions } = layOutSeason(request));
    const keys = [...kept, ...sessions].map(({ key }) => key);
    if (new Set(keys).size < keys.length) faults.push('two sessions share a key');
    faults.push(...checkSeason([...kept, ...sessions], request).map(({ message }) => message));
  }
  return faults;
}

export const mainOf = ({ workout }: LaidSession): Block[] => mainBlocksOf(workout);

export const itemsIn = (sessions: readonly LaidSession[]): Item[] =>
  itemsOf(sessions.flatMap(mainOf));

/** For each anchor lift, the share of all its outings, lighter ones too, that add load or reps to the same exercise. */
export function stepUpShares(sessions: readonly LaidSession[]): number[] {
  return [0, 1].map((index) => {
    const outings = sessions.flatMap((session) => {
      const { items: [lift] = [], rounds = 1 } =
        mainOf(session).filter(({ items }) => items[0]?.anchor)[index] ?? {};
      return lift
        ? { id: lift.exerciseId, kg: lift.loadKg ?? 0, reps: rounds * (lift.reps ?? 0) }
        : [];
    });
    const stepUps = outings.filter(({ id, kg, reps }, at) => {
      const last = outings[at - 1];
      return last?.id === id && (kg > last.kg || reps > last.reps);
    });
    return stepUps.length / (outings.length - 1);
  });
}
