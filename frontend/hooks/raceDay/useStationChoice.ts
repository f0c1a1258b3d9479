import { STATION_STANDARDS } from '@hyrox/domain/catalog/raceStandards';
import { MAX_REPS } from '@hyrox/domain/model/limits';
import { type StationChoice } from '@hyrox/domain/model/profile';
import { type StationId } from '@hyrox/domain/model/vocabulary';
import { type PlannedRace } from '@hyrox/domain/race/plannedRace';
import {
  readSets,
  setsProblem,
  type StationPlan,
  stationPlan,
  takesRests,
  TURN_STEP,
} from '@hyrox/domain/race/stationPlan';
import { useState } from 'react';
import { editProfile } from '@/store/profile';
import { attempt } from '@/utils/feedback';

export interface StationChoiceProps {
  station: StationId;
  race: PlannedRace;
  workSec: number;
  onClose: () => void;
}

interface StationChoiceForm {
  /** As it would be with what is typed. */
  plan: StationPlan;
  /** Doubles only. */
  turn?: { step: number; max: number; onChange: (amount: number) => void };
  sets?: { value: string; onChangeText: (text: string) => void };
  best: number | undefined;
  setBest: (reps: number | undefined) => void;
  problems: { best?: string; sets?: string };
  save: () => Promise<unknown>;
}

export function useStationChoice({
  station,
  race,
  workSec,
  onClose,
}: StationChoiceProps): StationChoiceForm {
  const { trainee, division } = race;
  const held = trainee.stationChoices?.find(({ id }) => id === station);
  const [ownShare, setOwnShare] = useState(held?.ownShare);
  const [setsText, setSetsText] = useState(held?.sets?.join('-') ?? '');
  const [best, setBest] = useState(trainee.unbrokenWallBalls);
  const [tried, setTried] = useState(false);

  const sets = readSets(setsText);
  const choice: StationChoice = { id: station, ownShare, sets: sets.length > 0 ? sets : undefined };
  const isBestUsable = best === undefined || (best >= 1 && best <= MAX_REPS);
  const chosen = {
    ...trainee,
    stationChoices: [choice],
    unbrokenWallBalls: isBestUsable ? best : undefined,
  };
  const plan = stationPlan(station, chosen, division, workSec);
  const problems = {
    best: isBestUsable ? undefined : `Enter a number from 1 to ${MAX_REPS}, or leave it empty.`,
    sets: setsProblem(station, sets, plan.amount, chosen),
  };

  async function save(): Promise<void> {
    setTried(true);
    if (problems.best ?? problems.sets) return;
    await editProfile((own) => ({
      ...own,
      ...(station === 'wall_ball' && { unbrokenWallBalls: best }),
      stationChoices: [...(own.stationChoices ?? []).filter(({ id }) => id !== station), choice],
    }));
    onClose();
  }

  const { amount: max } = STATION_STANDARDS[station];
  const turn = { step: TURN_STEP[station], max, onChange: (own: number) => setOwnShare(own / max) };
  return {
    plan,
    turn: division.raceCategory === 'doubles' ? turn : undefined,
    sets: takesRests(station) ? { value: setsText, onChangeText: setSetsText } : undefined,
    best,
    setBest,
    problems: tried ? problems : {},
    save: () => attempt(save),
  };
}
