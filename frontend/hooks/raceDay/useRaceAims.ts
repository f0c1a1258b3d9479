import { readSplitsSec, withLastRace } from '@hyrox/domain/learning/raceResult';
import { weakestStations } from '@hyrox/domain/learning/weakStations';
import { type StationId } from '@hyrox/domain/model/vocabulary';
import { readFinishSec } from '@hyrox/domain/pacing/finishTime';
import { possibleField, type RaceField } from '@hyrox/domain/pacing/paceDraft';
import { clockText } from '@hyrox/domain/text/time';
import { useState } from 'react';
import { editProfile } from '@/store/profile';
import { askToDestroy, attempt, toast } from '@/utils/feedback';
import { useDivision } from '@/hooks/profile/useDivision';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { useProfile } from '@/hooks/profile/useProfile';

interface LastRace {
  field: RaceField;
  texts: string[];
}

export interface RaceAims {
  weakest: StationId[];
  goalSec: number | undefined;
  goalText: string;
  goalRefused: boolean;
  setGoalText: (text: string) => void;
  /** An empty field removes the goal. */
  saveGoal: () => Promise<unknown>;
  hasLastRace: boolean;
  lastRace: LastRace;
  changeLastRace: (change: Partial<LastRace>) => void;
  saveLastRace: () => Promise<unknown>;
  removeLastRace: () => Promise<unknown>;
}

/** The goal time and the last race's splits, which steer the plan's extra work and its targets. */
export function useRaceAims(): RaceAims {
  const profile = useProfile();
  const division = useDivision();
  const { goalSec, lastRaceSplitsSec, lastRaceDivision, sex } = profile;
  const [typedGoal, setGoalText] = useState<string>();
  const [goalRefused, setGoalRefused] = useState(false);
  const [typedRace, setTypedRace] = useState<LastRace>();
  useLeaveGuard(typedGoal !== undefined || typedRace !== undefined);

  const goalText = typedGoal ?? (goalSec ? clockText(goalSec) : '');
  const lastRace = typedRace ?? {
    field:
      lastRaceDivision ??
      (division.raceCategory === 'relay' ? { raceCategory: 'open', sex } : division),
    texts: lastRaceSplitsSec?.map((sec) => (sec ? clockText(sec) : '')) ?? [],
  };

  async function saveGoal(): Promise<void> {
    const sec = readFinishSec(goalText);
    const refused = !sec && goalText.trim() !== '';
    setGoalRefused(refused);
    if (refused) return;
    await editProfile((own) => ({ ...own, goalSec: sec }));
    setGoalText(undefined);
    toast(sec ? 'Goal saved' : 'No goal set');
  }

  async function saveSplits(texts: readonly string[]): Promise<void> {
    const splitsSec = readSplitsSec(texts);
    await editProfile((own) => withLastRace(own, splitsSec, lastRace.field));
    setTypedRace(undefined);
    toast(splitsSec ? 'Splits saved' : 'No splits kept');
  }

  async function removeLastRace(): Promise<void> {
    if (await askToDestroy('Remove these splits?', 'Your plan will stop using them.', 'Remove'))
      await saveSplits([]);
  }

  return {
    weakest: weakestStations(profile, division),
    goalSec,
    goalText,
    goalRefused,
    setGoalText,
    saveGoal: () => attempt(saveGoal),
    hasLastRace: lastRaceSplitsSec !== undefined,
    lastRace,
    changeLastRace: ({ field = lastRace.field, texts = lastRace.texts }) =>
      setTypedRace({ field: possibleField(field, sex), texts }),
    saveLastRace: () => attempt(() => saveSplits(lastRace.texts)),
    removeLastRace: () => attempt(removeLastRace),
  };
}
