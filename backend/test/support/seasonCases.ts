import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { type Trainee, traineeOf } from '@hyrox/domain/athlete/trainee';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { type Random, seededRandom, shuffled } from '@hyrox/domain/generator/random';
import { type Division } from '@hyrox/domain/model/plan';
import { type Commitment, type Kit } from '@hyrox/domain/model/profile';
import { type ProgramTemplate } from '@hyrox/domain/model/program';
import {
  EQUIPMENT_IDS,
  type EquipmentId,
  JOINTS,
  RACE_PARTS,
  STATION_IDS,
} from '@hyrox/domain/model/vocabulary';
import { defaultTrainingDays } from '@hyrox/domain/program/planDates';
import { type SeasonRequest } from '@hyrox/domain/program/seasonTypes';
import { builtInPrograms } from '../../content/programs/catalogue';

export const MONDAY = '2027-01-11';

export function program(id: string): ProgramTemplate {
  const template = builtInPrograms().find((each) => each.id === id);
  if (!template) throw new Error(`No program ${id}`);
  return template;
}

export const between = (random: Random, least: number, most: number): number =>
  least + Math.floor(random() * (most - least + 1));

export function oneOf<T>(random: Random, options: readonly T[]): T {
  return options[between(random, 0, options.length - 1)] as T;
}

const kit = (equipment: EquipmentId[], weightsKg: Kit['weightsKg'] = {}): Kit => ({
  id: 'home',
  name: 'Home',
  equipment,
  weightsKg,
});

export const dumbbellKit = (kg: number): Kit =>
  kit(['running_space', 'dumbbell'], { dumbbell: [kg, kg] });

export type Answers = Partial<Omit<Trainee, 'ability'>>;

/** A program whole, from a Monday to the Saturday of its last week, with a full gym and 90 minutes unless told. */
export function requestFor(
  id: string,
  answers: Answers = {},
  changes: Partial<SeasonRequest> = {},
): SeasonRequest {
  const template = program(id);
  const { startDate = MONDAY, today = startDate, logs = [] } = changes;
  const usual = {
    level: template.level,
    sex: 'women',
    units: 'metric',
    defaultDurationMin: 90,
  } as const;
  const trainee = traineeOf({ ...usual, kits: [FULL_GYM], ...answers }, logs, today);
  return {
    ...{ template, trainee, startDate, today, logs, from: startDate, hasRace: true },
    ...{ tuneUps: [], timeOff: [], kept: [], declined: [] },
    division: { raceCategory: template.raceCategory, sex: trainee.sex },
    raceDate: shiftDay(startDate, template.weeks * 7 - 2),
    trainingDays: defaultTrainingDays(template.sessionsPerWeek),
    ...changes,
  };
}

const FIVE_KM_MIN = { beginner: [26, 42], intermediate: [21, 31], advanced: [17, 25] } as const;

const maybe = <T>(random: Random, odds: number, value: T): T | undefined =>
  random() < odds ? value : undefined;

/** Who the athlete is: their running, lifts, goal, weak spots and joints. */
function someAthlete(random: Random, { level }: ProgramTemplate): Answers {
  const [fastest, slowest] = FIVE_KM_MIN[level];
  const [weeklyKm, longestRunMin] = oneOf(random, [
    [0, 0],
    [5, 12],
    [10, 30],
    [25, 60],
    [45, 90],
    [70, 140],
    [],
    [],
  ]);
  return {
    sex: oneOf(random, ['women', 'men']),
    units: random() < 0.15 ? 'imperial' : 'metric',
    weeklyKm,
    longestRunMin,
    fiveKmSec: maybe(
      random,
      longestRunMin === 0 ? 0 : 0.5,
      between(random, 60 * fastest, 60 * slowest),
    ),
    goalSec: maybe(random, 0.3, 60 * between(random, 65, 120)),
    lifts: maybe(random, 0.5, [{ id: 'back_squat', loadKg: 5 * between(random, 8, 32), reps: 5 }]),
    weakSpots: maybe(random, 0.4, shuffled(RACE_PARTS, random).slice(0, between(random, 1, 3))),
    sparedJoints: JOINTS.filter(() => random() < 0.12),
    sledLaneM: maybe(random, 0.3, oneOf(random, [10, 15, 20, 25])),
  };
}

