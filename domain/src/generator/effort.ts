import { type Level } from '../model/vocabulary';
import { type Slot } from './outline';
import { type Effort } from './recipes/recipe';
import { type GeneratorRequest } from './request';
import { type Tally } from './tally';

/** The most minutes of hard blocks, rests included, and of hard and steady blocks together. */
const HARD_MIN: Record<Level, number> = { beginner: 15, intermediate: 22, advanced: 28 };
const WORKED_MIN: Record<Level, number> = { beginner: 36, intermediate: 44, advanced: 50 };

function cappedEffort(
  slot: Slot,
  sec: number,
  { secAt }: Tally,
  { trainee: { level }, ease }: GeneratorRequest,
): Effort {
  if (slot.effort === 'easy' || ease === 'race_week') return 'easy';
  if (ease && (slot.kind === 'lift' || slot.kind === 'power')) return 'easy';
  if (secAt.hard + secAt.steady + sec > WORKED_MIN[level] * 60) return 'easy';
  return ease || secAt.hard + sec > HARD_MIN[level] * 60 ? 'steady' : slot.effort;
}

/** The slot as hard as the athlete's level and plan allow. Racing and power work have no easy form, so they give way. */
export function withinEffortCaps(
  slot: Slot,
  longestSec: number,
  tally: Tally,
  request: GeneratorRequest,
): Slot {
  const effort = cappedEffort(slot, longestSec, tally, request);
  if (effort === 'easy' && slot.kind === 'for_time') return { ...slot, effort, kind: 'intervals' };
  if (effort === 'easy' && slot.kind === 'power') return { ...slot, effort, kind: 'support' };
  return { ...slot, effort };
}
