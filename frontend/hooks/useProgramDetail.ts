import { weeklyKits } from '@hyrox/domain/athlete/kits';
import { type Outcome, outcomeOf } from '@hyrox/domain/model/origin';
import { type Profile } from '@hyrox/domain/model/profile';
import { type ProgramTemplate } from '@hyrox/domain/model/program';
import { type EquipmentId } from '@hyrox/domain/model/vocabulary';
import { outlineProgram, type ProgramOutline } from '@hyrox/domain/plan/programOutline';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo } from 'react';
import { currentOrigin } from '@/store/account';
import { useCalendarDay } from './useCalendarDay';
import { useProfile } from './useProfile';
import { type Fetched, useProgram } from './usePrograms';
import { type RaceParams } from './useRaceChoice';

interface ProgramDetail {
  program: Fetched<ProgramTemplate>;
  /** Worked out after the screen has opened. */
  outline: Outcome<ProgramOutline> | undefined;
  profile: Profile;
  owned: EquipmentId[];
  start: () => void;
}

export function useProgramDetail(): ProgramDetail {
  const { id, ...race } = useLocalSearchParams<{ id: string } & RaceParams>();
  const program = useProgram(id);
  const profile = useProfile();
  const today = useCalendarDay();
  const template = useDeferredValue<ProgramTemplate | undefined | null>(program.data, null);
  const outline = useMemo(
    () =>
      template
        ? outcomeOf(() => outlineProgram(template, profile, today, currentOrigin()))
        : undefined,
    [template, profile, today],
  );
  return {
    program,
    outline,
    profile,
    owned: weeklyKits(profile).flatMap(({ equipment }) => equipment),
    start: () => router.push({ pathname: '/start-plan', params: { templateId: id, ...race } }),
  };
}
