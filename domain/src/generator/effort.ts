import { type Level } from '../model/vocabulary';
import { type Slot } from './outline';
import { type Effort } from './recipes/recipe';
import { type GeneratorRequest } from './request';
import { type Tally } from './tally';

/** The most minutes of hard blocks, rests included, and of hard and steady blocks together. */
export const HARD_MIN: Record<Level, number> = { beginner: 15, intermediate: 22, advanced: 28 };
const WORKED_MIN: Record<Level, number> = { beginner: 36, intermediate: 44, advanced: 50 };
/** On a day that the plan wants eased, whatever the level. */
const EASED_WORKED_MIN = 20;

function cappedEffort(
  { kind, effort }: Slot,
  sec: number,
  { hardSec, workedSec }: Tally,
  { trainee: { level }, ease }: GeneratorRequest,
): Effort {
  const isLifting = kind === 'lift' || kind === 'power' || kind === 'support';
  if (effort === 'easy' || ease === 'race_week' || (ease && isLifting)) return 'easy';
  if (!isLifting && workedSec + sec > (ease ? EASED_WORKED_MIN : WORKED_MIN[level]) * 60)
    return 'easy';
  // A beginner is still learning the lifts, and stays well short of failure.
  if (ease || (isLifting && level === 'beginner')) return 'steady';
  return hardSec + sec > HARD_MIN[level] * 60 ? 'steady' : effort;
}

/** The slot as hard as the athlete's level and plan allow. Racing and power work have no easy form, so they give way. */
export function withinEffortCaps(
  slot: Slot,
  longestSec: number,
  tally: Tally,
  request: GeneratorRequest,
): Slot {
  const effort = cappedEffort(slot, longestSec, tally, request);
  if ((effort === 'easy' || request.ease) && slot.kind === 'for_time')
    return { ...slot, effort, kind: 'intervals' };
  if (effort === 'easy' && slot.kind === 'power') return { ...slot, effort, kind: 'support' };
  return { ...slot, effort };
}
