import { shiftDay } from '../calendar/days';
import { type ProgramTemplate } from '../model/program';
import { checkUpperLimits, type Problem } from './checkPlan';
import { fitSession } from './fitSession';
import { templateFaults } from './templateFaults';
import { usualRequest } from './writeOut';

/** Minutes within this many times a limit are the scheduler's to trim for each athlete, and no fault. */
const TRIMMABLE = 1.3;

/**
 * What is wrong with a template itself. The scheduler keeps every athlete within the upper limits, so
 * their plan would hide a session that passes one. Here the sessions go on the usual days as written.
 */
export function checkDraft(template: ProgramTemplate): Problem[] {
  const faults = templateFaults(template).map((message) => ({ rule: 'template', message }));
  if (template.threads) return faults;
  const request = usualRequest(template);
  const sessions = template.sessions.map(({ week, day, phase, workoutSpec: spec }) => {
    const place = template.sessions.filter(
      (other) => other.week === week && other.day < day,
    ).length;
    const weekday = request.trainingDays[place] ?? day;
    const scheduledDate = shiftDay(request.startDate, 7 * (week - 1) + weekday - 1);
    const { kind, hard, raceShare } = spec;
    const workout = fitSession({ spec, scheduledDate, week }, request);
    return { week, phase, scheduledDate, kind, hard, raceShare, spec, workout };
  });
  const passed = checkUpperLimits(sessions, request, TRIMMABLE);
  return [
    ...faults,
    ...passed.map(({ rule, message }) => ({ rule, message: `As written: ${message}` })),
  ];
}
