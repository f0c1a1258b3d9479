import { FULL_GYM } from '../athlete/kits';
import { mondayOf, shiftDay } from '../calendar/days';
import { exerciseOf } from '../catalog/exercises';
import { type Origin } from '../model/origin';
import { type Profile } from '../model/profile';
import { type ProgramTemplate } from '../model/program';
import { EQUIPMENT_IDS, type EquipmentId } from '../model/vocabulary';
import { type Block } from '../model/workout';
import { MIN_PLAN_DAYS } from '../program/planDates';
import { runMetres } from '../workout/estimate';
import { type DerivedPlan } from './derivePlan';
import { bareInputs } from './inputs';
import { planFor } from './startPlan';
import { summariseWeeks, type WeekSummary } from './weekSummary';

/** Programs are written from a Monday to a Saturday race. */
const SATURDAY_TO_MONDAY = 2;

/** A whole program as it is written, at this athlete's paces, loads and usual length. */
export interface ProgramOutline {
  plan: DerivedPlan;
  weeks: WeekSummary[];
  /** Each week's running before the taper: the least and the most. */
  runM: { least: number; most: number };
  equipment: EquipmentId[];
}

export function outlineProgram(
  template: ProgramTemplate,
  profile: Profile,
  today: string,
  origin: Origin,
): ProgramOutline {
  const startDate = mondayOf(today);
  const asWritten = { ...profile, kits: [FULL_GYM], weekdayKits: [], trips: [], commitments: [] };
  const inputs = bareInputs(asWritten, startDate);
  const { trainee } = inputs;
  const plan = planFor(
    {
      template,
      division: { raceCategory: template.raceCategory, sex: trainee.sex },
      startDate,
      raceDate: shiftDay(
        startDate,
        Math.max(MIN_PLAN_DAYS, template.weeks * 7 - SATURDAY_TO_MONDAY),
      ),
    },
    inputs,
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
