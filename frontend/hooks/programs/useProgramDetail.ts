import { weeklyKits } from '@hyrox/domain/athlete/kits';
import { type Outcome } from '@hyrox/domain/model/origin';
import { type Profile } from '@hyrox/domain/model/profile';
import { type ProgramTemplate, type TemplateSummary } from '@hyrox/domain/model/program';
import { type EquipmentId } from '@hyrox/domain/model/vocabulary';
import { type ProgramOutline } from '@hyrox/domain/plan/programOutline';
import { router, useLocalSearchParams } from 'expo-router';
import { useProfile } from '@/hooks/profile/useProfile';
import { useProgramOutline } from './useProgramOutline';
import { type Fetched, useProgram, usePrograms } from './usePrograms';
import { type RaceParams } from './useRaceChoice';

interface ProgramDetail {
  program: Fetched<ProgramTemplate>;
  /** From the catalogue until the whole program has come. */
  summary: TemplateSummary | undefined;
  outline: Outcome<ProgramOutline> | undefined;
  profile: Profile;
  owned: EquipmentId[];
  start: () => void;
}

export function useProgramDetail(): ProgramDetail {
  const { id, ...race } = useLocalSearchParams<{ id: string } & RaceParams>();
  const program = useProgram(id);
  const profile = useProfile();
  const outline = useProgramOutline(program.data);
  const listed = usePrograms().data?.find((each) => each.id === id);
  return {
    summary: program.data ?? listed,
    program,
    outline,
    profile,
    owned: weeklyKits(profile).flatMap(({ equipment }) => equipment),
    start: () => router.push({ pathname: '/start-plan', params: { templateId: id, ...race } }),
  };
}
