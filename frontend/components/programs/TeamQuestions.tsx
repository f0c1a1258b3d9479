import { type RaceCategory, STATION_IDS } from '@hyrox/domain/model/vocabulary';
import { RACE_PART_LABELS } from '@hyrox/domain/text/labels';
import { type ReactElement } from 'react';
import { PartnerQuestions } from '@/components/intake/PartnerQuestions';
import { Card } from '@/components/ui/Card';
import { ChipSet } from '@/components/ui/ChipGroup';
import { Labelled } from '@/components/ui/Labelled';
import { optionsOf } from '@/components/ui/options';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { type ProfileFields } from '@/hooks/profile/useProfileDraft';
import { type PlanForm } from '@/hooks/programs/usePlanForm';

type Props = Pick<PlanForm, 'form' | 'set' | 'errors'> & { answers: ProfileFields };

function Doubles({ form, set, answers }: Props): ReactElement {
  const { sex, partner } = answers.draft;
  return (
    <Section title="Your team">
      <Card>
        <PartnerQuestions {...answers} />
        {(partner?.sex ?? sex) === sex && (
          <Toggle
            label="Pro doubles"
            hint="Builds to the Pro loads."
            value={form.proLoads ?? false}
            onChange={(proLoads) => set({ proLoads })}
          />
        )}
        <Toggle
          label="I train alone"
          hint="Timed rests stand in for your partner’s turns."
          value={form.trainsAlone ?? false}
          onChange={(trainsAlone) => set({ trainsAlone })}
        />
      </Card>
    </Section>
  );
}

/** A third choice replaces the oldest, so that changing one's mind is one tap. */
function Relay({ form, set, errors }: Props): ReactElement {
  return (
    <Labelled
      label="Your two stations"
      hint="Each comes after a 1 km run. The plan trains these most."
      error={errors.relayLegs}
    >
      <ChipSet
        label="Your two stations"
        options={optionsOf(STATION_IDS, RACE_PART_LABELS)}
        values={form.relayLegs}
        onChange={(legs) => set({ relayLegs: legs.slice(-2) })}
      />
    </Labelled>
  );
}

export function TeamQuestions({
  category,
  ...props
}: Props & { category: RaceCategory }): ReactElement | null {
  if (category === 'doubles') return <Doubles {...props} />;
  return category === 'relay' ? <Relay {...props} /> : null;
}
