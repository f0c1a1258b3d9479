import { kitOn, kitsOf, minutesOn } from '@hyrox/domain/athlete/kits';
import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { weekdayOf } from '@hyrox/domain/calendar/days';
import { openDivision } from '@hyrox/domain/catalog/raceStandards';
import { type Advice, adviceFor } from '@hyrox/domain/generator/advice';
import { nearestDurationMin, type Style } from '@hyrox/domain/generator/request';
import type { Kit, Partner, Profile } from '@hyrox/domain/model/profile';
import { type Level, type RacePart, type TrainingFocus } from '@hyrox/domain/model/vocabulary';
import { weakSpots } from '@hyrox/domain/race/forecast';
import { sameContent } from '@hyrox/domain/sync/sameContent';
import { useMemo, useState } from 'react';
import { type Asked, useDraft } from '@/store/draft';
import { editProfile } from '@/store/profile';
import { useRecords } from '@/store/records';
import { attempt } from '@/utils/feedback';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useProfile } from '@/hooks/profile/useProfile';
import { useTrainee } from '@/hooks/profile/useTrainee';

export interface Choices {
  kit: Kit;
  durationMin: number;
  level: Level;
  focus: TrainingFocus;
  quiet: boolean;
  style: Style | 'solo';
  stations: RacePart[];
  partner: Partner;
  /** False when the athlete has overruled the plan's advice. */
  followsAdvice: boolean;
}

/** Limits that outlast one workout, and so live in the profile. */
export type Limits = Pick<Profile, 'sparedJoints' | 'excludedExerciseIds'>;

export interface GeneratorForm {
  profile: Profile;
  trainee: Trainee;
  kits: Kit[];
  choices: Choices;
  advice?: Advice;
  choose: (changed: Partial<Choices>) => void;
  setLimits: (changed: Partial<Limits>) => Promise<boolean>;
  /** The parts of the race where the athlete has most to gain. */
  findWeakSpots: () => RacePart[];
  /** What the form stands for, still to be given a seed. */
  asked: Omit<Asked, 'seed'>;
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
  const trainee = useTrainee();
  const today = useCalendarDay();
  const plan = useActivePlan();
  const logs = useRecords((records) => records.logs);
  const last = useDraft(({ draft }) => draft?.asked);
  const [changed, setChanged] = useState<Changed>({});
  const raceDate = profile.targetRace?.date;
  const advice = useMemo(
    () => adviceFor({ plan, raceDate, logs }, today),
    [plan, raceDate, logs, today],
  );

  const advisedMin = (changed.followsAdvice !== false && advice?.maxMin) || Infinity;
  const kits = kitsOf(profile);
  const choices: Choices = {
    durationMin: nearestDurationMin(Math.min(minutesOn(trainee, weekdayOf(today)), advisedMin)),
    level: profile.level,
    focus: last?.focus ?? 'stamina',
    quiet: last?.quiet ?? profile.quiet ?? false,
    style: 'solo',
    partner: profile.partner ?? { level: profile.level, sex: profile.sex },
    stations: [],
    followsAdvice: true,
    ...changed,
    kit: pickedKit(changed, kits) ?? kitOn(profile, today),
  };
  const { kit, durationMin, level, focus, quiet, style, stations, partner, followsAdvice } =
    choices;
  return {
    profile,
    trainee,
    kits,
    choices,
    advice,
    choose: (next) => {
      const savedKit = kits.find(({ id }) => id === next.kit?.id);
      setChanged((before) => ({ ...before, ...next, ...(savedKit && { savedKit }) }));
    },
    setLimits: (limits) => attempt(() => editProfile((stored) => ({ ...stored, ...limits }))),
    findWeakSpots: () => weakSpots(trainee, plan?.enrollment.division ?? openDivision(trainee.sex)),
    asked: {
      level,
      kit,
      durationMin,
      focus,
      quiet,
      ...(style === 'race' && { style, stations }),
      ...(style === 'partner' && { style, partner }),
      ease: followsAdvice ? advice?.ease : undefined,
    },
  };
}
