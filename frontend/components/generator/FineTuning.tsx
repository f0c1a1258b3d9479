import { RACE_PARTS } from '@hyrox/domain/model/vocabulary';
import { RACE_PART_LABELS } from '@hyrox/domain/text/labels';
import { capitalised, listOf } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { LimitChoices, limitWords } from '@/components/profile/LimitChoices';
import { ChipSet } from '@/components/ui/ChipGroup';
import { Disclosure } from '@/components/ui/Disclosure';
import { optionsOf } from '@/components/ui/options';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import type { GeneratorForm } from '@/hooks/generator/useGeneratorForm';

/** What is set, so that nothing shapes a workout unseen. */
function summaryOf({ choices: { quiet, stations }, profile }: GeneratorForm): string {
  const parts = [
    quiet && 'quiet',
    stations.length > 0 && listOf(stations.map((part) => RACE_PART_LABELS[part])),
    ...limitWords(profile),
  ].filter(Boolean);
  return capitalised(parts.join(' · ')) || 'Noise, sore joints, stations to work on';
}

export function FineTuning(form: GeneratorForm): ReactElement {
  const { choices, choose, profile, setLimits } = form;
  return (
    <Disclosure title="More options" summary={summaryOf(form)}>
      <Toggle
        label="Quiet, small space"
        hint="No jumping, throwing or travelling. It fits on a mat."
        value={choices.quiet}
        onChange={(quiet) => choose({ quiet })}
      />
      <Section title="Work on">
        <ChipSet
          label="Work on"
          options={optionsOf(RACE_PARTS, RACE_PART_LABELS)}
          values={choices.stations}
          onChange={(stations) => choose({ stations })}
        />
      </Section>
      <LimitChoices limits={profile} onChange={setLimits} />
    </Disclosure>
  );
}
