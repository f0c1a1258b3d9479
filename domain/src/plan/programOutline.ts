import { FULL_GYM } from '../athlete/kits';
import { type Trainee } from '../athlete/trainee';
import { mondayOf, shiftDay } from '../calendar/days';
import { exerciseOf } from '../catalog/exercises';
import { type Origin } from '../model/origin';
import { type Plan } from '../model/plan';
import { type ProgramTemplate } from '../model/program';
import { EQUIPMENT_IDS, type EquipmentId } from '../model/vocabulary';
import { type Block } from '../model/workout';
import { runMetres } from '../workout/estimate';
import { MIN_PLAN_DAYS } from './planLength';
import { schedulePlan } from './schedule';
import { summariseWeeks, type WeekSummary } from './weekSummary';

/** Programs are written from a Monday to a Saturday race. */
const SATURDAY_TO_MONDAY = 2;

/** A whole program as it is written, at this athlete's paces, loads and usual length. */
export interface ProgramOutline {
  plan: Plan;
  weeks: WeekSummary[];
  /** Each week's running before the taper: the least and the most. */
  runM: { least: number; most: number };
  equipment: EquipmentId[];
}

export function outlineProgram(
  template: ProgramTemplate,
  athlete: Trainee,
  today: string,
  origin: Origin,
): ProgramOutline {
  const trainee = { ...athlete, kits: [FULL_GYM], weekdayKits: [], trips: [] };
  const startDate = mondayOf(today);
  const plan = schedulePlan(
    {
      template,
      trainee,
      division: { raceCategory: template.raceCategory, sex: trainee.sex },
      startDate,
      raceDate: shiftDay(
        startDate,
        Math.max(MIN_PLAN_DAYS, template.weeks * 7 - SATURDAY_TO_MONDAY),
      ),
    },
    origin,
  );
  const weeks = summariseWeeks(plan);
  const blocksOf = ({ asked }: WeekSummary): Block[] =>
    asked.flatMap(({ workoutId }) => plan.workouts[workoutId]?.blocks ?? []);
  const loading = weeks.filter(({ week, phase }) => week === 1 || phase !== 'taper');
  const running = loading.map((week) => runMetres(blocksOf(week), trainee));
  const used = new Set(
    weeks
      .flatMap(blocksOf)
      .flatMap(({ items }) => items.map(({ exerciseId }) => exerciseOf(exerciseId).equipment)),
  );
  return {
    plan,
    weeks,
    runM: { least: Math.min(...running), most: Math.max(...running) },
    equipment: EQUIPMENT_IDS.filter((id) => used.has(id)),
  };
}
