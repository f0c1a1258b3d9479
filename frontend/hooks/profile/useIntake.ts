import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { type Division } from '@hyrox/domain/model/plan';
import { type Profile } from '@hyrox/domain/model/profile';
import { relaid } from '@hyrox/domain/plan/planActs';
import { withDraft } from '@hyrox/domain/plan/withDraft';
import { type Forecast, forecast } from '@hyrox/domain/race/forecast';
import { teamOf } from '@hyrox/domain/race/team';
import { useMemo } from 'react';
import { usePlanInputs } from '@/hooks/plan/useActivePlan';
import { useRaceAhead } from '@/hooks/raceDay/useRaceAhead';
import { activePlan, actOnPlan } from '@/store/plan';
import { useProfileForm } from './useProfileForm';
import { useSettled } from './useSettled';

type Intake = ReturnType<typeof useProfileForm> & {
  division: Division;
  /** With the answers as they were last right. */
  trainee: Trainee;
  forecast: Forecast;
};

/** A partner of the other sex makes a mixed team, which races other loads. */
async function followPartner(): Promise<void> {
  const plan = activePlan();
  if (!plan) return;
  const division = teamOf(plan.enrollment.division, plan.inputs.profile);
  if (division.sex !== plan.enrollment.division.sex)
    await actOnPlan((current) => relaid(current, { division }));
}

export function useIntake(): Intake {
  const form = useProfileForm('Answers saved', followPartner);
  const ahead = useRaceAhead();
  const inputs = usePlanInputs();
  const settled = useSettled<Profile>(form.valid ? form.draft : undefined) ?? form.saved;
  const trainee = useMemo(
    () => (inputs ? withDraft(inputs, settled).trainee : ahead.trainee),
    [inputs, settled, ahead.trainee],
  );
  const division = teamOf(ahead.division, settled);
  return { ...form, division, trainee, forecast: forecast(trainee, division, ahead.weeks) };
}
