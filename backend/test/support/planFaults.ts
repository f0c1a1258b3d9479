import { kitOn } from '@hyrox/domain/athlete/kits';
import { availableWeightsKg, canDo } from '@hyrox/domain/athlete/loads';
import type { Trainee } from '@hyrox/domain/athlete/trainee';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { findExercise } from '@hyrox/domain/catalog/exercises';
import { type Random, seededRandom } from '@hyrox/domain/generator/random';
import { Refusal } from '@hyrox/domain/model/origin';
import type { Plan, PlanSession } from '@hyrox/domain/model/plan';
import type { Kit } from '@hyrox/domain/model/profile';
import { type Block, type Item, workoutSchema } from '@hyrox/domain/model/workout';
import { adjustWeek } from '@hyrox/domain/plan/adjustWeek';
import { reschedulePlan } from '@hyrox/domain/plan/rebuild';
import { type PlanRequest, schedulePlan } from '@hyrox/domain/plan/schedule';
import { markDone } from '@hyrox/domain/plan/sessionStatus';
import { takeTimeOff } from '@hyrox/domain/plan/timeOff';
import { weekOn } from '@hyrox/domain/plan/weeks';
import { checkUpperLimits } from '@hyrox/domain/program/checkPlan';
import { itemSec } from '@hyrox/domain/workout/estimate';
import { validateWorkout } from '@hyrox/domain/workout/validate';
import { between, oneOf, ORIGIN, someWeekdays } from './planCases';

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

function sessionFaults(session: PlanSession, plan: Plan, trainee: Trainee): string[] {
  const workout = plan.workouts[session.workoutId];
  if (!workout) return ['has no workout'];
  const { blocks, estDurationMin } = workout;
  const kit = kitOn(trainee, session.scheduledDate);
  const isEasyRun = blocks.every(({ items }) => items.every(({ paceZone }) => paceZone === 'easy'));
  const hasBookends = blocks[0]?.role === 'warmup' && blocks.at(-1)?.role === 'cooldown';
  const mayRunLong = session.spec?.long ?? ['benchmark', 'simulation'].includes(session.kind);
  return [
    ...validateWorkout(workout).map(({ message }) => message),
    !workoutSchema.safeParse(workout).success && 'is not a valid record',
    !isEasyRun && !hasBookends && 'lacks a warm-up or cool-down',
    !mayRunLong &&
      estDurationMin > (trainee.defaultDurationMin ?? Infinity) * 1.1 + 0.01 &&
      'passes the usual length',
    ...blocks.flatMap((block) =>
      block.items.flatMap((item) => itemFaults(item, block, kit, trainee)),
    ),
  ].filter((fault) => fault !== false);
}

/** Whatever would stop the athlete from doing a session as it stands. The race is not training. */
export function workoutFaults(plan: Plan, trainee: Trainee): string[] {
  return plan.sessions
    .filter(({ kind }) => kind !== 'race')
    .flatMap((session) =>
      sessionFaults(session, plan, trainee).map(
        (fault) => `${session.spec?.family} on ${session.scheduledDate}: ${fault}`,
      ),
    );
}

function lifeEvent(random: Random, plan: Plan, trainee: Trainee, today: string): Plan {
  const { raceDate, trainingDays } = plan.enrollment;
  const from = shiftDay(today, between(random, -2, 5));
  const event = oneOf(random, [
    () =>
      takeTimeOff(
        plan,
        { from, to: shiftDay(from, between(random, 0, 20)), reason: 'illness' },
        trainee,
        today,
        ORIGIN,
      ),
    () =>
      reschedulePlan(
        plan,
        { raceDate: shiftDay(raceDate, between(random, -28, 35)) },
        trainee,
        today,
        ORIGIN,
      ),
    () =>
      reschedulePlan(
        plan,
        { trainingDays: someWeekdays(random, trainingDays.length) },
        trainee,
        today,
        ORIGIN,
      ),
    () =>
      adjustWeek(
        plan,
        weekOn(plan.enrollment, today) + 1,
        oneOf(random, ['easier', 'harder', 'repeat']),
        trainee,
        today,
        ORIGIN,
      ),
  ]);
  try {
    return event();
  } catch (error) {
    if (error instanceof Refusal) return plan;
    throw error;
  }
}

function historyFaults(before: Plan, after: Plan): string[] {
  const lost = before.sessions
    .filter(({ status }) => status === 'done')
    .filter(({ id, logId, scheduledDate, workoutId }) => {
      const kept = after.sessions.find((session) => session.id === id);
      return (
        kept?.status !== 'done' ||
        kept.logId !== logId ||
        kept.scheduledDate !== scheduledDate ||
        after.workouts[workoutId] !== before.workouts[workoutId]
      );
    });
  const dates = new Set(after.sessions.map(({ scheduledDate }) => scheduledDate));
  const taperStart = after.sessions.findIndex(({ phase }) => phase === 'taper');
  return [
    ...lost.map(({ scheduledDate }) => `lost the done session of ${scheduledDate}`),
    dates.size < after.sessions.length && 'two sessions share a day',
    after.sessions.at(-1)?.kind !== 'race' && 'the race is not last',
    after.sessions.slice(taperStart).some(({ phase }) => phase !== 'taper') && 'has two tapers',
  ].filter((fault) => fault !== false);
}

/** Trains through a plan while up to five seeded things happen to it, and checks what remains after each. */
export function lifeFaults(seed: number, request: PlanRequest): string[] {
  const random = seededRandom(seed + 1);
  const { trainee } = request;
  let plan = schedulePlan(request, ORIGIN);
  let today = plan.enrollment.startDate;
  const faults: string[] = [];
  for (let event = 0; event < 5; event++) {
    today = shiftDay(today, between(random, 1, 24));
    if (today >= plan.enrollment.raceDate) break;
    for (const { id, status, scheduledDate } of plan.sessions)
      if (status === 'upcoming' && scheduledDate < today && random() < 0.9)
        plan = markDone(plan, id, ORIGIN.now, `log-${id}`);
    const next = lifeEvent(random, plan, trainee, today);
    faults.push(
      ...historyFaults(plan, next),
      ...checkUpperLimits(next, trainee, today).map(({ message }) => message),
    );
    plan = next;
  }
  return faults;
}
