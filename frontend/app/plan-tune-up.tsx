import { RACE_CATEGORIES } from '@hyrox/domain/model/vocabulary';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { type ReactElement } from 'react';
import { ChangePreview } from '@/components/plan/ChangePreview';
import { NoPlan } from '@/components/plan/NoPlan';
import { RaceFields } from '@/components/plan/RaceFields';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { optionsOf } from '@/components/ui/options';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useTuneUp } from '@/hooks/plan/useRaceForms';

const TITLE = 'Tune-up race';

function TuneUpForm({ plan }: { plan: DerivedPlan }): ReactElement {
  const { race, setRace, category, setCategory, preview, busy, save } = useTuneUp(plan);
  const shown = preview?.value;
  return (
    <Screen dock={<Button label="Add to the plan" busy={busy} disabled={!shown} onPress={save} />}>
      <Header back label={plan.enrollment.title} title={TITLE} />
      <RaceFields
        named
        race={race}
        today={plan.inputs.today}
        error={preview?.refusal}
        onChange={setRace}
      />
      <Segments
        label="Division"
        options={optionsOf(RACE_CATEGORIES)}
        value={category}
        onChange={setCategory}
      />
      {shown && <ChangePreview before={plan} after={shown} />}
    </Screen>
  );
}

export default function TuneUpScreen(): ReactElement {
  const plan = useActivePlan();
  return plan ? <TuneUpForm plan={plan} /> : <NoPlan title={TITLE} />;
}
