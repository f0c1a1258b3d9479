import { createEvents, type DateArray, type EventAttributes } from 'ics';
import { shiftDay } from '../calendar/days';
import { exerciseOf } from '../catalog/exercises';
import type { Plan, PlanSession } from '../model/plan';
import type { Units } from '../model/vocabulary';
import type { Block, Workout } from '../model/workout';
import { minutesText } from '../text/time';
import { blockHeading, blockName, itemTarget } from '../workout/describe';

/** A sequence must stay under 2³¹, which seconds from this day do until 2088. */
const SEQUENCE_FROM_MS = Date.UTC(2020, 0);

/** A date without a time, which is the same day in every time zone. */
const dateOf = (day: string): DateArray => day.split('-').map(Number) as DateArray;

function blockText(block: Block, units: Units): string {
  const items = block.items.map(
    (item) => `- ${exerciseOf(item.exerciseId).name}: ${itemTarget(item, units)}`,
  );
  return [`${blockName(block)} (${blockHeading(block)})`, ...items].join('\n');
}

function wordsOf({ kind }: PlanSession, workout: Workout, units: Units): Partial<EventAttributes> {
  const { title, purpose, estDurationMin, blocks } = workout;
  if (kind === 'race') return { title };
  const main = blocks.filter(({ role }) => role === 'main' && kind !== 'commitment');
  return {
    title: `${title} (${minutesText(estDurationMin)})`,
    description: [purpose, ...main.map((block) => blockText(block, units))]
      .filter(Boolean)
      .join('\n\n'),
  };
}

/**
 * An all-day event for each session. A session keeps its id when it moves, and a later file has
 * a higher sequence, so a calendar that imports it updates its events.
 */
export function calendarFile(plan: Plan, units: Units, now: string): string {
  const sequence = Math.floor((Date.parse(now) - SEQUENCE_FROM_MS) / 1000);
  const events = plan.sessions.flatMap((session): EventAttributes[] => {
    const { id, scheduledDate, status, workoutId } = session;
    const workout = plan.workouts[workoutId];
    if (!workout) return [];
    return [
      {
        ...wordsOf(session, workout, units),
        uid: `${id}@hyrox-training`,
        sequence,
        lastModified: Date.parse(now),
        start: dateOf(scheduledDate),
        end: dateOf(shiftDay(scheduledDate, 1)),
        status: status === 'skipped' ? 'CANCELLED' : 'CONFIRMED',
        transp: 'TRANSPARENT',
      },
    ];
  });
  const header = { productId: 'hyrox-training', calName: plan.enrollment.title };
  const { error, value } = createEvents(events, header);
  if (!value) throw error;
  return value;
}
