import { type PastRace, pastRaces } from '@hyrox/domain/athlete/learning/races';
import { finishProblem } from '@hyrox/domain/race/finishTime';
import { type Forecast, forecast } from '@hyrox/domain/race/forecast';
import { forecastBasis } from '@hyrox/domain/race/forecastText';
import { useState } from 'react';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { setGoal } from '@/store/goal';
import { useRecords } from '@/store/records';
import { attempt, toast } from '@/utils/feedback';
import { type RaceAhead, useRaceAhead } from './useRaceAhead';

interface ForecastScreen extends RaceAhead {
  forecast: Forecast;
  basis: string[];
  /** The latest first. */
  races: PastRace[];
  goal: { sec: number | undefined; changed: boolean; refused: boolean };
  typeGoal: (sec: number | undefined) => void;
  saveGoal: () => Promise<unknown>;
}

export function useForecast(): ForecastScreen {
  const ahead = useRaceAhead();
  const { trainee, division, weeks } = ahead;
  const logs = useRecords((records) => records.logs);
  const [typed, setTyped] = useState<{ sec: number | undefined; refused: boolean }>();
  const { sec, refused } = typed ?? { sec: trainee.goalSec, refused: false };
  const changed = sec !== trainee.goalSec;
  useLeaveGuard(changed);

  async function saveGoal(): Promise<void> {
    if (sec !== undefined && finishProblem(sec)) return setTyped({ sec, refused: true });
    if (!(await setGoal(sec))) return;
    setTyped(undefined);
    toast(sec ? 'Goal saved' : 'Goal removed');
  }

  return {
    ...ahead,
    forecast: forecast(trainee, division, weeks),
    basis: forecastBasis(trainee, division),
    races: pastRaces(trainee, logs.filter(({ kind }) => kind === 'race').reverse()).reverse(),
    goal: { sec, changed, refused },
    typeGoal: (next) => setTyped({ sec: next, refused: false }),
    saveGoal: () => attempt(saveGoal),
  };
}