function someKit(random: Random): Kit {
  const weightsKg = {
    kettlebell: oneOf(random, [[12], [16, 16], [8, 24, 24]]),
    dumbbell: [5, 5, 10],
  };
  return oneOf(random, [
    FULL_GYM,
    FULL_GYM,
    dumbbellKit(oneOf(random, [6, 10, 16])),
    kit(['running_space']),
    kit(['running_space', 'kettlebell'], weightsKg),
    kit(
      EQUIPMENT_IDS.filter(() => random() < 0.5),
      random() < 0.5 ? {} : weightsKg,
    ),
  ]);
}

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** How the athlete's week goes: its minutes, kits and commitments. */
function someWeek(random: Random, trainingDays: readonly number[]): Answers {
  const home = someKit(random);
  const gymDays =
    home === FULL_GYM ? [] : shuffled(trainingDays, random).slice(0, between(random, 0, 2));
  // Two days stay free for the program.
  const commitmentDays = shuffled(WEEKDAYS, random).filter(
    (day) => !trainingDays.slice(0, 2).includes(day),
  );
  const commitments = commitmentDays
    .slice(0, oneOf(random, [0, 0, 1, 1, 2]))
    .map((weekday): Commitment => ({
      ...{ id: `c${weekday}`, weekday, title: 'Club night', hard: random() < 0.6 },
      kind: oneOf(random, ['sport', 'class', 'run']),
      minutes: oneOf(random, [45, 60, 90]),
    }));
  return {
    kits: home === FULL_GYM ? [FULL_GYM] : [home, FULL_GYM],
    weekdayKits: gymDays.map((weekday) => ({ weekday, kitId: FULL_GYM.id })),
    defaultDurationMin: oneOf(random, [30, 40, 45, 60, 60, 75, 90]),
    weekdayMinutes: trainingDays
      .filter(() => random() < 0.3)
      .map((weekday) => ({ weekday, minutes: oneOf(random, [30, 45, 60, 90, 120]) })),
    longRunDay: maybe(random, 0.2, oneOf(random, trainingDays)),
    commitments,
  };
}

function someDivision(
  random: Random,
  { raceCategory }: ProgramTemplate,
  sex: Division['sex'],
): Division {
  const teamSex = random() < 0.3 ? 'mixed' : sex;
  if (raceCategory === 'doubles')
    return { raceCategory, sex: teamSex, trainsAlone: random() < 0.5 };
  if (raceCategory === 'relay')
    return { raceCategory, sex: teamSex, relayLegs: shuffled(STATION_IDS, random).slice(0, 2) };
  return { raceCategory, sex };
}

/** A program, athlete, week and dates that all follow from the seed. */
export function seededRequest(seed: number): SeasonRequest {
  const random = seededRandom(seed);
  const template = oneOf(random, builtInPrograms());
  const trainingDays = shuffled(WEEKDAYS, random).slice(0, between(random, 2, 7));
  const answers = { ...someAthlete(random, template), ...someWeek(random, trainingDays) };
  const startDate = shiftDay(MONDAY, between(random, 0, 6));
  const days =
    random() < 0.5 ? 7 * template.weeks - between(random, 0, 6) : between(random, 28, 182);
  const tuneUp = {
    id: 't',
    date: shiftDay(startDate, between(random, 14, days - 14)),
    raceCategory: template.raceCategory,
  };
  return requestFor(template.id, answers, {
    startDate,
    raceDate: shiftDay(startDate, days),
    trainingDays,
    division: someDivision(random, template, answers.sex ?? 'women'),
    tuneUps: random() < 0.25 ? [tuneUp] : [],
    hasRace: random() > 0.05,
  });
}

/** Every program, with a full gym and with one pair of dumbbells: for a usual athlete, then for seeded ones. */
export function* everyProgram(athletes: number): Iterable<SeasonRequest> {
  const random = seededRandom(15);
  for (const template of builtInPrograms())
    for (let index = 0; index < athletes; index++)
      for (const own of [FULL_GYM, dumbbellKit(oneOf(random, [8, 12, 20]))])
        yield requestFor(template.id, {
          ...(index > 0 && someAthlete(random, template)),
          kits: [own],
        });
}
