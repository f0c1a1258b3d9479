import { kitOn, kitsOf } from '@hyrox/domain/athlete/kits';
import { type Advice, adviceFor } from '@hyrox/domain/generator/planAdvice';
import {
  type GeneratorRequest,
  nearestDurationMin,
  traineeAt,
} from '@hyrox/domain/generator/request';
import type { Kit, Profile } from '@hyrox/domain/model/profile';
import { type Level, type RacePart, type TrainingFocus } from '@hyrox/domain/model/vocabulary';
import { sameContent } from '@hyrox/domain/sync/sameContent';
import { useMemo, useState } from 'react';
import { useDraft } from '@/store/draft';
import { editProfile } from '@/store/profile';
import { useRecords } from '@/store/records';
import { attempt } from '@/utils/feedback';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useProfile } from '@/hooks/profile/useProfile';

export interface Choices {
  kit: Kit;
  durationMin: number;
  level: Level;
  focus: TrainingFocus;
  quiet: boolean;
  stations: RacePart[];
  /** False when the athlete has overruled the plan's advice. */
  followsAdvice: boolean;
}

/** Limits that outlast one workout, and so live in the profile. */
export type Limits = Pick<Profile, 'sparedJoints' | 'excludedExerciseIds'>;

export interface GeneratorForm {
  profile: Profile;
  kits: Kit[];
  choices: Choices;
  advice?: Advice;
  choose: (changed: Partial<Choices>) => void;
  setLimits: (changed: Partial<Limits>) => Promise<boolean>;
  /** The request that the form stands for, still to be given a seed. */
  request: Omit<GeneratorRequest, 'seed'>;
}

/** `savedKit` is the saved kit that `kit` was made from, as it was then. */
type Changed = Partial<Choices> & { savedKit?: Kit };

/** The tab outlives a visit to Settings, where the picked kit may be edited or removed. */
function pickedKit({ kit, savedKit }: Changed, kits: readonly Kit[]): Kit | undefined {
  const saved = kits.find(({ id }) => id === kit?.id);
  return sameContent(saved, savedKit) ? kit : saved;
}

/** A field follows the profile, or else the last draft, until the athlete changes it. */
export function useGeneratorForm(): GeneratorForm {
  const profile = useProfile();
  const today = useCalendarDay();
  const plan = useActivePlan();
  const logs = useRecords((records) => records.logs);
  const workouts = useRecords((records) => records.workout);
  const lastRequest = useDraft((draft) => draft.request);
  const [changed, setChanged] = useState<Changed>({});
  const raceDate = profile.targetRace?.date;
  const advice = useMemo(
    () => adviceFor({ plan, raceDate, logs, workouts }, today),
    [plan, raceDate, logs, workouts, today],
  );

  const advisedMin = (changed.followsAdvice !== false && advice?.maxMin) || Infinity;
  const kits = kitsOf(profile);
  const choices: Choices = {
    durationMin: nearestDurationMin(Math.min(profile.defaultDurationMin, advisedMin)),
    level: profile.level,
    focus: lastRequest?.focus ?? 'stamina',
    quiet: lastRequest?.quiet ?? false,
    stations: [],
    followsAdvice: true,
    ...changed,
    kit: pickedKit(changed, kits) ?? kitOn(profile, today),
  };
  const { kit, durationMin, level, focus, quiet, stations, followsAdvice } = choices;
  const { sparedJoints, excludedExerciseIds } = profile;
  return {
    profile,
    kits,
    choices,
    advice,
    choose: (next) => {
      const savedKit = kits.find(({ id }) => id === next.kit?.id);
      setChanged((before) => ({ ...before, ...next, ...(savedKit && { savedKit }) }));
    },
    setLimits: (limits) => attempt(() => editProfile((stored) => ({ ...stored, ...limits }))),
    request: {
      trainee: traineeAt(profile, level),
      kit,
      durationMin,
      focus,
      quiet,
      stations,
      sparedJoints,
      excludedExerciseIds,
      ease: followsAdvice ? advice?.ease : undefined,
    },
  };
}
