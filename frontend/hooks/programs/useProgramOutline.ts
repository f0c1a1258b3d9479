import { type Outcome, outcomeOf } from '@hyrox/domain/model/origin';
import { type Profile } from '@hyrox/domain/model/profile';
import { type ProgramTemplate } from '@hyrox/domain/model/program';
import { outlineProgram, type ProgramOutline } from '@hyrox/domain/plan/programOutline';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { programQuery } from '@/services/api/queries';
import { currentOrigin } from '@/store/account';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useProfile } from '@/hooks/profile/useProfile';

/** Long enough for the athlete to have stopped changing the filters. */
const PREPARE_AFTER_MS = 500;

const outlines = new WeakMap<
  ProgramTemplate,
  { profile: Profile; today: string; outline: Outcome<ProgramOutline> }
>();

function outlineOf(
  template: ProgramTemplate,
  profile: Profile,
  today: string,
): Outcome<ProgramOutline> {
  const held = outlines.get(template);
  if (held?.profile === profile && held.today === today) return held.outline;
  const outline = outcomeOf(() => outlineProgram(template, profile, today, currentOrigin()));
  outlines.set(template, { profile, today, outline });
  return outline;
}

export function useProgramOutline(
  template: ProgramTemplate | undefined,
): Outcome<ProgramOutline> | undefined {
  const profile = useProfile();
  const today = useCalendarDay();
  return useMemo(() => template && outlineOf(template, profile, today), [template, profile, today]);
}

/** Fetches and lays out the program that the athlete is likely to open next, while they read. */
export function usePreparedOutline(templateId: string | undefined): void {
  const queries = useQueryClient();
  const profile = useProfile();
  const today = useCalendarDay();
  useFocusEffect(
    useCallback(() => {
      if (!templateId) return undefined;
      const timer = setTimeout(() => {
        queries
          .fetchQuery(programQuery(templateId))
          .then((template) => outlineOf(template, profile, today))
          // The program's own screen tries again, and says what went wrong.
          .catch(() => undefined);
      }, PREPARE_AFTER_MS);
      return () => clearTimeout(timer);
    }, [queries, templateId, profile, today]),
  );
}
