import {
  isEasyKind,
  isTest,
  LONG_RUN_MEMORY_DAYS,
  longRunLimitMin,
} from '../../program/coachingLimits';
import { counted, type Draft, minutesOf } from './draft';

/** A session with a warm-up and a structure needs this long, so it goes below only when nothing else can give. */
export const SHORTEST_STRUCTURED_MIN = 11;

/**
 * Takes the same share from each open session. Easy ones go last, because they shorten to the
 * minute and so can keep what a dropped round left over.
 */
function shareOut(drafts: readonly Draft[], maxMin: number, structuredMin: number): void {
  const trimmable = drafts
    .filter(({ openSpec }) => openSpec && !isTest(openSpec))
    .sort((a, b) => Number(isEasyKind(a.session)) - Number(isEasyKind(b.session)));
  let wantedMin = minutesOf(trimmable);
  let allowedMin = Math.floor(maxMin) - (minutesOf(drafts) - wantedMin);
  for (const draft of trimmable) {
    if (wantedMin <= allowedMin) return;
    const plannedMin = draft.minutes;
    const shareMin = Math.round((plannedMin * allowedMin) / wantedMin);
    draft.limitTo(isEasyKind(draft.session) ? shareMin : Math.max(structuredMin, shareMin));
    wantedMin -= plannedMin;
    allowedMin -= draft.minutes;
  }
}

export function trimTo(drafts: readonly Draft[], maxMin: number): void {
  if (minutesOf(drafts) <= maxMin) return;
  shareOut(drafts, maxMin, SHORTEST_STRUCTURED_MIN);
  shareOut(drafts, maxMin, 0);
}

/** After a month without an endurance session, the plan's first one is the measure again. */
export function limitLongRuns(week: readonly Draft[], endurance: readonly Draft[]): void {
  for (const draft of week.filter(({ openSpec }) => openSpec?.kind === 'endurance')) {
    const recent = counted(
      endurance.filter(
        ({ daysOut }) => daysOut > draft.daysOut && daysOut <= draft.daysOut + LONG_RUN_MEMORY_DAYS,
      ),
    );
    const measures = recent.length > 0 ? recent : endurance.slice(0, 1);
    draft.limitTo(longRunLimitMin(Math.max(...measures.map(({ minutes }) => minutes))));
  }
}

/** Where what is already done leaves no room for even the shortest sessions, the last of them become rest days. */
export function restBeyond(drafts: readonly Draft[], maxMin: number): void {
  const open = drafts.filter(({ openSpec }) => openSpec && !isTest(openSpec));
  if (minutesOf(drafts) - minutesOf(open) > maxMin) return;
  for (const draft of open.reverse())
    if (minutesOf(counted(drafts)) > maxMin)
      draft.session = { ...draft.session, status: 'skipped' };
}
