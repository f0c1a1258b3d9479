import { capitalised } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { LimitChoices, limitWords } from '@/components/profile/LimitChoices';
import { Disclosure } from '@/components/ui/Disclosure';
import { Toggle } from '@/components/ui/Toggle';
import type { GeneratorForm } from '@/hooks/generator/useGeneratorForm';

/** What is set, so that nothing shapes a workout unseen. */
function summaryOf({ choices: { quiet }, profile }: GeneratorForm): string {
  const parts = [quiet && 'quiet', ...limitWords(profile)].filter(Boolean);
  return capitalised(parts.join(' · ')) || 'Noise, sore joints, unwanted exercises';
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
      <LimitChoices limits={profile} onChange={setLimits} />
    </Disclosure>
  );
}
