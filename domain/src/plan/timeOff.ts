import { shiftDay } from '../calendar/days';
import { type Plan, type PlanEnrollment, type PlanSession, type TimeOff } from '../model/plan';

export const timeOffId = ({ id, from, to }: TimeOff): string => id ?? `${from}_${to}`;

/** Of two that overlap, the one that began last, such as illness during a trip. */
export function timeOffOn({ timeOff }: PlanEnrollment, day: string): TimeOff | undefined {
  return timeOff
    .filter(({ from, to }) => from <= day && day <= to)
    .reduce<TimeOff | undefined>((a, b) => (a && a.from > b.from ? a : b), undefined);
}

/** The first day from this one that no time off covers. */
export function firstDayBack(enrollment: PlanEnrollment, day: string): string {
  const leave = timeOffOn(enrollment, day);
  return leave ? firstDayBack(enrollment, shiftDay(leave.to, 1)) : day;
}

/** Time off takes every session of its days but a race, and none of them counts against the athlete. */
export function isExcused({ enrollment }: Pick<Plan, 'enrollment'>, session: PlanSession): boolean {
  return (
    session.status !== 'done' &&
    session.kind !== 'race' &&
    timeOffOn(enrollment, session.scheduledDate) !== undefined
  );
}
