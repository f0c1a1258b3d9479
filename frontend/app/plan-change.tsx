import { RACE_CATEGORIES } from '@hyrox/domain/model/vocabulary';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { type ReactElement } from 'react';
import { ChangePreview } from '@/components/plan/ChangePreview';
import { PlanPreview } from '@/components/plan/PlanPreview';
import { RaceFields } from '@/components/plan/RaceFields';
import { TuneUps } from '@/components/plan/TuneUps';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { optionsOf } from '@/components/ui/options';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Toggle } from '@/components/ui/Toggle';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useRaceChange, useTargetRace } from '@/hooks/plan/useRaceForms';

function PlanRace({ plan }: { plan: DerivedPlan }): ReactElement {
  const { race, setRace, preview, busy, save } = useRaceChange(plan);
  const { today } = plan.inputs;
  const shown = preview?.value;
  return (
    <Screen dock={<Button label="Rebuild plan" busy={busy} disabled={!shown} onPress={save} />}>
      <Header
        back
        label={plan.enrollment.title}
        title="Your race"
        subtitle="What you have done stays. Only the weeks ahead change."
      />
      <Toggle
        label="I have a race booked"
        hint="Without one, the plan is a block of base training that ends in a test."
        value={!race.noRace}
        onChange={(booked) =>
          setRace(booked ? { ...race, noRace: undefined } : { ...race, noRace: true })
        }
      />
      <RaceFields named {...{ race, today }} error={preview?.refusal} onChange={setRace} />
      {shown && <ChangePreview before={plan} after={shown} />}
      {shown && <PlanPreview plan={shown} today={today} />}
      {!preview && <TuneUps plan={plan} />}
    </Screen>
  );
}

function TargetRace(): ReactElement {
  const { race, setRace, category, setCategory, today, error, save, clear } = useTargetRace();
  return (
    <Screen dock={<Button label="Save" disabled={!race.raceDate || !!error} onPress={save} />}>
      <Header back label="No plan yet" title="Your race" />
      <RaceFields {...{ race, today, error }} onChange={setRace} />
      <Segments
        label="Division"
        options={optionsOf(RACE_CATEGORIES)}
        value={category}
        onChange={setCategory}
      />
      {clear && <Button label="Clear the race" variant="danger" size="small" onPress={clear} />}
    </Screen>
  );
}

export default function PlanChangeScreen(): ReactElement {
  const plan = useActivePlan();
  return plan ? <PlanRace plan={plan} /> : <TargetRace />;
}
