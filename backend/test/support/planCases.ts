import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import type { Trainee } from '@hyrox/domain/athlete/trainee';
import { shiftDay } from '@hyrox/domain/calendar/days';
import type { Origin } from '@hyrox/domain/model/origin';
import type { Division } from '@hyrox/domain/model/plan';
import type { Kit } from '@hyrox/domain/model/profile';
import type { ProgramTemplate } from '@hyrox/domain/model/program';
import { EQUIPMENT_IDS, type EquipmentId, STATION_IDS } from '@hyrox/domain/model/vocabulary';
import type { PlanRequest } from '@hyrox/domain/plan/schedule';
import { type Random, seededRandom, shuffled } from '@hyrox/domain/generator/random';
import { builtInPrograms } from '../../content/programs/catalogue';

export const ORIGIN: Origin = {
  userId: 'athlete',
  now: '2027-01-01T09:00:00.000Z',
  newId: () => 'plan',
};

const MONDAY = '2027-01-11';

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

export const KITS = {
  none: () => kit([]),
  oneKettlebell: (random) => kit(['kettlebell'], { kettlebell: [oneOf(random, [8, 12, 16, 24])] }),
  runningOnly: () => kit(['running_space']),
  fullGym: () => FULL_GYM,
  random: (random) =>
    kit(
      EQUIPMENT_IDS.filter(() => random() < 0.5),
      random() < 0.5
        ? {}
        : {
            kettlebell: oneOf(random, [[12], [16, 16], [8, 24, 24]]),
            dumbbell: [5, 5, 10],
            wall_ball: [oneOf(random, [4, 6, 9])],
          },
    ),
} satisfies Record<string, (random: Random) => Kit>;

export const someWeekdays = (random: Random, count: number): number[] =>
  shuffled([1, 2, 3, 4, 5, 6, 7], random).slice(0, count);

/** The program as written: a full gym, no time limit, from a Monday to the Saturday of its last week. */
export function plainRequest(id: string, changes: Partial<PlanRequest> = {}): PlanRequest {
  const template = program(id);
  return {
    template,
    trainee: { level: template.level, sex: 'women', units: 'metric', kits: [FULL_GYM] },
    division: { raceCategory: template.raceCategory, sex: 'women' },
    startDate: MONDAY,
    raceDate: shiftDay(MONDAY, template.weeks * 7 - 2),
    ...changes,
  };
}

const FIVE_KM_MIN = { beginner: [26, 42], intermediate: [21, 31], advanced: [17, 25] } as const;

function someTrainee(
  random: Random,
  { level }: ProgramTemplate,
  trainingDays: readonly number[],
): Trainee {
  const home = oneOf(random, [...Object.values(KITS), KITS.fullGym])(random);
  const gymDays =
    home !== FULL_GYM && random() < 0.4 ? trainingDays.slice(0, between(random, 1, 2)) : [];
  const [fastest, slowest] = FIVE_KM_MIN[level];
  return {
    level,
    sex: oneOf(random, ['women', 'men']),
    units: random() < 0.15 ? 'imperial' : 'metric',
    fiveKmSec: random() < 0.5 ? between(random, fastest * 60, slowest * 60) : undefined,
    goalSec: random() < 0.2 ? between(random, 70, 120) * 60 : undefined,
    defaultDurationMin: random() < 0.2 ? undefined : 5 * between(random, 2, 18),
    kits: [home, FULL_GYM],
    weekdayKits: gymDays.map((weekday) => ({ weekday, kitId: FULL_GYM.id })),
  };
}

function someDivision(
  random: Random,
  { raceCategory }: ProgramTemplate,
  { sex }: Trainee,
): Division {
  const teamSex = random() < 0.3 ? 'mixed' : sex;
  if (raceCategory === 'doubles')
    return { raceCategory, sex: teamSex, trainsAlone: random() < 0.5, proLoads: random() < 0.2 };
  if (raceCategory === 'relay')
    return { raceCategory, sex: teamSex, relayLegs: shuffled(STATION_IDS, random).slice(0, 2) };
  return { raceCategory, sex };
}

/** An athlete, kit, usual length and training days that follow from the seed, on the given dates or on seeded ones. */
export function seededRequest(
  seed: number,
  template: ProgramTemplate,
  dates?: { startOffset: number; days: number },
): PlanRequest {
  const random = seededRandom(seed);
  const trainingDays = someWeekdays(random, template.sessionsPerWeek);
  const trainee = someTrainee(random, template, trainingDays);
  const startDate = shiftDay(MONDAY, dates?.startOffset ?? between(random, 0, 6));
  const raceDate = shiftDay(startDate, dates?.days ?? between(random, 28, 26 * 7));
  return {
    template,
    trainee,
    division: someDivision(random, template, trainee),
    startDate,
    raceDate,
    trainingDays,
  };
}
