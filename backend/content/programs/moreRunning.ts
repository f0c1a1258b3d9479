import type { WorkoutSpec } from '@hyrox/domain/model/workoutSpec';
import { isEasyKind, isTest } from '@hyrox/domain/program/coachingLimits';
import { EASY_RUN_TITLE, easyRunning } from './notation';

/** Lengthens the easy run that ends a session, or adds one. Tests and the long run have their own length. */
export function withMoreRunning(spec: WorkoutSpec, minutes: number): WorkoutSpec {
  if (minutes === 0 || spec.long || isTest(spec) || spec.kind === 'recovery') return spec;
  const last = spec.blocks.at(-1);
  const [run] = last?.items ?? [];
  if (last?.title === EASY_RUN_TITLE && run?.durationSec) {
    const items = [{ ...run, durationSec: run.durationSec + minutes * 60 }];
    return { ...spec, blocks: [...spec.blocks.slice(0, -1), { ...last, items }] };
  }
  const extra = { ...easyRunning(minutes), optional: true };
  return isEasyKind(spec) ? spec : { ...spec, blocks: [...spec.blocks, extra] };
}
